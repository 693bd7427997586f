// Generated from packages/api/openapi.json by `npm run generate:api`.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Check Health
         * @description Respond with 200 when the database is reachable, and with 503 otherwise.
         */
        get: operations["check_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Code
         * @description Email a sign-in code. The response is the same whether or not the account exists.
         */
        post: operations["request_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verify Code
         * @description Exchange a code for a bearer token. An unknown email address creates the account.
         */
        post: operations["verify_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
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
         * @description Revoke the request's token. The account's other tokens stay valid.
         */
        post: operations["sign_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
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
         * @description Erase the account and all of its data. This does not cancel a store subscription.
         */
        delete: operations["delete_account"];
        options?: never;
        head?: never;
        /**
         * Update Account
         * @description Record that the free diagnosis is used. The flag never returns to false.
         */
        patch: operations["update_account"];
        trace?: never;
    };
    "/ai/turn": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Stream Turn
         * @description Stream the lines of an answer, then one result or one error.
         */
        post: operations["stream_turn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ai/transcribe": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Transcribe Audio
         * @description Turn a dictation into text. Available to whoever may send a turn.
         */
        post: operations["transcribe_audio"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ai/feedback": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Submit Feedback
         * @description Report an answer as wrong, unsafe or offensive.
         */
        post: operations["submit_feedback"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Sync Page
         * @description Return the next page of changes after the cursor `since`.
         */
        get: operations["get_sync_page"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Put Session
         * @description Merge a session and return the stored state. The loser of a conflict is kept as a copy.
         */
        put: operations["put_session"];
        post?: never;
        /**
         * Delete Session
         * @description Delete a session unless another installation has changed it, and return the stored state.
         */
        delete: operations["delete_session"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/purchases": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Record Purchase
         * @description Verify a purchase and move it to this account. An ended purchase grants nothing.
         */
        post: operations["record_purchase"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/notifications/apple": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Receive Apple Notification
         * @description App Store Server Notifications V2, authenticated by the payload's signature.
         */
        post: operations["receive_apple_notification"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/notifications/google": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Receive Google Notification
         * @description Google Play real-time developer notifications, authenticated by Pub/Sub's push token.
         */
        post: operations["receive_google_notification"];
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
        /** AlternativeCause */
        AlternativeCause: {
            /** Cause */
            cause: string;
            /** Distinguishingsign */
            distinguishingSign: string;
        };
        /**
         * Answer
         * @description A finished answer. A refused one contains no model text.
         */
        Answer: {
            /** Refused */
            refused: boolean;
            /** Likelycause */
            likelyCause: string;
            /** Checks */
            checks: string[];
            /** Followups */
            followUps: string[];
            /** Safetynote */
            safetyNote?: string | null;
            /** Alternativecauses */
            alternativeCauses?: components["schemas"]["AlternativeCause"][] | null;
            calculation?: components["schemas"]["Calculation"] | null;
            /** Withheldcheckcount */
            withheldCheckCount?: number | null;
        };
        /** AppleNotification */
        AppleNotification: {
            /** Signedpayload */
            signedPayload: string;
        };
        /** Body_transcribe_audio */
        Body_transcribe_audio: {
            /**
             * Audio
             * Format: binary
             */
            audio: string;
        };
        /**
         * Calculation
         * @description A formula and its result; `value` is null when the formula cannot be evaluated.
         */
        Calculation: {
            /** Expression */
            expression: string;
            /** Inputs */
            inputs: components["schemas"]["CalculationInput"][];
            /** Resultunit */
            resultUnit: string;
            /** Value */
            value: number | null;
        };
        /** CalculationInput */
        CalculationInput: {
            /** Symbol */
            symbol: string;
            /** Label */
            label: string;
            /** Value */
            value: number;
            /** Unit */
            unit: string;
        };
        /** Check */
        Check: {
            /** Id */
            id: string;
            /** Text */
            text: string;
            /** Done */
            done: boolean;
            /** Result */
            result?: ("normal" | "abnormal") | null;
        };
        /** CodeRequest */
        CodeRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** EquipmentVisit */
        EquipmentVisit: {
            /** Date */
            date: string;
            /** Symptom */
            symptom: string;
            /** Findings */
            findings: string;
            /** Resolution */
            resolution: string;
        };
        /** ErrorEvent */
        ErrorEvent: {
            /**
             * Type
             * @constant
             */
            type: "error";
            /**
             * Code
             * @enum {string}
             */
            code: "model_unavailable" | "model_busy" | "model_invalid_answer" | "model_incomplete_answer";
            /** Message */
            message: string;
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Code */
            code: string;
            /** Message */
            message: string;
        };
        /**
         * Evidence
         * @description An observation or a measurement. `turnIndex` is the first turn that it is sent with.
         */
        Evidence: {
            /**
             * Kind
             * @enum {string}
             */
            kind: "observation" | "measurement";
            /** Note */
            note?: string | null;
            /** Name */
            name?: string | null;
            /** Value */
            value?: number | null;
            /** Unit */
            unit?: ("V" | "A" | "Ω" | "m/s" | "ft/min" | "mm" | "in" | "kg" | "lb" | "Hz" | "°C" | "psi" | "bar" | "rpm" | "°F" | "kΩ" | "MΩ" | "mA" | "s" | "%") | null;
            /** Followupquestion */
            followUpQuestion?: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Sessionid
             * Format: uuid
             */
            sessionId: string;
            /** Turnindex */
            turnIndex: number;
            /** Createdat */
            createdAt?: string | null;
        };
        /** FeedbackRequest */
        FeedbackRequest: {
            /**
             * Turnid
             * Format: uuid
             */
            turnId: string;
            /**
             * Reason
             * @enum {string}
             */
            reason: "wrong" | "unsafe" | "offensive" | "other";
            /** Comment */
            comment?: string | null;
            /** Question */
            question: string;
            /** Answertext */
            answerText: string;
        };
        /** GoogleNotification */
        GoogleNotification: {
            message: components["schemas"]["PubSubMessage"];
        };
        /** Health */
        Health: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /** LineEvent */
        LineEvent: {
            /**
             * Type
             * @constant
             */
            type: "line";
            /**
             * Section
             * @enum {string}
             */
            section: "likelyCause" | "safetyNote" | "checks" | "alternativeCauses" | "followUps";
            /** Text */
            text: string;
        };
        /** PriorTurn */
        PriorTurn: {
            /** Index */
            index?: number | null;
            /** Question */
            question: string;
            /** Likelycause */
            likelyCause: string;
            /** Checks */
            checks: (components["schemas"]["Check"] | string)[];
            /** Followups */
            followUps?: string[] | null;
            calculation?: components["schemas"]["Calculation"] | null;
        };
        /** PubSubMessage */
        PubSubMessage: {
            /** Data */
            data: string;
        };
        /** PurchaseRequest */
        PurchaseRequest: {
            /**
             * Store
             * @enum {string}
             */
            store: "apple" | "google";
            /** Purchasetoken */
            purchaseToken: string;
        };
        /** ResultEvent */
        ResultEvent: {
            /**
             * Type
             * @constant
             */
            type: "result";
            answer: components["schemas"]["Answer"];
        };
        /**
         * Session
         * @description A logbook entry. In a request, `revision` is the one that the device last received.
         */
        Session: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Equipmenttype
             * @enum {string}
             */
            equipmentType: "elevator" | "freight" | "escalator" | "moving_walk" | "lula" | "dumbwaiter";
            /**
             * Kind
             * @enum {string}
             */
            kind: "diagnose" | "howto" | "calculate";
            /** Title */
            title: string;
            /**
             * Status
             * @enum {string}
             */
            status: "open" | "diagnosed" | "resolved";
            /** Findings */
            findings: string;
            /** Resolution */
            resolution: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Turns */
            turns: components["schemas"]["Turn"][];
            /** Evidence */
            evidence: components["schemas"]["Evidence"][];
            /** Sitename */
            siteName?: string | null;
            /** Equipmentlabel */
            equipmentLabel?: string | null;
            /** Drivetype */
            driveType?: ("traction" | "hydraulic" | "winding_drum") | null;
            /** Controllermodel */
            controllerModel?: string | null;
            /** Revision */
            revision?: number | null;
            /** Conflictofid */
            conflictOfId?: string | null;
        };
        /**
         * SessionTombstone
         * @description The stored state of a deleted session.
         */
        SessionTombstone: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Deleted
             * @constant
             */
            deleted: true;
            /** Revision */
            revision: number;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** SignInResponse */
        SignInResponse: {
            /** Token */
            token: string;
            user: components["schemas"]["User"];
        };
        /**
         * SyncPage
         * @description Changes in revision order. `cursor` is the `since` of the next request.
         */
        SyncPage: {
            /** Sessions */
            sessions: components["schemas"]["Session"][];
            /** Deletedids */
            deletedIds: string[];
            /** Cursor */
            cursor: number;
            /** Hasmore */
            hasMore: boolean;
        };
        /** Transcript */
        Transcript: {
            /** Text */
            text: string;
        };
        /** Turn */
        Turn: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Sessionid
             * Format: uuid
             */
            sessionId: string;
            /** Index */
            index: number;
            /** Question */
            question: string;
            /** Likelycause */
            likelyCause: string;
            /** Checks */
            checks: components["schemas"]["Check"][];
            /** Followups */
            followUps: string[];
            /** Rawtext */
            rawText: string;
            /**
             * State
             * @enum {string}
             */
            state: "streaming" | "complete" | "failed" | "refused";
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Safetynote */
            safetyNote?: string | null;
            /** Alternativecauses */
            alternativeCauses?: components["schemas"]["AlternativeCause"][] | null;
            calculation?: components["schemas"]["Calculation"] | null;
            /** Withheldcheckcount */
            withheldCheckCount?: number | null;
            /** Historyvisitcount */
            historyVisitCount?: number | null;
        };
        /**
         * TurnEvidence
         * @description Evidence in a turn request. An item without `turnIndex` is new.
         */
        TurnEvidence: {
            /**
             * Kind
             * @enum {string}
             */
            kind: "observation" | "measurement";
            /** Note */
            note?: string | null;
            /** Name */
            name?: string | null;
            /** Value */
            value?: number | null;
            /** Unit */
            unit?: ("V" | "A" | "Ω" | "m/s" | "ft/min" | "mm" | "in" | "kg" | "lb" | "Hz" | "°C" | "psi" | "bar" | "rpm" | "°F" | "kΩ" | "MΩ" | "mA" | "s" | "%") | null;
            /** Followupquestion */
            followUpQuestion?: string | null;
            /** Turnindex */
            turnIndex?: number | null;
        };
        /** TurnRequest */
        TurnRequest: {
            /**
             * Turnid
             * Format: uuid
             */
            turnId: string;
            /**
             * Equipmenttype
             * @enum {string}
             */
            equipmentType: "elevator" | "freight" | "escalator" | "moving_walk" | "lula" | "dumbwaiter";
            /**
             * Kind
             * @enum {string}
             */
            kind: "diagnose" | "howto" | "calculate";
            /** Question */
            question: string;
            /** Priorturns */
            priorTurns: components["schemas"]["PriorTurn"][];
            /** Evidence */
            evidence: components["schemas"]["TurnEvidence"][];
            /** Drivetype */
            driveType?: ("traction" | "hydraulic" | "winding_drum") | null;
            /** Controllermodel */
            controllerModel?: string | null;
            /** Equipmenthistory */
            equipmentHistory?: components["schemas"]["EquipmentVisit"][] | null;
        };
        /** User */
        User: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /** Proactive */
            proActive: boolean;
            /** Proexpiresat */
            proExpiresAt: string | null;
            /** Freediagnosisused */
            freeDiagnosisUsed: boolean;
        };
        /** UserUpdate */
        UserUpdate: {
            /** Freediagnosisused */
            freeDiagnosisUsed: boolean;
        };
        /** VerificationRequest */
        VerificationRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Code */
            code: string;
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
    check_health: {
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
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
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
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verify_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerificationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Error */
            default: {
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
            /** @description Error */
            default: {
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
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Error */
            default: {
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
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UserUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    stream_turn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TurnRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/event-stream": unknown;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/event-stream": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    transcribe_audio: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_transcribe_audio"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Transcript"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    submit_feedback: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FeedbackRequest"];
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
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_sync_page: {
        parameters: {
            query?: {
                since?: number;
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
                    "application/json": components["schemas"]["SyncPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    put_session: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Session"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"] | components["schemas"]["SessionTombstone"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_session: {
        parameters: {
            query: {
                updatedAt: string;
                revision?: number | null;
            };
            header?: never;
            path: {
                id: string;
            };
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
                    "application/json": components["schemas"]["Session"] | components["schemas"]["SessionTombstone"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_purchase: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PurchaseRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    receive_apple_notification: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AppleNotification"];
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
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    receive_google_notification: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GoogleNotification"];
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
            /** @description Error */
            default: {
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
