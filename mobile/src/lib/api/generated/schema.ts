export interface paths {
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Pull Records
         * @description Return the records that changed after `since`.
         */
        get: operations["pull_records"];
        put?: never;
        /**
         * Push Records
         * @description Merge records by last write wins on `(updatedAt, deviceId)`. Repeating a push changes nothing.
         */
        post: operations["push_records"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/providers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Providers
         * @description Report which identity providers this server accepts.
         */
        get: operations["get_providers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/email/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Email Code
         * @description Mail a sign-in code. The reply does not depend on whether an account exists.
         */
        post: operations["request_email_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/email/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verify Email Code
         * @description Exchange a code for a session. The first sign-in creates the account.
         */
        post: operations["verify_email_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/apple": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign In With Apple */
        post: operations["sign_in_with_apple"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/google": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign In With Google */
        post: operations["sign_in_with_google"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Sign Out
         * @description Revoke this session. The user's other sessions stay valid.
         */
        post: operations["sign_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Account */
        get: operations["get_account"];
        put?: never;
        post?: never;
        /**
         * Delete Account
         * @description Erase the user with all records and sessions, and revoke the Apple authorization.
         */
        delete: operations["delete_account"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/push/device": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Register Push Device
         * @description Register this session's device for change signals. Stores nothing on a server without a gateway.
         */
        put: operations["register_push_device"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sources/holidays": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Holidays
         * @description List the holidays of the previous, current and next year.
         */
        get: operations["list_holidays"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sources/holidays/countries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Holiday Countries
         * @description List the supported countries and regions, sorted by their names in `lang`.
         */
        get: operations["list_holiday_countries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sources/clubs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Leagues
         * @description List the leagues with their clubs. `lang` applies to `countryName`.
         */
        get: operations["list_leagues"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sources/matches": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Matches
         * @description List a club's cached matches. The array is empty if its league has no feed.
         */
        get: operations["list_matches"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health/live": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Liveness
         * @description Report that the process is serving requests.
         */
        get: operations["get_liveness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Readiness
         * @description Report whether the database answers a query.
         */
        get: operations["get_readiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** AccountResponse */
        AccountResponse: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Email */
            email: string | null;
        };
        /** AppleSignInRequest */
        AppleSignInRequest: {
            /** Identitytoken */
            identityToken: string;
            /**
             * Nonce
             * @description The exact value passed to the provider; new for each sign-in.
             */
            nonce: string;
            /** Authorizationcode */
            authorizationCode: string;
        };
        /**
         * Badge
         * @description The record id equals `code`.
         */
        Badge: {
            /** Code */
            code: string;
            /**
             * Unlockedat
             * Format: date-time
             */
            unlockedAt: string;
        };
        /** BadgeRecord */
        BadgeRecord: {
            /** Id */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deviceid */
            deviceId: string;
            /** Deleted */
            deleted: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            collection: "badge";
            data: components["schemas"]["Badge"] | null;
        };
        /** EmailCodeRequest */
        EmailCodeRequest: {
            /** Email */
            email: string;
            /**
             * Language
             * @enum {string}
             */
            language: "de" | "en" | "tr";
        };
        /** EmailVerifyRequest */
        EmailVerifyRequest: {
            /** Email */
            email: string;
            /** Code */
            code: string;
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Code */
            code: string;
            /** Detail */
            detail: string;
        };
        /**
         * Exercise
         * @description A custom exercise. The built-in exercises ship with the app.
         */
        Exercise: {
            /** Name */
            name: string;
            /** Muscles */
            muscles: string[];
            /** Issided */
            isSided: boolean;
            /** Istimed */
            isTimed: boolean;
            /** Met */
            met: number;
            /**
             * Isarchived
             * @description Hidden from the picker. Logged sets keep the name.
             */
            isArchived: boolean;
        };
        /** ExerciseRecord */
        ExerciseRecord: {
            /** Id */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deviceid */
            deviceId: string;
            /** Deleted */
            deleted: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            collection: "exercise";
            data: components["schemas"]["Exercise"] | null;
        };
        /**
         * ExternalEvent
         * @description A holiday or a football match. Responses contain every field.
         */
        ExternalEvent: {
            /**
             * Id
             * @description Stable across refreshes, languages and the two clubs of a match.
             */
            id: string;
            /**
             * Sourceid
             * @description The requested club id, or the country and region, such as `DE-BY`.
             */
            sourceId: string;
            /** Title */
            title: string;
            /**
             * Start
             * @description A date if `allDay` is true, otherwise a UTC instant.
             */
            start: string;
            /**
             * End
             * @description Exclusive end date if `allDay` is true, otherwise null.
             */
            end: string | null;
            /** Allday */
            allDay: boolean;
            /**
             * Istimeconfirmed
             * @description False for an all-day match whose kick-off is not fixed.
             */
            isTimeConfirmed: boolean;
            /** Scorehome */
            scoreHome: number | null;
            /** Scoreaway */
            scoreAway: number | null;
            /** Matchstate */
            matchState: ("scheduled" | "live" | "final" | "postponed") | null;
            /** Leaguename */
            leagueName: string | null;
            /**
             * Homename
             * @description Short name of the home club.
             */
            homeName: string | null;
            /**
             * Awayname
             * @description Short name of the away club.
             */
            awayName: string | null;
            /** Holidaycategory */
            holidayCategory: ("public" | "school") | null;
            /**
             * Ishalfday
             * @description The holiday starts at 13:00.
             * @default false
             */
            isHalfDay: boolean;
            /**
             * Isstale
             * @description The latest refresh of the league's feed failed.
             * @default false
             */
            isStale: boolean;
        };
        /** FocusPastPhase */
        FocusPastPhase: {
            /** Durationms */
            durationMs: number;
            /** Isskipped */
            isSkipped: boolean;
        };
        /** FocusRun */
        FocusRun: {
            /** Itemid */
            itemId: string;
            /** Occurrencedate */
            occurrenceDate: string | null;
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /** Workmin */
            workMin: number;
            /** Breakmin */
            breakMin: number;
            /** Rounds */
            rounds: number;
            /** Completed */
            completed: number;
            /**
             * Pastphases
             * @description Rounds and breaks up to the last skip or change of lengths. Later ones use the lengths.
             */
            pastPhases: components["schemas"]["FocusPastPhase"][];
        };
        /** FocusRunRecord */
        FocusRunRecord: {
            /** Id */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deviceid */
            deviceId: string;
            /** Deleted */
            deleted: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            collection: "focusRun";
            data: components["schemas"]["FocusRun"] | null;
        };
        /** FootballClub */
        FootballClub: {
            /** Id */
            id: string;
            /** Name */
            name: string;
            /** Shortname */
            shortName: string;
            /**
             * Aliases
             * @description Other names of the club, for search.
             */
            aliases: string[];
        };
        /** FootballLeague */
        FootballLeague: {
            /** Id */
            id: string;
            /** Name */
            name: string;
            /**
             * Countrycode
             * @description ISO 3166-1 alpha-2.
             */
            countryCode: string;
            /** Countryname */
            countryName: string;
            /**
             * Hasfeed
             * @description The operator has configured a feed of fixtures and results.
             */
            hasFeed: boolean;
            /**
             * Haslivefeed
             * @description The feed also reports scores during a match.
             */
            hasLiveFeed: boolean;
            /**
             * Attribution
             * @description Credit to display with this league's data.
             */
            attribution: string | null;
            /** Clubs */
            clubs: components["schemas"]["FootballClub"][];
        };
        /** HealthResponse */
        HealthResponse: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /** HolidayCountry */
        HolidayCountry: {
            /**
             * Code
             * @description ISO 3166-1 alpha-2.
             */
            code: string;
            /** Name */
            name: string;
            /**
             * Hasschoolholidays
             * @description School holidays are known without a region.
             */
            hasSchoolHolidays: boolean;
            /** Regions */
            regions: components["schemas"]["HolidayRegion"][];
        };
        /** HolidayRegion */
        HolidayRegion: {
            /** Code */
            code: string;
            /** Name */
            name: string;
            /** Hasschoolholidays */
            hasSchoolHolidays: boolean;
        };
        /** IdentitySignInRequest */
        IdentitySignInRequest: {
            /** Identitytoken */
            identityToken: string;
            /**
             * Nonce
             * @description The exact value passed to the provider; new for each sign-in.
             */
            nonce: string;
        };
        /** Item */
        Item: {
            /** Title */
            title: string;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /**
             * Starttime
             * @description Null for a to-do without a time.
             */
            startTime: string | null;
            /**
             * Durationmin
             * @description Null means Open.
             */
            durationMin: number | null;
            /**
             * Remindermin
             * @description Null means no reminder.
             */
            reminderMin: number | null;
            /**
             * Kind
             * @enum {string}
             */
            kind: "general" | "work" | "run" | "cycle" | "gym" | "reading" | "focus";
            /** Projectid */
            projectId: string | null;
            /** Templateid */
            templateId: string | null;
            /** Notes */
            notes: string;
            /**
             * Type
             * @enum {string}
             */
            type: "event" | "todo";
            /**
             * Repeat
             * @enum {string}
             */
            repeat: "none" | "daily" | "weekdays" | "weekly";
            /**
             * Weekdays
             * @description Days of a weekly repeat.
             */
            weekdays: number[];
            /**
             * Repeatuntil
             * @description Last date of a series, inclusive.
             */
            repeatUntil: string | null;
        };
        /** ItemRecord */
        ItemRecord: {
            /** Id */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deviceid */
            deviceId: string;
            /** Deleted */
            deleted: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            collection: "item";
            data: components["schemas"]["Item"] | null;
        };
        /** OccurrenceOverride */
        OccurrenceOverride: {
            /** Itemid */
            itemId: string;
            /**
             * Occurrencedate
             * Format: date
             */
            occurrenceDate: string;
            /** @description Null removes the occurrence from its series. */
            plan: components["schemas"]["PlanFields"] | null;
        };
        /** OccurrenceOverrideRecord */
        OccurrenceOverrideRecord: {
            /** Id */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deviceid */
            deviceId: string;
            /** Deleted */
            deleted: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            collection: "occurrenceOverride";
            data: components["schemas"]["OccurrenceOverride"] | null;
        };
        /**
         * OccurrenceStatus
         * @description An occurrence without this record is planned.
         */
        OccurrenceStatus: {
            /** Itemid */
            itemId: string;
            /** Occurrencedate */
            occurrenceDate: string | null;
            /**
             * Status
             * @enum {string}
             */
            status: "running" | "done" | "skipped";
            /** Actualstart */
            actualStart: string | null;
            /** Actualend */
            actualEnd: string | null;
            /**
             * Completeddate
             * @description Local date on which it counts as done.
             */
            completedDate: string | null;
            /**
             * Isestimated
             * @description Done without a timer or confirmed times.
             */
            isEstimated: boolean;
        };
        /** OccurrenceStatusRecord */
        OccurrenceStatusRecord: {
            /** Id */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deviceid */
            deviceId: string;
            /** Deleted */
            deleted: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            collection: "occurrenceStatus";
            data: components["schemas"]["OccurrenceStatus"] | null;
        };
        /**
         * PlanFields
         * @description The fields that one occurrence can override. The start is wall-clock time without a zone.
         */
        PlanFields: {
            /** Title */
            title: string;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /**
             * Starttime
             * @description Null for a to-do without a time.
             */
            startTime: string | null;
            /**
             * Durationmin
             * @description Null means Open.
             */
            durationMin: number | null;
            /**
             * Remindermin
             * @description Null means no reminder.
             */
            reminderMin: number | null;
            /**
             * Kind
             * @enum {string}
             */
            kind: "general" | "work" | "run" | "cycle" | "gym" | "reading" | "focus";
            /** Projectid */
            projectId: string | null;
            /** Templateid */
            templateId: string | null;
            /** Notes */
            notes: string;
        };
        /**
         * Profile
         * @description One record per user, with the id `profile`.
         */
        Profile: {
            /**
             * Language
             * @description Null follows the phone.
             */
            language: ("de" | "en" | "tr") | null;
            /** Weightkg */
            weightKg: number | null;
            /** Waketime */
            wakeTime: string;
            /** Sleeptime */
            sleepTime: string;
            /** Defaultremindermin */
            defaultReminderMin: number | null;
        };
        /** ProfileRecord */
        ProfileRecord: {
            /** Id */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deviceid */
            deviceId: string;
            /** Deleted */
            deleted: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            collection: "profile";
            data: components["schemas"]["Profile"] | null;
        };
        /** Project */
        Project: {
            /** Name */
            name: string;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /**
             * Enddate
             * Format: date
             */
            endDate: string;
            /** Targetcount */
            targetCount: number;
        };
        /** ProjectRecord */
        ProjectRecord: {
            /** Id */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deviceid */
            deviceId: string;
            /** Deleted */
            deleted: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            collection: "project";
            data: components["schemas"]["Project"] | null;
        };
        /** ProvidersResponse */
        ProvidersResponse: {
            /** Apple */
            apple: boolean;
            /** Google */
            google: boolean;
        };
        /** PullResponse */
        PullResponse: {
            /** Records */
            records: components["schemas"]["SyncRecord"][];
            /** Cursor */
            cursor: string;
            /** Hasmore */
            hasMore: boolean;
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
        };
        /** PushDevice */
        PushDevice: {
            /**
             * Platform
             * @enum {string}
             */
            platform: "ios" | "android";
            /** Pushtoken */
            pushToken: string;
        };
        /** PushRequest */
        PushRequest: {
            /** Records */
            records: (components["schemas"]["ItemRecord"] | components["schemas"]["OccurrenceOverrideRecord"] | components["schemas"]["OccurrenceStatusRecord"] | components["schemas"]["TimerRecord"] | components["schemas"]["TrackSessionRecord"] | components["schemas"]["TrackChunkRecord"] | components["schemas"]["ExerciseRecord"] | components["schemas"]["WorkoutSessionRecord"] | components["schemas"]["WorkoutSetRecord"] | components["schemas"]["TemplateRecord"] | components["schemas"]["ReadingLogRecord"] | components["schemas"]["FocusRunRecord"] | components["schemas"]["ProjectRecord"] | components["schemas"]["BadgeRecord"] | components["schemas"]["SourceRecord"] | components["schemas"]["ProfileRecord"])[];
        };
        /** PushResponse */
        PushResponse: {
            /**
             * Superseded
             * @description The stored versions that beat pushed records.
             */
            superseded: components["schemas"]["SyncRecord"][];
            /** Rejected */
            rejected: components["schemas"]["RejectedRecord"][];
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
        };
        /** ReadingLog */
        ReadingLog: {
            /** Itemid */
            itemId: string;
            /** Occurrencedate */
            occurrenceDate: string | null;
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /** Booktitle */
            bookTitle: string;
            /** Startpage */
            startPage: number;
            /** Endpage */
            endPage: number;
        };
        /** ReadingLogRecord */
        ReadingLogRecord: {
            /** Id */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deviceid */
            deviceId: string;
            /** Deleted */
            deleted: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            collection: "readingLog";
            data: components["schemas"]["ReadingLog"] | null;
        };
        /** RejectedRecord */
        RejectedRecord: {
            /** Collection */
            collection: string;
            /** Id */
            id: string;
            /**
             * Code
             * @enum {string}
             */
            code: "invalid_record" | "record_too_large" | "future_timestamp" | "quota_exceeded";
        };
        /** RestPeriod */
        RestPeriod: {
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /**
             * Endsat
             * Format: date-time
             */
            endsAt: string;
        };
        /** SessionResponse */
        SessionResponse: {
            /** Token */
            token: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
        };
        /** SetTimer */
        SetTimer: {
            /** Setid */
            setId: string;
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
        };
        /**
         * Source
         * @description A subscription. Fetched events, fetch errors and device calendars stay on the phone.
         */
        Source: {
            /**
             * Type
             * @enum {string}
             */
            type: "club" | "ics" | "holiday";
            /** Ref */
            ref: string;
            /** Name */
            name: string;
            /** Color */
            color: string;
            /** Isvisible */
            isVisible: boolean;
        };
        /** SourceRecord */
        SourceRecord: {
            /** Id */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deviceid */
            deviceId: string;
            /** Deleted */
            deleted: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            collection: "source";
            data: components["schemas"]["Source"] | null;
        };
        SyncRecord: components["schemas"]["ItemRecord"] | components["schemas"]["OccurrenceOverrideRecord"] | components["schemas"]["OccurrenceStatusRecord"] | components["schemas"]["TimerRecord"] | components["schemas"]["TrackSessionRecord"] | components["schemas"]["TrackChunkRecord"] | components["schemas"]["ExerciseRecord"] | components["schemas"]["WorkoutSessionRecord"] | components["schemas"]["WorkoutSetRecord"] | components["schemas"]["TemplateRecord"] | components["schemas"]["ReadingLogRecord"] | components["schemas"]["FocusRunRecord"] | components["schemas"]["ProjectRecord"] | components["schemas"]["BadgeRecord"] | components["schemas"]["SourceRecord"] | components["schemas"]["ProfileRecord"];
        /** Template */
        Template: {
            /** Name */
            name: string;
            /** Sets */
            sets: components["schemas"]["TemplateSet"][];
        };
        /** TemplateRecord */
        TemplateRecord: {
            /** Id */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deviceid */
            deviceId: string;
            /** Deleted */
            deleted: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            collection: "template";
            data: components["schemas"]["Template"] | null;
        };
        /** TemplateSet */
        TemplateSet: {
            /** Exerciseid */
            exerciseId: string;
            /** Orderindex */
            orderIndex: number;
            /** Supersetgroup */
            supersetGroup: number | null;
            /**
             * Side
             * @enum {string}
             */
            side: "L" | "R" | "both";
            /** Reps */
            reps: number;
            /** Weightkg */
            weightKg: number;
            /** Durationsec */
            durationSec: number | null;
            /** Restsec */
            restSec: number;
            /** Iswarmup */
            isWarmup: boolean;
            /**
             * Note
             * @description Equal for all sets of one exercise, like `restSec`.
             */
            note: string;
        };
        /** Timer */
        Timer: {
            /** Itemid */
            itemId: string;
            /** Occurrencedate */
            occurrenceDate: string | null;
            /** Intervals */
            intervals: components["schemas"]["TimerInterval"][];
        };
        /** TimerInterval */
        TimerInterval: {
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /** Endedat */
            endedAt: string | null;
        };
        /** TimerRecord */
        TimerRecord: {
            /** Id */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deviceid */
            deviceId: string;
            /** Deleted */
            deleted: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            collection: "timer";
            data: components["schemas"]["Timer"] | null;
        };
        /** TrackChunk */
        TrackChunk: {
            /** Sessionid */
            sessionId: string;
            /** Chunkindex */
            chunkIndex: number;
            /**
             * Segmentindex
             * @description A pause starts a new segment.
             */
            segmentIndex: number;
            /** Points */
            points: components["schemas"]["TrackPoint"][];
        };
        /** TrackChunkRecord */
        TrackChunkRecord: {
            /** Id */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deviceid */
            deviceId: string;
            /** Deleted */
            deleted: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            collection: "trackChunk";
            data: components["schemas"]["TrackChunk"] | null;
        };
        /** TrackPoint */
        TrackPoint: {
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
            /** Alt */
            alt: number | null;
            /**
             * T
             * @description Milliseconds since the Unix epoch.
             */
            t: number;
            /** Accuracym */
            accuracyM: number;
        };
        /** TrackSession */
        TrackSession: {
            /** Itemid */
            itemId: string;
            /** Occurrencedate */
            occurrenceDate: string | null;
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "run" | "cycle";
            /** Distancem */
            distanceM: number;
            /** Elevationgainm */
            elevationGainM: number;
            /** Splits */
            splits: components["schemas"]["TrackSplit"][];
            /**
             * Recordingdeviceid
             * @description The only phone that adds its position.
             */
            recordingDeviceId: string | null;
            /**
             * Isdistancemanual
             * @description `distance_m` was typed and overrides the route's length.
             */
            isDistanceManual: boolean;
        };
        /** TrackSessionRecord */
        TrackSessionRecord: {
            /** Id */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deviceid */
            deviceId: string;
            /** Deleted */
            deleted: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            collection: "trackSession";
            data: components["schemas"]["TrackSession"] | null;
        };
        /** TrackSplit */
        TrackSplit: {
            /** Km */
            km: number;
            /** Sec */
            sec: number;
        };
        /** WorkoutSession */
        WorkoutSession: {
            /** Itemid */
            itemId: string;
            /** Occurrencedate */
            occurrenceDate: string | null;
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /** Templateid */
            templateId: string | null;
            rest: components["schemas"]["RestPeriod"] | null;
            setTimer?: components["schemas"]["SetTimer"] | null;
        };
        /** WorkoutSessionRecord */
        WorkoutSessionRecord: {
            /** Id */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deviceid */
            deviceId: string;
            /** Deleted */
            deleted: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            collection: "workoutSession";
            data: components["schemas"]["WorkoutSession"] | null;
        };
        /** WorkoutSet */
        WorkoutSet: {
            /** Exerciseid */
            exerciseId: string;
            /** Orderindex */
            orderIndex: number;
            /** Supersetgroup */
            supersetGroup: number | null;
            /**
             * Side
             * @enum {string}
             */
            side: "L" | "R" | "both";
            /** Reps */
            reps: number;
            /** Weightkg */
            weightKg: number;
            /** Durationsec */
            durationSec: number | null;
            /** Restsec */
            restSec: number;
            /** Iswarmup */
            isWarmup: boolean;
            /**
             * Note
             * @description Equal for all sets of one exercise, like `restSec`.
             */
            note: string;
            /** Sessionid */
            sessionId: string;
            /** Completedat */
            completedAt: string | null;
        };
        /** WorkoutSetRecord */
        WorkoutSetRecord: {
            /** Id */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deviceid */
            deviceId: string;
            /** Deleted */
            deleted: boolean;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            collection: "workoutSet";
            data: components["schemas"]["WorkoutSet"] | null;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    pull_records: {
        parameters: {
            query?: {
                /** @description The cursor of the previous pull; empty for all records. */
                since?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PullResponse"];
                };
            };
            /** @description invalid_session */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_cursor */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    push_records: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PushResponse"];
                };
            };
            /** @description invalid_session */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_providers: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProvidersResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_email_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailCodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description address_refused */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description rate_limited */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description mail_unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verify_email_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailVerifyRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
            /** @description invalid_code, code_expired */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description rate_limited */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_in_with_apple: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AppleSignInRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
            /** @description invalid_identity_token */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description provider_not_configured */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description rate_limited */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description provider_unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_in_with_google: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["IdentitySignInRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
            /** @description invalid_identity_token */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description provider_not_configured */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description rate_limited */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description provider_unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description invalid_session */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountResponse"];
                };
            };
            /** @description invalid_session */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description invalid_session */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    register_push_device: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushDevice"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description invalid_session */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_holidays: {
        parameters: {
            query: {
                country: string;
                region?: string;
                lang?: "de" | "en" | "tr";
                category?: "public" | "school";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ExternalEvent"][];
                };
            };
            /** @description unknown_country, unknown_region */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_holiday_countries: {
        parameters: {
            query?: {
                lang?: "de" | "en" | "tr";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HolidayCountry"][];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_leagues: {
        parameters: {
            query?: {
                lang?: "de" | "en" | "tr";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FootballLeague"][];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_matches: {
        parameters: {
            query: {
                club: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ExternalEvent"][];
                };
            };
            /** @description unknown_club */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description matches_unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_liveness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_readiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description invalid_request */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description database_unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
