openapi: 3.0.3
info:
  title: Haulyard API
  version: '1'
  description: Buy and sell heavy trucks, trailers and parts in Australia and New
    Zealand.
paths:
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
components:
  schemas:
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
    UnreadNotificationCount:
      type: object
      properties:
        unread_count:
          type: integer
      required:
      - unread_count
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
