openapi: 3.0.3
info:
  {
    title: Pozornik API,
    version: 1.0.0,
    description: 'Text is English when `Accept-Language` asks for it and a translation exists, otherwise Serbian in the requested `script`. File URLs are relative to the API address. Lengths count code points of the trimmed NFC text. A staff route lists the roles that may call it in `x-roles`. A `PUT` names the `revision` that it read; a stale one gives 409 `stale_revision`.',
  }
tags:
  - { name: health }
  - { name: checks }
  - { name: reports }
  - { name: content }
  - { name: staff }
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [health]
      summary: The process is running
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [health]
      summary: The database and the data directory are usable
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /v1/checks/violation:
    post:
      operationId: checkViolation
      tags: [checks]
      summary: Find a radar violation
      description: A wrong number and a wrong plate give the same 404. 503 `dataset_not_imported` before the first import.
      parameters:
        - { $ref: '#/components/parameters/InstallId' }
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ViolationCheckRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Violation' }
        default: { $ref: '#/components/responses/Error' }
  /v1/violation-photos/{name}:
    get:
      operationId: getViolationPhoto
      tags: [checks]
      summary: Read a violation photo through its signed URL
      parameters:
        - { $ref: '#/components/parameters/Name' }
        - name: expires
          in: query
          required: true
          schema: { type: integer }
        - name: signature
          in: query
          required: true
          schema: { type: string }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: The file.
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /v1/checks/document:
    post:
      operationId: checkDocument
      tags: [checks]
      summary: Check a document against the invalid list
      description: 503 `dataset_not_imported` when the list of that `doc_type` was never imported.
      parameters:
        - { $ref: '#/components/parameters/InstallId' }
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DocumentCheckRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DocumentCheckResult' }
        default: { $ref: '#/components/responses/Error' }
  /v1/reports:
    post:
      operationId: createReport
      tags: [reports]
      summary: Send a report
      description: 'The parts may come in any order. A known `local_id` gives 200 before any validation or quota, or 409 `report_conflict` when the `report` part differs. Only `crime` takes photos: JPEG or PNG, 10 MB and 50 megapixels each.'
      parameters:
        - { $ref: '#/components/parameters/InstallId' }
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [report]
              properties:
                report: { $ref: '#/components/schemas/ReportSubmission' }
                photos:
                  type: array
                  items: { type: string, format: binary }
                  maxItems: 3
            encoding:
              report: { contentType: application/json }
      responses:
        '201':
          description: Stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportReceipt' }
        '200':
          description: This `local_id` was already stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportReceipt' }
        default: { $ref: '#/components/responses/Error' }
  /v1/report-status:
    get:
      operationId: getReportStatus
      tags: [reports]
      summary: Read a report's progress and messages
      security:
        - localId: []
      parameters:
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportStatus' }
        default: { $ref: '#/components/responses/Error' }
  /v1/report-messages:
    post:
      operationId: createReportMessage
      tags: [reports]
      summary: Reply to the police
      description: Reopens a closed report. Rate-limited per report and per address. A known `id` with another text gives 409 `message_conflict`.
      security:
        - localId: []
      parameters:
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageInput' }
      responses:
        '201':
          description: Stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportStatus' }
        '200':
          description: This `id` was already stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportStatus' }
        default: { $ref: '#/components/responses/Error' }
  /v1/services:
    get:
      operationId: getRegistry
      tags: [content]
      summary: Read the service registry
      description: Hidden services are left out.
      parameters:
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Registry' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /v1/services/{id}/lookup:
    post:
      operationId: lookUpRow
      tags: [checks]
      summary: Find one row of a lookup service's dataset
      description: Counts as a check. 404 when no row has the whole key, 409 `service_paused` while paused, 503 `dataset_not_imported` before the first import.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/InstallId' }
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LookupRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LookupResult' }
        default: { $ref: '#/components/responses/Error' }
  /v1/sms-services:
    get:
      operationId: listSmsServices
      tags: [content]
      summary: List the active SMS services
      parameters:
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/SmsServiceSummary' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /v1/articles:
    get:
      operationId: listArticles
      tags: [content]
      summary: List published articles, newest first
      parameters:
        - name: category
          in: query
          description: Every category when absent.
          schema: { $ref: '#/components/schemas/ArticleCategory' }
        - { $ref: '#/components/parameters/Page' }
        - name: size
          in: query
          description: 20 when absent.
          schema: { type: integer, minimum: 1, maximum: 50 }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ArticlePage' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /v1/articles/{id}:
    get:
      operationId: getArticle
      tags: [content]
      summary: Read a published article
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Article' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /v1/wanted-notices:
    get:
      operationId: listWantedNotices
      tags: [content]
      summary: List active wanted notices, newest first
      parameters:
        - name: kind
          in: query
          description: Both kinds when absent.
          schema: { $ref: '#/components/schemas/NoticeKind' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/WantedNotice' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /v1/wanted-notices/{id}:
    get:
      operationId: getWantedNotice
      tags: [content]
      summary: Read an active wanted notice
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WantedNotice' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /v1/media-contacts:
    get:
      operationId: listMediaContacts
      tags: [content]
      summary: List media contacts
      parameters:
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/MediaContact' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /v1/faq:
    get:
      operationId: listFaqItems
      tags: [content]
      summary: List FAQ entries
      parameters:
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/FaqItem' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /v1/units:
    get:
      operationId: listPoliceUnits
      tags: [content]
      summary: List police units
      parameters:
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/PoliceUnit' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /v1/live-views:
    get:
      operationId: listLiveViews
      tags: [content]
      summary: List live views
      parameters:
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/LiveView' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /v1/emergency-numbers:
    get:
      operationId: listEmergencyNumbers
      tags: [content]
      summary: List emergency numbers
      parameters:
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/EmergencyNumber' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /v1/files/{name}:
    get:
      operationId: getFile
      tags: [content]
      summary: Read a file that published content refers to
      parameters:
        - { $ref: '#/components/parameters/Name' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: The file.
          content:
            '*/*':
              schema: { type: string, format: binary }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/sessions:
    post:
      operationId: createSession
      tags: [staff]
      summary: Sign in
      description: A wrong email and a wrong password give the same 401.
      parameters:
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/me:
    get:
      operationId: getCurrentAccount
      tags: [staff]
      summary: Read the signed-in account
      x-roles: [editor, triage, internal_affairs, admin]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffAccount' }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/articles:
    get:
      operationId: listStaffArticles
      tags: [staff]
      summary: List article records
      description: With `q`, `total` counts at most 10,000 records from the start of the page; later pages reach the rest.
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/StaffPageSize' }
        - { $ref: '#/components/parameters/Search' }
        - name: category
          in: query
          schema: { $ref: '#/components/schemas/ArticleCategory' }
        - name: status
          in: query
          schema:
            type: string
            enum: [draft, published]
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, total]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/StaffArticle' }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createStaffArticle
      tags: [staff]
      summary: Create the article
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ArticleInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffArticle' }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/articles/{id}:
    get:
      operationId: getStaffArticle
      tags: [staff]
      summary: Read the article
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffArticle' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: replaceStaffArticle
      tags: [staff]
      summary: Replace the article
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ArticleInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffArticle' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteStaffArticle
      tags: [staff]
      summary: Delete the article
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/wanted-notices:
    get:
      operationId: listStaffWantedNotices
      tags: [staff]
      summary: List wanted notice records
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/StaffPageSize' }
        - { $ref: '#/components/parameters/Search' }
        - name: kind
          in: query
          schema: { $ref: '#/components/schemas/NoticeKind' }
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/NoticeStatus' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, total]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/StaffWantedNotice' }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createStaffWantedNotice
      tags: [staff]
      summary: Create the wanted notice
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WantedNoticeInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffWantedNotice' }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/wanted-notices/{id}:
    get:
      operationId: getStaffWantedNotice
      tags: [staff]
      summary: Read the wanted notice
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffWantedNotice' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: replaceStaffWantedNotice
      tags: [staff]
      summary: Replace the wanted notice
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WantedNoticeInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffWantedNotice' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteStaffWantedNotice
      tags: [staff]
      summary: Delete the wanted notice
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/faq:
    get:
      operationId: listStaffFaqItems
      tags: [staff]
      summary: List FAQ entry records
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/StaffPageSize' }
        - { $ref: '#/components/parameters/Search' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, total]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/StaffFaqItem' }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createStaffFaqItem
      tags: [staff]
      summary: Create the FAQ entry
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FaqItemInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffFaqItem' }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/faq/{id}:
    get:
      operationId: getStaffFaqItem
      tags: [staff]
      summary: Read the FAQ entry
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffFaqItem' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: replaceStaffFaqItem
      tags: [staff]
      summary: Replace the FAQ entry
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FaqItemInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffFaqItem' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteStaffFaqItem
      tags: [staff]
      summary: Delete the FAQ entry
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/units:
    get:
      operationId: listStaffPoliceUnits
      tags: [staff]
      summary: List police unit records
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/StaffPageSize' }
        - { $ref: '#/components/parameters/Search' }
        - name: type
          in: query
          schema: { $ref: '#/components/schemas/UnitType' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, total]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/StaffPoliceUnit' }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createStaffPoliceUnit
      tags: [staff]
      summary: Create the police unit
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PoliceUnitInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffPoliceUnit' }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/units/{id}:
    get:
      operationId: getStaffPoliceUnit
      tags: [staff]
      summary: Read the police unit
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffPoliceUnit' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: replaceStaffPoliceUnit
      tags: [staff]
      summary: Replace the police unit
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PoliceUnitInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffPoliceUnit' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteStaffPoliceUnit
      tags: [staff]
      summary: Delete the police unit
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/media-contacts:
    get:
      operationId: listStaffMediaContacts
      tags: [staff]
      summary: List media contact records
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/StaffPageSize' }
        - { $ref: '#/components/parameters/Search' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, total]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/StaffMediaContact' }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createStaffMediaContact
      tags: [staff]
      summary: Create the media contact
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MediaContactInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffMediaContact' }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/media-contacts/{id}:
    get:
      operationId: getStaffMediaContact
      tags: [staff]
      summary: Read the media contact
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffMediaContact' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: replaceStaffMediaContact
      tags: [staff]
      summary: Replace the media contact
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MediaContactInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffMediaContact' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteStaffMediaContact
      tags: [staff]
      summary: Delete the media contact
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/live-views:
    get:
      operationId: listStaffLiveViews
      tags: [staff]
      summary: List live view records
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/StaffPageSize' }
        - { $ref: '#/components/parameters/Search' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, total]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/StaffLiveView' }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createStaffLiveView
      tags: [staff]
      summary: Create the live view
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LiveViewInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffLiveView' }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/live-views/{id}:
    get:
      operationId: getStaffLiveView
      tags: [staff]
      summary: Read the live view
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffLiveView' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: replaceStaffLiveView
      tags: [staff]
      summary: Replace the live view
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LiveViewInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffLiveView' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteStaffLiveView
      tags: [staff]
      summary: Delete the live view
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/emergency-numbers:
    get:
      operationId: listStaffEmergencyNumbers
      tags: [staff]
      summary: List emergency number records
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/StaffPageSize' }
        - { $ref: '#/components/parameters/Search' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, total]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/StaffEmergencyNumber' }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createStaffEmergencyNumber
      tags: [staff]
      summary: Create the emergency number
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmergencyNumberInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffEmergencyNumber' }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/emergency-numbers/{id}:
    get:
      operationId: getStaffEmergencyNumber
      tags: [staff]
      summary: Read the emergency number
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffEmergencyNumber' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: replaceStaffEmergencyNumber
      tags: [staff]
      summary: Replace the emergency number
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmergencyNumberInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffEmergencyNumber' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteStaffEmergencyNumber
      tags: [staff]
      summary: Delete the emergency number
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/service-groups:
    get:
      operationId: listStaffServiceGroups
      tags: [staff]
      summary: List service group records
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/StaffPageSize' }
        - { $ref: '#/components/parameters/Search' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, total]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/StaffServiceGroup' }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createStaffServiceGroup
      tags: [staff]
      summary: Create the service group
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ServiceGroupInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffServiceGroup' }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/service-groups/{id}:
    get:
      operationId: getStaffServiceGroup
      tags: [staff]
      summary: Read the service group
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffServiceGroup' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: replaceStaffServiceGroup
      tags: [staff]
      summary: Replace the service group
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ServiceGroupInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffServiceGroup' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteStaffServiceGroup
      tags: [staff]
      summary: Delete the service group
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/services:
    get:
      operationId: listStaffServices
      tags: [staff]
      summary: List service records
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/StaffPageSize' }
        - { $ref: '#/components/parameters/Search' }
        - name: group_id
          in: query
          schema: { type: string }
        - name: kind
          in: query
          schema: { $ref: '#/components/schemas/ServiceKind' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, total]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/StaffService' }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createStaffService
      tags: [staff]
      summary: Create the service
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ServiceInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffService' }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/services/{id}:
    get:
      operationId: getStaffService
      tags: [staff]
      summary: Read the service
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffService' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: replaceStaffService
      tags: [staff]
      summary: Replace the service
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ServiceInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffService' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteStaffService
      tags: [staff]
      summary: Hide the service
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '204': { description: Hidden. }
        default: { $ref: '#/components/responses/Error' }
      description: Sets `status` to `hidden`. A service is never deleted, because drafts and reports refer to its versions.
  /v1/staff/files:
    post:
      operationId: uploadFile
      tags: [staff]
      summary: Upload an image or an attachment
      description: JPEG or PNG up to 10 MB, or a PDF or Office document up to 25 MB.
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: Stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoredFile' }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/files/{name}:
    get:
      operationId: getStaffFile
      tags: [staff]
      summary: Read an uploaded file, published or not
      x-roles: [editor]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Name' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: The file.
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/reports:
    get:
      operationId: listStaffReports
      tags: [staff]
      summary: List the reports in the caller's inboxes, newest first
      description: '`q` is a reference, its six digits, or the beginnings of words in the text, place and answers. `total` counts at most 100,000 reports from the start of the page, or 1,000 with `q`; later pages reach the rest.'
      x-roles: [triage, internal_affairs]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/StaffPageSize' }
        - { $ref: '#/components/parameters/Search' }
        - name: kind
          in: query
          schema: { $ref: '#/components/schemas/ReportKind' }
        - name: review_status
          in: query
          schema: { $ref: '#/components/schemas/ReviewStatus' }
        - name: inbox
          in: query
          schema: { $ref: '#/components/schemas/Inbox' }
        - name: assigned_to_me
          in: query
          schema: { type: boolean }
        - name: from
          in: query
          description: First day of receipt, in `TIME_ZONE`.
          schema: { type: string, format: date }
        - name: to
          in: query
          description: Last day of receipt, in `TIME_ZONE`.
          schema: { type: string, format: date }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, total]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/StaffReportSummary' }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/reports/{reference}:
    get:
      operationId: getStaffReport
      tags: [staff]
      summary: Open a report
      description: Records an audit event. A report outside the caller's inboxes is 404.
      x-roles: [triage, internal_affairs]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Reference' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffReport' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateStaffReport
      tags: [staff]
      summary: Change the status, the assignment or the inbox
      description: A body with none of the three properties gives 422 `empty_patch`.
      x-roles: [triage, internal_affairs]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Reference' }
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffReportSummary' }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/reports/{reference}/messages:
    post:
      operationId: createStaffMessage
      tags: [staff]
      summary: Write to the citizen
      description: A known `id` stores nothing and gives the first reply again, or 409 `message_conflict` for another text or author.
      x-roles: [triage, internal_affairs]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Reference' }
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaffTextInput' }
      responses:
        '201':
          description: Stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffMessage' }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/reports/{reference}/notes:
    post:
      operationId: createStaffNote
      tags: [staff]
      summary: Add an internal note
      description: A known `id` stores nothing and gives the first reply again, or 409 `message_conflict` for another text or author.
      x-roles: [triage, internal_affairs]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Reference' }
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaffTextInput' }
      responses:
        '201':
          description: Stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffNote' }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/reports/{reference}/photos/{index}:
    get:
      operationId: getStaffReportPhoto
      tags: [staff]
      summary: Open a report's photo
      description: Records an audit event.
      x-roles: [triage, internal_affairs]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Reference' }
        - name: index
          in: path
          required: true
          schema: { type: integer, minimum: 0 }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: The file.
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/accounts:
    get:
      operationId: listStaffAccounts
      tags: [staff]
      summary: List account records
      x-roles: [admin]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/StaffPageSize' }
        - { $ref: '#/components/parameters/Search' }
        - name: role
          in: query
          schema: { $ref: '#/components/schemas/Role' }
        - name: disabled
          in: query
          schema: { type: boolean }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, total]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/StaffAccount' }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createStaffAccount
      tags: [staff]
      summary: Create the account
      x-roles: [admin]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffAccount' }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/accounts/{id}:
    get:
      operationId: getStaffAccount
      tags: [staff]
      summary: Read the account
      x-roles: [admin]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffAccount' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: replaceStaffAccount
      tags: [staff]
      summary: Replace the account
      x-roles: [admin]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffAccount' }
        default: { $ref: '#/components/responses/Error' }
      description: 409 `last_admin` when no enabled admin would remain. Accounts are disabled, never deleted, because the audit log refers to them.
  /v1/staff/audit-events:
    get:
      operationId: listAuditEvents
      tags: [staff]
      summary: List audit events, newest first
      description: Events about internal affairs reports are left out unless the caller also has that role. `total` counts at most 10,000 events from the start of the page; later pages reach the rest.
      x-roles: [admin]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Page' }
        - { $ref: '#/components/parameters/StaffPageSize' }
        - name: resource
          in: query
          schema: { type: string }
        - name: account_email
          in: query
          schema: { type: string }
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, total]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/AuditEvent' }
                  total: { type: integer }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/datasets:
    get:
      operationId: listDatasets
      tags: [staff]
      summary: List the datasets
      x-roles: [admin]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Script' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Dataset' }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/datasets/{name}/imports:
    post:
      operationId: importDataset
      tags: [staff]
      summary: Import a CSV file
      description: The body is the file itself; multipart gives 400 `raw_body_required`. 409 `too_many_removals` when `replace` would remove over 10% of the rows without `force`.
      x-roles: [admin]
      security:
        - staffToken: []
      parameters:
        - { $ref: '#/components/parameters/Name' }
        - name: replace
          in: query
          description: Removes the rows that the file lacks.
          schema: { type: boolean }
        - name: force
          in: query
          description: Allows `replace` to remove over 10% of the rows.
          schema: { type: boolean }
        - name: encoding
          in: query
          description: For example `windows-1250`; UTF-8 or UTF-16 when absent.
          schema: { type: string }
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          text/csv:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportResult' }
        '422':
          description: The file is invalid; nothing changed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportError' }
        default: { $ref: '#/components/responses/Error' }
  /v1/staff/violations/{ref}/photo:
    put:
      operationId: replaceViolationPhoto
      tags: [staff]
      summary: Set a violation's photo
      description: The body is the image itself; multipart gives 400 `raw_body_required`.
      x-roles: [admin]
      security:
        - staffToken: []
      parameters:
        - name: ref
          in: path
          required: true
          schema: { type: string }
        - { $ref: '#/components/parameters/Script' }
      requestBody:
        required: true
        content:
          image/jpeg:
            schema: { type: string, format: binary }
          image/png:
            schema: { type: string, format: binary }
      responses:
        '204': { description: Stored unchanged. }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    staffToken: { type: http, scheme: bearer, bearerFormat: JWT }
    localId: { type: http, scheme: bearer, description: The report's `local_id`. }
  parameters:
    Script:
      name: script
      in: query
      description: Script of Serbian text; `cyrillic` when absent.
      schema:
        type: string
        enum: [cyrillic, latin]
    InstallId:
      name: X-Install-Id
      in: header
      required: true
      description: Used for rate limiting only; never stored.
      schema: { type: string, format: uuid }
    Id:
      name: id
      in: path
      required: true
      schema: { type: string }
    Name:
      name: name
      in: path
      required: true
      schema: { type: string }
    Reference:
      name: reference
      in: path
      required: true
      schema: { type: string }
    Page:
      name: page
      in: query
      description: Starts at 1.
      schema: { type: integer, minimum: 1 }
    StaffPageSize:
      name: size
      in: query
      description: 25 when absent.
      schema: { type: integer, minimum: 1, maximum: 500 }
    Search:
      name: q
      in: query
      description: Text in either script, with or without diacritics.
      schema: { type: string, maxLength: 200 }
  responses:
    Error:
      description: 400 malformed input, 401 no valid token, 403 wrong role, 404 not found, 409 conflict, 413 too large, 422 invalid values, 429 rate limited (with `Retry-After`), 5xx server failure.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    NotModified: { description: '`If-None-Match` names the current `ETag`.' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          {
            type: string,
            description: 'Stable machine-readable code, for example `not_found`, `validation_failed`, `rate_limited`, `dataset_not_imported`, `stale_revision`.',
          }
        message: { type: string, description: In the caller's language. }
        fields:
          type: object
          description: Maps a property path, such as `contact.phone`, `answers.doc_number` or `config.fields.2.pattern`, to its message.
          additionalProperties: { type: string }
    Health:
      type: object
      required: [status]
      properties:
        status:
          type: string
          enum: [ok]
    LocalizedText:
      type: object
      description: Staff-written text. `sr` is Serbian Cyrillic; Latin is derived from it.
      required: [sr]
      properties:
        sr: { type: string }
        en: { type: string }
    ResourceId: { type: string, pattern: '^[a-z0-9][a-z0-9_-]{0,63}$' }
    DocumentType:
      type: string
      enum: [id_card, passport, driving_licence, vehicle_registration]
    ViolationCheckRequest:
      type: object
      required: [ref, plate]
      properties:
        ref: { type: string, description: 6 to 20 of A-Z and 0-9 after normalization. }
        plate: { type: string, description: 2 to 15 Latin letters and digits after normalization. }
    Violation:
      type: object
      required: [ref, plate, occurred_at, location_text, speed_kmh, limit_kmh, photo_url]
      properties:
        ref: { type: string }
        plate: { type: string, description: As written in the dataset. }
        occurred_at: { type: string, format: date-time }
        location_text: { type: string }
        speed_kmh: { type: integer }
        limit_kmh: { type: integer }
        photo_url: { type: string, description: Signed; valid for 10 minutes., nullable: true }
        fine_amount: { type: number, nullable: true }
        penalty_points: { type: integer, nullable: true }
    DocumentCheckRequest:
      type: object
      required: [doc_type, doc_number]
      properties:
        doc_type: { $ref: '#/components/schemas/DocumentType' }
        doc_number: { type: string, description: 5 to 15 of A-Z and 0-9 after normalization. }
    DocumentCheckResult:
      type: object
      required: [doc_type, doc_number, invalid, invalid_since, list_updated_at]
      properties:
        doc_type: { $ref: '#/components/schemas/DocumentType' }
        doc_number: { type: string }
        invalid: { type: boolean }
        invalid_since: { type: string, format: date, nullable: true }
        list_updated_at: { type: string, format: date-time }
    ReportKind:
      type: string
      enum: [crime, corruption, feedback, service]
    ReportSubkind:
      type: string
      enum: [officer_conduct, procurement, other, praise, complaint]
    ReviewStatus:
      type: string
      enum: [received, in_review, closed]
    Inbox:
      type: string
      enum: [triage, internal_affairs]
    Contact:
      type: object
      properties:
        name: { type: string, maxLength: 120, nullable: true }
        phone: { type: string, nullable: true }
        email: { type: string, maxLength: 254, nullable: true }
    Answers:
      type: object
      description: 'Maps a field name to its value: a boolean for `switch`, `YYYY-MM-DD` for `date`, a string or number for `number`, otherwise a string.'
      additionalProperties:
        oneOf:
          - { type: string }
          - { type: number }
          - { type: boolean }
    ReportSubmission:
      type: object
      required: [local_id, kind]
      properties:
        local_id:
          {
            type: string,
            format: uuid,
            description: 'Random UUID v4: the idempotency key, and the secret that reads the report status.',
          }
        kind: { $ref: '#/components/schemas/ReportKind' }
        subkind:
          nullable: true
          allOf:
            - { $ref: '#/components/schemas/ReportSubkind' }
        text:
          {
            type: string,
            description: '20 to 4000 code points for `crime` and `corruption`, 10 to 2000 for `feedback`, unused for `service`.',
          }
        place_text: { type: string, maxLength: 300, nullable: true }
        lat: { type: number, minimum: -90, maximum: 90, nullable: true }
        lon: { type: number, minimum: -180, maximum: 180, nullable: true }
        event_at: { type: string, format: date-time, nullable: true }
        created_at:
          {
            type: string,
            format: date-time,
            description: When the citizen wrote the report.,
            nullable: true,
          }
        linked_notice_id: { type: string, nullable: true }
        unit_id: { type: string, nullable: true }
        contact:
          nullable: true
          allOf:
            - { $ref: '#/components/schemas/Contact' }
        service_id: { type: string }
        service_version: { type: integer }
        answers: { $ref: '#/components/schemas/Answers' }
    ReportReceipt:
      type: object
      required: [reference]
      properties:
        reference: { type: string, pattern: '^R-\d{4}-\d{6}$' }
    StatusChange:
      type: object
      required: [status, changed_at]
      properties:
        status: { $ref: '#/components/schemas/ReviewStatus' }
        changed_at: { type: string, format: date-time }
    ReportMessage:
      type: object
      required: [id, author, text, created_at]
      properties:
        id: { type: string, format: uuid }
        author:
          type: string
          enum: [police, citizen]
        text: { type: string }
        created_at: { type: string, format: date-time }
    ReportStatus:
      type: object
      required: [reference, review_status, status_history, messages]
      properties:
        reference: { type: string }
        review_status: { $ref: '#/components/schemas/ReviewStatus' }
        status_history:
          type: array
          items: { $ref: '#/components/schemas/StatusChange' }
        messages:
          type: array
          items: { $ref: '#/components/schemas/ReportMessage' }
    MessageInput:
      type: object
      required: [id, text]
      properties:
        id: { type: string, format: uuid, description: Idempotency key. }
        text: { type: string, minLength: 1, maxLength: 2000 }
    FieldType:
      type: string
      enum: [text, multiline, identifier, number, date, select, switch, phone, email]
    FieldCondition:
      type: object
      description: Names an earlier `select` or `switch` field, and the value that makes this field visible.
      required: [field, equals]
      properties:
        field: { type: string }
        equals:
          oneOf:
            - { type: string }
            - { type: boolean }
    ScreenName:
      type: string
      enum:
        [
          violation_check,
          document_check,
          crime_report,
          corruption_report,
          feedback,
          my_reports,
          articles,
          media_contacts,
          wanted_notices,
          faq,
          live_view,
          units,
          emergency,
          sms_services,
        ]
    ServiceLayout:
      type: string
      enum: [tile, card, row]
    ScreenConfig:
      type: object
      description: '`params` holds `category` for `articles`, `kind` for `wanted_notices` and `type` for `units`.'
      required: [screen]
      properties:
        screen: { $ref: '#/components/schemas/ScreenName' }
        params:
          type: object
          additionalProperties: { type: string }
    LinkConfig:
      type: object
      required: [url]
      properties:
        url: { type: string, description: HTTPS only. }
    Field:
      type: object
      required: [name, type, label]
      properties:
        name: { type: string, pattern: '^[a-z][a-z0-9_]{0,39}$' }
        type: { $ref: '#/components/schemas/FieldType' }
        label: { type: string }
        hint: { type: string }
        required: { type: boolean }
        min_length: { type: integer }
        max_length: { type: integer }
        pattern:
          {
            type: string,
            description: Matches the whole value; only syntax that Go and JavaScript share.,
          }
        options:
          type: array
          items:
            type: object
            required: [value, label]
            properties:
              value: { type: string }
              label: { type: string }
          maxItems: 200
        visible_when: { $ref: '#/components/schemas/FieldCondition' }
    SmsConfig:
      type: object
      description: A service without `param_hint` takes no parameter.
      required: [keyword, short_number]
      properties:
        keyword: { type: string }
        short_number: { type: string }
        param_hint: { type: string }
        param_regex: { type: string }
        note_text: { type: string }
    LookupConfig:
      type: object
      required: [fields, result_fields]
      properties:
        fields:
          type: array
          items: { $ref: '#/components/schemas/Field' }
          maxItems: 40
        result_fields:
          type: array
          items:
            type: object
            required: [name, label]
            properties:
              name: { type: string }
              label: { type: string }
        not_found_text: { type: string }
    FormConfig:
      type: object
      required: [fields]
      properties:
        fields:
          type: array
          items: { $ref: '#/components/schemas/Field' }
          maxItems: 40
        intro_text: { type: string }
    PageConfig:
      type: object
      required: [body_html]
      properties:
        body_html: { type: string }
    ServiceKind:
      type: string
      enum: [screen, sms, lookup, form, page, link]
    ServiceBase:
      type: object
      required:
        [
          id,
          group_id,
          title,
          description,
          icon,
          color,
          layout,
          sort,
          status,
          status_message,
          min_app_version,
          version,
        ]
      properties:
        id: { type: string }
        group_id: { type: string }
        title: { type: string }
        description: { type: string, nullable: true }
        icon: { type: string, description: An Ionicons name. }
        color:
          { type: string, description: '`primary`, `danger`, `success`, `warning` or `violet`.' }
        layout: { $ref: '#/components/schemas/ServiceLayout' }
        sort: { type: integer }
        status:
          type: string
          enum: [active, paused]
        status_message: { type: string, nullable: true }
        min_app_version: { type: string, nullable: true }
        version: { type: integer }
    ScreenService:
      allOf:
        - { $ref: '#/components/schemas/ServiceBase' }
        - type: object
          required: [kind, config]
          properties:
            kind:
              type: string
              enum: [screen]
            config: { $ref: '#/components/schemas/ScreenConfig' }
    SmsService:
      allOf:
        - { $ref: '#/components/schemas/ServiceBase' }
        - type: object
          required: [kind, config]
          properties:
            kind:
              type: string
              enum: [sms]
            config: { $ref: '#/components/schemas/SmsConfig' }
    LookupService:
      allOf:
        - { $ref: '#/components/schemas/ServiceBase' }
        - type: object
          required: [kind, config]
          properties:
            kind:
              type: string
              enum: [lookup]
            config: { $ref: '#/components/schemas/LookupConfig' }
    FormService:
      allOf:
        - { $ref: '#/components/schemas/ServiceBase' }
        - type: object
          required: [kind, config]
          properties:
            kind:
              type: string
              enum: [form]
            config: { $ref: '#/components/schemas/FormConfig' }
    PageService:
      allOf:
        - { $ref: '#/components/schemas/ServiceBase' }
        - type: object
          required: [kind, config]
          properties:
            kind:
              type: string
              enum: [page]
            config: { $ref: '#/components/schemas/PageConfig' }
    LinkService:
      allOf:
        - { $ref: '#/components/schemas/ServiceBase' }
        - type: object
          required: [kind, config]
          properties:
            kind:
              type: string
              enum: [link]
            config: { $ref: '#/components/schemas/LinkConfig' }
    Service:
      description: A later server may add kinds, screens and field types; a client must tolerate them.
      oneOf:
        - { $ref: '#/components/schemas/ScreenService' }
        - { $ref: '#/components/schemas/SmsService' }
        - { $ref: '#/components/schemas/LookupService' }
        - { $ref: '#/components/schemas/FormService' }
        - { $ref: '#/components/schemas/PageService' }
        - { $ref: '#/components/schemas/LinkService' }
    ServiceGroup:
      type: object
      required: [id, title, services]
      properties:
        id: { type: string }
        title: { type: string }
        services:
          type: array
          items: { $ref: '#/components/schemas/Service' }
    Registry:
      type: object
      required: [groups]
      properties:
        groups:
          type: array
          items: { $ref: '#/components/schemas/ServiceGroup' }
    LookupRequest:
      type: object
      required: [answers]
      properties:
        answers: { $ref: '#/components/schemas/Answers' }
    LabeledValue:
      type: object
      required: [label, value]
      properties:
        label: { type: string }
        value: { type: string }
    LookupResult:
      type: object
      required: [result_values, list_updated_at]
      properties:
        result_values:
          type: array
          items: { $ref: '#/components/schemas/LabeledValue' }
        list_updated_at: { type: string, format: date-time }
    SmsServiceSummary:
      type: object
      required: [id, title, keyword, short_number, param_hint, param_regex, note_text]
      properties:
        id: { type: string }
        title: { type: string }
        keyword: { type: string }
        short_number: { type: string }
        param_hint: { type: string, nullable: true }
        param_regex: { type: string, nullable: true }
        note_text: { type: string, nullable: true }
    ArticleCategory:
      type: string
      enum: [news, press_release, announcement, service_info, competition]
    Article:
      type: object
      required:
        [
          id,
          category,
          title,
          body_html,
          thumbnail_url,
          image_urls,
          attachments,
          published_at,
          updated_at,
        ]
      properties:
        id: { type: string }
        category: { $ref: '#/components/schemas/ArticleCategory' }
        title: { type: string }
        body_html: { type: string }
        thumbnail_url: { type: string, nullable: true }
        image_urls:
          type: array
          items: { type: string }
        attachments:
          type: array
          items:
            type: object
            required: [name, url]
            properties:
              name: { type: string }
              url: { type: string }
        published_at: { type: string, format: date-time }
        updated_at: { type: string, format: date-time }
    ArticlePage:
      type: object
      required: [items, has_more]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Article' }
        has_more: { type: boolean }
    NoticeKind:
      type: string
      enum: [missing, international]
    NoticeStatus:
      type: string
      enum: [active, resolved]
    WantedNotice:
      type: object
      required:
        [
          id,
          kind,
          full_name,
          birth_year,
          photo_url,
          thumbnail_url,
          description,
          last_seen_text,
          issued_at,
          status,
        ]
      properties:
        id: { type: string }
        kind: { $ref: '#/components/schemas/NoticeKind' }
        full_name: { type: string }
        birth_year: { type: integer, nullable: true }
        photo_url: { type: string, nullable: true }
        thumbnail_url: { type: string, nullable: true }
        description: { type: string }
        last_seen_text: { type: string, nullable: true }
        issued_at: { type: string, format: date }
        status: { $ref: '#/components/schemas/NoticeStatus' }
    MediaContact:
      type: object
      required: [id, role, person_title, phone, email, sort]
      properties:
        id: { type: string }
        role: { type: string }
        person_title: { type: string }
        phone: { type: string }
        email: { type: string }
        sort: { type: integer }
    FaqItem:
      type: object
      required: [id, topic, question, answer_html, sort]
      properties:
        id: { type: string }
        topic: { type: string }
        question: { type: string }
        answer_html: { type: string }
        sort: { type: integer }
    UnitType:
      type: string
      enum: [directorate, station]
    PoliceUnit:
      type: object
      required: [id, type, name, address, lat, lon, phone, parent_id, hours]
      properties:
        id: { type: string }
        type: { $ref: '#/components/schemas/UnitType' }
        name: { type: string }
        address: { type: string }
        lat: { type: number }
        lon: { type: number }
        phone: { type: string }
        parent_id: { type: string, nullable: true }
        hours: { type: string, nullable: true }
    LiveViewKind:
      type: string
      enum: [hls, jpeg_refresh]
    LiveView:
      type: object
      required: [id, title, stream_url, kind, refresh_s]
      properties:
        id: { type: string }
        title: { type: string }
        stream_url: { type: string }
        kind: { $ref: '#/components/schemas/LiveViewKind' }
        refresh_s: { type: integer }
    EmergencyNumber:
      type: object
      required: [id, label, number, icon, color, sort]
      properties:
        id: { type: string }
        label: { type: string }
        number: { type: string }
        icon: { type: string }
        color: { type: string }
        sort: { type: integer }
    Role:
      type: string
      enum: [editor, triage, internal_affairs, admin]
    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string }
        password: { type: string }
    Session:
      type: object
      required: [token, account]
      properties:
        token: { type: string }
        account: { $ref: '#/components/schemas/StaffAccount' }
    Revised:
      type: object
      required: [id, revision, updated_at]
      properties:
        id: { type: string }
        revision: { type: integer }
        updated_at: { type: string, format: date-time }
    AccountInput:
      type: object
      required: [email, roles]
      properties:
        email: { type: string }
        roles:
          type: array
          items: { $ref: '#/components/schemas/Role' }
          minItems: 1
        disabled: { type: boolean }
        password:
          {
            type: string,
            writeOnly: true,
            description: At least 12 characters and at most 72 bytes. Required on create; omit it on replace to keep the current one.,
          }
        revision: { type: integer, description: Required on replace. }
    StaffAccount:
      allOf:
        - { $ref: '#/components/schemas/Revised' }
        - type: object
          required: [email, roles, disabled]
          properties:
            email: { type: string }
            roles:
              type: array
              items: { $ref: '#/components/schemas/Role' }
            disabled: { type: boolean }
    FieldInput:
      type: object
      required: [name, type, label]
      properties:
        name: { type: string, pattern: '^[a-z][a-z0-9_]{0,39}$' }
        type: { $ref: '#/components/schemas/FieldType' }
        label: { $ref: '#/components/schemas/LocalizedText' }
        hint: { $ref: '#/components/schemas/LocalizedText' }
        required: { type: boolean }
        min_length: { type: integer }
        max_length: { type: integer }
        pattern:
          {
            type: string,
            description: Matches the whole value; only syntax that Go and JavaScript share.,
          }
        options:
          type: array
          items:
            type: object
            required: [value, label]
            properties:
              value: { type: string }
              label: { $ref: '#/components/schemas/LocalizedText' }
          maxItems: 200
        visible_when: { $ref: '#/components/schemas/FieldCondition' }
    SmsConfigInput:
      type: object
      description: A service without `param_hint` takes no parameter.
      required: [keyword, short_number]
      properties:
        keyword: { type: string }
        short_number: { type: string }
        param_hint: { $ref: '#/components/schemas/LocalizedText' }
        param_regex: { type: string }
        note_text: { $ref: '#/components/schemas/LocalizedText' }
    LookupConfigInput:
      type: object
      required: [fields, result_fields]
      properties:
        fields:
          type: array
          items: { $ref: '#/components/schemas/FieldInput' }
          maxItems: 40
        result_fields:
          type: array
          items:
            type: object
            required: [name, label]
            properties:
              name: { type: string }
              label: { $ref: '#/components/schemas/LocalizedText' }
        not_found_text: { $ref: '#/components/schemas/LocalizedText' }
    FormConfigInput:
      type: object
      required: [fields]
      properties:
        fields:
          type: array
          items: { $ref: '#/components/schemas/FieldInput' }
          maxItems: 40
        intro_text: { $ref: '#/components/schemas/LocalizedText' }
    PageConfigInput:
      type: object
      required: [body_html]
      properties:
        body_html: { $ref: '#/components/schemas/LocalizedText' }
    ArticleInput:
      type: object
      required: [category, status, title, body_html]
      properties:
        id: { $ref: '#/components/schemas/ResourceId' }
        revision: { type: integer, description: Required on replace. }
        category: { $ref: '#/components/schemas/ArticleCategory' }
        status:
          type: string
          enum: [draft, published]
        title: { $ref: '#/components/schemas/LocalizedText' }
        body_html: { $ref: '#/components/schemas/LocalizedText' }
        image_urls:
          type: array
          items: { type: string }
          maxItems: 20
          description: URLs returned by `POST /v1/staff/files`. The first image gives the thumbnail.
        attachments:
          type: array
          items:
            type: object
            required: [name, url]
            properties:
              name: { $ref: '#/components/schemas/LocalizedText' }
              url: { type: string }
          maxItems: 20
        published_at:
          {
            type: string,
            format: date-time,
            description: Set by the server at first publication when absent. Not served before this time.,
            nullable: true,
          }
    WantedNoticeInput:
      type: object
      required: [kind, status, full_name, description, issued_at]
      properties:
        id: { $ref: '#/components/schemas/ResourceId' }
        revision: { type: integer, description: Required on replace. }
        kind: { $ref: '#/components/schemas/NoticeKind' }
        status: { $ref: '#/components/schemas/NoticeStatus' }
        full_name: { $ref: '#/components/schemas/LocalizedText' }
        birth_year: { type: integer, nullable: true }
        photo_url: { type: string, nullable: true }
        description: { $ref: '#/components/schemas/LocalizedText' }
        last_seen_text:
          nullable: true
          allOf:
            - { $ref: '#/components/schemas/LocalizedText' }
        issued_at: { type: string, format: date }
    FaqItemInput:
      type: object
      required: [topic, question, answer_html]
      properties:
        id: { $ref: '#/components/schemas/ResourceId' }
        revision: { type: integer, description: Required on replace. }
        topic: { $ref: '#/components/schemas/LocalizedText' }
        question: { $ref: '#/components/schemas/LocalizedText' }
        answer_html: { $ref: '#/components/schemas/LocalizedText' }
        sort: { type: integer }
    PoliceUnitInput:
      type: object
      required: [type, name, address, lat, lon, phone]
      properties:
        id: { $ref: '#/components/schemas/ResourceId' }
        revision: { type: integer, description: Required on replace. }
        type: { $ref: '#/components/schemas/UnitType' }
        name: { $ref: '#/components/schemas/LocalizedText' }
        address: { $ref: '#/components/schemas/LocalizedText' }
        lat: { type: number }
        lon: { type: number }
        phone: { type: string }
        parent_id: { type: string, nullable: true }
        hours:
          nullable: true
          allOf:
            - { $ref: '#/components/schemas/LocalizedText' }
    MediaContactInput:
      type: object
      description: Needs a phone or an email.
      required: [role, person_title]
      properties:
        id: { $ref: '#/components/schemas/ResourceId' }
        revision: { type: integer, description: Required on replace. }
        role: { $ref: '#/components/schemas/LocalizedText' }
        person_title: { $ref: '#/components/schemas/LocalizedText' }
        phone: { type: string }
        email: { type: string }
        sort: { type: integer }
    LiveViewInput:
      type: object
      required: [title, stream_url, kind]
      properties:
        id: { $ref: '#/components/schemas/ResourceId' }
        revision: { type: integer, description: Required on replace. }
        title: { $ref: '#/components/schemas/LocalizedText' }
        stream_url: { type: string, description: 'HTTPS, or HTTP on a loopback host.' }
        kind: { $ref: '#/components/schemas/LiveViewKind' }
        refresh_s: { type: integer, description: 2 to 3600; 10 when absent. }
        sort: { type: integer }
    EmergencyNumberInput:
      type: object
      description: The entry with the lowest `sort` is the police number.
      required: [label, number]
      properties:
        id: { $ref: '#/components/schemas/ResourceId' }
        revision: { type: integer, description: Required on replace. }
        label: { $ref: '#/components/schemas/LocalizedText' }
        number: { type: string }
        icon: { type: string }
        color: { type: string }
        sort: { type: integer }
    ServiceGroupInput:
      type: object
      required: [title]
      properties:
        id: { $ref: '#/components/schemas/ResourceId' }
        revision: { type: integer, description: Required on replace. }
        title: { $ref: '#/components/schemas/LocalizedText' }
        sort: { type: integer }
    ServiceInput:
      type: object
      description: '`kind` cannot change after creation and selects the schema of `config`.'
      required: [group_id, kind, title, config]
      properties:
        id: { $ref: '#/components/schemas/ResourceId' }
        revision: { type: integer, description: Required on replace. }
        group_id: { type: string }
        kind: { $ref: '#/components/schemas/ServiceKind' }
        title: { $ref: '#/components/schemas/LocalizedText' }
        description:
          nullable: true
          allOf:
            - { $ref: '#/components/schemas/LocalizedText' }
        icon: { type: string }
        color: { type: string }
        layout: { $ref: '#/components/schemas/ServiceLayout' }
        sort: { type: integer }
        status:
          type: string
          enum: [active, paused, hidden]
        status_message:
          nullable: true
          allOf:
            - { $ref: '#/components/schemas/LocalizedText' }
        min_app_version: { type: string, description: '`MAJOR.MINOR.PATCH`.', nullable: true }
        version: { type: integer, description: Set by the server. }
        config:
          anyOf:
            - { $ref: '#/components/schemas/ScreenConfig' }
            - { $ref: '#/components/schemas/SmsConfigInput' }
            - { $ref: '#/components/schemas/LookupConfigInput' }
            - { $ref: '#/components/schemas/FormConfigInput' }
            - { $ref: '#/components/schemas/PageConfigInput' }
            - { $ref: '#/components/schemas/LinkConfig' }
    StoredFile:
      type: object
      required: [url, thumbnail_url, content_type, size_bytes]
      properties:
        url:
          {
            type: string,
            description: '`/v1/files/{name}`. Public only while published content refers to it.',
          }
        thumbnail_url: { type: string, nullable: true }
        content_type: { type: string }
        size_bytes: { type: integer }
    AccountReference:
      type: object
      required: [id, email]
      properties:
        id: { type: string }
        email: { type: string }
    StaffReportSummary:
      type: object
      required:
        [
          reference,
          kind,
          subkind,
          inbox,
          review_status,
          excerpt,
          service_title,
          photo_count,
          awaiting_reply,
          assignee,
          received_at,
        ]
      properties:
        reference: { type: string }
        kind: { $ref: '#/components/schemas/ReportKind' }
        subkind:
          nullable: true
          allOf:
            - { $ref: '#/components/schemas/ReportSubkind' }
        inbox: { $ref: '#/components/schemas/Inbox' }
        review_status: { $ref: '#/components/schemas/ReviewStatus' }
        excerpt: { type: string, description: The first 120 characters. }
        service_title: { type: string, nullable: true }
        photo_count: { type: integer }
        awaiting_reply: { type: boolean, description: The last message is from the citizen. }
        assignee:
          nullable: true
          allOf:
            - { $ref: '#/components/schemas/AccountReference' }
        received_at: { type: string, format: date-time }
    StaffMessage:
      allOf:
        - { $ref: '#/components/schemas/ReportMessage' }
        - type: object
          required: [author_email]
          properties:
            author_email: { type: string, nullable: true }
    StaffNote:
      type: object
      required: [id, author_email, text, created_at]
      properties:
        id: { type: string, format: uuid }
        author_email: { type: string }
        text: { type: string }
        created_at: { type: string, format: date-time }
    StaffReport:
      allOf:
        - { $ref: '#/components/schemas/StaffReportSummary' }
        - type: object
          required:
            [
              text,
              place_text,
              lat,
              lon,
              event_at,
              created_at,
              contact,
              answers,
              photo_urls,
              linked_notice,
              unit,
              status_history,
              messages,
              notes,
            ]
          properties:
            text: { type: string }
            place_text: { type: string, nullable: true }
            lat: { type: number, nullable: true }
            lon: { type: number, nullable: true }
            event_at: { type: string, format: date-time, nullable: true }
            created_at: { type: string, format: date-time, nullable: true }
            contact:
              nullable: true
              allOf:
                - { $ref: '#/components/schemas/Contact' }
            answers:
              type: array
              items: { $ref: '#/components/schemas/LabeledValue' }
            photo_urls:
              type: array
              items: { type: string }
            linked_notice:
              type: object
              required: [id, full_name]
              properties:
                id: { type: string }
                full_name:
                  { type: string, description: Null when the notice was deleted., nullable: true }
              nullable: true
            unit:
              type: object
              required: [id, name]
              properties:
                id: { type: string }
                name: { type: string, description: Null when the unit was deleted., nullable: true }
              nullable: true
            status_history:
              type: array
              items: { $ref: '#/components/schemas/StatusChange' }
            messages:
              type: array
              items: { $ref: '#/components/schemas/StaffMessage' }
            notes:
              type: array
              items: { $ref: '#/components/schemas/StaffNote' }
    ReportPatch:
      type: object
      properties:
        review_status: { $ref: '#/components/schemas/ReviewStatus' }
        assigned_to_me:
          {
            type: boolean,
            description: True assigns the report to the caller; false clears the assignment.,
          }
        inbox:
          description: A move to `internal_affairs` is one way. The current inbox changes nothing.
          allOf: [{ $ref: '#/components/schemas/Inbox' }]
    StaffTextInput:
      type: object
      required: [text]
      properties:
        id: { type: string, format: uuid, description: Idempotency key. }
        text: { type: string, minLength: 1, maxLength: 2000 }
    AuditEvent:
      type: object
      required: [id, occurred_at, account_email, action, resource, resource_id]
      properties:
        id: { type: integer }
        occurred_at: { type: string, format: date-time }
        account_email: { type: string }
        action:
          type: string
          enum:
            [create, update, delete, open, open_photo, message, note, move, import, upload, sign_in]
        resource: { type: string, description: The first path segment after `/v1/staff/`. }
        resource_id: { type: string }
    Dataset:
      type: object
      required: [name, title, columns, optional_columns, row_count, updated_at, lists]
      properties:
        name: { type: string }
        title: { type: string }
        columns:
          type: array
          items: { type: string }
        optional_columns:
          type: array
          items: { type: string }
        row_count: { type: integer }
        updated_at: { type: string, format: date-time, nullable: true }
        lists:
          type: array
          items:
            type: object
            required: [doc_type, row_count, updated_at]
            properties:
              doc_type: { $ref: '#/components/schemas/DocumentType' }
              row_count: { type: integer }
              updated_at: { type: string, format: date-time, nullable: true }
          description: One entry per document type for `invalid-documents`; otherwise empty.
    ImportResult:
      type: object
      required: [row_count, added_count, updated_count, unchanged_count, removed_count]
      properties:
        row_count: { type: integer, description: Distinct rows in the file. }
        added_count: { type: integer }
        updated_count: { type: integer }
        unchanged_count: { type: integer }
        removed_count: { type: integer }
    ImportError:
      allOf:
        - { $ref: '#/components/schemas/Error' }
        - type: object
          properties:
            errors:
              type: array
              items:
                type: object
                required: [line, column, value, message]
                properties:
                  line: { type: integer }
                  column: { type: string }
                  value: { type: string }
                  message: { type: string }
              maxItems: 50
    StaffArticle:
      allOf:
        - { $ref: '#/components/schemas/ArticleInput' }
        - { $ref: '#/components/schemas/Revised' }
    StaffWantedNotice:
      allOf:
        - { $ref: '#/components/schemas/WantedNoticeInput' }
        - { $ref: '#/components/schemas/Revised' }
    StaffFaqItem:
      allOf:
        - { $ref: '#/components/schemas/FaqItemInput' }
        - { $ref: '#/components/schemas/Revised' }
    StaffPoliceUnit:
      allOf:
        - { $ref: '#/components/schemas/PoliceUnitInput' }
        - { $ref: '#/components/schemas/Revised' }
    StaffMediaContact:
      allOf:
        - { $ref: '#/components/schemas/MediaContactInput' }
        - { $ref: '#/components/schemas/Revised' }
    StaffLiveView:
      allOf:
        - { $ref: '#/components/schemas/LiveViewInput' }
        - { $ref: '#/components/schemas/Revised' }
    StaffEmergencyNumber:
      allOf:
        - { $ref: '#/components/schemas/EmergencyNumberInput' }
        - { $ref: '#/components/schemas/Revised' }
    StaffServiceGroup:
      allOf:
        - { $ref: '#/components/schemas/ServiceGroupInput' }
        - { $ref: '#/components/schemas/Revised' }
    StaffService:
      allOf:
        - { $ref: '#/components/schemas/ServiceInput' }
        - { $ref: '#/components/schemas/Revised' }
