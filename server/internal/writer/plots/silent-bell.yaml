id: silent-bell
moral: gratitude
themes: [school, trains, familiar_words]
companions: [monkey, rabbit, elephant, robot]
helperCreatures: [bear, lion]
settings: [schoolyard, station]

scenes:
  - setting: station
    sky: morning
    shot: wide
    person: {pose: wave, expression: smile, mood: happy}
    figures:
      - {prop: backpack}
      - {role: child, pose: wave, expression: happy}
      - {creature: engine, mood: happy, facing: left}
  - setting: station
    sky: overcast
    shot: medium
    person: {pose: sit, expression: thoughtful, mood: calm}
    figures:
      - {role: child, pose: think, expression: worried}
      - {creature: engine, mood: asleep, facing: left}
  - setting: schoolyard
    sky: overcast
    shot: wide
    helper: {pose: stand, expression: thoughtful, mood: surprised}
    figures:
      - {role: child, pose: cheer, expression: determined}
      - {prop: backpack}
  - sky: afternoon
    shot: close
    figures:
      - {role: child, pose: kneel, expression: worried}
      - {prop: bell}
      - {role: companion, mood: sad, facing: left}
  - sky: afternoon
    shot: medium
    figures:
      - {role: child, pose: offer, expression: happy, heldProp: bell}
      - {role: companion, mood: happy, facing: left}
  - setting: schoolyard
    sky: sunset
    shot: wide
    figures:
      - {creature: engine, mood: happy}
      - {role: child, pose: wave, expression: laugh}
      - {prop: bell}
      - {role: companion, mood: happy, facing: left}

languages:
  en:
    title: '{{.Child}} and the Missing Ding'
    wordTitle: 'Ding, Ding, “{{.Item}}”!'
    closingQuestion: 'Who helps your day along without being noticed? What could you say to them tomorrow?'
    settingPhrases:
      schoolyard: 'By the school fence'
      station: 'Under the station clock'
    pages:
      - altText: '{{.Child}} waves to the little school train at the station.'
        2-3: 'Ding-a-ling! The bell! Here comes {{.Child}}’s school train.'
        4-5: 'Ding-a-ling! Time for {{.Child}}’s train. Ding-a-ling! Time for school. Ding-a-ling! Lunch! The bell always knew.'
        6-8: 'Ding-a-ling! That woke the school train. Ding-a-ling! Lessons. Ding-a-ling! Lunch. {{.Child}} never wondered why. Bells just ring.'
        person: '“Right on time,” said {{.Item}}.'
        place: 'The ding even reached {{.Item}}.'
        wordThread: 'The bell seemed to sing “{{.Item}}”.'

      - altText: '{{.Child}} waits on the platform. The little train is fast asleep.'
        2-3: 'One day… no ding! The train slept on. Snorrr.'
        4-5: 'Then one morning… no ding. Not even a ling! The train snored on. {{.Child}} had to walk.'
        6-8: 'Then one morning, no ding. Not even a ling! The train snored on in its nightcap, and {{.Child}} had to walk all the way.'
        person: '“Is it still yesterday?” asked {{.Item}}.'
        word: 'Not even “{{.Item}}” woke the train.'
        place: 'No ride to {{.Item}} today!'
        wordThread: 'The train only mumbled “{{.Item}}”.'

      - altText: '{{.Child}} shouts with both arms up in the empty schoolyard, while {{.Helper}} listens.'
        2-3: '“DING!” shouted {{.Child}}. “Who rings our bell?” asked {{.Helper}}.'
        4-5: 'School hadn’t started either! “DING!” shouted {{.Child}}. Nobody came. “I wonder who usually does it,” said {{.Helper}}.'
        6-8: 'No lessons. No LUNCH! “DING-A-LING!” bellowed {{.Child}}. One pigeon came. “I wonder who usually does it,” said {{.Helper}}.'
        wordThread: 'Shouting “{{.Item}}” was no use.'

      - altText: '{{.Setting}}, {{.Child}} kneels by a bell and a sad little {{.Companion}}.'
        2-3: 'Sniff. A little {{.Companion}}, with the bell! “Nobody notices me.”'
        4-5: '{{.Setting}} sat a little {{.Companion}}. Sniff. “I ring and ring. Nobody ever rings back.”'
        6-8: '{{.Setting}} sat a little {{.Companion}}. “I’ve rung it a thousand times. Nobody’s ever said hello.” Not even {{.Child}}.'
        word: 'Nobody had even said “{{.Item}}”.'
        wordThread: 'So that was who rang “{{.Item}}”!'

      - altText: '{{.Child}} holds out the bell to the smiling little {{.Companion}}.'
        2-3: '“I love your ding,” said {{.Child}}. “Thank you!”'
        4-5: '“You bring my train,” said {{.Child}}. “And my friends! And my LUNCH! Thank you.” The little {{.Companion}} glowed.'
        6-8: '“Hello,” said {{.Child}}, polishing the bell. “You bring my train, my friends AND my lunch. That’s a thousand thank-yous. One. Two…”'
        word: 'The bell tinkled, “{{.Item}}!”'
        place: 'They planned a day at {{.Item}}.'
        wordThread: 'Far off, the train yawned “{{.Item}}”.'

      - altText: 'At sunset, {{.Child}} and the little train greet the little {{.Companion}} and the bell outside the school.'
        2-3: 'Ding-a-ling! “Thank-you-ling!” sang {{.Child}}. Toot, toot!'
        4-5: 'Ding-a-ling! Home time! And now somebody always rang back. “Thank-you-ling!” sang {{.Child}}. “Toot-a-ling!” went the train.'
        6-8: 'Ding-a-ling! Home time. “Thank-you-ling!” sang {{.Child}}, and the whole school. “Toot-a-ling!” went the train, only six hours late.'
        wordThread: 'Then they all sang “{{.Item}}”.'

  hi:
    title: '{{.Child}} और गुम हुई टन-टन'
    wordTitle: 'टन-टन, “{{.Item}}”!'
    closingQuestion: 'कौन चुपचाप रोज़ तुम्हारे काम आता है? कल उनसे क्या कहना अच्छा रहेगा?'
    settingPhrases:
      schoolyard: 'स्कूल की बाड़ के पास'
      station: 'स्टेशन की घड़ी के नीचे'
    pages:
      - altText: 'स्टेशन पर {{.Child}} ने स्कूल की छोटी रेल को देखकर हाथ हिलाया है।'
        2-3: 'टन-टन-टन! घंटी बजी! {{.Child}} की स्कूल वाली रेल आई।'
        4-5: 'टन-टन-टन! {{.Child}} की रेल आई। टन-टन-टन! स्कूल लगा। टन-टन-टन! टिफ़िन खुला। घंटी को सब पता था!'
        6-8: 'टन-टन-टन! स्कूल की रेल जागी। टन-टन-टन! पढ़ाई। टन-टन-टन! टिफ़िन। {{.Child}} ने कभी सोचा ही नहीं कि घंटी बजती कैसे है।'
        person: '{{.Item}} ने कहा, “एकदम समय पर!”'
        place: 'रेल रोज़ {{.Item}} भी दिखाती थी।'
        wordThread: 'घंटी मानो गाती थी, “{{.Item}}!”'

      - altText: 'प्लेटफ़ॉर्म पर {{.Child}} को रेल के जागने का इंतज़ार है। रेल सो रही है।'
        2-3: 'एक दिन घंटी चुप! रेल सोती रही। खर्र!'
        4-5: 'फिर एक सुबह… न टन, न टुन! रेल खर्राटे लेती रही। {{.Child}} को पैदल ही जाना पड़ा।'
        6-8: 'फिर एक सुबह… न टन, न टुन! रेल टोपी पहने खर्राटे लेती रही। {{.Child}} को सारे रास्ते पैदल ही जाना पड़ा।'
        person: '{{.Item}} ने पूछा, “सुबह हुई भी है?”'
        word: '“{{.Item}}” सुनकर भी रेल न जागी।'
        place: 'अब {{.Item}} कौन दिखाएगा?'
        wordThread: 'रेल नींद में बोली, “{{.Item}}…”'

      - altText: 'सूने स्कूल में {{.Child}} ने {{.Helper}} के सामने हाथ उठाकर आवाज़ लगाई है।'
        2-3: '{{.Child}} {{selectForm .Child "चिल्लाई" "चिल्लाया" "ने पुकारा"}}, “टन!” {{.Helper}} ने पूछा, “घंटी कौन बजाता है?”'
        4-5: 'स्कूल भी नहीं लगा था! {{.Child}} ने खुद पुकारा, “टन-टन!” कोई न आया। {{.Helper}} ने पूछा, “रोज़ बजाता कौन है?”'
        6-8: 'न पढ़ाई, न टिफ़िन! {{.Child}} ने पूरे ज़ोर से पुकारा, “टन-टन-टन!” बस एक कबूतर आया। {{.Helper}} ने पूछा, “रोज़ बजाता कौन है?”'
        wordThread: '“{{.Item}}” चिल्लाना भी बेकार गया।'

      - altText: '{{.Setting}} घंटी रखी है और नन्हा {{.Companion}} उदास बैठा है। {{.Child}} ने उसकी ओर हाथ बढ़ाया है।'
        2-3: 'घंटी के पास नन्हा {{.Companion}} उदास! “मुझसे कोई नहीं बोलता।”'
        4-5: '{{.Setting}} एक नन्हा {{.Companion}} सुबक रहा था, “मैं रोज़ बजाता हूँ। कोई जवाब ही नहीं देता।”'
        6-8: '{{.Setting}} एक नन्हा {{.Companion}} बैठा था। “हज़ार बार बजाई, किसी ने नमस्ते तक न की।” सच, {{.Child}} ने भी नहीं!'
        word: 'किसी ने “{{.Item}}” भी नहीं कहा था।'
        wordThread: 'तो “{{.Item}}” वाली धुन इसकी थी!'

      - altText: '{{.Child}} ने घंटी नन्हे {{.Companion.Oblique}} की ओर बढ़ाई है। वह खिल उठा है।'
        2-3: '{{.Child}} ने कहा, “तुम्हारी टन-टन प्यारी है। शुक्रिया!”'
        4-5: '{{.Child}} ने कहा, “तुम्हीं से मेरी रेल आती है। दोस्त भी! टिफ़िन भी! शुक्रिया।” नन्हा {{.Companion}} खिल उठा।'
        6-8: '{{.Child}} ने घंटी चमकाकर दी। “नमस्ते! मेरी रेल, दोस्त, टिफ़िन, सब तुम्हीं लाते हो। हज़ार शुक्रिया बनते हैं। एक… दो…”'
        word: 'घंटी खनकी, “{{.Item}}!”'
        place: 'फिर कहा, “चलो, {{.Item}} देखने चलें!”'
        wordThread: 'दूर रेल जागी, “{{.Item}}!”'

      - altText: 'शाम को स्कूल के बाहर {{.Child}} और छोटी रेल ने घंटी वाले नन्हे {{.Companion.Oblique}} को आवाज़ दी है।'
        2-3: 'टन-टन-टन! {{.Child}} ने गाया, “शुक्रिया! खुश हुआ मन!” छुक-छुक!'
        4-5: 'टन-टन-टन! छुट्टी! अब रोज़ जवाब मिलता है। {{.Child}} ने गाया, “शुक्रिया! खुश हुआ मन!” रेल बोली, “कूऽऽ!”'
        6-8: 'टन-टन-टन! छुट्टी! {{.Child}} के साथ पूरे स्कूल ने गाया, “शुक्रिया! खुश हुआ मन!” रेल भी आ पहुँची, बस छह घंटे देर से।'
        wordThread: 'फिर सबने गाया, “{{.Item}}!”'

  ml:
    title: '{{.Child}} തേടിയ മണിയൊച്ച'
    wordTitle: 'ണിം, ണാം, “{{.Item}}”!'
    closingQuestion: 'ആരും ശ്രദ്ധിക്കാതെ എന്നും നമ്മളെ സഹായിക്കുന്നത് ആരാണ്? നാളെ അവരോട് എന്തു പറയാം?'
    settingPhrases:
      schoolyard: 'സ്കൂൾവേലിക്കരികിൽ'
      station: 'സ്റ്റേഷന്റെ മൂലയിൽ'
    pages:
      - altText: 'സ്റ്റേഷനിൽ കൊച്ചു സ്കൂൾത്തീവണ്ടിക്കു നേരെ {{.Child}} കൈവീശുന്നു.'
        2-3: 'ണിം, ണാം! മണിയടിച്ചു! സ്കൂൾത്തീവണ്ടി വന്നു. {{.Child}} റെഡി!'
        4-5: 'ണിം, ണാം! {{.Child}} തീവണ്ടി കയറും. ണിം, ണാം! സ്കൂൾ തുടങ്ങും. ണിം, ണാം! ഊണ്! മണിക്ക് എല്ലാമറിയാം.'
        6-8: 'ണിം, ണാം! തീവണ്ടി ഉണരും. ണിം, ണാം! ക്ലാസ്. ണിം, ണാം! ഊണ്. മണിയടിക്കുന്നത് ആരെന്ന് {{.Child}} ഓർത്തതേയില്ല.'
        person: '“കൃത്യസമയം!” {{.Item}} പറയും.'
        place: 'മണിയൊച്ച {{.Item}} വരെ കേൾക്കാം.'
        wordThread: '“{{.Item}}” എന്നാണ് മണിയുടെ പാട്ട്.'

      - altText: '{{.Child}} പ്ലാറ്റ്ഫോമിൽ കാത്തുനിൽക്കുന്നു. കൊച്ചുതീവണ്ടി ഉറങ്ങുന്നു.'
        2-3: 'ഒരു ദിവസം മണിയടിച്ചില്ല! തീവണ്ടി ഉറക്കംതന്നെ. ഖുർർ!'
        4-5: 'ഒരു ദിവസം ണിമ്മുമില്ല, ണാമുമില്ല! തീവണ്ടി കൂർക്കംവലിച്ചുറങ്ങി. {{.Child}} സ്കൂളിലേക്കു നടന്നു.'
        6-8: 'ഒരു ദിവസം ണിമ്മുമില്ല, ണാമുമില്ല! തീവണ്ടി തൊപ്പിയുംവെച്ചു കൂർക്കംവലിച്ചു. {{.Child}} സ്കൂൾവരെ നടന്നുവലഞ്ഞു.'
        person: '“നേരം വെളുത്തില്ലേ?” {{.Item}} ചോദിച്ചു.'
        word: '“{{.Item}}” കേട്ടിട്ടും വണ്ടി ഉണർന്നില്ല.'
        place: 'ഇനിയെങ്ങനെ {{.Item}} കാണാൻ പോകും?'
        wordThread: 'വണ്ടി ഉറക്കത്തിൽ മൂളി: “{{.Item}}…”'

      - altText: 'ആളില്ലാത്ത സ്കൂൾമുറ്റത്ത് {{.Child}} കൈയുയർത്തി വിളിച്ചുകൂവുന്നു. {{.Helper}} കേട്ടുനിൽക്കുന്നു.'
        2-3: '{{.Child}} കൂവി: “ണിം!” {{.Helper}} ചോദിച്ചു: “ആരാ മണിയടിക്കാറ്?”'
        4-5: 'സ്കൂളും തുടങ്ങിയില്ല! {{.Child}} കൂവി: “ണിം, ണാം!” ആരും വന്നില്ല. {{.Helper}} ചോദിച്ചു: “എന്നും ആരാ മണിയടിക്കാറ്?”'
        6-8: 'ക്ലാസില്ല, ഊണുമില്ല! {{.Child}} ഉറക്കെ കൂവി: “ണിം, ണാം!” വന്നത് ഒരു കാക്ക മാത്രം. {{.Helper}} ചോദിച്ചു: “എന്നും ആരാ മണിയടിക്കാറ്?”'
        wordThread: '“{{.Item}}” എന്നു കൂവിയിട്ടും ഫലമില്ല.'

      - altText: '{{.Setting}} {{.Child}} മുട്ടുകുത്തിയിരിക്കുന്നു. മണിയുടെ അടുത്ത് {{.Companion}} സങ്കടപ്പെട്ടിരിക്കുന്നു.'
        2-3: 'മണിക്കരികിൽ ഒരു {{.Companion}}! “എന്നെ ആരും നോക്കാറില്ല.”'
        4-5: '{{.Setting}} ഒരു {{.Companion}} തേങ്ങുന്നു: “ഞാൻ എന്നും മണിയടിക്കും. ആരും തിരിച്ചൊന്നും പറയില്ല.”'
        6-8: '{{.Setting}} ഒരു {{.Companion}}! “ആയിരം വട്ടം മണിയടിച്ചു. ആരും ഒന്നു ചിരിച്ചതുപോലുമില്ല.” {{.Child}} തലതാഴ്ത്തി.'
        word: '“{{.Item}}” എന്നുപോലും ആരും പറഞ്ഞില്ല.'
        wordThread: '“{{.Item}}” എന്നു മണിയടിച്ചത് ഈ പാവമാണ്!'

      - altText: '{{.Child}} മണി നീട്ടുന്നു. {{.Companion}} സന്തോഷത്തോടെ ചിരിക്കുന്നു.'
        2-3: '{{.Child}} പറഞ്ഞു: “എന്തു രസമാ നിന്റെ മണി! നന്ദി!”'
        4-5: '{{.Child}} പറഞ്ഞു: “തീവണ്ടിയും കൂട്ടുകാരും ഊണും വരുന്നതു നീ വിളിച്ചിട്ടാ. നന്ദി!” {{.Companion}} പുഞ്ചിരിച്ചു.'
        6-8: '{{.Child}} മണി മിനുക്കിക്കൊടുത്തു. “തീവണ്ടിയും കൂട്ടുകാരും ഊണും വരുന്നതു നീ വിളിച്ചിട്ടാ. ആയിരം നന്ദിയുണ്ട്. ഒന്ന്… രണ്ട്…”'
        word: 'മണി കിലുങ്ങി: “{{.Item}}!”'
        place: '“വാ, നമുക്ക് {{.Item}} കാണാൻ പോകാം!”'
        wordThread: 'ദൂരെ വണ്ടി ഉണർന്നു: “{{.Item}}!”'

      - altText: 'സന്ധ്യക്ക് സ്കൂൾമുറ്റത്ത് തീവണ്ടിക്കൊപ്പം {{.Child}} കൈവീശുന്നു. മണിക്കരികിൽ {{.Companion}} ചിരിക്കുന്നു.'
        2-3: 'ണിം, ണാം! {{.Child}} പാടി: “നന്ദി, നന്ദി!” കൂ, കൂ!'
        4-5: 'ണിം, ണാം! സ്കൂൾ വിട്ടു. ഇപ്പോൾ മണിക്കു മറുപടിയുണ്ട്. {{.Child}} പാടും: “നന്ദി, നന്ദി!” തീവണ്ടി കൂവും: “കൂ, കൂ!”'
        6-8: 'ണിം, ണാം! സ്കൂൾ വിട്ടു. “നന്ദി, നന്ദി!” {{.Child}} പാടി, എല്ലാവരും ഏറ്റുപാടി. തീവണ്ടിയും എത്തി, വെറും ആറു മണിക്കൂർ വൈകി!'
        wordThread: 'പിന്നെ ഒന്നിച്ചൊരു “{{.Item}}”!'

  fr:
    title: '{{.Child}} et la cloche muette'
    wordTitle: 'Drelin, drelin, « {{.Item}} » !'
    closingQuestion: 'Qui t’aide tous les jours sans qu’on le remarque ? Que pourrais-tu lui dire demain ?'
    settingPhrases:
      schoolyard: 'Près de la barrière'
      station: 'Au bout du quai'
    pages:
      - altText: 'À la gare, {{.Child}} fait signe au petit train de l’école.'
        2-3: 'Drelin, drelin ! La cloche ! Voilà le train {{elideWord "de" .Child}}.'
        4-5: 'Drelin ! Le train {{elideWord "de" .Child}} arrive. Drelin ! L’école commence. Drelin ! À la cantine ! La cloche sait tout.'
        6-8: 'Drelin ! Le train de l’école s’éveille. Drelin ! En classe. Drelin ! À table. Pour {{.Child}}, une cloche, ça sonne tout seul.'
        person: '« Pile à l’heure », dit {{.Item}}.'
        place: 'Le train passe devant {{.Item}}.'
        wordThread: 'La cloche chante « {{.Item}} ».'

      - altText: '{{.Child}} attend sur le quai. Le petit train dort profondément.'
        2-3: 'Un jour… pas de drelin ! Le train dort. Rrron.'
        4-5: 'Mais un matin… ni dre, ni lin ! Le train ronfle encore. {{.Child}} doit aller à l’école à pied.'
        6-8: 'Mais un matin… ni dre, ni lin ! Le train ronfle sous son bonnet de nuit, et {{.Child}} doit faire tout le chemin à pied.'
        person: '« On est encore hier ? » dit {{.Item}}.'
        word: 'Même « {{.Item}} » ne réveille personne.'
        place: 'Plus de train pour {{.Item}} !'
        wordThread: 'Le train marmonne « {{.Item}} ».'

      - altText: '{{.Child}} crie, les bras levés, dans la cour vide. À côté, {{.Helper}} écoute.'
        2-3: '« DRELIN ! » crie {{.Child}}. « Qui sonne, d’habitude ? » dit {{.Helper}}.'
        4-5: 'L’école dort aussi ! « DRELIN ! » crie {{.Child}}. Personne ne vient. « Qui sonne, d’habitude ? » demande {{.Helper}}.'
        6-8: 'Pas de classe. Pas de CANTINE ! « DRELIN ! » hurle {{.Child}}. Seul un pigeon arrive. « Qui sonne, d’habitude ? » demande {{.Helper}}.'
        wordThread: 'Crier « {{.Item}} » ne sert à rien.'

      - altText: '{{.Setting}}, {{.Child}} s’agenouille devant une cloche et un petit {{.Companion}} triste.'
        2-3: 'Snif. Un petit {{.Companion}}, avec la cloche ! « Personne ne me voit. »'
        4-5: '{{.Setting}}, un petit {{.Companion}} renifle. « Je sonne, je sonne, et personne ne me répond. »'
        6-8: '{{.Setting}}, un petit {{.Companion}} renifle. « J’ai sonné mille fois. Personne ne m’a dit bonjour. » Pas même {{.Child}}.'
        word: 'Personne ne lui dit « {{.Item}} ».'
        wordThread: 'Voilà donc qui sonnait « {{.Item}} » !'

      - altText: '{{.Child}} tend la cloche au petit {{.Companion}} tout sourire.'
        2-3: '« J’adore ton drelin, dit {{.Child}}. Merci ! »'
        4-5: '« Tu fais venir mon train, dit {{.Child}}. Et mes amis ! Et mon DESSERT ! Merci. » Le petit {{.Companion}} rayonne.'
        6-8: '{{.Child}} essuie la cloche. « Bonjour ! Mon train, mes amis, mon dessert, c’est grâce à toi. Je te dois mille mercis. Un, deux… »'
        word: 'La cloche tinte : « {{.Item}} ! »'
        place: '« Je te montrerai {{.Item}} ! »'
        wordThread: 'Le train bâille : « {{.Item}} ! »'

      - altText: 'Le soir, devant l’école, {{.Child}} et le petit train saluent le petit {{.Companion}} et sa cloche.'
        2-3: 'Drelin, drelin ! « Merci, copain ! » chante {{.Child}}. Tchou !'
        4-5: 'Drelin, drelin ! On rentre ! Et désormais, on lui répond. « Merci, copain ! » chante {{.Child}}. « À demain ! » siffle le train.'
        6-8: 'Drelin, drelin ! « Merci, copain ! » chantent {{.Child}} et toute l’école. « J’arrive ! » siffle le train, avec six heures de retard.'
        wordThread: 'Et tous en chœur : « {{.Item}} ! »'
