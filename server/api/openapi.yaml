openapi: 3.0.3
info:
  title: Toposcope API
  version: 0.1.0
  description: >-
    Coordinates are WGS 84 degrees, elevations are metres above sea level, and bearings are degrees
    clockwise from true north.

paths:
  /health:
    get:
      operationId: getHealth
      tags: [operations]
      summary: Reports that the process is running.
      responses:
        "204": { description: The process is running. }

  /ready:
    get:
      operationId: getReadiness
      tags: [operations]
      summary: Reports whether PostgreSQL, Redis and S3 answer.
      description: Otherwise the failure is 503 unavailable, and its message names the services.
      responses:
        "204": { description: Every service answers. }
        default: { $ref: "#/components/responses/Failure" }

  /auth/request:
    post:
      operationId: requestSignInCode
      tags: [auth]
      summary: Mails a six-digit code, which replaces any earlier one.
      description: >-
        Answers alike for known and unknown addresses. More than 5 codes an hour or 10 a day for one
        address, or 30 an hour for one client, get 429 rate_limited. An address that the mail server
        refuses gets 422 email_refused.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CodeRequest" }
      responses:
        "204": { description: The mail server accepted the message. }
        default: { $ref: "#/components/responses/Failure" }

  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [auth]
      summary: Exchanges a code for a session, and creates the account of a new address.
      description: >-
        A code works once, for 10 minutes, and allows 5 attempts. Failures are 401 code_wrong, 401
        code_expired and 429 code_locked.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CodeAttempt" }
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SignInResult" }
        default: { $ref: "#/components/responses/Failure" }

  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [auth]
      summary: Exchanges a refresh token for new tokens.
      description: >-
        A refresh token works until its successor is used, so a client can repeat a request whose
        response was lost. Using it after that ends the session.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SessionReference" }
      responses:
        "200":
          description: The new tokens.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SessionTokens" }
        default: { $ref: "#/components/responses/Failure" }

  /auth/sign-out:
    post:
      operationId: endSession
      tags: [auth]
      summary: Ends the session of a refresh token.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SessionReference" }
      responses:
        "204": { description: The session's tokens no longer work. }
        default: { $ref: "#/components/responses/Failure" }

  /account:
    get:
      operationId: getAccount
      tags: [account]
      summary: Returns the signed-in user.
      security: [{ bearerAuth: [] }]
      responses:
        "200":
          description: The user.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Failure" }
    patch:
      operationId: updateAccount
      tags: [account]
      summary: Sets the display name.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/AccountUpdate" }
      responses:
        "200":
          description: The updated user.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: deleteAccount
      tags: [account]
      summary: Deletes the user with every row and stored file.
      security: [{ bearerAuth: [] }]
      responses:
        "204": { description: The account is deleted. }
        default: { $ref: "#/components/responses/Failure" }

  /entitlement:
    get:
      operationId: getEntitlement
      tags: [entitlement]
      summary: Returns what the account's purchases grant.
      security: [{ bearerAuth: [] }]
      responses:
        "200":
          description: The entitlement.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Entitlement" }
        default: { $ref: "#/components/responses/Failure" }

  /entitlement/sync:
    post:
      operationId: syncEntitlement
      tags: [entitlement]
      summary: Verifies a receipt with its store and adds the purchase to the account.
      description: >-
        Failures are 422 receipt_invalid, 409 purchase_owned when another account has the purchase,
        and 503 store_not_configured.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Receipt" }
      responses:
        "200":
          description: The entitlement that results.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Entitlement" }
        default: { $ref: "#/components/responses/Failure" }

  /challenges:
    get:
      operationId: listChallenges
      tags: [challenges]
      summary: Lists the 24 latest challenges that have started, latest first.
      responses:
        "200":
          description: The challenges.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: "#/components/schemas/Challenge" }
        default: { $ref: "#/components/responses/Failure" }

  /challenges/current:
    get:
      operationId: getCurrentChallenge
      tags: [challenges]
      summary: Returns the challenge of the current month in UTC, or 404 when there is none.
      responses:
        "200":
          description: The challenge.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Challenge" }
        default: { $ref: "#/components/responses/Failure" }

  /challenges/results:
    get:
      operationId: listChallengeResults
      tags: [challenges]
      summary: Lists the user's entries in the 24 latest challenges that they took part in.
      security: [{ bearerAuth: [] }]
      responses:
        "200":
          description: The entries, latest first.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: "#/components/schemas/LeaderboardEntry" }
        default: { $ref: "#/components/responses/Failure" }

  /challenges/{id}/leaderboard:
    get:
      operationId: getLeaderboard
      tags: [challenges]
      summary: Returns the first 50 entries, and the user's own entry and progress.
      description: >-
        The WebSocket /challenges/{id}/live sends the same body on connection and after each change.
        It takes the access token as the Authorization header, or as the subprotocols "bearer" and
        the token.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The leaderboard.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Leaderboard" }
        default: { $ref: "#/components/responses/Failure" }

  /challenges/{id}/progress:
    post:
      operationId: submitChallengeProgress
      tags: [challenges]
      summary: Counts a verified climb. Repeating its activityId and peakId, or its peak, changes nothing.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ProgressSubmission" }
      responses:
        "200":
          description: The user's progress, including this climb.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ChallengeProgress" }
        "422":
          description: The climb does not count, and repeating the request does not change that.
          content:
            application/json:
              schema:
                type: object
                required: [code, message]
                properties:
                  code: { $ref: "#/components/schemas/ProgressRefusal" }
                  message: { type: string }
        default: { $ref: "#/components/responses/Failure" }

  /coverage:
    get:
      operationId: getCoverage
      tags: [coverage]
      summary: Describes the imported data.
      responses:
        "200":
          description: The imported data.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Coverage" }
        default: { $ref: "#/components/responses/Failure" }

  /tiles/terrain/{z}/{x}/{y}:
    get:
      operationId: getTerrainTile
      tags: [tiles]
      summary: Returns an elevation tile.
      description: >-
        512 × 512 pixels, Terrarium encoding in 1 m steps, lossless WebP. A pixel holds the
        elevation at its centre. Black (−32768 m) marks missing data. Every ancestor of a stored
        tile is stored.
      parameters:
        - $ref: "#/components/parameters/TileZ"
        - $ref: "#/components/parameters/TileX"
        - $ref: "#/components/parameters/TileY"
      responses:
        "200":
          description: The tile.
          content:
            image/webp:
              schema: { type: string, format: binary }
        "204": { description: No tile is stored at this address. }
        default: { $ref: "#/components/responses/Failure" }

  /tiles/map/{z}/{x}/{y}:
    get:
      operationId: getMapTile
      tags: [tiles]
      summary: Returns a vector tile of everything except summits, for zoom 0 to 14.
      parameters:
        - $ref: "#/components/parameters/TileZ"
        - $ref: "#/components/parameters/TileX"
        - $ref: "#/components/parameters/TileY"
      responses:
        "200": { $ref: "#/components/responses/VectorTile" }
        "204": { description: The tile has no features. }
        default: { $ref: "#/components/responses/Failure" }

  /tiles/peaks/{z}/{x}/{y}:
    get:
      operationId: getPeakTile
      tags: [tiles]
      summary: Returns a vector tile of summits and summit clusters, for zoom 0 to 14.
      parameters:
        - $ref: "#/components/parameters/TileZ"
        - $ref: "#/components/parameters/TileX"
        - $ref: "#/components/parameters/TileY"
      responses:
        "200": { $ref: "#/components/responses/VectorTile" }
        "204": { description: The tile has no features. }
        default: { $ref: "#/components/responses/Failure" }

  /tiles/routing/12/{x}/{y}:
    get:
      operationId: getRoutingTile
      tags: [tiles]
      summary: Returns the edges of the trail network that touch a zoom 12 tile.
      parameters:
        - $ref: "#/components/parameters/TileX"
        - $ref: "#/components/parameters/TileY"
      responses:
        "200":
          description: The tile, in the format that docs/routes.md describes.
          content:
            application/vnd.toposcope.routing-tile:
              schema: { type: string, format: binary }
        "204": { description: The tile has no way that is open to the public. }
        default: { $ref: "#/components/responses/Failure" }

  /tiles/catalog/9/{x}/{y}:
    get:
      operationId: getCatalogTile
      tags: [catalog]
      summary: Lists every named summit, hut, cable car and place in a zoom 9 tile.
      parameters:
        - $ref: "#/components/parameters/TileX"
        - $ref: "#/components/parameters/TileY"
      responses:
        "200":
          description: The entries, most important first.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: "#/components/schemas/CatalogEntry" }
        default: { $ref: "#/components/responses/Failure" }

  /search:
    get:
      operationId: searchCatalog
      tags: [catalog]
      summary: Finds summits, huts, cable cars and places by name.
      description: >-
        q matches from the start of any word of a name in any language, whatever its letter case,
        diacritics, spaces and punctuation. With fewer than five matches, names that differ by one
        typing error follow.
      parameters:
        - name: q
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 100 }
        - name: lat
          in: query
          description: With lon, the position whose surroundings rank higher.
          schema: { type: number, format: double, minimum: -90, maximum: 90 }
        - name: lon
          in: query
          schema: { type: number, format: double, minimum: -180, maximum: 180 }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 50, default: 20 }
      responses:
        "200":
          description: The entries, ranked by match, importance and distance.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: "#/components/schemas/CatalogEntry" }
        default: { $ref: "#/components/responses/Failure" }

  /huts:
    get:
      operationId: listHuts
      tags: [huts]
      summary: Lists the huts in a bounding box.
      parameters:
        - $ref: "#/components/parameters/Bbox"
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 1000, default: 200 }
      responses:
        "200":
          description: The huts, highest first.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: "#/components/schemas/Hut" }
        default: { $ref: "#/components/responses/Failure" }

  /huts/{id}:
    get:
      operationId: getHut
      tags: [huts]
      summary: Returns one hut with its nearby cable cars.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The hut.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Hut" }
        default: { $ref: "#/components/responses/Failure" }

  /cable-cars/{id}:
    get:
      operationId: getCableCar
      tags: [cableCars]
      summary: Returns one lift of any kind with its complete timetable.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The lift.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CableCar" }
        default: { $ref: "#/components/responses/Failure" }

  /flyover:
    post:
      operationId: createFlyover
      tags: [flyover]
      summary: Queues the export of a flyover video.
      description: >-
        Repeating a request with the same id returns the existing export. Failures are
        403 premium_required, 429 too_many_exports with 2 unfinished exports, and 429 daily_limit
        after 30 exports in 24 hours.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/FlyoverRequest" }
      responses:
        "202":
          description: The export.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Flyover" }
        default: { $ref: "#/components/responses/Failure" }

  /flyover/{id}:
    get:
      operationId: getFlyover
      tags: [flyover]
      summary: Returns the state of one of the user's exports.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The export.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Flyover" }
        default: { $ref: "#/components/responses/Failure" }

  /flyover/{id}/video:
    get:
      operationId: getFlyoverVideo
      tags: [flyover]
      summary: Returns the video of one of the user's exports.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: Range
          in: header
          description: A single byte range.
          schema: { type: string, pattern: "^bytes=([0-9]{1,15}-[0-9]{0,15}|-[0-9]{1,15})$" }
      responses:
        "200":
          description: H.264 in MP4, 720 × 1280 pixels, 30 frames a second.
          headers:
            Accept-Ranges:
              required: true
              schema: { type: string }
          content:
            video/mp4:
              schema: { type: string, format: binary }
        "206":
          description: The requested range.
          headers:
            Content-Range:
              required: true
              schema: { type: string }
          content:
            video/mp4:
              schema: { type: string, format: binary }
        default: { $ref: "#/components/responses/Failure" }

  /forecast:
    get:
      operationId: getForecast
      tags: [weather]
      summary: Returns the seven-day forecast of a position.
      description: >-
        The position is rounded to 0.01° and the elevation to 1 m. When the source fails, the
        response is the last value fetched, or 503 when there is none.
      parameters:
        - name: lat
          in: query
          required: true
          schema: { type: number, format: double, minimum: -90, maximum: 90 }
        - name: lon
          in: query
          required: true
          schema: { type: number, format: double, minimum: -180, maximum: 180 }
        - name: elevation
          in: query
          description: Defaults to the source's terrain elevation.
          schema: { type: number, format: double, minimum: -500, maximum: 9000 }
      responses:
        "200":
          description: The forecast.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Forecast" }
        default: { $ref: "#/components/responses/Failure" }

  /snow:
    get:
      operationId: getSnowDepth
      tags: [weather]
      summary: Returns the snow depth grid of a zoom 10 tile.
      description: The response is 503 when neither the source nor an imported raster has the tile.
      parameters:
        - name: tile
          in: query
          required: true
          schema: { type: string, pattern: "^10/[0-9]{1,4}/[0-9]{1,4}$", example: 10/544/359 }
      responses:
        "200":
          description: The grid.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SnowDepth" }
        default: { $ref: "#/components/responses/Failure" }

  /regions/estimate:
    get:
      operationId: estimateRegion
      tags: [regions]
      summary: Describes the offline region of a bounding box without building it.
      description: A side longer than 200 km gets 422 region_too_large.
      parameters:
        - $ref: "#/components/parameters/Bbox"
      responses:
        "200":
          description: The estimate.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/RegionEstimate" }
        default: { $ref: "#/components/responses/Failure" }

  /regions/pack:
    get:
      operationId: getRegionPack
      tags: [regions]
      summary: Lists the parts of an offline region, and queues those that are not built.
      description: >-
        Requires a subscription. A side longer than 200 km gets 422 region_too_large. Building
        continues only while the client repeats the request.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "#/components/parameters/Bbox"
      responses:
        "200":
          description: Every part is built.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/RegionManifest" }
        "202":
          description: Some parts are not built yet.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/RegionBuildProgress" }
        default: { $ref: "#/components/responses/Failure" }

  /regions/parts/{sha256}:
    get:
      operationId: getRegionPart
      tags: [regions]
      summary: Returns a part that a manifest lists. Requires a subscription.
      security: [{ bearerAuth: [] }]
      parameters:
        - name: sha256
          in: path
          required: true
          schema: { type: string, pattern: "^[0-9a-f]{64}$" }
      responses:
        "200":
          description: A response archive, in the format that docs/offline.md describes.
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: "#/components/responses/Failure" }

  /regions/conditions/10/{x}/{y}:
    get:
      operationId: getRegionConditions
      tags: [regions]
      summary: Returns the current forecasts, snow depth, huts and lifts of a zoom 10 tile.
      parameters:
        - $ref: "#/components/parameters/TileX"
        - $ref: "#/components/parameters/TileY"
      responses:
        "200":
          description: A response archive, in the format that docs/offline.md describes.
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: "#/components/responses/Failure" }

  /photos/{id}:
    get:
      operationId: getPhoto
      tags: [peaks]
      summary: Returns a photo of a summit.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: At most 1,600 pixels a side. The content of an id never changes.
          headers:
            Cache-Control:
              required: true
              schema: { type: string }
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: "#/components/responses/Failure" }

  /peaks:
    get:
      operationId: listPeaks
      tags: [peaks]
      summary: Lists the most important summits in a bounding box.
      parameters:
        - $ref: "#/components/parameters/Bbox"
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 1000, default: 200 }
      responses:
        "200":
          description: The summits, most important first.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: "#/components/schemas/Peak" }
        default: { $ref: "#/components/responses/Failure" }

  /peaks/{id}:
    get:
      operationId: getPeak
      tags: [peaks]
      summary: Returns one summit.
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The summit.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Peak" }
        default: { $ref: "#/components/responses/Failure" }

components:
  securitySchemes:
    bearerAuth:
      description: An access token. A missing or invalid one gets 401 unauthorized.
      type: http
      scheme: bearer
      bearerFormat: JWT

  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, pattern: "^[A-Za-z0-9-]{1,64}$" }
    TileZ:
      name: z
      in: path
      required: true
      schema: { type: integer, minimum: 0, maximum: 14 }
    TileX:
      name: x
      in: path
      required: true
      schema: { type: integer, minimum: 0, maximum: 16383 }
    TileY:
      name: "y"
      in: path
      required: true
      schema: { type: integer, minimum: 0, maximum: 16383 }
    Bbox:
      name: bbox
      in: query
      required: true
      explode: false
      description: West, south, east, north. West is greater than east across the antimeridian.
      schema:
        type: array
        minItems: 4
        maxItems: 4
        items: { type: number, format: double, minimum: -180, maximum: 180 }

  responses:
    Failure:
      description: The request failed. After 503 unavailable, the same request can succeed later.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/ErrorBody" }
    VectorTile:
      description: The tile.
      content:
        application/vnd.mapbox-vector-tile:
          schema: { type: string, format: binary }

  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { type: string, example: not_found }
        message: { type: string }

    EmailAddress:
      description: Surrounding spaces and letter case are ignored.
      type: string
      maxLength: 254

    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: "#/components/schemas/EmailAddress" }

    CodeAttempt:
      type: object
      required: [email, code]
      properties:
        email: { $ref: "#/components/schemas/EmailAddress" }
        code: { type: string, pattern: "^[0-9]{6}$" }

    SessionReference:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 1024 }

    SessionTokens:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken:
          description: A JWT that expires after 15 minutes.
          type: string
        refreshToken:
          description: Expires after a year without use.
          type: string

    SignInResult:
      allOf:
        - $ref: "#/components/schemas/SessionTokens"
        - type: object
          required: [user, isNewUser]
          properties:
            user: { $ref: "#/components/schemas/User" }
            isNewUser:
              description: A new user has a generated display name.
              type: boolean

    User:
      type: object
      required: [id, email, displayName]
      properties:
        id: { type: string }
        email: { type: string }
        displayName: { type: string }

    AccountUpdate:
      type: object
      required: [displayName]
      properties:
        displayName:
          description: 3 to 24 printable characters, not counting surrounding spaces.
          type: string
          maxLength: 100

    PlanId:
      type: string
      enum: [monthly, yearly, lifetime]

    Receipt:
      type: object
      required: [store, planId, token]
      properties:
        store: { type: string, enum: [apple, google] }
        planId: { $ref: "#/components/schemas/PlanId" }
        token:
          description: Apple's signed transaction or Google's purchase token.
          type: string
          minLength: 1
          maxLength: 16384

    Entitlement:
      type: object
      required: [tier, expiresAt, trial, ownsLifetime, isRenewalUnconfirmed]
      properties:
        tier: { type: string, enum: [free, premium, lifetime] }
        expiresAt:
          description: The end of the subscription period. Null unless the tier is premium.
          type: string
          format: date-time
          nullable: true
        trial: { type: boolean }
        ownsLifetime:
          description: True when the tier is lifetime, or falls back to it after the subscription.
          type: boolean
        isRenewalUnconfirmed:
          description: >-
            True when expiresAt has passed and the store has not been reached since. Premium then
            holds for 14 days.
          type: boolean

    Challenge:
      type: object
      required: [id, month, title, peakIds, peaks, startsAt, endsAt]
      properties:
        id: { type: string }
        month: { type: string, example: 2027-01 }
        title: { type: string }
        peakIds:
          description: The id of each of peaks.
          type: array
          items: { type: string }
        peaks:
          type: array
          items: { $ref: "#/components/schemas/ChallengePeak" }
        startsAt: { type: string, format: date-time }
        endsAt:
          description: The first instant of the next month in UTC, which is outside the challenge.
          type: string
          format: date-time

    ChallengePeak:
      type: object
      required: [id, name, lat, lon, elevationM]
      properties:
        id: { type: string }
        name: { type: string }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        elevationM: { type: number, format: double, nullable: true }

    ProgressSubmission:
      type: object
      required: [peakId, activityId, verified]
      properties:
        peakId: { type: string, minLength: 1, maxLength: 64 }
        activityId: { type: string, minLength: 1, maxLength: 64 }
        verified: { type: boolean }
        climbedAt:
          description: Defaults to the time of the request.
          type: string
          format: date-time

    ProgressRefusal:
      type: string
      enum:
        - climb_unverified
        - climb_in_future
        - climb_outside_month
        - peak_not_in_challenge
        - challenge_closed

    ChallengeProgress:
      type: object
      required: [count, climbs]
      properties:
        count: { type: integer }
        climbs:
          type: array
          items: { $ref: "#/components/schemas/CountedClimb" }

    CountedClimb:
      type: object
      required: [peakId, climbedAt]
      properties:
        peakId: { type: string }
        climbedAt: { type: string, format: date-time }

    Leaderboard:
      type: object
      required: [entries, participantCount, ownEntry, ownProgress]
      properties:
        entries:
          description: Ordered by rank, then by who reached the count first.
          type: array
          items: { $ref: "#/components/schemas/LeaderboardEntry" }
        participantCount: { type: integer }
        ownEntry:
          description: Null until one of the user's climbs has counted.
          nullable: true
          allOf: [{ $ref: "#/components/schemas/LeaderboardEntry" }]
        ownProgress: { $ref: "#/components/schemas/ChallengeProgress" }

    LeaderboardEntry:
      type: object
      required: [challengeId, displayName, count, rank, isOwn]
      properties:
        challengeId: { type: string }
        displayName: { type: string }
        count: { type: integer }
        rank:
          description: Equal counts share a rank, as in 1, 2, 2, 4.
          type: integer
        isOwn: { type: boolean }

    Coverage:
      type: object
      required: [firstView, attributions]
      properties:
        firstView:
          description: A notable summit of the latest import, or null when nothing is imported.
          nullable: true
          allOf: [{ $ref: "#/components/schemas/FirstView" }]
        attributions:
          description: Credits of the imported sources.
          type: array
          items: { type: string }

    FirstView:
      type: object
      required: [lat, lon, bearingDeg]
      properties:
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        bearingDeg:
          description: The direction with the most important summits.
          type: number
          format: double

    CatalogEntry:
      type: object
      required: [id, kind, name, lat, lon, elevationM, importance]
      properties:
        id: { type: string, example: osm-node-123 }
        kind: { type: string, enum: [peak, hut, cableCar, place] }
        name: { type: string }
        alternateNames:
          type: array
          items: { type: string }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        elevationM: { type: number, format: double, nullable: true }
        isElevationFromTerrain:
          description: True when the source gave no elevation. Terrain models read summits low.
          type: boolean
        importance: { type: number, format: double, minimum: 0, maximum: 1 }
        area:
          description: The mountain range or protected area.
          type: string

    LocalDate:
      description: A calendar date in the time zone of the place.
      type: string
      format: date
      x-go-type: string

    Season:
      description: >-
        An inclusive range of local dates. Both ends are YYYY-MM-DD, or both are MM-DD for a season
        that repeats every year. A yearly season whose end precedes its start wraps the year.
      type: object
      required: [start, end]
      properties:
        start: { type: string, example: 12-20 }
        end: { type: string, example: 04-15 }

    Calendar:
      description: The dates of a season that fall on the given weekdays.
      type: object
      required: [season, weekdays]
      properties:
        season: { $ref: "#/components/schemas/Season" }
        weekdays:
          description: 0 is Sunday.
          type: array
          items: { type: integer, minimum: 0, maximum: 6 }

    HutStatus:
      type: string
      enum: [open, closed, unknown]

    Hut:
      description: >-
        status, overnightSeasonStart and overnightSeasonEnd hold on the local date of the response.
        A client that caches the response derives them from the calendars and overnightSeasons.
      type: object
      required:
        - id
        - name
        - lat
        - lon
        - elevationM
        - timeZone
        - status
        - isClosedByOperator
        - openCalendars
        - closedCalendars
        - openingHours
        - diningHours
        - overnightSeasons
        - overnightSeasonStart
        - overnightSeasonEnd
        - phone
        - website
        - updatedAt
      properties:
        id: { type: string }
        name: { type: string }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        elevationM: { type: number, format: double, nullable: true }
        timeZone: { type: string, example: Europe/Vienna }
        status: { $ref: "#/components/schemas/HutStatus" }
        isClosedByOperator:
          description: True when the hut is closed whatever its calendars state.
          type: boolean
        openCalendars:
          type: array
          items: { $ref: "#/components/schemas/Calendar" }
        closedCalendars:
          description: Disjoint from openCalendars. The status of a date in neither is unknown.
          type: array
          items: { $ref: "#/components/schemas/Calendar" }
        openingHours:
          description: The hours of an open day, when they are the same on all of them.
          type: string
          nullable: true
          example: 07:00–22:00
        diningHours:
          description: The operator's text.
          type: string
          nullable: true
        overnightSeasons:
          type: array
          items: { $ref: "#/components/schemas/Season" }
        overnightSeasonStart:
          description: The start of the current season, else of the next, else of the latest.
          nullable: true
          allOf: [{ $ref: "#/components/schemas/LocalDate" }]
        overnightSeasonEnd:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/LocalDate" }]
        phone: { type: string, nullable: true }
        website:
          description: An http or https URL.
          type: string
          nullable: true
        updatedAt:
          description: The source's time. Null when the source states none.
          type: string
          format: date-time
          nullable: true
        nearbyCableCars:
          description: >-
            At most three within 10 km: those with a timetable first, then by distance. Absent
            from lists.
          type: array
          items: { $ref: "#/components/schemas/NearbyCableCar" }

    NearbyCableCar:
      type: object
      required: [distanceM, cableCar]
      properties:
        distanceM:
          description: The straight-line distance to the nearer station.
          type: number
          format: double
        cableCar: { $ref: "#/components/schemas/CableCar" }

    CableCar:
      description: >-
        departures, seasonStart and seasonEnd hold on the local date of the response. A client
        that caches the response derives them from timetable and seasons.
      type: object
      required:
        - id
        - name
        - kind
        - bottom
        - top
        - timeZone
        - departures
        - seasons
        - seasonStart
        - seasonEnd
        - timetable
      properties:
        id: { type: string }
        name:
          description: Empty when the source gives none.
          type: string
        kind:
          type: string
          enum: [cable_car, gondola, funicular, chair_lift, drag_lift]
        bottom: { $ref: "#/components/schemas/Station" }
        top: { $ref: "#/components/schemas/Station" }
        timeZone: { type: string, example: Europe/Vienna }
        departures:
          description: Today's exact departures from the bottom station, as local HH:MM.
          type: array
          items: { type: string }
        seasons:
          type: array
          items: { $ref: "#/components/schemas/Season" }
        seasonStart:
          description: The start of the current season, else of the next, else of the latest.
          nullable: true
          allOf: [{ $ref: "#/components/schemas/LocalDate" }]
        seasonEnd:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/LocalDate" }]
        timetable:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/Timetable" }]

    Station:
      type: object
      required: [name, lat, lon, elevationM]
      properties:
        name: { type: string, nullable: true }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        elevationM:
          description: Null without terrain. Which station is the lower one is then unverified.
          type: number
          format: double
          nullable: true

    Timetable:
      type: object
      required: [timeZone, validity, services, updatedAt]
      properties:
        timeZone:
          description: The zone of the dates and times. A GTFS agency's can differ from the lift's.
          type: string
        validity:
          description: The dates that the timetable describes. Null when it repeats every year.
          nullable: true
          allOf: [{ $ref: "#/components/schemas/Season" }]
        services:
          type: array
          items: { $ref: "#/components/schemas/TimetableService" }
        updatedAt: { type: string, format: date-time }

    Direction:
      description: up leaves the bottom station and down leaves the top station.
      type: string
      enum: [up, down]

    ServiceTime:
      description: HH:MM after noon minus 12 hours on the service date. It can exceed 24:00.
      type: string
      example: "24:30"

    TimetableService:
      description: The departures in one direction on a set of service dates.
      type: object
      required: [direction, calendar, addedDates, removedDates, times, intervals]
      properties:
        direction: { $ref: "#/components/schemas/Direction" }
        calendar:
          description: Null when the service runs on addedDates only.
          nullable: true
          allOf: [{ $ref: "#/components/schemas/Calendar" }]
        addedDates:
          type: array
          items: { $ref: "#/components/schemas/LocalDate" }
        removedDates:
          type: array
          items: { $ref: "#/components/schemas/LocalDate" }
        times:
          type: array
          items: { $ref: "#/components/schemas/ServiceTime" }
        intervals:
          type: array
          items: { $ref: "#/components/schemas/ServiceInterval" }

    ServiceInterval:
      description: A period of operation without exact departure times.
      type: object
      required: [start, end, headwayMinutes]
      properties:
        start: { $ref: "#/components/schemas/ServiceTime" }
        end: { $ref: "#/components/schemas/ServiceTime" }
        headwayMinutes:
          description: Null when the source states operating hours only.
          type: integer
          nullable: true

    FlyoverRequest:
      type: object
      required: [id, title, subtitle, lineStyle, unitSystem, path]
      properties:
        id:
          type: string
          pattern: "^[A-Za-z0-9-]{1,64}$"
          description: Chosen by the client, and unique among the user's exports.
        title: { type: string, minLength: 1, maxLength: 120 }
        subtitle: { type: string, maxLength: 120 }
        lineStyle: { type: string, enum: [route, track] }
        unitSystem: { type: string, enum: [metric, imperial] }
        path: { $ref: "#/components/schemas/FlyoverPath" }

    FlyoverPath:
      type: object
      required: [durationS, line, keyframes]
      properties:
        durationS: { type: integer, minimum: 15, maximum: 30 }
        line:
          type: array
          description: Evenly spaced. A stretch along which distanceM stays the same is not drawn.
          minItems: 2
          maxItems: 2000
          items: { $ref: "#/components/schemas/FlyoverPoint" }
        keyframes:
          type: array
          description: Evenly spaced in time, from 0 to durationS. Interpolated linearly.
          minItems: 2
          maxItems: 301
          items: { $ref: "#/components/schemas/FlyoverKeyframe" }

    FlyoverPoint:
      type: object
      required: [lat, lon, elevationM, distanceM, ascentM]
      properties:
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lon: { type: number, format: double, minimum: -180, maximum: 180 }
        elevationM: { type: number, format: double, minimum: -20000, maximum: 20000 }
        distanceM: { type: number, format: double, minimum: 0, maximum: 100000000 }
        ascentM: { type: number, format: double, minimum: 0, maximum: 10000000 }

    FlyoverKeyframe:
      type: object
      description: The camera looks at the point lat, lon, elevationM from the distance rangeM.
      required: [lat, lon, elevationM, rangeM, bearingDeg, pitchDeg, progress]
      properties:
        lat: { type: number, format: double, minimum: -85, maximum: 85 }
        lon: { type: number, format: double, minimum: -180, maximum: 180 }
        elevationM: { type: number, format: double, minimum: -20000, maximum: 20000 }
        rangeM: { type: number, format: double, minimum: 1000, maximum: 10000000 }
        bearingDeg:
          type: number
          format: double
          minimum: -3600
          maximum: 3600
          description: Continuous from one keyframe to the next, so not limited to one turn.
        pitchDeg:
          type: number
          format: double
          minimum: 10
          maximum: 70
          description: 0 looks straight down.
        progress:
          type: number
          format: double
          minimum: 0
          maximum: 1
          description: The marker's position, as a fraction of the line.

    Flyover:
      type: object
      required: [id, status, progress, expiresAt]
      properties:
        id: { type: string }
        status: { type: string, enum: [queued, rendering, ready, failed] }
        progress: { type: number, format: double, minimum: 0, maximum: 1 }
        failure: { $ref: "#/components/schemas/ErrorBody" }
        expiresAt: { type: string, format: date-time }

    Forecast:
      type: object
      required: [lat, lon, elevationM, timeZone, fetchedAt, days]
      properties:
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        elevationM:
          description: The elevation at which the temperatures hold.
          type: number
          format: double
        timeZone: { type: string, example: Europe/Vienna }
        fetchedAt:
          description: When the server received the values from the source.
          type: string
          format: date-time
        days:
          type: array
          items: { $ref: "#/components/schemas/ForecastDay" }

    ForecastDay:
      description: A value that the weather model lacks is null.
      type: object
      required: [date, tMinC, tMaxC, precipMm, windKmh, freezingLevelM, weatherCode]
      properties:
        date: { $ref: "#/components/schemas/LocalDate" }
        tMinC: { type: number, format: double }
        tMaxC: { type: number, format: double }
        precipMm: { type: number, format: double, nullable: true }
        windKmh:
          description: The day's maximum, 10 m above the model's ground.
          type: number
          format: double
          nullable: true
        freezingLevelM:
          description: The day's maximum.
          type: number
          format: double
          nullable: true
        weatherCode:
          description: The day's most severe WMO weather code.
          type: integer
          nullable: true

    SnowDepth:
      type: object
      required: [tile, date, size, depthCm]
      properties:
        tile: { type: string, example: 10/544/359 }
        date: { $ref: "#/components/schemas/LocalDate" }
        size:
          description: Cells along each side. 32 from the weather model, 256 from a raster.
          type: integer
        depthCm:
          description: >-
            size × size values at Web Mercator cell centres, row by row from the north-west. Null
            marks missing data.
          type: array
          items: { type: integer, nullable: true }

    RegionEstimate:
      type: object
      required: [sizeBytes, peakCount, hutCount, cableCarCount, landmarkName, rangeName]
      properties:
        sizeBytes:
          type: integer
          format: int64
          description: Approximates the sum of the parts' installedBytes.
        peakCount: { type: integer }
        hutCount: { type: integer }
        cableCarCount: { type: integer }
        landmarkName:
          type: string
          nullable: true
          description: The most important catalogue entry.
        rangeName:
          type: string
          nullable: true
          description: The range or park that has two thirds of the summits, and at least 20.

    RegionBuildProgress:
      type: object
      required: [builtPartCount, partCount]
      properties:
        builtPartCount: { type: integer }
        partCount: { type: integer }

    RegionManifest:
      type: object
      required: [parts]
      properties:
        parts:
          type: array
          items: { $ref: "#/components/schemas/RegionPart" }

    RegionPart:
      type: object
      required: [key, sha256, sizeBytes, installedBytes]
      properties:
        key:
          type: string
          description: The same in every region and data version.
          example: detail/12/2156/1438
        sha256: { type: string, description: The digest of the archive. }
        sizeBytes: { type: integer, format: int64, description: The size of the archive. }
        installedBytes: { type: integer, format: int64, description: The size of its responses. }

    Photo:
      type: object
      required: [url, author, license, sourceUrl]
      properties:
        url:
          description: A path relative to the API's address.
          type: string
          example: /photos/9f86d081884c7d659a2feaa0c55ad015
        author: { type: string }
        license: { type: string, example: CC BY-SA 4.0 }
        sourceUrl:
          description: The http or https address of the page that publishes the photo.
          type: string
          nullable: true

    ArticleSource:
      type: object
      required: [name, url, license]
      properties:
        name: { type: string, example: Wikipedia }
        url:
          description: The http or https address of the whole article.
          type: string
          nullable: true
        license: { type: string, example: CC BY-SA 4.0 }

    Peak:
      type: object
      required:
        - id
        - name
        - lat
        - lon
        - elevationM
        - prominenceM
        - isProminenceApproximate
        - range
        - protectedArea
        - countryCode
        - timeZone
        - photos
        - photoUrls
        - articleSource
        - articleExtract
      properties:
        id: { type: string }
        name: { type: string }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        elevationM:
          description: Null when neither the source nor the terrain gives one.
          type: number
          format: double
          nullable: true
        prominenceM: { type: number, format: double, nullable: true }
        isProminenceApproximate:
          description: True when prominenceM is computed from the terrain model.
          type: boolean
        range: { type: string, nullable: true }
        protectedArea: { type: string, nullable: true }
        countryCode: { type: string, nullable: true, example: AT }
        timeZone: { type: string, example: Europe/Vienna }
        articleSource:
          description: Null when articleExtract is null.
          nullable: true
          allOf: [{ $ref: "#/components/schemas/ArticleSource" }]
        photos:
          type: array
          items: { $ref: "#/components/schemas/Photo" }
        photoUrls:
          description: The url of each of photos.
          type: array
          items: { type: string }
        articleExtract: { type: string, nullable: true }
