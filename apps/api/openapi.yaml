openapi: 3.0.3
info:
  title: Haulyard API
  version: '1'
  description: Buy and sell heavy trucks, trailers and parts in Australia and New
    Zealand.
paths: {}
components:
  schemas:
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
