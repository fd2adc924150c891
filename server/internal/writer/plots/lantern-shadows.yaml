id: lantern-shadows
moral: courage
themes: [animals, school, family, trains, dragons, familiar_words]
topics: [dark]
fixedWeather: true
companions: [dragon, engine, puppy, kitten, elephant, lion, dinosaur, robot, rabbit, bear, monkey, calf, duckling]
helperCreatures: [bear, rabbit]
settings: [garden, schoolyard, station, forest, meadow, farm, pond, beach, playground, mountain]

scenes:
  - sky: dusk
    shot: wide
    helper: {pose: walk, expression: smile, mood: walking}
    person: {pose: walk, expression: smile, mood: walking}
    figures:
      - {role: companion, mood: walking}
      - {role: child, pose: point, expression: happy, heldProp: lantern-lit}
  - sky: dusk
    shot: wide
    figures:
      - {role: companion, mood: surprised}
      - {role: child, pose: shy, expression: worried}
      - {prop: lantern-lit}
      - {prop: shadow-giant, facing: left}
  - sky: dusk
    shot: medium
    figures:
      - {role: companion, mood: sad}
      - {role: child, pose: sit-slumped, expression: worried}
      - {prop: shadow-giant, facing: left}
  - sky: night
    shot: close
    helper: {pose: sit, expression: smile, mood: calm}
    figures:
      - {role: child, pose: hold, expression: determined, heldProp: lantern-lit}
  - sky: night
    shot: medium
    person: {pose: stand, expression: laugh, mood: happy}
    figures:
      - {role: companion, mood: surprised}
      - {role: child, pose: reach-up, expression: wonder, heldProp: lantern-lit}
      - {prop: ladybird, facing: left}
  - sky: night
    weather: fireflies
    shot: medium
    figures:
      - {role: companion, mood: asleep}
      - {role: child, pose: sit, expression: content}
      - {prop: ladybird, facing: left}
      - {prop: lantern-lit}

languages:
  en:
    title: '{{.Child}} and the Great Big Shadow'
    wordTitle: 'The Shadow That Said “{{.Item}}”'
    closingQuestion: 'What looks different in the dark? Shall we make a great big shadow of our own?'
    settingPhrases:
      garden: 'In the garden'
      schoolyard: 'In the schoolyard'
      station: 'At the station'
      forest: 'Among the trees'
      meadow: 'In the meadow'
      farm: 'On the farm'
      pond: 'By the pond'
      beach: 'On the beach'
      playground: 'At the park'
      mountain: 'On the mountain'
    pages:
      - altText: '{{.Setting}} at dusk, {{.Child}} lights the way for {{.Helper}} and a little {{.Companion}} with a lantern.'
        2-3: '{{.Child}} went to see the stars. Glow, little lantern, glow!'
        4-5: '{{.Child}} and the little {{.Companion}} went out to see the stars. Tip, toe. Glow, little lantern, glow!'
        6-8: '{{.Child}} wanted to see the stars. The trouble with stars is, they only come with the dark. Tip, toe. Glow, little lantern, glow!'
        person: 'Behind them tiptoed {{.Item}}.'
        place: 'Night crept over {{.Item}}.'
        wordThread: 'One word made it shine: “{{.Item}}!”'

      - altText: 'A huge shadow with two feelers looms over the lantern. {{.Child}} and the little {{.Companion}} stare.'
        2-3: 'Ooh! A shadow. A great BIG shadow!'
        4-5: 'They put the lantern down. Scritch, scritch. Up rose a shadow, with two long, wiggly horns!'
        6-8: 'Down went the lantern. Up rose a HUGE shadow, with horns! “I’m not scared,” said the little {{.Companion}}, from behind {{.Child}}.'
        word: 'The shadow whispered, “{{.Item}}.”'
        wordThread: 'The shadow whispered, “{{.Item}}.”'

      - altText: '{{.Child}} and the little {{.Companion}} huddle down. The shadow is still there.'
        2-3: '{{.Child}} shut both eyes. Peek! The shadow was still there.'
        4-5: '{{.Child}} shut both eyes tight. But with eyes shut, the shadow seemed even BIGGER. Peek. Still there!'
        6-8: '{{.Child}} tried not looking. But then the shadow grew ten horns, twenty legs and enormous slippers. Peek. Still there!'
        word: 'Even shouting “{{.Item}}!” didn’t shoo it.'
        place: 'It looked as big as {{.Item}}.'
        wordThread: 'Even shouting “{{.Item}}!” didn’t shoo it.'

      - altText: '{{.Child}} grips the lantern, with {{.Helper}} close by.'
        2-3: '“I’m scared,” said {{.Child}}. “I’m here,” said {{.Helper}}.'
        4-5: '“My knees are wobbly,” whispered {{.Child}}. “Wobbly knees can still walk,” said {{.Helper}}. “I’m right here.”'
        6-8: '“I’m scared,” whispered {{.Child}}. “We can go home,” said {{.Helper}}, “or we can look.” Knees wobbling, {{.Child}} picked up the lantern.'
        wordThread: 'One brave “{{.Item}}!” and the light grew.'

      - altText: '{{.Child}} lifts the lantern high and finds a tiny ladybird. The little {{.Companion}} gapes.'
        2-3: '{{.Child}} looked. Glow, little lantern, glow! Just a teeny ladybird!'
        4-5: 'Tip, toe. {{.Child}} lifted the light. “Glow, little lantern, GLOW!” The shadow shrank, and there sat… a ladybird!'
        6-8: 'Tip, toe. “Glow, little lantern, GLOW!” {{.Child}} held it high. The shadow shrank to… a ladybird! “It’s so dark,” it squeaked.'
        person: '“So small!” laughed {{.Item}}.'
        wordThread: 'So “{{.Item}}” had only meant hello!'

      - altText: 'Under the stars, {{.Child}} sits with the ladybird and the lantern. The little {{.Companion}} sleeps.'
        2-3: '“Sit with me, ladybird.” Glow, little stars, glow.'
        4-5: '“Sit by me,” {{.Child}} told the ladybird. “Look, the sky has lanterns too.” Glow, little stars, glow.'
        6-8: '“Wobbly knees?” asked {{.Child}}. “All six,” said the ladybird. “Sit by me. The sky has lanterns too.” Glow, little stars, glow.'
        word: 'They named one star “{{.Item}}”.'
        place: 'One twinkled right over {{.Item}}.'
        wordThread: 'No more shouting. Just a soft “{{.Item}}”.'

  hi:
    title: '{{.Child}} और बड़ी-सी परछाईं'
    wordTitle: 'परछाईं बोली, “{{.Item}}”'
    closingQuestion: 'अँधेरे में कौन-सी चीज़ कुछ और ही लगती है? चलो, हम भी एक बड़ी-सी परछाईं बनाएँ?'
    settingPhrases:
      garden: 'बगीचे में'
      schoolyard: 'स्कूल के आँगन में'
      station: 'स्टेशन पर'
      forest: 'पेड़ों के बीच'
      meadow: 'हरे मैदान में'
      farm: 'खेत के पास'
      pond: 'तालाब किनारे'
      beach: 'समुद्र किनारे'
      playground: 'पार्क में'
      mountain: 'पहाड़ पर'
    pages:
      - altText: 'साँझ है। {{.Setting}} {{.Child}} के हाथ में लालटेन है। नन्हा {{.Companion}} और {{.Helper}} साथ हैं।'
        2-3: '{{.Child}} को तारे देखने थे। जगमग कर, लालटेन!'
        4-5: '{{.Child}} और नन्हा {{.Companion}} तारे देखने निकले। दबे पाँव, दबे पाँव। जगमग कर, मेरी लालटेन!'
        6-8: '{{.Child}} को तारे देखने थे। पर मुश्किल यह है कि तारे अँधेरे को साथ लाते हैं। दबे पाँव, दबे पाँव। जगमग कर, मेरी लालटेन!'
        person: '{{.Item}} ने भी साथ दिया।'
        place: '{{.Item}} हो या सड़क, सब अँधेरे में थे।'
        wordThread: 'रोशनी का मंतर था “{{.Item}}”।'

      - altText: 'लालटेन के पास दो सींगों वाली बहुत बड़ी परछाईं है। {{.Child}} और नन्हा {{.Companion}} सहमे हुए हैं।'
        2-3: 'बाप रे! परछाईं! इत्ती बड़ी परछाईं!'
        4-5: 'लालटेन नीचे रखी ही थी कि सर्र, सर्र! एक बड़ी-सी परछाईं उठी। उसके दो सींग हिल रहे थे!'
        6-8: 'लालटेन रखते ही सींगों वाली बड़ी-सी परछाईं उठी! “मैं नहीं डरता,” नन्हा {{.Companion}} बोला, {{.Child}} के पीछे छुपकर।'
        word: 'वह फुसफुसाई, “{{.Item}}…”'
        wordThread: 'वह फुसफुसाई, “{{.Item}}…”'

      - altText: '{{.Child}} और नन्हा {{.Companion}} दुबके हुए हैं। परछाईं वहीं खड़ी है।'
        2-3: '{{.Child}} ने आँखें मींचीं, फिर खोलीं। परछाईं वहीं की वहीं!'
        4-5: '{{.Child}} ने आँखें मींच लीं। पर बंद आँखों में परछाईं और बड़ी लगी। झाँका, तो वहीं की वहीं!'
        6-8: '{{.Child}} ने आँखें मींच लीं। अब तो परछाईं के दस सींग, बीस पैर और बीसों में चप्पलें दिखने लगीं! झाँका, तो वहीं की वहीं।'
        word: '“हुश! {{.Item}}!” वह हिली तक नहीं।'
        place: 'इतनी बड़ी कि {{.Item}} भी ढक जाए!'
        wordThread: '“हुश! {{.Item}}!” वह हिली तक नहीं।'

      - altText: '{{.Child}} ने लालटेन कसकर पकड़ी है। {{.Helper}} का साथ है।'
        2-3: '{{.Child}} ने कहा, “डर लग रहा है।” {{.Helper}} ने कहा, “मैं हूँ न।”'
        4-5: '{{.Child}} ने कहा, “मेरे घुटने काँप रहे हैं।” {{.Helper}} ने कहा, “काँपते घुटने भी चल लेते हैं। मैं हूँ न।”'
        6-8: '“मुझे डर लग रहा है।” सुनकर {{.Helper}} ने पूछा, “घर चलें, या पास जाकर देखें?” घुटने काँप रहे थे, फिर भी {{.Child}} ने लालटेन उठा ली।'
        wordThread: 'फिर “{{.Item}}” कहते ही रोशनी बढ़ गई।'

      - altText: '{{.Child}} ने लालटेन ऊँची उठाई है। सामने नन्ही सोनपंखी है। नन्हा {{.Companion}} हैरान है।'
        2-3: 'जगमग कर, लालटेन! अरे, यह तो नन्हा-सा कीड़ा है, सोनपंखी!'
        4-5: '{{.Child}} ने हाथ ऊँचा किया, “जगमग कर, मेरी लालटेन!” परछाईं सिकुड़ी और निकली… नन्ही-सी सोनपंखी!'
        6-8: '“जगमग कर, मेरी लालटेन!” {{.Child}} ने हाथ ऊँचा किया। परछाईं सिकुड़ी और निकली… सोनपंखी! वह बोली, “कितना अँधेरा है!”'
        person: '{{.Item}} ने हँसकर कहा, “इत्ती-सी!”'
        wordThread: '“{{.Item}}” तो उसकी नमस्ते थी!'

      - altText: 'तारों के नीचे {{.Child}} के पास सोनपंखी और लालटेन हैं। नन्हा {{.Companion}} सो गया है।'
        2-3: '“मेरे पास बैठो, सोनपंखी।” जगमग करो, तारो!'
        4-5: '{{.Child}} ने कहा, “मेरे पास बैठो, सोनपंखी। देखो, आसमान में भी लालटेनें हैं!” जगमग करो, तारो!'
        6-8: '{{.Child}} ने पूछा, “घुटने काँप रहे हैं?” सोनपंखी बोली, “छहों!” “पास आओ। देखो, ऊपर भी लालटेनें हैं।” जगमग करो, तारो!'
        word: 'सबसे छोटे तारे का नाम रखा “{{.Item}}”।'
        place: 'एक तारा {{.Item}} देखकर टिमटिमाया।'
        wordThread: 'अब “हुश” नहीं, बस “{{.Item}}”।'

  ml:
    title: '{{.Child}} കണ്ട വമ്പൻ നിഴൽ'
    wordTitle: '“{{.Item}}” എന്നു പറഞ്ഞ നിഴൽ'
    closingQuestion: 'ഇരുട്ടത്ത് വേറെന്തോ പോലെ തോന്നുന്നത് എന്തൊക്കെയാണ്? നമുക്കും ഒരു വമ്പൻ നിഴലുണ്ടാക്കിയാലോ?'
    settingPhrases:
      garden: 'വീട്ടുമുറ്റത്ത്'
      schoolyard: 'സ്കൂൾമുറ്റത്ത്'
      station: 'സ്റ്റേഷനിൽ'
      forest: 'മരങ്ങൾക്കിടയിൽ'
      meadow: 'പുൽമേട്ടിൽ'
      farm: 'കൃഷിയിടത്തിൽ'
      pond: 'കുളക്കരയിൽ'
      beach: 'കടപ്പുറത്ത്'
      playground: 'പാർക്കിൽ'
      mountain: 'മലമുകളിൽ'
    pages:
      - altText: 'സന്ധ്യയ്ക്ക് {{.Setting}} {{.Child}} റാന്തലുമായി നടക്കുന്നു. {{.Companion}} പിന്നാലെയുണ്ട്. {{.Helper}} കൂടെയുണ്ട്.'
        2-3: '{{.Child}} നക്ഷത്രം കാണാനിറങ്ങി. മിന്ന്, റാന്തലേ, മിന്ന്!'
        4-5: '{{.Child}} നക്ഷത്രം കാണാനിറങ്ങി. {{.Companion}} പിന്നാലെ കൂടി. പമ്മിപ്പമ്മി… മിന്ന്, റാന്തലേ, മിന്ന്!'
        6-8: '{{.Child}} നക്ഷത്രം കാണാനിറങ്ങി. ഒരു കുഴപ്പമേയുള്ളൂ: ഇരുട്ടിന്റെ കൂടെയേ അവ വരൂ! മിന്ന്, റാന്തലേ, മിന്ന്!'
        person: '{{.Item}} പമ്മിപ്പമ്മി കൂടെ വന്നു.'
        place: 'ദൂരെ {{.Item}} ഉറക്കമായി.'
        wordThread: 'വെളിച്ചത്തിന്റെ മന്ത്രം: “{{.Item}}!”'

      - altText: 'റാന്തലിനടുത്ത് രണ്ടു കൊമ്പുള്ള വമ്പൻ നിഴൽ. {{.Child}} പേടിച്ചുനിൽക്കുന്നു. {{.Companion}} പിന്നിലുണ്ട്.'
        2-3: 'അയ്യോ, നിഴൽ! വമ്പനൊരു നിഴൽ!'
        4-5: 'റാന്തൽ താഴെ വെച്ചതും, കിരുകിരാ! അതാ വമ്പനൊരു നിഴൽ. ആടുന്ന രണ്ടു കൊമ്പും!'
        6-8: 'റാന്തൽ താഴെ വെച്ചതും അതാ, കൊമ്പുള്ള വമ്പൻ നിഴൽ! “എനിക്കു പേടിയൊന്നുമില്ല,” പിന്നിലൊളിച്ച് {{.Companion}} പറഞ്ഞു.'
        word: 'നിഴൽ മന്ത്രിച്ചു: “{{.Item}}…”'
        wordThread: 'നിഴൽ മന്ത്രിച്ചു: “{{.Item}}…”'

      - altText: '{{.Child}} ചുരുണ്ടുകൂടിയിരിക്കുന്നു. {{.Companion}} അടുത്തുണ്ട്. നിഴൽ അവിടെത്തന്നെ.'
        2-3: '{{.Child}} കണ്ണടച്ചു. തുറന്നു. നിഴൽ അവിടെത്തന്നെ!'
        4-5: '{{.Child}} കണ്ണിറുക്കിയടച്ചു. അപ്പോൾ നിഴലിന് ഇരട്ടി വലുപ്പം! ഒളികണ്ണിട്ടു നോക്കി. അവിടെത്തന്നെയുണ്ട്!'
        6-8: '{{.Child}} കണ്ണടച്ചു. അപ്പോഴോ, നിഴലിനു പത്തു കൊമ്പ്, ഇരുപതു കാല്, കാലിലെല്ലാം ചെരിപ്പ്! തുറന്നപ്പോൾ അവിടെത്തന്നെ!'
        word: '“ശൂ! {{.Item}}!” അതു പോയില്ല.'
        place: '{{.Item}} മൂടാൻ മാത്രം വലുപ്പം!'
        wordThread: '“ശൂ! {{.Item}}!” അതു പോയില്ല.'

      - altText: '{{.Child}} റാന്തൽ മുറുകെപ്പിടിക്കുന്നു. {{.Helper}} തൊട്ടടുത്തുണ്ട്.'
        2-3: '{{.Child}} പറഞ്ഞു: “പേടിയാകുന്നു.” {{.Helper}} അടുത്തുവന്നു: “ഞാനില്ലേ കൂടെ?”'
        4-5: '{{.Child}} ചിണുങ്ങി: “എന്റെ മുട്ടു വിറയ്ക്കുന്നു.” {{.Helper}} പറഞ്ഞു: “വിറച്ചാലും നടക്കാമല്ലോ. ഞാനില്ലേ കൂടെ?”'
        6-8: '“പേടിയാകുന്നു.” അതു കേട്ട് {{.Helper}} ചോദിച്ചു: “തിരിച്ചുപോകണോ, അതോ ചെന്നു നോക്കണോ?” മുട്ടു വിറച്ചിട്ടും {{.Child}} റാന്തലെടുത്തു.'
        wordThread: 'പിന്നെ “{{.Item}}” എന്നു ചൊല്ലി. വെട്ടം കൂടി!'

      - altText: '{{.Child}} റാന്തൽ ഉയർത്തുന്നു. മുന്നിൽ ഒരു കുഞ്ഞു പുള്ളിവണ്ട്. {{.Companion}} അമ്പരക്കുന്നു.'
        2-3: 'മിന്ന്, റാന്തലേ, മിന്ന്! അയ്യടാ, ഒരു കുഞ്ഞുവണ്ട്!'
        4-5: '{{.Child}} കൈയുയർത്തി: “മിന്ന്, റാന്തലേ, മിന്ന്!” നിഴൽ ചുരുങ്ങിച്ചുരുങ്ങി… ദാ, ഒരു കുഞ്ഞു പുള്ളിവണ്ട്!'
        6-8: '“മിന്ന്, റാന്തലേ!” {{.Child}} കൈയുയർത്തി. നിഴൽ ചുരുങ്ങിച്ചുരുങ്ങി… ഒരു പുള്ളിവണ്ട്! അതു ചിണുങ്ങി: “എന്തൊരിരുട്ട്!”'
        person: '“ഇത്രയേയുള്ളോ!” {{.Item}} ചിരിച്ചു.'
        wordThread: '“{{.Item}}” എന്നത് അതിന്റെ ഹലോ ആയിരുന്നു!'

      - altText: 'നക്ഷത്രങ്ങൾക്കു താഴെ വണ്ടിനും റാന്തലിനുമരികിൽ {{.Child}} ഇരിക്കുന്നു. {{.Companion}} ഉറങ്ങുന്നു.'
        2-3: '“വണ്ടേ, അടുത്തിരിക്ക്.” മിന്ന്, നക്ഷത്രമേ, മിന്ന്!'
        4-5: '{{.Child}} പറഞ്ഞു: “വണ്ടേ, അടുത്തിരിക്ക്. നോക്ക്, മാനത്തുമുണ്ട് റാന്തലുകൾ!” മിന്ന്, നക്ഷത്രമേ, മിന്ന്!'
        6-8: '{{.Child}} ചോദിച്ചു: “വണ്ടേ, മുട്ടു വിറയ്ക്കുന്നോ?” “ആറും!” “വാ, മാനത്തുമുണ്ട് റാന്തലുകൾ.” മിന്ന്, നക്ഷത്രമേ, മിന്ന്!'
        word: 'ഒരു നക്ഷത്രത്തിനു പേരിട്ടു: “{{.Item}}”.'
        place: 'ആ വെട്ടത്തിൽ ദൂരെ {{.Item}} തിളങ്ങി.'
        wordThread: 'ഇനി “ശൂ” വേണ്ട, “{{.Item}}” മതി.'

  fr:
    title: '{{.Child}} et l’ombre géante'
    wordTitle: 'L’ombre qui disait « {{.Item}} »'
    closingQuestion: 'Qu’est-ce qui n’a pas l’air pareil dans le noir ? Et si on faisait une ombre géante, nous aussi ?'
    settingPhrases:
      garden: 'Dans le jardin'
      schoolyard: 'Dans la cour de l’école'
      station: 'À la gare'
      forest: 'Sous les arbres'
      meadow: 'Dans le pré'
      farm: 'À la ferme'
      pond: 'Près de la mare'
      beach: 'Sur la plage'
      playground: 'Au square'
      mountain: 'À la montagne'
    pages:
      - altText: '{{.Setting}}, le soir, {{.Child}} guide {{.Helper}} et un petit {{.Companion}} avec une lanterne allumée.'
        2-3: '{{.Child}} va voir les étoiles. Brille, lanterne, brille !'
        4-5: '{{.Child}} et le petit {{.Companion}} vont voir les étoiles. À pas de souris… Brille, ma lanterne, brille !'
        6-8: '{{.Child}} veut voir les étoiles. L’ennui, c’est qu’elles ne sortent jamais sans le noir. Brille, ma lanterne, brille !'
        person: 'Derrière, {{.Item}} suit sans bruit.'
        place: 'La nuit tombe sur {{.Item}}.'
        wordThread: 'Un mot l’allume : « {{.Item}} ! »'

      - altText: 'Une ombre immense à deux cornes se dresse près de la lanterne, devant {{.Child}} et le petit {{.Companion}}.'
        2-3: 'Oh ! Une ombre. Une ombre GÉANTE !'
        4-5: 'On pose la lanterne. Frrt, frrt… Une ombre géante se lève, avec deux cornes qui gigotent !'
        6-8: 'On pose la lanterne. Une ombre GÉANTE agite ses cornes ! « Même pas peur », dit le petit {{.Companion}}, caché derrière {{.Child}}.'
        word: 'L’ombre chuchote : « {{.Item}}… »'
        wordThread: 'L’ombre chuchote : « {{.Item}}… »'

      - altText: '{{.Child}} et le petit {{.Companion}} se font tout petits. L’ombre est toujours là.'
        2-3: '{{.Child}} ferme les yeux, puis les ouvre… L’ombre est encore là !'
        4-5: '{{.Child}} ferme fort les yeux. Mais dans sa tête, l’ombre grandit encore ! Un coup d’œil… Toujours là !'
        6-8: '{{.Child}} ferme les yeux. C’est pire : l’ombre a dix cornes, vingt pattes et d’énormes pantoufles ! Un coup d’œil… Toujours là.'
        word: 'On crie « {{.Item}} ! » Elle reste.'
        place: 'Elle pourrait couvrir {{.Item}} !'
        wordThread: 'On crie « {{.Item}} ! » Elle reste.'

      - altText: '{{.Child}} tient fermement la lanterne. Tout près, {{.Helper}} veille.'
        2-3: '« J’ai peur », dit {{.Child}}. « Je suis là », dit {{.Helper}}.'
        4-5: '« J’ai les genoux qui tremblent », souffle {{.Child}}. « Ils marchent quand même, dit {{.Helper}}. Je suis là. »'
        6-8: '« J’ai peur… » « On peut rentrer, dit {{.Helper}}. Ou aller voir. » Les genoux en compote, {{.Child}} ramasse la lanterne.'
        wordThread: 'Un « {{.Item}} ! » et la lumière grandit.'

      - altText: '{{.Child}} lève la lanterne et découvre une coccinelle. Le petit {{.Companion}} n’en revient pas.'
        2-3: 'Brille, lanterne, brille ! Oh, une toute petite coccinelle !'
        4-5: '{{.Child}} lève le bras : « Brille, ma lanterne, BRILLE ! » L’ombre rétrécit… C’est une coccinelle !'
        6-8: '« Brille, ma lanterne ! » {{.Child}} la lève bien haut. L’ombre rétrécit… Une coccinelle ! « Il fait si noir », couine-t-elle.'
        person: '« Si petite ! » s’amuse {{.Item}}.'
        wordThread: 'Et « {{.Item}} », c’était son bonjour !'

      - altText: 'Sous les étoiles, {{.Child}} se repose près de la coccinelle et de la lanterne. Le petit {{.Companion}} dort.'
        2-3: '« Viens, coccinelle. » Brillez, les étoiles, brillez !'
        4-5: '« Viens, coccinelle, dit {{.Child}}. Regarde, le ciel aussi a ses lanternes. » Brillez, les étoiles, brillez !'
        6-8: '« Tes genoux tremblent ? » demande {{.Child}}. « Les six ! » « Viens. Le ciel aussi a ses lanternes. » Brillez, les étoiles !'
        word: 'L’une s’appellera « {{.Item}} ».'
        place: 'Elles veillent sur {{.Item}}.'
        wordThread: 'On ne crie plus « {{.Item}} », on le chante.'
