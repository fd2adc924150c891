openapi: 3.0.3
info:
  title: Lullaleaf API
  version: 1.0.0
  description: |
    Text limits count Unicode code points after trimming and NFC normalisation.

    A media URL is relative to the API's address, signed, and expires. Its path without the query
    identifies immutable content, so clients use that path as the cache key.
security:
  - session: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Reports whether PostgreSQL and Redis answer.
      security: []
      responses:
        '200':
          description: Success.
        default: { $ref: '#/components/responses/Error' }
  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Emails a six-digit code that is valid once for 10 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchanges an emailed code for a session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeVerification' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Extends the session to 90 days from now.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    delete:
      operationId: deleteSession
      summary: Revokes the session.
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/Error' }
  /auth/providers:
    get:
      operationId: listProviders
      summary: Lists the configured OIDC providers.
      security: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Provider' } }
        default: { $ref: '#/components/responses/Error' }
  /auth/nonce:
    post:
      operationId: createNonce
      summary: Issues a nonce that one provider sign-in may use.
      security: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Nonce' }
        default: { $ref: '#/components/responses/Error' }
  /auth/provider:
    post:
      operationId: verifyProviderToken
      summary: Exchanges a provider's ID token for a session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProviderTokenVerification' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /account:
    get:
      operationId: getAccount
      summary: Returns the account and its allowances.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      summary: Erases the account with all its rows and files.
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/Error' }
  /catalog:
    get:
      operationId: getCatalog
      summary: Returns the fixed choices of the forms.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Catalog' }
        default: { $ref: '#/components/responses/Error' }
  /profiles:
    get:
      operationId: listProfiles
      summary: Lists the child profiles, oldest first.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Profile' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createProfile
      summary: Creates a child profile. An account has at most 6.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileInput' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
  /profiles/{profileId}:
    put:
      operationId: updateProfile
      summary: Replaces the fields of a child profile.
      parameters:
        - $ref: '#/components/parameters/ProfileId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteProfile
      summary: Deletes a child profile with its items and stories.
      parameters:
        - $ref: '#/components/parameters/ProfileId'
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/Error' }
  /profiles/{profileId}/items:
    post:
      operationId: createFamiliarItem
      summary:
        Adds an item, or returns the one with an equal kind and label. A profile has at most 50.
      description: An equal label with another `relation` or `labelByLanguage` is a 409.
      parameters:
        - $ref: '#/components/parameters/ProfileId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FamiliarItemInput' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FamiliarItem' }
        default: { $ref: '#/components/responses/Error' }
  /profiles/{profileId}/items/{itemId}:
    put:
      operationId: updateFamiliarItem
      summary: Replaces the fields of a familiar item.
      parameters:
        - $ref: '#/components/parameters/ProfileId'
        - $ref: '#/components/parameters/ItemId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FamiliarItemInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FamiliarItem' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteFamiliarItem
      summary: Deletes a familiar item.
      parameters:
        - $ref: '#/components/parameters/ProfileId'
        - $ref: '#/components/parameters/ItemId'
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/Error' }
  /items/preview:
    post:
      operationId: previewFamiliarItem
      summary: Reports what a word or place would be drawn as. Stores nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FamiliarItemInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FamiliarItemPreview' }
        default: { $ref: '#/components/responses/Error' }
  /avatars/preview:
    post:
      operationId: previewAvatar
      summary: Resolves an avatar from pickers and free text. Stores nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AvatarPreviewInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AvatarPreview' }
        default: { $ref: '#/components/responses/Error' }
  /stories/preview:
    post:
      operationId: previewStory
      summary: Describes the story that an input would produce. Costs no credit.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StoryInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoryPreview' }
        default: { $ref: '#/components/responses/Error' }
  /stories:
    get:
      operationId: listStories
      summary: Lists the account's stories, newest first.
      parameters:
        - { name: cursor, in: query, schema: { type: string, maxLength: 200 } }
        - {
            name: limit,
            in: query,
            schema: { type: integer, minimum: 1, maximum: 200, default: 100 },
          }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoryList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createStory
      summary: Reserves a credit and queues the story.
      description:
        A repeated Idempotency-Key returns its first story whatever the body, at no credit.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StoryInput' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Story' }
        default: { $ref: '#/components/responses/Error' }
  /stories/{storyId}:
    get:
      operationId: getStory
      summary: Returns a story with its status and progress.
      parameters:
        - $ref: '#/components/parameters/StoryId'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Story' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateStory
      summary: Sets whether a story is a favourite.
      parameters:
        - $ref: '#/components/parameters/StoryId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StoryUpdate' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Story' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteStory
      summary: Deletes a story and its files. An unfinished story is refunded.
      parameters:
        - $ref: '#/components/parameters/StoryId'
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/Error' }
  /stories/{storyId}/pdf:
    post:
      operationId: exportStoryPdf
      summary: Returns the A4 PDF of a ready story. Requires tier t60.
      parameters:
        - $ref: '#/components/parameters/StoryId'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PdfExport' }
        default: { $ref: '#/components/responses/Error' }
  /talk/activities:
    get:
      operationId: listTalkActivities
      summary: Lists the talk activities. Counts no start.
      parameters:
        - name: profileId
          in: query
          description: The child whom the titles and summaries name.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/TalkActivity' } }
        default: { $ref: '#/components/responses/Error' }
  /talk/start:
    post:
      operationId: startTalkActivity
      summary: Counts one start per Idempotency-Key and returns the steps.
      description:
        A repeated key is free with another `storyId`, and a 409 with another `activityId`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TalkStartInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TalkSession' }
        default: { $ref: '#/components/responses/Error' }
  /sleep-sounds:
    get:
      operationId: listSleepSounds
      summary: Lists the sleep sounds.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/SleepSound' } }
        default: { $ref: '#/components/responses/Error' }
  /billing/receipts:
    post:
      operationId: submitReceipt
      summary: Verifies a store receipt and updates the entitlement.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReceiptInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    session: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    ProfileId: { name: profileId, in: path, required: true, schema: { type: string, format: uuid } }
    ItemId: { name: itemId, in: path, required: true, schema: { type: string, format: uuid } }
    StoryId: { name: storyId, in: path, required: true, schema: { type: string, format: uuid } }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      schema: { type: string, format: uuid }
  responses:
    Error:
      description: |
        400 malformed body, 401 session, 402 no credits, 403 tier too low, 404 missing or another
        account's, 409 count limit or conflict, 413 body above 64 KB, 422 invalid field,
        429 rate limit, 503 a service that the server depends on did not answer.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: A stable snake_case identifier. }
        message: { type: string, description: A sentence that the app shows to the parent. }
        field: { type: string, description: The dotted path of the invalid request field. }
    Language: { type: string, enum: [en, hi, ml, fr] }
    AgeBand: { type: string, enum: ['2-3', '4-5', '6-8'] }
    Pronoun: { type: string, enum: [she, he, name_only] }
    Theme:
      type: string
      enum: [animals, school, family, trains, dragons, familiar_words, custom]
    MoralId:
      type: string
      enum:
        [
          kindness,
          confidence,
          patience,
          teamwork,
          feelings,
          sharing,
          honesty,
          courage,
          gratitude,
          perseverance,
          apology,
          nature,
        ]
    Tier: { type: string, enum: [none, t15, t30, t60] }
    ItemKind: { type: string, enum: [person, word, place] }
    AgeGroup: { type: string, enum: [baby, child, adult, elder] }
    StoryStatus: { type: string, enum: [queued, writing, checking, illustrating, ready, failed] }
    CreditSource: { type: string, enum: [free, plan] }
    TalkSkill: { type: string, enum: [first_words, little_sentences, turn_taking, understanding] }
    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string }
    SignInCodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string }
        code: { type: string, description: Six digits. Spaces and hyphens are ignored. }
    Session:
      type: object
      required: [token]
      properties:
        token: { type: string, description: A JWT whose `sub` claim is the account id. }
    Provider:
      type: object
      required: [id, name, issuer, clientId]
      properties:
        id: { type: string }
        name: { type: string }
        issuer: { type: string }
        clientId: { type: string }
    Nonce:
      type: object
      required: [nonce]
      properties:
        nonce: { type: string }
    ProviderTokenVerification:
      type: object
      required: [providerId, idToken]
      properties:
        providerId: { type: string }
        idToken: { type: string }
    Account:
      type: object
      required:
        [
          id,
          email,
          tier,
          freeStoriesRemaining,
          planStoriesRemaining,
          talkStartsRemaining,
          periodEnd,
        ]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        tier: { $ref: '#/components/schemas/Tier' }
        freeStoriesRemaining: { type: integer }
        planStoriesRemaining: { type: integer }
        talkStartsRemaining: { type: integer, nullable: true, description: Null when unlimited. }
        periodEnd: { type: string, format: date-time, nullable: true }
    LabelByLanguage:
      type: object
      required: [en, hi, ml, fr]
      properties:
        en: { type: string }
        hi: { type: string }
        ml: { type: string }
        fr: { type: string }
    ThemeOption:
      type: object
      required: [id, label]
      properties:
        id: { $ref: '#/components/schemas/Theme' }
        label: { type: string }
    MoralOption:
      type: object
      required: [id, labelByLanguage]
      properties:
        id: { $ref: '#/components/schemas/MoralId' }
        labelByLanguage: { $ref: '#/components/schemas/LabelByLanguage' }
    LanguageOption:
      type: object
      required: [id, label]
      properties:
        id: { $ref: '#/components/schemas/Language' }
        label: { type: string, description: The language's own name for itself. }
    ColorOption:
      type: object
      required: [id, label, color]
      properties:
        id: { type: string }
        label: { type: string }
        color: { type: string, description: A hexadecimal sRGB colour. }
    Catalog:
      type: object
      required: [themes, morals, languages, skinTones, hairColors, outfitColors]
      properties:
        themes: { type: array, items: { $ref: '#/components/schemas/ThemeOption' } }
        morals: { type: array, items: { $ref: '#/components/schemas/MoralOption' } }
        languages: { type: array, items: { $ref: '#/components/schemas/LanguageOption' } }
        skinTones: { type: array, items: { $ref: '#/components/schemas/ColorOption' } }
        hairColors: { type: array, items: { $ref: '#/components/schemas/ColorOption' } }
        outfitColors: { type: array, items: { $ref: '#/components/schemas/ColorOption' } }
    Avatar:
      type: object
      description: String values are illustration kit ids.
      required: [ageGroup, skinTone, hairStyle, hairColor, outfit, outfitColor, accessories]
      properties:
        animal: { type: string, description: 'When set, the character is drawn as this animal.' }
        ageGroup: { $ref: '#/components/schemas/AgeGroup' }
        skinTone: { type: string }
        hairStyle: { type: string }
        hairColor: { type: string }
        outfit: { type: string }
        outfitColor: { type: string }
        accessories: { type: array, maxItems: 8, items: { type: string } }
    PersonDescription:
      type: object
      required: [label]
      properties:
        label: { type: string }
        relation: { type: string }
        childAvatar: { $ref: '#/components/schemas/Avatar' }
    AvatarPreviewInput:
      type: object
      description: |
        The base is `avatar`, else the default for `person`, else the default child. An outfit or
        accessory that the age group lacks is replaced or removed. Terms in `appearance` apply last.
      properties:
        avatar: { $ref: '#/components/schemas/Avatar' }
        person: { $ref: '#/components/schemas/PersonDescription' }
        appearance: { type: string, description: At most 200 code points. }
    PictureOption:
      type: object
      required: [id, label, pictureUrl]
      properties:
        id: { type: string }
        label: { type: string }
        pictureUrl: { type: string, description: The previewed avatar with this option applied. }
    AvatarPreview:
      type: object
      required: [avatar, portraitUrl, recognizedTerms, hairStyles, accessories, outfits, animals]
      properties:
        avatar: { $ref: '#/components/schemas/Avatar' }
        portraitUrl: { type: string }
        recognizedTerms:
          type: array
          description: English labels of what `appearance` was understood as.
          items: { type: string }
        hairStyles: { type: array, items: { $ref: '#/components/schemas/PictureOption' } }
        accessories: { type: array, items: { $ref: '#/components/schemas/PictureOption' } }
        outfits: { type: array, items: { $ref: '#/components/schemas/PictureOption' } }
        animals: { type: array, items: { $ref: '#/components/schemas/PictureOption' } }
    SpellingByLanguage:
      type: object
      description: Optional spellings of a name, with the limit of the name itself.
      properties:
        hi: { type: string }
        ml: { type: string }
    StoryDefaults:
      type: object
      description: Without `language`, stories default to the profile's language.
      properties:
        moralId: { $ref: '#/components/schemas/MoralId' }
        language: { $ref: '#/components/schemas/Language' }
    ProfileInput:
      type: object
      required: [displayName, ageBand, language]
      properties:
        id:
          type: string
          format: uuid
          description: |
            The id of a new profile. Creating a profile with an id that the account already has
            updates that profile, so that a retry adds no second child.
        displayName: { type: string, description: 1 to 30 code points. }
        ageBand: { $ref: '#/components/schemas/AgeBand' }
        language: { $ref: '#/components/schemas/Language' }
        pronoun: { $ref: '#/components/schemas/Pronoun' }
        appearance:
          type: string
          description: At most 200 code points. It sets the avatar when `avatar` is absent.
        avatar: { $ref: '#/components/schemas/Avatar' }
        defaults: { $ref: '#/components/schemas/StoryDefaults' }
        isActive: { type: boolean, description: True deactivates the account's other profiles. }
        nameByLanguage: { $ref: '#/components/schemas/SpellingByLanguage' }
    Profile:
      type: object
      required:
        [
          id,
          displayName,
          ageBand,
          language,
          pronoun,
          appearance,
          avatar,
          portraitUrl,
          defaults,
          isActive,
          nameByLanguage,
          items,
        ]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        ageBand: { $ref: '#/components/schemas/AgeBand' }
        language: { $ref: '#/components/schemas/Language' }
        pronoun: { $ref: '#/components/schemas/Pronoun' }
        appearance: { type: string }
        avatar: { $ref: '#/components/schemas/Avatar' }
        portraitUrl: { type: string }
        defaults: { $ref: '#/components/schemas/StoryDefaults' }
        isActive: { type: boolean }
        nameByLanguage: { $ref: '#/components/schemas/SpellingByLanguage' }
        items: { type: array, items: { $ref: '#/components/schemas/FamiliarItem' } }
    FamiliarItemInput:
      type: object
      required: [kind, label]
      properties:
        kind: { $ref: '#/components/schemas/ItemKind' }
        label: { type: string, description: 1 to 40 code points. }
        relation: { type: string, description: At most 40 code points. }
        avatar: { $ref: '#/components/schemas/Avatar' }
        labelByLanguage: { $ref: '#/components/schemas/SpellingByLanguage' }
    FamiliarItem:
      type: object
      description: A person always has `avatar` and `portraitUrl`; a word or place has neither.
      required: [id, kind, label, labelByLanguage]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ItemKind' }
        label: { type: string }
        relation: { type: string }
        avatar: { $ref: '#/components/schemas/Avatar' }
        portraitUrl: { type: string }
        labelByLanguage: { $ref: '#/components/schemas/SpellingByLanguage' }
        drawnAs: { $ref: '#/components/schemas/DrawnAs' }
    DrawnAs:
      type: string
      description:
        The English label of what a word or place is drawn as. Absent when it is not drawn.
    FamiliarItemPreview:
      type: object
      properties:
        drawnAs: { $ref: '#/components/schemas/DrawnAs' }
    StoryInput:
      type: object
      required: [profileId, theme, moralId, language, itemIds]
      properties:
        profileId: { type: string, format: uuid }
        theme: { $ref: '#/components/schemas/Theme' }
        customTheme: { type: string, description: 1 to 80 code points when `theme` is `custom`. }
        moralId: { $ref: '#/components/schemas/MoralId' }
        language: { $ref: '#/components/schemas/Language' }
        itemIds:
          type: array
          description: Includes at least one word when `theme` is `familiar_words`.
          maxItems: 3
          items: { type: string, format: uuid }
        settingNote: { type: string, description: At most 200 code points. }
    StoryPreview:
      type: object
      required: [recognizedTerms, unsupportedTerms, suggestedThemes, moralId, isRepeat]
      properties:
        recognizedTerms:
          type: array
          description: English labels of what the custom theme, note and items add to the pictures.
          items: { type: string }
        unsupportedTerms:
          type: array
          description: The parts of the custom theme and note that will not be drawn.
          items: { type: string }
        suggestedThemes:
          type: array
          description: Custom themes that can be drawn.
          items: { type: string }
        moralId: { $ref: '#/components/schemas/MoralId' }
        isRepeat: { type: boolean, description: The child already has a story with this plot. }
        suggestedMoralId: { $ref: '#/components/schemas/MoralId' }
      description: |
        `moralId` is the moral of the selected plot, which a custom theme can make differ from the
        input. `suggestedMoralId` is a moral with an unread plot for the theme, when one exists.
        The preview accepts an empty `customTheme`, and `familiar_words` with no word.
    StoryPage:
      type: object
      required: [index, text, altText, imageUrl, thumbUrl]
      properties:
        index: { type: integer, minimum: 1, maximum: 6 }
        text: { type: string }
        altText: { type: string }
        imageUrl: { type: string }
        thumbUrl: { type: string }
    Story:
      type: object
      description:
        '`pages`, `coverUrl` and `closingQuestion` are present only when `status` is `ready`.'
      required:
        [
          id,
          profileId,
          title,
          language,
          theme,
          moralId,
          itemIds,
          status,
          progress,
          favourite,
          creditSource,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        profileId: { type: string, format: uuid }
        title: { type: string, description: Empty until the story has been written and checked. }
        language: { $ref: '#/components/schemas/Language' }
        theme: { $ref: '#/components/schemas/Theme' }
        customTheme: { type: string }
        moralId: { $ref: '#/components/schemas/MoralId' }
        itemIds: { type: array, items: { type: string, format: uuid } }
        settingNote: { type: string }
        status: { $ref: '#/components/schemas/StoryStatus' }
        progress: { type: integer, minimum: 0, maximum: 6, description: The count of stored pages. }
        favourite: { type: boolean }
        creditSource: { $ref: '#/components/schemas/CreditSource' }
        failureReason: { type: string, description: A sentence that the app shows to the parent. }
        createdAt: { type: string, format: date-time }
        coverUrl: { type: string }
        closingQuestion: { type: string }
        pages: { type: array, items: { $ref: '#/components/schemas/StoryPage' } }
    StoryList:
      type: object
      required: [stories]
      properties:
        stories: { type: array, items: { $ref: '#/components/schemas/Story' } }
        nextCursor: { type: string, description: Absent on the last page of the listing. }
    StoryUpdate:
      type: object
      required: [favourite]
      properties:
        favourite: { type: boolean }
    PdfExport:
      type: object
      required: [url]
      properties:
        url: { type: string }
    TalkActivity:
      type: object
      required: [id, skill, title, summary, pictureUrl]
      properties:
        id: { type: string }
        skill: { $ref: '#/components/schemas/TalkSkill' }
        title: { type: string }
        summary: { type: string }
        pictureUrl: { type: string, description: A square transparent PNG. }
    TalkStartInput:
      type: object
      required: [activityId, profileId]
      properties:
        activityId: { type: string, example: who-says-that }
        profileId: { type: string, format: uuid }
        storyId: { type: string, format: uuid, description: A ready story of the same child. }
    TalkStep:
      type: object
      required: [line, tip, pictureUrl, altText, canUseStory]
      properties:
        line: { type: string, description: "What the parent says, in the child's language." }
        tip: { type: string }
        pictureUrl: { type: string, description: A JPEG with the size and layout of a story page. }
        altText: { type: string }
        canUseStory:
          type: boolean
          description: The step shows a page of the chosen story when that story has one that fits.
    TalkSession:
      type: object
      required: [steps]
      properties:
        steps: { type: array, items: { $ref: '#/components/schemas/TalkStep' } }
    SleepSound:
      type: object
      required: [id, title, durationSec]
      properties:
        id: { type: string }
        title: { type: string }
        durationSec: { type: integer }
        audioUrl: { type: string, description: Present only when the account has a plan. }
    ReceiptInput:
      type: object
      required: [store, receipt]
      properties:
        store: { type: string, description: '`app_store` or `google_play`.' }
        receipt: { type: string }
