openapi: 3.0.3
info:
  title: Haulyard API
  version: '1'
  description: Buy and sell heavy trucks, trailers and parts in Australia and New
    Zealand.
paths:
  /localities:
    get:
      operationId: list_localities
      description: Postcode and place data from GeoNames (geonames.org), CC BY 4.0,
        modified.
      parameters:
      - in: query
        name: country
        schema:
          enum:
          - AU
          - NZ
          - other
          type: string
          minLength: 1
        description: |-
          Ranks this country first among equal matches.

          * `AU` - Australia
          * `NZ` - New Zealand
          * `other` - Other countries
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        description: With `lng`, returns the nearest locality and ignores `q`.
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - name: page
        required: false
        in: query
        description: A page number within the paginated result set.
        schema:
          type: integer
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 100
        description: A postcode, town or region.
      tags:
      - localities
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLocalityList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/dealer/logo:
    delete:
      operationId: me_dealer_logo_destroy
      tags:
      - me
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/listings/{listing_id}/photo-order:
    put:
      operationId: me_listings_photo_order_update
      description: Reorder a listing's photos. The first processed photo is the cover.
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhotoOrderRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/notifications:
    get:
      operationId: me_notifications_list
      parameters:
      - name: page
        required: false
        in: query
        description: A page number within the paginated result set.
        schema:
          type: integer
      tags:
      - me
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/notifications/mark-read:
    post:
      operationId: me_notifications_mark_read_create
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkNotificationsReadRequest'
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/notifications/unread-count:
    get:
      operationId: me_notifications_unread_count_retrieve
      tags:
      - me
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadNotificationCount'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /media/{media_id}:
    get:
      operationId: media_retrieve
      parameters:
      - in: path
        name: media_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: media_partial_update
      description: Report how the PUT ended. An item stays `pending` until the server
        has processed it.
      parameters:
      - in: path
        name: media_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUploadReportRequest'
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: media_destroy
      parameters:
      - in: path
        name: media_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /media/upload-url:
    post:
      operationId: media_upload_url_create
      description: Start an upload. PUT the bytes to `upload_url` with `headers`,
        then PATCH the item.
      tags:
      - media
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UploadUrlInputRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadUrl'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
components:
  schemas:
    BlankEnum:
      enum:
      - ''
    Country:
      enum:
      - AU
      - NZ
      - other
      type: string
      description: |-
        * `AU` - Australia
        * `NZ` - New Zealand
        * `other` - Other countries
    FailureCodeEnum:
      enum:
      - upload_incomplete
      - file_too_large
      - unsupported_image
      - unsupported_video
      - damaged_file
      - too_many_pixels
      - video_too_long
      - processing_error
      type: string
      description: |-
        * `upload_incomplete` - The upload didn’t finish.
        * `file_too_large` - This file is too large.
        * `unsupported_image` - This file isn’t a JPEG, PNG or WebP photo.
        * `unsupported_video` - This file isn’t an MP4 or MOV video we can play.
        * `damaged_file` - This file is damaged or incomplete.
        * `too_many_pixels` - The resolution of this file is too high.
        * `video_too_long` - This video is longer than 60 seconds.
        * `processing_error` - We couldn’t process this file.
    Locality:
      type: object
      properties:
        place_kind:
          $ref: '#/components/schemas/PlaceKindEnum'
        label:
          type: string
          description: '"Dubbo, NSW" or "New South Wales".'
        name:
          type: string
        postcode:
          type: string
          description: Empty for a region.
        region:
          type: string
        country:
          $ref: '#/components/schemas/Country'
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
      required:
      - country
      - label
      - lat
      - lng
      - name
      - place_kind
      - postcode
      - region
    MarkNotificationsReadRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          description: Omit to mark every notification as read.
          maxItems: 100
    Media:
      type: object
      description: A photo or video. The URLs and dimensions are null until `upload_state`
        is `uploaded`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          allOf:
          - $ref: '#/components/schemas/MediaType'
          readOnly: true
        order:
          type: integer
          readOnly: true
        upload_state:
          allOf:
          - $ref: '#/components/schemas/UploadState'
          readOnly: true
        url:
          type: string
          nullable: true
          readOnly: true
          description: The full-size JPEG, or the MP4 of a video.
        card_url:
          type: string
          nullable: true
          readOnly: true
          description: Up to 800 px. A video's poster.
        gallery_url:
          type: string
          nullable: true
          readOnly: true
          description: Up to 1280 px. A video's poster.
        placeholder:
          type: string
          readOnly: true
          nullable: true
        width:
          type: integer
          readOnly: true
          nullable: true
        height:
          type: integer
          readOnly: true
          nullable: true
        duration_seconds:
          type: number
          format: double
          readOnly: true
          nullable: true
        failure_code:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/FailureCodeEnum'
          - $ref: '#/components/schemas/BlankEnum'
        failure_message:
          type: string
          readOnly: true
      required:
      - card_url
      - duration_seconds
      - failure_code
      - failure_message
      - gallery_url
      - height
      - id
      - order
      - placeholder
      - type
      - upload_state
      - url
      - width
    MediaType:
      enum:
      - photo
      - video
      - logo
      type: string
      description: |-
        * `photo` - Photo
        * `video` - Video
        * `logo` - Logo
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/NotificationKind'
          readOnly: true
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        target_type:
          allOf:
          - $ref: '#/components/schemas/NotificationTarget'
          readOnly: true
        target_id:
          type: string
          format: uuid
          readOnly: true
        is_read:
          type: boolean
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - body
      - created_at
      - id
      - is_read
      - kind
      - target_id
      - target_type
      - title
    NotificationKind:
      enum:
      - search_match
      - price_drop
      - enquiry
      - dealer_response
      - order
      - moderation
      - stock_import
      type: string
      description: |-
        * `search_match` - Search Match
        * `price_drop` - Price Drop
        * `enquiry` - Enquiry
        * `dealer_response` - Dealer Response
        * `order` - Order
        * `moderation` - Moderation
        * `stock_import` - Stock Import
    NotificationTarget:
      enum:
      - listing
      - own_listing
      - enquiries
      - saved_search
      - want_to_buy
      - order
      - stock_import
      type: string
      description: |-
        * `listing` - Listing
        * `own_listing` - Own Listing
        * `enquiries` - Enquiries
        * `saved_search` - Saved Search
        * `want_to_buy` - Want To Buy
        * `order` - Order
        * `stock_import` - Stock Import
    PaginatedLocalityList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?page=4
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?page=2
        results:
          type: array
          items:
            $ref: '#/components/schemas/Locality'
    PaginatedNotificationList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?page=4
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?page=2
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
    PatchedUploadReportRequest:
      type: object
      properties:
        upload_state:
          $ref: '#/components/schemas/ReportedUploadState'
    PhotoOrderRequest:
      type: object
      properties:
        photo_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 40
      required:
      - photo_ids
    PlaceKindEnum:
      enum:
      - locality
      - region
      type: string
      description: |-
        * `locality` - Locality
        * `region` - Region
    ReportedUploadState:
      enum:
      - uploaded
      - failed
      type: string
      description: |-
        * `uploaded` - Uploaded
        * `failed` - Failed
    UnreadNotificationCount:
      type: object
      properties:
        unread_count:
          type: integer
      required:
      - unread_count
    UploadState:
      enum:
      - pending
      - uploaded
      - failed
      type: string
      description: |-
        * `pending` - Pending
        * `uploaded` - Uploaded
        * `failed` - Failed
    UploadUrl:
      type: object
      properties:
        id:
          type: string
          format: uuid
        upload_url:
          type: string
          format: uri
          nullable: true
          description: Null if the server already has the file.
        headers:
          type: object
          additionalProperties:
            type: string
      required:
      - headers
      - id
      - upload_url
    UploadUrlInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Repeat it to get a fresh URL.
        listing_id:
          type: string
          format: uuid
          nullable: true
          description: Required, except for a logo.
        type:
          $ref: '#/components/schemas/MediaType'
        content_type:
          type: string
          minLength: 1
          maxLength: 100
        size_bytes:
          type: integer
          minimum: 1
        order:
          type: integer
          maximum: 100000
          minimum: 0
          description: Last by default.
      required:
      - content_type
      - size_bytes
      - type
    ErrorItem:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        attr:
          type: string
          nullable: true
      required:
      - code
      - detail
      - attr
    ErrorResponse:
      type: object
      properties:
        type:
          type: string
          enum:
          - validation_error
          - client_error
          - server_error
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ErrorItem'
      required:
      - type
      - errors
  responses:
    Error:
      description: The request was refused.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorResponse'
servers:
- url: /api/v1
