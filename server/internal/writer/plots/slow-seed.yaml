id: slow-seed
moral: patience
themes: [animals, school, family, trains, dragons, familiar_words]
topics: [gardening]
companions: [dragon, engine, puppy, kitten, elephant, monkey, calf, dinosaur, robot, rabbit, bear, lion, duckling]
helperCreatures: [rabbit, bear]
settings: [garden, schoolyard, station, meadow, farm, forest, pond, playground]
fixedWeather: true

scenes:
  - sky: morning
    shot: medium
    figures:
      - {role: child, pose: kneel, expression: happy}
      - {prop: flowerpot-seed}
      - {role: companion, mood: calm, facing: left}
  - sky: afternoon
    shot: wide
    person: {pose: wave, expression: laugh, mood: happy}
    figures:
      - {role: child, pose: reach-up, expression: determined}
      - {prop: flowerpot-seed}
      - {role: companion, mood: happy, facing: left}
  - sky: overcast
    shot: medium
    figures:
      - {role: companion, mood: surprised}
      - {prop: flowerpot-seed}
      - {role: child, pose: offer, expression: cross, heldProp: bucket, facing: left}
  - sky: sunset
    shot: close
    helper: {pose: sit, expression: smile, mood: calm}
    figures:
      - {prop: flowerpot-seed}
      - {role: child, pose: hold, expression: thoughtful, heldProp: spoon, facing: left}
  - sky: morning
    shot: medium
    person: {pose: stand, expression: wonder, mood: surprised}
    figures:
      - {role: child, pose: offer, expression: wonder, heldProp: watering-can}
      - {prop: flowerpot-sprout}
      - {role: companion, mood: surprised, facing: left}
  - sky: sunset
    shot: close
    figures:
      - {role: child, pose: sit, expression: laugh}
      - {prop: flowerpot-bloom}
      - {role: companion, mood: happy, facing: left}

languages:
  en:
    title: '{{.Child}} and the Pot of Mud'
    wordTitle: '{{.Child}} and a Seed Called “{{.Item}}”'
    closingQuestion: 'What can you do now that you were too little to do before?'
    settingPhrases:
      garden: 'In the garden'
      schoolyard: 'By the school gate'
      station: 'On the station platform'
      meadow: 'At the edge of the meadow'
      farm: 'Beside the barn'
      forest: 'In the forest'
      pond: 'By the pond'
      playground: 'At the park'
    pages:
      - altText: '{{.Setting}}, {{.Child}} plants a seed in a pot while a little {{.Companion}} watches.'
        2-3: '{{.Child}} planted a seed. Pat, pat. Anything? Just mud.'
        4-5: '{{.Setting}}, {{.Child}} planted a seed. “Anything?” The little {{.Companion}} looked. “Just mud.”'
        6-8: '{{.Child}} planted a seed, pat, pat, and hoped for a flower by lunchtime. “Anything?” The little {{.Companion}} peered in. “Just mud.”'
        word: 'Its label said “{{.Item}}”.'
        place: 'The seed came from {{.Item}}.'
        wordThread: 'The seed’s name was “{{.Item}}”.'

      - altText: '{{.Child}} stretches up tall beside the pot, and the little {{.Companion}} joins in.'
        2-3: '“Like this, seed! Up, UP!” Anything? Just mud.'
        4-5: '“Watch, seed. Like this!” {{.Child}} curled up small and stre-e-etched. “Anything?” “Just mud.”'
        6-8: 'Perhaps it didn’t know how. “Like this, seed!” {{.Child}} curled up and stre-e-etched, eleven times. “Anything?” “Just mud.”'
        person: 'Even {{.Item}} pretended to be a tulip.'
        word: 'They cheered it on: “{{.Item}}!”'
        place: '“Grow, and you’ll see {{.Item}}!”'
        wordThread: 'They tried a growing cheer: “{{.Item}}!”'

      - altText: '{{.Child}} frowns at the pot, holding an empty bucket. The little {{.Companion}} is startled.'
        2-3: 'A big drink! Glug, glug, SLOP. Wet mud.'
        4-5: '“You need a drink!” A whole bucket. Glug, glug, SLOP! “Anything?” “Yes!” said the {{.Companion}}. “Wetter mud.”'
        6-8: 'More water, more flower! {{.Child}} tipped in a whole bucket. Glug, glug, SLOP! “Anything?” “Yes!” cried the {{.Companion}}. “Wetter mud!”'
        wordThread: 'They called, “{{.Item}}?” No answer.'

      - altText: '{{.Child}} holds a spoon over the pot and thinks, while {{.Helper}} sits nearby.'
        2-3: '“Seeds grow their toes first,” said {{.Helper}}. Wiggle, wiggle.'
        4-5: '{{.Child}} fetched a digging spoon. “Seeds grow their toes first,” said {{.Helper}}. “Down where nobody sees.”'
        6-8: 'Fed up, {{.Child}} fetched a digging spoon. “Seeds grow toes first,” said {{.Helper}}. “Down in the dark.” Toes? A spoon might hurt those.'
        wordThread: '“Take your time, {{.Item}}.”'

      - altText: '{{.Child}} waters a small green sprout. The little {{.Companion}} stares.'
        2-3: 'One sip a day. Plip… plip… Anything? A LEAF!'
        4-5: 'So {{.Child}} gave one sip a day. Monday, plip. Tuesday, plip. Lots more plips. “Just m… a LEAF!”'
        6-8: 'No spoon, then. {{.Child}} gave one sip a day. Plip. Twelve days of plip. “Anything?” “Just m…” said the {{.Companion}}. “A LEAF!”'
        person: '“I saw it wave!” gasped {{.Item}}.'
        word: 'They whispered “{{.Item}}” to it.'
        wordThread: 'A very gentle cheer: “{{.Item}}!”'

      - altText: '{{.Child}} sits laughing beside a tall pink flower with the little {{.Companion}}.'
        2-3: 'A flower! And look: {{.Child}}’s toes grew too.'
        4-5: 'At last, a flower! But why were {{.Child}}’s shoes so tight? “Toes first,” said the little {{.Companion}}.'
        6-8: 'Weeks later, a pink flower nodded over the mud. “Funny,” said {{.Child}}. “My shoes feel tight.” The {{.Companion}} nodded too. “Toes first.”'
        place: 'Off they hopped to {{.Item}}.'
        wordThread: 'They called, “{{.Item}}?” The flower bowed.'

  hi:
    title: '{{.Child}} का मिट्टी वाला गमला'
    wordTitle: '{{.Child}} और “{{.Item}}” नाम का बीज'
    closingQuestion: 'ऐसा कौन-सा काम है जो पहले तुमसे नहीं होता था, पर अब हो जाता है?'
    settingPhrases:
      garden: 'बगीचे में'
      schoolyard: 'स्कूल के फाटक के पास'
      station: 'स्टेशन पर'
      meadow: 'मैदान के किनारे'
      farm: 'खेत के पास'
      forest: 'जंगल में'
      pond: 'तालाब किनारे'
      playground: 'पार्क में'
    pages:
      - altText: '{{.Setting}} {{.Child}} ने गमले में बीज बोया है। नन्हा {{.Companion}} देख रहा है।'
        2-3: '{{.Child}} ने बीज बोया। कुछ दिखा? बस मिट्टी!'
        4-5: '{{.Setting}} {{.Child}} ने बीज बोया। थप, थप! “कुछ दिखा?” नन्हे {{.Companion.Oblique}} ने झाँका, “बस मिट्टी।”'
        6-8: '{{.Child}} ने बीज बोया। सोचा, दोपहर तक फूल आ जाएगा! “कुछ दिखा?” नन्हे {{.Companion.Oblique}} ने गमले में झाँका, “बस मिट्टी।”'
        word: 'गमले पर नाम लिखा: “{{.Item}}”।'
        place: '“फूल के साथ {{.Item}} देखने जाएँगे!”'
        wordThread: 'बीज का नाम रखा “{{.Item}}”।'

      - altText: 'गमले के पास {{.Child}} ने हाथ ऊपर तान रखा है। नन्हा {{.Companion}} भी उचक रहा है।'
        2-3: '“ऐसे उगो, ऊपर, ऊपर!” कुछ दिखा? बस मिट्टी!'
        4-5: '“देखो बीज, ऐसे उगते हैं!” {{.Child}} {{selectForm .Child "पंजों पर तन गई" "पंजों पर तन गया" "ने उचककर दिखाया"}}। “कुछ दिखा?” “बस मिट्टी।”'
        6-8: 'शायद बीज को उगना आता ही न हो! “देखो, ऐसे!” {{.Child}} ने ग्यारह बार उचक-उचककर दिखाया। “अब कुछ दिखा?” “बस मिट्टी।”'
        person: '{{.Item}} ने भी पौधा बनकर दिखाया।'
        word: 'दोनों ने नारा लगाया: “{{.Item}}!”'
        place: '“उगोगे, तभी तो {{.Item}} देखोगे!”'
        wordThread: 'दोनों ने नारा लगाया: “{{.Item}}!”'

      - altText: '{{.Child}} के हाथ में खाली बाल्टी है और मुँह फूला है। नन्हा {{.Companion}} चौंक गया है।'
        2-3: 'बाल्टी भर पानी! गड़-गड़, छप! अब? गीली मिट्टी।'
        4-5: '“प्यास लगी होगी!” पूरी बाल्टी, गड़-गड़, छप! “कुछ दिखा?” {{.Companion}} बोला, “हाँ! गीली मिट्टी।”'
        6-8: 'जितना पानी, उतना फूल! {{.Child}} ने पूरी बाल्टी उँडेल दी। गड़-गड़, छप! “कुछ दिखा?” {{.Companion}} उछला, “हाँ, हाँ! गीली मिट्टी!”'
        wordThread: 'पुकारा, “{{.Item}}?” जवाब नहीं आया।'

      - altText: 'गमले के पास {{.Child}} ने चम्मच पकड़ रखा है। {{.Helper}} की नज़र भी गमले पर है।'
        2-3: '{{.Helper}} ने कहा, “पहले तो बीज के पैर उगते हैं।”'
        4-5: '{{.Child}} ने खोदने को चम्मच उठाया। {{.Helper}} ने कहा, “पहले बीज के पैर उगते हैं। नीचे, चुपके-चुपके।”'
        6-8: '{{.Child}} ने खीझकर चम्मच उठाया, “खोदकर देखूँ?” {{.Helper}} ने कहा, “पहले बीज के पैर उगते हैं, नीचे-नीचे।” पैर? उन्हें चम्मच लग गया तो?'
        wordThread: '“आराम से उगना, {{.Item}}।”'

      - altText: '{{.Child}} ने नन्हे अंकुर को पानी दिया है। नन्हा {{.Companion}} हैरान है।'
        2-3: 'रोज़ एक घूँट पानी। टुप, टुप। कुछ दिखा? पत्ती!'
        4-5: 'अब {{.Child}} {{selectForm .Child "रोज़ एक घूँट पानी देती" "रोज़ एक घूँट पानी देता" "ने रोज़ एक घूँट पानी दिया"}}। सोम को टुप, मंगल को टुप। “कुछ दिखा?” “बस मि… अरे, पत्ती!”'
        6-8: '{{.Child}} ने चम्मच रख दिया। अब रोज़ बस एक घूँट पानी। टुप, टुप, पूरे बारह दिन! “कुछ दिखा?” {{.Companion}} बोला, “बस मि… अरे, पत्ती!”'
        person: '{{.Item}} ने गिना, “एक नहीं, दो-दो!”'
        word: 'उसके कान में कहा, “{{.Item}}!”'
        wordThread: 'इस बार नारा धीरे से: “{{.Item}}!”'

      - altText: 'गुलाबी फूल के पास {{.Child}} और नन्हा {{.Companion}} हँस रहे हैं।'
        2-3: 'फूल खिला! और देखो, {{.Child}} के पैर भी बढ़ गए!'
        4-5: 'आख़िर फूल खिला! पर {{.Child}} के जूते क्यों कसने लगे? {{.Companion}} हँसा, “पहले पैर उगते हैं!”'
        6-8: 'कई हफ़्ते बाद मिट्टी पर गुलाबी फूल झूमा। {{.Child}} ने कहा, “अरे, मेरे जूते छोटे कैसे हो गए?” {{.Companion}} हँसा, “पहले पैर ही तो उगते हैं!”'
        place: 'अब फूल भी {{.Item}} देखेगा।'
        wordThread: '“{{.Item}}?” फूल ने सिर हिला दिया।'

  ml:
    title: '{{.Child}} നട്ട കുഞ്ഞുവിത്ത്'
    wordTitle: '{{.Child}} നട്ട “{{.Item}}” എന്ന വിത്ത്'
    closingQuestion: 'പണ്ട് പറ്റാതിരുന്ന എന്തൊക്കെയാണ് നിനക്ക് ഇപ്പോൾ ചെയ്യാൻ പറ്റുന്നത്?'
    settingPhrases:
      garden: 'വീട്ടുമുറ്റത്ത്'
      schoolyard: 'സ്കൂൾമുറ്റത്ത്'
      station: 'സ്റ്റേഷനിൽ'
      meadow: 'പുൽമേട്ടിൽ'
      farm: 'തൊഴുത്തിനരികിൽ'
      forest: 'കാട്ടിൽ'
      pond: 'കുളക്കരയിൽ'
      playground: 'പാർക്കിൽ'
    pages:
      - altText: '{{.Setting}} {{.Child}} ചട്ടിയിൽ വിത്തു നടുന്നു. {{.Companion}} നോക്കിനിൽക്കുന്നു.'
        2-3: '{{.Child}} വിത്തു നട്ടു. വല്ലതും കണ്ടോ? മണ്ണു മാത്രം!'
        4-5: '{{.Setting}} {{.Child}} ഒരു വിത്തു നട്ടു. “വല്ലതും കണ്ടോ?” {{.Companion}} എത്തിനോക്കി: “മണ്ണു മാത്രം.”'
        6-8: '{{.Child}} ഒരു വിത്തു നട്ടു. ഉച്ചയ്ക്കു മുമ്പ് പൂ വിരിയണം! “വല്ലതും കണ്ടോ?” {{.Companion}} എത്തിനോക്കി: “മണ്ണു മാത്രം.”'
        word: 'വിത്തിനു പേരുമിട്ടു: “{{.Item}}”.'
        place: '{{.Item}} വരെ മണക്കുന്ന പൂ വേണം!'
        wordThread: 'വിത്തിനു പേരിട്ടു: “{{.Item}}”.'

      - altText: 'ചട്ടിക്കരികിൽ {{.Child}} കൈ ഉയർത്തി നിവരുന്നു. {{.Companion}} ഒപ്പം കൂടുന്നു.'
        2-3: '“വിത്തേ, ഇങ്ങനെ പൊങ്ങ്!” കണ്ടോ? മണ്ണു മാത്രം!'
        4-5: '“വിത്തേ, ഇങ്ങനെയാ വളരുക!” {{.Child}} കുനിഞ്ഞു, നിവർന്നു. “വല്ലതും കണ്ടോ?” “മണ്ണു മാത്രം.”'
        6-8: 'വിത്തിനു വളരാൻ അറിയില്ലായിരിക്കും! “ദാ, ഇങ്ങനെ!” {{.Child}} പതിനൊന്നു വട്ടം കുനിഞ്ഞു നിവർന്നു. “വല്ലതും കണ്ടോ?” “മണ്ണു മാത്രം.”'
        person: '{{.Item}} തെങ്ങായി നിന്നുകാണിച്ചു.'
        word: 'രണ്ടാളും ആർത്തുവിളിച്ചു: “{{.Item}}!”'
        place: '“പൊങ്ങിവന്നാൽ {{.Item}} കാണാം!”'
        wordThread: 'രണ്ടാളും ആർപ്പുവിളിച്ചു: “{{.Item}}!”'

      - altText: 'ഒഴിഞ്ഞ ബക്കറ്റുമായി {{.Child}} മുഖം വീർപ്പിക്കുന്നു. {{.Companion}} ഞെട്ടുന്നു.'
        2-3: 'ഒരു ബക്കറ്റ് വെള്ളം! ഗുളുഗുളു! ചെളി മാത്രം.'
        4-5: '“ദാഹിച്ചിട്ടാവും!” ഒരു ബക്കറ്റ് വെള്ളം, ഗുളുഗുളു! “വല്ലതും കണ്ടോ?” {{.Companion}} പറഞ്ഞു: “കണ്ടു! ചെളി!”'
        6-8: 'വെള്ളം കൂടിയാൽ വേഗം വളരില്ലേ? {{.Child}} ബക്കറ്റോടെ കമഴ്ത്തി. ഗുളുഗുളു! “വല്ലതും കണ്ടോ?” {{.Companion}} പറഞ്ഞു: “കണ്ടു, കണ്ടു! ചെളി!”'
        wordThread: '“{{.Item}}?” വിളിച്ചിട്ടും മറുപടിയില്ല.'

      - altText: 'ചട്ടിക്കരികിൽ സ്പൂണുമായി {{.Child}} ആലോചിക്കുന്നു. {{.Helper}} അടുത്തിരിക്കുന്നു.'
        2-3: '{{.Helper}} പറഞ്ഞു: “വിത്തിന് ആദ്യം കാലാ വളരുക.”'
        4-5: 'മാന്തിനോക്കാൻ {{.Child}} സ്പൂണെടുത്തു. {{.Helper}} പറഞ്ഞു: “വിത്തിന് ആദ്യം കാലാ വളരുക. അടിയിൽ, ആരും കാണാതെ.”'
        6-8: 'മടുത്തു! മാന്തിനോക്കാൻ {{.Child}} സ്പൂണെടുത്തു. {{.Helper}} പറഞ്ഞു: “വിത്തിന് ആദ്യം കാലാ വളരുക, മണ്ണിനടിയിൽ.” കാലോ? സ്പൂൺ കൊണ്ടാൽ നോവില്ലേ?'
        wordThread: '“പതുക്കെ മതി, {{.Item}}.”'

      - altText: '{{.Child}} കുഞ്ഞുതൈ നനയ്ക്കുന്നു. {{.Companion}} അതിശയിച്ചു നോക്കുന്നു.'
        2-3: 'എന്നും ഇത്തിരി വെള്ളം. വല്ലതും കണ്ടോ? ഒരില!'
        4-5: '{{.Child}} എന്നും ഇത്തിരി നനച്ചു. തിങ്കൾ, ചൊവ്വ, ബുധൻ… “വല്ലതും കണ്ടോ?” “മണ്ണു മാ… അല്ല, ഒരില!”'
        6-8: '{{.Child}} സ്പൂൺ മാറ്റിവെച്ചു. എന്നും ഇത്തിരി നനച്ചു. പന്ത്രണ്ടു ദിവസം! “വല്ലതും കണ്ടോ?” “മണ്ണു മാ… അല്ല, ഒരില!”'
        person: '{{.Item}} എണ്ണി: “ഒന്നല്ല, രണ്ട്!”'
        word: 'ഇലയുടെ കാതിൽ പറഞ്ഞു: “{{.Item}}!”'
        wordThread: 'ഇത്തവണ പതുക്കെ വിളിച്ചു: “{{.Item}}!”'

      - altText: 'വിരിഞ്ഞ പൂവിനരികിൽ {{.Child}} ചിരിച്ചുകൊണ്ട് ഇരിക്കുന്നു. {{.Companion}} കൂടെയുണ്ട്.'
        2-3: 'പൂ വിരിഞ്ഞു! {{.Child}} നോക്കി: “എന്റെ കാലും വളർന്നു!”'
        4-5: 'ഒടുവിൽ പൂ വിരിഞ്ഞു! {{.Child}} പറഞ്ഞു: “എന്റെ ഷൂസ് ഇറുകുന്നല്ലോ!” {{.Companion}} ചിരിച്ചു: “ആദ്യം കാലാ വളരുക!”'
        6-8: 'ആഴ്ചകൾ കഴിഞ്ഞു. ഒരു പൂവ് തലയാട്ടി. {{.Child}} പറഞ്ഞു: “എന്റെ ഷൂസ് ഇറുകുന്നല്ലോ!” {{.Companion}} ചിരിച്ചു: “ആദ്യം കാലാ വളരുക!”'
        place: 'പൂമണം {{.Item}} വരെ എത്തി.'
        wordThread: '“{{.Item}}?” പൂവ് വിളികേട്ടു!'

  fr:
    title: '{{.Child}} et le pot de gadoue'
    wordTitle: '{{.Child}} et la graine « {{.Item}} »'
    closingQuestion: 'Et toi, que sais-tu faire aujourd’hui que tu ne savais pas faire avant ?'
    settingPhrases:
      garden: 'Dans le jardin'
      schoolyard: 'Devant l’école'
      station: 'Sur le quai de la gare'
      meadow: 'Au bord du pré'
      farm: 'Près de la grange'
      forest: 'Dans la forêt'
      pond: 'Près de la mare'
      playground: 'Au square'
    pages:
      - altText: '{{.Setting}}, {{.Child}} sème une graine dans un pot. Un petit {{.Companion}} regarde.'
        2-3: '{{.Child}} sème une graine. Alors ? Que de la terre.'
        4-5: '{{.Setting}}, {{.Child}} sème une graine. Tap, tap. « Alors ? » Le petit {{.Companion}} regarde. « Que de la terre. »'
        6-8: '{{.Child}} sème une graine. Il lui faut une fleur pour midi ! « Alors ? » Le petit {{.Companion}} se penche. « Que de la terre. »'
        word: 'Sur l’étiquette : « {{.Item}} ».'
        place: '« Ma fleur verra {{.Item}} ! »'
        wordThread: 'La graine s’appelle « {{.Item}} ».'

      - altText: '{{.Child}} s’étire vers le ciel près du pot. Le petit {{.Companion}} l’imite.'
        2-3: '« Pousse, comme ça ! » Alors ? Que de la terre.'
        4-5: '« Regarde, la graine. Comme ça ! » {{.Child}} s’accroupit, puis s’étiiire. « Alors ? » « Que de la terre. »'
        6-8: 'Elle ne sait peut-être pas faire. « Regarde ! » {{.Child}} s’accroupit et s’étiiire, onze fois. « Alors ? » « Que de la terre. »'
        person: 'Même {{.Item}} fait la tulipe.'
        word: 'On l’encourage : « {{.Item}} ! »'
        place: '« Pousse, tu verras {{.Item}} ! »'
        wordThread: 'On crie pour l’aider : « {{.Item}} ! »'

      - altText: 'Un seau vide à la main, {{.Child}} boude devant le pot. Le petit {{.Companion}} sursaute.'
        2-3: 'Un seau d’eau ! Glou, glou. Alors ? De la gadoue.'
        4-5: '« Tu as soif ? » Un seau entier. Glou, glou, floc ! « Alors ? » « Du nouveau ! dit le petit {{.Companion}}. De la gadoue. »'
        6-8: 'Plus on arrose, plus ça pousse ! {{.Child}} vide un seau entier. Glou, glou, floc ! « Alors ? » « Du nouveau ! crie le petit {{.Companion}}. De la gadoue ! »'
        wordThread: 'On appelle : « {{.Item}} ? » Rien.'

      - altText: 'Une cuillère à la main, {{.Child}} hésite devant le pot. À côté, {{.Helper}} sourit.'
        2-3: '« Une graine, ça pousse par les pieds », dit {{.Helper}}.'
        4-5: '{{.Child}} veut creuser à la cuillère. « Une graine, ça pousse d’abord par les pieds, dit {{.Helper}}. En cachette. »'
        6-8: '{{.Child}} en a assez et veut la déterrer. « Une graine, ça pousse d’abord par les pieds », dit {{.Helper}}. Des pieds ? La cuillère leur ferait mal…'
        wordThread: '« Prends ton temps, {{.Item}}. »'

      - altText: '{{.Child}} arrose une petite pousse verte. Le petit {{.Companion}} n’en revient pas.'
        2-3: 'Une gorgée par jour. Alors ? Une FEUILLE !'
        4-5: '{{.Child}} verse une gorgée par jour. Lundi, plic. Mardi, plic. « Alors ? » « Que de la… FEUILLE ! »'
        6-8: '{{.Child}} range la cuillère. Une gorgée par jour, plic, plic, pendant douze jours. « Alors ? » « Que de la… Une FEUILLE ! »'
        person: '« Et même deux ! » compte {{.Item}}.'
        word: 'On lui souffle : « {{.Item}}. »'
        wordThread: 'On crie tout bas : « {{.Item}} ! »'

      - altText: '{{.Child}} rit près d’une grande fleur rose, avec le petit {{.Companion}}.'
        2-3: 'Une fleur ! Et les pieds {{elideWord "de" .Child}} ont poussé aussi.'
        4-5: 'Enfin, une fleur ! Mais pourquoi les chaussures {{elideWord "de" .Child}} serrent-elles ? « Ça pousse par les pieds », dit le petit {{.Companion}}.'
        6-8: 'Enfin, une fleur rose ! « Tiens, dit {{.Child}}, mes chaussures me serrent. » Le petit {{.Companion}} sourit : « Ça pousse par les pieds. »'
        place: 'On trotte vers {{.Item}} !'
        wordThread: '« {{.Item}} ? » La fleur fait oui.'
