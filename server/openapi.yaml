openapi: 3.0.3
info:
  title: Hamzaban API
  version: 1.0.0
  description: >-
    Persian–English translation, dictionaries, web page text and speech. There are no accounts, and users' text is
    neither stored nor logged. Lengths count Unicode code points. Every error is an ErrorResponse.
paths:
  /translate:
    post:
      operationId: translateText
      summary: Translate a text
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TranslateRequest"
      responses:
        "200":
          description: The translation
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TranslateResponse"
        "429":
          $ref: "#/components/responses/TooManyRequests"
        default:
          $ref: "#/components/responses/Error"
  /dictionary:
    get:
      operationId: lookUpWord
      summary: Look up a word
      description: >-
        Matches by search key. English inflections resolve to their lemma. For Persian, send the lemma or one of its
        listed forms.
      parameters:
        - name: lang
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/Language"
        - name: word
          in: query
          required: true
          schema:
            type: string
            maxLength: 100
      responses:
        "200":
          description: The entry
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DictionaryEntry"
        "404":
          description: No entry matches; code is word_not_found
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WordNotFoundResponse"
        "429":
          $ref: "#/components/responses/TooManyRequests"
        default:
          $ref: "#/components/responses/Error"
  /fetch:
    get:
      operationId: fetchPage
      summary: Read the article text of a web page
      parameters:
        - name: url
          in: query
          required: true
          description: An http or https address. One without a scheme is read as https.
          schema:
            type: string
        - name: part
          in: query
          description: Which part to return, from 1 to partCount. The default is 1.
          schema:
            type: integer
            minimum: 1
      responses:
        "200":
          description: One part of the article
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FetchResponse"
        "429":
          $ref: "#/components/responses/TooManyRequests"
        default:
          $ref: "#/components/responses/Error"
  /capabilities:
    get:
      operationId: getCapabilities
      summary: List the optional features of this server
      responses:
        "200":
          description: The features
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Capabilities"
        "429":
          $ref: "#/components/responses/TooManyRequests"
  /speech:
    post:
      operationId: synthesizeSpeech
      summary: Read a text aloud in a basic voice
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SpeechRequest"
      responses:
        "200":
          description: Mono 16-bit PCM audio
          content:
            audio/wav:
              schema:
                type: string
                format: binary
        "429":
          $ref: "#/components/responses/TooManyRequests"
        default:
          $ref: "#/components/responses/Error"
  /transcribe:
    post:
      operationId: transcribeRecording
      summary: Turn a recording into text
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: "#/components/schemas/TranscribeRequest"
      responses:
        "200":
          description: The transcript
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TranscribeResponse"
        "429":
          $ref: "#/components/responses/TooManyRequests"
        default:
          $ref: "#/components/responses/Error"
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the server is serving
      description: Answers 200 also while the models or the database are unavailable. It is not rate limited.
      responses:
        "200":
          description: The server is serving
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
components:
  responses:
    Error:
      description: A refusal or a failure
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/ErrorResponse"
    TooManyRequests:
      description: Code is rate_limited (this client) or busy (the server's queue is full)
      headers:
        Retry-After:
          description: Seconds to wait
          schema:
            type: integer
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/ErrorResponse"
  schemas:
    Language:
      type: string
      enum: [fa, en]
    TranslateRequest:
      type: object
      required: [source, target, text]
      properties:
        source:
          $ref: "#/components/schemas/Language"
        target:
          $ref: "#/components/schemas/Language"
        text:
          type: string
          maxLength: 5000
    TranslateResponse:
      type: object
      required: [targetText]
      properties:
        targetText:
          type: string
        notes:
          type: array
          description: Notes on the idioms and taarof formulas in the text
          items:
            $ref: "#/components/schemas/PhraseNote"
          x-go-type-skip-optional-pointer: true
        unverifiedNumbers:
          type: array
          description: Numbers that the translation may have changed, lost or invented, for the user to check
          items:
            type: string
          x-go-type-skip-optional-pointer: true
    PhraseNote:
      type: object
      required: [phrase, en, fa]
      properties:
        phrase:
          type: string
        en:
          type: string
          description: The note in English
        fa:
          type: string
          description: The note in Persian
    DictionaryEntry:
      type: object
      required: [headword, phonetic, audioUrl, senses, synonyms, translations]
      properties:
        headword:
          type: string
          description: The lemma, when the word was inflected
        phonetic:
          type: string
          nullable: true
          description: IPA between slashes for English; the romanization for Persian
        audioUrl:
          type: string
          nullable: true
        senses:
          type: array
          description: Commonest first. A definition is in English, or lists Persian equivalents where no source has one.
          items:
            $ref: "#/components/schemas/Sense"
        synonyms:
          type: array
          items:
            type: string
        translations:
          type: array
          description: Equivalents of the headword in the other language, best first
          items:
            type: string
        forms:
          type: array
          description: Persian only
          items:
            $ref: "#/components/schemas/WordForm"
          x-go-type-skip-optional-pointer: true
    Sense:
      type: object
      required: [partOfSpeech, definition, example]
      properties:
        partOfSpeech:
          type: string
          description: >-
            noun, verb, adjective, adverb, pronoun, determiner, preposition, conjunction, numeral, interjection,
            particle, name or phrase
        definition:
          type: string
        example:
          type: string
          nullable: true
        exampleTranslation:
          type: string
          x-go-type-skip-optional-pointer: true
    WordForm:
      type: object
      required: [kind, text, romanization]
      properties:
        kind:
          $ref: "#/components/schemas/WordFormKind"
        text:
          type: string
        romanization:
          type: string
    WordFormKind:
      type: string
      description: >-
        stem is the present stem, plural a broken plural, spoken the spoken form, spokenstem the spoken present stem,
        and variant another accepted spelling
      enum: [stem, plural, spoken, spokenstem, variant]
    WordNotFoundResponse:
      type: object
      required: [error, code, suggestions]
      properties:
        error:
          type: string
        code:
          $ref: "#/components/schemas/ErrorCode"
        suggestions:
          type: array
          description: Headwords with a close spelling, best first
          items:
            type: string
    FetchResponse:
      type: object
      required: [text, title, truncated, partCount]
      properties:
        text:
          type: string
          maxLength: 5000
          description: Cut at a paragraph or sentence end. A blank line separates paragraphs.
        title:
          type: string
        truncated:
          type: boolean
          description: Whether a later part follows this one
        partCount:
          type: integer
    Capabilities:
      type: object
      required: [speech, transcription]
      properties:
        speech:
          type: boolean
          description: Whether POST /speech is available
        transcription:
          type: boolean
          description: Whether POST /transcribe is available
    SpeechRequest:
      type: object
      required: [lang, text]
      properties:
        lang:
          $ref: "#/components/schemas/Language"
        text:
          type: string
          maxLength: 5000
        rate:
          type: number
          format: double
          minimum: 0.5
          maximum: 1.5
          description: A multiple of the normal speed. The default is 1.
    TranscribeRequest:
      type: object
      required: [file, lang]
      properties:
        file:
          type: string
          format: binary
          description: An m4a or wav recording of at most 60 s and 12 MB
          x-go-type: "[]byte"
        lang:
          $ref: "#/components/schemas/Language"
    TranscribeResponse:
      type: object
      required: [text]
      properties:
        text:
          type: string
          description: Empty when no speech was heard
    Health:
      type: object
      required: [modelsReady]
      properties:
        modelsReady:
          type: boolean
          description: Whether the embedded translation models are loaded
    ErrorResponse:
      type: object
      required: [error, code]
      properties:
        error:
          type: string
          description: A message in English. The app picks its own by code.
        code:
          $ref: "#/components/schemas/ErrorCode"
    ErrorCode:
      type: string
      enum:
        # Any route
        - invalid_request
        - body_too_large
        - route_not_found
        - method_not_allowed
        - rate_limited
        - busy
        - timeout
        - internal_error
        # Text and languages
        - unsupported_language
        - same_language
        - empty_text
        - text_too_long
        # /translate
        - models_unavailable
        # /dictionary
        - word_not_found
        - dictionary_unavailable
        # /fetch
        - invalid_url
        - unsupported_scheme
        - address_not_allowed
        - site_unreachable
        - site_error
        - site_timeout
        - too_many_redirects
        - not_html
        - page_too_large
        - page_too_complex
        - no_readable_text
        - part_out_of_range
        # /speech
        - speech_unavailable
        - invalid_rate
        # /transcribe
        - transcription_unavailable
        - transcription_failed
        - unsupported_audio
        - recording_too_long
