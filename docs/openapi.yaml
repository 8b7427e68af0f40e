openapi: 3.1.0
info:
  title: Binocle
  version: 1.0.0
  description: Generated from the contracts by `npm run build:openapi`.
security:
  - deviceId: []
components:
  securitySchemes:
    deviceId:
      type: apiKey
      in: header
      name: X-Device-Id
      description: A random UUID that the caller makes up and keeps
  schemas:
    ErrorReply:
      type: object
      properties:
        error:
          type: object
          properties:
            code:
              type: string
            message:
              type: string
          required:
            - code
            - message
      required:
        - error
    Country:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/CountryCode'
        name:
          type: string
        regionLabel:
          type: string
        regionCount:
          type: integer
      required:
        - code
        - name
        - regionLabel
        - regionCount
    CountryCode:
      type: string
      enum:
        - AT
        - CH
        - DE
        - DK
        - EE
        - FI
        - GB
        - IE
        - LT
        - LV
        - SE
    Region:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 64
        countryCode:
          $ref: '#/components/schemas/CountryCode'
        name:
          type: string
        centroidLat:
          type: number
        centroidLng:
          type: number
        bbox:
          type: array
          prefixItems:
            - type: number
            - type: number
            - type: number
            - type: number
          minItems: 4
          maxItems: 4
          description: West, south, east, north
        ruleSetId:
          type: string
        aliases:
          type: array
          items:
            type: string
        authority:
          type:
            - object
            - 'null'
          properties:
            name:
              type: string
            url:
              type: string
          required:
            - name
            - url
      required:
        - id
        - countryCode
        - name
        - centroidLat
        - centroidLng
        - bbox
        - ruleSetId
        - aliases
        - authority
    RuleSet:
      type: object
      properties:
        id:
          type: string
        version:
          type: integer
        coverage:
          type: string
          enum:
            - local
            - national
        checkedOn:
          type: string
          format: date
        authority:
          type:
            - object
            - 'null'
          properties:
            name:
              type: string
            url:
              type: string
          required:
            - name
            - url
        language:
          $ref: '#/components/schemas/Language'
        regionLanguage:
          allOf:
            - $ref: '#/components/schemas/Language'
            - type:
                - string
                - 'null'
        bins:
          type: array
          items:
            $ref: '#/components/schemas/Bin'
        kinds:
          type: array
          items:
            $ref: '#/components/schemas/Kind'
        itemRules:
          type: array
          items:
            $ref: '#/components/schemas/ItemRule'
      required:
        - id
        - version
        - coverage
        - checkedOn
        - authority
        - language
        - regionLanguage
        - bins
        - kinds
        - itemRules
    Language:
      type: string
      enum:
        - en
        - lt
        - de
        - fi
        - sv
        - da
        - et
        - lv
    Bin:
      type: object
      properties:
        id:
          type: string
        categoryId:
          $ref: '#/components/schemas/CategoryId'
        categoryIds:
          type: array
          items:
            $ref: '#/components/schemas/CategoryId'
        localName:
          type: string
        colourHex:
          type:
            - string
            - 'null'
          pattern: ^#[0-9A-Fa-f]{6}$
        requiresDropoff:
          type: boolean
        confirmed:
          type: boolean
        note:
          type:
            - string
            - 'null'
      required:
        - id
        - categoryId
        - categoryIds
        - localName
        - colourHex
        - requiresDropoff
        - confirmed
        - note
    CategoryId:
      type: string
      enum:
        - recycling
        - food
        - glass
        - general
        - paper
        - hazardous
        - textiles
        - electrical
        - garden
        - deposit
        - dropoff_other
    Kind:
      type: object
      properties:
        id:
          type: string
        madeOf:
          type:
            - string
            - 'null'
          enum:
            - plastic
            - glass
            - metal
            - paper
            - wood
            - textile
            - ceramic
            - rubber
            - leather
            - stone
            - foam
            - bioplastic
            - null
        packaging:
          type: boolean
        material:
          type:
            - string
            - 'null'
          enum:
            - glass
            - paper
            - cardboard
            - drink_cartons
            - plastic
            - cans
            - deposit
            - clothes
            - shoes
            - food
            - garden
            - general
            - hazardous_waste
            - batteries
            - car_batteries
            - bulbs
            - medicines
            - paint
            - chemicals
            - engine_oil
            - cooking_oil
            - electricals
            - small_appliances
            - large_appliances
            - scrap_metal
            - wood
            - rubble
            - bulky
            - tyres
            - null
          description: What a drop-off point must take
        mistakenFor:
          type:
            - string
            - 'null'
          description: The kind whose bin people wrongly use
        states:
          type: object
          properties:
            powered:
              type: string
            not_empty:
              type: string
            dirty:
              type: string
            worn_out:
              type: string
            large:
              type: string
            no_deposit:
              type: string
            empty:
              type: string
            clean:
              type: string
            unpowered:
              type: string
          description: The item that this becomes in each state
      required:
        - id
        - madeOf
        - packaging
        - material
        - mistakenFor
        - states
    ItemRule:
      type: object
      properties:
        itemKey:
          type: string
        kindId:
          type: string
        rank:
          type: integer
          description: How common the item is, from 1 (most days) to 5 (rare)
        name:
          type: string
        terms:
          type: array
          items:
            type: string
        broadTerms:
          type: array
          items:
            type: string
          description: Words that also mean items of other kinds
        states:
          type: object
          properties:
            powered:
              type: string
            not_empty:
              type: string
            dirty:
              type: string
            worn_out:
              type: string
            large:
              type: string
            no_deposit:
              type: string
            empty:
              type: string
            clean:
              type: string
            unpowered:
              type: string
          description: The item that this becomes in each state
        categoryId:
          $ref: '#/components/schemas/CategoryId'
        binId:
          type: string
        reason:
          type: string
        tips:
          type: array
          items:
            type: string
        exceptions:
          type: array
          items:
            type: object
            properties:
              when:
                type: string
              categoryId:
                $ref: '#/components/schemas/CategoryId'
              binId:
                type: string
            required:
              - when
              - categoryId
              - binId
      required:
        - itemKey
        - kindId
        - rank
        - name
        - terms
        - categoryId
        - binId
        - reason
        - tips
        - exceptions
    Identification:
      type: object
      properties:
        itemKey:
          type: string
        name:
          type: string
        confidence:
          type: number
          minimum: 0
          maximum: 1
          description: The chance that the bin is right
        rulesVersion:
          type: integer
        alternatives:
          type: array
          items:
            type: object
            properties:
              itemKey:
                type: string
              name:
                type: string
            required:
              - itemKey
              - name
      required:
        - itemKey
        - name
        - confidence
        - rulesVersion
        - alternatives
  parameters: {}
paths:
  /health:
    get:
      summary: Whether photos can be identified
      security: []
      responses:
        '200':
          description: They can
          content:
            application/json:
              schema:
                type: object
                properties:
                  status:
                    type: string
                    enum:
                      - ok
                required:
                  - status
        '503':
          description: model_unavailable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /countries:
    get:
      summary: The countries covered
      responses:
        '200':
          description: By name
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Country'
        '400':
          description: invalid_device_id
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /regions:
    get:
      summary: A country's regions
      parameters:
        - schema:
            type: string
          required: true
          name: country
          in: query
      responses:
        '200':
          description: All of them
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Region'
        '400':
          description: invalid_device_id, invalid_request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /regions/lookup:
    get:
      summary: The region at a position or, with none, the country of the caller's address
      parameters:
        - schema:
            type: number
            minimum: -90
            maximum: 90
          required: false
          name: lat
          in: query
        - schema:
            type: number
            minimum: -180
            maximum: 180
          required: false
          name: lng
          in: query
      responses:
        '200':
          description: countryCode and region are null outside coverage
          content:
            application/json:
              schema:
                type: object
                properties:
                  countryCode:
                    allOf:
                      - $ref: '#/components/schemas/CountryCode'
                      - type:
                          - string
                          - 'null'
                  region:
                    allOf:
                      - $ref: '#/components/schemas/Region'
                      - type:
                          - object
                          - 'null'
                  nearby:
                    type: array
                    items:
                      $ref: '#/components/schemas/Region'
                required:
                  - countryCode
                  - region
                  - nearby
        '400':
          description: invalid_device_id, invalid_request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /regions/postcode/{postcode}:
    get:
      summary: The councils that a UK postcode or outcode could be in
      parameters:
        - schema:
            type: string
          required: true
          name: postcode
          in: path
      responses:
        '200':
          description: Likeliest first, and one when certain
          content:
            application/json:
              schema:
                type: object
                properties:
                  regions:
                    type: array
                    items:
                      $ref: '#/components/schemas/Region'
                required:
                  - regions
        '400':
          description: invalid_device_id, invalid_postcode
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
        '404':
          description: postcode_unlisted
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /rulesets/{id}:
    get:
      summary: A region's bins and the rule for every item
      parameters:
        - schema:
            type: string
          required: true
          name: id
          in: path
        - schema:
            type: integer
            minimum: 0
          required: false
          name: since
          in: query
        - schema:
            $ref: '#/components/schemas/Language'
          required: false
          name: language
          in: query
      responses:
        '200':
          description: The rule set, flattened
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RuleSet'
        '304':
          description: The version is no higher than `since`
        '400':
          description: invalid_device_id, invalid_request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
        '404':
          description: not_found
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /identify:
    post:
      summary: Names the item in a photo, or in a description of 2 to 120 characters
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                regionId:
                  type: string
                  minLength: 1
                  maxLength: 64
                language:
                  $ref: '#/components/schemas/Language'
                text:
                  type: string
              required:
                - regionId
                - text
          multipart/form-data:
            schema:
              type: object
              properties:
                regionId:
                  type: string
                  minLength: 1
                  maxLength: 64
                language:
                  $ref: '#/components/schemas/Language'
                photo:
                  type: string
                  format: binary
                  description: JPEG, PNG or WebP, of at most 5 MB and 16 megapixels
              required:
                - regionId
                - photo
      responses:
        '200':
          description: itemKey is `none` when there is no item
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Identification'
        '400':
          description: >-
            invalid_device_id, invalid_request, invalid_text, unknown_region, photo_missing,
            photo_unreadable
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
        '413':
          description: request_too_large, photo_too_large
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
        '415':
          description: photo_format_unsupported
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
        '429':
          description: rate_limited
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
        '503':
          description: model_unavailable, busy
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /dropoff:
    get:
      summary: Drop-off points within `radius` km
      parameters:
        - schema:
            type: number
            minimum: -90
            maximum: 90
          required: true
          name: lat
          in: query
        - schema:
            type: number
            minimum: -180
            maximum: 180
          required: true
          name: lng
          in: query
        - schema:
            type: number
            exclusiveMinimum: 0
            maximum: 25
            default: 10
          required: false
          name: radius
          in: query
        - schema:
            $ref: '#/components/schemas/CategoryId'
          required: false
          name: category
          in: query
      responses:
        '200':
          description: The nearest 1,000 at most, nearest first
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
                  properties:
                    id:
                      type: string
                    name:
                      type: string
                      description: Empty where the source gives none
                    lat:
                      type: number
                    lng:
                      type: number
                    categories:
                      type: array
                      items:
                        $ref: '#/components/schemas/CategoryId'
                    materials:
                      type: array
                      items:
                        type: string
                        enum:
                          - glass
                          - paper
                          - cardboard
                          - drink_cartons
                          - plastic
                          - cans
                          - deposit
                          - clothes
                          - shoes
                          - food
                          - garden
                          - general
                          - hazardous_waste
                          - batteries
                          - car_batteries
                          - bulbs
                          - medicines
                          - paint
                          - chemicals
                          - engine_oil
                          - cooking_oil
                          - electricals
                          - small_appliances
                          - large_appliances
                          - scrap_metal
                          - wood
                          - rubble
                          - bulky
                          - tyres
                      description: Empty where the source lists none
                    source:
                      type: string
                      enum:
                        - curated
                        - places
                    openingHours:
                      type:
                        - string
                        - 'null'
                    credit:
                      type:
                        - string
                        - 'null'
                  required:
                    - id
                    - name
                    - lat
                    - lng
                    - categories
                    - materials
                    - source
                    - openingHours
                    - credit
        '400':
          description: invalid_device_id, invalid_request
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
  /feedback:
    post:
      summary: Reports an answer as incorrect
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  type: string
                  format: uuid
                scanItemKey:
                  type: string
                  minLength: 1
                  maxLength: 64
                suggestedCategoryId:
                  allOf:
                    - $ref: '#/components/schemas/CategoryId'
                    - type:
                        - string
                        - 'null'
                note:
                  type:
                    - string
                    - 'null'
                  maxLength: 200
                regionId:
                  type: string
                  minLength: 1
                  maxLength: 64
                shownBinId:
                  type:
                    - string
                    - 'null'
                  minLength: 1
                  maxLength: 64
                suggestedBinId:
                  type:
                    - string
                    - 'null'
                  minLength: 1
                  maxLength: 64
                rulesVersion:
                  type:
                    - integer
                    - 'null'
                  minimum: 0
              required:
                - id
                - scanItemKey
                - regionId
      responses:
        '201':
          description: Stored. The same id twice stores one report
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    format: uuid
                required:
                  - id
        '400':
          description: invalid_device_id, invalid_request, unknown_region
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
        '413':
          description: request_too_large
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
        '429':
          description: rate_limited
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
        '503':
          description: busy
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorReply'
webhooks: {}
