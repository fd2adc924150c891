id: mystery-clank
moral: perseverance
themes: [trains]
companions: [engine]
helperCreatures: [puppy, bear]
settings: [train-carriage]

scenes:
  - setting: railway
    sky: morning
    shot: wide
    seat: steam-train
    figures:
      - {role: child, pose: wave, expression: happy}
  - setting: station
    sky: morning
    shot: medium
    person: {pose: stand, expression: thoughtful, mood: calm}
    figures:
      - {prop: backpack}
      - {role: child, pose: think, expression: thoughtful}
      - {role: companion, mood: sad, facing: left}
  - sky: afternoon
    shot: medium
    helper: {pose: sit, expression: smile, mood: calm}
    figures:
      - {role: child, pose: kneel, expression: determined}
      - {prop: suitcase}
  - sky: afternoon
    shot: close
    figures:
      - {prop: backpack}
      - {role: child, pose: sit, expression: wonder}
  - setting: station
    sky: afternoon
    shot: medium
    person: {pose: wave, expression: laugh, mood: happy}
    figures:
      - {prop: backpack}
      - {role: child, pose: offer, expression: laugh, heldProp: spoon}
      - {role: companion, mood: happy, facing: left}
  - sky: sunset
    shot: wide
    figures:
      - {role: child, pose: sit, expression: content}
      - {prop: backpack}
      - {prop: rice-bowl}

languages:
  en:
    title: '{{.Child}} and the Mystery Clank'
    closingQuestion: 'What have you hunted and hunted for? Where did it turn up in the end?'
    settingPhrases:
      train-carriage: 'In the carriage'
    pages:
      - altText: '{{.Child}} waves from a steam train in the countryside.'
        2-3: '{{.Child}}’s train went clickety-clack, clickety… CLANK! What was that?'
        4-5: '{{.Child}} loved the song of the train. Clickety-clack, clickety-clack, clickety… CLANK! That wasn’t in the song.'
        6-8: '{{.Child}} had a backpack, a packed lunch and a whole train ride ahead. Clickety-clack, clickety… CLANK! What was THAT?'
        word: 'This train usually went “{{.Item}}”!'
        place: 'Clanking all the way to {{.Item}}?'

      - altText: 'On the platform, {{.Child}} thinks hard beside the worried little {{.Companion}}.'
        2-3: 'The bell? The whistle? No clank. “Not here? Then THERE!”'
        4-5: '“Am I broken?” sniffed the little {{.Companion}}. The bell? The whistle? “Not here? Then THERE!” said {{.Child}}.'
        6-8: '“I’m falling to bits!” wailed the little {{.Companion}}. {{.Child}} listened to the whistle. The chimney. No clank. “Not here? Then THERE!”'
        person: 'No clank in {{.Item}}, either.'
        word: '“Say {{.Item}}.” No clank.'

      - altText: '{{.Setting}}, {{.Child}} kneels to search a suitcase while {{.Helper}} watches.'
        2-3: 'The suitcase? “Only socks,” said {{.Helper}}. “Not here? Then THERE!”'
        4-5: '{{.Child}} crawled under seats. CLANK! The suitcase? “Only my socks,” said {{.Helper}}. “Not here? Then THERE!”'
        6-8: '{{.Child}} searched nineteen seats and a suitcase. CLANK! Always just behind! “Only my socks,” said {{.Helper}}. “Give up?” “Never! Not here? Then THERE!”'

      - altText: '{{.Setting}}, {{.Child}} sits wide-eyed with the backpack just behind.'
        2-3: '{{.Child}} sat down. CLANK! Wiggled. CLANK, CLANK! Ooh!'
        4-5: 'Tired {{.Child}} flopped down. CLANK! But the train wasn’t moving! A wiggle. CLANK! Two wiggles. CLANK, CLANK!'
        6-8: 'Hot, dusty and out of ideas, {{.Child}} flopped down. CLANK! But the train was standing still! There was one place left…'
        place: 'Not at {{.Item}}. MUCH closer!'

      - altText: '{{.Child}} shows a spoon from the backpack to the laughing little {{.Companion}}.'
        2-3: 'The backpack! A spoon! “Found you, clank!”'
        4-5: 'Zzzip went the backpack. A spoon, in the lunch tin! “You’re not broken!” laughed {{.Child}}. “It was ME!”'
        6-8: 'Zzzip! In {{.Child}}’s own backpack, a spoon was dancing in the lunch tin. “You’re not broken! It was ME!” “Toot-TOOT!”'
        person: '“Case closed!” cheered {{.Item}}.'
        word: 'The whistle sang, “{{.Item}}!”'
        place: 'Now they could chug to {{.Item}} in peace!'

      - altText: '{{.Setting}}, {{.Child}} sits happily beside the backpack and a bowl of rice.'
        2-3: 'Clickety-clack, clickety… RUMBLE! What was that? {{.Child}}’s tummy!'
        4-5: 'Off they went. Clickety-clack, clickety-clack, clickety… RUMBLE! “I know THAT one,” said {{.Child}}. “It’s my tummy!”'
        6-8: 'Clickety-clack, clickety-clack, clickety… RUMBLE! Oh, no. Another mystery? “Solved it,” said {{.Child}}. “That’s my tummy.” And luckily, there was a spoon.'

  hi:
    title: '{{.Child}} और खटाक का राज़'
    closingQuestion: 'तुमने कौन-सी चीज़ बहुत देर तक ढूँढी है? आखिर वह कहाँ मिली?'
    settingPhrases:
      train-carriage: 'रेल के डिब्बे में'
    pages:
      - altText: 'भाप वाली रेल से {{.Child}} ने हाथ हिलाया है।'
        2-3: '{{.Child}} की रेल चली। छुक-छुक, छुक-छुक… खटाक! यह क्या?'
        4-5: '{{.Child}} को रेल का गाना बहुत पसंद था। छुक-छुक, छुक-छुक, छुक… खटाक! अरे, यह तो गाने में था ही नहीं!'
        6-8: 'पीठ पर बस्ता, बस्ते में टिफ़िन, और {{.Child}} का रेल का सफ़र शुरू! छुक-छुक, छुक-छुक, छुक… खटाक! हैं? यह क्या बजा?'
        word: 'रेल तो “{{.Item}}” गाती थी!'
        place: 'यह आवाज़ भी {{.Item}} देखने चलेगी?'

      - altText: 'प्लेटफ़ॉर्म पर नन्हा {{.Companion}} परेशान है। {{.Child}} के माथे पर बल हैं।'
        2-3: 'घंटी? सीटी? नहीं! “यहाँ नहीं, तो और कहीं!”'
        4-5: 'नन्हा {{.Companion}} सुबका, “मैं टूट गया क्या?” घंटी ठीक। सीटी ठीक। {{.Child}} ने कहा, “यहाँ नहीं, तो और कहीं!”'
        6-8: 'स्टेशन पर नन्हा {{.Companion}} रो पड़ा, “मेरा कोई पेच ढीला है!” {{.Child}} ने सीटी सुनी, चिमनी सुनी। सब ठीक। “यहाँ नहीं, तो और कहीं!”'
        person: '{{.Item}} की भी जाँच हुई। सब ठीक!'
        word: 'इंजन से “{{.Item}}” भी बुलवाया।'

      - altText: 'रेल के डिब्बे में {{.Child}} ने {{.Helper}} के सामने सूटकेस की तलाशी ली है।'
        2-3: 'सूटकेस में? {{.Helper}} ने कहा, “बस मोज़े हैं!” खटाक!'
        4-5: '{{.Child}} ने सीटों के नीचे झाँका। खटाक! सूटकेस में? {{.Helper}} ने कहा, “बस मोज़े हैं।” “यहाँ नहीं, तो और कहीं!”'
        6-8: '{{.Child}} ने उन्नीस सीटें और एक सूटकेस छाना। खटाक! हर बार ठीक पीछे से! {{.Helper}} ने पूछा, “अब रहने दें?” “ना! यहाँ नहीं, तो और कहीं!”'

      - altText: '{{.Setting}} {{.Child}} की आँखें हैरानी से खुली हैं। बस्ता ठीक पीछे है।'
        2-3: '{{.Child}} {{selectForm .Child "बैठी" "बैठा" "ने पालथी लगाई"}}। खटाक! ज़रा हिलो तो… खटाक, खटाक!'
        4-5: '{{.Child}} {{selectForm .Child "थककर बैठी" "थककर बैठा" "ने थककर पालथी लगाई"}}, और… खटाक! पर रेल तो खड़ी थी! एक ठुमका। खटाक! दो ठुमके। खटाक, खटाक!'
        6-8: 'पसीना, धूल, और हाथ कुछ न आया। {{.Child}} {{selectForm .Child "थककर बैठी" "थककर बैठा" "ने थककर पालथी लगाई"}}, और… खटाक! पर रेल तो खड़ी थी! यानी एक जगह अभी बाकी थी…'
        place: 'ऐसे शोर में {{.Item}} देखने कैसे जाएँ?'

      - altText: '{{.Child}} ने बस्ते से निकला चम्मच नन्हे {{.Companion.Oblique}} को दिखाया है। वह हँस रहा है।'
        2-3: 'बस्ता खोला। चम्मच! “पकड़े गए, खटाक जी!”'
        4-5: 'बस्ता खुला। टिफ़िन में चम्मच नाच रहा था! {{.Child}} ने हँसकर कहा, “तुम ठीक हो! खटाक तो मेरी थी!”'
        6-8: '{{.Child}} के अपने बस्ते में, टिफ़िन के अंदर, चम्मच नाच रहा था! “तुम बिल्कुल ठीक हो! खटाक तो मेरी थी!” “कूऽऽ!”'
        person: '{{.Item}} ने कहा, “वाह, जासूस!”'
        word: 'नन्हे {{.Companion.Oblique}} ने सीटी दी, “{{.Item}}!”'
        place: 'अब चैन से {{.Item}} देखने चलो!'

      - altText: '{{.Setting}} बस्ते और चावल की कटोरी के पास {{.Child}} के चेहरे पर सुकून है।'
        2-3: 'छुक-छुक, छुक-छुक… गुड़-गुड़! यह क्या? {{.Child}} का पेट!'
        4-5: 'रेल फिर चली। छुक-छुक, छुक-छुक, छुक… गुड़-गुड़! {{.Child}} ने कहा, “यह आवाज़ मुझे पता है। मेरा पेट!”'
        6-8: 'छुक-छुक, छुक-छुक, छुक… गुड़-गुड़! अरे, एक और राज़? {{.Child}} ने कहा, “सुलझ गया! यह मेरा पेट है।” और चम्मच तो मिल ही चुका था।'

  ml:
    title: '{{.Child}} പിടിച്ച കള്ളശബ്ദം'
    closingQuestion: 'ഒത്തിരി നേരം തിരഞ്ഞുനടന്ന സാധനം ഏതാണ്? ഒടുവിൽ അത് എവിടെനിന്നു കിട്ടി?'
    settingPhrases:
      train-carriage: 'തീവണ്ടിമുറിയിൽ'
    pages:
      - altText: 'ആവിവണ്ടിയിലിരുന്ന് {{.Child}} കൈവീശുന്നു.'
        2-3: '{{.Child}} തീവണ്ടി കയറി. ഛുക്, ഛുക്… ടങ്! എന്താ അത്?'
        4-5: '{{.Child}} തീവണ്ടിയുടെ പാട്ടു കേട്ടിരുന്നു. ഛുക്, ഛുക്, ഛുക്… ടങ്! ങേ, ഇതു പാട്ടിലില്ലല്ലോ!'
        6-8: 'തോളിൽ ബാഗ്, ബാഗിൽ ചോറ്റുപാത്രം. {{.Child}} തീവണ്ടിയാത്ര തുടങ്ങി. ഛുക്, ഛുക്, ഛുക്… ടങ്! ങേ, എന്താ ആ കേട്ടത്?'
        word: '“{{.Item}}” എന്നല്ലേ വണ്ടി പാടാറ്?'
        place: 'ഇനിയും {{.Item}} വരെ പോകാനുണ്ട്!'

      - altText: 'പ്ലാറ്റ്ഫോമിൽ {{.Child}} ആലോചിച്ചുനിൽക്കുന്നു. {{.Companion}} സങ്കടപ്പെടുന്നു.'
        2-3: 'മണിയാണോ? ചൂളമാണോ? അല്ല! “ഇവിടില്ലെങ്കിൽ അവിടെ!”'
        4-5: '“ഞാൻ കേടായോ?” {{.Companion}} തേങ്ങി. മണിയാണോ? ചൂളമാണോ? അല്ല! {{.Child}} പറഞ്ഞു: “ഇവിടില്ലെങ്കിൽ അവിടെ!”'
        6-8: '“എന്റെ ആണിയിളകിയേ!” സ്റ്റേഷനിൽ {{.Companion}} കരഞ്ഞു. {{.Child}} ചൂളവും കുഴലും നോക്കി. കുഴപ്പമില്ല. “ഇവിടില്ലെങ്കിൽ അവിടെ!”'
        person: '{{.Item}} ഒന്നു കുലുങ്ങിനോക്കി. അതുമല്ല!'
        word: '“{{.Item}}” എന്നു പറയിച്ചും നോക്കി.'

      - altText: '{{.Setting}} {{.Child}} മുട്ടുകുത്തി പെട്ടി പരിശോധിക്കുന്നു. {{.Helper}} നോക്കിയിരിക്കുന്നു.'
        2-3: 'പെട്ടിയിലാണോ? {{.Helper}} പറഞ്ഞു: “അതിൽ ഉപ്പേരിയാ!” ടങ്!'
        4-5: '{{.Child}} സീറ്റിനടിയിൽ നോക്കി. ടങ്! പെട്ടിയിലാണോ? {{.Helper}} പറഞ്ഞു: “അതിൽ ഉപ്പേരിയാ!” “ഇവിടില്ലെങ്കിൽ അവിടെ!”'
        6-8: '{{.Child}} ഇരുപതു സീറ്റും ഒരു പെട്ടിയും അരിച്ചുപെറുക്കി. ടങ്! എപ്പോഴും തൊട്ടുപിന്നിൽ! {{.Helper}} ചോദിച്ചു: “നിർത്തിയാലോ?” “ഇല്ല! ഇവിടില്ലെങ്കിൽ അവിടെ!”'

      - altText: '{{.Setting}} {{.Child}} കണ്ണുമിഴിച്ചിരിക്കുന്നു. ബാഗ് തൊട്ടുപിന്നിലുണ്ട്.'
        2-3: '{{.Child}} ഇരുന്നു. ടങ്! കുലുങ്ങി. ടങ്, ടങ്!'
        4-5: '{{.Child}} തളർന്നിരുന്നു. ടങ്! വണ്ടി ഓടുന്നില്ലല്ലോ! ഒന്നു കുലുങ്ങി. ടങ്! രണ്ടുവട്ടം കുലുങ്ങി. ടങ്, ടങ്!'
        6-8: 'വിയർത്തുകുളിച്ച് {{.Child}} നിലത്തിരുന്നു. ടങ്! പക്ഷേ വണ്ടി ഓടുന്നില്ലല്ലോ! അപ്പോൾ, നോക്കാൻ ഒരിടംകൂടിയുണ്ട്…'
        place: '{{.Item}} വരെ ഇതു കേൾക്കാൻ വയ്യ!'

      - altText: 'ബാഗിൽനിന്നു കിട്ടിയ സ്പൂൺ {{.Child}} നീട്ടിക്കാണിക്കുന്നു. {{.Companion}} ചിരിക്കുന്നു.'
        2-3: 'ബാഗു തുറന്നു. ഒരു സ്പൂൺ! “പിടിച്ചേ!”'
        4-5: 'ബാഗു തുറന്നു. ചോറ്റുപാത്രത്തിൽ ഒരു സ്പൂൺ! {{.Child}} ചിരിച്ചു: “നിനക്കു കേടില്ല! ഒച്ച എന്റെയാ!”'
        6-8: '{{.Child}} സ്വന്തം ബാഗു തുറന്നു. ചോറ്റുപാത്രത്തിൽ സ്പൂണിന്റെ തുള്ളൽ! “നിനക്കൊരു കേടുമില്ല! ഒച്ച എന്റെയാ!” “കൂ, കൂ!”'
        person: '“കണ്ടുപിടിച്ചല്ലോ!” {{.Item}} ചിരിച്ചു.'
        word: '{{.Companion}} ചൂളമടിച്ചു: “{{.Item}}!”'
        place: 'ഇനി {{.Item}} വരെ സുഖയാത്ര!'

      - altText: '{{.Setting}} ബാഗിനും ചോറിനുമരികിൽ {{.Child}} സന്തോഷത്തോടെ ഇരിക്കുന്നു.'
        2-3: 'ഛുക്, ഛുക്… ഗുളുഗുളു! {{.Child}} ചിരിച്ചു: “എന്റെ വയറാ!”'
        4-5: 'വണ്ടി വിട്ടു. ഛുക്, ഛുക്, ഛുക്… ഗുളുഗുളു! {{.Child}} ചിരിച്ചു: “ഈ ഒച്ച എനിക്കറിയാം. എന്റെ വയറാ!”'
        6-8: 'ഛുക്, ഛുക്, ഛുക്… ഗുളുഗുളു! അയ്യോ, അടുത്ത ഒച്ചയോ? {{.Child}} ചിരിച്ചു: “പിടികിട്ടി! ഇതെന്റെ വയറാ.” ഭാഗ്യം, സ്പൂൺ കൈയിലുണ്ടല്ലോ!'

  fr:
    title: '{{.Child}} et le mystère du clong'
    closingQuestion: 'Qu’as-tu déjà cherché très, très longtemps ? Où était-ce caché, finalement ?'
    settingPhrases:
      train-carriage: 'Dans le wagon'
    pages:
      - altText: '{{.Child}} fait signe depuis un train à vapeur.'
        2-3: 'Le train {{elideWord "de" .Child}} fait tatam, tatam… CLONG ! C’est quoi ?'
        4-5: '{{.Child}} adore la chanson du train. Tatam, tatoum, tatam… CLONG ! Tiens, ce n’est pas dans la chanson.'
        6-8: 'Sac au dos, déjeuner dedans, {{.Child}} part en voyage. Tatam, tatoum, tatam… CLONG ! Mais qu’est-ce que c’est que ça ?'
        word: 'D’habitude, ça fait « {{.Item}} » !'
        place: 'Et c’est encore loin, {{.Item}} !'

      - altText: 'Sur le quai, {{.Child}} réfléchit près du petit {{.Companion}} inquiet.'
        2-3: 'La cloche ? Le sifflet ? Non ! « Pas là ? Cherchons là-bas ! »'
        4-5: '« Je suis cassé ? » gémit le petit {{.Companion}}. La cloche ? Le sifflet ? Non. « Pas là ? Cherchons là-bas ! » dit {{.Child}}.'
        6-8: '« Je perds mes boulons ! » gémit le petit {{.Companion}}. {{.Child}} écoute le sifflet, la cheminée. Rien. « Pas là ? Cherchons là-bas ! »'
        person: 'On écoute même {{.Item}}. Rien.'
        word: '« Dis {{.Item}} ! » Tout va bien.'

      - altText: '{{.Setting}}, {{.Child}} fouille une valise. À côté, {{.Helper}} regarde.'
        2-3: 'La valise ? « Juste mes chaussettes », dit {{.Helper}}. CLONG !'
        4-5: '{{.Child}} rampe sous les sièges. CLONG ! La valise ? « Juste mes chaussettes », dit {{.Helper}}. « Pas là ? Cherchons là-bas ! »'
        6-8: '{{.Child}} inspecte dix-neuf sièges et une valise. CLONG ! Toujours juste derrière ! « On arrête ? » demande {{.Helper}}. « Non. Pas là ? Cherchons là-bas ! »'

      - altText: '{{.Setting}}, {{.Child}} ouvre de grands yeux. Son sac est juste derrière.'
        2-3: '{{.Child}} s’assoit. CLONG ! Gigote. CLONG, CLONG ! Oh !'
        4-5: '{{.Child}} se laisse tomber. CLONG ! Mais le train est à l’arrêt ! Un petit bond. CLONG ! Deux bonds. CLONG, CLONG !'
        6-8: 'À bout de forces et d’idées, {{.Child}} se laisse tomber. CLONG ! Mais le train est à l’arrêt ! Il reste donc une cachette…'
        place: 'Pas la peine d’explorer {{.Item}} !'

      - altText: '{{.Child}} montre une cuillère sortie de son sac. Le petit {{.Companion}} rit.'
        2-3: 'Dans le sac ! Une cuillère ! « Je te tiens, clong ! »'
        4-5: 'Zip, le sac ! Une cuillère danse dans la gamelle. « Tu n’es pas cassé, rit {{.Child}}. C’était MOI ! »'
        6-8: 'Zip ! Dans le sac {{elideWord "de" .Child}}, une cuillère danse dans la gamelle. « Tu n’es pas cassé ! C’était MOI ! » « Tchou-TCHOU ! »'
        person: '« Affaire classée ! » dit {{.Item}}.'
        word: 'Le petit {{.Companion}} siffle « {{.Item}} ».'
        place: 'En voiture pour {{.Item}} !'

      - altText: '{{.Setting}}, {{.Child}} se repose près de son sac et d’un bol de riz.'
        2-3: 'Tatam, tatam… GARGOUILLE ! C’est quoi ? Le ventre {{elideWord "de" .Child}} !'
        4-5: 'On repart. Tatam, tatoum, tatam… GARGOUILLE ! « Celui-là, je le connais, dit {{.Child}}. C’est mon ventre ! »'
        6-8: 'Tatam, tatoum, tatam… GARGOUILLE ! Encore un mystère ? « Résolu, dit {{.Child}}. C’est mon ventre. » Ça tombe bien, on a une cuillère.'
