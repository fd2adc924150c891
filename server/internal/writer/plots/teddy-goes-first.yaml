id: teddy-goes-first
moral: courage
themes: [family]
topics: [doctor]
companions: []
helperCreatures: [lion, rabbit]
adultHelper: true
settings: [living-room, garden, kitchen]

scenes:
  - sky: morning
    shot: medium
    helper: {pose: stand, expression: smile, mood: calm}
    figures:
      - {role: child, pose: hug, expression: worried, heldProp: teddy}
  - setting: clinic
    sky: morning
    shot: wide
    person: {pose: sit, expression: smile, mood: calm}
    figures:
      - {role: child, pose: offer, expression: worried, heldProp: teddy}
      - {creature: elephant, mood: calm, facing: left}
  - setting: clinic
    sky: morning
    shot: medium
    figures:
      - {role: child, pose: shy, expression: worried}
      - {prop: teddy}
      - {prop: stethoscope}
      - {creature: elephant, mood: surprised, facing: left}
  - setting: clinic
    sky: morning
    shot: close
    helper: {pose: sit, expression: smile, mood: calm}
    figures:
      - {role: child, pose: hug, expression: thoughtful, heldProp: teddy}
  - setting: clinic
    sky: afternoon
    shot: medium
    person: {pose: wave, expression: laugh, mood: happy}
    figures:
      - {prop: teddy}
      - {role: child, pose: stand, expression: wonder}
      - {prop: stethoscope}
      - {creature: elephant, mood: happy, facing: left}
  - setting: bedroom
    sky: night
    shot: close
    seat: bed
    figures:
      - {role: child, pose: hug, expression: asleep, heldProp: teddy}

languages:
  en:
    title: '{{.Child}} and Teddy See the Doctor'
    closingQuestion: 'What would you tell Teddy before a check-up? Shall we listen to each other’s hearts?'
    settingPhrases:
      living-room: 'In the living room'
      garden: 'In the garden'
      kitchen: 'In the kitchen'
    pages:
      - altText: '{{.Setting}}, {{.Child}} hugs a teddy tightly while {{.Helper}} waits.'
        2-3: '“Doctor day,” said {{.Helper}}. “Teddy is scared,” said {{.Child}}.'
        4-5: '“Time to see the doctor,” said {{.Helper}}. “I’m fine,” said {{.Child}}. “But Teddy is a bit scared.”'
        6-8: '“Check-up day,” said {{.Helper}}. “I’m not worried,” said {{.Child}}. “But Teddy has butterflies, and thinks we should both stay under the table.”'

      - altText: 'At the clinic, {{.Child}} holds the teddy out to an elephant doctor.'
        2-3: '“Who’s first?” asked Doctor Elephant. “Teddy goes first!”'
        4-5: '“Who’s first for ears?” asked Doctor Elephant. “Teddy goes first!” Peek, peek. “Lovely. Full of fluff.”'
        6-8: '“Who’s first for ears?” asked Doctor Elephant. “Teddy goes first!” Peek, peek. “Fluff,” said the doctor. “Excellent fluff.”'
        person: '“Brave bear,” said {{.Item}}.'
        word: '“Now, Teddy, say ‘{{.Item}}’.”'
        place: 'Teddy would have preferred {{.Item}}.'

      - altText: 'The elephant doctor listens to the teddy with a stethoscope. {{.Child}} hangs back.'
        2-3: '“Teddy goes first!” The doctor listened. No boom-boom in Teddy!'
        4-5: '“Who’s first for hearts?” “Teddy goes first!” The doctor listened. Not one boom. “Perhaps Teddy’s too nervous.”'
        6-8: 'Out came the stethoscope. “Teddy goes first!” The doctor listened. Silence. “Too nervous to boom. If only someone could show how.”'
        word: 'Not even a tiny “{{.Item}}”.'

      - altText: '{{.Child}} hugs the teddy and thinks, with {{.Helper}} close by.'
        2-3: '“I’m scared too, Teddy,” said {{.Child}}. “I’ll show you how.”'
        4-5: '“I’m scared too, Teddy,” whispered {{.Child}}. “Will it pinch?” No, it would only feel cold.'
        6-8: '“They’re really MY butterflies,” {{.Child}} whispered to Teddy. Teddy had guessed. “Shall I show you how? You hold my hand.”'
        place: 'They both thought of {{.Item}}.'

      - altText: '{{.Child}} stands tall by the stethoscope. The elephant doctor beams.'
        2-3: '“I go first!” Ooh, cold! Ba-boom, ba-boom, ba-boom!'
        4-5: '“I go first!” said {{.Child}}. Ooh, cold! Ooh, tickly! Ba-BOOM, ba-BOOM. “What a wonderful drum!”'
        6-8: '“I go first,” said {{.Child}}. It was as cold as a spoon. Ba-BOOM, ba-BOOM! “Is that ME?” “That’s you,” beamed the doctor.'
        person: '“Hooray!” cheered {{.Item}}.'
        word: 'It seemed to drum “{{.Item}}!”'
        place: 'You could hear it from {{.Item}}!'

      - altText: 'At night, {{.Child}} is asleep in bed with the teddy.'
        2-3: 'Bedtime. Who sleeps first? {{.Child}} goes first. Ba-boom, ba-boom.'
        4-5: 'That night, Teddy listened. Ba-boom, ba-boom. And who fell asleep? {{.Child}} went first.'
        6-8: 'That night, Teddy lay listening with one excellent, fluffy ear. Ba-boom, ba-boom. Who would fall asleep? {{.Child}} went first.'

  hi:
    title: '{{.Child}} और टेडी चले डॉक्टर के पास'
    closingQuestion: 'डॉक्टर के पास जाने से पहले टेडी को क्या समझाएँ? चलो, एक-दूसरे की धड़कन सुनें?'
    settingPhrases:
      living-room: 'बैठक में'
      garden: 'बगीचे में'
      kitchen: 'रसोई में'
    pages:
      - altText: '{{.Setting}} {{.Child}} ने टेडी को कसकर पकड़ा है। {{.Helper}} का साथ है।'
        2-3: '{{.Helper}} ने कहा, “डॉक्टर के पास चलो।” {{.Child}} ने कहा, “टेडी को डर लगता है!”'
        4-5: '{{.Helper}} ने कहा, “डॉक्टर के पास चलें?” {{.Child}} ने कहा, “मुझे तो नहीं, पर टेडी को डर लग रहा है।”'
        6-8: '{{.Helper}} ने कहा, “आज जाँच है।” {{.Child}} ने कहा, “मुझे डर नहीं। पर टेडी घबरा रहा है। कहता है, दोनों मेज़ के नीचे रहें।”'

      - altText: 'दवाखाने में {{.Child}} ने टेडी को डॉक्टर हाथी के आगे किया है।'
        2-3: 'डॉक्टर हाथी बोले, “पहले कौन?” “पहले टेडी!”'
        4-5: 'डॉक्टर हाथी बोले, “कान पहले कौन दिखाएगा?” “पहले टेडी!” ताक, झाँक। “वाह, रुई ही रुई!”'
        6-8: 'डॉक्टर हाथी बोले, “कान पहले कौन दिखाएगा?” “पहले टेडी!” ताक, झाँक। “हम्म, रुई है। अव्वल दर्जे की रुई!”'
        person: '{{.Item}} ने कहा, “शाबाश, टेडी!”'
        word: '“अब बोलो, टेडी: ‘{{.Item}}’।”'
        place: 'टेडी को तो {{.Item}} देखने जाना था।'

      - altText: 'टेडी और आले के पास डॉक्टर हाथी हैरान हैं। {{.Child}} के चेहरे पर झिझक है।'
        2-3: '“पहले टेडी!” डॉक्टर ने टेडी का दिल सुना। अरे, धक-धक ही नहीं!'
        4-5: '“धड़कन पहले कौन सुनाएगा?” “पहले टेडी!” डॉक्टर ने सुना। चुप्पी! “शायद टेडी घबरा गया।”'
        6-8: 'अब निकला आला। “पहले टेडी!” डॉक्टर ने सुना। चुप्पी! “घबराकर धक-धक भूल गया। कोई इसे करके दिखा देता!”'
        word: '“{{.Item}}” तक सुनाई नहीं दिया।'

      - altText: '{{.Child}} ने टेडी को सीने से लगाया है। {{.Helper}} का साथ है।'
        2-3: '{{.Child}} ने कहा, “डर तो मुझे भी लगता है, टेडी। करके दिखाऊँ?”'
        4-5: '{{.Child}} ने धीरे से कहा, “डर तो मुझे भी लगता है, टेडी।” आला चुभेगा? नहीं, बस ठंडा लगेगा।'
        6-8: '{{.Child}} ने धीरे से कहा, “असल में डर मुझे लग रहा है।” टेडी को पहले से पता था। “करके दिखाऊँ? मेरा हाथ पकड़े रहना।”'
        place: '“आँखें मूँदकर {{.Item}} याद करो।”'

      - altText: 'आले के पास {{.Child}} ने सीना ताना है। डॉक्टर हाथी खुश हैं।'
        2-3: '“पहले मैं!” उई, ठंडा! धक-धक, धक-धक!'
        4-5: '{{.Child}} ने कहा, “पहले मैं!” उई, ठंडा! उई, गुदगुदी! धक-धक, धक-धक। “वाह, क्या ढोलक है!”'
        6-8: '{{.Child}} ने कहा, “पहले मैं।” आला चम्मच जैसा ठंडा था। धक-धक, धक-धक! “यह ढोलक मेरी है?” डॉक्टर हँसे, “बिलकुल!”'
        person: '{{.Item}} ने कहा, “वाह!”'
        word: 'ढोलक मानो बोली, “{{.Item}}!”'
        place: 'ऐसी धमक कि {{.Item}} भी गूँज उठे!'

      - altText: 'रात है। बिस्तर पर टेडी के पास {{.Child}} की आँख लग गई है।'
        2-3: 'रात हुई। पहले नींद किसे आई? {{.Child}} को! धक-धक।'
        4-5: 'रात को टेडी सुनता रहा। धक-धक, धक-धक। और पहले नींद किसे आई? {{.Child}} को!'
        6-8: 'रात को टेडी अपने अव्वल दर्जे के कान से सुनता रहा। धक-धक, धक-धक। और पहले नींद किसे आई? {{.Child}} को!'

  ml:
    title: '{{.Child}} ഡോക്ടറെ കാണിച്ച ടെഡി'
    closingQuestion: 'ഡോക്ടറെ കാണുംമുമ്പ് ടെഡിയോട് എന്തു പറയും? നമുക്കു പരസ്പരം നെഞ്ചിടിപ്പു കേട്ടാലോ?'
    settingPhrases:
      living-room: 'സ്വീകരണമുറിയിൽ'
      garden: 'വീട്ടുമുറ്റത്ത്'
      kitchen: 'അടുക്കളയിൽ'
    pages:
      - altText: '{{.Setting}} {{.Child}} ടെഡിയെ മുറുകെപ്പിടിക്കുന്നു. {{.Helper}} കാത്തുനിൽക്കുന്നു.'
        2-3: '{{.Helper}} പറഞ്ഞു: “ഡോക്ടറെ കാണാൻ പോകാം.” {{.Child}} ചിണുങ്ങി: “ടെഡിക്കു പേടിയാ!”'
        4-5: '{{.Helper}} പറഞ്ഞു: “ഡോക്ടറെ കാണാൻ പോകാം.” {{.Child}} പറഞ്ഞു: “എനിക്കല്ല, ടെഡിക്ക് ഇത്തിരി പേടിയുണ്ട്.”'
        6-8: '{{.Helper}} പറഞ്ഞു: “ഇന്നു ഡോക്ടറെ കാണണം.” {{.Child}} പറഞ്ഞു: “എനിക്കല്ല, ടെഡിക്കാ പേടി. മേശയ്ക്കടിയിൽ ഇരിക്കാമെന്നാ പറയുന്നത്.”'

      - altText: 'ക്ലിനിക്കിൽ {{.Child}} ടെഡിയെ ആനഡോക്ടർക്കു നീട്ടുന്നു.'
        2-3: 'ആനഡോക്ടർ ചോദിച്ചു: “ആരാദ്യം?” “ആദ്യം ടെഡി!”'
        4-5: 'ആനഡോക്ടർ ചോദിച്ചു: “ചെവി ആരാദ്യം കാണിക്കും?” “ആദ്യം ടെഡി!” “കൊള്ളാം, നിറയെ പഞ്ഞി!”'
        6-8: 'ആനഡോക്ടർ ചോദിച്ചു: “ചെവി ആരാദ്യം കാണിക്കും?” “ആദ്യം ടെഡി!” ഡോക്ടർ നോക്കി: “പഞ്ഞി. ഒന്നാന്തരം പഞ്ഞി!”'
        person: '“മിടുക്കൻ ടെഡി!” {{.Item}} പറഞ്ഞു.'
        word: '“ടെഡീ, ‘{{.Item}}’ എന്നു പറയൂ.”'
        place: 'ടെഡിക്ക് {{.Item}} കാണാനായിരുന്നു മോഹം.'

      - altText: 'ടെഡിക്കും സ്റ്റെതസ്കോപ്പിനുമരികിൽ ആനഡോക്ടർ. {{.Child}} മാറിനിൽക്കുന്നു.'
        2-3: '“ആദ്യം ടെഡി!” ഡോക്ടർ ടെഡിയുടെ നെഞ്ചിൽ കുഴൽ വെച്ചു. ഡും ഡും ഇല്ല!'
        4-5: '“നെഞ്ചിടിപ്പ് ആരാദ്യം കേൾപ്പിക്കും?” “ആദ്യം ടെഡി!” ഒരു ശബ്ദവുമില്ല. “ടെഡി പേടിച്ചുകാണും.”'
        6-8: 'ഇനി സ്റ്റെതസ്കോപ്പ്. “ആദ്യം ടെഡി!” ഒരു ശബ്ദവുമില്ല. “പേടിച്ചു മറന്നതാ. ആരെങ്കിലും കാണിച്ചുകൊടുത്തെങ്കിൽ!”'
        word: '“{{.Item}}” എന്നുപോലും കേട്ടില്ല.'

      - altText: '{{.Child}} ടെഡിയെ കെട്ടിപ്പിടിച്ച് ആലോചിക്കുന്നു. {{.Helper}} അടുത്തുണ്ട്.'
        2-3: '“എനിക്കും പേടിയാ, ടെഡീ. ഞാൻ കാണിച്ചുതരാം.”'
        4-5: '{{.Child}} സ്വകാര്യം പറഞ്ഞു: “എനിക്കും പേടിയാ, ടെഡീ.” അതു നോവുമോ? ഇല്ല, ഇത്തിരി തണുക്കും, അത്രതന്നെ.'
        6-8: '{{.Child}} സ്വകാര്യം പറഞ്ഞു: “ശരിക്കും എനിക്കാ പേടി.” ടെഡിക്കത് അറിയാമായിരുന്നു. “ഞാൻ കാണിച്ചുതരാം. എന്റെ കൈ പിടിക്കണേ.”'
        place: '“കണ്ണടച്ച് {{.Item}} ഓർത്തോ.”'

      - altText: 'സ്റ്റെതസ്കോപ്പിനരികിൽ {{.Child}} നിവർന്നുനിൽക്കുന്നു. ആനഡോക്ടർ ചിരിക്കുന്നു.'
        2-3: '“ആദ്യം ഞാൻ!” ഹൂ, തണുപ്പ്! ഡും ഡും, ഡും ഡും!'
        4-5: '{{.Child}} പറഞ്ഞു: “ആദ്യം ഞാൻ!” ഹൂ, തണുപ്പ്! ഹീ, ഇക്കിളി! ഡും ഡും, ഡും ഡും. “ഉഗ്രൻ ചെണ്ടമേളം!”'
        6-8: '{{.Child}} പറഞ്ഞു: “ആദ്യം ഞാൻ.” സ്പൂൺപോലെ തണുപ്പ്! ഡും ഡും! “ഈ ചെണ്ടമേളം എന്റെയാണോ?” ഡോക്ടർ ചിരിച്ചു: “പിന്നല്ലാതെ!”'
        person: '{{.Item}} താളം പിടിച്ചു.'
        word: '“{{.Item}}” എന്നാണതിന്റെ താളം!'
        place: 'അത് {{.Item}} വരെ കേൾക്കാം!'

      - altText: 'രാത്രി ടെഡിക്കൊപ്പം {{.Child}} കട്ടിലിൽ ഉറങ്ങുന്നു.'
        2-3: 'രാത്രിയായി. ആരാദ്യം ഉറങ്ങി? ആദ്യം {{.Child}}!'
        4-5: 'രാത്രി ടെഡി കാതോർത്തു കിടന്നു. ഡും ഡും, ഡും ഡും. ആരാദ്യം ഉറങ്ങി? ആദ്യം {{.Child}}!'
        6-8: 'രാത്രി ഒന്നാന്തരം പഞ്ഞിച്ചെവി ചേർത്തുവെച്ച് ടെഡി കേട്ടുകിടന്നു. ഡും ഡും, ഡും ഡും. ആരാദ്യം ഉറങ്ങി? ആദ്യം {{.Child}}!'

  fr:
    title: '{{.Child}} et Nounours chez le docteur'
    closingQuestion: 'Que dirais-tu à Nounours avant la visite ? Et si on écoutait nos cœurs ?'
    settingPhrases:
      living-room: 'Dans le salon'
      garden: 'Dans le jardin'
      kitchen: 'Dans la cuisine'
    pages:
      - altText: '{{.Setting}}, {{.Child}} serre fort son nounours. À côté, {{.Helper}} attend.'
        2-3: '« On va chez le docteur », dit {{.Helper}}. « Nounours a peur ! » dit {{.Child}}.'
        4-5: '« On va chez le docteur », dit {{.Helper}}. « Moi, ça va, dit {{.Child}}. Mais Nounours a un peu peur. »'
        6-8: '« On va chez le docteur », dit {{.Helper}}. « Moi, ça va, dit {{.Child}}. Mais Nounours a le trac. Il préfère qu’on reste sous la table. »'

      - altText: 'Au cabinet, {{.Child}} tend son nounours à un éléphant docteur.'
        2-3: '« À qui le tour ? » dit docteur Éléphant. « Nounours d’abord ! »'
        4-5: '« Les oreilles ! Qui commence ? » dit docteur Éléphant. « Nounours d’abord ! » « Parfait : plein de coton. »'
        6-8: '« Les oreilles ! » dit docteur Éléphant. « Nounours d’abord ! » Voyons, voyons… « Du coton. Un excellent coton. »'
        person: '« Quel courage ! » dit {{.Item}}.'
        word: '« Nounours, dis “{{.Item}}”. »'
        place: 'Nounours préférerait {{.Item}}.'

      - altText: 'L’éléphant docteur examine le nounours avec un stéthoscope. {{.Child}} reste en arrière.'
        2-3: '« Nounours d’abord ! » Le docteur écoute son cœur… Pas de pou-poum !'
        4-5: '« Et le cœur ? » « Nounours d’abord ! » Le docteur écoute. Pas un poum. « Il est trop intimidé. »'
        6-8: 'Voici le stéthoscope. « Nounours d’abord ! » Silence. « Il n’ose pas faire poum. Si quelqu’un lui montrait… »'
        word: 'Pas même un petit « {{.Item}} ».'

      - altText: '{{.Child}} câline son nounours et réfléchit, avec {{.Helper}} tout près.'
        2-3: '« Moi aussi, j’ai peur, Nounours. Je te montre. »'
        4-5: '« Moi aussi, j’ai peur, Nounours », chuchote {{.Child}}. Est-ce que ça pince ? Non, c’est juste froid.'
        6-8: '« En vrai, le trac, c’est moi qui l’ai », chuchote {{.Child}}. Nounours s’en doutait. « Je te montre ? Tiens-moi la main. »'
        place: 'Tous deux imaginent {{.Item}}.'

      - altText: '{{.Child}} se redresse près du stéthoscope. L’éléphant docteur rayonne.'
        2-3: '« Moi d’abord ! » Ouh, c’est froid ! Pou-poum, pou-poum !'
        4-5: '« Moi d’abord ! » dit {{.Child}}. C’est froid, ça chatouille ! Pou-POUM, pou-POUM. « Quel beau tambour ! »'
        6-8: '« Moi d’abord », dit {{.Child}}. C’est froid comme une cuillère. Pou-POUM ! « C’est MOI, ça ? » « C’est toi », dit le docteur.'
        person: '« Bravo ! » lance {{.Item}}.'
        word: 'Le cœur chante : « {{.Item}} ! »'
        place: 'On doit l’entendre depuis {{.Item}} !'

      - altText: 'La nuit, {{.Child}} dort dans son lit avec son nounours.'
        2-3: 'Au lit ! Qui s’endort ? {{.Child}} d’abord. Pou-poum, pou-poum.'
        4-5: 'Le soir, Nounours écoute. Pou-poum, pou-poum. Et qui s’endort ? {{.Child}} d’abord.'
        6-8: 'Le soir, Nounours écoute de son excellente oreille en coton. Pou-poum, pou-poum. Et qui s’endort ? {{.Child}} d’abord.'
