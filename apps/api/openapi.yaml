openapi: 3.0.3
info:
  title: Haulyard API
  version: '1'
  description: Buy and sell heavy trucks, trailers and parts in Australia and New
    Zealand.
paths:
  /auth/exchange:
    post:
      operationId: auth_exchange_create
      description: Exchange the code from a hosted sign-in for a new device session's
        tokens.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeExchangeRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      description: Replace both tokens. A 401 means that the session has ended.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /auth/sign-out:
    post:
      operationId: auth_sign_out_create
      description: End this device's session, if it has not ended already.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /browse:
    get:
      operationId: browse_listings
      description: One level's count and its children. Without parameters, the four
        categories.
      parameters:
      - in: query
        name: category
        schema:
          enum:
          - trucks
          - trailers
          - light_commercial
          - parts
          type: string
          minLength: 1
        description: |-
          * `trucks` - Trucks
          * `trailers` - Trailers
          * `light_commercial` - Light Commercial
          * `parts` - Parts
      - in: query
        name: make
        schema:
          type: string
          minLength: 1
          maxLength: 60
      - in: query
        name: subcategory
        schema:
          type: string
          minLength: 1
          maxLength: 40
      tags:
      - browse
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BrowsePage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /catalog:
    get:
      operationId: get_catalog
      description: The choices and limits that the app's pickers and forms use.
      tags:
      - catalog
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Catalog'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /dealers/{dealer_id}:
    get:
      operationId: get_dealer
      description: The dealer's stock is at /listings and /parts, with `dealer_id`.
      parameters:
      - in: path
        name: dealer_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dealers
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DealerPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /finance-applications:
    post:
      operationId: finance_applications_create
      tags:
      - finance-applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FinanceApplicationCreateRequest'
        required: true
      security:
      - tokenAuth: []
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FinanceReceipt'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /listings:
    get:
      operationId: search_listings
      description: Active vehicles and trailers, 20 a page.
      parameters:
      - in: query
        name: axle_configuration
        schema:
          type: array
          items:
            enum:
            - 4x2
            - 4x4
            - 6x2
            - 6x4
            - 6x6
            - 8x2
            - 8x4
            - 8x6
            - 8x8
            - 10x4
            - 10x6
            type: string
            description: |-
              * `4x2` - 4x2
              * `4x4` - 4x4
              * `6x2` - 6x2
              * `6x4` - 6x4
              * `6x6` - 6x6
              * `8x2` - 8x2
              * `8x4` - 8x4
              * `8x6` - 8x6
              * `8x8` - 8x8
              * `10x4` - 10x4
              * `10x6` - 10x6
          maxItems: 60
      - in: query
        name: category
        schema:
          type: array
          items:
            enum:
            - trucks
            - trailers
            - light_commercial
            - parts
            type: string
            description: |-
              * `trucks` - Trucks
              * `trailers` - Trailers
              * `light_commercial` - Light Commercial
              * `parts` - Parts
          maxItems: 60
        description: Parts are searched only when `parts` is the one category.
      - in: query
        name: condition
        schema:
          type: array
          items:
            enum:
            - new
            - used
            type: string
            description: |-
              * `new` - New
              * `used` - Used
          maxItems: 60
      - in: query
        name: country
        schema:
          type: array
          items:
            enum:
            - AU
            - NZ
            - other
            type: string
            description: |-
              * `AU` - Australia
              * `NZ` - New Zealand
              * `other` - Other countries
          maxItems: 60
      - in: query
        name: dealer_id
        schema:
          type: string
          format: uuid
      - in: query
        name: east
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: fits_make
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: gvm_kg_max
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: gvm_kg_min
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: keywords
        schema:
          type: string
          maxLength: 200
        description: Words to match. Unlike `q`, never corrected or read as filters.
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: make
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: make_model
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
        description: '`Kenworth:T909`. ORed with `make`.'
      - in: query
        name: model
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: north
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: odometer_km_max
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: odometer_km_min
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: page
        schema:
          type: integer
          maximum: 100000
          minimum: 1
          default: 1
      - in: query
        name: part_number
        schema:
          type: string
          maxLength: 200
        description: Matches anywhere in the number, ignoring case and separators.
      - in: query
        name: power_hp_max
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: power_hp_min
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: price_currency
        schema:
          enum:
          - AUD
          - NZD
          - USD
          type: string
          minLength: 1
        description: |-
          Of the price bounds; AUD when absent.

          * `AUD` - Australian dollar
          * `NZD` - New Zealand dollar
          * `USD` - US dollar
      - in: query
        name: price_max
        schema:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
      - in: query
        name: price_min
        schema:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
        description: Free text, such as "2018 kenworth tipper under 150k near dubbo".
      - in: query
        name: radius_km
        schema:
          type: integer
          maximum: 20016
          minimum: 1
      - in: query
        name: region
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: seller_type
        schema:
          type: array
          items:
            enum:
            - dealer
            - private
            type: string
            description: |-
              * `dealer` - Dealer
              * `private` - Private seller
          maxItems: 60
      - in: query
        name: sort
        schema:
          enum:
          - newest
          - price_asc
          - price_desc
          - distance
          - year
          type: string
          minLength: 1
        description: |-
          By default `newest`, or `distance` when `q` names a town.

          * `newest` - Newest first
          * `price_asc` - Lowest price
          * `price_desc` - Highest price
          * `distance` - Nearest first
          * `year` - Latest year
      - in: query
        name: south
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        description: With the other edges, a map box.
      - in: query
        name: subcategory
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: transmission
        schema:
          type: array
          items:
            enum:
            - manual_synchromesh
            - manual_constant_mesh
            - automated_manual
            - automatic
            type: string
            description: |-
              * `manual_synchromesh` - Manual
              * `manual_constant_mesh` - Roadranger
              * `automated_manual` - Automated
              * `automatic` - Automatic
          maxItems: 60
      - in: query
        name: west
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        description: Above `east` across 180°.
      - in: query
        name: year_max
        schema:
          type: integer
          maximum: 2100
          minimum: 0
      - in: query
        name: year_min
        schema:
          type: integer
          maximum: 2100
          minimum: 0
      tags:
      - listings
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /listings/{listing_id}:
    get:
      operationId: get_listing
      description: An active, sold or removed listing. A draft is a 404.
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListingDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /listings/{listing_id}/activity:
    post:
      operationId: listings_activity_create
      description: Count a view of the listing, or a tap on its Call button.
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ListingActivityRequest'
        required: true
      security:
      - tokenAuth: []
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /listings/{listing_id}/enquiries:
    post:
      operationId: listings_enquiries_create
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EnquiryInputRequest'
        required: true
      security:
      - tokenAuth: []
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EnquiryInput'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /listings/{listing_id}/price-guide:
    get:
      operationId: get_price_guide
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceGuideResponse'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /listings/{listing_id}/reports:
    post:
      operationId: listings_reports_create
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ListingReportRequest'
        required: true
      security:
      - tokenAuth: []
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListingReport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /listings/{listing_id}/similar:
    get:
      operationId: list_similar_listings
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SimilarListings'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /listings/facets:
    get:
      operationId: get_listing_facets
      description: Each count is the number of results with that value in place of
        the facet's selection.
      parameters:
      - in: query
        name: axle_configuration
        schema:
          type: array
          items:
            enum:
            - 4x2
            - 4x4
            - 6x2
            - 6x4
            - 6x6
            - 8x2
            - 8x4
            - 8x6
            - 8x8
            - 10x4
            - 10x6
            type: string
            description: |-
              * `4x2` - 4x2
              * `4x4` - 4x4
              * `6x2` - 6x2
              * `6x4` - 6x4
              * `6x6` - 6x6
              * `8x2` - 8x2
              * `8x4` - 8x4
              * `8x6` - 8x6
              * `8x8` - 8x8
              * `10x4` - 10x4
              * `10x6` - 10x6
          maxItems: 60
      - in: query
        name: category
        schema:
          type: array
          items:
            enum:
            - trucks
            - trailers
            - light_commercial
            - parts
            type: string
            description: |-
              * `trucks` - Trucks
              * `trailers` - Trailers
              * `light_commercial` - Light Commercial
              * `parts` - Parts
          maxItems: 60
        description: Parts are searched only when `parts` is the one category.
      - in: query
        name: condition
        schema:
          type: array
          items:
            enum:
            - new
            - used
            type: string
            description: |-
              * `new` - New
              * `used` - Used
          maxItems: 60
      - in: query
        name: country
        schema:
          type: array
          items:
            enum:
            - AU
            - NZ
            - other
            type: string
            description: |-
              * `AU` - Australia
              * `NZ` - New Zealand
              * `other` - Other countries
          maxItems: 60
      - in: query
        name: dealer_id
        schema:
          type: string
          format: uuid
      - in: query
        name: east
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: fits_make
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: gvm_kg_max
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: gvm_kg_min
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: keywords
        schema:
          type: string
          maxLength: 200
        description: Words to match. Unlike `q`, never corrected or read as filters.
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: make
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: make_model
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
        description: '`Kenworth:T909`. ORed with `make`.'
      - in: query
        name: model
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: north
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: odometer_km_max
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: odometer_km_min
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: part_number
        schema:
          type: string
          maxLength: 200
        description: Matches anywhere in the number, ignoring case and separators.
      - in: query
        name: power_hp_max
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: power_hp_min
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: price_currency
        schema:
          enum:
          - AUD
          - NZD
          - USD
          type: string
          minLength: 1
        description: |-
          Of the price bounds; AUD when absent.

          * `AUD` - Australian dollar
          * `NZD` - New Zealand dollar
          * `USD` - US dollar
      - in: query
        name: price_max
        schema:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
      - in: query
        name: price_min
        schema:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
        description: Free text, such as "2018 kenworth tipper under 150k near dubbo".
      - in: query
        name: radius_km
        schema:
          type: integer
          maximum: 20016
          minimum: 1
      - in: query
        name: region
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: seller_type
        schema:
          type: array
          items:
            enum:
            - dealer
            - private
            type: string
            description: |-
              * `dealer` - Dealer
              * `private` - Private seller
          maxItems: 60
      - in: query
        name: south
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        description: With the other edges, a map box.
      - in: query
        name: subcategory
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: transmission
        schema:
          type: array
          items:
            enum:
            - manual_synchromesh
            - manual_constant_mesh
            - automated_manual
            - automatic
            type: string
            description: |-
              * `manual_synchromesh` - Manual
              * `manual_constant_mesh` - Roadranger
              * `automated_manual` - Automated
              * `automatic` - Automatic
          maxItems: 60
      - in: query
        name: west
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        description: Above `east` across 180°.
      - in: query
        name: year_max
        schema:
          type: integer
          maximum: 2100
          minimum: 0
      - in: query
        name: year_min
        schema:
          type: integer
          maximum: 2100
          minimum: 0
      tags:
      - listings
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Facets'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /listings/pins:
    get:
      operationId: get_listing_pins
      description: Every match, clustered for the map box if there is one, or else
        for the matches' bounds.
      parameters:
      - in: query
        name: axle_configuration
        schema:
          type: array
          items:
            enum:
            - 4x2
            - 4x4
            - 6x2
            - 6x4
            - 6x6
            - 8x2
            - 8x4
            - 8x6
            - 8x8
            - 10x4
            - 10x6
            type: string
            description: |-
              * `4x2` - 4x2
              * `4x4` - 4x4
              * `6x2` - 6x2
              * `6x4` - 6x4
              * `6x6` - 6x6
              * `8x2` - 8x2
              * `8x4` - 8x4
              * `8x6` - 8x6
              * `8x8` - 8x8
              * `10x4` - 10x4
              * `10x6` - 10x6
          maxItems: 60
      - in: query
        name: category
        schema:
          type: array
          items:
            enum:
            - trucks
            - trailers
            - light_commercial
            - parts
            type: string
            description: |-
              * `trucks` - Trucks
              * `trailers` - Trailers
              * `light_commercial` - Light Commercial
              * `parts` - Parts
          maxItems: 60
        description: Parts are searched only when `parts` is the one category.
      - in: query
        name: condition
        schema:
          type: array
          items:
            enum:
            - new
            - used
            type: string
            description: |-
              * `new` - New
              * `used` - Used
          maxItems: 60
      - in: query
        name: country
        schema:
          type: array
          items:
            enum:
            - AU
            - NZ
            - other
            type: string
            description: |-
              * `AU` - Australia
              * `NZ` - New Zealand
              * `other` - Other countries
          maxItems: 60
      - in: query
        name: dealer_id
        schema:
          type: string
          format: uuid
      - in: query
        name: east
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: fits_make
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: gvm_kg_max
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: gvm_kg_min
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: keywords
        schema:
          type: string
          maxLength: 200
        description: Words to match. Unlike `q`, never corrected or read as filters.
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: make
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: make_model
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
        description: '`Kenworth:T909`. ORed with `make`.'
      - in: query
        name: model
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: north
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: odometer_km_max
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: odometer_km_min
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: part_number
        schema:
          type: string
          maxLength: 200
        description: Matches anywhere in the number, ignoring case and separators.
      - in: query
        name: power_hp_max
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: power_hp_min
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: price_currency
        schema:
          enum:
          - AUD
          - NZD
          - USD
          type: string
          minLength: 1
        description: |-
          Of the price bounds; AUD when absent.

          * `AUD` - Australian dollar
          * `NZD` - New Zealand dollar
          * `USD` - US dollar
      - in: query
        name: price_max
        schema:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
      - in: query
        name: price_min
        schema:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
        description: Free text, such as "2018 kenworth tipper under 150k near dubbo".
      - in: query
        name: radius_km
        schema:
          type: integer
          maximum: 20016
          minimum: 1
      - in: query
        name: region
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: seller_type
        schema:
          type: array
          items:
            enum:
            - dealer
            - private
            type: string
            description: |-
              * `dealer` - Dealer
              * `private` - Private seller
          maxItems: 60
      - in: query
        name: south
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        description: With the other edges, a map box.
      - in: query
        name: subcategory
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: transmission
        schema:
          type: array
          items:
            enum:
            - manual_synchromesh
            - manual_constant_mesh
            - automated_manual
            - automatic
            type: string
            description: |-
              * `manual_synchromesh` - Manual
              * `manual_constant_mesh` - Roadranger
              * `automated_manual` - Automated
              * `automatic` - Automatic
          maxItems: 60
      - in: query
        name: west
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        description: Above `east` across 180°.
      - in: query
        name: year_max
        schema:
          type: integer
          maximum: 2100
          minimum: 0
      - in: query
        name: year_min
        schema:
          type: integer
          maximum: 2100
          minimum: 0
      tags:
      - listings
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PinMap'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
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
  /me:
    get:
      operationId: me_retrieve
      description: Return the signed-in user's profile.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: me_partial_update
      description: Change the given fields of the profile.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: me_destroy
      description: Delete the account and end all of its sessions.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/blocked-sellers:
    get:
      operationId: me_blocked_sellers_list
      parameters:
      - name: page
        required: false
        in: query
        description: A page number within the paginated result set.
        schema:
          type: integer
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSellerBlockList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: me_blocked_sellers_create
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SellerBlockInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SellerBlock'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/blocked-sellers/{block_id}:
    delete:
      operationId: me_blocked_sellers_destroy
      parameters:
      - in: path
        name: block_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/dealer:
    put:
      operationId: me_dealer_update
      description: |-
        Create or replace the dealer profile. The user's listings become its stock.

        Listings in the yard move with it.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DealerProfileInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DealerProfile'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/dealer/logo:
    delete:
      operationId: me_dealer_logo_destroy
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/enquiries:
    get:
      operationId: me_enquiries_list
      parameters:
      - in: query
        name: listing_id
        schema:
          type: string
          format: uuid
      - name: page
        required: false
        in: query
        description: A page number within the paginated result set.
        schema:
          type: integer
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEnquiryList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/enquiries/by-listing:
    get:
      operationId: me_enquiries_by_listing_list
      parameters:
      - name: page
        required: false
        in: query
        description: A page number within the paginated result set.
        schema:
          type: integer
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEnquiryGroupList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/enquiries/mark-read:
    post:
      operationId: me_enquiries_mark_read_create
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadEnquiriesRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/enquiries/unread-count:
    get:
      operationId: me_enquiries_unread_count_retrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadEnquiryCount'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/listing-stats:
    get:
      operationId: me_listing_stats_retrieve
      description: The totals of the seller's listings for the last 30 days.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListingStats'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/listings:
    get:
      operationId: me_listings_list
      parameters:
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
      - in: query
        name: status
        schema:
          enum:
          - draft
          - active
          - sold
          - removed
          type: string
          minLength: 1
        description: |-
          * `draft` - Draft
          * `active` - Active
          * `sold` - Sold
          * `removed` - Removed
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOwnListingList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: me_listings_create
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ListingCreationRequest'
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnListingDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/listings/{listing_id}:
    get:
      operationId: me_listings_retrieve
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnListingDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: me_listings_partial_update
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
              $ref: '#/components/schemas/PatchedListingInputRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnListingDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: me_listings_destroy
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/listings/{listing_id}/copy:
    post:
      operationId: me_listings_copy_create
      description: Duplicate a listing, or relist a sold one, as a new draft.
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
              $ref: '#/components/schemas/ListingCopyRequest'
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnListingDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/listings/{listing_id}/mark-sold:
    post:
      operationId: me_listings_mark_sold_create
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnListingDetail'
          description: ''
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
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/listings/{listing_id}/publish:
    post:
      operationId: me_listings_publish_create
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnListingDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/listings/bulk:
    post:
      operationId: me_listings_bulk_create
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BulkActionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BulkResult'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/listings/counts:
    get:
      operationId: me_listings_counts_retrieve
      parameters:
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnListingCounts'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/listings/reprice:
    post:
      operationId: me_listings_reprice_create
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BulkRepriceRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BulkResult'
          description: ''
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
      security:
      - tokenAuth: []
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
      security:
      - tokenAuth: []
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
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadNotificationCount'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/push-token:
    put:
      operationId: me_push_token_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/saved-searches:
    get:
      operationId: me_saved_searches_list
      parameters:
      - name: page
        required: false
        in: query
        description: A page number within the paginated result set.
        schema:
          type: integer
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSavedSearchList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: me_saved_searches_create
      description: Save a search. If the user already has one with the same meaning,
        return it with 200.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SavedSearchCreateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedSearch'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedSearch'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/saved-searches/{search_id}:
    get:
      operationId: me_saved_searches_retrieve
      parameters:
      - in: path
        name: search_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedSearch'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: me_saved_searches_partial_update
      parameters:
      - in: path
        name: search_id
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
              $ref: '#/components/schemas/PatchedSavedSearchUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedSearch'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: me_saved_searches_destroy
      parameters:
      - in: path
        name: search_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/saved-searches/{search_id}/mark-viewed:
    post:
      operationId: me_saved_searches_mark_viewed_create
      description: Reset `new_match_count`.
      parameters:
      - in: path
        name: search_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedSearch'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/stock-export:
    get:
      operationId: me_stock_export_retrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/stock-import-keys:
    get:
      operationId: me_stock_import_keys_list
      parameters:
      - name: page
        required: false
        in: query
        description: A page number within the paginated result set.
        schema:
          type: integer
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStockImportKeyList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: me_stock_import_keys_create
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StockImportKeyRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewStockImportKey'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/stock-import-keys/{key_id}:
    delete:
      operationId: me_stock_import_keys_destroy
      parameters:
      - in: path
        name: key_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/stock-imports:
    get:
      operationId: me_stock_imports_list
      parameters:
      - name: page
        required: false
        in: query
        description: A page number within the paginated result set.
        schema:
          type: integer
      tags:
      - me
      security:
      - tokenAuth: []
      - stockImportKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStockImportHeadList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: me_stock_imports_create
      description: Read a stock file and start its preview. Poll the import while
        it is `processing`.
      tags:
      - me
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/StockImportUploadRequest'
        required: true
      security:
      - tokenAuth: []
      - stockImportKey: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockImport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/stock-imports/{stock_import_id}:
    get:
      operationId: me_stock_imports_retrieve
      parameters:
      - in: path
        name: stock_import_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      - stockImportKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockImport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: me_stock_imports_partial_update
      parameters:
      - in: path
        name: stock_import_id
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
              $ref: '#/components/schemas/PatchedStockImportUpdateRequest'
      security:
      - tokenAuth: []
      - stockImportKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockImport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: me_stock_imports_destroy
      description: Discard a preview and the cells kept for it.
      parameters:
      - in: path
        name: stock_import_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      - stockImportKey: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/stock-imports/{stock_import_id}/commit:
    post:
      operationId: me_stock_imports_commit_create
      description: Start saving the previewed changes. Poll the import while it is
        `processing`.
      parameters:
      - in: path
        name: stock_import_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockImport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/stock-imports/{stock_import_id}/retry-photos:
    post:
      operationId: me_stock_imports_retry_photos_create
      parameters:
      - in: path
        name: stock_import_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockImport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/stock-imports/{stock_import_id}/rows:
    get:
      operationId: me_stock_imports_rows_list
      parameters:
      - in: query
        name: action
        schema:
          enum:
          - created
          - updated
          - unchanged
          - invalid
          - skipped
          - missing
          - removed
          type: string
          minLength: 1
        description: |-
          * `created` - Created
          * `updated` - Updated
          * `unchanged` - Unchanged
          * `invalid` - Invalid
          * `skipped` - Skipped
          * `missing` - Missing
          * `removed` - Removed
      - name: page
        required: false
        in: query
        description: A page number within the paginated result set.
        schema:
          type: integer
      - in: path
        name: stock_import_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      - stockImportKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStockImportRowList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/want-to-buy:
    get:
      operationId: me_want_to_buy_list
      parameters:
      - name: page
        required: false
        in: query
        description: A page number within the paginated result set.
        schema:
          type: integer
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWantToBuyList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: me_want_to_buy_create
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WantToBuyCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WantToBuyDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/want-to-buy/{request_id}:
    get:
      operationId: me_want_to_buy_retrieve
      parameters:
      - in: path
        name: request_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WantToBuyDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/want-to-buy/{request_id}/close:
    post:
      operationId: me_want_to_buy_close_create
      parameters:
      - in: path
        name: request_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WantToBuyDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/watchlist:
    get:
      operationId: me_watchlist_list
      description: List the watched listings, newest first. Sold and removed listings
        stay.
      parameters:
      - name: page
        required: false
        in: query
        description: A page number within the paginated result set.
        schema:
          type: integer
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWatchItemList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/watchlist/{listing_id}:
    put:
      operationId: me_watchlist_update
      description: Watch the listing. Watching it again keeps the first price.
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
              $ref: '#/components/schemas/WatchInputRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WatchItem'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: me_watchlist_destroy
      description: Stop watching the listing, if it is watched.
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/watchlist/details:
    get:
      operationId: me_watchlist_details_retrieve
      description: Get several watched listings in full, for offline use. Other ids
        are omitted.
      parameters:
      - in: query
        name: listing_id
        schema:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
          minItems: 1
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WatchedDetails'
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
      security:
      - tokenAuth: []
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
      security:
      - tokenAuth: []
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
      security:
      - tokenAuth: []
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
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadUrl'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /orders:
    get:
      operationId: orders_list
      parameters:
      - in: query
        name: listing_id
        schema:
          type: string
          format: uuid
      - name: page
        required: false
        in: query
        description: A page number within the paginated result set.
        schema:
          type: integer
      - in: query
        name: role
        schema:
          enum:
          - buyer
          - seller
          type: string
          minLength: 1
        description: |-
          * `buyer` - Buyer
          * `seller` - Seller
      tags:
      - orders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOrderList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: orders_create
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /orders/{order_id}:
    get:
      operationId: orders_retrieve
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /orders/{order_id}/cancel:
    post:
      operationId: orders_cancel_create
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /parts:
    get:
      operationId: search_parts
      description: Active parts, 20 a page. `q` also matches part numbers.
      parameters:
      - in: query
        name: axle_configuration
        schema:
          type: array
          items:
            enum:
            - 4x2
            - 4x4
            - 6x2
            - 6x4
            - 6x6
            - 8x2
            - 8x4
            - 8x6
            - 8x8
            - 10x4
            - 10x6
            type: string
            description: |-
              * `4x2` - 4x2
              * `4x4` - 4x4
              * `6x2` - 6x2
              * `6x4` - 6x4
              * `6x6` - 6x6
              * `8x2` - 8x2
              * `8x4` - 8x4
              * `8x6` - 8x6
              * `8x8` - 8x8
              * `10x4` - 10x4
              * `10x6` - 10x6
          maxItems: 60
      - in: query
        name: category
        schema:
          type: array
          items:
            enum:
            - trucks
            - trailers
            - light_commercial
            - parts
            type: string
            description: |-
              * `trucks` - Trucks
              * `trailers` - Trailers
              * `light_commercial` - Light Commercial
              * `parts` - Parts
          maxItems: 60
        description: Parts are searched only when `parts` is the one category.
      - in: query
        name: condition
        schema:
          type: array
          items:
            enum:
            - new
            - used
            type: string
            description: |-
              * `new` - New
              * `used` - Used
          maxItems: 60
      - in: query
        name: country
        schema:
          type: array
          items:
            enum:
            - AU
            - NZ
            - other
            type: string
            description: |-
              * `AU` - Australia
              * `NZ` - New Zealand
              * `other` - Other countries
          maxItems: 60
      - in: query
        name: dealer_id
        schema:
          type: string
          format: uuid
      - in: query
        name: east
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: fits_make
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: gvm_kg_max
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: gvm_kg_min
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: keywords
        schema:
          type: string
          maxLength: 200
        description: Words to match. Unlike `q`, never corrected or read as filters.
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: make
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: make_model
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
        description: '`Kenworth:T909`. ORed with `make`.'
      - in: query
        name: model
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: north
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: odometer_km_max
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: odometer_km_min
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: page
        schema:
          type: integer
          maximum: 100000
          minimum: 1
          default: 1
      - in: query
        name: part_number
        schema:
          type: string
          maxLength: 200
        description: Matches anywhere in the number, ignoring case and separators.
      - in: query
        name: power_hp_max
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: power_hp_min
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: price_currency
        schema:
          enum:
          - AUD
          - NZD
          - USD
          type: string
          minLength: 1
        description: |-
          Of the price bounds; AUD when absent.

          * `AUD` - Australian dollar
          * `NZD` - New Zealand dollar
          * `USD` - US dollar
      - in: query
        name: price_max
        schema:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
      - in: query
        name: price_min
        schema:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
        description: Free text, such as "2018 kenworth tipper under 150k near dubbo".
      - in: query
        name: radius_km
        schema:
          type: integer
          maximum: 20016
          minimum: 1
      - in: query
        name: region
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: seller_type
        schema:
          type: array
          items:
            enum:
            - dealer
            - private
            type: string
            description: |-
              * `dealer` - Dealer
              * `private` - Private seller
          maxItems: 60
      - in: query
        name: sort
        schema:
          enum:
          - newest
          - price_asc
          - price_desc
          - distance
          - year
          type: string
          minLength: 1
        description: |-
          By default `newest`, or `distance` when `q` names a town.

          * `newest` - Newest first
          * `price_asc` - Lowest price
          * `price_desc` - Highest price
          * `distance` - Nearest first
          * `year` - Latest year
      - in: query
        name: south
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        description: With the other edges, a map box.
      - in: query
        name: subcategory
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: transmission
        schema:
          type: array
          items:
            enum:
            - manual_synchromesh
            - manual_constant_mesh
            - automated_manual
            - automatic
            type: string
            description: |-
              * `manual_synchromesh` - Manual
              * `manual_constant_mesh` - Roadranger
              * `automated_manual` - Automated
              * `automatic` - Automatic
          maxItems: 60
      - in: query
        name: west
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        description: Above `east` across 180°.
      - in: query
        name: year_max
        schema:
          type: integer
          maximum: 2100
          minimum: 0
      - in: query
        name: year_min
        schema:
          type: integer
          maximum: 2100
          minimum: 0
      tags:
      - parts
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /search/suggestions:
    get:
      operationId: list_search_suggestions
      description: Completions of `q` that have stock within the other filters.
      parameters:
      - in: query
        name: axle_configuration
        schema:
          type: array
          items:
            enum:
            - 4x2
            - 4x4
            - 6x2
            - 6x4
            - 6x6
            - 8x2
            - 8x4
            - 8x6
            - 8x8
            - 10x4
            - 10x6
            type: string
            description: |-
              * `4x2` - 4x2
              * `4x4` - 4x4
              * `6x2` - 6x2
              * `6x4` - 6x4
              * `6x6` - 6x6
              * `8x2` - 8x2
              * `8x4` - 8x4
              * `8x6` - 8x6
              * `8x8` - 8x8
              * `10x4` - 10x4
              * `10x6` - 10x6
          maxItems: 60
      - in: query
        name: category
        schema:
          type: array
          items:
            enum:
            - trucks
            - trailers
            - light_commercial
            - parts
            type: string
            description: |-
              * `trucks` - Trucks
              * `trailers` - Trailers
              * `light_commercial` - Light Commercial
              * `parts` - Parts
          maxItems: 60
        description: Parts are searched only when `parts` is the one category.
      - in: query
        name: condition
        schema:
          type: array
          items:
            enum:
            - new
            - used
            type: string
            description: |-
              * `new` - New
              * `used` - Used
          maxItems: 60
      - in: query
        name: country
        schema:
          type: array
          items:
            enum:
            - AU
            - NZ
            - other
            type: string
            description: |-
              * `AU` - Australia
              * `NZ` - New Zealand
              * `other` - Other countries
          maxItems: 60
      - in: query
        name: dealer_id
        schema:
          type: string
          format: uuid
      - in: query
        name: east
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: fits_make
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: gvm_kg_max
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: gvm_kg_min
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: keywords
        schema:
          type: string
          maxLength: 200
        description: Words to match. Unlike `q`, never corrected or read as filters.
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: make
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: make_model
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
        description: '`Kenworth:T909`. ORed with `make`.'
      - in: query
        name: model
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: north
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: odometer_km_max
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: odometer_km_min
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: part_number
        schema:
          type: string
          maxLength: 200
        description: Matches anywhere in the number, ignoring case and separators.
      - in: query
        name: power_hp_max
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: power_hp_min
        schema:
          type: integer
          maximum: 99999999
          minimum: 0
      - in: query
        name: price_currency
        schema:
          enum:
          - AUD
          - NZD
          - USD
          type: string
          minLength: 1
        description: |-
          Of the price bounds; AUD when absent.

          * `AUD` - Australian dollar
          * `NZD` - New Zealand dollar
          * `USD` - US dollar
      - in: query
        name: price_max
        schema:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
      - in: query
        name: price_min
        schema:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
        description: Free text, such as "2018 kenworth tipper under 150k near dubbo".
      - in: query
        name: radius_km
        schema:
          type: integer
          maximum: 20016
          minimum: 1
      - in: query
        name: region
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: seller_type
        schema:
          type: array
          items:
            enum:
            - dealer
            - private
            type: string
            description: |-
              * `dealer` - Dealer
              * `private` - Private seller
          maxItems: 60
      - in: query
        name: south
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        description: With the other edges, a map box.
      - in: query
        name: subcategory
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
      - in: query
        name: transmission
        schema:
          type: array
          items:
            enum:
            - manual_synchromesh
            - manual_constant_mesh
            - automated_manual
            - automatic
            type: string
            description: |-
              * `manual_synchromesh` - Manual
              * `manual_constant_mesh` - Roadranger
              * `automated_manual` - Automated
              * `automatic` - Automatic
          maxItems: 60
      - in: query
        name: west
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        description: Above `east` across 180°.
      - in: query
        name: year_max
        schema:
          type: integer
          maximum: 2100
          minimum: 0
      - in: query
        name: year_min
        schema:
          type: integer
          maximum: 2100
          minimum: 0
      tags:
      - search
      security:
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SuggestionList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /want-to-buy:
    get:
      operationId: want_to_buy_list
      parameters:
      - name: page
        required: false
        in: query
        description: A page number within the paginated result set.
        schema:
          type: integer
      tags:
      - want-to-buy
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFeedRequestList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /want-to-buy/{request_id}:
    get:
      operationId: want_to_buy_retrieve
      parameters:
      - in: path
        name: request_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - want-to-buy
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeedRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /want-to-buy/{request_id}/listings:
    get:
      operationId: want_to_buy_listings_list
      description: The dealer's active listings, with the best fit for the request
        first.
      parameters:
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
      - in: path
        name: request_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - want-to-buy
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRankedListingList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /want-to-buy/{request_id}/responses:
    post:
      operationId: want_to_buy_responses_create
      parameters:
      - in: path
        name: request_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - want-to-buy
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DealerResponseCreateRequest'
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DealerResponse'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /want-to-buy/unanswered-count:
    get:
      operationId: want_to_buy_unanswered_count_retrieve
      tags:
      - want-to-buy
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnansweredCount'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
components:
  schemas:
    ActivityKind:
      enum:
      - view
      - call
      type: string
      description: |-
        * `view` - View
        * `call` - Call
    AxleConfiguration:
      enum:
      - 4x2
      - 4x4
      - 6x2
      - 6x4
      - 6x6
      - 8x2
      - 8x4
      - 8x6
      - 8x8
      - 10x4
      - 10x6
      type: string
      description: |-
        * `4x2` - 4x2
        * `4x4` - 4x4
        * `6x2` - 6x2
        * `6x4` - 6x4
        * `6x6` - 6x6
        * `8x2` - 8x2
        * `8x4` - 8x4
        * `8x6` - 8x6
        * `8x8` - 8x8
        * `10x4` - 10x4
        * `10x6` - 10x6
    BlankEnum:
      enum:
      - ''
    Bounds:
      type: object
      properties:
        south:
          type: number
          format: double
        west:
          type: number
          format: double
          description: Greater than `east` across the 180th meridian.
        north:
          type: number
          format: double
        east:
          type: number
          format: double
      required:
      - east
      - north
      - south
      - west
    BrowsePage:
      type: object
      properties:
        count:
          type: integer
        level:
          allOf:
          - $ref: '#/components/schemas/LevelEnum'
          description: |-
            The filter that a child sets.

            * `category` - Category
            * `subcategory` - Subcategory
            * `make` - Make
            * `model` - Model
        children:
          type: array
          items:
            $ref: '#/components/schemas/ValueCount'
      required:
      - children
      - count
      - level
    BulkAction:
      enum:
      - publish
      - mark_sold
      - delete
      type: string
      description: |-
        * `publish` - Publish
        * `mark_sold` - Mark Sold
        * `delete` - Delete
    BulkActionRequest:
      type: object
      properties:
        action:
          $ref: '#/components/schemas/BulkAction'
        listing_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
          minItems: 1
      required:
      - action
      - listing_ids
    BulkFailure:
      type: object
      properties:
        listing_id:
          type: string
          format: uuid
        title:
          type: string
        message:
          type: string
      required:
      - listing_id
      - message
      - title
    BulkRepriceRequest:
      type: object
      properties:
        listings:
          type: array
          items:
            $ref: '#/components/schemas/RepricedListingRequest'
          maxItems: 500
          minItems: 1
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,8}(?:\.\d{0,2})?$
          description: In each listing's currency. Negative to reduce.
        percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,2})?$
      required:
      - listings
    BulkResult:
      type: object
      properties:
        succeeded_count:
          type: integer
        failures:
          type: array
          items:
            $ref: '#/components/schemas/BulkFailure'
      required:
      - failures
      - succeeded_count
    BusinessType:
      enum:
      - sole_trader
      - company
      type: string
      description: |-
        * `sole_trader` - Sole trader
        * `company` - Company
    Catalog:
      type: object
      properties:
        categories:
          type: array
          items:
            $ref: '#/components/schemas/CatalogCategory'
        makes:
          type: array
          items:
            $ref: '#/components/schemas/CatalogMake'
        countries:
          type: array
          items:
            $ref: '#/components/schemas/CatalogCountry'
        conditions:
          type: array
          items:
            $ref: '#/components/schemas/LabelledValue'
        currencies:
          type: array
          items:
            $ref: '#/components/schemas/LabelledValue'
        axle_configurations:
          type: array
          items:
            $ref: '#/components/schemas/LabelledValue'
        transmissions:
          type: array
          items:
            $ref: '#/components/schemas/LabelledValue'
        seller_types:
          type: array
          items:
            $ref: '#/components/schemas/LabelledValue'
        sorts:
          type: array
          items:
            $ref: '#/components/schemas/LabelledValue'
        radius_choices_km:
          type: array
          items:
            type: integer
        payment_currencies:
          type: array
          items:
            $ref: '#/components/schemas/Currency'
        spec_suggestions:
          type: array
          items:
            $ref: '#/components/schemas/SpecSuggestion'
        limits:
          $ref: '#/components/schemas/CatalogLimits'
      required:
      - axle_configurations
      - categories
      - conditions
      - countries
      - currencies
      - limits
      - makes
      - payment_currencies
      - radius_choices_km
      - seller_types
      - sorts
      - spec_suggestions
      - transmissions
    CatalogCategory:
      type: object
      properties:
        label:
          type: string
        slug:
          $ref: '#/components/schemas/Category'
        subcategories:
          type: array
          items:
            $ref: '#/components/schemas/CatalogSubcategory'
      required:
      - label
      - slug
      - subcategories
    CatalogCountry:
      type: object
      properties:
        label:
          type: string
        value:
          $ref: '#/components/schemas/Country'
        regions:
          type: array
          items:
            $ref: '#/components/schemas/LabelledValue'
      required:
      - label
      - regions
      - value
    CatalogLimits:
      type: object
      properties:
        max_photo_count:
          type: integer
        max_video_count:
          type: integer
        max_video_bytes:
          type: integer
        max_video_duration_seconds:
          type: integer
        max_price:
          type: integer
        min_deposit_fraction:
          type: number
          format: double
        max_deposit_fraction:
          type: number
          format: double
        min_year:
          type: integer
        max_spec_count:
          type: integer
        max_query_length:
          type: integer
      required:
      - max_deposit_fraction
      - max_photo_count
      - max_price
      - max_query_length
      - max_spec_count
      - max_video_bytes
      - max_video_count
      - max_video_duration_seconds
      - min_deposit_fraction
      - min_year
    CatalogMake:
      type: object
      properties:
        name:
          type: string
        aliases:
          type: array
          items:
            type: string
        categories:
          type: array
          items:
            $ref: '#/components/schemas/Category'
        models:
          type: array
          items:
            $ref: '#/components/schemas/CatalogModel'
      required:
      - aliases
      - categories
      - models
      - name
    CatalogModel:
      type: object
      properties:
        name:
          type: string
        family:
          type: string
        categories:
          type: array
          items:
            $ref: '#/components/schemas/Category'
        variants:
          type: array
          items:
            type: string
      required:
      - categories
      - family
      - name
      - variants
    CatalogSubcategory:
      type: object
      properties:
        label:
          type: string
        slug:
          type: string
        plural_label:
          type: string
        duty_class:
          type: string
          description: '`heavy` or `light` for a trailer, else empty.'
        aliases:
          type: array
          items:
            type: string
      required:
      - aliases
      - duty_class
      - label
      - plural_label
      - slug
    Category:
      enum:
      - trucks
      - trailers
      - light_commercial
      - parts
      type: string
      description: |-
        * `trucks` - Trucks
        * `trailers` - Trailers
        * `light_commercial` - Light Commercial
        * `parts` - Parts
    CodeExchangeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 128
        code_verifier:
          type: string
          minLength: 43
          maxLength: 128
      required:
      - code
      - code_verifier
    Condition:
      enum:
      - new
      - used
      type: string
      description: |-
        * `new` - New
        * `used` - Used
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
    Currency:
      enum:
      - AUD
      - NZD
      - USD
      type: string
      description: |-
        * `AUD` - Australian dollar
        * `NZD` - New Zealand dollar
        * `USD` - US dollar
    DealerPage:
      type: object
      properties:
        dealer:
          $ref: '#/components/schemas/PublicDealer'
        seller_id:
          type: string
          format: uuid
        stock_count:
          type: integer
        stock:
          type: array
          items:
            $ref: '#/components/schemas/ValueCount'
          description: Active listings by category.
        is_blocked:
          type: boolean
      required:
      - dealer
      - is_blocked
      - seller_id
      - stock
      - stock_count
    DealerProfile:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        business_name:
          type: string
          readOnly: true
        phone:
          type: string
          readOnly: true
        categories:
          type: array
          items:
            $ref: '#/components/schemas/Category'
          readOnly: true
        country:
          allOf:
          - $ref: '#/components/schemas/Country'
          readOnly: true
        region:
          type: string
          readOnly: true
        locality:
          type: string
          readOnly: true
        postcode:
          type: string
          readOnly: true
        street_address:
          type: string
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
        lng:
          type: number
          format: double
          readOnly: true
        logo_url:
          type: string
          nullable: true
          readOnly: true
        is_verified:
          type: boolean
          readOnly: true
      required:
      - business_name
      - categories
      - country
      - id
      - is_verified
      - lat
      - lng
      - locality
      - logo_url
      - phone
      - postcode
      - region
      - street_address
    DealerProfileInputRequest:
      type: object
      properties:
        business_name:
          type: string
          minLength: 1
          maxLength: 100
        phone:
          type: string
          minLength: 1
          maxLength: 30
        categories:
          type: array
          items:
            $ref: '#/components/schemas/Category'
          maxItems: 4
        country:
          $ref: '#/components/schemas/Country'
        region:
          type: string
          minLength: 1
          maxLength: 60
        locality:
          type: string
          minLength: 1
          maxLength: 80
        postcode:
          type: string
          maxLength: 10
        street_address:
          type: string
          maxLength: 120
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
      required:
      - business_name
      - categories
      - country
      - lat
      - lng
      - locality
      - phone
      - region
    DealerResponse:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        dealer:
          allOf:
          - $ref: '#/components/schemas/RespondingDealer'
          readOnly: true
        listing:
          allOf:
          - $ref: '#/components/schemas/ListingCard'
          readOnly: true
          nullable: true
        note:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - dealer
      - id
      - listing
      - note
    DealerResponseCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        listing_id:
          type: string
          format: uuid
          nullable: true
        note:
          type: string
          default: ''
          maxLength: 1000
    Enquiry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        listing_id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        contact:
          type: string
          readOnly: true
        message:
          type: string
          readOnly: true
        read:
          type: boolean
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - contact
      - created_at
      - id
      - listing_id
      - message
      - name
      - read
    EnquiryGroup:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The listing's id.
        listing:
          $ref: '#/components/schemas/ListingCard'
        latest_enquiry:
          $ref: '#/components/schemas/Enquiry'
        enquiry_count:
          type: integer
        unread_count:
          type: integer
      required:
      - enquiry_count
      - id
      - latest_enquiry
      - listing
      - unread_count
    EnquiryInput:
      type: object
      description: A national phone number is read in the country that the `country`
        context names.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 100
        contact:
          type: string
          maxLength: 254
        message:
          type: string
          maxLength: 2000
      required:
      - contact
      - message
      - name
    EnquiryInputRequest:
      type: object
      description: A national phone number is read in the country that the `country`
        context names.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        contact:
          type: string
          minLength: 1
          maxLength: 254
        message:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - contact
      - message
      - name
    Facets:
      type: object
      properties:
        count:
          type: integer
          description: The exact number of matches.
        subcategories:
          type: array
          items:
            $ref: '#/components/schemas/ValueCount'
        makes:
          type: array
          items:
            $ref: '#/components/schemas/ValueCount'
        models:
          type: array
          items:
            $ref: '#/components/schemas/ModelCount'
          description: Of the makes in `make` and `make_model`.
        conditions:
          type: array
          items:
            $ref: '#/components/schemas/ValueCount'
        regions:
          type: array
          items:
            $ref: '#/components/schemas/ValueCount'
      required:
      - conditions
      - count
      - makes
      - models
      - regions
      - subcategories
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
    FeedRequest:
      type: object
      description: What both sides see of a request. It holds nothing that identifies
        the buyer.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/WantToBuyStatus'
          readOnly: true
        category:
          allOf:
          - $ref: '#/components/schemas/Category'
          readOnly: true
        subcategory:
          type: string
          readOnly: true
        make:
          type: string
          readOnly: true
        model:
          type: string
          readOnly: true
        year_from:
          type: integer
          readOnly: true
          nullable: true
        year_to:
          type: integer
          readOnly: true
          nullable: true
        max_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        currency:
          allOf:
          - $ref: '#/components/schemas/Currency'
          readOnly: true
        country:
          allOf:
          - $ref: '#/components/schemas/Country'
          readOnly: true
        region:
          type: string
          readOnly: true
        notes:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        expires_at:
          type: string
          format: date-time
          readOnly: true
        has_responded:
          type: boolean
          readOnly: true
      required:
      - category
      - country
      - created_at
      - currency
      - expires_at
      - has_responded
      - id
      - make
      - max_price
      - model
      - notes
      - region
      - status
      - subcategory
      - title
      - year_from
      - year_to
    FinanceApplicationCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        listing_id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        phone:
          type: string
          minLength: 1
          maxLength: 30
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        business_type:
          $ref: '#/components/schemas/BusinessType'
        business_number:
          type: string
          maxLength: 20
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        deposit:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        term_months:
          type: integer
          maximum: 84
          minimum: 12
        consent:
          type: boolean
      required:
      - amount
      - business_type
      - consent
      - deposit
      - email
      - listing_id
      - name
      - phone
      - term_months
    FinanceApplicationStatus:
      enum:
      - submitted
      - forwarded
      - failed
      type: string
      description: |-
        * `submitted` - Submitted
        * `forwarded` - Forwarded
        * `failed` - Failed
    FinanceReceipt:
      type: object
      description: Holds no personal field, because anyone who repeats an application's
        id receives it.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        reference:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/FinanceApplicationStatus'
          readOnly: true
      required:
      - id
      - reference
      - status
    ImportField:
      enum:
      - ignored
      - stock_number
      - vin
      - title
      - make
      - model
      - variant
      - year
      - body
      - condition
      - status
      - price
      - price_ex_gst
      - gst
      - poa
      - currency
      - odometer_km
      - odometer_miles
      - odometer_unit
      - hours
      - location
      - postcode
      - region
      - country
      - description
      - photos
      - gvm_kg
      - gcm_kg
      - atm_kg
      - axle_configuration
      - transmission
      - power_hp
      - power_kw
      - registration_expiry
      - part_name
      - part_number
      - fits_makes
      - specification
      - listing_id
      type: string
      description: |-
        * `ignored` - Not imported
        * `stock_number` - Stock number
        * `vin` - VIN or chassis number
        * `title` - Year, make and model
        * `make` - Make
        * `model` - Model
        * `variant` - Variant
        * `year` - Year
        * `body` - Body type
        * `condition` - New or used
        * `status` - Sold or for sale
        * `price` - Price, inc GST
        * `price_ex_gst` - Price, ex GST
        * `gst` - GST included or extra
        * `poa` - POA, yes or no
        * `currency` - Currency
        * `odometer_km` - Kilometres
        * `odometer_miles` - Miles
        * `odometer_unit` - Odometer unit
        * `hours` - Hours
        * `location` - Location
        * `postcode` - Postcode
        * `region` - State or region
        * `country` - Country
        * `description` - Description
        * `photos` - Photo links
        * `gvm_kg` - GVM
        * `gcm_kg` - GCM
        * `atm_kg` - ATM
        * `axle_configuration` - Axle configuration
        * `transmission` - Transmission
        * `power_hp` - Power, hp
        * `power_kw` - Power, kW
        * `registration_expiry` - Rego expiry
        * `part_name` - Part name
        * `part_number` - Part number
        * `fits_makes` - Fits makes
        * `specification` - Extra specification
        * `listing_id` - Haulyard ID
    Interpretation:
      type: object
      properties:
        filters:
          allOf:
          - $ref: '#/components/schemas/SearchFilters'
          description: '`q` merged with the other parameters: the same search without
            `q`.'
        corrected_query:
          type: string
          nullable: true
          description: Set if `q` had a typo.
        place_label:
          type: string
          nullable: true
          description: The town that `q` named.
        sort:
          $ref: '#/components/schemas/ListingSort'
      required:
      - corrected_query
      - filters
      - place_label
      - sort
    LabelledValue:
      type: object
      properties:
        label:
          type: string
        value:
          type: string
      required:
      - label
      - value
    LevelEnum:
      enum:
      - category
      - subcategory
      - make
      - model
      type: string
      description: |-
        * `category` - Category
        * `subcategory` - Subcategory
        * `make` - Make
        * `model` - Model
    ListingActivityRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/ActivityKind'
      required:
      - kind
    ListingCard:
      type: object
      description: What a list shows of a listing. Callers select_related("dealer").
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ListingStatus'
          readOnly: true
        category:
          allOf:
          - $ref: '#/components/schemas/Category'
          readOnly: true
        subcategory:
          type: string
          readOnly: true
        make:
          type: string
          readOnly: true
        model:
          type: string
          readOnly: true
        year:
          type: integer
          readOnly: true
          nullable: true
        condition:
          allOf:
          - $ref: '#/components/schemas/Condition'
          readOnly: true
        odometer_km:
          type: integer
          readOnly: true
          nullable: true
        hours:
          type: integer
          readOnly: true
          nullable: true
        axle_configuration:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/AxleConfiguration'
          - $ref: '#/components/schemas/BlankEnum'
        transmission:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/Transmission'
          - $ref: '#/components/schemas/BlankEnum'
        part_number:
          type: string
          readOnly: true
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        previous_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        poa:
          type: boolean
          readOnly: true
        currency:
          allOf:
          - $ref: '#/components/schemas/Currency'
          readOnly: true
        includes_gst:
          type: boolean
          readOnly: true
        deposit_paid:
          type: boolean
          readOnly: true
        locality:
          type: string
          readOnly: true
        region:
          type: string
          readOnly: true
        seller_type:
          allOf:
          - $ref: '#/components/schemas/SellerType'
          readOnly: true
        is_verified:
          type: boolean
          readOnly: true
        photo_url:
          type: string
          nullable: true
          readOnly: true
        placeholder:
          type: string
          readOnly: true
        photo_count:
          type: integer
          readOnly: true
        video_count:
          type: integer
          readOnly: true
      required:
      - axle_configuration
      - category
      - condition
      - currency
      - deposit_paid
      - hours
      - id
      - includes_gst
      - is_verified
      - locality
      - make
      - model
      - odometer_km
      - part_number
      - photo_count
      - photo_url
      - placeholder
      - poa
      - previous_price
      - price
      - region
      - seller_type
      - status
      - subcategory
      - title
      - transmission
      - video_count
      - year
    ListingCopyRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The id of the new draft.
    ListingCreationRequest:
      type: object
      description: Every field is optional, because a draft is saved as it is typed.
      properties:
        id:
          type: string
          format: uuid
        category:
          $ref: '#/components/schemas/Category'
        subcategory:
          type: string
          maxLength: 40
        make:
          type: string
          maxLength: 60
        model:
          type: string
          maxLength: 100
        variant:
          type: string
          maxLength: 80
        year:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        condition:
          $ref: '#/components/schemas/Condition'
        description:
          type: string
          maxLength: 5000
        odometer_km:
          type: integer
          maximum: 9999999
          minimum: 0
          nullable: true
        hours:
          type: integer
          maximum: 999999
          minimum: 0
          nullable: true
        gvm_kg:
          type: integer
          maximum: 999999
          minimum: 0
          nullable: true
        gcm_kg:
          type: integer
          maximum: 999999
          minimum: 0
          nullable: true
        atm_kg:
          type: integer
          maximum: 999999
          minimum: 0
          nullable: true
        power_hp:
          type: integer
          maximum: 5000
          minimum: 0
          nullable: true
        axle_configuration:
          oneOf:
          - $ref: '#/components/schemas/AxleConfiguration'
          - $ref: '#/components/schemas/BlankEnum'
        transmission:
          oneOf:
          - $ref: '#/components/schemas/Transmission'
          - $ref: '#/components/schemas/BlankEnum'
        vin:
          type: string
          maxLength: 30
        stock_number:
          type: string
          maxLength: 40
        registration_expires_on:
          type: string
          format: date
          nullable: true
        part_number:
          type: string
          maxLength: 60
        fits_makes:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 60
          maxItems: 30
        specs:
          type: object
          additionalProperties:
            type: string
            minLength: 1
            maxLength: 200
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          nullable: true
        price_ex_gst:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          description: 'In place of price: GST is added to it, and includes_gst is
            set.'
        poa:
          type: boolean
        currency:
          $ref: '#/components/schemas/Currency'
        includes_gst:
          type: boolean
        ecommerce_enabled:
          type: boolean
        deposit_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          nullable: true
        country:
          oneOf:
          - $ref: '#/components/schemas/Country'
          - $ref: '#/components/schemas/BlankEnum'
        region:
          type: string
          maxLength: 60
        locality:
          type: string
          maxLength: 80
        postcode:
          type: string
          maxLength: 10
        street_address:
          type: string
          maxLength: 120
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
    ListingDetail:
      type: object
      description: Takes a listing from `get_listing_for_display`, and `get_public_sellers`
        as `sellers`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ListingStatus'
          readOnly: true
        category:
          allOf:
          - $ref: '#/components/schemas/Category'
          readOnly: true
        subcategory:
          type: string
          readOnly: true
        make:
          type: string
          readOnly: true
        model:
          type: string
          readOnly: true
        year:
          type: integer
          readOnly: true
          nullable: true
        condition:
          allOf:
          - $ref: '#/components/schemas/Condition'
          readOnly: true
        odometer_km:
          type: integer
          readOnly: true
          nullable: true
        hours:
          type: integer
          readOnly: true
          nullable: true
        axle_configuration:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/AxleConfiguration'
          - $ref: '#/components/schemas/BlankEnum'
        transmission:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/Transmission'
          - $ref: '#/components/schemas/BlankEnum'
        part_number:
          type: string
          readOnly: true
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        previous_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        poa:
          type: boolean
          readOnly: true
        currency:
          allOf:
          - $ref: '#/components/schemas/Currency'
          readOnly: true
        includes_gst:
          type: boolean
          readOnly: true
        deposit_paid:
          type: boolean
          readOnly: true
        locality:
          type: string
          readOnly: true
        region:
          type: string
          readOnly: true
        seller_type:
          allOf:
          - $ref: '#/components/schemas/SellerType'
          readOnly: true
        is_verified:
          type: boolean
          readOnly: true
        photo_url:
          type: string
          nullable: true
          readOnly: true
        placeholder:
          type: string
          readOnly: true
        photo_count:
          type: integer
          readOnly: true
        video_count:
          type: integer
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/ListingKind'
          readOnly: true
        subcategory_label:
          type: string
          readOnly: true
        variant:
          type: string
          readOnly: true
        description:
          type: string
          readOnly: true
        gvm_kg:
          type: integer
          readOnly: true
          nullable: true
        gcm_kg:
          type: integer
          readOnly: true
          nullable: true
        atm_kg:
          type: integer
          readOnly: true
          nullable: true
        power_hp:
          type: integer
          readOnly: true
          nullable: true
        vin:
          type: string
          readOnly: true
        stock_number:
          type: string
          readOnly: true
        registration_expires_on:
          type: string
          format: date
          readOnly: true
          nullable: true
        fits_makes:
          type: array
          items:
            type: string
            maxLength: 60
          readOnly: true
        specs:
          type: object
          additionalProperties:
            type: string
          readOnly: true
        price_ex_gst:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        price_changed_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        ecommerce_enabled:
          type: boolean
          readOnly: true
        deposit_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        country:
          allOf:
          - $ref: '#/components/schemas/Country'
          readOnly: true
        postcode:
          type: string
          readOnly: true
        street_address:
          type: string
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
        lng:
          type: number
          format: double
          readOnly: true
        published_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
        web_url:
          type: string
          readOnly: true
        media:
          type: array
          items:
            $ref: '#/components/schemas/Media'
          readOnly: true
        seller:
          allOf:
          - $ref: '#/components/schemas/PublicSeller'
          readOnly: true
      required:
      - atm_kg
      - axle_configuration
      - category
      - condition
      - country
      - currency
      - deposit_amount
      - deposit_paid
      - description
      - ecommerce_enabled
      - fits_makes
      - gcm_kg
      - gvm_kg
      - hours
      - id
      - includes_gst
      - is_verified
      - kind
      - lat
      - lng
      - locality
      - make
      - media
      - model
      - odometer_km
      - part_number
      - photo_count
      - photo_url
      - placeholder
      - poa
      - postcode
      - power_hp
      - previous_price
      - price
      - price_changed_at
      - price_ex_gst
      - published_at
      - region
      - registration_expires_on
      - seller
      - seller_type
      - specs
      - status
      - stock_number
      - street_address
      - subcategory
      - subcategory_label
      - title
      - transmission
      - updated_at
      - variant
      - video_count
      - vin
      - web_url
      - year
    ListingKind:
      enum:
      - vehicle
      - trailer
      - part
      type: string
      description: |-
        * `vehicle` - Vehicle
        * `trailer` - Trailer
        * `part` - Part
    ListingReport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/ReasonEnum'
        details:
          type: string
          maxLength: 1000
      required:
      - reason
    ListingReportRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/ReasonEnum'
        details:
          type: string
          maxLength: 1000
      required:
      - reason
    ListingSort:
      enum:
      - newest
      - price_asc
      - price_desc
      - distance
      - year
      type: string
      description: |-
        * `newest` - Newest first
        * `price_asc` - Lowest price
        * `price_desc` - Highest price
        * `distance` - Nearest first
        * `year` - Latest year
    ListingStats:
      type: object
      properties:
        view_count:
          type: integer
        call_count:
          type: integer
          description: Taps on Call.
        enquiry_count:
          type: integer
        watcher_count:
          type: integer
      required:
      - call_count
      - enquiry_count
      - view_count
      - watcher_count
    ListingStatus:
      enum:
      - draft
      - active
      - sold
      - removed
      type: string
      description: |-
        * `draft` - Draft
        * `active` - Active
        * `sold` - Sold
        * `removed` - Removed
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
    ModelCount:
      type: object
      description: '`value` is a `make_model` filter value.'
      properties:
        label:
          type: string
        value:
          type: string
        count:
          type: integer
        make:
          type: string
      required:
      - count
      - label
      - make
      - value
    NewStockImportKey:
      type: object
      properties:
        key:
          $ref: '#/components/schemas/StockImportKey'
        secret:
          type: string
          description: Returned only once.
      required:
      - key
      - secret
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
    Order:
      type: object
      description: An order as the signed-in buyer or seller sees it.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        listing:
          allOf:
          - $ref: '#/components/schemas/ListingCard'
          readOnly: true
        role:
          allOf:
          - $ref: '#/components/schemas/OrderRole'
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/OrderKind'
          readOnly: true
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
        currency:
          allOf:
          - $ref: '#/components/schemas/Currency'
          readOnly: true
        listing_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/OrderStatus'
          readOnly: true
          default: pending
        failure_reason:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/OrderFailureReason'
          - $ref: '#/components/schemas/BlankEnum'
        is_refund_due:
          type: boolean
          readOnly: true
        payment_method:
          allOf:
          - $ref: '#/components/schemas/PaymentMethod'
          readOnly: true
        payment_ref:
          type: string
          readOnly: true
          title: Reference
        checkout_url:
          type: string
          nullable: true
          readOnly: true
        contact:
          allOf:
          - $ref: '#/components/schemas/OrderContact'
          nullable: true
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        expires_at:
          type: string
          format: date-time
          readOnly: true
        paid_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        paid_out_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        refunded_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - amount
      - checkout_url
      - contact
      - created_at
      - currency
      - expires_at
      - failure_reason
      - id
      - is_refund_due
      - kind
      - listing
      - listing_price
      - paid_at
      - paid_out_at
      - payment_method
      - payment_ref
      - refunded_at
      - role
      - status
    OrderContact:
      type: object
      properties:
        name:
          type: string
        phone:
          type: string
        email:
          type: string
          format: email
      required:
      - email
      - name
      - phone
    OrderCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        listing_id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/OrderKind'
        expected_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          description: The amount that the buyer confirmed. It only detects a price
            change.
        expected_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
        expected_currency:
          $ref: '#/components/schemas/Currency'
      required:
      - expected_amount
      - kind
      - listing_id
    OrderFailureReason:
      enum:
      - declined
      - expired
      - cancelled_by_buyer
      - cancelled_by_seller
      - listing_unavailable
      type: string
      description: |-
        * `declined` - Declined
        * `expired` - Expired
        * `cancelled_by_buyer` - Cancelled By Buyer
        * `cancelled_by_seller` - Cancelled By Seller
        * `listing_unavailable` - Listing Unavailable
    OrderKind:
      enum:
      - deposit
      - full
      type: string
      description: |-
        * `deposit` - Deposit
        * `full` - Full payment
    OrderRole:
      enum:
      - buyer
      - seller
      type: string
      description: |-
        * `buyer` - Buyer
        * `seller` - Seller
    OrderStatus:
      enum:
      - pending
      - paid
      - failed
      - refunded
      type: string
      description: |-
        * `pending` - Pending
        * `paid` - Paid
        * `failed` - Failed
        * `refunded` - Refunded
    OwnListing:
      type: object
      description: A card, with every field that the editor changes.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ListingStatus'
          readOnly: true
        category:
          allOf:
          - $ref: '#/components/schemas/Category'
          readOnly: true
        subcategory:
          type: string
          readOnly: true
        make:
          type: string
          readOnly: true
        model:
          type: string
          readOnly: true
        year:
          type: integer
          readOnly: true
          nullable: true
        condition:
          allOf:
          - $ref: '#/components/schemas/Condition'
          readOnly: true
        odometer_km:
          type: integer
          readOnly: true
          nullable: true
        hours:
          type: integer
          readOnly: true
          nullable: true
        axle_configuration:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/AxleConfiguration'
          - $ref: '#/components/schemas/BlankEnum'
        transmission:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/Transmission'
          - $ref: '#/components/schemas/BlankEnum'
        part_number:
          type: string
          readOnly: true
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        previous_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        poa:
          type: boolean
          readOnly: true
        currency:
          allOf:
          - $ref: '#/components/schemas/Currency'
          readOnly: true
        includes_gst:
          type: boolean
          readOnly: true
        deposit_paid:
          type: boolean
          readOnly: true
        locality:
          type: string
          readOnly: true
        region:
          type: string
          readOnly: true
        seller_type:
          allOf:
          - $ref: '#/components/schemas/SellerType'
          readOnly: true
        is_verified:
          type: boolean
          readOnly: true
        photo_url:
          type: string
          nullable: true
          readOnly: true
        placeholder:
          type: string
          readOnly: true
        photo_count:
          type: integer
          readOnly: true
        video_count:
          type: integer
          readOnly: true
        variant:
          type: string
          readOnly: true
        description:
          type: string
          readOnly: true
        gvm_kg:
          type: integer
          readOnly: true
          nullable: true
        gcm_kg:
          type: integer
          readOnly: true
          nullable: true
        atm_kg:
          type: integer
          readOnly: true
          nullable: true
        power_hp:
          type: integer
          readOnly: true
          nullable: true
        vin:
          type: string
          readOnly: true
        stock_number:
          type: string
          readOnly: true
        registration_expires_on:
          type: string
          format: date
          readOnly: true
          nullable: true
        fits_makes:
          type: array
          items:
            type: string
          readOnly: true
        specs:
          type: object
          additionalProperties:
            type: string
          readOnly: true
        price_ex_gst:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        ecommerce_enabled:
          type: boolean
          readOnly: true
        deposit_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        country:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/Country'
          - $ref: '#/components/schemas/BlankEnum'
        postcode:
          type: string
          readOnly: true
        street_address:
          type: string
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
          nullable: true
        lng:
          type: number
          format: double
          readOnly: true
          nullable: true
        kind:
          allOf:
          - $ref: '#/components/schemas/ListingKind'
          readOnly: true
        web_url:
          type: string
          readOnly: true
        stats:
          allOf:
          - $ref: '#/components/schemas/ListingStats'
          readOnly: true
        removal_reason:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
        published_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        price_changed_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - atm_kg
      - axle_configuration
      - category
      - condition
      - country
      - created_at
      - currency
      - deposit_amount
      - deposit_paid
      - description
      - ecommerce_enabled
      - fits_makes
      - gcm_kg
      - gvm_kg
      - hours
      - id
      - includes_gst
      - is_verified
      - kind
      - lat
      - lng
      - locality
      - make
      - model
      - odometer_km
      - part_number
      - photo_count
      - photo_url
      - placeholder
      - poa
      - postcode
      - power_hp
      - previous_price
      - price
      - price_changed_at
      - price_ex_gst
      - published_at
      - region
      - registration_expires_on
      - removal_reason
      - seller_type
      - specs
      - stats
      - status
      - stock_number
      - street_address
      - subcategory
      - title
      - transmission
      - updated_at
      - variant
      - video_count
      - vin
      - web_url
      - year
    OwnListingCounts:
      type: object
      properties:
        all:
          type: integer
        draft:
          type: integer
        active:
          type: integer
        sold:
          type: integer
        removed:
          type: integer
      required:
      - active
      - all
      - draft
      - removed
      - sold
    OwnListingDetail:
      type: object
      description: A card, with every field that the editor changes.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ListingStatus'
          readOnly: true
        category:
          allOf:
          - $ref: '#/components/schemas/Category'
          readOnly: true
        subcategory:
          type: string
          readOnly: true
        make:
          type: string
          readOnly: true
        model:
          type: string
          readOnly: true
        year:
          type: integer
          readOnly: true
          nullable: true
        condition:
          allOf:
          - $ref: '#/components/schemas/Condition'
          readOnly: true
        odometer_km:
          type: integer
          readOnly: true
          nullable: true
        hours:
          type: integer
          readOnly: true
          nullable: true
        axle_configuration:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/AxleConfiguration'
          - $ref: '#/components/schemas/BlankEnum'
        transmission:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/Transmission'
          - $ref: '#/components/schemas/BlankEnum'
        part_number:
          type: string
          readOnly: true
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        previous_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        poa:
          type: boolean
          readOnly: true
        currency:
          allOf:
          - $ref: '#/components/schemas/Currency'
          readOnly: true
        includes_gst:
          type: boolean
          readOnly: true
        deposit_paid:
          type: boolean
          readOnly: true
        locality:
          type: string
          readOnly: true
        region:
          type: string
          readOnly: true
        seller_type:
          allOf:
          - $ref: '#/components/schemas/SellerType'
          readOnly: true
        is_verified:
          type: boolean
          readOnly: true
        photo_url:
          type: string
          nullable: true
          readOnly: true
        placeholder:
          type: string
          readOnly: true
        photo_count:
          type: integer
          readOnly: true
        video_count:
          type: integer
          readOnly: true
        variant:
          type: string
          readOnly: true
        description:
          type: string
          readOnly: true
        gvm_kg:
          type: integer
          readOnly: true
          nullable: true
        gcm_kg:
          type: integer
          readOnly: true
          nullable: true
        atm_kg:
          type: integer
          readOnly: true
          nullable: true
        power_hp:
          type: integer
          readOnly: true
          nullable: true
        vin:
          type: string
          readOnly: true
        stock_number:
          type: string
          readOnly: true
        registration_expires_on:
          type: string
          format: date
          readOnly: true
          nullable: true
        fits_makes:
          type: array
          items:
            type: string
          readOnly: true
        specs:
          type: object
          additionalProperties:
            type: string
          readOnly: true
        price_ex_gst:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        ecommerce_enabled:
          type: boolean
          readOnly: true
        deposit_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        country:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/Country'
          - $ref: '#/components/schemas/BlankEnum'
        postcode:
          type: string
          readOnly: true
        street_address:
          type: string
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
          nullable: true
        lng:
          type: number
          format: double
          readOnly: true
          nullable: true
        kind:
          allOf:
          - $ref: '#/components/schemas/ListingKind'
          readOnly: true
        web_url:
          type: string
          readOnly: true
        stats:
          allOf:
          - $ref: '#/components/schemas/ListingStats'
          readOnly: true
        removal_reason:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
        published_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        price_changed_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        media:
          type: array
          items:
            $ref: '#/components/schemas/Media'
          readOnly: true
      required:
      - atm_kg
      - axle_configuration
      - category
      - condition
      - country
      - created_at
      - currency
      - deposit_amount
      - deposit_paid
      - description
      - ecommerce_enabled
      - fits_makes
      - gcm_kg
      - gvm_kg
      - hours
      - id
      - includes_gst
      - is_verified
      - kind
      - lat
      - lng
      - locality
      - make
      - media
      - model
      - odometer_km
      - part_number
      - photo_count
      - photo_url
      - placeholder
      - poa
      - postcode
      - power_hp
      - previous_price
      - price
      - price_changed_at
      - price_ex_gst
      - published_at
      - region
      - registration_expires_on
      - removal_reason
      - seller_type
      - specs
      - stats
      - status
      - stock_number
      - street_address
      - subcategory
      - title
      - transmission
      - updated_at
      - variant
      - video_count
      - vin
      - web_url
      - year
    PaginatedEnquiryGroupList:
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
            $ref: '#/components/schemas/EnquiryGroup'
    PaginatedEnquiryList:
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
            $ref: '#/components/schemas/Enquiry'
    PaginatedFeedRequestList:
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
            $ref: '#/components/schemas/FeedRequest'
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
    PaginatedOrderList:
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
            $ref: '#/components/schemas/Order'
    PaginatedOwnListingList:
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
            $ref: '#/components/schemas/OwnListing'
    PaginatedRankedListingList:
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
            $ref: '#/components/schemas/RankedListing'
    PaginatedSavedSearchList:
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
            $ref: '#/components/schemas/SavedSearch'
    PaginatedSellerBlockList:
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
            $ref: '#/components/schemas/SellerBlock'
    PaginatedStockImportHeadList:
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
            $ref: '#/components/schemas/StockImportHead'
    PaginatedStockImportKeyList:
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
            $ref: '#/components/schemas/StockImportKey'
    PaginatedStockImportRowList:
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
            $ref: '#/components/schemas/StockImportRow'
    PaginatedWantToBuyList:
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
            $ref: '#/components/schemas/WantToBuy'
    PaginatedWatchItemList:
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
            $ref: '#/components/schemas/WatchItem'
    PatchedListingInputRequest:
      type: object
      description: Every field is optional, because a draft is saved as it is typed.
      properties:
        category:
          $ref: '#/components/schemas/Category'
        subcategory:
          type: string
          maxLength: 40
        make:
          type: string
          maxLength: 60
        model:
          type: string
          maxLength: 100
        variant:
          type: string
          maxLength: 80
        year:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        condition:
          $ref: '#/components/schemas/Condition'
        description:
          type: string
          maxLength: 5000
        odometer_km:
          type: integer
          maximum: 9999999
          minimum: 0
          nullable: true
        hours:
          type: integer
          maximum: 999999
          minimum: 0
          nullable: true
        gvm_kg:
          type: integer
          maximum: 999999
          minimum: 0
          nullable: true
        gcm_kg:
          type: integer
          maximum: 999999
          minimum: 0
          nullable: true
        atm_kg:
          type: integer
          maximum: 999999
          minimum: 0
          nullable: true
        power_hp:
          type: integer
          maximum: 5000
          minimum: 0
          nullable: true
        axle_configuration:
          oneOf:
          - $ref: '#/components/schemas/AxleConfiguration'
          - $ref: '#/components/schemas/BlankEnum'
        transmission:
          oneOf:
          - $ref: '#/components/schemas/Transmission'
          - $ref: '#/components/schemas/BlankEnum'
        vin:
          type: string
          maxLength: 30
        stock_number:
          type: string
          maxLength: 40
        registration_expires_on:
          type: string
          format: date
          nullable: true
        part_number:
          type: string
          maxLength: 60
        fits_makes:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 60
          maxItems: 30
        specs:
          type: object
          additionalProperties:
            type: string
            minLength: 1
            maxLength: 200
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          nullable: true
        price_ex_gst:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          description: 'In place of price: GST is added to it, and includes_gst is
            set.'
        poa:
          type: boolean
        currency:
          $ref: '#/components/schemas/Currency'
        includes_gst:
          type: boolean
        ecommerce_enabled:
          type: boolean
        deposit_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          nullable: true
        country:
          oneOf:
          - $ref: '#/components/schemas/Country'
          - $ref: '#/components/schemas/BlankEnum'
        region:
          type: string
          maxLength: 60
        locality:
          type: string
          maxLength: 80
        postcode:
          type: string
          maxLength: 10
        street_address:
          type: string
          maxLength: 120
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
    PatchedProfileUpdateRequest:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
        phone:
          type: string
          maxLength: 30
        time_zone:
          type: string
          minLength: 1
          maxLength: 64
        notify_price_drops:
          type: boolean
        notify_enquiries:
          type: boolean
        notify_dealer_responses:
          type: boolean
    PatchedSavedSearchUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        instant_push:
          type: boolean
        weekly_digest:
          type: boolean
    PatchedStockImportUpdateRequest:
      type: object
      properties:
        mapping:
          type: object
          additionalProperties:
            enum:
            - ignored
            - stock_number
            - vin
            - title
            - make
            - model
            - variant
            - year
            - body
            - condition
            - status
            - price
            - price_ex_gst
            - gst
            - poa
            - currency
            - odometer_km
            - odometer_miles
            - odometer_unit
            - hours
            - location
            - postcode
            - region
            - country
            - description
            - photos
            - gvm_kg
            - gcm_kg
            - atm_kg
            - axle_configuration
            - transmission
            - power_hp
            - power_kw
            - registration_expiry
            - part_name
            - part_number
            - fits_makes
            - specification
            - listing_id
            type: string
            description: |-
              * `ignored` - Not imported
              * `stock_number` - Stock number
              * `vin` - VIN or chassis number
              * `title` - Year, make and model
              * `make` - Make
              * `model` - Model
              * `variant` - Variant
              * `year` - Year
              * `body` - Body type
              * `condition` - New or used
              * `status` - Sold or for sale
              * `price` - Price, inc GST
              * `price_ex_gst` - Price, ex GST
              * `gst` - GST included or extra
              * `poa` - POA, yes or no
              * `currency` - Currency
              * `odometer_km` - Kilometres
              * `odometer_miles` - Miles
              * `odometer_unit` - Odometer unit
              * `hours` - Hours
              * `location` - Location
              * `postcode` - Postcode
              * `region` - State or region
              * `country` - Country
              * `description` - Description
              * `photos` - Photo links
              * `gvm_kg` - GVM
              * `gcm_kg` - GCM
              * `atm_kg` - ATM
              * `axle_configuration` - Axle configuration
              * `transmission` - Transmission
              * `power_hp` - Power, hp
              * `power_kw` - Power, kW
              * `registration_expiry` - Rego expiry
              * `part_name` - Part name
              * `part_number` - Part number
              * `fits_makes` - Fits makes
              * `specification` - Extra specification
              * `listing_id` - Haulyard ID
          description: The field of each column to correct, by the column's header.
        answers:
          type: object
          additionalProperties:
            type: string
            minLength: 1
            maxLength: 500
          description: The value of the chosen option, by the question's key.
        remove_missing:
          type: boolean
        publish:
          type: boolean
    PatchedUploadReportRequest:
      type: object
      properties:
        upload_state:
          $ref: '#/components/schemas/ReportedUploadState'
    PaymentMethod:
      enum:
      - card
      - bank_transfer
      type: string
      description: |-
        * `card` - Card
        * `bank_transfer` - Bank Transfer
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
    Pin:
      type: object
      properties:
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        count:
          type: integer
        bounds:
          allOf:
          - $ref: '#/components/schemas/Bounds'
          description: As filters, these select exactly the pin's listings.
        is_one_position:
          type: boolean
          description: Zooming in will not split the pin.
        listing:
          allOf:
          - $ref: '#/components/schemas/PinListing'
          nullable: true
          description: Set when `count` is 1.
      required:
      - bounds
      - count
      - is_one_position
      - lat
      - listing
      - lng
    PinListing:
      type: object
      properties:
        id:
          type: string
          format: uuid
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
          description: Null for POA.
        currency:
          $ref: '#/components/schemas/Currency'
      required:
      - currency
      - id
      - price
    PinMap:
      type: object
      properties:
        count:
          type: integer
        bounds:
          allOf:
          - $ref: '#/components/schemas/Bounds'
          nullable: true
          description: Around every match.
        pins:
          type: array
          items:
            $ref: '#/components/schemas/Pin'
      required:
      - bounds
      - count
      - pins
    PlaceKindEnum:
      enum:
      - locality
      - region
      type: string
      description: |-
        * `locality` - Locality
        * `region` - Region
    PriceChangeEnum:
      enum:
      - unchanged
      - dropped
      - changed
      type: string
      description: |-
        * `unchanged` - Unchanged
        * `dropped` - Dropped
        * `changed` - Changed
    PriceGuide:
      type: object
      description: Asking prices of comparable active listings, converted to `currency`.
      properties:
        count:
          type: integer
          description: Excludes the listing itself and POA listings.
        currency:
          $ref: '#/components/schemas/Currency'
        price_min:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        price_lower_quartile:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        price_median:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        price_upper_quartile:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        price_max:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        year_min:
          type: integer
        year_max:
          type: integer
        filters:
          allOf:
          - $ref: '#/components/schemas/SearchFilters'
          description: The search that lists the comparables.
      required:
      - count
      - currency
      - filters
      - price_lower_quartile
      - price_max
      - price_median
      - price_min
      - price_upper_quartile
      - year_max
      - year_min
    PriceGuideResponse:
      type: object
      properties:
        price_guide:
          allOf:
          - $ref: '#/components/schemas/PriceGuide'
          nullable: true
          description: Null below five comparables.
      required:
      - price_guide
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        name:
          type: string
          readOnly: true
        phone:
          type: string
          readOnly: true
        time_zone:
          type: string
          readOnly: true
        notify_price_drops:
          type: boolean
          readOnly: true
        notify_enquiries:
          type: boolean
          readOnly: true
        notify_dealer_responses:
          type: boolean
          readOnly: true
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
        dealer:
          allOf:
          - $ref: '#/components/schemas/DealerProfile'
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - dealer
      - email
      - id
      - name
      - notify_dealer_responses
      - notify_enquiries
      - notify_price_drops
      - phone
      - role
      - time_zone
    PublicDealer:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        business_name:
          type: string
          readOnly: true
        is_verified:
          type: boolean
          readOnly: true
        logo_url:
          type: string
          nullable: true
          readOnly: true
        phone:
          type: string
          readOnly: true
        country:
          allOf:
          - $ref: '#/components/schemas/Country'
          readOnly: true
        region:
          type: string
          readOnly: true
        locality:
          type: string
          readOnly: true
        postcode:
          type: string
          readOnly: true
        street_address:
          type: string
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
        lng:
          type: number
          format: double
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - business_name
      - country
      - created_at
      - id
      - is_verified
      - lat
      - lng
      - locality
      - logo_url
      - phone
      - postcode
      - region
      - street_address
    PublicSeller:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/SellerType'
        name:
          type: string
        phone:
          type: string
          description: Empty if there is none, or the listing is not active.
        dealer:
          allOf:
          - $ref: '#/components/schemas/PublicDealer'
          nullable: true
        stock_count:
          type: integer
          nullable: true
          description: Null for a private seller.
        is_viewer:
          type: boolean
        is_blocked:
          type: boolean
      required:
      - dealer
      - id
      - is_blocked
      - is_viewer
      - name
      - phone
      - stock_count
      - type
    PushPlatform:
      enum:
      - ios
      - android
      type: string
      description: |-
        * `ios` - Ios
        * `android` - Android
    PushTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 512
          pattern: ^[!-~]+$
        platform:
          $ref: '#/components/schemas/PushPlatform'
      required:
      - platform
      - token
    RankedListing:
      type: object
      description: What a list shows of a listing. Callers select_related("dealer").
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ListingStatus'
          readOnly: true
        category:
          allOf:
          - $ref: '#/components/schemas/Category'
          readOnly: true
        subcategory:
          type: string
          readOnly: true
        make:
          type: string
          readOnly: true
        model:
          type: string
          readOnly: true
        year:
          type: integer
          readOnly: true
          nullable: true
        condition:
          allOf:
          - $ref: '#/components/schemas/Condition'
          readOnly: true
        odometer_km:
          type: integer
          readOnly: true
          nullable: true
        hours:
          type: integer
          readOnly: true
          nullable: true
        axle_configuration:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/AxleConfiguration'
          - $ref: '#/components/schemas/BlankEnum'
        transmission:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/Transmission'
          - $ref: '#/components/schemas/BlankEnum'
        part_number:
          type: string
          readOnly: true
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        previous_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        poa:
          type: boolean
          readOnly: true
        currency:
          allOf:
          - $ref: '#/components/schemas/Currency'
          readOnly: true
        includes_gst:
          type: boolean
          readOnly: true
        deposit_paid:
          type: boolean
          readOnly: true
        locality:
          type: string
          readOnly: true
        region:
          type: string
          readOnly: true
        seller_type:
          allOf:
          - $ref: '#/components/schemas/SellerType'
          readOnly: true
        is_verified:
          type: boolean
          readOnly: true
        photo_url:
          type: string
          nullable: true
          readOnly: true
        placeholder:
          type: string
          readOnly: true
        photo_count:
          type: integer
          readOnly: true
        video_count:
          type: integer
          readOnly: true
        is_match:
          type: boolean
          readOnly: true
          description: Meets every criterion.
        is_offered:
          type: boolean
          readOnly: true
          description: Already sent to the buyer.
      required:
      - axle_configuration
      - category
      - condition
      - currency
      - deposit_paid
      - hours
      - id
      - includes_gst
      - is_match
      - is_offered
      - is_verified
      - locality
      - make
      - model
      - odometer_km
      - part_number
      - photo_count
      - photo_url
      - placeholder
      - poa
      - previous_price
      - price
      - region
      - seller_type
      - status
      - subcategory
      - title
      - transmission
      - video_count
      - year
    ReadEnquiriesRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
      required:
      - ids
    ReasonEnum:
      enum:
      - scam
      - already_sold
      - misleading
      - stolen
      - offensive
      - other
      type: string
      description: |-
        * `scam` - Looks like a scam
        * `already_sold` - Already sold
        * `misleading` - Wrong or misleading details
        * `stolen` - Stolen goods
        * `offensive` - Offensive content
        * `other` - Something else
    RefreshTokenRequest:
      type: object
      properties:
        refresh_token:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - refresh_token
    Relaxation:
      type: object
      description: 'A wider search. Its label reads on from its count: "12 within
        250 km".'
      properties:
        label:
          type: string
        count:
          type: integer
        is_count_capped:
          type: boolean
        filters:
          $ref: '#/components/schemas/SearchFilters'
      required:
      - count
      - filters
      - is_count_capped
      - label
    ReportedUploadState:
      enum:
      - uploaded
      - failed
      type: string
      description: |-
        * `uploaded` - Uploaded
        * `failed` - Failed
    RepricedListingRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          nullable: true
          description: The price that the seller saw.
      required:
      - id
      - price
    RespondingDealer:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        business_name:
          type: string
          readOnly: true
        phone:
          type: string
          readOnly: true
        locality:
          type: string
          readOnly: true
        region:
          type: string
          readOnly: true
        is_verified:
          type: boolean
          readOnly: true
      required:
      - business_name
      - id
      - is_verified
      - locality
      - phone
      - region
    Role:
      enum:
      - buyer
      - seller
      - dealer
      type: string
      description: |-
        * `buyer` - Buyer
        * `seller` - Seller
        * `dealer` - Dealer
    RowAction:
      enum:
      - created
      - updated
      - unchanged
      - invalid
      - skipped
      - missing
      - removed
      type: string
      description: |-
        * `created` - Created
        * `updated` - Updated
        * `unchanged` - Unchanged
        * `invalid` - Invalid
        * `skipped` - Skipped
        * `missing` - Missing
        * `removed` - Removed
    SavedSearch:
      type: object
      description: Needs the context from `build_serializer_context`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        query:
          type: string
          readOnly: true
        filters:
          allOf:
          - $ref: '#/components/schemas/SearchFilters'
          readOnly: true
        filter_labels:
          type: array
          items:
            type: string
          readOnly: true
        locality_name:
          type: string
          readOnly: true
        instant_push:
          type: boolean
          readOnly: true
        weekly_digest:
          type: boolean
          readOnly: true
        new_match_count:
          type: integer
          readOnly: true
        last_notified_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - filter_labels
      - filters
      - id
      - instant_push
      - last_notified_at
      - locality_name
      - name
      - new_match_count
      - query
      - weekly_digest
    SavedSearchCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          default: ''
          description: Suggested if blank.
          maxLength: 60
        query:
          type: string
          default: ''
          maxLength: 200
        filters:
          $ref: '#/components/schemas/SearchFiltersRequest'
        instant_push:
          type: boolean
          default: true
        weekly_digest:
          type: boolean
          default: true
    SearchFilters:
      type: object
      description: The values of one filter are ORed, and different filters are ANDed.
      properties:
        keywords:
          type: string
          description: Words to match. Unlike `q`, never corrected or read as filters.
          maxLength: 200
        category:
          type: array
          items:
            $ref: '#/components/schemas/Category'
          description: Parts are searched only when `parts` is the one category.
          maxItems: 60
        subcategory:
          type: array
          items:
            type: string
            maxLength: 170
          maxItems: 60
        make:
          type: array
          items:
            type: string
            maxLength: 170
          maxItems: 60
        model:
          type: array
          items:
            type: string
            maxLength: 170
          maxItems: 60
        make_model:
          type: array
          items:
            type: string
            maxLength: 170
          description: '`Kenworth:T909`. ORed with `make`.'
          maxItems: 60
        condition:
          type: array
          items:
            $ref: '#/components/schemas/Condition'
          maxItems: 60
        country:
          type: array
          items:
            $ref: '#/components/schemas/Country'
          maxItems: 60
        region:
          type: array
          items:
            type: string
            maxLength: 170
          maxItems: 60
        axle_configuration:
          type: array
          items:
            $ref: '#/components/schemas/AxleConfiguration'
          maxItems: 60
        transmission:
          type: array
          items:
            $ref: '#/components/schemas/Transmission'
          maxItems: 60
        seller_type:
          type: array
          items:
            $ref: '#/components/schemas/SellerType'
          maxItems: 60
        dealer_id:
          type: string
          format: uuid
        price_min:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
        price_max:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
        price_currency:
          allOf:
          - $ref: '#/components/schemas/Currency'
          description: |-
            Of the price bounds; AUD when absent.

            * `AUD` - Australian dollar
            * `NZD` - New Zealand dollar
            * `USD` - US dollar
        year_min:
          type: integer
          maximum: 2100
          minimum: 0
        year_max:
          type: integer
          maximum: 2100
          minimum: 0
        odometer_km_min:
          type: integer
          maximum: 99999999
          minimum: 0
        odometer_km_max:
          type: integer
          maximum: 99999999
          minimum: 0
        gvm_kg_min:
          type: integer
          maximum: 99999999
          minimum: 0
        gvm_kg_max:
          type: integer
          maximum: 99999999
          minimum: 0
        power_hp_min:
          type: integer
          maximum: 99999999
          minimum: 0
        power_hp_max:
          type: integer
          maximum: 99999999
          minimum: 0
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
        radius_km:
          type: integer
          maximum: 20016
          minimum: 1
        south:
          type: number
          format: double
          maximum: 90
          minimum: -90
          description: With the other edges, a map box.
        west:
          type: number
          format: double
          maximum: 180
          minimum: -180
          description: Above `east` across 180°.
        north:
          type: number
          format: double
          maximum: 90
          minimum: -90
        east:
          type: number
          format: double
          maximum: 180
          minimum: -180
        part_number:
          type: string
          description: Matches anywhere in the number, ignoring case and separators.
          maxLength: 200
        fits_make:
          type: array
          items:
            type: string
            maxLength: 170
          maxItems: 60
    SearchFiltersRequest:
      type: object
      description: The values of one filter are ORed, and different filters are ANDed.
      properties:
        keywords:
          type: string
          description: Words to match. Unlike `q`, never corrected or read as filters.
          maxLength: 200
        category:
          type: array
          items:
            $ref: '#/components/schemas/Category'
          description: Parts are searched only when `parts` is the one category.
          maxItems: 60
        subcategory:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
        make:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
        model:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
        make_model:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          description: '`Kenworth:T909`. ORed with `make`.'
          maxItems: 60
        condition:
          type: array
          items:
            $ref: '#/components/schemas/Condition'
          maxItems: 60
        country:
          type: array
          items:
            $ref: '#/components/schemas/Country'
          maxItems: 60
        region:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
        axle_configuration:
          type: array
          items:
            $ref: '#/components/schemas/AxleConfiguration'
          maxItems: 60
        transmission:
          type: array
          items:
            $ref: '#/components/schemas/Transmission'
          maxItems: 60
        seller_type:
          type: array
          items:
            $ref: '#/components/schemas/SellerType'
          maxItems: 60
        dealer_id:
          type: string
          format: uuid
        price_min:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
        price_max:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
        price_currency:
          allOf:
          - $ref: '#/components/schemas/Currency'
          description: |-
            Of the price bounds; AUD when absent.

            * `AUD` - Australian dollar
            * `NZD` - New Zealand dollar
            * `USD` - US dollar
        year_min:
          type: integer
          maximum: 2100
          minimum: 0
        year_max:
          type: integer
          maximum: 2100
          minimum: 0
        odometer_km_min:
          type: integer
          maximum: 99999999
          minimum: 0
        odometer_km_max:
          type: integer
          maximum: 99999999
          minimum: 0
        gvm_kg_min:
          type: integer
          maximum: 99999999
          minimum: 0
        gvm_kg_max:
          type: integer
          maximum: 99999999
          minimum: 0
        power_hp_min:
          type: integer
          maximum: 99999999
          minimum: 0
        power_hp_max:
          type: integer
          maximum: 99999999
          minimum: 0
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
        radius_km:
          type: integer
          maximum: 20016
          minimum: 1
        south:
          type: number
          format: double
          maximum: 90
          minimum: -90
          description: With the other edges, a map box.
        west:
          type: number
          format: double
          maximum: 180
          minimum: -180
          description: Above `east` across 180°.
        north:
          type: number
          format: double
          maximum: 90
          minimum: -90
        east:
          type: number
          format: double
          maximum: 180
          minimum: -180
        part_number:
          type: string
          description: Matches anywhere in the number, ignoring case and separators.
          maxLength: 200
        fits_make:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 170
          maxItems: 60
    SearchPage:
      type: object
      properties:
        count:
          type: integer
        is_count_capped:
          type: boolean
          description: 'More than `count` match: "10,000+".'
        next:
          type: string
          format: uri
          nullable: true
        previous:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/SearchResult'
        interpretation:
          allOf:
          - $ref: '#/components/schemas/Interpretation'
          nullable: true
          description: Null without `q`.
        relaxations:
          type: array
          items:
            $ref: '#/components/schemas/Relaxation'
          description: Empty unless `count` is 0.
      required:
      - count
      - interpretation
      - is_count_capped
      - next
      - previous
      - relaxations
      - results
    SearchResult:
      type: object
      description: A card with its distance.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ListingStatus'
          readOnly: true
        category:
          allOf:
          - $ref: '#/components/schemas/Category'
          readOnly: true
        subcategory:
          type: string
          readOnly: true
        make:
          type: string
          readOnly: true
        model:
          type: string
          readOnly: true
        year:
          type: integer
          readOnly: true
          nullable: true
        condition:
          allOf:
          - $ref: '#/components/schemas/Condition'
          readOnly: true
        odometer_km:
          type: integer
          readOnly: true
          nullable: true
        hours:
          type: integer
          readOnly: true
          nullable: true
        axle_configuration:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/AxleConfiguration'
          - $ref: '#/components/schemas/BlankEnum'
        transmission:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/Transmission'
          - $ref: '#/components/schemas/BlankEnum'
        part_number:
          type: string
          readOnly: true
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        previous_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        poa:
          type: boolean
          readOnly: true
        currency:
          allOf:
          - $ref: '#/components/schemas/Currency'
          readOnly: true
        includes_gst:
          type: boolean
          readOnly: true
        deposit_paid:
          type: boolean
          readOnly: true
        locality:
          type: string
          readOnly: true
        region:
          type: string
          readOnly: true
        seller_type:
          allOf:
          - $ref: '#/components/schemas/SellerType'
          readOnly: true
        is_verified:
          type: boolean
          readOnly: true
        photo_url:
          type: string
          nullable: true
          readOnly: true
        placeholder:
          type: string
          readOnly: true
        photo_count:
          type: integer
          readOnly: true
        video_count:
          type: integer
          readOnly: true
        distance_km:
          type: number
          format: double
          readOnly: true
          nullable: true
          description: Null without `lat` and `lng`.
      required:
      - axle_configuration
      - category
      - condition
      - currency
      - deposit_paid
      - distance_km
      - hours
      - id
      - includes_gst
      - is_verified
      - locality
      - make
      - model
      - odometer_km
      - part_number
      - photo_count
      - photo_url
      - placeholder
      - poa
      - previous_price
      - price
      - region
      - seller_type
      - status
      - subcategory
      - title
      - transmission
      - video_count
      - year
    SellerBlock:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        seller_name:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - id
      - seller_name
    SellerBlockInputRequest:
      type: object
      properties:
        seller_id:
          type: string
          format: uuid
      required:
      - seller_id
    SellerType:
      enum:
      - dealer
      - private
      type: string
      description: |-
        * `dealer` - Dealer
        * `private` - Private seller
    SimilarListings:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ListingCard'
      required:
      - results
    SpecSuggestion:
      type: object
      properties:
        label:
          type: string
        categories:
          type: array
          items:
            $ref: '#/components/schemas/Category'
        options:
          type: array
          items:
            type: string
      required:
      - categories
      - label
      - options
    StockImport:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        file_name:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/StockImportStatus'
          readOnly: true
        failure_message:
          type: string
          readOnly: true
        row_count:
          type: integer
          readOnly: true
        api_key_name:
          type: string
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        commit_requested_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        remove_missing:
          type: boolean
          readOnly: true
          description: Remove the dealer's stock that the file does not mention.
        publish:
          type: boolean
          readOnly: true
          description: Publish the file's drafts once their photos have arrived.
        omitted_row_count:
          type: integer
          readOnly: true
          description: Heading and total rows.
        summary:
          allOf:
          - $ref: '#/components/schemas/StockImportSummary'
          readOnly: true
        row_errors:
          type: array
          items:
            $ref: '#/components/schemas/StockImportError'
          readOnly: true
        photos:
          allOf:
          - $ref: '#/components/schemas/StockImportPhotos'
          readOnly: true
        columns:
          type: array
          items:
            $ref: '#/components/schemas/StockImportColumn'
          readOnly: true
        private_columns:
          type: array
          items:
            type: string
          readOnly: true
        field_options:
          type: array
          items:
            $ref: '#/components/schemas/StockImportFieldOption'
          readOnly: true
        questions:
          type: array
          items:
            $ref: '#/components/schemas/StockImportQuestion'
          readOnly: true
      required:
      - api_key_name
      - columns
      - commit_requested_at
      - created_at
      - failure_message
      - field_options
      - file_name
      - id
      - omitted_row_count
      - photos
      - private_columns
      - publish
      - questions
      - remove_missing
      - row_count
      - row_errors
      - status
      - summary
    StockImportCellError:
      type: object
      properties:
        column:
          type: string
        value:
          type: string
        message:
          type: string
      required:
      - column
      - message
      - value
    StockImportChange:
      type: object
      properties:
        label:
          type: string
        before:
          type: string
        after:
          type: string
      required:
      - after
      - before
      - label
    StockImportColumn:
      type: object
      properties:
        header:
          type: string
        field:
          $ref: '#/components/schemas/ImportField'
        example:
          type: string
      required:
      - example
      - field
      - header
    StockImportError:
      type: object
      properties:
        column:
          type: string
        value:
          type: string
        message:
          type: string
        sheet:
          type: string
        row:
          type: integer
        identifier:
          type: string
      required:
      - column
      - identifier
      - message
      - row
      - sheet
      - value
    StockImportFieldOption:
      type: object
      properties:
        value:
          $ref: '#/components/schemas/ImportField'
        label:
          type: string
      required:
      - label
      - value
    StockImportHead:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        file_name:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/StockImportStatus'
          readOnly: true
        failure_message:
          type: string
          readOnly: true
        row_count:
          type: integer
          readOnly: true
        api_key_name:
          type: string
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        commit_requested_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - api_key_name
      - commit_requested_at
      - created_at
      - failure_message
      - file_name
      - id
      - row_count
      - status
    StockImportKey:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 60
        prefix:
          type: string
          readOnly: true
          description: The start of the secret, to recognise it.
        created_at:
          type: string
          format: date-time
          readOnly: true
        last_used_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - created_at
      - id
      - last_used_at
      - name
      - prefix
    StockImportKeyRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - name
    StockImportOption:
      type: object
      properties:
        value:
          type: string
        label:
          type: string
      required:
      - label
      - value
    StockImportPhotoFailure:
      type: object
      properties:
        id:
          type: integer
          readOnly: true
        title:
          type: string
          readOnly: true
        url:
          type: string
          format: uri
          readOnly: true
        failure_message:
          type: string
          readOnly: true
      required:
      - failure_message
      - id
      - title
      - url
    StockImportPhotos:
      type: object
      properties:
        pending_count:
          type: integer
        attached_count:
          type: integer
        failed_count:
          type: integer
        failures:
          type: array
          items:
            $ref: '#/components/schemas/StockImportPhotoFailure'
      required:
      - attached_count
      - failed_count
      - failures
      - pending_count
    StockImportQuestion:
      type: object
      properties:
        key:
          type: string
        prompt:
          type: string
        options:
          type: array
          items:
            $ref: '#/components/schemas/StockImportOption'
        is_required:
          type: boolean
          description: It blocks the commit until it is answered.
        answer:
          type: string
          nullable: true
        default:
          type: string
          nullable: true
          description: Assumed while answer is null.
      required:
      - answer
      - default
      - is_required
      - key
      - options
      - prompt
    StockImportRow:
      type: object
      properties:
        position:
          type: integer
          readOnly: true
        sheet:
          type: string
          readOnly: true
        row:
          type: integer
          readOnly: true
          nullable: true
          description: As numbered in a spreadsheet.
        action:
          allOf:
          - $ref: '#/components/schemas/RowAction'
          readOnly: true
        listing_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        identifier:
          type: string
          readOnly: true
        title:
          type: string
          readOnly: true
        note:
          type: string
          readOnly: true
        changes:
          type: array
          items:
            $ref: '#/components/schemas/StockImportChange'
          readOnly: true
        cell_errors:
          type: array
          items:
            $ref: '#/components/schemas/StockImportCellError'
          readOnly: true
      required:
      - action
      - cell_errors
      - changes
      - identifier
      - listing_id
      - note
      - position
      - row
      - sheet
      - title
    StockImportStatus:
      enum:
      - processing
      - ready
      - committed
      - failed
      type: string
      description: |-
        * `processing` - Processing
        * `ready` - Ready
        * `committed` - Committed
        * `failed` - Failed
    StockImportSummary:
      type: object
      properties:
        created_count:
          type: integer
        updated_count:
          type: integer
        unchanged_count:
          type: integer
        invalid_count:
          type: integer
        skipped_count:
          type: integer
        missing_count:
          type: integer
        removed_count:
          type: integer
        draft_count:
          type: integer
          description: Rows that are drafts unless published.
        applied_count:
          type: integer
          description: The commit's progress, of total_count.
        total_count:
          type: integer
      required:
      - applied_count
      - created_count
      - draft_count
      - invalid_count
      - missing_count
      - removed_count
      - skipped_count
      - total_count
      - unchanged_count
      - updated_count
    StockImportUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
          description: CSV or XLSX.
        remove_missing:
          type: boolean
          default: false
        publish:
          type: boolean
          default: false
        commit:
          type: boolean
          nullable: true
          description: Commit without a review. The default is true with an API key,
            else false.
      required:
      - file
    Suggestion:
      type: object
      properties:
        label:
          type: string
        count:
          type: integer
        filters:
          $ref: '#/components/schemas/SearchFilters'
      required:
      - count
      - filters
      - label
    SuggestionList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Suggestion'
      required:
      - results
    TokenPair:
      type: object
      properties:
        user_id:
          type: string
          format: uuid
        access_token:
          type: string
        refresh_token:
          type: string
      required:
      - access_token
      - refresh_token
      - user_id
    Transmission:
      enum:
      - manual_synchromesh
      - manual_constant_mesh
      - automated_manual
      - automatic
      type: string
      description: |-
        * `manual_synchromesh` - Manual
        * `manual_constant_mesh` - Roadranger
        * `automated_manual` - Automated
        * `automatic` - Automatic
    UnansweredCount:
      type: object
      properties:
        unanswered_count:
          type: integer
      required:
      - unanswered_count
    UnreadEnquiryCount:
      type: object
      properties:
        count:
          type: integer
      required:
      - count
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
    ValueCount:
      type: object
      properties:
        label:
          type: string
        value:
          type: string
        count:
          type: integer
      required:
      - count
      - label
      - value
    WantToBuy:
      type: object
      description: What both sides see of a request. It holds nothing that identifies
        the buyer.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/WantToBuyStatus'
          readOnly: true
        category:
          allOf:
          - $ref: '#/components/schemas/Category'
          readOnly: true
        subcategory:
          type: string
          readOnly: true
        make:
          type: string
          readOnly: true
        model:
          type: string
          readOnly: true
        year_from:
          type: integer
          readOnly: true
          nullable: true
        year_to:
          type: integer
          readOnly: true
          nullable: true
        max_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        currency:
          allOf:
          - $ref: '#/components/schemas/Currency'
          readOnly: true
        country:
          allOf:
          - $ref: '#/components/schemas/Country'
          readOnly: true
        region:
          type: string
          readOnly: true
        notes:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        expires_at:
          type: string
          format: date-time
          readOnly: true
        response_count:
          type: integer
          readOnly: true
      required:
      - category
      - country
      - created_at
      - currency
      - expires_at
      - id
      - make
      - max_price
      - model
      - notes
      - region
      - response_count
      - status
      - subcategory
      - title
      - year_from
      - year_to
    WantToBuyCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        category:
          $ref: '#/components/schemas/Category'
        subcategory:
          type: string
          maxLength: 40
        make:
          type: string
          maxLength: 60
        model:
          type: string
          maxLength: 100
        year_from:
          type: integer
          maximum: 2100
          minimum: 1900
          nullable: true
        year_to:
          type: integer
          maximum: 2100
          minimum: 1900
          nullable: true
        max_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          nullable: true
        currency:
          $ref: '#/components/schemas/Currency'
        country:
          $ref: '#/components/schemas/Country'
        region:
          type: string
          maxLength: 60
        notes:
          type: string
          maxLength: 1000
      required:
      - category
    WantToBuyDetail:
      type: object
      description: What both sides see of a request. It holds nothing that identifies
        the buyer.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/WantToBuyStatus'
          readOnly: true
        category:
          allOf:
          - $ref: '#/components/schemas/Category'
          readOnly: true
        subcategory:
          type: string
          readOnly: true
        make:
          type: string
          readOnly: true
        model:
          type: string
          readOnly: true
        year_from:
          type: integer
          readOnly: true
          nullable: true
        year_to:
          type: integer
          readOnly: true
          nullable: true
        max_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        currency:
          allOf:
          - $ref: '#/components/schemas/Currency'
          readOnly: true
        country:
          allOf:
          - $ref: '#/components/schemas/Country'
          readOnly: true
        region:
          type: string
          readOnly: true
        notes:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        expires_at:
          type: string
          format: date-time
          readOnly: true
        response_count:
          type: integer
          readOnly: true
        responses:
          type: array
          items:
            $ref: '#/components/schemas/DealerResponse'
          readOnly: true
      required:
      - category
      - country
      - created_at
      - currency
      - expires_at
      - id
      - make
      - max_price
      - model
      - notes
      - region
      - response_count
      - responses
      - status
      - subcategory
      - title
      - year_from
      - year_to
    WantToBuyStatus:
      enum:
      - open
      - closed
      - expired
      type: string
      description: |-
        * `open` - Open
        * `closed` - Closed
        * `expired` - Expired
    WatchInputRequest:
      type: object
      description: What the user saw, for a request that was queued offline or that
        undoes a removal.
      properties:
        price_at_add:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          nullable: true
        currency_at_add:
          $ref: '#/components/schemas/Currency'
        added_at:
          type: string
          format: date-time
    WatchItem:
      type: object
      properties:
        listing:
          allOf:
          - $ref: '#/components/schemas/ListingCard'
          readOnly: true
        listing_updated_at:
          type: string
          format: date-time
          readOnly: true
        added_at:
          type: string
          format: date-time
          readOnly: true
        price_at_add:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        currency_at_add:
          allOf:
          - $ref: '#/components/schemas/Currency'
          readOnly: true
        price_change:
          allOf:
          - $ref: '#/components/schemas/PriceChangeEnum'
          readOnly: true
      required:
      - added_at
      - currency_at_add
      - listing
      - listing_updated_at
      - price_at_add
      - price_change
    WatchedDetails:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ListingDetail'
      required:
      - results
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
  securitySchemes:
    stockImportKey:
      type: apiKey
      in: header
      name: Authorization
      description: '`Api-Key <secret>`'
    tokenAuth:
      type: http
      scheme: bearer
  responses:
    Error:
      description: The request was refused.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorResponse'
servers:
- url: /api/v1
