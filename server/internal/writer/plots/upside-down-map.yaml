id: upside-down-map
moral: honesty
themes: [animals, trains, familiar_words]
fixedWeather: true
companions: [engine, elephant, puppy, monkey, lion]
helperCreatures: [bear, rabbit]
settings: [station, meadow, forest]

scenes:
  - sky: morning
    shot: medium
    person: {pose: wave, expression: smile, mood: happy}
    figures:
      - {role: child, pose: hold, expression: happy, heldProp: map}
      - {role: companion, mood: happy, facing: left}
  - setting: farm
    sky: morning
    shot: wide
    person: {pose: stand, expression: thoughtful, mood: surprised}
    figures:
      - {role: companion, mood: surprised}
      - {role: child, pose: point, expression: smile}
      - {creature: calf, mood: calm, facing: left}
  - setting: snowfield
    sky: overcast
    weather: snow
    shot: wide
    figures:
      - {role: companion, mood: sad}
      - {role: child, pose: walk, expression: worried}
  - setting: snowfield
    sky: overcast
    shot: close
    figures:
      - {role: child, pose: hug, expression: sad, heldProp: map}
      - {role: companion, mood: sad, facing: left}
  - setting: snowfield
    sky: afternoon
    shot: medium
    helper: {pose: sit, expression: laugh, mood: happy}
    figures:
      - {role: child, pose: offer, expression: wonder, heldProp: map}
      - {role: companion, mood: surprised, facing: left}
  - setting: beach
    sky: sunset
    shot: wide
    figures:
      - {role: child, pose: sit, expression: laugh}
      - {prop: map}
      - {role: companion, mood: happy, facing: left}

languages:
  en:
    title: '{{.Child}} and the Upside-Down Map'
    wordTitle: 'The “{{.Item}}” Expedition'
    closingQuestion: 'What is something you don’t know yet? Who could we ask?'
    settingPhrases:
      station: 'At the station'
      meadow: 'In the meadow'
      forest: 'In the forest'
    pages:
      - altText: '{{.Setting}}, {{.Child}} holds a map. A little {{.Companion}} is eager to go.'
        2-3: 'To the beach! “I know the way!” said {{.Child}}.'
        4-5: '“To the beach!” cheered the little {{.Companion}}. The map was all squiggles. “I know the way!” said {{.Child}}.'
        6-8: '“Can you find the beach?” asked the little {{.Companion}}. The map looked like spaghetti. “Of course,” said {{.Child}}. “I know the way!”'
        person: '“Lead on!” said {{.Item}}.'
        word: 'They set off singing “{{.Item}}!”'
        place: '“It’s just past {{.Item}}.”'
        wordThread: 'They set off singing “{{.Item}}!”'

      - altText: 'On a farm, {{.Child}} points at a calf. The little {{.Companion}} is puzzled.'
        2-3: 'Left, right… MOO! “That’s a sea cow,” said {{.Child}}.'
        4-5: 'Left, right, round the bend… MOO! “Is this the beach?” “That’s a sea cow. I know the way!”'
        6-8: 'Left, right, round the bend… MOO! “Do beaches moo?” “That’s a sea cow,” said {{.Child}} quickly. “I know the way!”'
        person: '“Hmm,” said {{.Item}}.'
        word: 'And moo, of course, meant “{{.Item}}”.'
        wordThread: 'And moo, of course, meant “{{.Item}}”.'

      - altText: '{{.Child}} leads the little {{.Companion}} through falling snow.'
        2-3: 'Left, right… BRRR! Snow! “That’s cold sand,” said {{.Child}}.'
        4-5: 'Left, right, up the hill… BRRR! “Is THIS the beach?” “It’s very cold sand. I know the way!”'
        6-8: 'Left, right, uphill… BRRR! “Why is the sand so cold?” “It’s… fresh,” said {{.Child}}, in a smaller voice. “I know the way.”'
        place: 'They were miles from {{.Item}}.'
        wordThread: 'They called the sea: “{{.Item}}!” No reply.'

      - altText: '{{.Child}} clutches the map and looks at the shivering little {{.Companion}}.'
        2-3: 'The little {{.Companion}} shivered. Oh, dear. No beach.'
        4-5: 'The little {{.Companion}} shivered. “I’m g-glad you know the way.” {{.Child}} looked down at the squiggles.'
        6-8: '“L-lucky you know the way,” shivered the little {{.Companion}}. {{.Child}} could invent a sea snowman next. Or say three hard words.'
        wordThread: 'Nobody sang “{{.Item}}” now.'

      - altText: '{{.Child}} shows the map to {{.Helper}} and the little {{.Companion}}.'
        2-3: '“I DON’T know the way.” “Turn the map!” said {{.Helper}}.'
        4-5: '“I DON’T know the way. Help?” “Gladly,” said {{.Helper}}. “Is the sea in the sky?” Flip! Aha!'
        6-8: '“I don’t know. I never did. Can anyone help?” “Gladly,” said {{.Helper}}. “Why are those trees on their heads?” {{.Child}} turned the map. Aha!'
        wordThread: 'And moo had never meant “{{.Item}}”.'

      - altText: 'At sunset on the beach, {{.Child}} and the little {{.Companion}} rest by the map.'
        2-3: 'The beach! Warm sand, blue sea. And no moo!'
        4-5: 'The beach! “What’s across the sea?” asked the little {{.Companion}}. “I don’t know!” laughed {{.Child}}. “Let’s find out.”'
        6-8: 'Warm sand at last! “What’s across the sea?” asked the little {{.Companion}}. “I don’t know!” said {{.Child}} happily. “Let’s find out.”'
        word: 'They told the waves, “{{.Item}}!”'
        place: 'Now the map even showed {{.Item}}!'
        wordThread: 'And the sea called back, “{{.Item}}!”'

  hi:
    title: '{{.Child}} और उल्टा नक्शा'
    wordTitle: '“{{.Item}}” वाली सैर'
    closingQuestion: 'ऐसी कौन-सी बात है जो तुम्हें अभी नहीं पता? हम किससे पूछ सकते हैं?'
    settingPhrases:
      station: 'स्टेशन पर'
      meadow: 'हरे मैदान में'
      forest: 'जंगल में'
    pages:
      - altText: '{{.Setting}} {{.Child}} के हाथ में नक्शा है। नन्हा {{.Companion}} चलने को तैयार है।'
        2-3: 'समंदर का रास्ता? {{.Child}} ने कहा, “मुझे सब पता है!”'
        4-5: 'नन्हा {{.Companion}} बोला, “चलो समंदर!” नक्शा समझ नहीं आया, पर {{.Child}} ने कहा, “मुझे सब पता है!”'
        6-8: 'नन्हे {{.Companion.Oblique}} ने पूछा, “समंदर का रास्ता आता है?” नक्शा जलेबी जैसा था। फिर भी {{.Child}} ने कहा, “मुझे सब पता है!”'
        person: '{{.Item}} ने कहा, “तो चलो!”'
        word: 'दोनों “{{.Item}}” गाते हुए चल पड़े।'
        place: '“बस {{.Item}} पार करो, और पहुँच गए!”'
        wordThread: 'दोनों “{{.Item}}” गाते हुए चल पड़े।'

      - altText: 'खेत में {{.Child}} का इशारा बछड़े की ओर है। नन्हा {{.Companion}} हैरान है।'
        2-3: 'दाएँ, बाएँ… बाँऽऽ! गाय? {{.Child}} ने कहा, “समंदर की गाय है!”'
        4-5: 'दाएँ, बाएँ, मोड़ के पार… बाँऽऽ! “यही समंदर है?” “वह समुद्री गाय है। मुझे सब पता है!”'
        6-8: 'दाएँ, बाएँ, मोड़ के पार… बाँऽऽ! “समंदर रँभाता भी है?” {{.Child}} ने झट कहा, “समुद्री गाय है। मुझे सब पता है!”'
        person: '{{.Item}} ने कहा, “अच्छा?”'
        word: 'और बाँऽऽ का मतलब बताया “{{.Item}}”।'
        wordThread: 'और बाँऽऽ का मतलब बताया “{{.Item}}”।'

      - altText: 'बर्फ़ गिर रही है। आगे {{.Child}} है, पीछे नन्हा {{.Companion}}।'
        2-3: 'दाएँ, बाएँ… बर्फ़! {{.Child}} ने कहा, “ठंडी रेत है!”'
        4-5: 'दाएँ, बाएँ, पहाड़ के पार… बर्फ़! “यही समंदर है?” “यह ठंडी वाली रेत है। मुझे सब पता है!”'
        6-8: 'दाएँ, बाएँ, पहाड़ के पार… बर्फ़! “रेत इतनी ठंडी क्यों है?” {{.Child}} ने धीमे से कहा, “ताज़ी है न। मुझे सब पता है।”'
        place: 'न समंदर, न {{.Item}}, बस बर्फ़!'
        wordThread: 'समंदर को पुकारा, “{{.Item}}!” सन्नाटा।'

      - altText: '{{.Child}} ने नक्शा भींच रखा है। नन्हा {{.Companion}} ठिठुर रहा है।'
        2-3: 'नन्हा {{.Companion}} काँपा, थर-थर। समंदर कहीं नहीं।'
        4-5: 'नन्हा {{.Companion}} काँपा, “अ-अच्छा है, तुम्हें रास्ता पता है।” {{.Child}} की नज़र नक्शे पर झुक गई।'
        6-8: '{{.Companion}} काँपा, “अ-अच्छा है, तुम्हें सब पता है।” {{.Child}} ने सोचा, एक गप और हाँकूँ? या तीन मुश्किल शब्द कह दूँ?'
        wordThread: 'अब किसी ने “{{.Item}}” नहीं गाया।'

      - altText: '{{.Child}} ने नक्शा {{.Helper}} और नन्हे {{.Companion.Oblique}} को दिखाया है।'
        2-3: '{{.Child}} ने कहा, “मुझे नहीं पता!” {{.Helper}} ने कहा, “नक्शा उल्टा है। घुमाओ!”'
        4-5: '{{.Child}} ने कहा, “मुझे नहीं पता। कोई मदद करेगा?” {{.Helper}} ने पूछा, “समंदर आसमान में है क्या?” अरे, नक्शा उल्टा था!'
        6-8: '“मुझे नहीं पता। कोई मदद करेगा?” {{.Helper}} ने कहा, “ज़रूर! ये पेड़ शीर्षासन क्यों कर रहे हैं?” {{.Child}} ने नक्शा घुमाया। अरे!'
        wordThread: 'बाँऽऽ का मतलब भी “{{.Item}}” नहीं था।'

      - altText: 'शाम को समंदर किनारे {{.Child}} और नन्हा {{.Companion}} नक्शे के पास हैं।'
        2-3: 'आ गया समंदर! गरम रेत, और गाय एक भी नहीं!'
        4-5: 'समंदर! नन्हे {{.Companion.Oblique}} ने पूछा, “उस पार क्या है?” {{.Child}} ने हँसकर कहा, “नहीं पता! चलो, पता करें।”'
        6-8: 'आख़िर गरम रेत मिली! नन्हे {{.Companion.Oblique}} ने पूछा, “समंदर के पार क्या है?” {{.Child}} ने चहककर कहा, “नहीं पता! चलो, पता करें।”'
        word: 'दोनों ने लहरों से कहा, “{{.Item}}!”'
        place: 'अब नक्शे में {{.Item}} भी ढूँढ़ लेंगे!'
        wordThread: 'इस बार लहरें बोलीं, “{{.Item}}!”'

  ml:
    title: '{{.Child}} പിടിച്ച തലതിരിഞ്ഞ ഭൂപടം'
    wordTitle: '“{{.Item}}” യാത്ര'
    closingQuestion: 'ഇനിയും അറിയാത്ത ഒരു കാര്യം പറയാമോ? അത് ആരോടു ചോദിക്കാം?'
    settingPhrases:
      station: 'സ്റ്റേഷനിൽ'
      meadow: 'പുൽമേട്ടിൽ'
      forest: 'കാട്ടിൽ'
    pages:
      - altText: '{{.Setting}} {{.Child}} ഭൂപടവുമായി നിൽക്കുന്നു. {{.Companion}} പുറപ്പെടാൻ ഒരുങ്ങുന്നു.'
        2-3: 'കടൽ കാണാൻ പോകാം! {{.Child}} പറഞ്ഞു: “വഴി എനിക്കറിയാം!”'
        4-5: '{{.Companion}} പറഞ്ഞു: “കടൽ കാണാൻ പോകാം!” ഭൂപടം പിടികിട്ടിയില്ല. എന്നാലും {{.Child}} പറഞ്ഞു: “വഴി എനിക്കറിയാം!”'
        6-8: '{{.Companion}} ചോദിച്ചു: “കടലിലേക്കു വഴിയറിയാമോ?” ഭൂപടം ഇടിയപ്പംപോലുണ്ട്! എന്നാലും {{.Child}} പറഞ്ഞു: “വഴി എനിക്കറിയാം!”'
        person: '“പോകാം!” {{.Item}} പറഞ്ഞു.'
        word: '“{{.Item}}” എന്നു പാടി അവരിറങ്ങി.'
        place: '“{{.Item}} കഴിഞ്ഞാൽ കടലായി!”'
        wordThread: '“{{.Item}}” എന്നു പാടി അവരിറങ്ങി.'

      - altText: 'കൃഷിയിടത്തിൽ {{.Child}} പശുക്കുട്ടിയെ ചൂണ്ടുന്നു. {{.Companion}} അമ്പരക്കുന്നു.'
        2-3: 'ഇടത്തോട്ട്, വലത്തോട്ട്… ഇമ്പേ! {{.Child}} പറഞ്ഞു: “അതു കടൽപ്പശുവാ!”'
        4-5: 'ഇടത്തോട്ട്, വലത്തോട്ട്, വളവു തിരിഞ്ഞ്… ഇമ്പേ! “ഇതാണോ കടൽ?” “അതു കടൽപ്പശുവാ. വഴി എനിക്കറിയാം!”'
        6-8: 'ഇടത്തോട്ട്, വലത്തോട്ട്, വളവു തിരിഞ്ഞ്… ഇമ്പേ! “കടൽ അമറുമോ?” {{.Child}} വേഗം പറഞ്ഞു: “അതു കടൽപ്പശുവാ. വഴി എനിക്കറിയാം!”'
        person: '“ഉവ്വോ?” {{.Item}} ചോദിച്ചു.'
        word: 'ഇമ്പേ എന്നാൽ “{{.Item}}” ആണത്രേ!'
        wordThread: 'ഇമ്പേ എന്നാൽ “{{.Item}}” ആണത്രേ!'

      - altText: 'മഞ്ഞിലൂടെ {{.Child}} നടക്കുന്നു. {{.Companion}} പിന്നാലെയുണ്ട്.'
        2-3: 'ഇടത്തോട്ട്, വലത്തോട്ട്… മഞ്ഞ്! {{.Child}} പറഞ്ഞു: “തണുത്ത മണലാ!”'
        4-5: 'ഇടത്തോട്ട്, വലത്തോട്ട്, കുന്നു കയറി… മഞ്ഞ്! “ഇതാണോ കടൽ?” “ഇതു തണുത്ത മണലാ. വഴി എനിക്കറിയാം!”'
        6-8: 'ഇടത്തോട്ട്, വലത്തോട്ട്, കുന്നു കയറി… മഞ്ഞ്! “മണലിനെന്താ തണുപ്പ്?” {{.Child}} മെല്ലെ പറഞ്ഞു: “പുതിയ മണലാ. വഴി എനിക്കറിയാം.”'
        place: '{{.Item}} പോലും കാണാനില്ല!'
        wordThread: 'കടലിനെ വിളിച്ചു: “{{.Item}}!” മറുപടിയില്ല.'

      - altText: '{{.Child}} ഭൂപടം ചേർത്തുപിടിക്കുന്നു. {{.Companion}} തണുത്തുവിറയ്ക്കുന്നു.'
        2-3: '{{.Companion}} കിടുകിടാ വിറച്ചു. കടൽ എവിടെയുമില്ല.'
        4-5: '{{.Companion}} കിടുകിടാ വിറച്ചു: “നിനക്കു വഴിയറിയാവുന്നതു ഭാഗ്യം.” {{.Child}} ഭൂപടത്തിലേക്കു തല താഴ്ത്തി.'
        6-8: '{{.Companion}} വിറച്ചു: “നിനക്കു വഴിയറിയാവുന്നതു ഭാഗ്യം.” {{.Child}} ആലോചിച്ചു. ഇനിയും ബഡായി പറയണോ? അതോ ഉള്ളതു പറയണോ?'
        wordThread: 'ആരും “{{.Item}}” എന്നു പാടിയില്ല.'

      - altText: '{{.Child}} ഭൂപടം കാണിക്കുന്നു. {{.Helper}} നോക്കുന്നു. {{.Companion}} അടുത്തുണ്ട്.'
        2-3: '{{.Child}} സമ്മതിച്ചു: “വഴി എനിക്കറിയില്ല!” {{.Helper}} പറഞ്ഞു: “ഭൂപടം തിരിച്ചുപിടിക്ക്!” ആഹാ!'
        4-5: '{{.Child}} പറഞ്ഞു: “വഴി എനിക്കറിയില്ല. സഹായിക്കാമോ?” {{.Helper}} ചോദിച്ചു: “കടൽ ആകാശത്താണോ?” അയ്യോ, ഭൂപടം തലതിരിച്ചാ പിടിച്ചത്!'
        6-8: '“വഴി എനിക്കറിയില്ല. സഹായിക്കാമോ?” {{.Helper}} ചോദിച്ചു: “ഈ മരങ്ങളെന്താ തലകുത്തി നിൽക്കുന്നത്?” {{.Child}} ഭൂപടം തിരിച്ചു. ആഹാ!'
        wordThread: 'ഇമ്പേ എന്നാൽ “{{.Item}}” അല്ലായിരുന്നു!'

      - altText: 'സന്ധ്യയ്ക്കു കടപ്പുറത്ത് {{.Child}} ഇരിക്കുന്നു. {{.Companion}} തുള്ളിച്ചാടുന്നു.'
        2-3: 'കടലെത്തി! ചൂടുള്ള മണൽ! ഒറ്റ പശുവുമില്ല!'
        4-5: 'കടലെത്തി! {{.Companion}} ചോദിച്ചു: “അക്കരെ എന്താ?” {{.Child}} ചിരിച്ചു: “എനിക്കറിയില്ല! നമുക്കു കണ്ടുപിടിക്കാം.”'
        6-8: 'ഒടുവിൽ ചൂടുള്ള മണൽ! {{.Companion}} ചോദിച്ചു: “കടലിനക്കരെ എന്താ?” {{.Child}} ചിരിച്ചു: “എനിക്കറിയില്ല! കണ്ടുപിടിക്കാം.”'
        word: 'അവർ തിരകളോടു പറഞ്ഞു: “{{.Item}}!”'
        place: 'ഇപ്പോൾ ഭൂപടത്തിൽ {{.Item}} പോലും കാണാം!'
        wordThread: 'തിരകൾ വിളികേട്ടു: “{{.Item}}!”'

  fr:
    title: '{{.Child}} et la carte à l’envers'
    wordTitle: 'L’expédition « {{.Item}} »'
    closingQuestion: 'Qu’est-ce que tu ne sais pas encore ? À qui pourrait-on le demander ?'
    settingPhrases:
      station: 'À la gare'
      meadow: 'Dans le pré'
      forest: 'Dans la forêt'
    pages:
      - altText: '{{.Setting}}, {{.Child}} tient une carte. Un petit {{.Companion}} a hâte de partir.'
        2-3: 'À la plage ! « Je sais, c’est par là ! » dit {{.Child}}.'
        4-5: '« À la plage ! » crie le petit {{.Companion}}. La carte est un vrai gribouillis. « Je sais, c’est par là ! » dit {{.Child}}.'
        6-8: '« Où est la plage ? » demande le petit {{.Companion}}. La carte ressemble à des nouilles. « Je sais, dit {{.Child}}. C’est par là ! »'
        person: '« En route ! » dit {{.Item}}.'
        word: 'On part en chantant « {{.Item}} ».'
        place: '« C’est juste après {{.Item}}. »'
        wordThread: 'On part en chantant « {{.Item}} ».'

      - altText: 'À la ferme, {{.Child}} montre un veau. Le petit {{.Companion}} est perplexe.'
        2-3: 'Gauche, droite… MEUH ! « Une vache de mer », dit {{.Child}}.'
        4-5: 'Gauche, droite, un virage… MEUH ! « C’est la plage ? » « C’est une vache de mer. Je sais, c’est par là ! »'
        6-8: 'Gauche, droite… MEUH ! « Ça meugle, une plage ? » « C’est une vache de mer, dit vite {{.Child}}. Je sais, c’est par là ! »'
        person: '« Ah bon ? » fait {{.Item}}.'
        word: '« Et meuh, ça veut dire “{{.Item}}”. »'
        wordThread: '« Et meuh, ça veut dire “{{.Item}}”. »'

      - altText: '{{.Child}} guide le petit {{.Companion}} sous la neige.'
        2-3: 'Gauche, droite… GLAGLA, la neige ! « Du sable froid », dit {{.Child}}.'
        4-5: 'Gauche, droite, ça grimpe… GLAGLA ! « C’est la plage ? » « C’est du sable froid. Je sais, c’est par là ! »'
        6-8: 'Gauche, droite… GLAGLA ! « Il est bien froid, ce sable ! » « Il est tout frais, bredouille {{.Child}}. Je sais, c’est par là. »'
        place: 'On ne voit même plus {{.Item}}.'
        wordThread: 'On appelle la mer : « {{.Item}} ! » Rien.'

      - altText: '{{.Child}} serre la carte et regarde le petit {{.Companion}} qui grelotte.'
        2-3: 'Le petit {{.Companion}} grelotte. Oh, là, là, pas de plage.'
        4-5: 'Le petit {{.Companion}} grelotte : « Heu-heureusement que tu sais ! » {{.Child}} baisse le nez sur la carte.'
        6-8: '« Heu-heureusement que tu sais », grelotte le petit {{.Companion}}. {{.Child}} peut inventer un sapin de mer. Ou dire quatre mots difficiles.'
        wordThread: 'Plus personne ne chante « {{.Item}} ».'

      - altText: '{{.Child}} montre la carte. Le petit {{.Companion}} et {{.Helper}} se penchent dessus.'
        2-3: '« Je ne sais pas ! » « Tourne la carte », dit {{.Helper}}. Hop !'
        4-5: '« Je ne sais PAS. Qui peut m’aider ? » « Moi, dit {{.Helper}}. La mer est dans le ciel ? » Hop, à l’endroit !'
        6-8: '« Je ne sais pas. Qui peut m’aider ? » « Moi, dit {{.Helper}}. Pourquoi ces arbres font-ils le poirier ? » {{.Child}} retourne la carte. Ah !'
        wordThread: 'Et meuh ne veut pas dire « {{.Item}} ».'

      - altText: 'Sur la plage, au coucher du soleil, {{.Child}} et le petit {{.Companion}} se reposent.'
        2-3: 'La plage ! Du sable chaud, et pas de meuh !'
        4-5: 'La plage ! « Et après la mer, il y a quoi ? » « Je ne sais pas ! rit {{.Child}}. On va chercher. »'
        6-8: 'Enfin du sable chaud ! « Et après la mer ? » demande le petit {{.Companion}}. « Je ne sais pas ! rit {{.Child}}. On va chercher. »'
        word: 'On crie aux vagues : « {{.Item}} ! »'
        place: 'Sur la carte, voilà même {{.Item}} !'
        wordThread: 'Et la mer répond : « {{.Item}} ! »'
