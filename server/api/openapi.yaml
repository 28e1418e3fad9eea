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
      description: The request failed.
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

    Peak:
      type: object
      required:
        - id
        - name
        - lat
        - lon
        - elevationM
        - prominenceM
        - range
        - protectedArea
        - countryCode
        - photoUrls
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
        range: { type: string, nullable: true }
        protectedArea: { type: string, nullable: true }
        countryCode: { type: string, nullable: true, example: AT }
        photoUrls:
          type: array
          items: { type: string }
        articleExtract: { type: string, nullable: true }
