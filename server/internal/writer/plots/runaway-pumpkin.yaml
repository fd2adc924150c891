id: runaway-pumpkin
moral: teamwork
themes: [animals, school, family, trains, dragons, familiar_words]
topics: [farm]
companions: [dragon, engine, puppy, kitten, elephant, bear, calf, dinosaur, robot, rabbit, monkey, lion, duckling]
helperCreatures: [rabbit, monkey]
settings: [garden, schoolyard, station, farm, market, forest, playground, mountain]

scenes:
  - sky: morning
    shot: wide
    person: {pose: stand, expression: wonder, mood: surprised}
    figures:
      - {role: child, pose: point, expression: wonder}
      - {prop: pumpkin}
      - {role: companion, mood: happy, facing: left}
  - sky: morning
    shot: medium
    figures:
      - {role: child, pose: push, expression: determined}
      - {prop: pumpkin}
      - {role: companion, mood: walking, facing: left}
  - setting: meadow
    sky: afternoon
    weather: wind
    shot: wide
    figures:
      - {role: companion, mood: surprised}
      - {role: child, pose: run, expression: worried}
      - {prop: pumpkin}
  - setting: pond
    sky: afternoon
    shot: medium
    helper: {pose: stand, expression: thoughtful, mood: calm}
    figures:
      - {role: child, pose: sit-slumped, expression: thoughtful}
      - {role: companion, mood: sad, facing: left}
      - {prop: pumpkin}
  - sky: sunset
    shot: medium
    person: {pose: walk, expression: laugh, mood: walking}
    figures:
      - {prop: pumpkin}
      - {role: child, pose: push, expression: laugh, facing: left}
      - {role: companion, mood: walking, facing: left}
  - sky: dusk
    weather: fireflies
    shot: medium
    figures:
      - {role: child, pose: sit, expression: content}
      - {prop: pumpkin}
      - {role: companion, mood: asleep, facing: left}

languages:
  en:
    title: '{{.Child}} and the Runaway Pumpkin'
    wordTitle: '{{.Child}} and a Pumpkin Called “{{.Item}}”'
    closingQuestion: 'What is too heavy for you alone? Shall we try moving it together?'
    settingPhrases:
      garden: 'In the garden'
      schoolyard: 'At the school fair'
      station: 'On the station platform'
      farm: 'Down on the farm'
      market: 'At the market'
      forest: 'In the forest'
      playground: 'At the park'
      mountain: 'On the mountain'
    pages:
      - altText: '{{.Setting}}, {{.Child}} and a little {{.Companion}} stand on either side of a huge pumpkin.'
        2-3: 'A giant pumpkin! {{.Child}} and the little {{.Companion}} both pushed.'
        4-5: '{{.Setting}} sat a whopping pumpkin. “I’ll push!” said {{.Child}}. “No, me!” said a little {{.Companion}}.'
        6-8: '{{.Setting}}, a whopping pumpkin blocked the way. “Leave it to me!” said {{.Child}}. “No, ME!” said a little {{.Companion}}.'
        person: '“Soup!” said {{.Item}}.'
        word: 'They named it “{{.Item}}”.'
        wordThread: 'They named it “{{.Item}}”.'

      - altText: '{{.Child}} pushes the pumpkin from one side, and the little {{.Companion}} pushes from the other.'
        2-3: 'Heave this way! Ho that way! The pumpkin wouldn’t go.'
        4-5: '“HEAVE!” went {{.Child}} on this side. “HO!” went the {{.Companion}} on that side. The pumpkin wouldn’t go.'
        6-8: '“HEAVE!” went {{.Child}} on this side. “HO!” went the {{.Companion}} on that side. How odd. The pumpkin was pushing back!'
        word: 'They grunted, “{{.Item}}!” Not an inch.'
        place: '“Come on! Roll to {{.Item}}!”'
        wordThread: 'Their pushing word was “{{.Item}}”.'

      - altText: 'The pumpkin rolls away across a meadow, with {{.Child}} and the little {{.Companion}} behind it.'
        2-3: 'Harder! POP! Rumble, bumble. Come back, pumpkin!'
        4-5: 'Harder! HEAVE! HO! Out it popped, sideways. Rumble-bumble, rumble-bumble, all the way down the hill.'
        6-8: 'They both pushed harder. POP! The pumpkin shot out sideways like wet soap. Rumble-bumble, all the way down the hill.'
        place: 'Would it roll as far as {{.Item}}?'
        wordThread: 'The stop word! “{{.Item}}!” No good.'

      - altText: 'By the pond, {{.Child}} and the little {{.Companion}} sit tired beside the pumpkin, while {{.Helper}} looks on.'
        2-3: '“Which way?” asked {{.Helper}}. “This way!” “That way!” Oh!'
        4-5: '“Which way were you pushing?” asked {{.Helper}}. “This way.” “That way.” {{.Child}} thought about it. “Ohhh.”'
        6-8: '“Which way were you pushing?” asked {{.Helper}}. “Left,” grumbled {{.Child}}. “Right,” grumbled the {{.Companion}}. A pause. “So I was pushing… YOU?”'
        wordThread: '“Sorry, {{.Item}}. We muddled you.”'

      - altText: '{{.Child}} and the little {{.Companion}} push the pumpkin from the same side.'
        2-3: 'Side by side. Heave-HO! And off we go!'
        4-5: '“Come round to my side!” said {{.Child}}. “Ready? Heave-HO, and off we go!” Rumble-bumble, up the hill.'
        6-8: '“Come round to my side,” said {{.Child}}. “My heave, your ho, both at once.” HEAVE-HO! Rumble-bumble, all the way back up.'
        person: '“Coming through!” called {{.Item}}.'
        word: 'With every roll they sang “{{.Item}}”.'
        place: 'They could have reached {{.Item}}!'
        wordThread: 'One big shout this time: “{{.Item}}!”'

      - altText: 'At dusk, {{.Child}} and the little {{.Companion}} rest on either side of the pumpkin.'
        2-3: 'One this side. One that side. Stay, pumpkin. Stay.'
        4-5: '{{.Child}} flopped on this side, the {{.Companion}} on that side. And THAT is how you park a pumpkin.'
        6-8: 'But how to keep it still? {{.Child}} flopped on this side, the {{.Companion}} on that side. They had practised that bit all morning.'
        wordThread: 'The stop word, “{{.Item}}”, worked at last.'

  hi:
    title: '{{.Child}} और लुढ़कू कद्दू'
    wordTitle: '{{.Child}} और “{{.Item}}” नाम का कद्दू'
    closingQuestion: 'कौन-सी चीज़ तुमसे अकेले नहीं खिसकती? मिलकर खिसकाएँ?'
    settingPhrases:
      garden: 'बगीचे में'
      schoolyard: 'स्कूल के मेले में'
      station: 'स्टेशन पर'
      farm: 'खेत में'
      market: 'बाज़ार में'
      forest: 'जंगल में'
      playground: 'पार्क में'
      mountain: 'पहाड़ पर'
    pages:
      - altText: '{{.Setting}} बहुत बड़ा कद्दू है। एक ओर {{.Child}}, दूसरी ओर नन्हा {{.Companion}}।'
        2-3: 'इत्ता बड़ा कद्दू! {{.Child}} {{selectForm .Child "बोली" "बोला" "ने कहा"}}, “चलो, धकेलें!”'
        4-5: '{{.Setting}} पड़ा था इत्ता बड़ा कद्दू! {{.Child}} {{selectForm .Child "बोली" "बोला" "ने कहा"}}, “मुझ पर छोड़ो!” नन्हा {{.Companion}} बोला, “नहीं, मुझ पर!”'
        6-8: '{{.Setting}} एक भारी कद्दू रास्ता रोके पड़ा था। {{.Child}} {{selectForm .Child "बोली" "बोला" "ने कहा"}}, “बाएँ हाथ का खेल है!” {{.Companion}} बोला, “मुझ पर छोड़ो!”'
        person: '{{.Item}} ने कहा, “साल भर की सब्ज़ी!”'
        word: 'उसका नाम रखा “{{.Item}}”।'
        wordThread: 'उसका नाम रखा “{{.Item}}”।'

      - altText: '{{.Child}} और नन्हा {{.Companion}} कद्दू को आमने-सामने से धकेल रहे हैं।'
        2-3: 'इधर से हईशा! उधर से हईशा! कद्दू हिला ही नहीं।'
        4-5: 'इधर से {{.Child}}, “हईशा!” उधर से {{.Companion}}, “हईशा!” और कद्दू? वहीं का वहीं!'
        6-8: 'इधर से {{.Child}}, “हईशा!” उधर से {{.Companion}}, “हईशा!” कद्दू वहीं का वहीं! कमाल है, जितना धकेलो, कद्दू उतना ही वापस धकेले!'
        word: '“{{.Item}}!” कहकर फिर ज़ोर लगाया।'
        place: '“चल न कद्दू, {{.Item}} देखने चलें!”'
        wordThread: 'ज़ोर लगाने का नारा था “{{.Item}}”।'

      - altText: 'कद्दू मैदान में लुढ़का जा रहा है। {{.Child}} और नन्हा {{.Companion}} पीछे-पीछे हैं।'
        2-3: 'और ज़ोर! कद्दू फिसला। लुढ़कम-लुढ़क! अरे, रुको!'
        4-5: 'और ज़ोर से, हईशा! कद्दू बगल से फिसल निकला। लुढ़कम-लुढ़क, लुढ़कम-लुढ़क, सीधे ढलान के नीचे!'
        6-8: 'दोनों ने और ज़ोर लगाया। सट्ट! कद्दू गीले साबुन की तरह बगल से निकल भागा। लुढ़कम-लुढ़क, लुढ़कम-लुढ़क, सीधे ढलान के नीचे!'
        place: 'कद्दू तो अकेले ही {{.Item}} देखने चला!'
        wordThread: 'रोकने का मंतर: “{{.Item}}!” पर वह न रुका।'

      - altText: 'तालाब किनारे कद्दू के पास {{.Child}} और नन्हा {{.Companion}} थके बैठे हैं। {{.Helper}} ने कुछ पूछा है।'
        2-3: '{{.Helper}} ने पूछा, “किधर धकेला?” “इधर!” “उधर!” ओहो!'
        4-5: '{{.Helper}} ने पूछा, “धकेला किधर था?” “इधर!” “उधर!” {{.Child}} ने सिर खुजाया, “ओहो!”'
        6-8: '{{.Helper}} ने पूछा, “धकेला किधर था?” {{.Child}} ने चिढ़कर कहा, “दाएँ!” {{.Companion}} बोला, “बाएँ!” दोनों चुप। “तो हम एक-दूसरे को धकेल रहे थे?”'
        wordThread: '“चकरा गए न, {{.Item}}?”'

      - altText: '{{.Child}} और नन्हा {{.Companion}} एक ही ओर से कद्दू धकेल रहे हैं।'
        2-3: 'दोनों एक तरफ़। ज़ोर लगा के, हईशा! कद्दू चला!'
        4-5: '{{.Child}} ने बुलाया, “मेरी तरफ़ आओ! ज़ोर लगा के…” “हईशा!” लुढ़कम-लुढ़क, कद्दू चढ़ चला।'
        6-8: '{{.Child}} ने कहा, “मेरी तरफ़ आओ। आधा नारा मेरा, आधा तुम्हारा। ज़ोर लगा के…” “हईशा!” लुढ़कम-लुढ़क, कद्दू पूरी ढलान चढ़ गया।'
        person: '{{.Item}} ने पुकारा, “हटो, सवारी आई!”'
        word: 'हर पलटी पर गाया, “{{.Item}}!”'
        place: '“अब तो {{.Item}} भी घूम आएँ!”'
        wordThread: 'इस बार एक सुर में: “{{.Item}}!”'

      - altText: 'साँझ में कद्दू के एक ओर {{.Child}} और दूसरी ओर नन्हा {{.Companion}} सुस्ता रहे हैं।'
        2-3: 'एक इधर, एक उधर। अब कद्दू जाए किधर?'
        4-5: 'इधर {{.Child}} ने टेक लगाई, उधर {{.Companion.Oblique}} ने। एक इधर, एक उधर। अब कद्दू जाए किधर?'
        6-8: 'पर कद्दू फिर भाग गया तो? इधर {{.Child}} ने टेक लगाई, उधर {{.Companion.Oblique}} ने। कद्दू को न हिलने देने का अभ्यास तो सुबह से था!'
        wordThread: '“{{.Item}}!” इस बार कद्दू मान गया।'

  ml:
    title: '{{.Child}} ഉരുട്ടിയ മത്തങ്ങ'
    wordTitle: '{{.Child}} ഉരുട്ടിയ “{{.Item}}” മത്തങ്ങ'
    closingQuestion: 'ഒറ്റയ്ക്കു തള്ളിയാൽ നീങ്ങാത്തത് എന്താണ്? നമുക്ക് ഒന്നിച്ചു തള്ളിനോക്കിയാലോ?'
    settingPhrases:
      garden: 'വീട്ടുമുറ്റത്ത്'
      schoolyard: 'സ്കൂൾമുറ്റത്ത്'
      station: 'സ്റ്റേഷനിൽ'
      farm: 'കൃഷിയിടത്തിൽ'
      market: 'ചന്തയിൽ'
      forest: 'കാട്ടിൽ'
      playground: 'പാർക്കിൽ'
      mountain: 'മലമുകളിൽ'
    pages:
      - altText: '{{.Setting}} വലിയൊരു മത്തങ്ങ. ഒരു വശത്ത് {{.Child}}, മറുവശത്ത് {{.Companion}}.'
        2-3: 'അമ്പോ, മത്തങ്ങ! {{.Child}} പറഞ്ഞു: “ഞാൻ തള്ളാം!”'
        4-5: '{{.Setting}} ഒരു യമണ്ടൻ മത്തങ്ങ! “ഞാൻ മാറ്റാം!” {{.Child}} പറഞ്ഞു. “ഞാൻ മാറ്റാം!” {{.Companion}} പറഞ്ഞു.'
        6-8: '{{.Setting}} വഴി മുടക്കി ഒരു യമണ്ടൻ മത്തങ്ങ! {{.Child}} പറഞ്ഞു: “ഇതു മാറ്റാൻ ഞാൻ മതി!” {{.Companion}} പറഞ്ഞു: “വേണ്ട, ഞാൻ മതി!”'
        person: '“എരിശ്ശേരി!” {{.Item}} പറഞ്ഞു.'
        word: 'അതിനു പേരിട്ടു: “{{.Item}}”.'
        wordThread: 'അതിനു പേരിട്ടു: “{{.Item}}”.'

      - altText: 'ഒരു വശത്തു നിന്ന് {{.Child}} മത്തങ്ങ തള്ളുന്നു. എതിരെ നിന്ന് {{.Companion}} തള്ളുന്നു.'
        2-3: 'ഇപ്പുറത്ത് ഏലേലോ! അപ്പുറത്ത് ഐലസാ! അനക്കമില്ല.'
        4-5: 'ഇപ്പുറത്ത് {{.Child}} തള്ളി: “ഏലേലോ!” അപ്പുറത്ത് {{.Companion}} തള്ളി: “ഐലസാ!” മത്തങ്ങ അനങ്ങിയില്ല.'
        6-8: 'ഇപ്പുറത്ത് {{.Child}} തള്ളി: “ഏലേലോ!” അപ്പുറത്ത് {{.Companion}} തള്ളി: “ഐലസാ!” ഇതെന്തു കഥ! തള്ളുന്തോറും മത്തങ്ങ തിരിച്ചു തള്ളുന്നു!'
        word: '“{{.Item}}!” എന്നും കൂവിനോക്കി.'
        place: '“വാ, {{.Item}} കാണാൻ പോകാം!”'
        wordThread: 'തള്ളാനുള്ള വായ്ത്താരി: “{{.Item}}!”'

      - altText: 'പുൽമേട്ടിലൂടെ മത്തങ്ങ ഉരുളുന്നു. {{.Child}} പിന്നാലെ ഓടുന്നു. {{.Companion}} അമ്പരക്കുന്നു.'
        2-3: 'ആഞ്ഞു തള്ളി. മത്തങ്ങ തെന്നി! ഗുഡുഗുഡു ഗുഡുഗുഡു!'
        4-5: 'രണ്ടാളും ആഞ്ഞു തള്ളി. മത്തങ്ങ വശത്തേക്കു തെന്നി! ഗുഡുഗുഡു, ഗുഡുഗുഡു, കുന്നിറങ്ങി ഒറ്റപ്പോക്ക്!'
        6-8: 'രണ്ടാളും ആഞ്ഞു തള്ളി. നനഞ്ഞ സോപ്പുപോലെ മത്തങ്ങ വശത്തേക്ക് ഒറ്റത്തെന്നൽ! ഗുഡുഗുഡു, ഗുഡുഗുഡു, കുന്നിറങ്ങി ഒറ്റപ്പോക്ക്!'
        place: 'ഇനി {{.Item}} വരെ ഉരുളുമോ?'
        wordThread: '“നിൽക്ക്, {{.Item}}!” അതു നിന്നില്ല.'

      - altText: 'കുളക്കരയിൽ മത്തങ്ങയ്ക്കരികിൽ {{.Child}} തളർന്നിരിക്കുന്നു. {{.Companion}} കൂടെയുണ്ട്. {{.Helper}} നോക്കുന്നു.'
        2-3: '“എങ്ങോട്ടാ?” {{.Helper}} ചോദിച്ചു. “ഇങ്ങോട്ട്!” “അങ്ങോട്ട്!”'
        4-5: '{{.Helper}} ചോദിച്ചു: “എങ്ങോട്ടാ തള്ളിയത്?” “ഇങ്ങോട്ട്!” “അങ്ങോട്ട്!” {{.Child}} തല ചൊറിഞ്ഞു: “ഓ, അതാണു കാര്യം!”'
        6-8: '{{.Helper}} ചോദിച്ചു: “എങ്ങോട്ടാ തള്ളിയത്?” “വലത്തോട്ട്!” “ഇടത്തോട്ട്!” {{.Child}} ഒന്നു ചമ്മി: “അപ്പോൾ നമ്മൾ തമ്മിലാണോ തള്ളിയത്?”'
        wordThread: '“തല കറങ്ങിയോ, {{.Item}}?”'

      - altText: '{{.Child}} മത്തങ്ങ തള്ളുന്നു. അതേ വശത്തു നിന്ന് {{.Companion}} കൂടെ തള്ളുന്നു.'
        2-3: 'രണ്ടാളും ഒരേ വശത്ത്. ഏലേലോ ഐലസാ! നീങ്ങി!'
        4-5: '{{.Child}} വിളിച്ചു: “എന്റെ വശത്തു വാ! ഏലേലോ…” “ഐലസാ!” ഗുഡുഗുഡു, മത്തങ്ങ കുന്നു കയറി.'
        6-8: '{{.Child}} വിളിച്ചു: “എന്റെ വശത്തു വാ. ഏലേലോ എന്റെ വക, ഐലസാ നിന്റെ വക!” ഏലേലോ ഐലസാ! ഗുഡുഗുഡു, മത്തങ്ങ കുന്നു മുഴുവൻ കയറി.'
        person: '“വഴി മാറിക്കോ!” {{.Item}} വിളിച്ചുകൂവി.'
        word: 'ഓരോ ഉരുളലിനും പാടി: “{{.Item}}!”'
        place: '“ഇനി {{.Item}} വരെ വേണമെങ്കിലും ഉരുട്ടാം!”'
        wordThread: 'ഇത്തവണ ഒരേ സ്വരത്തിൽ: “{{.Item}}!”'

      - altText: 'സന്ധ്യക്ക് മത്തങ്ങയുടെ ഒരു വശത്ത് {{.Child}} ഇരിക്കുന്നു. മറുവശത്ത് {{.Companion}} ഉറങ്ങുന്നു.'
        2-3: 'ഒരാൾ ഇപ്പുറം, ഒരാൾ അപ്പുറം. ഇനി ഉരുളണ്ട!'
        4-5: 'ഇപ്പുറത്ത് {{.Child}} ഇരുന്നു. അപ്പുറത്ത് {{.Companion}} കിടന്നു. ഇനി മത്തങ്ങ എങ്ങോട്ടു പോകാൻ!'
        6-8: 'ഇനിയും ഉരുണ്ടുപോയാലോ? ഇപ്പുറത്ത് {{.Child}} ഇരുന്നു. അപ്പുറത്ത് {{.Companion}} കിടന്നു. മത്തങ്ങ അനങ്ങാതെ നോക്കാൻ രാവിലെ പഠിച്ചതല്ലേ!'
        wordThread: '“നിൽക്ക്, {{.Item}}!” ഇത്തവണ നിന്നു.'

  fr:
    title: '{{.Child}} et la citrouille en vadrouille'
    wordTitle: '{{.Child}} et la citrouille « {{.Item}} »'
    closingQuestion: 'Qu’est-ce qui est trop lourd pour toi ? Et si on le poussait ensemble ?'
    settingPhrases:
      garden: 'Dans le jardin'
      schoolyard: 'À la fête de l’école'
      station: 'Sur le quai'
      farm: 'À la ferme'
      market: 'Au marché'
      forest: 'Dans la forêt'
      playground: 'Au square'
      mountain: 'À la montagne'
    pages:
      - altText: '{{.Setting}}, {{.Child}} et un petit {{.Companion}} entourent une énorme citrouille.'
        2-3: 'Quelle citrouille ! {{.Child}} et le petit {{.Companion}} veulent la pousser.'
        4-5: '{{.Setting}} trône une énorme citrouille. « Je m’en occupe ! » dit {{.Child}}. « Non, moi ! » dit le petit {{.Companion}}.'
        6-8: '{{.Setting}}, une citrouille bloque le passage. « Je m’en occupe ! » dit {{.Child}}. « Non, moi ! » dit le petit {{.Companion}}.'
        person: '« Miam ! » dit {{.Item}}.'
        word: 'Son nom : « {{.Item}} ».'
        wordThread: 'On l’appelle « {{.Item}} ».'

      - altText: '{{.Child}} pousse la citrouille d’un côté, le petit {{.Companion}} pousse de l’autre.'
        2-3: 'On pousse par-ci, on pousse par-là. Elle ne bouge pas.'
        4-5: '« OH ! » fait {{.Child}} par-ci. « HISSE ! » fait le petit {{.Companion}} par-là. Et la citrouille ne bouge pas.'
        6-8: '« OH ! » fait {{.Child}} par-ci. « HISSE ! » fait le petit {{.Companion}} par-là. Curieux : la citrouille pousse aussi !'
        word: 'On grogne : « {{.Item}} ! » Rien à faire.'
        place: '« Allez, roule vers {{.Item}} ! »'
        wordThread: 'À tour de rôle, on crie « {{.Item}} ».'

      - altText: 'La citrouille dévale le pré. {{.Child}} et le petit {{.Companion}} la poursuivent.'
        2-3: 'Plus fort ! Zioup ! Roule, boule… Reviens !'
        4-5: 'Plus fort ! Zioup ! La citrouille file sur le côté. Roule, boule, roule, boule, jusqu’en bas de la colline.'
        6-8: 'Chacun pousse plus fort. Zioup ! La citrouille file comme une savonnette. Roule, boule, jusqu’en bas de la colline.'
        place: 'La voilà partie pour {{.Item}} !'
        wordThread: 'Le mot pour freiner : « {{.Item}} ! » Raté.'

      - altText: 'Près de la mare, {{.Child}} et le petit {{.Companion}} soufflent à côté de la citrouille. Derrière, {{.Helper}} les regarde.'
        2-3: '« Par où ? » dit {{.Helper}}. « Par-ci ! » « Par-là ! » Oups.'
        4-5: '« Vous poussiez par où ? » demande {{.Helper}}. « Par-ci. » « Par-là. » {{.Child}} réfléchit. « Aaah… »'
        6-8: '« Vous poussiez par où ? » demande {{.Helper}}. « À droite », ronchonne {{.Child}}. « À gauche », dit le petit {{.Companion}}. Silence. « Alors, je te poussais, TOI ? »'
        wordThread: '« Pardon, {{.Item}} ! »'

      - altText: '{{.Child}} et le petit {{.Companion}} poussent la citrouille du même côté.'
        2-3: 'Du même côté ! Oh, hisse ! Et ça glisse !'
        4-5: '« Viens de mon côté ! dit {{.Child}}. Oh, hisse, et ça glisse ! » Roule, boule, la citrouille remonte.'
        6-8: '« Viens de mon côté, dit {{.Child}}. Mon oh avec ton hisse ! » OH, HISSE ! Roule, boule, la citrouille remonte la colline.'
        person: '« Convoi spécial ! » annonce {{.Item}}.'
        word: 'À chaque tour, on chante « {{.Item}} ».'
        place: 'On passe même par {{.Item}} !'
        wordThread: 'D’une seule voix : « {{.Item}} ! »'

      - altText: 'Le soir, {{.Child}} et le petit {{.Companion}} se reposent de chaque côté de la citrouille.'
        2-3: 'Un par-ci, un par-là. Citrouille, ne bouge pas !'
        4-5: '{{.Child}} s’affale par-ci. Le petit {{.Companion}} s’affale par-là. Et voilà comment on gare une citrouille.'
        6-8: 'Et si elle repartait ? {{.Child}} s’affale par-ci, le petit {{.Companion}} par-là. Pour l’empêcher de bouger, ils se sont entraînés toute la matinée.'
        wordThread: 'Le mot « {{.Item}} » l’arrête enfin.'
