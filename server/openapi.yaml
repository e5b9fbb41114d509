openapi: 3.0.3
info:
  title: Crewfold API
  version: '1'
paths:
  /accounts:
    get:
      operationId: listAccounts
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: type
        schema:
          type: string
          x-spec-enum-id: 25444165bec7bea9
          enum:
          - asset
          - equity
          - expense
          - income
          - liability
      - in: query
        name: usage
        schema:
          type: string
          enum:
          - expense
          - journal
          - payment
          - purchase
          - sale
      tags:
      - finance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAccountList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createAccount
      tags:
      - finance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewAccountRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /accounts/{id}:
    get:
      operationId: getAccount
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - finance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateAccount
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - finance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNewAccountRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteAccount
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - finance
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /attendance:
    get:
      operationId: listAttendanceEvents
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: employeeId
        schema:
          type: string
          format: uuid
        description: Defaults to the caller.
      - in: query
        name: from
        schema:
          type: string
          format: date
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: baf11ebfbb031994
          enum:
          - accepted
          - rejected
      - in: query
        name: to
        schema:
          type: string
          format: date
      tags:
      - attendance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAttendanceEventList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createAttendanceEvent
      tags:
      - attendance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewAttendanceEventRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceEvent'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /attendance/{id}:
    get:
      operationId: getAttendanceEvent
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attendance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceEvent'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /attendance/corrections:
    get:
      operationId: listAttendanceCorrections
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: employeeId
        schema:
          type: string
          format: uuid
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 57596bb059da1cb2
          enum:
          - approved
          - cancelled
          - pending
          - refused
      tags:
      - attendance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAttendanceCorrectionList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createAttendanceCorrection
      tags:
      - attendance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewCorrectionRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceCorrection'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /attendance/corrections/{id}:
    get:
      operationId: getAttendanceCorrection
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attendance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceCorrection'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /attendance/corrections/{id}/approve:
    post:
      operationId: approveAttendanceCorrection
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attendance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceCorrection'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /attendance/corrections/{id}/cancel:
    post:
      operationId: cancelAttendanceCorrection
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attendance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceCorrection'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /attendance/corrections/{id}/refuse:
    post:
      operationId: refuseAttendanceCorrection
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attendance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceCorrection'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /attendance/export:
    get:
      operationId: exportAttendance
      parameters:
      - in: query
        name: format
        schema:
          type: string
          enum:
          - csv
          - xlsx
          default: xlsx
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
        required: true
      tags:
      - attendance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /attendance/manual:
    post:
      operationId: recordManualShift
      tags:
      - attendance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ManualShiftRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceEvent'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /attendance/month:
    get:
      operationId: getAttendanceMonth
      parameters:
      - in: query
        name: employeeId
        schema:
          type: string
          format: uuid
        description: Defaults to the caller.
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
        required: true
      tags:
      - attendance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendanceMonth'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /attendance/review:
    get:
      operationId: listReviewEvents
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: baf11ebfbb031994
          enum:
          - accepted
          - rejected
      tags:
      - attendance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReviewEventList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /attendance/review/{id}/selfie:
    get:
      operationId: getReviewSelfie
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attendance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewSelfie'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /attendance/team:
    get:
      operationId: listTeamMembers
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Defaults to today.
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: state
        schema:
          enum:
          - present
          - missing_check_out
          - on_leave
          - not_in
          - day_off
          type: string
          x-spec-enum-id: ac49d1bceaa5aef5
          minLength: 1
      tags:
      - attendance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTeamMemberList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /attendance/team/counts:
    get:
      operationId: countTeamStates
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Defaults to today.
      tags:
      - attendance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DayStateCounts'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /audit-log:
    get:
      operationId: listAuditEntries
      parameters:
      - in: query
        name: actorEmployeeId
        schema:
          type: string
          format: uuid
      - in: query
        name: category
        schema:
          type: string
          x-spec-enum-id: 7626511537ba5b2a
          enum:
          - access
          - attendance
          - face
          - leave
          - organisation
          - pay
          - people
          - posting
          - requests
          - stock
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: from
        schema:
          type: string
          format: date
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: subjectId
        schema:
          type: string
          format: uuid
      - in: query
        name: to
        schema:
          type: string
          format: date
      tags:
      - audit
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAuditEntryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/login:
    post:
      operationId: signIn
      tags:
      - people
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CredentialsRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/logout:
    post:
      operationId: signOut
      tags:
      - people
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/org:
    post:
      operationId: findOrganisation
      tags:
      - people
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrganisationCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganisationName'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/password:
    post:
      operationId: changePassword
      description: Ends every session of the user and returns tokens for a new one.
      tags:
      - people
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      description: Mails a code if the login exists and has an email address. The
        reply is the same either way.
      tags:
      - people
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      description: Sets the password and ends every session of the user.
      tags:
      - people
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/refresh:
    post:
      operationId: refreshTokens
      tags:
      - people
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /bundle-items:
    get:
      operationId: listBundleItems
      parameters:
      - in: query
        name: bundle
        schema:
          type: string
          x-spec-enum-id: 7dccd15ec8861ca7
          enum:
          - construction
          - education
          - factory
          - hospitality
          - retail
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: isClosed
        schema:
          type: boolean
      - in: query
        name: isOverdue
        schema:
          type: boolean
      - in: query
        name: kind
        schema:
          type: string
        description: Also orders the list as the kind declares.
      - in: query
        name: linkedTo
        schema:
          type: string
          format: uuid
        description: The id of an item or a project in `data`.
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: ba78ab12956cf3b0
          enum:
          - closed
          - in_progress
          - open
      tags:
      - bundles
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBundleItemList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createBundleItem
      tags:
      - bundles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewBundleItemRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BundleItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /bundle-items/{id}:
    get:
      operationId: getBundleItem
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bundles
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BundleItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateBundleItem
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bundles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedBundleItemChangeRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BundleItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteBundleItem
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bundles
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /bundle-items/{id}/receipt:
    get:
      operationId: getBundleItemReceipt
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bundles
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrintableDocument'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /bundle-items/summary:
    get:
      operationId: getBundleSummary
      parameters:
      - in: query
        name: bundle
        schema:
          enum:
          - factory
          - retail
          - hospitality
          - education
          - construction
          type: string
          x-spec-enum-id: 7dccd15ec8861ca7
          minLength: 1
        required: true
      tags:
      - bundles
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BundleSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /bundles/{id}:
    get:
      operationId: getBundle
      description: The bundle's kinds and their fields.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - bundles
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Bundle'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /calendar:
    get:
      operationId: getCalendar
      description: One month of the caller's meetings and approved leave, and the
        organisation's holidays.
      parameters:
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
        required: true
      tags:
      - meetings
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarMonth'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /device-readings:
    post:
      operationId: ingestDeviceReadings
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadingBatchRequest'
        required: true
      security:
      - deviceKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReadingBatchResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /devices:
    get:
      operationId: listDevices
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - devices
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDeviceList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createDevice
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceChangeRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceWithKey'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /devices/{id}:
    get:
      operationId: getDevice
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateDevice
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDeviceChangeRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /devices/{id}/history:
    get:
      operationId: getMetricHistory
      description: One metric's lowest, mean and highest value in each of 60 intervals
        that end now.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: metric
        schema:
          type: string
          minLength: 1
          pattern: ^[a-z][a-z0-9_]{0,39}$
        required: true
      - in: query
        name: period
        schema:
          enum:
          - hour
          - day
          - week
          - month
          type: string
          x-spec-enum-id: 3a6e32ffbd2ba1a2
          default: day
          minLength: 1
      tags:
      - devices
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MetricHistory'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /devices/{id}/key:
    post:
      operationId: replaceDeviceKey
      description: Issues a new key. The previous one stops working.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceWithKey'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /devices/{id}/readings:
    get:
      operationId: listDeviceReadings
      description: One metric's readings, newest first.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: metric
        schema:
          type: string
          minLength: 1
          pattern: ^[a-z][a-z0-9_]{0,39}$
        required: true
      tags:
      - devices
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDeviceReadingList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /devices/{id}/revoke:
    post:
      operationId: revokeDeviceKey
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /devices/{id}/thresholds:
    post:
      operationId: setDeviceThresholds
      description: Replaces the unit and both thresholds of one metric.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ThresholdsRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /directory:
    get:
      operationId: listColleagues
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: department
        schema:
          type: string
      - in: query
        name: managerId
        schema:
          type: string
          format: uuid
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - people
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedColleagueList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /employees:
    get:
      operationId: listEmployees
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: department
        schema:
          type: string
      - in: query
        name: hasExitDate
        schema:
          type: boolean
      - in: query
        name: managerId
        schema:
          type: string
          format: uuid
      - in: query
        name: recruitStage
        schema:
          type: string
          x-spec-enum-id: a6dd45e3e2c1e1a1
          nullable: true
          enum:
          - applied
          - hired
          - interview
          - offer
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 67491b3df520b543
          enum:
          - active
          - candidate
          - exited
      tags:
      - workflows
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEmployeeList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createEmployee
      tags:
      - workflows
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmployeeInputRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /employees/{id}:
    get:
      operationId: getEmployee
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workflows
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateEmployee
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workflows
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedEmployeeInputRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteEmployee
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workflows
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /employees/{id}/exit:
    post:
      operationId: exitEmployee
      description: Takes effect once `exitDate` has passed. Setting the employee's
        `exitDate` to null cancels it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workflows
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExitRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /employees/{id}/hire:
    post:
      operationId: hireEmployee
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workflows
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HireRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /employees/{id}/history:
    get:
      operationId: listEmployeeHistory
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workflows
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAuditEntryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /employees/{id}/pay-rates:
    get:
      operationId: listPayRates
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workflows
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPayRateList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /employees/summary:
    get:
      operationId: getPeopleSummary
      tags:
      - workflows
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PeopleSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /estimations:
    get:
      operationId: listEstimations
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 5a1d11c443619c18
          enum:
          - draft
          - sent
      - in: query
        name: taskId
        schema:
          type: string
          format: uuid
      tags:
      - estimations
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEstimationList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createEstimation
      tags:
      - estimations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewEstimationRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Estimation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /estimations/{id}:
    get:
      operationId: getEstimation
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - estimations
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Estimation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateEstimation
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - estimations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedEstimationChangeRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Estimation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteEstimation
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - estimations
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /estimations/{id}/document:
    get:
      operationId: getEstimationDocument
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - estimations
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrintableDocument'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /estimations/{id}/send:
    post:
      operationId: sendEstimation
      description: Record that the user shared the document with the customer. The
        estimation becomes read-only.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - estimations
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Estimation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /exports/employees:
    get:
      operationId: exportEmployees
      parameters:
      - in: query
        name: format
        schema:
          type: string
          enum:
          - csv
          - xlsx
          default: xlsx
      tags:
      - workflows
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /exports/inventory:
    get:
      operationId: exportInventory
      description: Every item, in the columns that the import reads.
      parameters:
      - in: query
        name: format
        schema:
          type: string
          enum:
          - csv
          - xlsx
          default: xlsx
      tags:
      - inventory
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /face/enrol:
    post:
      operationId: enrolFace
      tags:
      - attendance
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/FaceEnrolmentRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FaceEnrolment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /face/reset:
    post:
      operationId: resetFace
      tags:
      - attendance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FaceResetRequest'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /face/verify:
    post:
      operationId: verifyFace
      tags:
      - attendance
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/SelfieRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FaceVerification'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /geofences:
    get:
      operationId: listGeofences
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - attendance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedGeofenceList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createGeofence
      tags:
      - attendance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GeofenceRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Geofence'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /geofences/{id}:
    get:
      operationId: getGeofence
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attendance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Geofence'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateGeofence
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attendance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedGeofenceRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Geofence'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteGeofence
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attendance
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /health:
    get:
      operationId: getHealth
      description: Answers 200 when PostgreSQL does.
      tags:
      - organisations
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /holidays:
    get:
      operationId: listHolidays
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: from
        schema:
          type: string
          format: date
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: to
        schema:
          type: string
          format: date
      tags:
      - leave
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedHolidayList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createHoliday
      tags:
      - leave
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HolidayRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Holiday'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /holidays/{id}:
    patch:
      operationId: updateHoliday
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leave
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedHolidayRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Holiday'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteHoliday
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leave
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /home:
    get:
      operationId: getHome
      tags:
      - dashboards
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Home'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /imports/employees:
    post:
      operationId: importEmployees
      description: A dry run reports invalid cells in its reply. An import with any
        answers 422 and saves nothing.
      tags:
      - workflows
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUploadRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmployeeImportReport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /imports/employees/template:
    get:
      operationId: getEmployeeTemplate
      parameters:
      - in: query
        name: format
        schema:
          type: string
          enum:
          - csv
          - xlsx
          default: xlsx
      tags:
      - workflows
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /imports/inventory:
    post:
      operationId: importInventory
      tags:
      - inventory
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUploadRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportReport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /inventory:
    get:
      operationId: listInventoryItems
      parameters:
      - in: query
        name: barcode
        schema:
          type: string
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: stock
        schema:
          type: string
          enum:
          - low
          - out
      tags:
      - inventory
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInventoryItemList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createInventoryItem
      tags:
      - inventory
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewItemRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InventoryItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /inventory/{id}:
    get:
      operationId: getInventoryItem
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inventory
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InventoryItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateInventoryItem
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inventory
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedItemDetailsRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InventoryItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteInventoryItem
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inventory
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /inventory/{id}/adjust:
    post:
      operationId: adjustInventoryItem
      description: Add, remove or count stock. A repeat with the same `id` changes
        nothing.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inventory
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StockAdjustmentRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InventoryItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /inventory/{id}/movements:
    get:
      operationId: listStockMovements
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inventory
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStockMovementList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /inventory/summary:
    get:
      operationId: getInventorySummary
      tags:
      - inventory
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InventorySummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /leads:
    get:
      operationId: listLeads
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 2cf2255d8b446fb6
          enum:
          - contacted
          - converted
          - lost
          - new
          - qualified
      tags:
      - crm
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLeadList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createLead
      tags:
      - crm
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LeadInputRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lead'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /leads/{id}:
    get:
      operationId: getLead
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - crm
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lead'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateLead
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - crm
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedLeadInputRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lead'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /leads/{id}/convert:
    post:
      operationId: convertLead
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - crm
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConversionRequest'
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OpportunityDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /leads/counts:
    get:
      operationId: countLeads
      tags:
      - crm
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeadCounts'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /leave:
    get:
      operationId: listLeaveRequests
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: employeeId
        schema:
          type: string
          format: uuid
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 57596bb059da1cb2
          enum:
          - approved
          - cancelled
          - pending
          - refused
      tags:
      - leave
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLeaveRequestList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createLeaveRequest
      tags:
      - leave
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewLeaveRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequest'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /leave/{id}:
    get:
      operationId: getLeaveRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leave
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequest'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /leave/{id}/approve:
    post:
      operationId: approveLeaveRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leave
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequest'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /leave/{id}/cancel:
    post:
      operationId: cancelLeaveRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leave
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequest'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /leave/{id}/refuse:
    post:
      operationId: refuseLeaveRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leave
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequest'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /leave/adjustments:
    post:
      operationId: adjustLeaveBalance
      tags:
      - leave
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LeaveAdjustmentRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveMovement'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /leave/allocations:
    get:
      operationId: listLeaveAllocations
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - leave
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLeaveAllocationList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createLeaveAllocation
      tags:
      - leave
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewLeaveAllocationRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveAllocation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /leave/balances:
    get:
      operationId: listLeaveBalances
      description: The caller's balance for each leave type. HR may name another employee.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: employeeId
        schema:
          type: string
          format: uuid
      tags:
      - leave
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLeaveBalanceList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /leave/calendar:
    get:
      operationId: getWorkingCalendar
      description: The caller's working week, and the holidays from last year on,
        for previewing a request's days.
      tags:
      - leave
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkingCalendar'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /leave/movements:
    get:
      operationId: listLeaveMovements
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: employeeId
        schema:
          type: string
          format: uuid
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: type
        schema:
          type: string
      tags:
      - leave
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLeaveMovementList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /leave/types:
    get:
      operationId: listLeaveTypes
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - leave
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLeaveTypeList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createLeaveType
      tags:
      - leave
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewLeaveTypeRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveType'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /leave/types/{id}:
    patch:
      operationId: updateLeaveType
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leave
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedLeaveTypeChangeRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveType'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ledger:
    get:
      operationId: listLedgerEntries
      parameters:
      - in: query
        name: accountId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: isUnpaid
        schema:
          type: boolean
      - in: query
        name: kind
        schema:
          type: string
          x-spec-enum-id: 4522e8564a0a5faa
          enum:
          - expense
          - journal
          - purchase
          - sale
      - in: query
        name: refId
        schema:
          type: string
          format: uuid
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 3dba3ce4a74c4bdb
          enum:
          - draft
          - posted
      - in: query
        name: to
        schema:
          type: string
          format: date
      tags:
      - finance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLedgerEntryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createLedgerEntry
      tags:
      - finance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewEntryRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerEntryDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ledger/{id}:
    get:
      operationId: getLedgerEntry
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - finance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerEntryDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateLedgerEntry
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - finance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedEntryDetailsRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerEntryDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteLedgerEntry
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - finance
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ledger/{id}/pay:
    post:
      operationId: payLedgerEntry
      description: Record a payment, and reply with the entry that it settles. A repeat
        with the same `id` changes nothing.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - finance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerEntryDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ledger/{id}/post:
    post:
      operationId: postLedgerEntry
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - finance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerEntryDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ledger/{id}/reverse:
    post:
      operationId: reverseLedgerEntry
      description: Post the opposite of the entry, and reply with that reversal. A
        won opportunity returns to negotiation.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - finance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReversalRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerEntryDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /letters:
    get:
      operationId: listLetters
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: employeeId
        schema:
          type: string
          format: uuid
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: template
        schema:
          type: string
          x-spec-enum-id: 64b8dd46aad2b041
          enum:
          - appreciation
          - employee_of_month
          - experience
      tags:
      - letters
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLetterList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createLetter
      tags:
      - letters
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewLetterRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Letter'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /letters/{id}:
    get:
      operationId: getLetter
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - letters
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Letter'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /letters/{id}/document:
    get:
      operationId: getLetterDocument
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - letters
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrintableDocument'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /letters/{id}/pdf:
    get:
      operationId: getLetterPdf
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - letters
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: uploadLetterPdf
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - letters
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Letter'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /letters/preview:
    post:
      operationId: previewLetter
      tags:
      - letters
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LetterDraftRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LetterContent'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /letters/recipients:
    get:
      operationId: listLetterRecipients
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - letters
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLetterRecipientList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me:
    get:
      operationId: getMe
      tags:
      - people
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /meetings:
    get:
      operationId: listMeetings
      description: The meetings that the caller organises or is invited to, without
        the cancelled ones.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: from
        schema:
          type: string
          format: date-time
        description: Only meetings that end after this instant.
      - in: query
        name: to
        schema:
          type: string
          format: date-time
        description: Only meetings that start before this instant.
      tags:
      - meetings
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMeetingList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createMeeting
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MeetingInputRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meeting'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /meetings/{id}:
    get:
      operationId: getMeeting
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meeting'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateMeeting
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMeetingInputRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meeting'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /meetings/{id}/cancel:
    post:
      operationId: cancelMeeting
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meeting'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notices:
    get:
      operationId: listNotices
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: isUnread
        schema:
          type: boolean
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - notifications
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNoticeList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notices/{id}/read:
    post:
      operationId: markNoticeRead
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notice'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notices/read:
    post:
      operationId: markAllNoticesRead
      tags:
      - notifications
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /one-time-logins:
    get:
      operationId: listOneTimeLogins
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - workflows
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOneTimeLoginList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /one-time-logins/export:
    get:
      operationId: exportLogins
      parameters:
      - in: query
        name: format
        schema:
          type: string
          enum:
          - csv
          - xlsx
          default: xlsx
      tags:
      - workflows
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /one-time-logins/issue:
    post:
      operationId: issueLogins
      description: Queue a login for every current employee without one.
      tags:
      - workflows
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LoginProgress'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /one-time-logins/progress:
    get:
      operationId: getLoginProgress
      tags:
      - workflows
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LoginProgress'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /opportunities:
    get:
      operationId: listOpportunities
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: stage
        schema:
          type: string
          x-spec-enum-id: 768918965708efc9
          enum:
          - lost
          - negotiation
          - proposal
          - prospect
          - won
      tags:
      - crm
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOpportunityList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createOpportunity
      tags:
      - crm
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewOpportunityRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OpportunityDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /opportunities/{id}:
    get:
      operationId: getOpportunity
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - crm
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OpportunityDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateOpportunity
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - crm
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOpportunityChangeRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OpportunityDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /opportunities/{id}/history:
    get:
      operationId: listStageChanges
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - crm
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStageChangeList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /opportunities/pipeline:
    get:
      operationId: getPipeline
      tags:
      - crm
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pipeline'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /organisation:
    get:
      operationId: getOrganisation
      tags:
      - workflows
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateOrganisation
      tags:
      - workflows
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOrganisationRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /organisation/options:
    get:
      operationId: getOrganisationOptions
      tags:
      - workflows
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganisationOptions'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /overtime:
    get:
      operationId: listOvertimeRequests
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: employeeId
        schema:
          type: string
          format: uuid
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 57596bb059da1cb2
          enum:
          - approved
          - cancelled
          - pending
          - refused
      tags:
      - overtime
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOvertimeRequestList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createOvertimeRequest
      tags:
      - overtime
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewOvertimeRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OvertimeRequest'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /overtime/{id}:
    get:
      operationId: getOvertimeRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - overtime
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OvertimeRequest'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /overtime/{id}/approve:
    post:
      operationId: approveOvertimeRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - overtime
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OvertimeRequest'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /overtime/{id}/cancel:
    post:
      operationId: cancelOvertimeRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - overtime
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OvertimeRequest'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /overtime/{id}/refuse:
    post:
      operationId: refuseOvertimeRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - overtime
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OvertimeRequest'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /overtime/preview:
    get:
      operationId: getOvertimePreview
      description: What the caller would get for this overtime. It holds their own
        pay, so clients must not store it.
      parameters:
      - in: query
        name: amount
        schema:
          type: number
          format: double
          maximum: 10000000000
          minimum: -10000000000
          exclusiveMaximum: true
          exclusiveMinimum: true
        required: true
      - in: query
        name: compensation
        schema:
          enum:
          - leave
          - cash
          type: string
          x-spec-enum-id: d8b88314a6347117
          minLength: 1
        required: true
      - in: query
        name: date
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: unit
        schema:
          enum:
          - hours
          - days
          type: string
          x-spec-enum-id: ce35485c627d508d
          minLength: 1
        required: true
      tags:
      - overtime
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OvertimePreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payroll/items:
    post:
      operationId: createPayrollItem
      tags:
      - payroll
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPayrollItemRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayrollItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payroll/items/{id}:
    delete:
      operationId: deletePayrollItem
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payroll
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payroll/runs:
    get:
      operationId: listPayrollRuns
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - payroll
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPayrollRunList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createPayrollRun
      description: Create the month's draft (201), or recalculate it (200).
      tags:
      - payroll
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPayrollRunRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayrollRun'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayrollRun'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payroll/runs/{id}:
    get:
      operationId: getPayrollRun
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payroll
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayrollRun'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payroll/runs/{id}/exports/bank-transfers:
    get:
      operationId: exportBankTransfers
      parameters:
      - in: query
        name: format
        schema:
          type: string
          enum:
          - csv
          - xlsx
          default: xlsx
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payroll
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payroll/runs/{id}/exports/gratuity:
    get:
      operationId: exportGratuitySheet
      parameters:
      - in: query
        name: format
        schema:
          type: string
          enum:
          - csv
          - xlsx
          default: xlsx
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payroll
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payroll/runs/{id}/exports/register:
    get:
      operationId: exportPayrollRegister
      parameters:
      - in: query
        name: format
        schema:
          type: string
          enum:
          - csv
          - xlsx
          default: xlsx
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payroll
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payroll/runs/{id}/gratuity:
    get:
      operationId: listGratuityLines
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: search
        schema:
          type: string
        description: A name, employee number or department.
      tags:
      - payroll
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedGratuityLineList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payroll/runs/{id}/payslips:
    get:
      operationId: listRunPayslips
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: needsReview
        schema:
          type: boolean
          default: false
        description: Only the payslips to review.
      - in: query
        name: search
        schema:
          type: string
        description: A name, employee number or department.
      tags:
      - payroll
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPayslipList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payroll/runs/{id}/post:
    post:
      operationId: postPayrollRun
      description: Post the run and its journals. Answers 409 `inputs_changed` when
        the draft needs recalculating.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payroll
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RunPostingRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayrollRun'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payslips:
    get:
      operationId: listPayslips
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - payroll
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPayslipList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payslips/{id}:
    get:
      operationId: getPayslip
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payroll
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayslipDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payslips/{id}/document:
    get:
      operationId: getPayslipDocument
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payroll
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrintableDocument'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payslips/gratuity:
    get:
      operationId: getGratuityBalance
      description: The caller's opening balance, and everything that posted runs have
        accrued.
      tags:
      - payroll
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GratuityBalance'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /projects:
    get:
      operationId: listProjects
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: isArchived
        schema:
          type: boolean
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - projects
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProjectList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createProject
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProjectRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /projects/{id}:
    get:
      operationId: getProject
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateProject
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProjectRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /projects/options:
    get:
      operationId: listProjectOptions
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - projects
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProjectOptionList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /projects/summaries:
    get:
      operationId: listProjectSummaries
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: isArchived
        schema:
          type: boolean
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - timesheets
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProjectSummaryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /projects/summaries/{id}:
    get:
      operationId: getProjectSummary
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - timesheets
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProjectSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reports/profit-and-loss:
    get:
      operationId: getProfitAndLoss
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: Defaults to 1 January of the year of `to`.
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: Defaults to today.
      tags:
      - finance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfitAndLoss'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reports/profit-and-loss/export:
    get:
      operationId: exportProfitAndLoss
      parameters:
      - in: query
        name: format
        schema:
          type: string
          enum:
          - csv
          - xlsx
          default: xlsx
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: Defaults to 1 January of the year of `to`.
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: Defaults to today.
      tags:
      - finance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reports/summary:
    get:
      operationId: getFinanceSummary
      tags:
      - finance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FinanceSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reports/trial-balance:
    get:
      operationId: getTrialBalance
      parameters:
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: Defaults to today.
      tags:
      - finance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TrialBalance'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /reports/trial-balance/export:
    get:
      operationId: exportTrialBalance
      parameters:
      - in: query
        name: format
        schema:
          type: string
          enum:
          - csv
          - xlsx
          default: xlsx
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: Defaults to today.
      tags:
      - finance
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /requests:
    get:
      operationId: listRequests
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: employeeId
        schema:
          type: string
          format: uuid
      - in: query
        name: kind
        schema:
          type: string
          x-spec-enum-id: 495f781236eed335
          enum:
          - correction
          - leave
          - overtime
      - in: query
        name: order
        schema:
          type: string
          enum:
          - oldest
      - in: query
        name: scope
        schema:
          type: string
          enum:
          - own
          - team
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 57596bb059da1cb2
          enum:
          - approved
          - cancelled
          - pending
          - refused
      tags:
      - dashboards
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRequestSummaryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /requests/{id}:
    get:
      operationId: getRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dashboards
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RequestDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /requests/approvers:
    get:
      operationId: listApprovers
      description: Who is asked to decide the caller's requests.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - dashboards
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedColleagueList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /tasks:
    get:
      operationId: listTasks
      parameters:
      - in: query
        name: assigneeId
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: isActive
        schema:
          type: boolean
        description: Not done, and in a project not archived.
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: efbd4eb98499ac1a
          enum:
          - doing
          - done
          - open
      tags:
      - projects
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTaskList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createTask
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTaskRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /tasks/{id}:
    get:
      operationId: getTask
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateTask
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTaskChangeRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteTask
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /tasks/{id}/hours:
    get:
      operationId: getTaskHours
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - timesheets
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskHours'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /timesheets:
    get:
      operationId: listTimesheetEntries
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: employeeId
        schema:
          type: string
          format: uuid
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: taskId
        schema:
          type: string
          format: uuid
      - in: query
        name: to
        schema:
          type: string
          format: date
      tags:
      - timesheets
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTimesheetEntryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createTimesheetEntry
      tags:
      - timesheets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TimesheetEntryInputRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimesheetEntry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /timesheets/{id}:
    get:
      operationId: getTimesheetEntry
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - timesheets
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimesheetEntry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateTimesheetEntry
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - timesheets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTimesheetEntryInputRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimesheetEntry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteTimesheetEntry
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - timesheets
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /timesheets/group:
    post:
      operationId: createGroupTimesheet
      tags:
      - timesheets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GroupTimesheetRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GroupTimesheetResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /timesheets/suggestions:
    get:
      operationId: listSuggestedWork
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - timesheets
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWorkList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /timesheets/sync:
    post:
      operationId: syncTimecard
      description: Queue a sync. Read the timecard until its `syncStatus` is `idle`
        or `failed`.
      tags:
      - timesheets
      security:
      - bearer: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimecardState'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /timesheets/team:
    get:
      operationId: listTeamHours
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date
        required: true
      tags:
      - timesheets
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTeamMemberHoursList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /timesheets/timecard:
    get:
      operationId: getTimecard
      tags:
      - timesheets
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimecardState'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: linkTimecard
      tags:
      - timesheets
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUploadRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimecardReport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: unlinkTimecard
      tags:
      - timesheets
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /timesheets/timecard/file:
    get:
      operationId: downloadTimecard
      description: The file as of the last sync, or the upload before the first one.
      tags:
      - timesheets
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /todos:
    get:
      operationId: listTodos
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - todos
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTodoList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createTodo
      tags:
      - todos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TodoInputRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Todo'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /todos/{id}:
    patch:
      operationId: updateTodo
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - todos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTodoInputRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Todo'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteTodo
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - todos
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /todos/done:
    delete:
      operationId: deleteDoneTodos
      tags:
      - todos
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /todos/reorder:
    post:
      operationId: reorderTodos
      tags:
      - todos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TodoOrderRequest'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /users:
    get:
      operationId: listUsers
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: employeeId
        schema:
          type: string
          format: uuid
      - in: query
        name: role
        schema:
          type: string
          enum:
          - accountant
          - admin
          - employee
          - hr
          - manager
          - operator
          - sales
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - people
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUserList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createUser
      tags:
      - people
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewUserRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /users/{id}:
    get:
      operationId: getUser
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - people
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateUser
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - people
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserChangeRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /users/eligible-employees:
    get:
      operationId: listEmployeesWithoutLogin
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: department
        schema:
          type: string
      - in: query
        name: managerId
        schema:
          type: string
          format: uuid
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - people
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedColleagueList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
components:
  schemas:
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        code:
          type: string
          maxLength: 16
        name:
          type: string
          maxLength: 80
        type:
          enum:
          - asset
          - liability
          - equity
          - income
          - expense
          type: string
          x-spec-enum-id: 25444165bec7bea9
        isPaymentAccount:
          type: boolean
        isArchived:
          type: boolean
        systemKey:
          enum:
          - cash
          - bank
          - receivable
          - input_tax
          - payable
          - output_tax
          - salaries_payable
          - payroll_deductions
          - gratuity_provision
          - opening_equity
          - sales
          - purchases
          - salary_expense
          - gratuity_expense
          - general_expenses
          - ''
          type: string
          x-spec-enum-id: 74125fef8aa22756
        balance:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
          default: 0.0
      required:
      - id
      - code
      - name
      - type
      - isPaymentAccount
      - isArchived
      - systemKey
      - balance
    AccountRequest:
      type: object
      properties:
        organisationCode:
          type: string
          minLength: 1
          maxLength: 64
        username:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - organisationCode
      - username
    AttendanceCorrection:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        employeeId:
          type: string
          format: uuid
        employeeName:
          type: string
        reason:
          type: string
          maxLength: 500
        status:
          enum:
          - pending
          - approved
          - refused
          - cancelled
          type: string
          x-spec-enum-id: 57596bb059da1cb2
        createdAt:
          type: string
          format: date-time
          readOnly: true
        decidedBy:
          type: string
          format: uuid
          nullable: true
        decidedByName:
          type: string
          nullable: true
        decidedAt:
          type: string
          format: date-time
          nullable: true
        refuseReason:
          type: string
          nullable: true
          maxLength: 500
        cancelledAt:
          type: string
          format: date-time
          nullable: true
        canDecide:
          type: boolean
          readOnly: true
        canCancel:
          type: boolean
          readOnly: true
        date:
          type: string
          format: date
        checkInTime:
          type: string
          pattern: ^\d{2}:\d{2}$
        checkOutTime:
          type: string
          pattern: ^\d{2}:\d{2}$
      required:
      - id
      - employeeId
      - employeeName
      - reason
      - status
      - createdAt
      - decidedBy
      - decidedByName
      - decidedAt
      - refuseReason
      - cancelledAt
      - canDecide
      - canCancel
      - date
      - checkInTime
      - checkOutTime
    AttendanceDay:
      type: object
      properties:
        date:
          type: string
          format: date
        isWorkingDay:
          type: boolean
        minutes:
          type: integer
          description: Closed shifts only.
        isMissingCheckOut:
          type: boolean
      required:
      - date
      - isWorkingDay
      - minutes
      - isMissingCheckOut
    AttendanceEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        employeeId:
          type: string
          format: uuid
        type:
          enum:
          - in
          - out
          type: string
          x-spec-enum-id: 0f24e466029e9822
        at:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        shiftDate:
          type: string
          format: date
        status:
          enum:
          - accepted
          - rejected
          type: string
          x-spec-enum-id: baf11ebfbb031994
        reason:
          type: string
          nullable: true
          maxLength: 500
        isOffline:
          type: boolean
        isManual:
          type: boolean
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        accuracyM:
          type: number
          format: double
          nullable: true
        geofenceId:
          type: string
          format: uuid
          nullable: true
        geofenceName:
          type: string
          nullable: true
          maxLength: 80
        distanceM:
          type: number
          format: double
          nullable: true
        faceScore:
          type: number
          format: double
          nullable: true
      required:
      - id
      - employeeId
      - type
      - at
      - receivedAt
      - shiftDate
      - status
      - reason
      - isOffline
      - isManual
      - lat
      - lng
      - accuracyM
      - geofenceId
      - geofenceName
      - distanceM
      - faceScore
    AttendanceMonth:
      type: object
      properties:
        employeeId:
          type: string
          format: uuid
        employeeName:
          type: string
        minutes:
          type: integer
        counts:
          $ref: '#/components/schemas/DayStateCounts'
        days:
          type: array
          items:
            $ref: '#/components/schemas/MonthDay'
      required:
      - employeeId
      - employeeName
      - minutes
      - counts
      - days
    AttendanceSummary:
      type: object
      properties:
        openCheckIn:
          allOf:
          - $ref: '#/components/schemas/AttendanceEvent'
          nullable: true
        todayMinutes:
          type: integer
          description: Closed shifts only.
        week:
          type: array
          items:
            $ref: '#/components/schemas/AttendanceDay'
          description: Monday to Sunday.
        todayEvents:
          type: array
          items:
            $ref: '#/components/schemas/AttendanceEvent'
          description: Newest first.
      required:
      - openCheckIn
      - todayMinutes
      - week
      - todayEvents
    AuditEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        actorName:
          type: string
          nullable: true
        category:
          enum:
          - organisation
          - people
          - pay
          - access
          - attendance
          - face
          - leave
          - requests
          - posting
          - stock
          type: string
          x-spec-enum-id: 7626511537ba5b2a
        action:
          type: string
          maxLength: 80
        subject:
          type: string
          maxLength: 200
        subjectId:
          type: string
          format: uuid
        before:
          type: object
          additionalProperties: {}
          nullable: true
        after:
          type: object
          additionalProperties: {}
          nullable: true
      required:
      - id
      - createdAt
      - actorName
      - category
      - action
      - subject
      - subjectId
      - before
      - after
    Bundle:
      type: object
      properties:
        key:
          enum:
          - factory
          - retail
          - hospitality
          - education
          - construction
          type: string
          x-spec-enum-id: 7dccd15ec8861ca7
        kinds:
          type: array
          items:
            $ref: '#/components/schemas/BundleKind'
      required:
      - key
      - kinds
    BundleClosing:
      type: object
      properties:
        warning:
          type: string
        hasReceipt:
          type: boolean
      required:
      - warning
      - hasReceipt
    BundleField:
      type: object
      description: An option that the field's type does not have is null, false or
        empty.
      properties:
        key:
          type: string
        label:
          type: string
        type:
          enum:
          - text
          - url
          - number
          - money
          - date
          - time
          - choice
          - employee
          - project
          - item
          - items
          - lines
          type: string
          x-spec-enum-id: 71d59cd06b712819
        hint:
          type: string
        isRequired:
          type: boolean
        isRequiredToClose:
          type: boolean
        isSummary:
          type: boolean
        isFixed:
          type: boolean
        defaultFrom:
          type: string
          nullable: true
        isMultiline:
          type: boolean
          default: false
        isPhone:
          type: boolean
          default: false
        maxLength:
          type: integer
          nullable: true
        minValue:
          type: number
          format: double
          nullable: true
        maxValue:
          type: number
          format: double
          nullable: true
        decimalPlaces:
          type: integer
          nullable: true
        unit:
          type: string
          default: ''
        defaultDayOffset:
          type: integer
          nullable: true
        choices:
          type: object
          additionalProperties:
            type: string
          readOnly: true
          description: Labels by value.
        defaultChoice:
          type: string
          nullable: true
        kind:
          type: string
          nullable: true
        statuses:
          type: array
          items:
            enum:
            - open
            - in_progress
            - closed
            type: string
            x-spec-enum-id: ba78ab12956cf3b0
        within:
          type: string
          nullable: true
        hasPrices:
          type: boolean
          default: false
        addsStock:
          type: boolean
          default: false
      required:
      - key
      - label
      - type
      - hint
      - isRequired
      - isRequiredToClose
      - isSummary
      - isFixed
      - defaultFrom
      - isMultiline
      - isPhone
      - maxLength
      - minValue
      - maxValue
      - decimalPlaces
      - unit
      - defaultDayOffset
      - choices
      - defaultChoice
      - kind
      - statuses
      - within
      - hasPrices
      - addsStock
    BundleFigure:
      type: object
      properties:
        label:
          type: string
        value:
          type: number
          format: double
        isMoney:
          type: boolean
      required:
      - label
      - value
      - isMoney
    BundleItem:
      type: object
      description: Its context holds `today`, and `progress` by item id.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        bundle:
          enum:
          - factory
          - retail
          - hospitality
          - education
          - construction
          type: string
          x-spec-enum-id: 7dccd15ec8861ca7
        kind:
          type: string
          maxLength: 32
        code:
          type: string
          maxLength: 20
        title:
          type: string
          description: A title that comes from another item follows that item's renames.
          readOnly: true
        status:
          enum:
          - open
          - in_progress
          - closed
          type: string
          x-spec-enum-id: ba78ab12956cf3b0
        data:
          type: object
          additionalProperties: {}
        references:
          type: array
          items:
            $ref: '#/components/schemas/BundleReference'
        amount:
          type: number
          format: double
          maximum: 1000000000000000
          minimum: -1000000000000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          nullable: true
        amountNote:
          type: string
          maxLength: 120
        taxAmount:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        total:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
          nullable: true
        progress:
          allOf:
          - $ref: '#/components/schemas/BundleProgress'
          nullable: true
          readOnly: true
        isOverdue:
          type: boolean
          readOnly: true
        isReadOnly:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        closedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - id
      - bundle
      - kind
      - code
      - title
      - status
      - data
      - references
      - amount
      - amountNote
      - taxAmount
      - total
      - progress
      - isOverdue
      - isReadOnly
      - createdAt
      - closedAt
    BundleKind:
      type: object
      properties:
        key:
          type: string
        name:
          type: string
        pluralName:
          type: string
        icon:
          enum:
          - account-check-outline
          - account-school-outline
          - alert-decagram-outline
          - bed-outline
          - book-arrow-right-outline
          - bookshelf
          - broom
          - calendar-check-outline
          - calendar-clock-outline
          - clipboard-check-outline
          - clipboard-text-outline
          - cog-transfer-outline
          - dolly
          - file-percent-outline
          - flask-outline
          - keyboard-return
          - office-building-outline
          - package-down
          - play-box-outline
          - receipt-text-outline
          - school-outline
          - silverware-fork-knife
          - truck-delivery-outline
          - truck-outline
          - wrench-outline
          type: string
          x-spec-enum-id: df07d0542c0482d7
        statusLabels:
          $ref: '#/components/schemas/BundleStatusLabels'
        startLabel:
          type: string
        closeLabel:
          type: string
        titleLabel:
          type: string
        defaultTitle:
          type: string
        titleFrom:
          type: string
          nullable: true
        dataFields:
          type: array
          items:
            $ref: '#/components/schemas/BundleField'
        closing:
          allOf:
          - $ref: '#/components/schemas/BundleClosing'
          nullable: true
        isCatalogue:
          type: boolean
          readOnly: true
          description: Its items are standing records, listed by title.
      required:
      - key
      - name
      - pluralName
      - icon
      - statusLabels
      - startLabel
      - closeLabel
      - titleLabel
      - defaultTitle
      - titleFrom
      - dataFields
      - closing
      - isCatalogue
    BundleKindCounts:
      type: object
      properties:
        kind:
          type: string
        openCount:
          type: integer
        inProgressCount:
          type: integer
        overdueCount:
          type: integer
      required:
      - kind
      - openCount
      - inProgressCount
      - overdueCount
    BundleProgress:
      type: object
      properties:
        fraction:
          type: number
          format: double
        label:
          type: string
      required:
      - fraction
      - label
    BundleReference:
      type: object
      description: A record whose id is in `data`.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        code:
          type: string
          nullable: true
        sku:
          type: string
          nullable: true
        unit:
          type: string
          nullable: true
      required:
      - id
      - name
      - code
      - sku
      - unit
    BundleStatusLabels:
      type: object
      description: Its keys are status values, so they are not renamed.
      properties:
        open:
          type: string
        in_progress:
          type: string
        closed:
          type: string
      required:
      - open
      - in_progress
      - closed
    BundleSummary:
      type: object
      properties:
        figures:
          type: array
          items:
            $ref: '#/components/schemas/BundleFigure'
        counts:
          type: array
          items:
            $ref: '#/components/schemas/BundleKindCounts'
          description: A kind without active items is left out.
      required:
      - figures
      - counts
    CalendarLeave:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        typeName:
          type: string
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        halfDay:
          type: boolean
      required:
      - id
      - typeName
      - from
      - to
      - halfDay
    CalendarMonth:
      type: object
      properties:
        meetings:
          type: array
          items:
            $ref: '#/components/schemas/MeetingSummary'
        holidays:
          type: array
          items:
            $ref: '#/components/schemas/Holiday'
        leave:
          type: array
          items:
            $ref: '#/components/schemas/CalendarLeave'
      required:
      - meetings
      - holidays
      - leave
    CellError:
      type: object
      properties:
        row:
          type: integer
        column:
          type: string
        message:
          type: string
      required:
      - row
      - column
      - message
    Colleague:
      type: object
      description: What every employee may know about another.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        department:
          type: string
          maxLength: 80
        jobTitle:
          type: string
          maxLength: 80
      required:
      - id
      - name
      - department
      - jobTitle
    ConversionRequest:
      type: object
      properties:
        title:
          type: string
          maxLength: 200
        value:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
    CorrectionSummary:
      type: object
      properties:
        checkInTime:
          type: string
          pattern: ^\d{2}:\d{2}$
        checkOutTime:
          type: string
          pattern: ^\d{2}:\d{2}$
      required:
      - checkInTime
      - checkOutTime
    CredentialsRequest:
      type: object
      properties:
        organisationCode:
          type: string
          minLength: 1
          maxLength: 64
        username:
          type: string
          minLength: 1
          maxLength: 64
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - organisationCode
      - password
      - username
    DayStateCounts:
      type: object
      properties:
        present:
          type: integer
        missingCheckOut:
          type: integer
        onLeave:
          type: integer
        notIn:
          type: integer
        dayOff:
          type: integer
      required:
      - present
      - missingCheckOut
      - onLeave
      - notIn
      - dayOff
    Department:
      type: object
      properties:
        name:
          type: string
        activeCount:
          type: integer
      required:
      - name
      - activeCount
    Device:
      type: object
      description: Documents what `describe_devices` builds.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        location:
          type: string
        staleAfterMinutes:
          type: integer
        isRevoked:
          type: boolean
        metrics:
          type: array
          items:
            $ref: '#/components/schemas/LatestReading'
      required:
      - id
      - name
      - location
      - staleAfterMinutes
      - isRevoked
      - metrics
    DeviceChangeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 80
        location:
          type: string
          maxLength: 120
        staleAfterMinutes:
          type: integer
          maximum: 10080
          minimum: 1
      required:
      - name
    DeviceReading:
      type: object
      properties:
        deviceId:
          type: string
          format: uuid
        metric:
          type: string
        value:
          type: number
          format: double
        at:
          type: string
          format: date-time
      required:
      - deviceId
      - metric
      - value
      - at
    DeviceWithKey:
      type: object
      description: Documents what `describe_devices` builds.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        location:
          type: string
        staleAfterMinutes:
          type: integer
        isRevoked:
          type: boolean
        metrics:
          type: array
          items:
            $ref: '#/components/schemas/LatestReading'
        key:
          type: string
          nullable: true
          description: Null when a registration is repeated.
      required:
      - id
      - name
      - location
      - staleAfterMinutes
      - isRevoked
      - metrics
      - key
    Employee:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        employeeNumber:
          type: string
          maxLength: 32
        name:
          type: string
          maxLength: 120
        department:
          type: string
          maxLength: 80
        jobTitle:
          type: string
          maxLength: 80
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          maxLength: 40
        managerId:
          type: string
          format: uuid
          nullable: true
        status:
          enum:
          - candidate
          - active
          - exited
          type: string
          x-spec-enum-id: 67491b3df520b543
        recruitStage:
          enum:
          - applied
          - interview
          - offer
          - hired
          - null
          type: string
          x-spec-enum-id: a6dd45e3e2c1e1a1
          nullable: true
        joinDate:
          type: string
          format: date
          nullable: true
        exitDate:
          type: string
          format: date
          nullable: true
        exitReason:
          enum:
          - resignation
          - termination
          - retirement
          - null
          type: string
          x-spec-enum-id: 8e67a2505a349fc1
          nullable: true
        successorId:
          type: string
          format: uuid
          nullable: true
        workingDays:
          type: array
          items:
            type: integer
            maximum: 32767
            minimum: 0
            title: Working days
          nullable: true
        monthlyBasic:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        monthlyAllowances:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        iban:
          type: string
          maxLength: 34
        openingGratuity:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        managerName:
          type: string
          nullable: true
        successorName:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - id
      - employeeNumber
      - name
      - department
      - jobTitle
      - email
      - phone
      - managerId
      - status
      - recruitStage
      - joinDate
      - exitDate
      - exitReason
      - successorId
      - workingDays
      - monthlyBasic
      - monthlyAllowances
      - iban
      - openingGratuity
      - managerName
      - successorName
      - createdAt
    EmployeeImportReport:
      type: object
      description: What an import did, or would do in a dry run. `cellErrors` holds
        the first 100 of `errorCount`.
      properties:
        rowCount:
          type: integer
        createdCount:
          type: integer
        updatedCount:
          type: integer
        unchangedCount:
          type: integer
        errorCount:
          type: integer
        cellErrors:
          type: array
          items:
            $ref: '#/components/schemas/CellError'
        ignoredColumns:
          type: array
          items:
            type: string
        sampleRows:
          type: array
          items:
            $ref: '#/components/schemas/EmployeeSampleRow'
      required:
      - rowCount
      - createdCount
      - updatedCount
      - unchangedCount
      - errorCount
      - cellErrors
      - ignoredColumns
      - sampleRows
    EmployeeInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        employeeNumber:
          type: string
          maxLength: 32
        name:
          type: string
          minLength: 1
          maxLength: 120
        department:
          type: string
          minLength: 1
          maxLength: 80
        jobTitle:
          type: string
          maxLength: 80
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          maxLength: 40
        managerId:
          type: string
          format: uuid
          nullable: true
        status:
          enum:
          - candidate
          - active
          - exited
          type: string
          x-spec-enum-id: 67491b3df520b543
        recruitStage:
          enum:
          - applied
          - interview
          - offer
          - hired
          - null
          type: string
          x-spec-enum-id: a6dd45e3e2c1e1a1
          nullable: true
        joinDate:
          type: string
          format: date
          nullable: true
        exitDate:
          type: string
          format: date
          nullable: true
        exitReason:
          enum:
          - resignation
          - termination
          - retirement
          - null
          type: string
          x-spec-enum-id: 8e67a2505a349fc1
          nullable: true
        successorId:
          type: string
          format: uuid
          nullable: true
        workingDays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          nullable: true
          maxItems: 100
          minItems: 1
        monthlyBasic:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        monthlyAllowances:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        iban:
          type: string
        openingGratuity:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        payEffectiveMonth:
          type: string
          pattern: ^\d{4}-\d{2}$
      required:
      - department
      - name
    EmployeeSampleRow:
      type: object
      properties:
        employeeNumber:
          type: string
        name:
          type: string
        department:
          type: string
        joinDate:
          type: string
          format: date
        monthlyBasic:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        isNew:
          type: boolean
        changedColumns:
          type: array
          items:
            type: string
      required:
      - employeeNumber
      - name
      - department
      - joinDate
      - monthlyBasic
      - isNew
      - changedColumns
    Estimation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        reference:
          type: string
        taskId:
          type: string
          format: uuid
        taskTitle:
          type: string
        projectName:
          type: string
        customer:
          type: string
        authorName:
          type: string
        lines:
          type: array
          items:
            $ref: '#/components/schemas/EstimationLine'
        overheadPct:
          type: number
          format: double
          maximum: 1000
          minimum: -1000
          exclusiveMaximum: true
          exclusiveMinimum: true
        notes:
          type: string
          maxLength: 2000
        subtotal:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        overheadAmount:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        total:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        status:
          enum:
          - draft
          - sent
          type: string
          x-spec-enum-id: 5a1d11c443619c18
        sentAt:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - id
      - reference
      - taskId
      - taskTitle
      - projectName
      - customer
      - authorName
      - lines
      - overheadPct
      - notes
      - subtotal
      - overheadAmount
      - total
      - status
      - sentAt
      - createdAt
    EstimationLine:
      type: object
      properties:
        kind:
          enum:
          - material
          - labour
          - overhead
          type: string
          x-spec-enum-id: fdf5fe77757244f3
        desc:
          type: string
          maxLength: 200
        qty:
          type: number
          format: double
          maximum: 1000000
          minimum: 0.001
          exclusiveMaximum: true
        rate:
          type: number
          format: double
          maximum: 100000000
          minimum: 0
          exclusiveMaximum: true
        amount:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
          readOnly: true
      required:
      - kind
      - desc
      - qty
      - rate
      - amount
    EstimationLineRequest:
      type: object
      properties:
        kind:
          enum:
          - material
          - labour
          - overhead
          type: string
          x-spec-enum-id: fdf5fe77757244f3
        desc:
          type: string
          minLength: 1
          maxLength: 200
        qty:
          type: number
          format: double
          maximum: 1000000
          minimum: 0.001
          exclusiveMaximum: true
        rate:
          type: number
          format: double
          maximum: 100000000
          minimum: 0
          exclusiveMaximum: true
      required:
      - desc
      - kind
      - qty
      - rate
    ExitRequest:
      type: object
      properties:
        exitDate:
          type: string
          format: date
        exitReason:
          enum:
          - resignation
          - termination
          - retirement
          type: string
          x-spec-enum-id: 8e67a2505a349fc1
        successorId:
          type: string
          format: uuid
          nullable: true
      required:
      - exitDate
      - exitReason
    FaceEnrolment:
      type: object
      properties:
        isFaceEnrolled:
          type: boolean
          readOnly: true
      required:
      - isFaceEnrolled
    FaceEnrolmentRequest:
      type: object
      properties:
        selfie:
          type: string
          format: binary
          writeOnly: true
      required:
      - selfie
    FaceResetRequest:
      type: object
      properties:
        employeeId:
          type: string
          format: uuid
      required:
      - employeeId
    FaceVerification:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        faceScore:
          type: number
          format: double
        reason:
          type: string
          nullable: true
          maxLength: 40
      required:
      - id
      - faceScore
      - reason
    FinanceSummary:
      type: object
      properties:
        cash:
          type: number
          format: double
          maximum: 100000000000
        receivable:
          type: number
          format: double
          maximum: 100000000000
        payable:
          type: number
          format: double
          maximum: 100000000000
        monthProfit:
          type: number
          format: double
          maximum: 100000000000
        draftCount:
          type: integer
      required:
      - cash
      - receivable
      - payable
      - monthProfit
      - draftCount
    Geofence:
      type: object
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 80
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radiusM:
          type: integer
          maximum: 2000
          minimum: 50
      required:
      - id
      - orgId
      - name
      - lat
      - lng
      - radiusM
    GeofenceRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 80
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radiusM:
          type: integer
          maximum: 2000
          minimum: 50
      required:
      - lat
      - lng
      - name
      - radiusM
    GratuityBalance:
      type: object
      properties:
        openingBalance:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        toDate:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        lastMonth:
          type: string
          pattern: ^\d{4}-\d{2}$
          nullable: true
      required:
      - openingBalance
      - toDate
      - lastMonth
    GratuityLine:
      type: object
      properties:
        payslipId:
          type: string
          format: uuid
        runId:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        employeeName:
          type: string
          maxLength: 120
        yearsOfService:
          type: number
          format: double
          maximum: 1000
          minimum: -1000
          exclusiveMaximum: true
          exclusiveMinimum: true
        accrued:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        correction:
          type: number
          format: double
          maximum: 100000000000
        toDate:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        journalEntryId:
          type: string
          format: uuid
      required:
      - payslipId
      - runId
      - employeeId
      - employeeName
      - yearsOfService
      - accrued
      - correction
      - toDate
      - journalEntryId
    GroupTimesheetRequest:
      type: object
      description: The service resolves both ids in one query.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
          nullable: true
        taskId:
          type: string
          format: uuid
          nullable: true
        date:
          type: string
          format: date
        note:
          type: string
          maxLength: 500
        entries:
          type: array
          items:
            $ref: '#/components/schemas/MemberHoursRequest'
          maxItems: 500
          minItems: 1
      required:
      - date
      - entries
    GroupTimesheetResult:
      type: object
      properties:
        entryCount:
          type: integer
      required:
      - entryCount
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    HireRequest:
      type: object
      properties:
        joinDate:
          type: string
          format: date
        monthlyBasic:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        monthlyAllowances:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        managerId:
          type: string
          format: uuid
          nullable: true
        employeeNumber:
          type: string
          maxLength: 32
      required:
      - joinDate
      - monthlyBasic
    HistoryInterval:
      type: object
      properties:
        start:
          type: string
          format: date-time
        minValue:
          type: number
          format: double
        mean:
          type: number
          format: double
        maxValue:
          type: number
          format: double
        readingCount:
          type: integer
      required:
      - start
      - minValue
      - mean
      - maxValue
      - readingCount
    Holiday:
      type: object
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        name:
          type: string
          maxLength: 120
      required:
      - id
      - date
      - name
    HolidayRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        name:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - date
      - name
    Home:
      type: object
      properties:
        today:
          type: string
          format: date
        attendance:
          allOf:
          - $ref: '#/components/schemas/AttendanceSummary'
          nullable: true
        approvals:
          allOf:
          - $ref: '#/components/schemas/HomeApprovals'
          nullable: true
        nextMeeting:
          allOf:
          - $ref: '#/components/schemas/MeetingSummary'
          nullable: true
        figures:
          $ref: '#/components/schemas/HomeFigures'
      required:
      - today
      - attendance
      - approvals
      - nextMeeting
      - figures
    HomeApprovals:
      type: object
      properties:
        count:
          type: integer
        oldestAt:
          type: string
          format: date-time
          nullable: true
      required:
      - count
      - oldestAt
    HomeFigures:
      type: object
      description: A figure is null when the caller's roles or the enabled modules
        exclude it.
      properties:
        unreadNoticeCount:
          type: integer
        draftEntryCount:
          type: integer
          nullable: true
        lowStockCount:
          type: integer
          nullable: true
        openOpportunityCount:
          type: integer
          nullable: true
        factoryFigure:
          type: number
          format: double
          nullable: true
          description: Open work orders.
        retailFigure:
          type: number
          format: double
          nullable: true
          description: Today's sales.
        hospitalityFigure:
          type: number
          format: double
          nullable: true
          description: Occupied rooms.
        educationFigure:
          type: number
          format: double
          nullable: true
          description: Students.
        constructionFigure:
          type: number
          format: double
          nullable: true
          description: Open snags.
        deviceCount:
          type: integer
          nullable: true
        teamSize:
          type: integer
          nullable: true
        teamCheckedInCount:
          type: integer
          nullable: true
        letterCount:
          type: integer
          nullable: true
        annualLeaveDays:
          type: number
          format: double
          nullable: true
        latestPayslipMonth:
          type: string
          pattern: ^\d{4}-\d{2}$
          nullable: true
        draftPayrollMonth:
          type: string
          pattern: ^\d{4}-\d{2}$
          nullable: true
        postedPayrollMonth:
          type: string
          pattern: ^\d{4}-\d{2}$
          nullable: true
        activeEmployeeCount:
          type: integer
          nullable: true
        loginCount:
          type: integer
          nullable: true
        hasSite:
          type: boolean
          nullable: true
        hasHolidays:
          type: boolean
          nullable: true
        hasColleagues:
          type: boolean
          nullable: true
        hasYearlyLeave:
          type: boolean
          nullable: true
        ownOpenTaskCount:
          type: integer
          nullable: true
        activeProjectCount:
          type: integer
          nullable: true
        weekLoggedHours:
          type: number
          format: double
          nullable: true
      required:
      - unreadNoticeCount
      - draftEntryCount
      - lowStockCount
      - openOpportunityCount
      - factoryFigure
      - retailFigure
      - hospitalityFigure
      - educationFigure
      - constructionFigure
      - deviceCount
      - teamSize
      - teamCheckedInCount
      - letterCount
      - annualLeaveDays
      - latestPayslipMonth
      - draftPayrollMonth
      - postedPayrollMonth
      - activeEmployeeCount
      - loginCount
      - hasSite
      - hasHolidays
      - hasColleagues
      - hasYearlyLeave
      - ownOpenTaskCount
      - activeProjectCount
      - weekLoggedHours
    ImportReport:
      type: object
      description: What an import did, or would do in a dry run. `cellErrors` holds
        the first 100 of `errorCount`.
      properties:
        rowCount:
          type: integer
        createdCount:
          type: integer
        updatedCount:
          type: integer
        unchangedCount:
          type: integer
        errorCount:
          type: integer
        cellErrors:
          type: array
          items:
            $ref: '#/components/schemas/CellError'
        ignoredColumns:
          type: array
          items:
            type: string
      required:
      - rowCount
      - createdCount
      - updatedCount
      - unchangedCount
      - errorCount
      - cellErrors
      - ignoredColumns
    ImportUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        dryRun:
          type: boolean
          default: false
      required:
      - file
    InventoryItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        sku:
          type: string
          maxLength: 40
        name:
          type: string
          maxLength: 120
        barcode:
          type: string
          maxLength: 64
        unit:
          type: string
          maxLength: 16
        unitPrice:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        reorderLevel:
          type: number
          format: double
          maximum: 1000000000000000
          minimum: -1000000000000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          nullable: true
        qty:
          type: number
          format: double
          maximum: 1000000000000000
          minimum: -1000000000000000
          exclusiveMaximum: true
          exclusiveMinimum: true
        isLow:
          type: boolean
      required:
      - id
      - sku
      - name
      - barcode
      - unit
      - unitPrice
      - reorderLevel
      - qty
      - isLow
    InventorySummary:
      type: object
      properties:
        itemCount:
          type: integer
        lowCount:
          type: integer
        outCount:
          type: integer
        value:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
      required:
      - itemCount
      - lowCount
      - outCount
      - value
    ItemLine:
      type: object
      description: Shapes an `ItemLine` or an `ItemLineRecord`.
      properties:
        inventoryItemId:
          type: string
          format: uuid
        name:
          type: string
        sku:
          type: string
        unit:
          type: string
        qty:
          type: number
          format: double
          maximum: 1000000000
          minimum: 0
        unitPrice:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
      required:
      - inventoryItemId
      - name
      - sku
      - unit
      - qty
      - unitPrice
    JournalLine:
      type: object
      properties:
        account:
          type: string
        accountName:
          type: string
        debit:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        credit:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
      required:
      - account
      - accountName
      - debit
      - credit
    LatestReading:
      type: object
      properties:
        metric:
          type: string
        unit:
          type: string
        minValue:
          type: number
          format: double
          nullable: true
        maxValue:
          type: number
          format: double
          nullable: true
        value:
          type: number
          format: double
          nullable: true
        at:
          type: string
          format: date-time
          nullable: true
        isAlerting:
          type: boolean
        isStale:
          type: boolean
        sparkline:
          type: array
          items:
            type: number
            format: double
            nullable: true
          description: The means of the last 24 hours, oldest first.
      required:
      - metric
      - unit
      - minValue
      - maxValue
      - value
      - at
      - isAlerting
      - isStale
      - sparkline
    Lead:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        contactName:
          type: string
          maxLength: 120
        contactPhone:
          type: string
          maxLength: 40
        source:
          type: string
          maxLength: 60
        notes:
          type: string
          maxLength: 2000
        status:
          enum:
          - new
          - contacted
          - qualified
          - lost
          - converted
          type: string
          x-spec-enum-id: 2cf2255d8b446fb6
        opportunityId:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - id
      - name
      - contactName
      - contactPhone
      - source
      - notes
      - status
      - opportunityId
      - createdAt
    LeadCounts:
      type: object
      properties:
        new:
          type: integer
        contacted:
          type: integer
        qualified:
          type: integer
        lost:
          type: integer
        converted:
          type: integer
      required:
      - new
      - contacted
      - qualified
      - lost
      - converted
    LeadInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        contactName:
          type: string
          maxLength: 120
        contactPhone:
          type: string
          maxLength: 40
        source:
          type: string
          maxLength: 60
        notes:
          type: string
          maxLength: 2000
        status:
          enum:
          - new
          - contacted
          - qualified
          - lost
          type: string
          x-spec-enum-id: 1314ec90c6328e3b
      required:
      - name
    LeaveAdjustmentRequest:
      type: object
      description: 'The base of a create body: an optional client-generated id makes
        the request safe to repeat.'
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        type:
          type: string
          minLength: 1
          maxLength: 40
        days:
          type: number
          format: double
          maximum: 999
          minimum: -999
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - days
      - employeeId
      - reason
      - type
    LeaveAllocation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          type: string
        typeName:
          type: string
        days:
          type: number
          format: double
          maximum: 1000
          minimum: -1000
          exclusiveMaximum: true
          exclusiveMinimum: true
        reason:
          type: string
          maxLength: 500
        employeeCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - id
      - type
      - typeName
      - days
      - reason
      - employeeCount
      - createdAt
    LeaveBalance:
      type: object
      properties:
        employeeId:
          type: string
          format: uuid
        type:
          type: string
        name:
          type: string
        isPaid:
          type: boolean
        yearlyDays:
          type: number
          format: double
        days:
          type: number
          format: double
        pendingDays:
          type: number
          format: double
        takenDays:
          type: number
          format: double
      required:
      - employeeId
      - type
      - name
      - isPaid
      - yearlyDays
      - days
      - pendingDays
      - takenDays
    LeaveMovement:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        employeeId:
          type: string
          format: uuid
        type:
          type: string
        kind:
          enum:
          - allocation
          - adjustment
          - leave
          - overtime
          type: string
          x-spec-enum-id: ea192cc2ff1ce4bd
        days:
          type: number
          format: double
          maximum: 100000
          minimum: -100000
          exclusiveMaximum: true
          exclusiveMinimum: true
        reason:
          type: string
          maxLength: 500
        requestId:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - id
      - employeeId
      - type
      - kind
      - days
      - reason
      - requestId
      - createdAt
    LeaveRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        employeeId:
          type: string
          format: uuid
        employeeName:
          type: string
        reason:
          type: string
          maxLength: 500
        status:
          enum:
          - pending
          - approved
          - refused
          - cancelled
          type: string
          x-spec-enum-id: 57596bb059da1cb2
        createdAt:
          type: string
          format: date-time
          readOnly: true
        decidedBy:
          type: string
          format: uuid
          nullable: true
        decidedByName:
          type: string
          nullable: true
        decidedAt:
          type: string
          format: date-time
          nullable: true
        refuseReason:
          type: string
          nullable: true
          maxLength: 500
        cancelledAt:
          type: string
          format: date-time
          nullable: true
        canDecide:
          type: boolean
          readOnly: true
        canCancel:
          type: boolean
          readOnly: true
        type:
          type: string
        typeName:
          type: string
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        halfDay:
          type: boolean
        days:
          type: number
          format: double
          maximum: 1000
          minimum: -1000
          exclusiveMaximum: true
          exclusiveMinimum: true
      required:
      - id
      - employeeId
      - employeeName
      - reason
      - status
      - createdAt
      - decidedBy
      - decidedByName
      - decidedAt
      - refuseReason
      - cancelledAt
      - canDecide
      - canCancel
      - type
      - typeName
      - from
      - to
      - halfDay
      - days
    LeaveSummary:
      type: object
      properties:
        type:
          type: string
        typeName:
          type: string
        halfDay:
          type: boolean
        days:
          type: number
          format: double
          maximum: 1000
          minimum: -1000
          exclusiveMaximum: true
          exclusiveMinimum: true
      required:
      - type
      - typeName
      - halfDay
      - days
    LeaveType:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        code:
          type: string
          maxLength: 40
          pattern: ^[-a-zA-Z0-9_]+$
        name:
          type: string
          maxLength: 60
        isPaid:
          type: boolean
        isAllocated:
          type: boolean
        yearlyDays:
          type: number
          format: double
          maximum: 1000
          minimum: -1000
          exclusiveMaximum: true
          exclusiveMinimum: true
        carryForwardCap:
          type: number
          format: double
          maximum: 1000
          minimum: -1000
          exclusiveMaximum: true
          exclusiveMinimum: true
          nullable: true
      required:
      - id
      - code
      - name
      - isPaid
      - isAllocated
      - yearlyDays
      - carryForwardCap
    LedgerEntry:
      type: object
      description: '`account` and `paymentAccount` are codes. `netDebit` is the effect
        on the list''s `accountId`, if it has one.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - sale
          - purchase
          - expense
          - journal
          type: string
          x-spec-enum-id: 4522e8564a0a5faa
        status:
          enum:
          - draft
          - posted
          type: string
          x-spec-enum-id: 3dba3ce4a74c4bdb
        date:
          type: string
          format: date
        amount:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        taxRate:
          type: number
          format: double
          maximum: 1000
          minimum: -1000
          exclusiveMaximum: true
          exclusiveMinimum: true
        taxAmount:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        total:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        account:
          type: string
          nullable: true
        accountName:
          type: string
          nullable: true
        paymentAccount:
          type: string
          nullable: true
        paymentAccountName:
          type: string
          nullable: true
        party:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 300
        reference:
          type: string
          maxLength: 60
        source:
          enum:
          - manual
          - opportunity
          - payroll
          - bundle
          type: string
          x-spec-enum-id: 60fc788bfda9f70d
        refId:
          type: string
          format: uuid
          nullable: true
        reversesId:
          type: string
          format: uuid
          nullable: true
        settlesId:
          type: string
          format: uuid
          nullable: true
        outstanding:
          type: number
          format: double
          maximum: 100000000000
        reversedAmount:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        netDebit:
          type: number
          format: double
          maximum: 100000000000
          nullable: true
      required:
      - id
      - kind
      - status
      - date
      - amount
      - taxRate
      - taxAmount
      - total
      - account
      - accountName
      - paymentAccount
      - paymentAccountName
      - party
      - description
      - reference
      - source
      - refId
      - reversesId
      - settlesId
      - outstanding
      - reversedAmount
      - netDebit
    LedgerEntryDetail:
      type: object
      description: '`account` and `paymentAccount` are codes. `netDebit` is the effect
        on the list''s `accountId`, if it has one.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - sale
          - purchase
          - expense
          - journal
          type: string
          x-spec-enum-id: 4522e8564a0a5faa
        status:
          enum:
          - draft
          - posted
          type: string
          x-spec-enum-id: 3dba3ce4a74c4bdb
        date:
          type: string
          format: date
        amount:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        taxRate:
          type: number
          format: double
          maximum: 1000
          minimum: -1000
          exclusiveMaximum: true
          exclusiveMinimum: true
        taxAmount:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        total:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        account:
          type: string
          nullable: true
        accountName:
          type: string
          nullable: true
        paymentAccount:
          type: string
          nullable: true
        paymentAccountName:
          type: string
          nullable: true
        party:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 300
        reference:
          type: string
          maxLength: 60
        source:
          enum:
          - manual
          - opportunity
          - payroll
          - bundle
          type: string
          x-spec-enum-id: 60fc788bfda9f70d
        refId:
          type: string
          format: uuid
          nullable: true
        reversesId:
          type: string
          format: uuid
          nullable: true
        settlesId:
          type: string
          format: uuid
          nullable: true
        outstanding:
          type: number
          format: double
          maximum: 100000000000
        reversedAmount:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        netDebit:
          type: number
          format: double
          maximum: 100000000000
          nullable: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/ItemLine'
        journalLines:
          type: array
          items:
            $ref: '#/components/schemas/JournalLine'
        relatedEntries:
          type: array
          items:
            $ref: '#/components/schemas/LedgerEntry'
          readOnly: true
      required:
      - id
      - kind
      - status
      - date
      - amount
      - taxRate
      - taxAmount
      - total
      - account
      - accountName
      - paymentAccount
      - paymentAccountName
      - party
      - description
      - reference
      - source
      - refId
      - reversesId
      - settlesId
      - outstanding
      - reversedAmount
      - netDebit
      - lines
      - journalLines
      - relatedEntries
    Letter:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        employeeId:
          type: string
          format: uuid
        employeeName:
          type: string
        template:
          enum:
          - appreciation
          - employee_of_month
          - experience
          type: string
          x-spec-enum-id: 64b8dd46aad2b041
        reference:
          type: string
          maxLength: 24
        issuedAt:
          type: string
          format: date-time
        pdfPath:
          type: string
          readOnly: true
          description: The API path of the PDF. Empty until it is uploaded.
        content:
          $ref: '#/components/schemas/LetterContent'
      required:
      - id
      - employeeId
      - employeeName
      - template
      - reference
      - issuedAt
      - pdfPath
      - content
    LetterContent:
      type: object
      properties:
        organisationName:
          type: string
        organisationAddress:
          type: string
        date:
          type: string
        title:
          type: string
        subtitle:
          type: string
        recipientName:
          type: string
        recipientRole:
          type: string
        paragraphs:
          type: array
          items:
            type: string
        signatoryName:
          type: string
        signatoryTitle:
          type: string
      required:
      - organisationName
      - organisationAddress
      - date
      - title
      - subtitle
      - recipientName
      - recipientRole
      - paragraphs
      - signatoryName
      - signatoryTitle
    LetterDraftRequest:
      type: object
      properties:
        employeeId:
          type: string
          format: uuid
        template:
          enum:
          - appreciation
          - employee_of_month
          - experience
          type: string
          x-spec-enum-id: 64b8dd46aad2b041
        month:
          type: string
          pattern: ^\d{4}-\d{2}$
        message:
          type: string
          maxLength: 600
      required:
      - employeeId
      - template
    LetterRecipient:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        department:
          type: string
          maxLength: 80
        jobTitle:
          type: string
          maxLength: 80
        status:
          enum:
          - candidate
          - active
          - exited
          type: string
          x-spec-enum-id: 67491b3df520b543
      required:
      - id
      - name
      - department
      - jobTitle
      - status
    LoginProgress:
      type: object
      properties:
        withoutLoginCount:
          type: integer
        queuedCount:
          type: integer
        readyCount:
          type: integer
      required:
      - withoutLoginCount
      - queuedCount
      - readyCount
    ManualShiftRequest:
      type: object
      description: 'The base of a create body: an optional client-generated id makes
        the request safe to repeat.'
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        checkInTime:
          type: string
          pattern: ^\d{2}:\d{2}$
        checkOutTime:
          type: string
          pattern: ^\d{2}:\d{2}$
          nullable: true
        reason:
          type: string
          minLength: 1
          maxLength: 500
        employeeId:
          type: string
          format: uuid
      required:
      - checkInTime
      - date
      - employeeId
      - reason
    Me:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        username:
          type: string
          maxLength: 64
        roles:
          type: array
          items:
            enum:
            - employee
            - manager
            - hr
            - sales
            - accountant
            - operator
            - admin
            type: string
            x-spec-enum-id: e1f3f088ea928764
        mustChangePassword:
          type: boolean
        isFaceEnrolled:
          type: boolean
        faceRefPath:
          type: string
          nullable: true
          readOnly: true
        name:
          type: string
        employeeNumber:
          type: string
        department:
          type: string
        jobTitle:
          type: string
        email:
          type: string
        phone:
          type: string
        joinDate:
          type: string
          format: date
        manager:
          allOf:
          - $ref: '#/components/schemas/Colleague'
          nullable: true
        organisation:
          $ref: '#/components/schemas/Organisation'
      required:
      - id
      - orgId
      - employeeId
      - username
      - roles
      - mustChangePassword
      - isFaceEnrolled
      - faceRefPath
      - name
      - employeeNumber
      - department
      - jobTitle
      - email
      - phone
      - joinDate
      - manager
      - organisation
    Meeting:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          maxLength: 120
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        location:
          type: string
          maxLength: 200
        notes:
          type: string
          maxLength: 2000
        isCancelled:
          type: boolean
        organiser:
          $ref: '#/components/schemas/Colleague'
        invitees:
          type: array
          items:
            $ref: '#/components/schemas/Colleague'
        inviteeIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
      required:
      - id
      - title
      - start
      - end
      - location
      - notes
      - isCancelled
      - organiser
      - invitees
      - inviteeIds
    MeetingInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        location:
          type: string
          maxLength: 200
        notes:
          type: string
          maxLength: 2000
        inviteeIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
      required:
      - end
      - start
      - title
    MeetingSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          maxLength: 120
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        location:
          type: string
          maxLength: 200
      required:
      - id
      - title
      - start
      - end
      - location
    MemberHoursRequest:
      type: object
      properties:
        employeeId:
          type: string
          format: uuid
        hours:
          type: number
          format: double
          maximum: 24
          minimum: 0.25
      required:
      - employeeId
      - hours
    MetricHistory:
      type: object
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        intervalSeconds:
          type: integer
        intervals:
          type: array
          items:
            $ref: '#/components/schemas/HistoryInterval'
          description: Oldest first. One without readings is left out.
      required:
      - start
      - end
      - intervalSeconds
      - intervals
    MonthDay:
      type: object
      properties:
        date:
          type: string
          format: date
        state:
          enum:
          - present
          - missing_check_out
          - on_leave
          - not_in
          - day_off
          type: string
          x-spec-enum-id: ac49d1bceaa5aef5
        minutes:
          type: integer
        shifts:
          type: array
          items:
            $ref: '#/components/schemas/Shift'
      required:
      - date
      - state
      - minutes
      - shifts
    MonthFigures:
      type: object
      properties:
        month:
          type: string
          pattern: ^\d{4}-\d{2}$
        income:
          type: number
          format: double
          maximum: 100000000000
        costs:
          type: number
          format: double
          maximum: 100000000000
      required:
      - month
      - income
      - costs
    NewAccountRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
          minLength: 1
          maxLength: 16
        name:
          type: string
          minLength: 1
          maxLength: 80
        type:
          enum:
          - asset
          - liability
          - equity
          - income
          - expense
          type: string
          x-spec-enum-id: 25444165bec7bea9
        isPaymentAccount:
          type: boolean
        isArchived:
          type: boolean
      required:
      - code
      - name
      - type
    NewAttendanceEventRequest:
      type: object
      description: 'The base of a create body: an optional client-generated id makes
        the request safe to repeat.'
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - in
          - out
          type: string
          x-spec-enum-id: 0f24e466029e9822
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracyM:
          type: number
          format: double
          minimum: 0
          nullable: true
        faceVerificationId:
          type: string
          format: uuid
        capturedAt:
          type: string
          format: date-time
        sentAt:
          type: string
          format: date-time
        isMocked:
          type: boolean
          default: false
      required:
      - faceVerificationId
      - lat
      - lng
      - type
    NewBundleItemRequest:
      type: object
      properties:
        title:
          type: string
          maxLength: 200
        status:
          enum:
          - open
          - in_progress
          - closed
          type: string
          x-spec-enum-id: ba78ab12956cf3b0
        data:
          type: object
          additionalProperties: {}
        id:
          type: string
          format: uuid
        bundle:
          enum:
          - factory
          - retail
          - hospitality
          - education
          - construction
          type: string
          x-spec-enum-id: 7dccd15ec8861ca7
        kind:
          type: string
          minLength: 1
      required:
      - bundle
      - kind
    NewCorrectionRequest:
      type: object
      description: 'The base of a create body: an optional client-generated id makes
        the request safe to repeat.'
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        checkInTime:
          type: string
          pattern: ^\d{2}:\d{2}$
        checkOutTime:
          type: string
          pattern: ^\d{2}:\d{2}$
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - checkInTime
      - checkOutTime
      - date
      - reason
    NewEntryRequest:
      type: object
      description: 'The base of a create body: an optional client-generated id makes
        the request safe to repeat.'
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        status:
          enum:
          - draft
          - posted
          type: string
          x-spec-enum-id: 3dba3ce4a74c4bdb
        amount:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        account:
          type: string
          nullable: true
          minLength: 1
        paymentAccount:
          type: string
          nullable: true
          minLength: 1
        taxRate:
          type: number
          format: double
          maximum: 100
          minimum: 0
        party:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 300
        reference:
          type: string
          maxLength: 60
        lines:
          type: array
          items:
            $ref: '#/components/schemas/NewItemLineRequest'
        journalLines:
          type: array
          items:
            $ref: '#/components/schemas/NewJournalLineRequest'
          maxItems: 200
          minItems: 2
        kind:
          enum:
          - sale
          - purchase
          - expense
          - journal
          type: string
          x-spec-enum-id: 4522e8564a0a5faa
      required:
      - date
      - kind
    NewEstimationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        taskId:
          type: string
          format: uuid
        lines:
          type: array
          items:
            $ref: '#/components/schemas/EstimationLineRequest'
          maxItems: 300
        overheadPct:
          type: number
          format: double
          maximum: 999
          minimum: 0
        notes:
          type: string
          maxLength: 2000
        status:
          enum:
          - draft
          - sent
          type: string
          x-spec-enum-id: 5a1d11c443619c18
      required:
      - lines
      - taskId
    NewItemLineRequest:
      type: object
      description: Declare it with `many=True`. `unitPrice` defaults to the item's
        price.
      properties:
        inventoryItemId:
          type: string
          format: uuid
        qty:
          type: number
          format: double
          maximum: 1000000000
          minimum: 0.001
        unitPrice:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
      required:
      - inventoryItemId
      - qty
    NewItemRequest:
      type: object
      description: '`qty` is the opening stock.'
      properties:
        id:
          type: string
          format: uuid
        sku:
          type: string
          minLength: 1
          maxLength: 40
        name:
          type: string
          minLength: 1
          maxLength: 120
        barcode:
          type: string
          maxLength: 64
        unit:
          type: string
          minLength: 1
          maxLength: 16
        unitPrice:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        reorderLevel:
          type: number
          format: double
          maximum: 1000000000
          minimum: 0
          nullable: true
        qty:
          type: number
          format: double
          maximum: 1000000000
          minimum: 0
      required:
      - name
      - sku
    NewJournalLineRequest:
      type: object
      properties:
        account:
          type: string
          minLength: 1
        debit:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        credit:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
      required:
      - account
    NewLeaveAllocationRequest:
      type: object
      description: 'The base of a create body: an optional client-generated id makes
        the request safe to repeat.'
      properties:
        id:
          type: string
          format: uuid
        type:
          type: string
          minLength: 1
          maxLength: 40
        days:
          type: number
          format: double
          maximum: 366
          minimum: 0.5
        reason:
          type: string
          minLength: 1
          maxLength: 500
        department:
          type: string
          minLength: 1
          maxLength: 80
        employeeIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
          minItems: 1
      required:
      - days
      - reason
      - type
    NewLeaveRequest:
      type: object
      description: The base of a body whose record belongs to the caller, and so must
        not name another employee.
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
          description: If given, the caller's own.
        type:
          type: string
          minLength: 1
          maxLength: 40
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        halfDay:
          type: boolean
          default: false
        reason:
          type: string
          default: ''
          maxLength: 500
      required:
      - from
      - to
      - type
    NewLeaveTypeRequest:
      type: object
      description: 'The base of a create body: an optional client-generated id makes
        the request safe to repeat.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 60
        yearlyDays:
          type: number
          format: double
          maximum: 366
          minimum: 0
        carryForwardCap:
          type: number
          format: double
          maximum: 366
          minimum: 0
          nullable: true
        isPaid:
          type: boolean
          default: true
      required:
      - name
    NewLetterRequest:
      type: object
      description: 'The base of a create body: an optional client-generated id makes
        the request safe to repeat.'
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        template:
          enum:
          - appreciation
          - employee_of_month
          - experience
          type: string
          x-spec-enum-id: 64b8dd46aad2b041
        month:
          type: string
          pattern: ^\d{4}-\d{2}$
        message:
          type: string
          maxLength: 600
      required:
      - employeeId
      - template
    NewOpportunityRequest:
      type: object
      description: Converts the lead, then applies the other fields as a change would.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 200
        value:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        leadId:
          type: string
          format: uuid
        stage:
          enum:
          - prospect
          - proposal
          - negotiation
          - won
          - lost
          type: string
          x-spec-enum-id: 768918965708efc9
        lines:
          type: array
          items:
            $ref: '#/components/schemas/NewItemLineRequest'
      required:
      - leadId
    NewOvertimeRequest:
      type: object
      description: The base of a body whose record belongs to the caller, and so must
        not name another employee.
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
          description: If given, the caller's own.
        date:
          type: string
          format: date
        unit:
          enum:
          - hours
          - days
          type: string
          x-spec-enum-id: ce35485c627d508d
        amount:
          type: number
          format: double
          maximum: 10000000000
          minimum: -10000000000
          exclusiveMaximum: true
          exclusiveMinimum: true
        compensation:
          enum:
          - leave
          - cash
          type: string
          x-spec-enum-id: d8b88314a6347117
        reason:
          type: string
          default: ''
          maxLength: 500
      required:
      - amount
      - compensation
      - date
      - unit
    NewPayrollItemRequest:
      type: object
      description: 'The base of a create body: an optional client-generated id makes
        the request safe to repeat.'
      properties:
        id:
          type: string
          format: uuid
        runId:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        kind:
          enum:
          - deduction
          - adjustment
          type: string
          x-spec-enum-id: 7c18c2f7a5e3fb03
        description:
          type: string
          minLength: 1
          maxLength: 200
        amount:
          type: number
          format: double
          maximum: 100000000000
          minimum: -100000000000
          description: A deduction is above 0. An adjustment is signed.
      required:
      - amount
      - description
      - employeeId
      - kind
      - runId
    NewPayrollRunRequest:
      type: object
      description: 'The base of a create body: an optional client-generated id makes
        the request safe to repeat.'
      properties:
        id:
          type: string
          format: uuid
        month:
          type: string
          pattern: ^\d{4}-\d{2}$
      required:
      - month
    NewReadingRequest:
      type: object
      properties:
        metric:
          type: string
          minLength: 1
          pattern: ^[a-z][a-z0-9_]{0,39}$
        value:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
        at:
          type: string
          format: date-time
      required:
      - at
      - metric
      - value
    NewTaskRequest:
      type: object
      description: A task stays in its project, because its timesheet entries name
        both.
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          maxLength: 2000
        status:
          enum:
          - open
          - doing
          - done
          type: string
          x-spec-enum-id: efbd4eb98499ac1a
        assigneeId:
          type: string
          format: uuid
          nullable: true
        dueDate:
          type: string
          format: date
          nullable: true
      required:
      - projectId
      - title
    NewUserRequest:
      type: object
      description: 'The base of a create body: an optional client-generated id makes
        the request safe to repeat.'
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        username:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[\w.@+-]+$
        password:
          type: string
          minLength: 1
          maxLength: 128
        roles:
          type: array
          items:
            enum:
            - employee
            - manager
            - hr
            - sales
            - accountant
            - operator
            - admin
            type: string
            x-spec-enum-id: e1f3f088ea928764
          default:
          - employee
          maxItems: 100
          minItems: 1
      required:
      - employeeId
      - password
      - username
    Notice:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          maxLength: 300
        body:
          type: string
          maxLength: 700
        target:
          enum:
          - leave
          - overtime
          - correction
          - meeting
          - letter
          - payslip
          - task
          type: string
          x-spec-enum-id: dd4d34e98ae66d51
        targetId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
          readOnly: true
        readAt:
          type: string
          format: date-time
          nullable: true
      required:
      - id
      - title
      - body
      - target
      - targetId
      - createdAt
      - readAt
    OneTimeLogin:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
        department:
          type: string
        username:
          type: string
        password:
          type: string
      required:
      - id
      - name
      - department
      - username
      - password
    Opportunity:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        leadId:
          type: string
          format: uuid
        name:
          type: string
        title:
          type: string
          maxLength: 200
        value:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        stage:
          enum:
          - prospect
          - proposal
          - negotiation
          - won
          - lost
          type: string
          x-spec-enum-id: 768918965708efc9
        stageChangedAt:
          type: string
          format: date-time
      required:
      - id
      - leadId
      - name
      - title
      - value
      - stage
      - stageChangedAt
    OpportunityDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        leadId:
          type: string
          format: uuid
        name:
          type: string
        title:
          type: string
          maxLength: 200
        value:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        stage:
          enum:
          - prospect
          - proposal
          - negotiation
          - won
          - lost
          type: string
          x-spec-enum-id: 768918965708efc9
        stageChangedAt:
          type: string
          format: date-time
        contactName:
          type: string
        contactPhone:
          type: string
        saleId:
          type: string
          format: uuid
          nullable: true
        saleStatus:
          enum:
          - draft
          - posted
          - null
          type: string
          x-spec-enum-id: 3dba3ce4a74c4bdb
          nullable: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/ItemLine'
      required:
      - id
      - leadId
      - name
      - title
      - value
      - stage
      - stageChangedAt
      - contactName
      - contactPhone
      - saleId
      - saleStatus
      - lines
    Organisation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        code:
          type: string
          readOnly: true
        name:
          type: string
          maxLength: 120
        address:
          type: string
          maxLength: 300
        phone:
          type: string
          maxLength: 40
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        currency:
          type: string
        timezone:
          type: string
        enabledModules:
          type: array
          items:
            enum:
            - hr
            - attendance
            - timesheets
            - payroll
            - letters
            - crm
            - projects
            - finance
            - factory
            - retail
            - hospitality
            - education
            - construction
            type: string
            x-spec-enum-id: c4af1c8353a9e9fa
          maxItems: 100
        workingDays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          maxItems: 100
          minItems: 1
        maxShiftHours:
          type: integer
          maximum: 48
          minimum: 4
      required:
      - id
      - code
      - name
      - address
      - phone
      - email
      - currency
      - timezone
      - enabledModules
      - workingDays
      - maxShiftHours
    OrganisationCodeRequest:
      type: object
      properties:
        organisationCode:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - organisationCode
    OrganisationName:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
      required:
      - code
      - name
    OrganisationOptions:
      type: object
      properties:
        isCurrencyFixed:
          type: boolean
        currencies:
          type: array
          items:
            $ref: '#/components/schemas/RegionOption'
        timezones:
          type: array
          items:
            $ref: '#/components/schemas/RegionOption'
      required:
      - isCurrencyFixed
      - currencies
      - timezones
    OvertimePreview:
      type: object
      properties:
        hours:
          type: number
          format: double
        endDate:
          type: string
          format: date
        leaveDays:
          type: number
          format: double
        pay:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
      required:
      - hours
      - endDate
      - leaveDays
      - pay
    OvertimeRequest:
      type: object
      description: Holds no pay, since managers read it.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        employeeId:
          type: string
          format: uuid
        employeeName:
          type: string
        reason:
          type: string
          maxLength: 500
        status:
          enum:
          - pending
          - approved
          - refused
          - cancelled
          type: string
          x-spec-enum-id: 57596bb059da1cb2
        createdAt:
          type: string
          format: date-time
          readOnly: true
        decidedBy:
          type: string
          format: uuid
          nullable: true
        decidedByName:
          type: string
          nullable: true
        decidedAt:
          type: string
          format: date-time
          nullable: true
        refuseReason:
          type: string
          nullable: true
          maxLength: 500
        cancelledAt:
          type: string
          format: date-time
          nullable: true
        canDecide:
          type: boolean
          readOnly: true
        canCancel:
          type: boolean
          readOnly: true
        date:
          type: string
          format: date
        endDate:
          type: string
          format: date
        unit:
          enum:
          - hours
          - days
          type: string
          x-spec-enum-id: ce35485c627d508d
        amount:
          type: number
          format: double
          maximum: 100
          minimum: -100
          exclusiveMaximum: true
          exclusiveMinimum: true
        hours:
          type: number
          format: double
        compensation:
          enum:
          - leave
          - cash
          type: string
          x-spec-enum-id: d8b88314a6347117
        payrollRunId:
          type: string
          format: uuid
          nullable: true
      required:
      - id
      - employeeId
      - employeeName
      - reason
      - status
      - createdAt
      - decidedBy
      - decidedByName
      - decidedAt
      - refuseReason
      - cancelledAt
      - canDecide
      - canCancel
      - date
      - endDate
      - unit
      - amount
      - hours
      - compensation
      - payrollRunId
    OvertimeSummary:
      type: object
      properties:
        unit:
          enum:
          - hours
          - days
          type: string
          x-spec-enum-id: ce35485c627d508d
        amount:
          type: number
          format: double
          maximum: 100
          minimum: -100
          exclusiveMaximum: true
          exclusiveMinimum: true
        compensation:
          enum:
          - leave
          - cash
          type: string
          x-spec-enum-id: d8b88314a6347117
        leaveDays:
          type: number
          format: double
        isPaid:
          type: boolean
      required:
      - unit
      - amount
      - compensation
      - leaveDays
      - isPaid
    PaginatedAccountList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Account'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedAttendanceCorrectionList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AttendanceCorrection'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedAttendanceEventList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AttendanceEvent'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedAuditEntryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AuditEntry'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedBundleItemList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BundleItem'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedColleagueList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Colleague'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedDeviceList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Device'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedDeviceReadingList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DeviceReading'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedEmployeeList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Employee'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedEstimationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Estimation'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedGeofenceList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Geofence'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedGratuityLineList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/GratuityLine'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedHolidayList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Holiday'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedInventoryItemList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/InventoryItem'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedLeadList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Lead'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedLeaveAllocationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LeaveAllocation'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedLeaveBalanceList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LeaveBalance'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedLeaveMovementList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LeaveMovement'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedLeaveRequestList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LeaveRequest'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedLeaveTypeList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LeaveType'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedLedgerEntryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LedgerEntry'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedLetterList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Letter'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedLetterRecipientList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LetterRecipient'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedMeetingList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Meeting'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedNoticeList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notice'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedOneTimeLoginList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OneTimeLogin'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedOpportunityList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Opportunity'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedOvertimeRequestList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OvertimeRequest'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedPayRateList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PayRate'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedPayrollRunList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PayrollRun'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedPayslipList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Payslip'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedProjectList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Project'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedProjectOptionList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ProjectOption'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedProjectSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ProjectSummary'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedRequestSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RequestSummary'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedReviewEventList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReviewEvent'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedStageChangeList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StageChange'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedStockMovementList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StockMovement'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedTaskList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Task'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedTeamMemberHoursList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TeamMemberHours'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedTeamMemberList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TeamMember'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedTimesheetEntryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TimesheetEntry'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedTodoList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Todo'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedUserList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/User'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedWorkList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Work'
        next:
          type: string
          format: uri
          nullable: true
    PasswordChangeRequest:
      type: object
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 128
        newPassword:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - currentPassword
      - newPassword
    PasswordResetRequest:
      type: object
      properties:
        organisationCode:
          type: string
          minLength: 1
          maxLength: 64
        username:
          type: string
          minLength: 1
          maxLength: 64
        code:
          type: string
          minLength: 1
          maxLength: 32
        newPassword:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - code
      - newPassword
      - organisationCode
      - username
    PatchedBundleItemChangeRequest:
      type: object
      properties:
        title:
          type: string
          maxLength: 200
        status:
          enum:
          - open
          - in_progress
          - closed
          type: string
          x-spec-enum-id: ba78ab12956cf3b0
        data:
          type: object
          additionalProperties: {}
    PatchedDeviceChangeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 80
        location:
          type: string
          maxLength: 120
        staleAfterMinutes:
          type: integer
          maximum: 10080
          minimum: 1
    PatchedEmployeeInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        employeeNumber:
          type: string
          maxLength: 32
        name:
          type: string
          minLength: 1
          maxLength: 120
        department:
          type: string
          minLength: 1
          maxLength: 80
        jobTitle:
          type: string
          maxLength: 80
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          maxLength: 40
        managerId:
          type: string
          format: uuid
          nullable: true
        status:
          enum:
          - candidate
          - active
          - exited
          type: string
          x-spec-enum-id: 67491b3df520b543
        recruitStage:
          enum:
          - applied
          - interview
          - offer
          - hired
          - null
          type: string
          x-spec-enum-id: a6dd45e3e2c1e1a1
          nullable: true
        joinDate:
          type: string
          format: date
          nullable: true
        exitDate:
          type: string
          format: date
          nullable: true
        exitReason:
          enum:
          - resignation
          - termination
          - retirement
          - null
          type: string
          x-spec-enum-id: 8e67a2505a349fc1
          nullable: true
        successorId:
          type: string
          format: uuid
          nullable: true
        workingDays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          nullable: true
          maxItems: 100
          minItems: 1
        monthlyBasic:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        monthlyAllowances:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        iban:
          type: string
        openingGratuity:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        payEffectiveMonth:
          type: string
          pattern: ^\d{4}-\d{2}$
    PatchedEntryDetailsRequest:
      type: object
      description: '`amount` is before tax, and defaults to the total of `lines`.
        A journal may take `journalLines` instead.'
      properties:
        date:
          type: string
          format: date
        status:
          enum:
          - draft
          - posted
          type: string
          x-spec-enum-id: 3dba3ce4a74c4bdb
        amount:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        account:
          type: string
          nullable: true
          minLength: 1
        paymentAccount:
          type: string
          nullable: true
          minLength: 1
        taxRate:
          type: number
          format: double
          maximum: 100
          minimum: 0
        party:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 300
        reference:
          type: string
          maxLength: 60
        lines:
          type: array
          items:
            $ref: '#/components/schemas/NewItemLineRequest'
        journalLines:
          type: array
          items:
            $ref: '#/components/schemas/NewJournalLineRequest'
          maxItems: 200
          minItems: 2
    PatchedEstimationChangeRequest:
      type: object
      properties:
        lines:
          type: array
          items:
            $ref: '#/components/schemas/EstimationLineRequest'
          maxItems: 300
        overheadPct:
          type: number
          format: double
          maximum: 999
          minimum: 0
        notes:
          type: string
          maxLength: 2000
        status:
          enum:
          - draft
          - sent
          type: string
          x-spec-enum-id: 5a1d11c443619c18
    PatchedGeofenceRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 80
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radiusM:
          type: integer
          maximum: 2000
          minimum: 50
    PatchedHolidayRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        name:
          type: string
          minLength: 1
          maxLength: 120
    PatchedItemDetailsRequest:
      type: object
      description: 'A PATCH may repeat the stored `qty`, and is refused with any other:
        `adjust` changes stock.'
      properties:
        sku:
          type: string
          minLength: 1
          maxLength: 40
        name:
          type: string
          minLength: 1
          maxLength: 120
        barcode:
          type: string
          maxLength: 64
        unit:
          type: string
          minLength: 1
          maxLength: 16
        unitPrice:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        reorderLevel:
          type: number
          format: double
          maximum: 1000000000
          minimum: 0
          nullable: true
        qty:
          type: number
          format: double
          maximum: 1000000000
          minimum: 0
    PatchedLeadInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        contactName:
          type: string
          maxLength: 120
        contactPhone:
          type: string
          maxLength: 40
        source:
          type: string
          maxLength: 60
        notes:
          type: string
          maxLength: 2000
        status:
          enum:
          - new
          - contacted
          - qualified
          - lost
          type: string
          x-spec-enum-id: 1314ec90c6328e3b
    PatchedLeaveTypeChangeRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        yearlyDays:
          type: number
          format: double
          maximum: 366
          minimum: 0
        carryForwardCap:
          type: number
          format: double
          maximum: 366
          minimum: 0
          nullable: true
    PatchedMeetingInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        location:
          type: string
          maxLength: 200
        notes:
          type: string
          maxLength: 2000
        inviteeIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
    PatchedNewAccountRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
          minLength: 1
          maxLength: 16
        name:
          type: string
          minLength: 1
          maxLength: 80
        type:
          enum:
          - asset
          - liability
          - equity
          - income
          - expense
          type: string
          x-spec-enum-id: 25444165bec7bea9
        isPaymentAccount:
          type: boolean
        isArchived:
          type: boolean
    PatchedOpportunityChangeRequest:
      type: object
      properties:
        title:
          type: string
          maxLength: 200
        value:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        stage:
          enum:
          - prospect
          - proposal
          - negotiation
          - won
          - lost
          type: string
          x-spec-enum-id: 768918965708efc9
        lines:
          type: array
          items:
            $ref: '#/components/schemas/NewItemLineRequest'
    PatchedOrganisationRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        address:
          type: string
          maxLength: 300
        phone:
          type: string
          maxLength: 40
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        currency:
          type: string
          minLength: 1
        timezone:
          type: string
          minLength: 1
        enabledModules:
          type: array
          items:
            enum:
            - hr
            - attendance
            - timesheets
            - payroll
            - letters
            - crm
            - projects
            - finance
            - factory
            - retail
            - hospitality
            - education
            - construction
            type: string
            x-spec-enum-id: c4af1c8353a9e9fa
          maxItems: 100
        workingDays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          maxItems: 100
          minItems: 1
        maxShiftHours:
          type: integer
          maximum: 48
          minimum: 4
    PatchedProjectRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        customer:
          type: string
          minLength: 1
          maxLength: 120
        isArchived:
          type: boolean
    PatchedTaskChangeRequest:
      type: object
      description: A task stays in its project, because its timesheet entries name
        both.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          maxLength: 2000
        status:
          enum:
          - open
          - doing
          - done
          type: string
          x-spec-enum-id: efbd4eb98499ac1a
        assigneeId:
          type: string
          format: uuid
          nullable: true
        dueDate:
          type: string
          format: date
          nullable: true
    PatchedTimesheetEntryInputRequest:
      type: object
      description: The base of a body whose record belongs to the caller, and so must
        not name another employee.
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
          description: If given, the caller's own.
        projectId:
          type: string
          format: uuid
          nullable: true
        taskId:
          type: string
          format: uuid
          nullable: true
        date:
          type: string
          format: date
        note:
          type: string
          maxLength: 500
        hours:
          type: number
          format: double
          maximum: 24
          minimum: 0.25
    PatchedTodoInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        done:
          type: boolean
        order:
          type: integer
          maximum: 1000000000
          minimum: -1000000000
        due:
          type: string
          format: date
          nullable: true
    PatchedUserChangeRequest:
      type: object
      properties:
        username:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[\w.@+-]+$
        password:
          type: string
          minLength: 1
          maxLength: 128
        roles:
          type: array
          items:
            enum:
            - employee
            - manager
            - hr
            - sales
            - accountant
            - operator
            - admin
            type: string
            x-spec-enum-id: e1f3f088ea928764
          maxItems: 100
          minItems: 1
        isActive:
          type: boolean
    PayRate:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        effectiveMonth:
          type: string
          pattern: ^\d{4}-\d{2}$
        monthlyBasic:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        monthlyAllowances:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
      required:
      - id
      - effectiveMonth
      - monthlyBasic
      - monthlyAllowances
    PaymentRequest:
      type: object
      description: 'The base of a create body: an optional client-generated id makes
        the request safe to repeat.'
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        amount:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        paymentAccount:
          type: string
          minLength: 1
        reference:
          type: string
          maxLength: 60
      required:
      - amount
      - date
      - paymentAccount
    PayrollItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        runId:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        kind:
          enum:
          - deduction
          - adjustment
          type: string
          x-spec-enum-id: 7c18c2f7a5e3fb03
        description:
          type: string
          maxLength: 200
        amount:
          type: number
          format: double
          maximum: 100000000000
      required:
      - id
      - runId
      - employeeId
      - kind
      - description
      - amount
    PayrollRun:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        month:
          type: string
          pattern: ^\d{4}-\d{2}$
        status:
          enum:
          - draft
          - posted
          type: string
          x-spec-enum-id: 3dba3ce4a74c4bdb
        revision:
          type: integer
          maximum: 2147483647
          minimum: 0
        payslipCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        reviewCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        basic:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        allowances:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        overtimePay:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        adjustments:
          type: number
          format: double
          maximum: 100000000000
        deductions:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        unrecovered:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        totals:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
          description: The net pay of all payslips.
        gratuityTotal:
          type: number
          format: double
          maximum: 100000000000
          description: The amount of the gratuity journal.
        gratuityToDate:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        gratuityJournalId:
          type: string
          format: uuid
        salaryJournalId:
          type: string
          format: uuid
          nullable: true
        calculatedAt:
          type: string
          format: date-time
        postedAt:
          type: string
          format: date-time
          nullable: true
        postedByName:
          type: string
          nullable: true
        earlierDraftMonth:
          type: string
          pattern: ^\d{4}-\d{2}$
          nullable: true
          description: The first earlier month that is still a draft.
      required:
      - id
      - month
      - status
      - revision
      - payslipCount
      - reviewCount
      - basic
      - allowances
      - overtimePay
      - adjustments
      - deductions
      - unrecovered
      - totals
      - gratuityTotal
      - gratuityToDate
      - gratuityJournalId
      - salaryJournalId
      - calculatedAt
      - postedAt
      - postedByName
      - earlierDraftMonth
    Payslip:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        runId:
          type: string
          format: uuid
        month:
          type: string
          pattern: ^\d{4}-\d{2}$
        status:
          enum:
          - draft
          - posted
          type: string
          x-spec-enum-id: 3dba3ce4a74c4bdb
        employeeId:
          type: string
          format: uuid
        employeeName:
          type: string
          maxLength: 120
        department:
          type: string
          maxLength: 80
        jobTitle:
          type: string
          maxLength: 80
        joinDate:
          type: string
          format: date
        exitDate:
          type: string
          format: date
          nullable: true
        overtimeHours:
          type: number
          format: double
          maximum: 1000000
          minimum: -1000000
          exclusiveMaximum: true
          exclusiveMinimum: true
        basic:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        allowances:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        overtimePay:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        adjustments:
          type: number
          format: double
          maximum: 100000000000
        deductions:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        unrecovered:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        net:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        previousNet:
          type: number
          format: double
          maximum: 1000000000000000
          minimum: -1000000000000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          nullable: true
        absentDays:
          type: array
          items:
            type: integer
          description: Days of the month.
        reviewReasons:
          type: array
          items:
            enum:
            - joiner
            - leaver
            - no_pay_rate
            - absence
            - correction
            - unrecovered
            - no_bank_account
            - net_change
            type: string
            x-spec-enum-id: 53c4ed97fef0b64b
          readOnly: true
      required:
      - id
      - runId
      - month
      - status
      - employeeId
      - employeeName
      - department
      - jobTitle
      - joinDate
      - exitDate
      - overtimeHours
      - basic
      - allowances
      - overtimePay
      - adjustments
      - deductions
      - unrecovered
      - net
      - previousNet
      - absentDays
      - reviewReasons
    PayslipDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        runId:
          type: string
          format: uuid
        month:
          type: string
          pattern: ^\d{4}-\d{2}$
        status:
          enum:
          - draft
          - posted
          type: string
          x-spec-enum-id: 3dba3ce4a74c4bdb
        employeeId:
          type: string
          format: uuid
        employeeName:
          type: string
          maxLength: 120
        department:
          type: string
          maxLength: 80
        jobTitle:
          type: string
          maxLength: 80
        joinDate:
          type: string
          format: date
        exitDate:
          type: string
          format: date
          nullable: true
        overtimeHours:
          type: number
          format: double
          maximum: 1000000
          minimum: -1000000
          exclusiveMaximum: true
          exclusiveMinimum: true
        basic:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        allowances:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        overtimePay:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        adjustments:
          type: number
          format: double
          maximum: 100000000000
        deductions:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        unrecovered:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        net:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        previousNet:
          type: number
          format: double
          maximum: 1000000000000000
          minimum: -1000000000000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          nullable: true
        absentDays:
          type: array
          items:
            type: integer
          description: Days of the month.
        reviewReasons:
          type: array
          items:
            enum:
            - joiner
            - leaver
            - no_pay_rate
            - absence
            - correction
            - unrecovered
            - no_bank_account
            - net_change
            type: string
            x-spec-enum-id: 53c4ed97fef0b64b
          readOnly: true
        employeeNumber:
          type: string
          maxLength: 32
        iban:
          type: string
          maxLength: 34
        monthlyBasic:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        yearsOfService:
          type: number
          format: double
          maximum: 1000
          minimum: -1000
          exclusiveMaximum: true
          exclusiveMinimum: true
        gratuityToDate:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        lines:
          type: array
          items:
            $ref: '#/components/schemas/StatementLine'
          readOnly: true
      required:
      - id
      - runId
      - month
      - status
      - employeeId
      - employeeName
      - department
      - jobTitle
      - joinDate
      - exitDate
      - overtimeHours
      - basic
      - allowances
      - overtimePay
      - adjustments
      - deductions
      - unrecovered
      - net
      - previousNet
      - absentDays
      - reviewReasons
      - employeeNumber
      - iban
      - monthlyBasic
      - yearsOfService
      - gratuityToDate
      - lines
    PeopleSummary:
      type: object
      properties:
        activeCount:
          type: integer
        leavingCount:
          type: integer
        exitedCount:
          type: integer
        candidateCount:
          type: integer
        stageCounts:
          $ref: '#/components/schemas/StageCounts'
        departments:
          type: array
          items:
            $ref: '#/components/schemas/Department'
      required:
      - activeCount
      - leavingCount
      - exitedCount
      - candidateCount
      - stageCounts
      - departments
    PersonHours:
      type: object
      properties:
        employeeId:
          type: string
          format: uuid
        name:
          type: string
        totalHours:
          type: number
          format: double
      required:
      - employeeId
      - name
      - totalHours
    Pipeline:
      type: object
      properties:
        stages:
          type: array
          items:
            $ref: '#/components/schemas/StageTotal'
      required:
      - stages
    PreviewEntry:
      type: object
      properties:
        projectId:
          type: string
          format: uuid
          nullable: true
        projectName:
          type: string
          nullable: true
        taskId:
          type: string
          format: uuid
          nullable: true
        taskTitle:
          type: string
          nullable: true
        date:
          type: string
          format: date
        hours:
          type: number
          format: double
        note:
          type: string
      required:
      - projectId
      - projectName
      - taskId
      - taskTitle
      - date
      - hours
      - note
    PrintableDocument:
      type: object
      properties:
        html:
          type: string
        fileName:
          type: string
      required:
      - html
      - fileName
    ProfitAndLoss:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ReportRow'
        months:
          type: array
          items:
            $ref: '#/components/schemas/MonthFigures'
        totalIncome:
          type: number
          format: double
          maximum: 100000000000
        totalCosts:
          type: number
          format: double
          maximum: 100000000000
        netProfit:
          type: number
          format: double
          maximum: 100000000000
      required:
      - rows
      - months
      - totalIncome
      - totalCosts
      - netProfit
    Project:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        customer:
          type: string
          maxLength: 120
        isArchived:
          type: boolean
      required:
      - id
      - name
      - customer
      - isArchived
    ProjectOption:
      type: object
      description: What every employee may know about a project.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
      required:
      - id
      - name
    ProjectRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        customer:
          type: string
          minLength: 1
          maxLength: 120
        isArchived:
          type: boolean
      required:
      - customer
      - name
    ProjectSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        customer:
          type: string
          maxLength: 120
        isArchived:
          type: boolean
        taskCount:
          type: integer
        doingTaskCount:
          type: integer
        doneTaskCount:
          type: integer
        hours:
          type: number
          format: double
      required:
      - id
      - name
      - customer
      - isArchived
      - taskCount
      - doingTaskCount
      - doneTaskCount
      - hours
    ReadingBatchRequest:
      type: object
      properties:
        readings:
          type: array
          items:
            $ref: '#/components/schemas/NewReadingRequest'
      required:
      - readings
    ReadingBatchResult:
      type: object
      properties:
        storedCount:
          type: integer
        duplicateCount:
          type: integer
      required:
      - storedCount
      - duplicateCount
    ReasonRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - reason
    RefreshTokenRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - refresh
    RegionOption:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
      required:
      - id
      - name
    ReportRow:
      type: object
      description: '`amount` is the balance, positive on the side that is normal for
        the account''s type.'
      properties:
        accountId:
          type: string
          format: uuid
        code:
          type: string
        name:
          type: string
        type:
          enum:
          - asset
          - liability
          - equity
          - income
          - expense
          type: string
          x-spec-enum-id: 25444165bec7bea9
        debit:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        credit:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        amount:
          type: number
          format: double
          maximum: 100000000000
      required:
      - accountId
      - code
      - name
      - type
      - debit
      - credit
      - amount
    RequestDetail:
      type: object
      description: The field named after the request's `kind` holds its own values,
        and the other kinds' are null. No pay.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        employeeId:
          type: string
          format: uuid
        employeeName:
          type: string
        reason:
          type: string
          maxLength: 500
        status:
          enum:
          - pending
          - approved
          - refused
          - cancelled
          type: string
          x-spec-enum-id: 57596bb059da1cb2
        createdAt:
          type: string
          format: date-time
          readOnly: true
        decidedBy:
          type: string
          format: uuid
          nullable: true
        decidedByName:
          type: string
          nullable: true
        decidedAt:
          type: string
          format: date-time
          nullable: true
        refuseReason:
          type: string
          nullable: true
          maxLength: 500
        cancelledAt:
          type: string
          format: date-time
          nullable: true
        canDecide:
          type: boolean
          readOnly: true
        canCancel:
          type: boolean
          readOnly: true
        kind:
          enum:
          - leave
          - overtime
          - correction
          type: string
          x-spec-enum-id: 495f781236eed335
        jobTitle:
          type: string
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        balanceAfter:
          type: number
          format: double
          nullable: true
        awayNames:
          type: array
          items:
            type: string
          nullable: true
          readOnly: true
        leave:
          allOf:
          - $ref: '#/components/schemas/LeaveSummary'
          nullable: true
        overtime:
          allOf:
          - $ref: '#/components/schemas/OvertimeSummary'
          nullable: true
        correction:
          allOf:
          - $ref: '#/components/schemas/CorrectionSummary'
          nullable: true
        cancelledByName:
          type: string
          nullable: true
        approverNames:
          type: array
          items:
            type: string
          readOnly: true
        teamAbsences:
          type: array
          items:
            $ref: '#/components/schemas/TeamAbsence'
          nullable: true
          readOnly: true
      required:
      - id
      - employeeId
      - employeeName
      - reason
      - status
      - createdAt
      - decidedBy
      - decidedByName
      - decidedAt
      - refuseReason
      - cancelledAt
      - canDecide
      - canCancel
      - kind
      - jobTitle
      - startDate
      - endDate
      - balanceAfter
      - awayNames
      - leave
      - overtime
      - correction
      - cancelledByName
      - approverNames
      - teamAbsences
    RequestSummary:
      type: object
      description: The field named after the request's `kind` holds its own values,
        and the other kinds' are null. No pay.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        employeeId:
          type: string
          format: uuid
        employeeName:
          type: string
        reason:
          type: string
          maxLength: 500
        status:
          enum:
          - pending
          - approved
          - refused
          - cancelled
          type: string
          x-spec-enum-id: 57596bb059da1cb2
        createdAt:
          type: string
          format: date-time
          readOnly: true
        decidedBy:
          type: string
          format: uuid
          nullable: true
        decidedByName:
          type: string
          nullable: true
        decidedAt:
          type: string
          format: date-time
          nullable: true
        refuseReason:
          type: string
          nullable: true
          maxLength: 500
        cancelledAt:
          type: string
          format: date-time
          nullable: true
        canDecide:
          type: boolean
          readOnly: true
        canCancel:
          type: boolean
          readOnly: true
        kind:
          enum:
          - leave
          - overtime
          - correction
          type: string
          x-spec-enum-id: 495f781236eed335
        jobTitle:
          type: string
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        balanceAfter:
          type: number
          format: double
          nullable: true
        awayNames:
          type: array
          items:
            type: string
          nullable: true
          readOnly: true
        leave:
          allOf:
          - $ref: '#/components/schemas/LeaveSummary'
          nullable: true
        overtime:
          allOf:
          - $ref: '#/components/schemas/OvertimeSummary'
          nullable: true
        correction:
          allOf:
          - $ref: '#/components/schemas/CorrectionSummary'
          nullable: true
      required:
      - id
      - employeeId
      - employeeName
      - reason
      - status
      - createdAt
      - decidedBy
      - decidedByName
      - decidedAt
      - refuseReason
      - cancelledAt
      - canDecide
      - canCancel
      - kind
      - jobTitle
      - startDate
      - endDate
      - balanceAfter
      - awayNames
      - leave
      - overtime
      - correction
    ReversalRequest:
      type: object
      description: '`date` defaults to today, or to the entry''s date if that is later.'
      properties:
        date:
          type: string
          format: date
        reason:
          type: string
          maxLength: 300
    ReviewEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        employeeId:
          type: string
          format: uuid
        type:
          enum:
          - in
          - out
          type: string
          x-spec-enum-id: 0f24e466029e9822
        at:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        shiftDate:
          type: string
          format: date
        status:
          enum:
          - accepted
          - rejected
          type: string
          x-spec-enum-id: baf11ebfbb031994
        reason:
          type: string
          nullable: true
          maxLength: 500
        isOffline:
          type: boolean
        isManual:
          type: boolean
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        accuracyM:
          type: number
          format: double
          nullable: true
        geofenceId:
          type: string
          format: uuid
          nullable: true
        geofenceName:
          type: string
          nullable: true
          maxLength: 80
        distanceM:
          type: number
          format: double
          nullable: true
        faceScore:
          type: number
          format: double
          nullable: true
        employeeName:
          type: string
      required:
      - id
      - employeeId
      - type
      - at
      - receivedAt
      - shiftDate
      - status
      - reason
      - isOffline
      - isManual
      - lat
      - lng
      - accuracyM
      - geofenceId
      - geofenceName
      - distanceM
      - faceScore
      - employeeName
    ReviewSelfie:
      type: object
      properties:
        selfie:
          type: string
          nullable: true
          description: A JPEG data URL; null once the selfie is deleted.
        reference:
          type: string
          nullable: true
          description: The enrolled photo, likewise.
      required:
      - selfie
      - reference
    RunPostingRequest:
      type: object
      properties:
        revision:
          type: integer
          description: The reviewed revision. Another one gets 409.
    SelfieRequest:
      type: object
      description: 'The base of a create body: an optional client-generated id makes
        the request safe to repeat.'
      properties:
        id:
          type: string
          format: uuid
        selfie:
          type: string
          format: binary
      required:
      - selfie
    Shift:
      type: object
      properties:
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
          nullable: true
        isMissingCheckOut:
          type: boolean
      required:
      - startedAt
      - endedAt
      - isMissingCheckOut
    StageChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        stage:
          enum:
          - prospect
          - proposal
          - negotiation
          - won
          - lost
          type: string
          x-spec-enum-id: 768918965708efc9
        changedByName:
          type: string
        note:
          type: string
          maxLength: 400
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - id
      - stage
      - changedByName
      - note
      - createdAt
    StageCounts:
      type: object
      properties:
        applied:
          type: integer
        interview:
          type: integer
        offer:
          type: integer
        hired:
          type: integer
      required:
      - applied
      - interview
      - offer
      - hired
    StageTotal:
      type: object
      properties:
        stage:
          enum:
          - prospect
          - proposal
          - negotiation
          - won
          - lost
          type: string
          x-spec-enum-id: 768918965708efc9
        count:
          type: integer
        totalValue:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
      required:
      - stage
      - count
      - totalValue
    StatementLine:
      type: object
      properties:
        section:
          enum:
          - earnings
          - adjustments
          - deductions
          - gratuity
          type: string
          x-spec-enum-id: ded6100c77bf1216
        description:
          type: string
        explanation:
          type: string
        amount:
          type: number
          format: double
          maximum: 100000000000
          description: Negative lowers pay.
        itemId:
          type: string
          format: uuid
          nullable: true
      required:
      - section
      - description
      - explanation
      - amount
      - itemId
    StockAdjustmentRequest:
      type: object
      description: 'The base of a create body: an optional client-generated id makes
        the request safe to repeat.'
      properties:
        id:
          type: string
          format: uuid
        reason:
          type: string
          minLength: 1
          maxLength: 500
        mode:
          enum:
          - add
          - remove
          - count
          type: string
          x-spec-enum-id: d24f0a3047f16c74
        qty:
          type: number
          format: double
          maximum: 1000000000
          minimum: 0
      required:
      - mode
      - qty
      - reason
    StockMovement:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - opening
          - adjustment
          - import
          - sale
          - purchase
          - reversal
          - opportunity
          - bundle
          type: string
          x-spec-enum-id: dbd16f3e550c727d
        sourceId:
          type: string
          format: uuid
          nullable: true
        description:
          type: string
          maxLength: 500
        qty:
          type: number
          format: double
          maximum: 1000000000000000
          minimum: -1000000000000000
          exclusiveMaximum: true
          exclusiveMinimum: true
        qtyAfter:
          type: number
          format: double
          maximum: 1000000000000000
          minimum: -1000000000000000
          exclusiveMaximum: true
          exclusiveMinimum: true
        actorName:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - id
      - kind
      - sourceId
      - description
      - qty
      - qtyAfter
      - actorName
      - createdAt
    Task:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        projectId:
          type: string
          format: uuid
        projectName:
          type: string
        title:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 2000
        status:
          enum:
          - open
          - doing
          - done
          type: string
          x-spec-enum-id: efbd4eb98499ac1a
        assigneeId:
          type: string
          format: uuid
          nullable: true
        assigneeName:
          type: string
          nullable: true
        dueDate:
          type: string
          format: date
          nullable: true
      required:
      - id
      - projectId
      - projectName
      - title
      - description
      - status
      - assigneeId
      - assigneeName
      - dueDate
    TaskHours:
      type: object
      properties:
        totalHours:
          type: number
          format: double
        people:
          type: array
          items:
            $ref: '#/components/schemas/PersonHours'
      required:
      - totalHours
      - people
    TeamAbsence:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        employeeName:
          type: string
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        status:
          enum:
          - pending
          - approved
          - refused
          - cancelled
          type: string
          x-spec-enum-id: 57596bb059da1cb2
      required:
      - id
      - employeeName
      - startDate
      - endDate
      - status
    TeamMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        department:
          type: string
        jobTitle:
          type: string
        state:
          enum:
          - present
          - missing_check_out
          - on_leave
          - not_in
          - day_off
          type: string
          x-spec-enum-id: ac49d1bceaa5aef5
        shifts:
          type: array
          items:
            $ref: '#/components/schemas/Shift'
      required:
      - id
      - name
      - department
      - jobTitle
      - state
      - shifts
    TeamMemberHours:
      type: object
      description: What every employee may know about another.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        department:
          type: string
          maxLength: 80
        jobTitle:
          type: string
          maxLength: 80
        hours:
          type: number
          format: double
      required:
      - id
      - name
      - department
      - jobTitle
      - hours
    ThresholdsRequest:
      type: object
      properties:
        metric:
          type: string
          minLength: 1
          pattern: ^[a-z][a-z0-9_]{0,39}$
        unit:
          type: string
          maxLength: 12
        minValue:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
          nullable: true
        maxValue:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
          nullable: true
      required:
      - metric
    Timecard:
      type: object
      properties:
        name:
          type: string
          maxLength: 255
        syncStatus:
          enum:
          - idle
          - queued
          - failed
          type: string
          x-spec-enum-id: c46cb1936abcf9f8
        syncedAt:
          type: string
          format: date-time
          nullable: true
        unsyncedEntryCount:
          type: integer
        deletedEntryCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - name
      - syncStatus
      - syncedAt
      - unsyncedEntryCount
      - deletedEntryCount
      - createdAt
    TimecardReport:
      type: object
      description: What an import did, or would do in a dry run. `cellErrors` holds
        the first 100 of `errorCount`.
      properties:
        rowCount:
          type: integer
        createdCount:
          type: integer
        updatedCount:
          type: integer
        unchangedCount:
          type: integer
        errorCount:
          type: integer
        cellErrors:
          type: array
          items:
            $ref: '#/components/schemas/CellError'
        ignoredColumns:
          type: array
          items:
            type: string
        differingRowCount:
          type: integer
        skippedRowCount:
          type: integer
        firstNewEntries:
          type: array
          items:
            $ref: '#/components/schemas/PreviewEntry'
      required:
      - rowCount
      - createdCount
      - updatedCount
      - unchangedCount
      - errorCount
      - cellErrors
      - ignoredColumns
      - differingRowCount
      - skippedRowCount
      - firstNewEntries
    TimecardState:
      type: object
      properties:
        timecard:
          allOf:
          - $ref: '#/components/schemas/Timecard'
          nullable: true
      required:
      - timecard
    TimesheetEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        employeeId:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
          nullable: true
        projectName:
          type: string
          nullable: true
        taskId:
          type: string
          format: uuid
          nullable: true
        taskTitle:
          type: string
          nullable: true
        date:
          type: string
          format: date
        hours:
          type: number
          format: double
          maximum: 100
          minimum: -100
          exclusiveMaximum: true
          exclusiveMinimum: true
        note:
          type: string
          maxLength: 500
        source:
          enum:
          - quick
          - group
          - sheet
          type: string
          x-spec-enum-id: 18800ed1507a7a1e
        syncedToSheet:
          type: boolean
      required:
      - id
      - employeeId
      - projectId
      - projectName
      - taskId
      - taskTitle
      - date
      - hours
      - note
      - source
      - syncedToSheet
    TimesheetEntryInputRequest:
      type: object
      description: The base of a body whose record belongs to the caller, and so must
        not name another employee.
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
          description: If given, the caller's own.
        projectId:
          type: string
          format: uuid
          nullable: true
        taskId:
          type: string
          format: uuid
          nullable: true
        date:
          type: string
          format: date
        note:
          type: string
          maxLength: 500
        hours:
          type: number
          format: double
          maximum: 24
          minimum: 0.25
      required:
      - date
      - hours
    Todo:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 200
        done:
          type: boolean
        order:
          type: integer
          maximum: 9223372036854775807
          minimum: -9223372036854775808
          format: int64
        due:
          type: string
          format: date
          nullable: true
      required:
      - id
      - userId
      - title
      - done
      - order
      - due
    TodoInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        done:
          type: boolean
        order:
          type: integer
          maximum: 1000000000
          minimum: -1000000000
        due:
          type: string
          format: date
          nullable: true
      required:
      - title
    TodoOrderRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 300
          minItems: 1
      required:
      - ids
    TokenPair:
      type: object
      properties:
        refresh:
          type: string
          maxLength: 2000
        access:
          type: string
      required:
      - refresh
      - access
    TrialBalance:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ReportRow'
        totalDebit:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
        totalCredit:
          type: number
          format: double
          maximum: 100000000000
          minimum: 0
      required:
      - rows
      - totalDebit
      - totalCredit
    UploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        employeeId:
          type: string
          format: uuid
        name:
          type: string
        department:
          type: string
        employeeStatus:
          enum:
          - candidate
          - active
          - exited
          type: string
          x-spec-enum-id: 67491b3df520b543
        username:
          type: string
          maxLength: 64
        roles:
          type: array
          items:
            enum:
            - employee
            - manager
            - hr
            - sales
            - accountant
            - operator
            - admin
            type: string
            x-spec-enum-id: e1f3f088ea928764
        isActive:
          type: boolean
        mustChangePassword:
          type: boolean
        isFaceEnrolled:
          type: boolean
      required:
      - id
      - employeeId
      - name
      - department
      - employeeStatus
      - username
      - roles
      - isActive
      - mustChangePassword
      - isFaceEnrolled
    Work:
      type: object
      properties:
        projectId:
          type: string
          format: uuid
          nullable: true
        projectName:
          type: string
          nullable: true
        taskId:
          type: string
          format: uuid
          nullable: true
        taskTitle:
          type: string
          nullable: true
      required:
      - projectId
      - projectName
      - taskId
      - taskTitle
    WorkingCalendar:
      type: object
      properties:
        workingDays:
          type: array
          items:
            type: integer
        holidays:
          type: array
          items:
            $ref: '#/components/schemas/Holiday'
      required:
      - workingDays
      - holidays
    ErrorBody:
      type: object
      required:
      - code
      - detail
      - message
      properties:
        code:
          type: string
        detail:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
  securitySchemes:
    bearer:
      type: http
      scheme: bearer
      bearerFormat: JWT
    deviceKey:
      type: http
      scheme: bearer
servers:
- url: /api/v1
