id: show-and-tell-shell
moral: confidence
themes: [school]
companions: [monkey, puppy, lion, dinosaur, kitten]
helperCreatures: [rabbit, bear]
settings: [classroom]

scenes:
  - setting: schoolyard
    sky: morning
    shot: wide
    person: {pose: wave, expression: smile, mood: happy}
    figures:
      - {role: child, pose: hold, expression: happy, heldProp: shell}
      - {prop: backpack}
  - sky: morning
    shot: wide
    figures:
      - {role: child, pose: shy, expression: worried}
      - {prop: toy-plane}
      - {role: companion, mood: happy, facing: left}
      - {prop: tricycle}
  - sky: morning
    shot: close
    figures:
      - {role: child, pose: kneel, expression: cross}
      - {prop: shell}
  - sky: afternoon
    shot: close
    helper: {pose: sit, expression: smile, mood: calm}
    figures:
      - {role: child, pose: hug, expression: content, heldProp: shell, facing: left}
  - sky: afternoon
    shot: medium
    person: {pose: sit, expression: wonder, mood: surprised}
    figures:
      - {role: child, pose: offer, expression: happy, heldProp: shell}
      - {role: companion, mood: surprised, facing: left}
  - setting: schoolyard
    sky: sunset
    shot: wide
    figures:
      - {role: companion, mood: walking}
      - {role: child, pose: hold, expression: content, heldProp: shell}

languages:
  en:
    title: '{{.Child}} and the Very Small Shell'
    closingQuestion: 'What small thing would you bring to show? What do only you know about it?'
    settingPhrases:
      classroom: 'In the classroom'
    pages:
      - altText: 'Outside school, {{.Child}} holds a small pink shell.'
        2-3: '{{.Child}} took a shell to school. A small, small shell.'
        4-5: 'It was show-and-tell day! {{.Child}} carried a small pink shell all the way to school.'
        6-8: 'It was show-and-tell day. {{.Child}} had picked one small pink shell out of a whole beachful, and could hardly wait to show it.'
        person: '“Good luck!” called {{.Item}}.'
        word: 'The shell’s name was “{{.Item}}”.'
        place: 'It had already seen {{.Item}}.'

      - altText: 'A little {{.Companion}} shows off a toy plane and a tricycle. {{.Child}} looks worried.'
        2-3: 'Others brought BIG things. Vroom! Ring! The shell looked tiny.'
        4-5: 'A little {{.Companion}} brought a plane AND a tricycle. Vroom! Ring! “Mine is small,” thought {{.Child}}. “That’s all.”'
        6-8: 'But a little {{.Companion}} had a plane that went VROOM, and a tricycle. {{.Child}}’s tummy sank. “Mine is small. And that is all.”'
        word: 'The plane could even say “{{.Item}}”.'
        place: 'The plane could fly to {{.Item}}!'

      - altText: '{{.Child}} kneels and frowns at the shell on the floor.'
        2-3: '“Fly, shell! Jump, shell!” The shell sat still.'
        4-5: '{{.Child}} tried teaching it tricks. “Fly! Roll over! Stay!” It was only good at Stay.'
        6-8: 'In a corner, {{.Child}} tried to teach it some tricks, fast. “Fly! Beep! Roll over! Stay!” It was very good at Stay.'

      - altText: '{{.Child}} holds the shell close and listens, beside {{.Helper}}.'
        2-3: '“Listen,” said {{.Helper}}. Shhh, shhh, went the shell. Like waves!'
        4-5: '“Why did you choose it?” asked {{.Helper}}. {{.Child}} held it close and remembered. Shhh… shhh…'
        6-8: '“I’ll say I forgot mine,” mumbled {{.Child}}. “But why did you pick it?” asked {{.Helper}}. Shhh, said the shell. Oh, yes. THAT was why.'

      - altText: '{{.Child}} holds out the shell to the amazed little {{.Companion}}.'
        2-3: '“My shell is small. But listen! The SEA is inside!”'
        4-5: '{{.Child}} stood up tall. “Mine is small. But that’s not all. It has the whole SEA inside.” Shhh…'
        6-8: '{{.Child}} stood up on wobbly knees. “Mine is small. But that’s NOT all. I’ve brought the entire sea.” “Whales too?” “Whales too.”'
        person: '“I hear gulls!” said {{.Item}}.'
        word: 'One wave whispered, “{{.Item}}.”'

      - altText: 'At sunset, {{.Child}} carries the shell home, and the little {{.Companion}} walks behind.'
        2-3: 'Home we go. Careful! Don’t spill the sea.'
        4-5: '{{.Child}} carried the shell all the way home. “Slowly!” whispered the {{.Companion}}. “Don’t spill it.”'
        6-8: 'At home time, {{.Child}} carried the shell across the yard. The {{.Companion}} tiptoed behind. “Careful! Don’t spill any.”'
        place: 'They inched past {{.Item}}.'

  hi:
    title: '{{.Child}} की छोटी-सी सीपी'
    closingQuestion: 'सबको दिखाने के लिए तुम्हारी कौन-सी छोटी चीज़ ले चलें? उसकी कौन-सी बात सिर्फ़ तुम्हें पता है?'
    settingPhrases:
      classroom: 'कक्षा में'
    pages:
      - altText: 'स्कूल के बाहर {{.Child}} के हाथ में छोटी गुलाबी सीपी है।'
        2-3: '{{.Child}} {{selectForm .Child "स्कूल चली" "स्कूल चला" "को स्कूल जाना था"}}। हाथ में छोटी-सी सीपी!'
        4-5: 'आज स्कूल में सबको अपनी प्यारी चीज़ दिखानी थी। {{.Child}} {{selectForm .Child "लाई" "लाया" "ने चुनी"}} एक छोटी-सी गुलाबी सीपी।'
        6-8: 'आज स्कूल में सबको अपनी प्यारी चीज़ दिखानी थी। {{.Child}} ने हज़ारों सीपियों में से यही एक चुनी थी। छोटी-सी, गुलाबी-सी।'
        person: '{{.Item}} ने कहा, “सँभालकर!”'
        word: 'सीपी का नाम था “{{.Item}}”।'
        place: 'वह {{.Item}} देखने भी साथ गई थी।'

      - altText: 'नन्हा {{.Companion}} हवाई जहाज़ और साइकिल दिखा रहा है। {{.Child}} को घबराहट है।'
        2-3: 'दोस्त लाया जहाज़ और साइकिल! और सीपी? बस इत्ती-सी।'
        4-5: '{{.Companion}} लाया जहाज़ भी, साइकिल भी! ज़ूँ! ट्रिन! {{.Child}} ने सोचा, “मेरी सीपी तो इत्ती-सी।”'
        6-8: 'पर {{.Companion}} लाया था ज़ूँ करता जहाज़ और ट्रिन-ट्रिन करती साइकिल! {{.Child}} का दिल बैठ गया। “मेरी सीपी तो इत्ती-सी।”'
        word: 'जहाज़ तो “{{.Item}}” भी बोलता था!'
        place: 'जहाज़ तो {{.Item}} भी देख आया था!'

      - altText: 'फ़र्श पर सीपी रखी है। {{.Child}} ने उसे देखकर मुँह फुलाया है।'
        2-3: '“उड़ो, सीपी! कूदो, सीपी!” सीपी बैठी रही।'
        4-5: '{{.Child}} ने उसे करतब सिखाए। “उड़ो! पलटो! बैठी रहो!” सीपी ने बस आख़िरी बात मानी।'
        6-8: 'कोने में जाकर {{.Child}} ने उसे झटपट करतब सिखाए। “उड़ो! सीटी बजाओ! पलटो! बैठी रहो!” बैठे रहने में सीपी अव्वल निकली।'

      - altText: '{{.Child}} ने सीपी पास लाकर कान लगाया है। {{.Helper}} के चेहरे पर मुस्कान है।'
        2-3: '{{.Helper}} ने कहा, “सुनो तो!” सीपी बोली, साँय… साँय…'
        4-5: '{{.Helper}} ने पूछा, “तुमने यही क्यों चुनी थी?” {{.Child}} ने सीपी कान से लगाई। साँय… साँय…'
        6-8: '{{.Child}} ने कहा, “कह दूँ कि घर छूट गई?” {{.Helper}} ने पूछा, “पर तुमने यही क्यों चुनी थी?” सीपी बोली, साँय… साँय… अरे हाँ, इसीलिए तो!'

      - altText: '{{.Child}} ने सीपी आगे बढ़ाई है। नन्हा {{.Companion}} हैरान है।'
        2-3: '“सीपी इत्ती-सी, पर सुनो! अंदर है पूरा समंदर!”'
        4-5: '{{.Child}} {{selectForm .Child "तनकर खड़ी हुई" "तनकर खड़ा हुआ" "ने सिर उठाकर कहा"}}, “मेरी सीपी इत्ती-सी, पर इसके अंदर पूरा समंदर!” साँय… साँय…'
        6-8: 'घुटने काँपे, पर {{.Child}} ने कह दिया, “मेरी सीपी इत्ती-सी, पर इसके अंदर पूरा समंदर!” {{.Companion.Oblique}} ने कान लगाया। “व्हेल भी है?” “दो-दो!”'
        person: '{{.Item}} को भी लहरें सुनाई दीं।'
        word: 'एक लहर बोली, “{{.Item}}…”'

      - altText: 'शाम को {{.Child}} के हाथ में सीपी है। नन्हा {{.Companion}} पीछे-पीछे चल रहा है।'
        2-3: 'चलो घर। धीरे-धीरे! समंदर छलक न जाए।'
        4-5: 'छुट्टी हुई। {{.Child}} ने सीपी उठाई। {{.Companion}} फुसफुसाया, “धीरे चलो, समंदर छलक न जाए!”'
        6-8: 'छुट्टी हुई तो {{.Child}} ने वही छोटी-सी, गुलाबी-सी सीपी उठाई। {{.Companion}} दबे पाँव पीछे चला। “सँभलकर! कहीं समंदर छलक न जाए।”'
        place: 'कल समंदर {{.Item}} देखने जाएगा।'

  ml:
    title: '{{.Child}} കൊണ്ടുവന്ന കുഞ്ഞുചിപ്പി'
    closingQuestion: 'എല്ലാവരെയും കാണിക്കാൻ ഏതു കുഞ്ഞുസാധനം കൊണ്ടുപോകും? അതിനെപ്പറ്റി നിനക്കു മാത്രം അറിയാവുന്നത് എന്താണ്?'
    settingPhrases:
      classroom: 'ക്ലാസ്സിൽ'
    pages:
      - altText: 'സ്കൂൾമുറ്റത്ത് {{.Child}} ഒരു കുഞ്ഞുചിപ്പി പിടിച്ചുനിൽക്കുന്നു.'
        2-3: '{{.Child}} സ്കൂളിലെത്തി. കൈയിൽ ഇത്തിരിപ്പോന്ന ചിപ്പി!'
        4-5: 'ഇഷ്ടമുള്ള സാധനം ക്ലാസ്സിൽ കാണിക്കുന്ന ദിവസം! {{.Child}} ഒരു കുഞ്ഞുചിപ്പി കൊണ്ടുവന്നു.'
        6-8: 'ഇഷ്ടമുള്ള സാധനം ക്ലാസ്സിൽ കാണിക്കുന്ന ദിവസം! കടപ്പുറം മുഴുവൻ തിരഞ്ഞു കിട്ടിയ കുഞ്ഞുചിപ്പിയുമായി {{.Child}} സ്കൂളിലെത്തി.'
        person: '“കലക്കണം!” {{.Item}} പറഞ്ഞു.'
        word: 'ചിപ്പിയുടെ പേര് “{{.Item}}”.'
        place: '{{.Item}} കാണാനും അതു കൂടെ വന്നതാണ്.'

      - altText: '{{.Companion}} വിമാനവും സൈക്കിളും കാണിക്കുന്നു. {{.Child}} വിഷമിച്ചു നിൽക്കുന്നു.'
        2-3: 'കൂട്ടുകാരനു വിമാനം, സൈക്കിൾ! ചിപ്പിയോ? ഇത്തിരിയേയുള്ളൂ.'
        4-5: '{{.Companion}} വിമാനവും സൈക്കിളും കൊണ്ടുവന്നു. വ്രൂം! ണിം! {{.Child}} ഓർത്തു: “എന്റേത് ഇത്തിരിയേയുള്ളൂ.”'
        6-8: 'പക്ഷേ {{.Companion}} കൊണ്ടുവന്നതോ? വ്രൂം വ്രൂം വിമാനവും ണിം ണിം സൈക്കിളും! {{.Child}} തല താഴ്ത്തി. “എന്റേത് ഇത്തിരിയേയുള്ളൂ.”'
        word: 'വിമാനം “{{.Item}}” എന്നും പറയും!'
        place: 'ആ വിമാനം {{.Item}} വരെ പറക്കുമത്രേ!'

      - altText: 'നിലത്തെ ചിപ്പിയെ നോക്കി {{.Child}} മുഖം വീർപ്പിക്കുന്നു.'
        2-3: '“ചിപ്പീ, പറക്ക്! ചിപ്പീ, ചാട്!” അനക്കമില്ല.'
        4-5: '{{.Child}} അതിനെ വിദ്യ പഠിപ്പിച്ചു. “പറക്ക്! ചാട്! അനങ്ങരുത്!” അവസാനത്തേതു മാത്രം ചിപ്പി കേട്ടു.'
        6-8: 'മൂലയ്ക്കിരുന്ന് {{.Child}} അതിനെ വിദ്യ പഠിപ്പിച്ചു. “പറക്ക്! ചാട്! പാട്ടു പാട്! അനങ്ങരുത്!” അനങ്ങാതിരിക്കാൻ ചിപ്പി മിടുമിടുക്കി!'

      - altText: '{{.Child}} ചിപ്പി ചേർത്തുപിടിച്ചു കാതോർക്കുന്നു. {{.Helper}} അടുത്തിരിക്കുന്നു.'
        2-3: '{{.Helper}} പറഞ്ഞു: “ചെവിയിൽ വെച്ചുനോക്കൂ.” ചിപ്പി മൂളി: ഹൂം… ഹൂം…'
        4-5: '{{.Helper}} ചോദിച്ചു: “എന്തിനാ ഇതുതന്നെ എടുത്തത്?” {{.Child}} ചിപ്പി ചേർത്തുപിടിച്ചു. ഹൂം… ഹൂം…'
        6-8: '“മറന്നെന്നു പറഞ്ഞാലോ?” {{.Child}} പിറുപിറുത്തു. {{.Helper}} ചോദിച്ചു: “എന്തിനാ ഇതുതന്നെ എടുത്തത്?” ചിപ്പി മൂളി: ഹൂം… ഹൂം… അതെ, അതിനുതന്നെ!'

      - altText: '{{.Child}} ചിപ്പി നീട്ടിക്കാണിക്കുന്നു. {{.Companion}} അതിശയിക്കുന്നു.'
        2-3: '“ചിപ്പി ഇത്തിരിയേയുള്ളൂ. പക്ഷേ ഉള്ളിലൊരു കടലുണ്ട്!”'
        4-5: '{{.Child}} നിവർന്നുനിന്നു: “എന്റേത് ഇത്തിരിയേയുള്ളൂ. പക്ഷേ ഉള്ളിലൊരു കടൽ മുഴുവനുണ്ട്!” ഹൂം… ഹൂം…'
        6-8: 'മുട്ടു വിറച്ചിട്ടും {{.Child}} പറഞ്ഞു: “ഇത്തിരിയേയുള്ളൂ. പക്ഷേ ഉള്ളിലൊരു കടലുണ്ട്!” “തിമിംഗലവും ഉണ്ടോ?” “രണ്ടെണ്ണം!”'
        person: '“തിര കേൾക്കാം!” {{.Item}} പറഞ്ഞു.'
        word: 'ഒരു തിര മന്ത്രിച്ചു: “{{.Item}}…”'

      - altText: 'വൈകുന്നേരം {{.Child}} ചിപ്പിയുമായി മടങ്ങുന്നു. {{.Companion}} പിന്നാലെ നടക്കുന്നു.'
        2-3: 'ഇനി വീട്ടിലേക്ക്. പതുക്കെ! കടൽ തുളുമ്പല്ലേ.'
        4-5: 'സ്കൂൾ വിട്ടു. {{.Child}} ചിപ്പിയുമായി നടന്നു. {{.Companion}} പറഞ്ഞു: “പതുക്കെ! കടൽ തുളുമ്പല്ലേ.”'
        6-8: 'സ്കൂൾ വിട്ടപ്പോൾ {{.Child}} കുഞ്ഞുചിപ്പിയുമായി മുറ്റം കടന്നു. {{.Companion}} പമ്മി പിന്നാലെ വന്നു: “സൂക്ഷിച്ച്! കടൽ തുളുമ്പല്ലേ.”'
        place: 'നാളെ കടൽ {{.Item}} കാണാൻ പോകും.'

  fr:
    title: 'Le coquillage {{elideWord "de" .Child}}'
    closingQuestion: 'Quel petit trésor aimerais-tu montrer ? Que sais-tu de lui que personne ne sait ?'
    settingPhrases:
      classroom: 'Dans la classe'
    pages:
      - altText: 'Devant l’école, {{.Child}} tient un petit coquillage rose.'
        2-3: '{{.Child}} apporte un coquillage à l’école. Petit, petit.'
        4-5: 'Aujourd’hui, chacun montre un trésor à la classe. {{.Child}} apporte un petit coquillage rose.'
        6-8: 'Aujourd’hui, chacun présente un trésor à la classe. {{.Child}} a choisi un petit coquillage rose, un seul, sur toute une plage.'
        person: '« Bonne chance ! » dit {{.Item}}.'
        word: 'Il s’appelle « {{.Item}} ».'
        place: 'Il connaît déjà {{.Item}}.'

      - altText: 'Un petit {{.Companion}} montre un avion et un tricycle. {{.Child}} s’inquiète.'
        2-3: 'Vroum, un avion ! Dring, un vélo ! Et le coquillage ? Riquiqui.'
        4-5: 'Le petit {{.Companion}} a un avion ET un tricycle. Vroum ! Dring ! « Le mien est riquiqui », pense {{.Child}}.'
        6-8: 'Mais le petit {{.Companion}} a un avion qui fait VROUM, et un tricycle ! {{.Child}} a le ventre noué. « Le mien est riquiqui. »'
        word: 'L’avion sait même dire « {{.Item}} ».'
        place: 'L’avion a déjà survolé {{.Item}} !'

      - altText: 'À genoux, {{.Child}} fait les gros yeux au coquillage.'
        2-3: '« Vole ! Saute ! » Le coquillage ne bouge pas.'
        4-5: '{{.Child}} essaie de le dresser. « Vole ! Roule ! Pas bouger ! » Il ne réussit que le dernier tour.'
        6-8: 'Dans un coin, {{.Child}} essaie vite de le dresser. « Vole ! Klaxonne ! Fais le beau ! Pas bouger ! » Il est très doué pour « pas bouger ».'

      - altText: '{{.Child}} écoute son coquillage. Tout près, {{.Helper}} sourit.'
        2-3: '« Écoute », dit {{.Helper}}. Chhh, chhh, fait le coquillage.'
        4-5: '« Pourquoi l’as-tu choisi ? » demande {{.Helper}}. {{.Child}} le tient tout près et se souvient. Chhh… chhh…'
        6-8: '« Je dirai que je l’ai oublié », marmonne {{.Child}}. « Mais pourquoi l’as-tu choisi ? » demande {{.Helper}}. Chhh, fait le coquillage. Ah oui. Pour ÇA.'

      - altText: '{{.Child}} tend le coquillage au petit {{.Companion}} émerveillé.'
        2-3: '« Il est riquiqui. Mais dedans, il y a la MER ! »'
        4-5: '{{.Child}} se lève. « Le mien est riquiqui. Mais dedans, il y a toute la MER. » Chhh… chhh…'
        6-8: '{{.Child}} se lève, les jambes en coton. « Il est riquiqui, mais il y a toute la mer dedans. » « Avec les baleines ? » « Avec. »'
        person: '« Une mouette ! » dit {{.Item}}.'
        word: 'Une vague murmure : « {{.Item}}… »'

      - altText: 'Le soir, {{.Child}} rentre avec son coquillage. Le petit {{.Companion}} marche derrière.'
        2-3: 'On rentre. Doucement ! Ne renverse pas la mer.'
        4-5: '{{.Child}} rentre avec son coquillage. « Doucement ! chuchote le petit {{.Companion}}. Tu vas en renverser. »'
        6-8: 'À la sortie, {{.Child}} repart avec son coquillage. Le petit {{.Companion}} suit sans un bruit. « Doucement… Tu vas en renverser. »'
        place: 'La mer passe par {{.Item}} !'
