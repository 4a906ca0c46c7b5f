"""The bulk statements of sync. Records enter and leave PostgreSQL as one JSON text per request."""

from sqlalchemy import text

# Returns the count, the highest revision and the net size of the written records.
# The subquery in RETURNING reads the statement's snapshot, that is the replaced row.
UPSERT_RECORDS = text("""
    WITH written AS (
        INSERT INTO records (user_id, collection, id, revision, updated_at, device_id, data, size_bytes)
        SELECT :user_id, collection, id, :base_revision + ordinality, updated_at, device_id, data, size_bytes
        FROM ROWS FROM (
            jsonb_to_recordset(CAST(:records AS jsonb))
                AS (collection text, id text, "updatedAt" timestamptz, "deviceId" text, data jsonb),
            unnest(CAST(:sizes AS integer[]))
        ) WITH ORDINALITY AS pushed (collection, id, updated_at, device_id, data, size_bytes, ordinality)
        ON CONFLICT (user_id, collection, id) DO UPDATE
        SET revision = excluded.revision, updated_at = excluded.updated_at, device_id = excluded.device_id,
            data = excluded.data, size_bytes = excluded.size_bytes
        WHERE (excluded.updated_at, excluded.device_id) > (records.updated_at, records.device_id)
        RETURNING revision, size_bytes - coalesce((
            SELECT replaced.size_bytes FROM records AS replaced
            WHERE (replaced.user_id, replaced.collection, replaced.id)
                = (records.user_id, records.collection, records.id)
        ), 0) AS added_bytes
    )
    SELECT count(*), max(revision), coalesce(sum(added_bytes), 0) FROM written
""")

# Turns the rows of `candidates` into a JSON array of at most :max_bytes; also returns its highest revision.
AGGREGATE_PAGE = """
    SELECT coalesce(json_agg(wire_record), '[]')::text, max(page.revision)
    FROM (SELECT *, sum(size_bytes) OVER (ORDER BY revision) AS running_bytes FROM candidates) AS page,
    LATERAL (
        SELECT collection, id,
            to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "updatedAt",
            device_id AS "deviceId", data IS NULL AS deleted, data
    ) AS wire_record
    WHERE running_bytes <= :max_bytes
"""

SELECT_PAGE = text(f"""
    WITH candidates AS (
        SELECT * FROM records
        WHERE user_id = :user_id AND revision > :since_revision AND revision <= :until_revision
        ORDER BY revision LIMIT :limit
    )
    {AGGREGATE_PAGE}
""")

# LIMIT keeps the lateral subquery a primary-key lookup instead of a join with all the user's records.
SELECT_SUPERSEDING = text(f"""
    WITH candidates AS (
        SELECT stored.*
        FROM jsonb_to_recordset(CAST(:records AS jsonb))
            AS pushed (collection text, id text, "updatedAt" timestamptz, "deviceId" text),
        LATERAL (
            SELECT * FROM records
            WHERE (user_id, collection, id) = (:user_id, pushed.collection, pushed.id) LIMIT 1
        ) AS stored
        WHERE (stored.updated_at, stored.device_id) > (pushed."updatedAt", pushed."deviceId")
    )
    {AGGREGATE_PAGE}
""")
