id: woken-bear
moral: apology
themes: [animals]
topics: [snow, bedtime]
fixedWeather: true
companions: [bear]
helperCreatures: [rabbit, puppy]
settings: [snowfield]

scenes:
  - sky: morning
    weather: snow
    shot: wide
    person: {pose: walk, expression: laugh, mood: walking}
    figures:
      - {role: child, pose: cheer, expression: laugh}
      - {prop: drum}
      - {role: companion, mood: asleep, facing: left}
  - sky: morning
    shot: medium
    figures:
      - {prop: drum}
      - {role: child, pose: stand, expression: wonder}
      - {role: companion, mood: surprised, facing: left}
  - sky: overcast
    weather: snow
    shot: wide
    helper: {pose: stand, expression: thoughtful, mood: calm}
    figures:
      - {role: child, pose: wave, expression: determined}
      - {role: companion, mood: sad, facing: left}
  - sky: sunset
    shot: close
    figures:
      - {role: child, pose: shy, expression: sad}
      - {role: companion, mood: sad, facing: left}
  - sky: dusk
    weather: snow
    shot: medium
    person: {pose: sit, expression: content, mood: calm}
    figures:
      - {role: child, pose: kneel, expression: smile}
      - {prop: drum}
      - {role: companion, mood: asleep, facing: left}
  - setting: bedroom
    sky: night
    shot: close
    seat: bed
    figures:
      - {role: child, pose: stand, expression: content}

languages:
  en:
    title: '{{.Child}} and the Wide-Awake Bear'
    closingQuestion: 'Have you ever upset someone by accident? What helped them feel better?'
    settingPhrases:
      snowfield: 'Out in the snow'
    pages:
      - altText: '{{.Setting}}, {{.Child}} dances by a drum. A little {{.Companion}} is asleep nearby.'
        2-3: 'BOOM-ba-da-BOOM! {{.Child}} played the drum in the snow.'
        4-5: 'The snow was so quiet. It needed a drum! BOOM-ba-da-BOOM! {{.Child}} didn’t notice the furry lump.'
        6-8: 'The snow was so quiet that it clearly needed a drum. BOOM-ba-da-BOOM! {{.Child}} marched three times round a furry brown lump.'
        person: 'Behind marched {{.Item}}.'
        word: 'The marching song went “{{.Item}}”.'
        place: 'It boomed all the way to {{.Item}}!'

      - altText: 'The little {{.Companion}} has jumped up, wide awake. {{.Child}} stares.'
        2-3: 'Up jumped a little {{.Companion}}! “Is it spring?” Uh-oh.'
        4-5: 'The lump jumped. A little {{.Companion}}! “Is it spring?” {{.Child}} looked at the snow. “Um… no.”'
        6-8: 'The lump leapt up. “Is it spring?” cried the little {{.Companion}}. “Is there honey?” “Um,” said {{.Child}}. “Not for ninety-nine days.”'
        place: 'No spring picnic at {{.Item}} yet!'

      - altText: '{{.Child}} calls out loudly to the tired, sad {{.Companion}}, while {{.Helper}} looks on.'
        2-3: '“SORRY!” shouted {{.Child}}. “Too loud,” whispered {{.Helper}}.'
        4-5: '“SORRY!” shouted {{.Child}}. “GO BACK TO SLEEP!” The {{.Companion}}’s ears hurt. “Try a smaller sorry,” whispered {{.Helper}}.'
        6-8: '“SORRY! I DIDN’T KNOW! GO BACK TO SLEEP!” Flump, snow fell on the poor {{.Companion}}. “Have you got a smaller sorry?” whispered {{.Helper}}.'

      - altText: '{{.Child}} stands close to the sad little {{.Companion}} and speaks softly.'
        2-3: 'Tiptoe, tiptoe. “I woke you,” whispered {{.Child}}. “I’m sorry.”'
        4-5: '{{.Child}} crept close. “I woke you. I’m sorry.” “I lost my dream,” sniffed the {{.Companion}}. “It had honey.”'
        6-8: 'Accident or not, the {{.Companion}} was shivering. “I woke you. I’m sorry,” whispered {{.Child}}. “My honey dream! I’d only eaten half.”'
        word: 'The bear sniffed a sad “{{.Item}}”.'

      - altText: 'At dusk, {{.Child}} taps the drum softly. The little {{.Companion}} is asleep again.'
        2-3: 'Pom… pom… went the drum, so softly. Sleep, {{.Companion}}, sleep.'
        4-5: 'Pom… pom… {{.Child}} tapped with one finger, and whispered a new dream. With extra honey. The {{.Companion}} snored.'
        6-8: 'Pom… pom… With one finger on the drum, {{.Child}} whispered the rest of the dream. A honey river. A toast boat. A… snore.'
        person: 'Softly, {{.Item}} hummed the bees.'
        word: 'Then a happy mumble: “{{.Item}}.”'
        place: 'The dream floated off to {{.Item}}.'

      - altText: '{{.Child}} is tucked up in bed, smiling, at night.'
        2-3: 'Bedtime. SNORE-ba-da-SNORE went the bear! “That’s all right,” yawned {{.Child}}.'
        4-5: 'That night, something woke {{.Child}}. SNORE-ba-da-SNORE! “Sorry,” mumbled someone far away. “That’s all right. See you in spring.”'
        6-8: 'That night, {{.Child}} was nearly asleep when… SNORE-ba-da-SNORE! Then, over the snow, came a very small “Sorry”. “That’s all right. See you in spring.”'

  hi:
    title: '{{.Child}} और भालू की कच्ची नींद'
    closingQuestion: 'क्या कभी तुमसे अनजाने में किसी को परेशानी हुई है? फिर उन्हें किस बात से अच्छा लगा?'
    settingPhrases:
      snowfield: 'बर्फ़ के मैदान में'
    pages:
      - altText: '{{.Setting}} ढोल के पास {{.Child}} ने खुशी से हाथ उठाए हैं। पास ही नन्हा {{.Companion}} सो रहा है।'
        2-3: 'ढम-ढमा-ढम! {{.Child}} ने बर्फ़ में ढोल बजाया।'
        4-5: 'बर्फ़ में बड़ा सन्नाटा था। {{.Child}} ने ढोल उठाया। ढम-ढमा-ढम! पास पड़ी भूरी गठरी पर ध्यान ही न गया।'
        6-8: 'इतना सन्नाटा! बर्फ़ को तो ढोल चाहिए। ढम-ढमा-ढम! {{.Child}} ने बजाते-बजाते एक रोएँदार भूरी गठरी के तीन चक्कर लगाए।'
        person: '{{.Item}} ने भी ठुमका लगाया।'
        word: 'हर थाप पर नारा: “{{.Item}}!”'
        place: 'जुलूस चला {{.Item}} देखने!'

      - altText: 'नन्हा {{.Companion}} चौंककर उठ गया है। {{.Child}} की आँखें फैल गई हैं।'
        2-3: '{{.Companion}} उछला, “बसंत आ गया?” ओहो! नहीं तो।'
        4-5: 'गठरी उछल पड़ी। वह तो {{.Companion}} था! “बसंत आ गया?” {{.Child}} ने बर्फ़ को देखा, “उम्म… नहीं तो।”'
        6-8: 'गठरी उछल पड़ी। वह तो नन्हा {{.Companion}} था! “बसंत आ गया? शहद कहाँ है?” {{.Child}} ने कहा, “उम्म… अभी निन्यानवे दिन बाकी हैं।”'
        place: 'बसंत में उसे {{.Item}} देखना था।'

      - altText: '{{.Child}} ने थके, उदास {{.Companion.Oblique}} को ज़ोर से आवाज़ दी है। {{.Helper}} की नज़र दोनों पर है।'
        2-3: '{{.Child}} {{selectForm .Child "चिल्लाई" "चिल्लाया" "ने पुकारा"}}, “सॉरी!” {{.Helper}} ने कहा, “श्श्श, धीरे!”'
        4-5: '{{.Child}} ने चिल्लाकर कहा, “सॉरी! फिर से सो जाओ!” {{.Companion.Oblique}} के कान झनझना गए। {{.Helper}} ने कहा, “ज़रा धीमी वाली सॉरी!”'
        6-8: '“सॉरी! मुझे क्या पता था! फिर सो जाओ!” इतने शोर से {{.Companion.Oblique}} पर बर्फ़ आ गिरी। {{.Helper}} ने पूछा, “इससे छोटी सॉरी नहीं है क्या?”'

      - altText: 'उदास नन्हे {{.Companion.Oblique}} के पास {{.Child}} ने धीरे से कुछ कहा है।'
        2-3: '{{.Child}} ने धीरे से कहा, “मैंने जगा दिया। माफ़ करना।”'
        4-5: '{{.Child}} ने पास जाकर कहा, “मैंने जगा दिया। माफ़ करना।” {{.Companion}} सुबका, “मेरा शहद वाला सपना टूट गया।”'
        6-8: 'भूल से ही सही, नींद तो टूटी थी। {{.Child}} ने धीरे से कहा, “मैंने जगा दिया। माफ़ करना।” {{.Companion}} सुबका, “शहद का सपना आधा रह गया।”'
        word: '{{.Companion.Oblique}} ने आह भरी, “{{.Item}}…”'

      - altText: 'शाम को {{.Child}} ने ढोल पर हल्की थाप दी है। नन्हा {{.Companion}} फिर सो गया है।'
        2-3: 'धिन… धिन… ढोल बजा हौले-हौले। सो जा, {{.Companion}}, सो जा।'
        4-5: 'धिन… धिन… {{.Child}} ने एक उँगली से थाप दी और नया सपना सुनाया। दुगने शहद वाला! {{.Companion}} सो गया।'
        6-8: 'धिन… धिन… एक उँगली से थाप देकर {{.Child}} ने बाकी सपना सुनाया। शहद की नदी, मालपुए की नाव, और… खर्र!'
        person: '{{.Item}} ने भी लोरी गुनगुनाई।'
        word: 'वह नींद में बोला, “{{.Item}}…”'
        place: 'सपने में वह {{.Item}} देखने चला।'

      - altText: 'रात को बिस्तर में {{.Child}} के चेहरे पर मुस्कान है।'
        2-3: 'रात को {{.Companion.Oblique}} के खर्राटे! खर्र-खरा-खर्र! {{.Child}} ने कहा, “कोई बात नहीं!”'
        4-5: 'रात को {{.Child}} की नींद खुली। खर्र-खरा-खर्र! दूर से आवाज़ आई, “माफ़ करना।” “कोई बात नहीं। बसंत में मिलेंगे!”'
        6-8: 'रात को {{.Child}} की आँख लगी ही थी कि… खर्र-खरा-खर्र! फिर बर्फ़ के पार से आई एक नन्ही-सी “सॉरी”। “कोई बात नहीं। बसंत में मिलेंगे!”'

  ml:
    title: '{{.Child}} ഉണർത്തിയ കരടി'
    closingQuestion: 'അറിയാതെ ആരെയെങ്കിലും വിഷമിപ്പിച്ചിട്ടുണ്ടോ? പിന്നെ എന്തു ചെയ്തപ്പോഴാണ് ആ വിഷമം മാറിയത്?'
    settingPhrases:
      snowfield: 'മഞ്ഞിൽ'
    pages:
      - altText: '{{.Setting}} ചെണ്ടയ്ക്കരികിൽ {{.Child}} തുള്ളുന്നു. അടുത്ത് {{.Companion}} ഉറങ്ങുന്നു.'
        2-3: 'ഡും, ഡക്ക, ഡും! {{.Child}} മഞ്ഞത്തു ചെണ്ട കൊട്ടി.'
        4-5: 'മഞ്ഞിൽ ഒരനക്കവുമില്ല. {{.Child}} ചെണ്ടയെടുത്തു. ഡും, ഡക്ക, ഡും! അടുത്തുള്ള കമ്പിളിക്കെട്ട് കണ്ടതേയില്ല.'
        6-8: 'മഞ്ഞിൽ ഒരനക്കവുമില്ല. ഒരു മേളമായാലോ? ഡും, ഡക്ക, ഡും! {{.Child}} കൊട്ടിക്കൊട്ടി ഒരു കമ്പിളിക്കെട്ടിനെ മൂന്നു വട്ടം ചുറ്റി.'
        person: '{{.Item}} പിന്നാലെ താളം ചവിട്ടി.'
        word: 'കൂടെ ആർപ്പുവിളി: “{{.Item}}!”'
        place: 'ഒച്ച {{.Item}} വരെ കേട്ടു!'

      - altText: '{{.Companion}} ഞെട്ടിയുണർന്നു നിൽക്കുന്നു. {{.Child}} കണ്ണുമിഴിക്കുന്നു.'
        2-3: '{{.Companion}} ചാടിയെണീറ്റു: “പൂക്കാലമായോ?” അയ്യോ, ഇല്ല!'
        4-5: 'കമ്പിളിക്കെട്ട് ചാടിയെണീറ്റു. ഒരു {{.Companion}}! “പൂക്കാലമായോ?” {{.Child}} മഞ്ഞിലേക്കു നോക്കി: “അത്… ഇല്ല.”'
        6-8: 'കമ്പിളിക്കെട്ട് ചാടിയെണീറ്റു. ഒരു {{.Companion}}! “പൂക്കാലമായോ? തേനെവിടെ?” {{.Child}} പരുങ്ങി: “അത്… ഇനി നൂറു ദിവസംകൂടിയുണ്ട്.”'
        place: 'ഈ മഞ്ഞത്ത് {{.Item}} കാണാനും വയ്യ!'

      - altText: '{{.Child}} ഉറക്കെ വിളിച്ചുപറയുന്നു. {{.Companion}} സങ്കടപ്പെടുന്നു. {{.Helper}} അടുത്തുണ്ട്.'
        2-3: '“സോറീ!” {{.Child}} കൂവി. {{.Helper}} പറഞ്ഞു: “ശ്ശ്, പതുക്കെ!”'
        4-5: '“സോറീ! വേഗം ഉറങ്ങിക്കോ!” {{.Child}} വിളിച്ചുകൂവി. {{.Companion}} ചെവിപൊത്തി. {{.Helper}} പറഞ്ഞു: “കുഞ്ഞു സോറി മതി.”'
        6-8: '“സോറീ! ഞാനറിഞ്ഞില്ല! വേഗം ഉറങ്ങിക്കോ!” ഒച്ചകേട്ടു മഞ്ഞടർന്നുവീണു. {{.Companion}} വിറച്ചു. {{.Helper}} ചോദിച്ചു: “ഇതിലും ചെറിയ സോറിയില്ലേ?”'

      - altText: '{{.Companion}} സങ്കടപ്പെട്ടിരിക്കുന്നു. {{.Child}} അടുത്തുചെന്നു പതുക്കെ സംസാരിക്കുന്നു.'
        2-3: '{{.Child}} പതുക്കെ പറഞ്ഞു: “ഞാനാ ഉണർത്തിയത്. ക്ഷമിക്കണേ.”'
        4-5: '{{.Child}} അടുത്തുചെന്നു: “ഞാനാ ഉണർത്തിയത്. ക്ഷമിക്കണേ.” {{.Companion}} തേങ്ങി: “എന്റെ തേൻസ്വപ്നം പോയി.”'
        6-8: 'അറിയാതെയാണെങ്കിലും ഉറക്കം പോയില്ലേ? {{.Child}} പറഞ്ഞു: “ഞാനാ ഉണർത്തിയത്. ക്ഷമിക്കണേ.” “എന്റെ തേൻസ്വപ്നം പാതിയേ ആയുള്ളൂ.”'
        word: 'പാവം ചിണുങ്ങി: “{{.Item}}…”'

      - altText: 'സന്ധ്യക്ക് {{.Child}} മെല്ലെ ചെണ്ടയിൽ തട്ടുന്നു. {{.Companion}} വീണ്ടും ഉറങ്ങുന്നു.'
        2-3: 'തോം… തോം… മെല്ലെ, മെല്ലെ. {{.Companion}} ഉറങ്ങി.'
        4-5: 'തോം… തോം… ഒറ്റവിരൽകൊണ്ടു കൊട്ടി {{.Child}} പുതിയൊരു സ്വപ്നം പറഞ്ഞു. നിറയെ തേൻ! {{.Companion}} ഉറങ്ങി.'
        6-8: 'തോം… തോം… ഒറ്റവിരൽകൊണ്ടു കൊട്ടി {{.Child}} ബാക്കി സ്വപ്നം പറഞ്ഞു. തേൻപുഴ, അതിലൊരു നെയ്യപ്പത്തോണി, പിന്നെ… ഖുർർ!'
        person: '{{.Item}} കൂടെ താരാട്ടു മൂളി.'
        word: 'ഉറക്കത്തിലൊരു ചിരി: “{{.Item}}…”'
        place: 'സ്വപ്നം {{.Item}} വരെ ഒഴുകിപ്പോയി.'

      - altText: 'രാത്രി {{.Child}} പുഞ്ചിരിച്ചുകൊണ്ടു കട്ടിലിൽ കിടക്കുന്നു.'
        2-3: 'രാത്രി {{.Companion}} കൂർക്കംവലിച്ചു. ഖുർ, ഡക്ക, ഖുർ! {{.Child}} ചിരിച്ചു: “സാരമില്ല!”'
        4-5: 'രാത്രി {{.Child}} ഞെട്ടിയുണർന്നു. ഖുർ, ഡക്ക, ഖുർ! ദൂരെനിന്നൊരു “ക്ഷമിക്കണേ”. “സാരമില്ല. പൂക്കാലത്തു കാണാം!”'
        6-8: 'രാത്രി {{.Child}} മയങ്ങിവന്നതും… ഖുർ, ഡക്ക, ഖുർ! പിന്നാലെ മഞ്ഞിനപ്പുറത്തുനിന്ന് ഒരു കുഞ്ഞു “സോറി”. “സാരമില്ല. പൂക്കാലത്തു കാണാം!”'

  fr:
    title: '{{.Child}} et l’ours réveillé'
    closingQuestion: 'As-tu déjà dérangé quelqu’un sans le faire exprès ? Qu’est-ce qui l’a consolé ?'
    settingPhrases:
      snowfield: 'Dans la neige'
    pages:
      - altText: '{{.Setting}}, {{.Child}} danse près d’un tambour. Un petit {{.Companion}} dort à côté.'
        2-3: 'RAN-tan-PLAN ! {{.Child}} joue du tambour dans la neige.'
        4-5: 'Quel silence, dans la neige ! Il manque un tambour. RAN-tan-PLAN ! {{.Child}} ne voit pas la boule de poils.'
        6-8: 'Tout ce silence blanc réclame un tambour. RAN-tan-PLAN ! {{.Child}} défile trois fois autour d’une grosse boule de poils.'
        person: 'Derrière, {{.Item}} marche au pas.'
        word: 'Et en chantant : « {{.Item}} ! »'
        place: 'En avant, marche, vers {{.Item}} !'

      - altText: 'Le petit {{.Companion}} se dresse, bien réveillé. {{.Child}} ouvre de grands yeux.'
        2-3: 'Un petit {{.Companion}} sursaute. « C’est le printemps ? » Oups. Non.'
        4-5: 'La boule bondit. Un petit {{.Companion}} ! « C’est le printemps ? » {{.Child}} regarde la neige. « Euh… non. »'
        6-8: 'La boule bondit. « C’est le printemps ? crie le petit {{.Companion}}. Il y a du miel ? » « Euh, dit {{.Child}}. Pas avant cent jours. »'
        place: 'Trop tôt pour partir vers {{.Item}} !'

      - altText: '{{.Child}} parle très fort au petit {{.Companion}} fatigué. À côté, {{.Helper}} observe.'
        2-3: '« PARDON ! » crie {{.Child}}. « Trop fort », chuchote {{.Helper}}.'
        4-5: '« PARDON ! crie {{.Child}}. RENDORS-TOI ! » Le petit {{.Companion}} a mal aux oreilles. « Un pardon plus petit », chuchote {{.Helper}}.'
        6-8: '« PARDON ! JE NE SAVAIS PAS ! RENDORS-TOI ! » Flof, la neige tombe sur le pauvre {{.Companion}}. « Tu l’as en plus petit, ce pardon ? » chuchote {{.Helper}}.'

      - altText: '{{.Child}} s’approche du petit {{.Companion}} triste et lui parle tout bas.'
        2-3: 'Tout bas, {{.Child}} dit : « Je t’ai réveillé. Pardon. »'
        4-5: '{{.Child}} s’approche. « Je t’ai réveillé. Pardon. » « J’ai perdu mon rêve, renifle le petit {{.Companion}}. Il était au miel. »'
        6-8: 'Le pauvre grelotte. « Je ne voulais pas te réveiller. Pardon », murmure {{.Child}}. « Mon rêve au miel… J’en étais à la moitié. »'
        word: 'Il renifle un petit « {{.Item}} ».'

      - altText: 'Le soir, {{.Child}} effleure le tambour. Le petit {{.Companion}} s’est rendormi.'
        2-3: 'Pom… pom… fait le tambour, tout doux. Dors, petit {{.Companion}}.'
        4-5: 'Pom… pom… D’un seul doigt, {{.Child}} tapote et raconte un rêve neuf. Double miel ! Le petit {{.Companion}} ronfle.'
        6-8: 'Pom… pom… D’un doigt, {{.Child}} tapote et raconte la fin du rêve. Une rivière de miel. Un bateau-tartine. Un… ronflement.'
        person: 'Tout bas, {{.Item}} fait l’abeille.'
        word: 'Le dormeur murmure « {{.Item}} ».'
        place: 'Le rêve vogue vers {{.Item}}.'

      - altText: 'La nuit, {{.Child}} sourit au fond de son lit.'
        2-3: 'La nuit, l’ourson ronfle. RON-ton-PLON ! « Ce n’est rien », bâille {{.Child}}.'
        4-5: 'La nuit, un bruit réveille {{.Child}}. RON-ton-PLON ! « Pardon », marmonne quelqu’un. « Ce n’est rien. On se voit au printemps ! »'
        6-8: '{{.Child}} va s’endormir quand… RON-ton-PLON ! Puis, par-dessus la neige, arrive un tout petit « pardon ». « Ce n’est rien. On se voit au printemps ! »'
