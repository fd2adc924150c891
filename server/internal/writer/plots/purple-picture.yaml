id: purple-picture
moral: confidence
themes: [family, trains, familiar_words]
topics: [painting]
companions: [engine, puppy, kitten]
helperCreatures: [rabbit, bear]
settings: [garden, station]
fixedWeather: true

scenes:
  - sky: morning
    shot: medium
    person: {pose: stand, expression: smile, mood: calm}
    figures:
      - {prop: paint-pots}
      - {role: child, pose: wave, expression: laugh}
      - {prop: easel-purple}
  - sky: morning
    shot: wide
    figures:
      - {role: child, pose: shy, expression: worried}
      - {prop: easel-purple}
      - {role: companion, mood: surprised, facing: left}
  - sky: overcast
    shot: medium
    figures:
      - {role: companion, mood: calm}
      - {prop: easel-painted}
      - {role: child, pose: sit-slumped, expression: sad, facing: left}
  - sky: afternoon
    shot: close
    helper: {pose: stand, expression: thoughtful, mood: calm}
    figures:
      - {role: child, pose: think, expression: thoughtful}
      - {prop: paint-pots}
  - sky: sunset
    shot: medium
    person: {pose: wave, expression: happy, mood: happy}
    figures:
      - {role: companion, mood: calm}
      - {prop: easel-purple}
      - {role: child, pose: cheer, expression: happy, facing: left}
  - sky: dusk
    shot: wide
    figures:
      - {role: child, pose: sit, expression: happy}
      - {prop: easel-purple}
      - {role: companion, mood: surprised, facing: left}

languages:
  en:
    title: '{{.Child}} and the Purple Train'
    wordTitle: '{{.Child}} Paints the “{{.Item}}” Express'
    closingQuestion: 'If you could paint the sky any colour, which would you choose?'
    settingPhrases:
      garden: 'In the garden'
      station: 'On the station platform'
    pages:
      - altText: '{{.Setting}}, {{.Child}} paints a picture of a train, all in purple.'
        2-3: 'Dib, dab, swish! {{.Child}} painted a purple train.'
        4-5: '{{.Setting}}, {{.Child}} painted a train. Dib, dab, swish! Purple train, purple hill, purple sky.'
        6-8: '{{.Child}} was painting the best train ever. Dib, dab, swish! A purple train, on a purple hill, under a purple sky.'
        person: 'A little got on {{.Item}}, too.'
        word: 'The train was called “{{.Item}}”.'
        place: 'It was chuffing to {{.Item}}.'
        wordThread: 'It was the “{{.Item}}” Express.'

      - altText: 'A little {{.Companion}} stares at the purple picture. {{.Child}} looks unsure.'
        2-3: '“Purple?” said the {{.Companion}}. “Skies are blue!” Oh.'
        4-5: '“Is it a plum?” asked the little {{.Companion}}. “Skies are blue, you know. Hills are green.”'
        6-8: '“Lovely plum,” said the little {{.Companion}}. “Oh. A train? But skies are blue. Everyone knows that.” {{.Child}}’s cheeks went hot.'
        word: 'Even saying “{{.Item}}” didn’t help.'
        wordThread: '“Can’t you hear it toot ‘{{.Item}}’?”'

      - altText: '{{.Child}} slumps beside a new picture of a yellow sun and a rainbow.'
        2-3: '{{.Child}} tried another picture. Dib. Dab. No purple. No swish.'
        4-5: 'So {{.Child}} painted a proper picture. Yellow sun. Neat rainbow. Dib. Dab. No swish at all.'
        6-8: 'So {{.Child}} hid it and painted a proper picture, with every colour where it belonged. Dib. Dab. No swish. Even the brush looked bored.'
        wordThread: 'Even humming “{{.Item}}” didn’t help.'

      - altText: '{{.Child}} thinks beside the paint pots, while {{.Helper}} asks a question.'
        2-3: '“Nice,” said {{.Helper}}. “But where is your purple train?”'
        4-5: '“Very neat,” said {{.Helper}}. “Who painted it?” {{.Child}} looked down at ten purple fingers.'
        6-8: '“Very neat,” said {{.Helper}}. “Whose is it? I can usually tell yours.” {{.Child}} looked down at ten purple fingers, and missed that train badly.'
        wordThread: 'The poor, hidden “{{.Item}}” Express!'

      - altText: '{{.Child}} proudly shows the purple picture to the little {{.Companion}}.'
        2-3: '“THIS is mine!” Dib, dab, SWISH! More purple!'
        4-5: 'Back came the purple picture. “This is how I see it,” said {{.Child}}. Dib, dab, SWISH!'
        6-8: '{{.Child}} put the first picture back. “It’s a train, it’s purple, and I like it.” Dib, dab, SWISH! “And that’s my name.”'
        person: '“I’d ride that train,” said {{.Item}}.'
        word: 'Its whistle would go “{{.Item}}!”'
        place: '“All aboard for {{.Item}}!”'
        wordThread: 'You could hear it toot: “{{.Item}}!”'

      - altText: 'At dusk the sky is as purple as the picture. {{.Child}} smiles, and the little {{.Companion}} stares.'
        2-3: 'Evening came. Look! A purple sky! Swish.'
        4-5: 'Then evening came. Purple hill. Purple sky. “Look!” gasped the {{.Companion}}. “It’s copying you!”'
        6-8: 'At sundown, the whole sky turned purple. “It’s copying you!” gasped the {{.Companion}}. “That’s all right,” said {{.Child}}.'
        place: 'Even {{.Item}} turned purple.'
        wordThread: 'The whole sky hummed “{{.Item}}”.'

  hi:
    title: '{{.Child}} की बैंगनी रेल'
    wordTitle: '{{.Child}} की “{{.Item}}” एक्सप्रेस'
    closingQuestion: 'आसमान को कोई भी रंग देना हो, तो तुम्हें कौन-सा रंग चाहिए?'
    settingPhrases:
      garden: 'बगीचे में'
      station: 'स्टेशन पर'
    pages:
      - altText: '{{.Setting}} {{.Child}} ने रेल का चित्र बनाया है। पूरा चित्र बैंगनी है।'
        2-3: 'छिप, छप, सर्र! {{.Child}} ने बनाई बैंगनी रेल।'
        4-5: '{{.Setting}} {{.Child}} ने चित्र बनाया। छिप, छप, सर्र! बैंगनी रेल, बैंगनी पहाड़, बैंगनी आसमान।'
        6-8: '{{.Child}} को सबसे सुंदर रेल बनानी थी। छिप, छप, सर्र! बैंगनी आसमान के नीचे, बैंगनी पहाड़ पर, बैंगनी रेल। मन खुश हो गया।'
        person: 'दो छींटे {{.Item}} को भी मिले।'
        word: 'रेल का नाम रखा “{{.Item}}”।'
        place: 'रेल चली {{.Item}} देखने।'
        wordThread: 'नाम रखा “{{.Item}}” एक्सप्रेस।'

      - altText: 'नन्हा {{.Companion}} बैंगनी चित्र को ताक रहा है। {{.Child}} को झिझक हो रही है।'
        2-3: '{{.Companion}} बोला, “बैंगनी? आसमान तो नीला होता है!”'
        4-5: 'नन्हे {{.Companion.Oblique}} ने पूछा, “यह बैंगन है? आसमान तो नीला होता है, और पहाड़ हरा!”'
        6-8: 'नन्हा {{.Companion}} बोला, “वाह, क्या बैंगन है! ओह, रेल है? पर पहाड़ तो हरा होता है, और आसमान नीला।” {{.Child}} का चेहरा उतर गया।'
        word: 'अब “{{.Item}}” सुनकर भी हँसी न आई।'
        wordThread: '“सीटी तो सुनो: कू… {{.Item}}!”'

      - altText: 'नए चित्र में सूरज और इंद्रधनुष है। पास में {{.Child}} का मुँह लटका है।'
        2-3: '{{.Child}} ने दूसरा चित्र बनाया। छिप। छप। पर मज़ा नहीं आया।'
        4-5: '{{.Child}} ने दूसरा चित्र बनाया। पीला सूरज, सीधा-सादा इंद्रधनुष। छिप। छप। पर सर्र गायब!'
        6-8: '{{.Child}} ने उसे छिपाकर सबके जैसा चित्र बनाया। हर रंग अपनी जगह पर। छिप। छप। पर सर्र गायब! ब्रश को भी जम्हाई आने लगी।'
        wordThread: '“{{.Item}}” गाकर भी बात न बनी।'

      - altText: 'रंगों को देखकर {{.Child}} को कुछ याद आया है। {{.Helper}} ने कुछ पूछा है।'
        2-3: '{{.Helper}} ने पूछा, “तुम्हारी बैंगनी रेल कहाँ है?”'
        4-5: '{{.Helper}} ने पूछा, “अच्छा है। किसने बनाया?” {{.Child}} ने अपनी दसों बैंगनी उँगलियाँ देखीं।'
        6-8: '{{.Helper}} ने पूछा, “यह किसका है? तुम्हारा तो दूर से पहचान में आ जाता है।” बैंगनी उँगलियाँ देखकर {{.Child}} को अपनी रेल बहुत याद आई।'
        wordThread: '“{{.Item}}” एक्सप्रेस याद आ गई।'

      - altText: '{{.Child}} ने शान से बैंगनी चित्र नन्हे {{.Companion.Oblique}} को दिखाया है।'
        2-3: '“यह रही मेरी रेल!” छिप, छप, सर्र! बैंगनी ही बैंगनी!'
        4-5: '{{.Child}} {{selectForm .Child "बैंगनी चित्र वापस ले आई" "बैंगनी चित्र वापस ले आया" "ने बैंगनी चित्र वापस लगाया"}}। “मुझे तो ऐसा ही दिखता है!” छिप, छप, सर्र!'
        6-8: '{{.Child}} ने पहला चित्र सबके सामने लगा दिया। “यह रेल है, बैंगनी है, और मुझे पसंद है।” छिप, छप, सर्र! “और यह रहा मेरा नाम!”'
        person: '{{.Item}} ने कहा, “एक टिकट मुझे भी!”'
        word: 'रेल की सीटी बोली, “{{.Item}}!”'
        place: '“चलो, {{.Item}} देखने चलें!”'
        wordThread: 'अब सीटी सबने सुनी: “{{.Item}}!”'

      - altText: 'साँझ का आसमान चित्र जैसा बैंगनी है। {{.Child}} के चेहरे पर मुस्कान है और {{.Companion}} हैरान है।'
        2-3: 'शाम हुई। अरे देखो! आसमान भी बैंगनी!'
        4-5: 'फिर शाम हुई। पूरा आसमान बैंगनी! {{.Companion}} चिल्लाया, “देखो, यह तुम्हारी नकल कर रहा है!”'
        6-8: 'सूरज ढला और पूरा आसमान बैंगनी हो गया। {{.Companion}} चौंका, “यह तो तुम्हारी नकल कर रहा है!” {{.Child}} ने मुस्कुराकर कहा, “करने दो।”'
        place: 'बैंगनी शाम {{.Item}} देखने भी गई।'
        wordThread: 'सबने झूमकर गाया, “{{.Item}}!”'

  ml:
    title: '{{.Child}} വരച്ച വയലറ്റ് തീവണ്ടി'
    wordTitle: '{{.Child}} വരച്ച “{{.Item}}” എക്സ്പ്രസ്'
    closingQuestion: 'ആകാശത്തിന് ഇഷ്ടമുള്ള നിറം കൊടുക്കാമെങ്കിൽ ഏതു നിറം കൊടുക്കും?'
    settingPhrases:
      garden: 'വീട്ടുമുറ്റത്ത്'
      station: 'സ്റ്റേഷനിൽ'
    pages:
      - altText: '{{.Setting}} {{.Child}} വയലറ്റ് നിറത്തിൽ തീവണ്ടി വരയ്ക്കുന്നു.'
        2-3: 'തൊട്ടു, തേച്ചു, വീശി! {{.Child}} വയലറ്റ് തീവണ്ടി വരച്ചു.'
        4-5: '{{.Child}} പടം വരച്ചു. തൊട്ടു, തേച്ചു, വീശി! വയലറ്റ് തീവണ്ടി, വയലറ്റ് കുന്ന്, വയലറ്റ് മാനം.'
        6-8: 'ഏറ്റവും നല്ല തീവണ്ടി വരയ്ക്കണം! {{.Child}} ബ്രഷെടുത്തു. തൊട്ടു, തേച്ചു, വീശി! വയലറ്റ് മാനം, വയലറ്റ് കുന്ന്, വയലറ്റ് തീവണ്ടി.'
        person: '{{.Item}} പോലും ഇത്തിരി വയലറ്റായി.'
        word: 'വണ്ടിയുടെ പേര് “{{.Item}}”.'
        place: '{{.Item}} വരെ പോകുന്ന വണ്ടിയാണ്.'
        wordThread: 'പേര് “{{.Item}}” എക്സ്പ്രസ്!'

      - altText: '{{.Companion}} വയലറ്റ് പടത്തിലേക്കു മിഴിച്ചുനോക്കുന്നു. {{.Child}} പരുങ്ങുന്നു.'
        2-3: '{{.Companion}} ചോദിച്ചു: “വയലറ്റോ? മാനം നീലയല്ലേ?”'
        4-5: '{{.Companion}} ചോദിച്ചു: “ഇതു വഴുതനങ്ങയാണോ? മാനം നീലയല്ലേ? കുന്നു പച്ചയല്ലേ?”'
        6-8: '{{.Companion}} പറഞ്ഞു: “നല്ല വഴുതനങ്ങ! അയ്യോ, തീവണ്ടിയാണോ? പക്ഷേ കുന്നു പച്ചയല്ലേ? മാനം നീലയല്ലേ?” {{.Child}} ചൂളിപ്പോയി.'
        word: '“{{.Item}}” കേട്ടിട്ടും ചിരി വന്നില്ല.'
        wordThread: '“ചൂളം കേൾക്കുന്നില്ലേ? കൂ… {{.Item}}!”'

      - altText: 'സൂര്യനും മഴവില്ലുമുള്ള പുതിയ പടത്തിനരികിൽ {{.Child}} സങ്കടപ്പെട്ടിരിക്കുന്നു.'
        2-3: '{{.Child}} വേറൊരു പടം വരച്ചു. തൊട്ടു. തേച്ചു. ഒരു രസവുമില്ല.'
        4-5: '{{.Child}} വേറൊന്നു വരച്ചു. മഞ്ഞ സൂര്യൻ, ഒരു മഴവില്ല്. തൊട്ടു. തേച്ചു. വീശാൻ തോന്നിയില്ല.'
        6-8: 'അത് ഒളിപ്പിച്ച് {{.Child}} എല്ലാവരും വരയ്ക്കുന്നപോലെ ഒന്നു വരച്ചു. തൊട്ടു. തേച്ചു. വീശാൻ തോന്നിയില്ല. ബ്രഷിനു പോലും ഉറക്കം വന്നു.'
        wordThread: '“{{.Item}}” എന്നു മൂളിയിട്ടും ഉഷാറില്ല.'

      - altText: 'ചായങ്ങൾക്കരികിൽ {{.Child}} ആലോചിക്കുന്നു. {{.Helper}} എന്തോ ചോദിക്കുന്നു.'
        2-3: '{{.Helper}} ചോദിച്ചു: “നിന്റെ വയലറ്റ് തീവണ്ടി എവിടെ?”'
        4-5: '{{.Helper}} ചോദിച്ചു: “കൊള്ളാം. ഇതാരു വരച്ചതാ?” {{.Child}} വയലറ്റ് പുരണ്ട വിരലുകളിലേക്കു നോക്കി.'
        6-8: '{{.Helper}} ചോദിച്ചു: “ഇതാരുടെയാ? നിന്റേത് കണ്ടാലറിയാമല്ലോ.” {{.Child}} വയലറ്റ് വിരലുകളിലേക്കു നോക്കി. ആ തീവണ്ടി എന്തു രസമായിരുന്നു!'
        wordThread: '“{{.Item}}” എക്സ്പ്രസ് ഓർമ്മ വന്നു.'

      - altText: '{{.Child}} അഭിമാനത്തോടെ വയലറ്റ് പടം കാണിക്കുന്നു. {{.Companion}} നോക്കുന്നു.'
        2-3: '“ഇതാ എന്റേത്!” തൊട്ടു, തേച്ചു, ആഞ്ഞു വീശി!'
        4-5: '{{.Child}} വയലറ്റ് പടം തിരികെ വെച്ചു. “ഞാൻ കാണുന്നത് ഇങ്ങനെയാ!” തൊട്ടു, തേച്ചു, ആഞ്ഞു വീശി!'
        6-8: '{{.Child}} ആദ്യത്തെ പടം മുന്നിൽത്തന്നെ വെച്ചു. “തീവണ്ടിയാണ്, വയലറ്റാണ്, എനിക്കിഷ്ടമാണ്!” തൊട്ടു, തേച്ചു, വീശി! “ഇതാ എന്റെ ഒപ്പും!”'
        person: '“ഒരു ടിക്കറ്റ്!” {{.Item}} പറഞ്ഞു.'
        word: 'വണ്ടി ചൂളം വിളിച്ചു: “{{.Item}}!”'
        place: '“{{.Item}} വരെ ഇതോടും!”'
        wordThread: 'ഇപ്പോൾ ചൂളം കേൾക്കാം: “{{.Item}}!”'

      - altText: 'സന്ധ്യക്ക് മാനം പടംപോലെ വയലറ്റായി. {{.Child}} പുഞ്ചിരിക്കുന്നു. {{.Companion}} അമ്പരക്കുന്നു.'
        2-3: 'സന്ധ്യയായി. ദേ, മാനവും വയലറ്റ്!'
        4-5: 'സന്ധ്യയായി. മാനം മുഴുവൻ വയലറ്റ്! {{.Companion}} വിളിച്ചുപറഞ്ഞു: “ദേ, നിന്റേതു നോക്കി വരച്ചതാ!”'
        6-8: 'സൂര്യൻ താണു. മാനം മുഴുവൻ വയലറ്റായി. {{.Companion}} ഞെട്ടി: “ദേ, മാനം കോപ്പിയടിക്കുന്നു!” {{.Child}} പുഞ്ചിരിച്ചു: “സാരമില്ല, വരച്ചോട്ടെ.”'
        place: '{{.Item}} പോലും വയലറ്റായി.'
        wordThread: 'എല്ലാവരും രസിച്ചു മൂളി: “{{.Item}}!”'

  fr:
    title: 'Le train violet {{elideWord "de" .Child}}'
    wordTitle: 'Le « {{.Item}} » Express {{elideWord "de" .Child}}'
    closingQuestion: 'Si tu pouvais repeindre le ciel, quelle couleur choisirais-tu ?'
    settingPhrases:
      garden: 'Dans le jardin'
      station: 'Sur le quai de la gare'
    pages:
      - altText: '{{.Setting}}, {{.Child}} peint un train tout violet.'
        2-3: 'Tip, tap, zwouf ! {{.Child}} peint un train violet.'
        4-5: '{{.Setting}}, {{.Child}} peint. Tip, tap, zwouf ! Train violet, colline violette, ciel violet.'
        6-8: '{{.Child}} peint le plus beau des trains. Tip, tap, zwouf ! Un train violet, sur une colline violette, sous un ciel violet.'
        person: 'Même {{.Item}} reçoit une goutte.'
        word: 'Le train s’appelle « {{.Item}} ».'
        place: 'Il roule vers {{.Item}}.'
        wordThread: 'C’est le « {{.Item}} » Express.'

      - altText: 'Un petit {{.Companion}} fixe le tableau violet. {{.Child}} hésite.'
        2-3: '« Violet ? dit le petit {{.Companion}}. Le ciel, c’est bleu ! »'
        4-5: '« C’est une aubergine ? demande le petit {{.Companion}}. Le ciel, c’est bleu. Les collines, c’est vert. »'
        6-8: '« Belle aubergine ! dit le petit {{.Companion}}. Ah, un paysage ? Mais le ciel, c’est bleu ! » {{.Child}} a les joues qui chauffent.'
        word: 'Même dire « {{.Item}} » ne console pas.'
        wordThread: 'Pourtant, le dessin siffle : « {{.Item}} ! »'

      - altText: '{{.Child}} baisse la tête près d’un nouveau tableau : un soleil et un arc-en-ciel.'
        2-3: '{{.Child}} fait un autre dessin. Tip. Tap. Pas de violet, pas de zwouf.'
        4-5: 'Alors {{.Child}} peint comme il faut. Soleil jaune, arc-en-ciel bien sage. Tip. Tap. Pas de zwouf.'
        6-8: 'Alors {{.Child}} cache son train et peint comme il faut, chaque couleur à sa place. Tip. Tap. Pas de zwouf. Même le pinceau s’ennuie.'
        wordThread: 'Même chanter « {{.Item}} » n’aide pas.'

      - altText: '{{.Child}} réfléchit près des pots de peinture. À côté, {{.Helper}} pose une question.'
        2-3: '« Joli, dit {{.Helper}}. Mais où est ton train violet ? »'
        4-5: '« C’est très propre, dit {{.Helper}}. C’est de qui ? » {{.Child}} regarde ses dix doigts violets.'
        6-8: '« C’est de qui ? demande {{.Helper}}. Les tiens, je les reconnais toujours. » {{.Child}} regarde ses dix doigts violets. Son train lui manque terriblement.'
        wordThread: 'Ah, le « {{.Item}} » Express…'

      - altText: '{{.Child}} montre fièrement le tableau violet au petit {{.Companion}}.'
        2-3: '« Le mien, le voilà ! » Tip, tap, ZWOUF !'
        4-5: '{{.Child}} ressort son train. « Moi, je le vois comme ça. » Tip, tap, ZWOUF ! Encore plus de violet.'
        6-8: '{{.Child}} ressort son premier tableau. « C’est un train, il est violet et il me plaît. » Tip, tap, ZWOUF ! « Et je signe. »'
        person: '« Un billet pour moi ! » dit {{.Item}}.'
        word: 'Son sifflet fait : « {{.Item}} ! »'
        place: '« En voiture pour {{.Item}} ! »'
        wordThread: 'On l’entend siffler : « {{.Item}} ! »'

      - altText: 'Le soir, le ciel est aussi violet que le tableau. {{.Child}} sourit, le petit {{.Companion}} s’étonne.'
        2-3: 'Le soir arrive. Oh ! Le ciel est violet !'
        4-5: 'Le soir arrive. Tout le ciel devient violet. « Regarde ! souffle le petit {{.Companion}}. Il copie sur toi ! »'
        6-8: 'Le soir, tout le ciel devient violet. « Il copie sur toi ! » s’indigne le petit {{.Companion}}. « Laisse, dit {{.Child}}. Je veux bien. »'
        place: 'Tout est violet, même {{.Item}} !'
        wordThread: 'Et tous chantent « {{.Item}} » !'
