export interface paths {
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
    "/sources/holidays": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Holidays
         * @description List the holidays of the previous, current and next year. Errors: unknown_country, unknown_region.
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
         * @description List a club's cached matches; empty without a feed. Errors: unknown_club, matches_unavailable.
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
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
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
            /** Met */
            met: number;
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
        /** HTTPValidationError */
        HTTPValidationError: {
            /** Detail */
            detail?: components["schemas"]["ValidationError"][];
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
        /** RecordDataByCollection */
        RecordDataByCollection: {
            item: components["schemas"]["Item"];
            occurrenceOverride: components["schemas"]["OccurrenceOverride"];
            occurrenceStatus: components["schemas"]["OccurrenceStatus"];
            timer: components["schemas"]["Timer"];
            trackSession: components["schemas"]["TrackSession"];
            trackChunk: components["schemas"]["TrackChunk"];
            exercise: components["schemas"]["Exercise"];
            workoutSession: components["schemas"]["WorkoutSession"];
            workoutSet: components["schemas"]["WorkoutSet"];
            template: components["schemas"]["Template"];
            readingLog: components["schemas"]["ReadingLog"];
            focusRun: components["schemas"]["FocusRun"];
            project: components["schemas"]["Project"];
            badge: components["schemas"]["Badge"];
            source: components["schemas"]["Source"];
            profile: components["schemas"]["Profile"];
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
        /** Template */
        Template: {
            /** Name */
            name: string;
            /** Sets */
            sets: components["schemas"]["TemplateSet"][];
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
        };
        /** TrackSplit */
        TrackSplit: {
            /** Km */
            km: number;
            /** Sec */
            sec: number;
        };
        /** ValidationError */
        ValidationError: {
            /** Location */
            loc: (string | number)[];
            /** Message */
            msg: string;
            /** Error Type */
            type: string;
            /** Input */
            input?: unknown;
            /** Context */
            ctx?: Record<string, never>;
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
            /** Restendsat */
            restEndsAt: string | null;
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
            /** Sessionid */
            sessionId: string;
            /** Completedat */
            completedAt: string | null;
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
            /** @description Service Unavailable */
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
            /** @description Not Found */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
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
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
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
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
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
            /** @description Not Found */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Validation Error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HTTPValidationError"];
                };
            };
            /** @description Service Unavailable */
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
