id: first-flight
moral: perseverance
themes: [dragons]
companions: [dragon]
helperCreatures: [duckling, rabbit]
settings: [mountain, cave]

scenes:
  - sky: morning
    shot: medium
    figures:
      - {role: child, pose: point, expression: happy}
      - {prop: rock}
      - {role: companion, mood: surprised, facing: left}
  - setting: forest
    sky: morning
    shot: wide
    person: {pose: stand, expression: worried, mood: surprised}
    figures:
      - {role: child, pose: cheer, expression: determined}
      - {prop: log}
      - {role: companion, mood: surprised, facing: left}
  - setting: meadow
    sky: overcast
    shot: medium
    helper: {pose: stand, expression: thoughtful, mood: calm}
    figures:
      - {role: child, pose: kneel, expression: worried}
      - {role: companion, mood: sad, facing: left}
  - setting: meadow
    sky: afternoon
    shot: close
    figures:
      - {role: child, pose: think, expression: wonder}
      - {role: companion, mood: calm, facing: left}
  - setting: meadow
    sky: sunset
    weather: wind
    shot: wide
    person: {pose: wave, expression: laugh, mood: happy}
    figures:
      - {role: child, pose: run, expression: laugh}
      - {prop: dragon-flying}
  - sky: dusk
    weather: fireflies
    shot: medium
    figures:
      - {role: child, pose: sit, expression: content}
      - {role: companion, mood: asleep, facing: left}
      - {prop: bush}

languages:
  en:
    title: '{{.Child}} and One More Flap'
    closingQuestion: 'When do you feel like stopping? What could I call out to help you do one more?'
    settingPhrases:
      mountain: 'On Dragon Mountain'
      cave: 'Outside the cave'
    pages:
      - altText: '{{.Setting}}, {{.Child}} points at a stone. A little {{.Companion}} has just bumped down from it.'
        2-3: '{{.Child}}’s little {{.Companion}} wanted to fly. Flap, flap… BUMP!'
        4-5: '{{.Child}}’s little {{.Companion}} wanted to fly. First, a stone. Flap, flap. “Am I flying?” BUMP.'
        6-8: '{{.Setting}}, {{.Child}} was giving flying lessons. The little {{.Companion}} hopped off a stone. Flap, flap. “Am I flying?” BUMP.'
        word: 'Up came a cross little “{{.Item}}”.'
        place: 'That was no way to get to {{.Item}}!'

      - altText: 'In the forest, {{.Child}} cheers on the little {{.Companion}} beside a log.'
        2-3: '“Try a log!” said {{.Child}}. Flap, flap… BUMP!'
        4-5: '“Try a log!” said {{.Child}}. Flap, flap, flap. “Am I flying?” BUMP. “You nearly were!”'
        6-8: 'They tried a log. Flap, flap, flap. “Am I flying?” BUMP. Ten more times. “You’re getting very good at bumps,” said {{.Child}}.'
        person: '“Ouch,” said {{.Item}}, every time.'
        word: 'Even shouting “{{.Item}}” didn’t help.'

      - altText: 'At the foot of a hill, {{.Child}} kneels by the sad little {{.Companion}}, with {{.Helper}} nearby.'
        2-3: 'A hill! Bumpety-BUMP! “Good flaps,” said {{.Helper}}.'
        4-5: 'A hill! Flap, flap. “Am I flying?” Bumpety-bumpety-BUMP! “Lovely flaps,” said {{.Helper}}, “while they lasted.”'
        6-8: 'A hill! “Am I flying?” Bumpety-bumpety-BUMP. “I’ll just be a walking {{.Companion}}.” “Pity,” said {{.Helper}}. “They were lovely flaps, while they lasted.”'

      - altText: '{{.Child}} has an idea. The little {{.Companion}} listens.'
        2-3: '{{.Child}} had an idea. “Don’t stop! One more flap!”'
        4-5: '{{.Child}} thought hard. “You stop flapping when you ask! This time, just do one more flap.”'
        6-8: '{{.Child}} was tired too, but thought through every bump. “That’s it! You stop flapping to ask! Once more? I’ll run with you.”'
        place: '“Then we can fly to {{.Item}}!”'

      - altText: 'The little dragon flies through the sunset while {{.Child}} runs below.'
        2-3: 'Flap! “One more!” Flap! “One more!” The little {{.Companion}} FLEW!'
        4-5: '{{.Child}} ran alongside. “Am I…” “One more flap!” “Am I…” “One more flap! Now… look DOWN!”'
        6-8: '{{.Child}} ran and flapped too. “Am I…” “One more flap!” “Am I…” “One more!” “Why have you gone so SMALL?” “You’re FLYING!”'
        person: 'Down ducked {{.Item}}. Whoosh!'
        word: 'A roar shook the clouds: “{{.Item}}!”'
        place: '“I can see {{.Item}} from here!”'

      - altText: 'At dusk, {{.Child}} sits by the little {{.Companion}}, asleep next to a bush.'
        2-3: 'Down, down… BUMP! “Tomorrow, we’ll try landing,” said {{.Child}}.'
        4-5: 'Round the mountain, over the trees, and… BUMP. “Tomorrow,” whispered {{.Child}} to the sleepy {{.Companion}}, “we’ll try landing.”'
        6-8: 'The little {{.Companion}} flew until dusk. Then… BUMP, into a bush, already yawning. “Tomorrow,” whispered {{.Child}}, “we’ll start on landing.”'

  hi:
    title: '{{.Child}} और पहली उड़ान'
    closingQuestion: 'कब तुम्हारा मन करता है कि अब रहने दें? तब मैं क्या कहूँ कि तुम एक बार और कोशिश करो?'
    settingPhrases:
      mountain: 'ऊँचे पहाड़ पर'
      cave: 'गुफा के बाहर'
    pages:
      - altText: '{{.Setting}} {{.Child}} का इशारा एक पत्थर की ओर है। नन्हा {{.Companion}} अभी उससे कूदा है।'
        2-3: 'नन्हे {{.Companion.Oblique}} को उड़ना था। फड़-फड़… धम्म!'
        4-5: '{{.Child}} के नन्हे {{.Companion.Oblique}} को उड़ना था। वह पत्थर से कूदा। फड़-फड़! “मैं उड़ा क्या?” धम्म!'
        6-8: '{{.Setting}} {{.Child}} ने उड़ने की पाठशाला खोली। नन्हा {{.Companion}} पत्थर से कूदा। फड़-फड़! “मैं उड़ा क्या?” धम्म!'
        word: 'वह पूँछ सहलाकर बोला, “{{.Item}}!”'
        place: 'उसे उड़कर {{.Item}} देखने जाना था।'

      - altText: 'जंगल में लट्ठे के पास {{.Child}} ने नन्हे {{.Companion.Oblique}} का हौसला बढ़ाया है।'
        2-3: '{{.Child}} ने कहा, “अब लट्ठे से!” फड़-फड़… धम्म!'
        4-5: '{{.Child}} ने कहा, “अब लट्ठे से कूदो!” फड़-फड़-फड़! “मैं उड़ा क्या?” धम्म! “बस उड़ने ही वाले थे!”'
        6-8: 'अब लट्ठे की बारी। फड़-फड़-फड़! “मैं उड़ा क्या?” धम्म! पूरे दस बार। {{.Child}} ने कहा, “धम्म तो तुम बढ़िया करने लगे हो!”'
        person: '{{.Item}} ने हर बार कहा, “उई!”'
        word: '“{{.Item}}” बोलकर कूदा, तब भी धम्म।'

      - altText: 'टीले के नीचे नन्हा {{.Companion}} उदास बैठा है। {{.Child}} और {{.Helper}} उसके पास हैं।'
        2-3: 'टीले से… धम्म-धड़ाम! {{.Helper}} ने कहा, “पंख अच्छे चले!”'
        4-5: 'अब टीला! “मैं उड़ा क्या?” लुढ़क-पुढ़क धम्म! {{.Helper}} ने कहा, “पंख जितनी देर चले, बढ़िया चले।”'
        6-8: 'अब टीला! “मैं उड़ा क्या?” लुढ़क-पुढ़क धम्म! {{.Companion}} सुबका, “मैं पैदल ही ठीक हूँ।” {{.Helper}} ने कहा, “पर पंख जितनी देर चले, बढ़िया चले।”'

      - altText: '{{.Child}} को कुछ सूझा है। नन्हा {{.Companion}} ध्यान से सुन रहा है।'
        2-3: '{{.Child}} को सूझा, “रुकना मत! पंख चलाते रहो!”'
        4-5: '{{.Child}} ने खूब सोचा। “अरे, पूछते समय तुम पंख रोक देते हो! इस बार बस चलाते रहना।”'
        6-8: 'थकान तो {{.Child}} को भी थी। पर तभी सूझा, “पूछते समय तुम पंख रोक देते हो! चलो फिर से। इस बार हम साथ दौड़ेंगे।”'
        place: '“फिर उड़कर {{.Item}} देखेंगे!”'

      - altText: 'ढलते सूरज में नन्हा ड्रैगन उड़ रहा है। नीचे {{.Child}} ने दौड़ लगाई है।'
        2-3: 'फड़! “और चलाओ!” फड़! “और चलाओ!” वह उड़ गया!'
        4-5: '{{.Child}} ने साथ दौड़ लगाई। “मैं उड़ा…” “पंख चलाओ!” “मैं उड़ा…” “और चलाओ! अब ज़रा नीचे देखो!”'
        6-8: '{{.Child}} ने साथ दौड़ लगाई। “मैं उड़ा…” “पंख चलाओ!” “मैं उड़ा…” “और चलाओ!” “ये पेड़ छोटे क्यों हो गए?” “तुम उड़ रहे हो!”'
        person: '{{.Item}} ने झट सिर झुकाया। सर्र!'
        word: 'वह बादलों से बोला, “{{.Item}}!”'
        place: 'अब वह {{.Item}} भी देख सकता था!'

      - altText: 'शाम को झाड़ी के पास नन्हा {{.Companion}} सो रहा है। {{.Child}} पास ही {{selectForm .Child "बैठी है" "बैठा है" "है"}}।'
        2-3: 'नीचे, नीचे… धम्म! {{.Child}} ने कहा, “उतरना कल सीखेंगे!”'
        4-5: 'पहाड़ का चक्कर, पेड़ों की सैर, और… धम्म! {{.Child}} ने उनींदे {{.Companion.Oblique}} से कहा, “उतरना कल सीखेंगे।”'
        6-8: 'जुगनू निकलने तक {{.Companion}} उड़ता रहा। फिर जम्हाई लेते-लेते झाड़ी में… धम्म! {{.Child}} ने उसे थपकी दी, “सो जाओ। उतरना कल सीखेंगे।”'

  ml:
    title: '{{.Child}} പഠിപ്പിച്ച പറക്കൽ'
    closingQuestion: 'ഇനി വയ്യ എന്നു തോന്നുന്നത് എപ്പോഴാണ്? അപ്പോൾ ഞാൻ എന്തു പറഞ്ഞാൽ ഒന്നുകൂടി നോക്കും?'
    settingPhrases:
      mountain: 'മലമുകളിൽ'
      cave: 'ഗുഹയുടെ മുറ്റത്ത്'
    pages:
      - altText: '{{.Setting}} {{.Child}} ഒരു കല്ലു ചൂണ്ടിക്കാണിക്കുന്നു. അതിൽനിന്നു ചാടിയ {{.Companion}} അമ്പരന്നുനിൽക്കുന്നു.'
        2-3: '{{.Companion}} പറക്കാൻ നോക്കി. പട, പട… ധും!'
        4-5: 'പറക്കാൻ കൊതിച്ച് {{.Companion}} കല്ലിൽനിന്നു ചാടി. പട, പട! “{{.Child}}, ഞാൻ പറന്നോ?” ധും!'
        6-8: '{{.Setting}} {{.Child}} പറക്കൽ പഠിപ്പിക്കുകയാണ്. {{.Companion}} ഒരു കല്ലിൽനിന്നു ചാടി. പട, പട! “ഞാൻ പറന്നോ?” ധും!'
        word: 'വാലു തടവി പാവം പറഞ്ഞു: “{{.Item}}!”'
        place: 'പറന്നുപോയി {{.Item}} കാണാനാണ് മോഹം.'

      - altText: 'കാട്ടിൽ തടിക്കരികിൽ {{.Companion}} നിൽക്കുന്നു. {{.Child}} പ്രോത്സാഹിപ്പിക്കുന്നു.'
        2-3: '{{.Child}} പറഞ്ഞു: “ഇനി തടിയിൽനിന്ന്!” പട, പട… ധും!'
        4-5: '{{.Child}} പറഞ്ഞു: “ഇനി തടിയിൽനിന്നു ചാട്!” പട, പട, പട! “ഞാൻ പറന്നോ?” ധും! “ഇത്തിരികൂടിയേ ഉള്ളൂ!”'
        6-8: 'ഇനി മരത്തടി. പട, പട, പട! “ഞാൻ പറന്നോ?” ധും! അങ്ങനെ പത്തു വട്ടം. {{.Child}} പറഞ്ഞു: “വീഴാൻ നീ നന്നായി പഠിച്ചു!”'
        person: 'ഓരോ വട്ടവും {{.Item}} കണ്ണടച്ചു.'
        word: '“{{.Item}}” പറഞ്ഞു ചാടിയിട്ടും ധും.'

      - altText: 'കുന്നിൻചുവട്ടിൽ {{.Companion}} സങ്കടപ്പെട്ടിരിക്കുന്നു. {{.Child}} മുട്ടുകുത്തിയിരിക്കുന്നു. {{.Helper}} അടുത്തുണ്ട്.'
        2-3: 'കുന്നിൽനിന്ന്… ഉരുണ്ടുരുണ്ട് ധും! {{.Helper}} പറഞ്ഞു: “നല്ല ചിറകടി!”'
        4-5: 'ഇനി കുന്ന്! “ഞാൻ പറന്നോ?” ഉരുണ്ടുരുണ്ട് ധും! {{.Helper}} പറഞ്ഞു: “നിർത്തുംവരെ നല്ല ചിറകടിയായിരുന്നു.”'
        6-8: 'ഇനി കുന്ന്! “ഞാൻ പറന്നോ?” ഉരുണ്ടുരുണ്ട് ധും! “ഞാനിനി നടന്നോളാം,” {{.Companion}} തേങ്ങി. {{.Helper}} പറഞ്ഞു: “നിർത്തുംവരെ നല്ല ചിറകടിയായിരുന്നു.”'

      - altText: '{{.Child}} ഒരു സൂത്രം പറയുന്നു. {{.Companion}} ശ്രദ്ധിച്ചു കേൾക്കുന്നു.'
        2-3: '{{.Child}} പറഞ്ഞു: “നിർത്തല്ലേ! ചിറകു വീശ്, വീശ്!”'
        4-5: '{{.Child}} തലപുകച്ചു. “ചോദിക്കുമ്പോൾ നീ ചിറകു നിർത്തുന്നു! ഇത്തവണ വീശിക്കൊണ്ടേയിരിക്ക്.”'
        6-8: 'തളർന്നിട്ടും {{.Child}} ഓരോ വീഴ്ചയും ഓർത്തുനോക്കി. “ചോദിക്കുമ്പോൾ നീ ചിറകു നിർത്തുന്നു! വാ, ഞാനും കൂടെയോടാം.”'
        place: '“എന്നിട്ട് {{.Item}} കാണാൻ പോകാം!”'

      - altText: 'സന്ധ്യാകാശത്ത് കുട്ടിഡ്രാഗൺ പറക്കുന്നു. താഴെ {{.Child}} ഓടുന്നു.'
        2-3: 'പട! “വീശ്!” പട! “ഇനിയും വീശ്!” ഹായ്, പറന്നേ!'
        4-5: '{{.Child}} കൂടെയോടി. “ഞാൻ പറ…” “ചിറകു വീശ്!” “ഞാൻ പറ…” “ഇനിയും വീശ്! ഇനി താഴേക്കു നോക്കിക്കേ!”'
        6-8: '{{.Child}} കൂടെയോടി. “ഞാൻ പറ…” “വീശ്!” “ഞാൻ പറ…” “ഇനിയും വീശ്!” “നീയെന്താ ഉറുമ്പുപോലെ ചെറുതായത്?” “നീ പറക്കുകയാ!”'
        person: '{{.Item}} തല കുനിച്ചു. ശൂം!'
        word: 'മാനത്തുനിന്നൊരു കൂവൽ: “{{.Item}}!”'
        place: '“ഇവിടെനിന്ന് {{.Item}} കാണാം!”'

      - altText: 'സന്ധ്യക്ക് കുറ്റിച്ചെടിക്കരികിൽ {{.Companion}} ഉറങ്ങുന്നു. {{.Child}} അടുത്തിരിക്കുന്നു.'
        2-3: 'താഴേക്ക്, താഴേക്ക്… ധും! {{.Child}} പറഞ്ഞു: “ഇറങ്ങാൻ നാളെ പഠിക്കാം!”'
        4-5: 'മല ചുറ്റി, മരം ചുറ്റി, ഒടുവിൽ… ധും! {{.Companion}} കോട്ടുവായിട്ടു. {{.Child}} പറഞ്ഞു: “ഇറങ്ങാൻ നാളെ പഠിക്കാം.”'
        6-8: 'മിന്നാമിനുങ്ങുകൾ വരുംവരെ {{.Companion}} പറന്നു. പിന്നെ കുറ്റിക്കാട്ടിലേക്ക്… ധും! {{.Child}} മെല്ലെ തലോടി: “ഉറങ്ങിക്കോ. ഇറങ്ങാൻ നാളെ പഠിക്കാം.”'

  fr:
    title: 'La leçon de vol {{elideWord "de" .Child}}'
    closingQuestion: 'Quand as-tu envie de t’arrêter ? Que pourrais-je te crier pour t’aider à continuer ?'
    settingPhrases:
      mountain: 'Sur la montagne'
      cave: 'Devant la grotte'
    pages:
      - altText: '{{.Setting}}, {{.Child}} montre une pierre. Un petit {{.Companion}} vient d’en tomber.'
        2-3: 'Le petit {{.Companion}} veut voler. Flap, flap… BOUM !'
        4-5: 'Le petit {{.Companion}} {{elideWord "de" .Child}} veut voler. Il saute d’une pierre. Flap, flap. « Je vole, là ? » BOUM.'
        6-8: '{{.Setting}}, {{.Child}} donne des cours de vol. Le petit {{.Companion}} saute d’une pierre. Flap, flap. « Je vole, là ? » BOUM.'
        word: 'Il grogne : « {{.Item}} ! »'
        place: 'Il rêve de voler vers {{.Item}}.'

      - altText: 'Dans la forêt, {{.Child}} encourage le petit {{.Companion}} près d’un tronc.'
        2-3: '« Essaie le tronc ! » dit {{.Child}}. Flap, flap… BOUM !'
        4-5: '« Essaie le tronc ! » dit {{.Child}}. Flap, flap, flap. « Je vole, là ? » BOUM. « Tu y étais presque ! »'
        6-8: 'On essaie un tronc. Flap, flap, flap. « Je vole, là ? » BOUM. Dix fois. « Tu fais de très beaux boums », dit {{.Child}}.'
        person: '« Aïe », fait {{.Item}} chaque fois.'
        word: 'Même en criant « {{.Item}} » : boum.'

      - altText: 'Au pied d’une colline, {{.Child}} console le petit {{.Companion}}. À côté, {{.Helper}} réfléchit.'
        2-3: 'La colline ! Badaboum ! « Jolis coups d’aile », dit {{.Helper}}.'
        4-5: 'La colline ! « Je vole, là ? » Bada-bada-BOUM ! « Jolis coups d’aile, dit {{.Helper}}. Dommage qu’ils s’arrêtent. »'
        6-8: 'La colline ! « Je vole, là ? » Bada-BOUM. « Je serai un {{.Companion}} à pied », sanglote-t-il. « Jolis coups d’aile, dit {{.Helper}}. Dommage qu’ils s’arrêtent. »'

      - altText: '{{.Child}} a une idée. Le petit {{.Companion}} écoute.'
        2-3: '{{.Child}} a une idée. « Encore un coup d’aile ! »'
        4-5: '{{.Child}} réfléchit. « Tu t’arrêtes pour poser ta question ! Cette fois, donne encore un coup d’aile. »'
        6-8: '{{.Child}} n’en peut plus, mais repense à chaque boum. « Tu t’arrêtes pour demander ! On recommence ? Je cours avec toi. »'
        place: '« Après, on vole vers {{.Item}} ! »'

      - altText: 'Le petit dragon vole dans le soleil couchant. {{.Child}} court en dessous.'
        2-3: 'Flap ! « Encore ! » Flap ! « Encore ! » Regarde, il VOLE !'
        4-5: '{{.Child}} court à côté. « Je v… » « Encore un coup d’aile ! » « Je v… » « Encore un ! Et maintenant, regarde en BAS ! »'
        6-8: '{{.Child}} court. « Je v… » « Encore un coup d’aile ! » « Je v… » « Encore ! » « Pourquoi tu es minuscule ? » « Tu VOLES ! »'
        person: 'Fiou ! Vite, {{.Item}} se baisse.'
        word: 'Il crie « {{.Item}} » aux nuages.'
        place: 'De là-haut, il voit {{.Item}} !'

      - altText: 'Le soir, {{.Child}} veille sur le petit {{.Companion}} endormi près d’un buisson.'
        2-3: 'Il descend… BOUM ! « Demain, on apprend à atterrir », dit {{.Child}}.'
        4-5: 'Un tour de montagne, un tour de forêt et… BOUM. « Dors, chuchote {{.Child}}. Demain, on apprend à atterrir. »'
        6-8: 'Il vole jusqu’à l’heure des lucioles. Puis… BOUM, dans un buisson, en bâillant. « Dors, chuchote {{.Child}}. Demain, on apprend à atterrir. »'
