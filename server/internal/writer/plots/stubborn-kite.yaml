id: stubborn-kite
moral: perseverance
themes: [animals, school, family, trains, dragons, familiar_words]
companions: [dragon, engine, puppy, kitten, elephant, lion, rabbit, dinosaur, robot, bear, monkey, calf, duckling]
helperCreatures: [bear, monkey]
settings: [garden, schoolyard, meadow, farm, beach, forest, playground, mountain]

scenes:
  - sky: morning
    shot: medium
    figures:
      - {role: child, pose: point, expression: wonder}
      - {prop: kite-grounded}
      - {role: companion, mood: calm, facing: left}
  - sky: morning
    shot: wide
    person: {pose: wave, expression: laugh, mood: happy}
    figures:
      - {prop: kite-grounded}
      - {role: child, pose: run, expression: determined}
      - {role: companion, mood: walking}
  - sky: overcast
    shot: medium
    helper: {pose: stand, expression: smile, mood: calm}
    figures:
      - {role: child, pose: sit-slumped, expression: cross}
      - {prop: kite-torn}
      - {prop: bush}
  - sky: afternoon
    weather: wind
    shot: close
    figures:
      - {prop: leaf}
      - {prop: kite-torn}
      - {role: child, pose: kneel, expression: determined, facing: left}
  - sky: afternoon
    weather: wind
    shot: wide
    person: {pose: wave, expression: wonder, mood: surprised}
    figures:
      - {role: child, pose: reach-up, expression: laugh, heldProp: kite}
      - {role: companion, mood: happy, facing: left}
  - sky: sunset
    shot: medium
    figures:
      - {role: companion, mood: asleep}
      - {role: child, pose: point, expression: smile, heldProp: kite, facing: left}

languages:
  en:
    title: '{{.Child}} and the Kite That Wouldn’t'
    wordTitle: 'The Kite Called “{{.Item}}”'
    closingQuestion: 'What can you do now that took lots of tries? What shall we try one more time?'
    settingPhrases:
      garden: 'In the garden'
      schoolyard: 'In the schoolyard'
      meadow: 'Out in the meadow'
      farm: 'Behind the barn'
      beach: 'Down on the beach'
      forest: 'In the forest'
      playground: 'At the park'
      mountain: 'On the mountain'
    pages:
      - altText: '{{.Setting}}, {{.Child}} and a little {{.Companion}} look at a new kite on the ground.'
        2-3: '“Up, kite, up!” said {{.Child}}. One… FLOP.'
        4-5: '{{.Child}} threw the new kite. “Up, kite, up!” The little {{.Companion}} counted. “One…” FLOP.'
        6-8: '{{.Setting}}, {{.Child}} threw the new kite. “Up, kite, up!” The little {{.Companion}} counted how long it flew. “One…” FLOP.'
        word: 'The kite’s name was “{{.Item}}”.'
        place: 'It would never reach {{.Item}}!'
        wordThread: 'The kite’s name was “{{.Item}}”.'

      - altText: '{{.Child}} runs with the little {{.Companion}}. The kite drags behind.'
        2-3: 'Run, run! “Up, kite, up!” One, two… FLOP.'
        4-5: 'So {{.Child}} tried running. Pitter, patter, pitter! “Up, kite, up!” “One, two…” FLOP.'
        6-8: '{{.Child}} tried running. “Up, kite, up!” “One, two…” FLOP. “Perhaps,” said the little {{.Companion}}, “it’s really a doormat.”'
        person: '“Nearly!” called {{.Item}}.'
        word: '“Ready, steady, {{.Item}}!” Flop again.'
        wordThread: '“Ready, steady, {{.Item}}!” Flop again.'

      - altText: '{{.Child}} sits frowning by a bush and the torn kite, with {{.Helper}} close by.'
        2-3: 'One, two, three… RRRIP! “You got to three!” said {{.Helper}}.'
        4-5: '{{.Child}} tried jumping. “One, two, three…” RRRIP! A bush! “Three is more than two,” said {{.Helper}}.'
        6-8: '{{.Child}} tried jumping. “One, two, three…” RRRIP! A bush. “It never flies!” “It flew for three,” said {{.Helper}}.'
        wordThread: 'Even “{{.Item}}” couldn’t lift it.'

      - altText: '{{.Child}} kneels to mend the kite as the wind blows a leaf past.'
        2-3: 'Pat, pat. {{.Child}} fixed the kite. “One more go!”'
        4-5: '{{.Child}} patched the hole. Pat, pat. A leaf skittered past. “Oh! The wind goes THAT way!”'
        6-8: 'Go home? Or try for four? {{.Child}} patched the hole. A leaf skittered past. “Oh! I’ve been running the wrong way!”'
        place: 'The wind was off to {{.Item}}!'
        wordThread: '“Come on, {{.Item}}. You and me.”'

      - altText: 'The kite flies high above {{.Child}}. The little {{.Companion}} is delighted.'
        2-3: '“Up, kite, up!” Three, four, five… WHEEE!'
        4-5: '{{.Child}} ran into the wind. “Up, kite, up!” “Three, four, five… a hundred!” No flop at all!'
        6-8: '{{.Child}} ran straight into the wind. “Three… four… FIVE!” Up it climbed, until the little {{.Companion}} ran right out of numbers.'
        person: '“Mind the clouds!” cheered {{.Item}}.'
        word: 'The kite’s tail wrote “{{.Item}}”.'
        place: 'The kite could see {{.Item}}!'
        wordThread: '“Ready, steady, {{.Item}}!” Higher still!'

      - altText: 'At sunset the kite is still flying. {{.Child}} holds the string, and the little {{.Companion}} is asleep.'
        2-3: 'Home time. “Down, kite, down!” But the kite wouldn’t!'
        4-5: 'The sun went down. The little {{.Companion}} dozed. “Down, kite, down,” said {{.Child}}. But the kite wouldn’t!'
        6-8: 'Home time. “Down, kite, down!” The kite wouldn’t. {{.Child}} smiled at the snoozing {{.Companion}}. “This may take a few tries.”'
        wordThread: 'Even “{{.Item}}” couldn’t bring it down!'

  hi:
    title: '{{.Child}} और ज़िद्दी पतंग'
    wordTitle: '“{{.Item}}” नाम की पतंग'
    closingQuestion: 'कौन-सा काम तुम्हें बहुत बार करने पर आया? आज किस काम की एक और कोशिश करें?'
    settingPhrases:
      garden: 'आँगन में'
      schoolyard: 'स्कूल के मैदान में'
      meadow: 'खुले मैदान में'
      farm: 'खेत के पास'
      beach: 'समुद्र के किनारे'
      forest: 'जंगल में'
      playground: 'पार्क में'
      mountain: 'पहाड़ पर'
    pages:
      - altText: '{{.Setting}} {{.Child}} की नई पतंग ज़मीन पर पड़ी है। नन्हा {{.Companion}} देख रहा है।'
        2-3: '{{.Child}} ने कहा, “उड़ री पतंग!” एक… धप्प!'
        4-5: '{{.Child}} ने नई पतंग उछाली, “उड़ री पतंग, उड़!” नन्हे {{.Companion.Oblique}} ने गिना, “एक…” धप्प!'
        6-8: '{{.Setting}} {{.Child}} ने नई पतंग उछाली, “उड़ री पतंग, उड़!” कितनी देर उड़ेगी? नन्हा {{.Companion}} गिनने लगा, “एक…” धप्प!'
        word: 'पतंग का नाम था “{{.Item}}”।'
        place: 'और इसे तो {{.Item}} देखने जाना था!'
        wordThread: 'पतंग का नाम था “{{.Item}}”।'

      - altText: '{{.Child}} और नन्हे {{.Companion.Oblique}} ने दौड़ लगाई है। पतंग पीछे घिसट रही है।'
        2-3: 'दौड़ो, दौड़ो! “उड़ री पतंग!” एक, दो… धप्प!'
        4-5: 'अब {{.Child}} {{selectForm .Child "सरपट दौड़ी" "सरपट दौड़ा" "ने दौड़ लगाई"}}। “उड़ री पतंग, उड़!” “एक, दो…” फिर धप्प!'
        6-8: 'अब {{.Child}} {{selectForm .Child "सरपट दौड़ी" "सरपट दौड़ा" "ने दौड़ लगाई"}}। “उड़ री पतंग, उड़!” “एक, दो…” धप्प! नन्हा {{.Companion}} बोला, “यह पतंग ही है न? कहीं चटाई तो नहीं?”'
        person: '{{.Item}} ने पुकारा, “बस ज़रा-सा और!”'
        word: '“तैयार? {{.Item}}!” फिर से धप्प।'
        wordThread: '“तैयार? {{.Item}}!” फिर से धप्प।'

      - altText: 'झाड़ी और फटी पतंग के पास {{.Child}} ने मुँह फुला रखा है। {{.Helper}} ने हौसला बढ़ाया है।'
        2-3: 'एक, दो, तीन… चर्र! पतंग फटी। {{.Helper}} ने कहा, “तीन तक तो उड़ी!”'
        4-5: '{{.Child}} ने छलाँग लगाई। “एक, दो, तीन…” झाड़ी में चर्र! {{.Helper}} ने कहा, “तीन तो दो से ज़्यादा है!”'
        6-8: '{{.Child}} ने छलाँग लगाई। “एक, दो, तीन…” झाड़ी में चर्र! “यह कभी नहीं उड़ेगी!” {{.Helper}} ने कहा, “तीन तक तो उड़ी न?”'
        wordThread: '“{{.Item}}” सुनकर भी पतंग न उठी।'

      - altText: '{{.Child}} घुटनों के बल {{selectForm .Child "बैठकर पतंग जोड़ रही है" "बैठकर पतंग जोड़ रहा है" "फटी पतंग के पास है"}}। हवा एक पत्ता उड़ा लाई है।'
        2-3: 'थप-थप! {{.Child}} ने पतंग चिपकाई। “एक बार और!”'
        4-5: '{{.Child}} ने पतंग चिपकाई। थप-थप! तभी एक पत्ता सर्र से उड़ा। “अच्छा! हवा तो उधर जाती है!”'
        6-8: 'घर चलें, या चार तक पहुँचें? {{.Child}} ने पतंग चिपकाई। तभी एक पत्ता सर्र से उड़ा। “अरे! दौड़ना तो दूसरी तरफ़ था!”'
        place: 'हवा चली {{.Item}} देखने।'
        wordThread: '“चल, {{.Item}}! अबकी उड़ेंगे।”'

      - altText: '{{.Child}} की पतंग ऊँची उड़ रही है। नन्हा {{.Companion}} खुश है।'
        2-3: '“उड़ री पतंग!” तीन, चार, पाँच… फर-फर-फर!'
        4-5: '{{.Child}} ने हवा के सामने दौड़ लगाई। “उड़ री पतंग, उड़!” “तीन, चार, पाँच… सौ!” और धप्प? हुई ही नहीं!'
        6-8: '{{.Child}} ने हवा के सामने दौड़ लगाई। “तीन… चार… पाँच!” पतंग फर-फर चढ़ती गई। नन्हे {{.Companion.Oblique}} की तो गिनती ही खत्म हो गई!'
        person: '{{.Item}} ने कहा, “बादलों से बचके!”'
        word: 'पूँछ ने आसमान पर लिखा: “{{.Item}}”।'
        place: 'अब पतंग {{.Item}} भी देख सकती थी!'
        wordThread: '“तैयार? {{.Item}}!” और भी ऊपर!'

      - altText: 'शाम हो गई, पतंग अब भी उड़ रही है। डोर {{.Child}} के हाथ में है। नन्हा {{.Companion}} सो गया है।'
        2-3: 'शाम हुई। “उतर री पतंग!” पर पतंग माने तब न!'
        4-5: 'सूरज ढला। नन्हा {{.Companion}} सो गया। {{.Child}} ने कहा, “उतर री पतंग, उतर!” पर पतंग माने तब न!'
        6-8: 'शाम हुई, नन्हा {{.Companion}} सो गया। “उतर री पतंग, उतर!” पर पतंग माने तब न! {{.Child}} {{selectForm .Child "हँसी" "हँसा" "ने हँसकर कहा"}}, “कोई बात नहीं। एक बार और!”'
        wordThread: '“{{.Item}}” सुनकर भी पतंग न उतरी!'

  ml:
    title: '{{.Child}} പറത്തിയ വാശിപ്പട്ടം'
    wordTitle: '“{{.Item}}” എന്ന പട്ടം'
    closingQuestion: 'പലവട്ടം ശ്രമിച്ചിട്ടു പഠിച്ചെടുത്ത കാര്യം ഏതാണ്? ഇനി ഏതാണ് ഒന്നുകൂടി നോക്കേണ്ടത്?'
    settingPhrases:
      garden: 'വീട്ടുമുറ്റത്ത്'
      schoolyard: 'സ്കൂൾമുറ്റത്ത്'
      meadow: 'പുൽമേട്ടിൽ'
      farm: 'പാടത്തിനരികിൽ'
      beach: 'കടപ്പുറത്ത്'
      forest: 'കാട്ടിൽ'
      playground: 'പാർക്കിൽ'
      mountain: 'മലമുകളിൽ'
    pages:
      - altText: '{{.Setting}} വീണുകിടക്കുന്ന പട്ടം {{.Child}} ചൂണ്ടിക്കാണിക്കുന്നു. {{.Companion}} നോക്കുന്നു.'
        2-3: '“പൊങ്ങ് പട്ടമേ!” {{.Child}} പറഞ്ഞു. ഒന്ന്… പൊത്തോ!'
        4-5: '{{.Child}} പട്ടം മേലോട്ടെറിഞ്ഞു. “പൊങ്ങ് പട്ടമേ, പൊങ്ങ്!” {{.Companion}} എണ്ണി: “ഒന്ന്…” പൊത്തോ!'
        6-8: '{{.Setting}} {{.Child}} പട്ടം മേലോട്ടെറിഞ്ഞു. “പൊങ്ങ് പട്ടമേ, പൊങ്ങ്!” {{.Companion}} എണ്ണിത്തുടങ്ങി: “ഒന്ന്…” പൊത്തോ!'
        word: '“{{.Item}}” എന്നാണ് പട്ടത്തിന്റെ പേര്.'
        place: '{{.Item}} കാണാൻ പോകേണ്ട പട്ടമാണ്!'
        wordThread: '“{{.Item}}” എന്നാണ് പട്ടത്തിന്റെ പേര്.'

      - altText: '{{.Child}} ഓടുന്നു. {{.Companion}} കൂടെയുണ്ട്. പട്ടം പിന്നിൽ നിലത്താണ്.'
        2-3: '{{.Child}} ഓടി. “പൊങ്ങ് പട്ടമേ!” ഒന്ന്, രണ്ട്… പൊത്തോ!'
        4-5: '{{.Child}} ഓടിനോക്കി. കുടുകുടെ ഓടി! “പൊങ്ങ് പട്ടമേ, പൊങ്ങ്!” “ഒന്ന്, രണ്ട്…” പൊത്തോ!'
        6-8: '{{.Child}} ഓടിനോക്കി. “പൊങ്ങ് പട്ടമേ!” “ഒന്ന്, രണ്ട്…” പൊത്തോ! {{.Companion}} ചോദിച്ചു: “ഇതു പട്ടമാണോ, അതോ പായയാണോ?”'
        person: '“ഇത്തിരികൂടി!” {{.Item}} വിളിച്ചുപറഞ്ഞു.'
        word: '“റെഡി, {{.Item}}!” പിന്നെയും പൊത്തോ.'
        wordThread: '“റെഡി, {{.Item}}!” പിന്നെയും പൊത്തോ.'

      - altText: 'കുറ്റിച്ചെടിക്കും കീറിയ പട്ടത്തിനുമരികിൽ {{.Child}} പിണങ്ങിയിരിക്കുന്നു. {{.Helper}} അടുത്തുണ്ട്.'
        2-3: 'ഒന്ന്, രണ്ട്, മൂന്ന്… പട്ടം കീറി! {{.Helper}} പറഞ്ഞു: “മൂന്നുവരെ പറന്നല്ലോ!”'
        4-5: '{{.Child}} ചാടിനോക്കി. “ഒന്ന്, രണ്ട്, മൂന്ന്…” ചെടിയിൽ തട്ടി കീറി! {{.Helper}} പറഞ്ഞു: “മൂന്നുവരെ എത്തിയല്ലോ!”'
        6-8: '{{.Child}} ചാടിനോക്കി. “ഒന്ന്, രണ്ട്, മൂന്ന്…” ചെടിയിൽ തട്ടി കീറി! “ഇതു പറക്കില്ല!” {{.Helper}} ചോദിച്ചു: “മൂന്നുവരെ പറന്നില്ലേ?”'
        wordThread: '“{{.Item}}” കേട്ടിട്ടും പട്ടം പൊങ്ങിയില്ല.'

      - altText: '{{.Child}} മുട്ടുകുത്തി പട്ടം ഒട്ടിക്കുന്നു. കാറ്റിൽ ഒരില പറന്നെത്തുന്നു.'
        2-3: '{{.Child}} പട്ടം ഒട്ടിച്ചു. ശൂ, കാറ്റ്! “ഒന്നുകൂടി!”'
        4-5: '{{.Child}} പട്ടം ഒട്ടിച്ചു. ശൂ! ഒരില പറന്നുപോയി. “ഓഹോ, കാറ്റ് അങ്ങോട്ടാണല്ലേ!”'
        6-8: 'മതിയാക്കണോ, നാലുവരെ നോക്കണോ? {{.Child}} പട്ടം ഒട്ടിച്ചു. ശൂ! ഒരില പറന്നുപോയി. “ഓഹോ, ഓടേണ്ടത് മറ്റേ വശത്തേക്കാണ്!”'
        place: 'കാറ്റ് {{.Item}} കാണാൻ പോവുകയാണ്.'
        wordThread: '“വാ, {{.Item}}! ഇത്തവണ പറക്കും.”'

      - altText: '{{.Child}} പട്ടം ഉയരത്തിൽ പറത്തുന്നു. {{.Companion}} സന്തോഷിക്കുന്നു.'
        2-3: '“പൊങ്ങ് പട്ടമേ!” മൂന്ന്, നാല്, അഞ്ച്… ഹായ്!'
        4-5: '{{.Child}} കാറ്റിനെതിരെ ഓടി. “പൊങ്ങ് പട്ടമേ, പൊങ്ങ്!” “നാല്, അഞ്ച്… നൂറ്!” പട്ടം വീണതേയില്ല!'
        6-8: '{{.Child}} കാറ്റിനെതിരെ ഓടി. “മൂന്ന്… നാല്… അഞ്ച്!” പട്ടം പൊങ്ങിപ്പൊങ്ങിപ്പോയി. {{.Companion}} എണ്ണിയെണ്ണി കുഴഞ്ഞു!'
        person: '“മേഘത്തിൽ മുട്ടല്ലേ!” {{.Item}} ചിരിച്ചു.'
        word: 'വാൽ മാനത്തെഴുതി: “{{.Item}}”.'
        place: 'ഇപ്പോൾ പട്ടത്തിന് {{.Item}} കാണാം!'
        wordThread: '“റെഡി, {{.Item}}!” പിന്നെയും മേലോട്ട്!'

      - altText: 'സന്ധ്യയായിട്ടും പട്ടം പറക്കുന്നു. {{.Child}} നൂൽ പിടിച്ചിരിക്കുന്നു. {{.Companion}} ഉറങ്ങുന്നു.'
        2-3: 'സന്ധ്യയായി. “ഇറങ്ങ് പട്ടമേ!” പട്ടമുണ്ടോ കേൾക്കുന്നു!'
        4-5: 'സന്ധ്യയായി. {{.Companion}} മയങ്ങി. {{.Child}} വിളിച്ചു: “ഇറങ്ങ് പട്ടമേ, ഇറങ്ങ്!” പട്ടമുണ്ടോ കേൾക്കുന്നു!'
        6-8: 'സന്ധ്യയായി, {{.Companion}} മയങ്ങി. “ഇറങ്ങ് പട്ടമേ, ഇറങ്ങ്!” പട്ടമുണ്ടോ കേൾക്കുന്നു! {{.Child}} ചിരിച്ചു: “ഒന്നുകൂടി നോക്കാം!”'
        wordThread: '“{{.Item}}” കേട്ടിട്ടും പട്ടം ഇറങ്ങിയില്ല!'

  fr:
    title: '{{.Child}} et le cerf-volant têtu'
    wordTitle: 'Un cerf-volant nommé « {{.Item}} »'
    closingQuestion: 'Qu’as-tu réussi après beaucoup d’essais ? Que voudrais-tu essayer encore une fois ?'
    settingPhrases:
      garden: 'Au jardin'
      schoolyard: 'Dans la cour'
      meadow: 'Dans le pré'
      farm: 'Près de la grange'
      beach: 'Sur la plage'
      forest: 'Dans la forêt'
      playground: 'Au square'
      mountain: 'À la montagne'
    pages:
      - altText: '{{.Setting}}, {{.Child}} montre un cerf-volant tombé par terre. Un petit {{.Companion}} regarde.'
        2-3: '{{.Child}} lance son cerf-volant. « Décolle ! » Un… PLAF !'
        4-5: '{{.Child}} lance son cerf-volant. « Vole, vole, décolle ! » Le petit {{.Companion}} compte : « Un… » PLAF !'
        6-8: '{{.Setting}}, {{.Child}} lance son cerf-volant. « Vole, vole, décolle ! » Le petit {{.Companion}} compte : « Un… » PLAF !'
        word: 'Ce têtu s’appelle « {{.Item}} ».'
        place: 'De là, on ne voit pas {{.Item}} !'
        wordThread: 'Ce têtu s’appelle « {{.Item}} ».'

      - altText: '{{.Child}} court avec le petit {{.Companion}}. Le cerf-volant traîne derrière.'
        2-3: 'On court ! « Vole, vole, décolle ! » Un, deux… PLAF !'
        4-5: 'Alors {{.Child}} essaie en courant. Tagada, tagada ! « Vole, vole, décolle ! » « Un, deux… » PLAF !'
        6-8: '{{.Child}} court. « Vole, vole, décolle ! » « Un, deux… » PLAF ! « C’est peut-être un paillasson », dit le petit {{.Companion}}.'
        person: '« Presque ! » crie {{.Item}}.'
        word: '« À vos marques, {{.Item}} ! » Re-plaf.'
        wordThread: '« À vos marques, {{.Item}} ! » Re-plaf.'

      - altText: '{{.Child}} boude près d’un buisson et du cerf-volant déchiré. À côté, {{.Helper}} sourit.'
        2-3: 'Un, deux, trois… CRAC ! « Déjà trois ! » dit {{.Helper}}.'
        4-5: '{{.Child}} essaie en sautant. « Un, deux, trois… » CRAC, le buisson ! « Trois, c’est plus que deux », dit {{.Helper}}.'
        6-8: '{{.Child}} saute. « Un, deux, trois… » CRAC, le buisson ! « Il ne volera jamais ! » « Il a volé jusqu’à trois », dit {{.Helper}}.'
        wordThread: 'Même « {{.Item}} » ne le fait pas monter.'

      - altText: 'À genoux, {{.Child}} répare le cerf-volant. Le vent pousse une feuille.'
        2-3: 'Tap, tap, {{.Child}} répare tout. Voilà le vent ! « Encore ! »'
        4-5: '{{.Child}} répare le trou. Tap, tap. Une feuille file. « Tiens ! Le vent va par là ! »'
        6-8: 'Rentrer ? Ou viser quatre ? {{.Child}} répare le trou. Fiou ! Une feuille file. « Mais… je courais dans le mauvais sens ! »'
        place: 'Il souffle vers {{.Item}}.'
        wordThread: '« Allez, {{.Item}}, on y retourne. »'

      - altText: 'Le cerf-volant vole très haut au-dessus {{elideWord "de" .Child}}. Le petit {{.Companion}} est ravi.'
        2-3: '« Vole, vole, décolle ! » Trois, quatre, cinq… YOUPI !'
        4-5: '{{.Child}} court face au vent. « Vole, vole, décolle ! » « Trois, quatre, cinq… cent ! » Et pas de plaf !'
        6-8: '{{.Child}} fonce face au vent. « Trois… quatre… CINQ ! » Ça monte, ça monte, et le petit {{.Companion}} n’a plus assez de nombres !'
        person: '« Gare aux nuages ! » lance {{.Item}}.'
        word: 'Les rubans écrivent « {{.Item}} ».'
        place: 'De là-haut, on voit {{.Item}} !'
        wordThread: '« À vos marques, {{.Item}} ! » Plus haut !'

      - altText: 'Le soleil se couche et le cerf-volant vole encore. {{.Child}} tient le fil. Le petit {{.Companion}} dort.'
        2-3: 'On rentre. « Descends, cerf-volant ! » Ah non, il ne veut pas !'
        4-5: 'Le soir tombe, le petit {{.Companion}} s’endort. « Descends, descends, cerf-volant ! » dit {{.Child}}. Mais il ne veut pas !'
        6-8: 'Le petit {{.Companion}} s’endort. « Descends, cerf-volant ! » Rien à faire. {{.Child}} sourit : « Bon. Il va falloir quelques essais. »'
        wordThread: 'Même « {{.Item}} » ne le fait pas descendre !'
