id: first-wave
moral: courage
themes: [animals, dragons, familiar_words]
topics: [beach]
fixedWeather: true
companions: [dragon, puppy, elephant, dinosaur, lion]
helperCreatures: [bear]
adultHelper: true
settings: [beach]

scenes:
  - sky: morning
    shot: wide
    helper: {pose: walk, expression: smile, mood: walking}
    person: {pose: walk, expression: happy, mood: walking}
    figures:
      - {role: companion, mood: walking}
      - {role: child, pose: walk, expression: laugh}
      - {prop: bucket}
  - sky: morning
    shot: medium
    figures:
      - {role: companion, mood: surprised, facing: left}
      - {role: child, pose: run, expression: worried, facing: left}
      - {prop: sea-wave, facing: left}
  - sky: afternoon
    shot: wide
    person: {pose: sit, expression: wonder, mood: surprised}
    figures:
      - {role: companion, mood: sad}
      - {role: child, pose: kneel, expression: cross}
      - {prop: sandcastle-fallen}
      - {prop: sea-wave, facing: left}
  - sky: afternoon
    shot: medium
    helper: {pose: sit, expression: smile, mood: calm}
    figures:
      - {role: companion, mood: calm}
      - {role: child, pose: sit, expression: thoughtful}
      - {prop: sea-wave}
  - sky: afternoon
    shot: close
    helper: {pose: hand-in-hand, expression: smile, mood: walking}
    figures:
      - {role: child, pose: hand-in-hand, expression: laugh}
      - {prop: sea-wave, facing: left}
  - sky: sunset
    shot: wide
    figures:
      - {role: companion, mood: calm}
      - {role: child, pose: wave, expression: content}
      - {prop: shell}

languages:
  en:
    title: '{{.Child}} and the Shy Wave'
    wordTitle: 'The Wave That Said “{{.Item}}”'
    closingQuestion: 'What would you like to try, just one toe at a time? Who should be next to you?'
    settingPhrases:
      beach: 'At the beach'
    pages:
      - altText: '{{.Setting}}, {{.Child}} crosses the sand with {{.Helper}} and a little {{.Companion}}.'
        2-3: 'The sea! {{.Child}} and the little {{.Companion}} came to paddle.'
        4-5: 'The sea, at last! {{.Child}} had brought a bucket, a little {{.Companion}} and ten toes to paddle with.'
        6-8: '{{.Child}} had come to meet the sea, with a bucket, a little {{.Companion}} and ten toes that had only ever known baths.'
        person: '“Wait for me!” called {{.Item}}.'
        word: 'They cheered, “{{.Item}}!”'
        place: 'The sea was even bigger than {{.Item}}!'
        wordThread: 'They cheered, “{{.Item}}!”'

      - altText: 'A wave curls up the sand. {{.Child}} and the little {{.Companion}} run away.'
        2-3: 'Here comes a wave… WHOOSH! Run, toes, run!'
        4-5: 'But the sea MOVED. Here it comes… WHOOSH! There it goes… shhh. Run, toes, run!'
        6-8: 'Nobody had said the sea would come to meet THEM. Here it comes… WHOOSH! There it goes… shhh. Run, toes, run!'
        word: 'The wave roared, “{{.Item}}!”'
        place: 'They nearly ran as far as {{.Item}}!'
        wordThread: 'The wave roared, “{{.Item}}!”'

      - altText: 'The wave has flattened a sandcastle. {{.Child}} frowns beside the little {{.Companion}}.'
        2-3: '{{.Child}} built a sand wall. “Stop, wave!” WHOOSH! Flop.'
        4-5: '{{.Child}} built a sand wall. “Stop right there!” Here it comes… WHOOSH! There it goes… no wall.'
        6-8: '{{.Child}} built a wall to keep the sea in. Pat, pat. “Stop right there!” Here it comes… WHOOSH! There it goes… with the wall.'
        person: '“Oh, my,” said {{.Item}}.'
        wordThread: 'So much for Fort “{{.Item}}”.'

      - altText: '{{.Child}} and the little {{.Companion}} sit watching the wave, with {{.Helper}} close by.'
        2-3: '{{.Child}} watched. Shhh. The wave ran away too!'
        4-5: '{{.Child}} sat and watched. Every time, the wave ran away too. “Maybe it’s shy. Like my toes.”'
        6-8: '{{.Child}} watched from far back, heart thumping. Come close, run away. Come close, run away. “That’s just what I do! Maybe it’s shy.”'
        wordThread: 'A tiny cheer helped: “{{.Item}}.”'

      - altText: '{{.Child}} steps up to the wave, side by side with {{.Helper}}.'
        2-3: 'With {{.Helper}}, {{.Child}} tried one toe. Here it comes… TICKLE!'
        4-5: '“I’m beside you,” said {{.Helper}}. {{.Child}} put out one toe. Here it comes… Stay, toes, stay! TICKLE!'
        6-8: '“Come with me?” “Every step,” said {{.Helper}}. {{.Child}} offered one toe. Here it comes… Stay, toes, stay! Oh! It was all fizz and tickle.'
        wordThread: 'The wave giggled, “{{.Item}}!”'

      - altText: 'At sunset, {{.Child}} waves to the sea. A shell lies on the sand by the little {{.Companion}}.'
        2-3: 'There it goes… shhh. A shell! Bye-bye, wave!'
        4-5: 'There it goes… shhh. It left a shell for ten wet toes. {{.Child}} waved. The sea waved back.'
        6-8: 'There it goes… shhh. By ten wrinkly toes lay a present: a pink shell. {{.Child}} waved goodbye. The sea, of course, waved back.'
        word: 'The shell whispered, “{{.Item}}.”'
        place: 'The shell was off to see {{.Item}}!'
        wordThread: 'A shell for the next Fort “{{.Item}}”!'

  hi:
    title: '{{.Child}} और शर्मीली लहर'
    wordTitle: 'लहर बोली, “{{.Item}}”'
    closingQuestion: 'कौन-सा नया काम तुम्हें थोड़ा-थोड़ा करके आज़माना है? तब पास में कौन हो?'
    settingPhrases:
      beach: 'समंदर किनारे'
    pages:
      - altText: '{{.Setting}} {{.Child}} ने {{.Helper}} और नन्हे {{.Companion.Oblique}} के साथ रेत पर कदम रखा है।'
        2-3: 'आहा, समंदर! {{.Child}} और नन्हा {{.Companion}} रेत पर चले। थप, थप!'
        4-5: 'आ गया समंदर! {{.Child}} के साथ थे एक बाल्टी, एक नन्हा {{.Companion}} और भीगने को तैयार दो पैर।'
        6-8: '{{.Child}} को समंदर से मिलना था। साथ में था नन्हा {{.Companion}}, और दो पैर जिन्होंने अब तक बस बाल्टी का पानी देखा था।'
        person: '{{.Item}} ने पुकारा, “रुको ज़रा!”'
        word: 'दोनों चिल्लाए, “{{.Item}}!”'
        place: 'समंदर इतना बड़ा कि {{.Item}} भी समा जाए!'
        wordThread: 'दोनों चिल्लाए, “{{.Item}}!”'

      - altText: 'लहर रेत पर चढ़ी है। {{.Child}} और नन्हा {{.Companion}} भाग रहे हैं।'
        2-3: 'वो आई लहर… छपाक! भागो रे, भागो!'
        4-5: 'पर समंदर तो चलता है! वो आई लहर… छपाक! वो गई लहर… सर्र। भागो रे, भागो!'
        6-8: 'किसी ने बताया नहीं था कि समंदर ख़ुद मिलने आएगा! वो आई लहर… छपाक! वो गई लहर… सर्र। भागो रे, भागो!'
        word: 'लहर गरजी, “{{.Item}}!”'
        place: 'पैरों का बस चलता तो {{.Item}} पार कर जाते!'
        wordThread: 'लहर गरजी, “{{.Item}}!”'

      - altText: 'लहर ने रेत का किला ढहा दिया है। नन्हे {{.Companion.Oblique}} के पास {{.Child}} ने मुँह फुलाया है।'
        2-3: '{{.Child}} ने रेत की दीवार बनाई। “रुको, लहर!” छपाक! दीवार गायब।'
        4-5: '{{.Child}} ने रेत की दीवार बनाई, “वहीं रुको!” वो आई लहर… छपाक! वो गई लहर… दीवार भी गई।'
        6-8: 'समंदर को रोकने के लिए {{.Child}} ने दीवार बनाई। “वहीं रुको!” वो आई लहर… छपाक! वो गई लहर… दीवार को साथ लेकर।'
        person: '{{.Item}} ने कहा, “अरे रे!”'
        wordThread: '“{{.Item}}” नाम का किला बह गया।'

      - altText: '{{.Child}} और नन्हा {{.Companion}} बैठकर लहर को देख रहे हैं। {{.Helper}} का साथ है।'
        2-3: '{{.Child}} ने देखा। अरे, लहर भी तो भागती है!'
        4-5: '{{.Child}} ने बैठकर देखा। लहर भी हर बार भाग जाती थी। “शायद शरमाती है। मेरे पैरों की तरह।”'
        6-8: '{{.Child}} ने दूर से देखा। पास आना, भाग जाना। पास आना, भाग जाना। “अरे, बिलकुल मेरी तरह! शायद यह भी शरमाती है।”'
        wordThread: 'धीरे से “{{.Item}}” कहा, तो हिम्मत आई।'

      - altText: '{{.Child}} ने {{.Helper}} के साथ लहर की ओर कदम बढ़ाया है।'
        2-3: '{{.Child}} ने {{.Helper}} के साथ एक पैर बढ़ाया। वो आई लहर… गुदगुदी!'
        4-5: '{{.Helper}} ने कहा, “मैं साथ हूँ।” {{.Child}} ने पंजा बढ़ाया। वो आई लहर… रुको रे, रुको! अरे, गुदगुदी!'
        6-8: '{{.Helper}} ने कहा, “मैं साथ हूँ।” {{.Child}} ने बस एक पंजा बढ़ाया। वो आई लहर… रुको रे, रुको! अरे, यह तो झाग और गुदगुदी है!'
        wordThread: 'लहर खिलखिलाई, “{{.Item}}!”'

      - altText: 'शाम को {{.Child}} ने समंदर को टाटा किया है। नन्हा {{.Companion}} साथ है और रेत पर सीपी है।'
        2-3: 'वो गई लहर… सर्र। सीपी दे गई! टाटा, लहर!'
        4-5: 'वो गई लहर… सर्र। गीले पैरों के पास एक सीपी छोड़ गई। {{.Child}} ने टाटा किया। लहर ने भी।'
        6-8: 'वो गई लहर… सर्र। गीले पैरों के पास तोहफ़ा रखा था, गुलाबी सीपी। {{.Child}} ने टाटा किया। लहर मुड़-मुड़कर आती रही।'
        word: 'सीपी फुसफुसाई, “{{.Item}}।”'
        place: 'कल सीपी {{.Item}} देखने चलेगी।'
        wordThread: 'सीपी नए “{{.Item}}” किले पर सजेगी!'

  ml:
    title: '{{.Child}} കണ്ട നാണക്കാരിത്തിര'
    wordTitle: '“{{.Item}}” എന്നു പറഞ്ഞ തിര'
    closingQuestion: 'പതുക്കെപ്പതുക്കെ ചെയ്തുനോക്കാൻ കൊതിയുള്ള കാര്യം എന്താ? അപ്പോൾ ആരു കൂടെ വേണം?'
    settingPhrases:
      beach: 'കടപ്പുറത്ത്'
    pages:
      - altText: '{{.Setting}} {{.Child}} മണലിലൂടെ നടക്കുന്നു. {{.Companion}} പിന്നാലെയുണ്ട്. {{.Helper}} കൂടെയുണ്ട്.'
        2-3: 'ഹായ്, കടൽ! {{.Child}} തുള്ളിച്ചാടി. {{.Companion}} കൂടെച്ചാടി!'
        4-5: 'ഹായ്, കടൽ! കാൽ നനയ്ക്കാൻ കൊതിച്ച് {{.Child}} എത്തി. ബക്കറ്റുമുണ്ട്, കൂട്ടിന് ഒരു {{.Companion}} വേറെയും!'
        6-8: '{{.Child}} ആദ്യമായി കടൽ കാണുകയാണ്. ഇതുവരെ ബക്കറ്റിലേ കാൽ മുക്കിയിട്ടുള്ളൂ! {{.Companion}} കൂടെയുണ്ട്.'
        person: '“ഞാനുമുണ്ടേ!” {{.Item}} വിളിച്ചു.'
        word: 'അവർ ആർത്തുവിളിച്ചു: “{{.Item}}!”'
        place: '{{.Item}} പോലും ഇത്ര വലുതല്ല!'
        wordThread: 'അവർ ആർത്തുവിളിച്ചു: “{{.Item}}!”'

      - altText: 'തിര കയറിവരുന്നു. {{.Child}} തിരിഞ്ഞോടുന്നു. {{.Companion}} കൂടെയോടുന്നു.'
        2-3: 'ദാ വരുന്നു തിര… ഭും! ഓട്, കാലേ, ഓട്!'
        4-5: 'അയ്യോ, കടൽ അനങ്ങുന്നു! ദാ വരുന്നു… ഭും! ദാ പോകുന്നു… ശ്ശ്. ഓട്, കാലേ, ഓട്!'
        6-8: 'കടൽ ഇങ്ങോട്ടു വരുമെന്ന് ആരും പറഞ്ഞില്ലല്ലോ! ദാ വരുന്നു… ഭും! ദാ പോകുന്നു… ശ്ശ്. ഓട്, കാലേ, ഓട്!'
        word: 'തിര അലറി: “{{.Item}}!”'
        place: 'ഓട്ടം {{.Item}} വരെ എത്തിയേനെ!'
        wordThread: 'തിര അലറി: “{{.Item}}!”'

      - altText: 'തിര മണൽക്കോട്ട മായ്ച്ചു. {{.Child}} മുഖം വീർപ്പിക്കുന്നു. {{.Companion}} അടുത്തുണ്ട്.'
        2-3: '{{.Child}} മണൽമതിൽ കെട്ടി. “നിൽക്ക്, തിരേ!” ഭും! മതിൽ പോയി.'
        4-5: '{{.Child}} മണൽമതിൽ കെട്ടി. “അവിടെ നിൽക്ക്!” ദാ വരുന്നു… ഭും! ദാ പോകുന്നു… മതിലും പോയി.'
        6-8: 'കടലിനെ തടയാൻ {{.Child}} മണൽമതിൽ കെട്ടി. “അവിടെ നിൽക്ക്!” ദാ വരുന്നു… ഭും! ദാ പോകുന്നു… മതിലും കൊണ്ട്!'
        person: '“അയ്യോ!” {{.Item}} പറഞ്ഞു.'
        wordThread: '“{{.Item}}” കോട്ട ഒലിച്ചുപോയി.'

      - altText: '{{.Child}} തിര നോക്കിയിരിക്കുന്നു. {{.Companion}} അടുത്തുണ്ട്. {{.Helper}} കൂടെയുണ്ട്.'
        2-3: '{{.Child}} നോക്കി. അല്ലാ, തിരയും ഓടിപ്പോകുന്നു!'
        4-5: '{{.Child}} നോക്കിയിരുന്നു. ഓരോ തവണയും തിര ഓടിപ്പോകുന്നു. “അതിനും നാണമായിരിക്കും. എന്റെ കാലുപോലെ.”'
        6-8: '{{.Child}} ദൂരെയിരുന്നു നോക്കി. അടുത്തുവരും, ഓടിപ്പോകും. “ഞാനും അതുതന്നെയല്ലേ ചെയ്യുന്നത്! അതിനും നാണമായിരിക്കും.”'
        wordThread: '“{{.Item}}” എന്നു പറഞ്ഞപ്പോൾ ധൈര്യമായി.'

      - altText: '{{.Child}} തിരയിലേക്കു കാൽവെക്കുന്നു. {{.Helper}} ചേർന്നുനടക്കുന്നു.'
        2-3: '{{.Helper}} കൂടെ നിന്നു. {{.Child}} കാൽ നീട്ടി. ദാ വരുന്നു… ഇക്കിളി!'
        4-5: '{{.Helper}} കൂടെ നിന്നു. {{.Child}} ഒരു കാൽവിരൽ നീട്ടി. ദാ വരുന്നു… നിൽക്ക്, കാലേ! ഹായ്, ഇക്കിളി!'
        6-8: '{{.Helper}} പറഞ്ഞു: “ഞാൻ കൂടെയുണ്ട്.” {{.Child}} ഒരു കാൽവിരൽ നീട്ടി. ദാ വരുന്നു… നിൽക്ക്, കാലേ, നിൽക്ക്! ഹായ്, പതയും ഇക്കിളിയും!'
        wordThread: 'തിര ചിരിച്ചു: “{{.Item}}!”'

      - altText: 'സന്ധ്യയ്ക്ക് {{.Child}} കടലിനു കൈവീശുന്നു. മണലിൽ ഒരു ചിപ്പി. {{.Companion}} അടുത്തുണ്ട്.'
        2-3: 'ദാ പോകുന്നു… ശ്ശ്. ഒരു ചിപ്പി! റ്റാറ്റാ, തിരേ!'
        4-5: 'ദാ പോകുന്നു… ശ്ശ്. നനഞ്ഞ കാലിനരികിൽ ഒരു ചിപ്പി! {{.Child}} കൈവീശി. തിരയും വീശി.'
        6-8: 'ദാ പോകുന്നു… ശ്ശ്. നനഞ്ഞ കാലിനരികിൽ കടലമ്മയുടെ സമ്മാനം, ഒരു ചിപ്പി! {{.Child}} കൈവീശി. തിരയും വീശി.'
        word: 'ചിപ്പി മന്ത്രിച്ചു: “{{.Item}}.”'
        place: 'നാളെ ചിപ്പിയെ {{.Item}} കാണിക്കണം.'
        wordThread: 'ചിപ്പി പുതിയ “{{.Item}}” കോട്ടയ്ക്ക്!'

  fr:
    title: '{{.Child}} et la vague timide'
    wordTitle: 'La vague qui disait « {{.Item}} »'
    closingQuestion: 'Qu’aimerais-tu essayer, un orteil après l’autre ? Qui voudrais-tu à côté de toi ?'
    settingPhrases:
      beach: 'Sur la plage'
    pages:
      - altText: '{{.Setting}}, {{.Child}} marche dans le sable avec {{.Helper}} et un petit {{.Companion}}.'
        2-3: 'La mer ! {{.Child}} et le petit {{.Companion}} viennent se tremper les orteils.'
        4-5: 'La mer, enfin ! {{.Child}} arrive avec un seau, un petit {{.Companion}} et dix orteils à tremper.'
        6-8: '{{.Child}} vient voir la mer, avec un seau, un petit {{.Companion}} et dix orteils qui ne connaissent que la baignoire.'
        person: '« J’arrive ! » crie {{.Item}}.'
        word: 'Leur cri de joie : « {{.Item}} ! »'
        place: 'La mer ferait déborder {{.Item}} !'
        wordThread: 'Leur cri de joie : « {{.Item}} ! »'

      - altText: 'Une vague roule sur le sable. {{.Child}} et le petit {{.Companion}} se sauvent.'
        2-3: 'Une vague arrive… SPLATCH ! Filez, les orteils !'
        4-5: 'Mais la mer BOUGE ! Elle arrive… SPLATCH ! Elle repart… chhh. Filez, les orteils !'
        6-8: 'Personne n’avait dit que la mer viendrait aussi ! Elle arrive… SPLATCH ! Elle repart… chhh. Filez, les orteils !'
        word: 'La vague rugit : « {{.Item}} ! »'
        place: 'Ils fileraient bien vers {{.Item}} !'
        wordThread: 'La vague rugit : « {{.Item}} ! »'

      - altText: 'La vague a aplati le château de sable. {{.Child}} boude près du petit {{.Companion}}.'
        2-3: '{{.Child}} fait un mur de sable. « Stop, la vague ! » SPLATCH ! Raté.'
        4-5: '{{.Child}} bâtit un mur de sable. « Halte-là ! » Elle arrive… SPLATCH ! Elle repart… Plus de mur.'
        6-8: '{{.Child}} bâtit un mur pour enfermer la mer. « Halte-là ! » Elle arrive… SPLATCH ! Elle repart… avec le mur.'
        person: '« Ça alors ! » dit {{.Item}}.'
        wordThread: 'Adieu, le fort « {{.Item}} ».'

      - altText: '{{.Child}} et le petit {{.Companion}} observent la vague, avec {{.Helper}} tout près.'
        2-3: '{{.Child}} regarde. Tiens, la vague se sauve aussi !'
        4-5: '{{.Child}} observe. Chaque fois, la vague se sauve aussi. « Elle est peut-être timide. Comme mes orteils. »'
        6-8: '{{.Child}} observe de loin. La vague approche, se sauve, approche, se sauve. « Elle fait comme moi ! Elle est timide ? »'
        wordThread: 'Un petit « {{.Item}} ! » donne du courage.'

      - altText: '{{.Child}} s’avance vers la vague avec {{.Helper}}.'
        2-3: 'Avec {{.Helper}}, {{.Child}} avance un orteil. La vague arrive… GUILI !'
        4-5: '« Je suis là », dit {{.Helper}}. {{.Child}} avance un orteil. Elle arrive… Restez, les orteils ! GUILI !'
        6-8: '« Tu viens ? » « Bien sûr », dit {{.Helper}}. {{.Child}} avance un orteil. Elle arrive… Restez, les orteils ! Oh, ça pétille et ça chatouille !'
        wordThread: 'La vague pouffe : « {{.Item}} ! »'

      - altText: 'Au coucher du soleil, {{.Child}} salue la mer avec le petit {{.Companion}}. Un coquillage brille.'
        2-3: 'Elle repart… chhh. Un coquillage ! Au revoir, la vague !'
        4-5: 'Elle repart… chhh. Elle laisse un coquillage aux dix orteils mouillés. {{.Child}} fait coucou. La mer aussi.'
        6-8: 'Elle repart… chhh. Près des dix orteils fripés, un cadeau : un coquillage rose. {{.Child}} fait coucou. La mer aussi.'
        word: 'Le coquillage dit : « {{.Item}}. »'
        place: 'Demain, le coquillage visitera {{.Item}}.'
        wordThread: 'Un coquillage pour le fort « {{.Item}} » !'
