id: fallen-star
moral: kindness
themes: [animals, dragons, familiar_words]
topics: [space]
companions: [dragon, rabbit, puppy, kitten, monkey, dinosaur]
helperCreatures: [bear, elephant]
settings: [meadow, garden, mountain]
fixedWeather: true

scenes:
  - sky: night
    shot: wide
    helper: {pose: stand, expression: thoughtful, mood: calm}
    figures:
      - {role: companion, mood: surprised}
      - {role: child, pose: reach-up, expression: worried}
      - {prop: star-falling}
  - sky: night
    shot: wide
    seat: rocket
    figures:
      - {role: child, pose: wave, expression: determined}
      - {role: companion, mood: happy}
  - setting: moon
    sky: night
    shot: medium
    person: {pose: stand, expression: thoughtful, mood: calm}
    figures:
      - {role: companion, mood: calm}
      - {role: child, pose: offer, expression: determined, heldProp: scarf}
      - {prop: star-dim}
  - setting: moon
    sky: night
    shot: close
    figures:
      - {prop: star-dim}
      - {role: child, pose: sit, expression: thoughtful, facing: left}
  - setting: moon
    sky: night
    shot: medium
    person: {pose: wave, expression: laugh, mood: happy}
    figures:
      - {role: child, pose: hug, expression: content, heldProp: star}
      - {role: companion, mood: happy, facing: left}
  - setting: bedroom
    sky: night
    shot: close
    seat: bed
    figures:
      - {role: child, pose: stand, expression: content}
      - {role: companion, mood: asleep}

languages:
  en:
    title: '{{.Child}} and the Star’s Own Wish'
    wordTitle: '{{.Child}} and the Star Called “{{.Item}}”'
    closingQuestion: 'Whose wish could you ask about tomorrow? What do you think it will be?'
    settingPhrases:
      meadow: 'Over the meadow'
      garden: 'Over the garden'
      mountain: 'Over the mountains'
    pages:
      - altText: 'At night, {{.Child}} reaches towards the sky, with a little {{.Companion}} and {{.Helper}}.'
        2-3: 'Blink, blink… fizzle. “A star fell!” said {{.Helper}}.'
        4-5: '{{.Child}}’s wishing star went blink, blink… fizzle. “It’s tumbled onto the moon!” said {{.Helper}}.'
        6-8: '{{.Child}} had nine wishes ready, but the wishing star went blink, blink… fizzle, and dropped. “It’s landed on the moon,” said {{.Helper}}.'
        wordThread: 'The star’s name was “{{.Item}}”.'

      - altText: '{{.Child}} and the little {{.Companion}} set off in a rocket.'
        2-3: 'Three, two, one… ZOOM! Off to the moon!'
        4-5: '“Hold on, star!” {{.Child}} and the little {{.Companion}} jumped into their rocket. Three, two, one… ZOOM!'
        6-8: '“We’ll fix it and be back by bedtime,” said {{.Child}}. The little {{.Companion}} counted down. “Three, two, um…” ZOOM!'
        word: 'The launch code was “{{.Item}}”.'
        place: 'Soon {{.Item}} looked as small as a crumb.'
        wordThread: 'The launch word: “{{.Item}}!”'

      - altText: 'On the moon, {{.Child}} holds out a scarf to polish a dim, sad star.'
        2-3: 'Poor grey star. Rub, rub! Blink, blink… fizzle.'
        4-5: 'There lay the star, all grey. {{.Child}} polished it. Squeak, squeak! Blink, blink… fizzle.'
        6-8: 'The star was grey as porridge. {{.Child}} polished all five points. Blink, blink… fizzle. “I’m not dusty,” it sniffed.'
        person: '“New batteries?” wondered {{.Item}}.'
        word: '“{{.Item}}!” they tried. Not a spark.'
        wordThread: 'A wake-up spell? “{{.Item}}!” No glow.'

      - altText: '{{.Child}} sits down on the moon beside the dim star.'
        2-3: '“What do you need, star?” “A cuddle, please.”'
        4-5: '{{.Child}} sat down. “What do YOU wish for?” Nobody had ever asked. “A cuddle. But I’m so pointy.”'
        6-8: '{{.Child}}’s nine wishes could wait. “What’s YOURS?” In a million years, nobody had asked. “A cuddle. But I’m so pointy.”'
        place: '“And just one peep at {{.Item}}.”'
        wordThread: 'Poor, lonely little “{{.Item}}”.'

      - altText: '{{.Child}} hugs the star, which shines gold. The little {{.Companion}} cheers.'
        2-3: '{{.Child}} cuddled the star. Blink, blink… TWINKLE!'
        4-5: '“I’ll fit between the points,” said {{.Child}}, and hugged. Blink, blink… TWINKLE!'
        6-8: '{{.Child}} put one arm here, one arm there, and a chin between two points. It only prickled a bit. Blink, blink… TWINKLE!'
        person: '“My sunglasses!” cried {{.Item}}.'
        word: '“{{.Item}}!” giggled the star.'
        wordThread: 'One more “{{.Item}}!” to fly home.'

      - altText: 'Back home, {{.Child}} and the little {{.Companion}} are snug in bed under a starry window.'
        2-3: 'Star back in the sky, {{.Child}} in bed. Blink, blink.'
        4-5: 'They dropped the star off on the way home. “Same time tomorrow?” yawned {{.Child}}. Blink, blink!'
        6-8: 'They flew the star home. In bed, {{.Child}} could remember only one wish. “Sleep well up there.” Blink, blink, went the star.'
        place: 'All night it shone over {{.Item}}.'
        wordThread: 'One last, sleepy spell: “{{.Item}}…”'

  hi:
    title: '{{.Child}} और तारे की इच्छा'
    wordTitle: '{{.Child}} और “{{.Item}}” नाम का तारा'
    closingQuestion: 'कल किससे पूछें, “तुम्हें क्या चाहिए?” सोचो, जवाब क्या मिलेगा?'
    settingPhrases:
      meadow: 'मैदान के ऊपर'
      garden: 'बगीचे के ऊपर'
      mountain: 'पहाड़ों के ऊपर'
    pages:
      - altText: 'रात में {{.Child}} ने आसमान की ओर हाथ उठाया है। नन्हे {{.Companion.Oblique}} और {{.Helper}} की नज़र भी उधर है।'
        2-3: 'टिम, टिम… फुस्स! {{.Helper}} ने कहा, “तारा गिर गया!”'
        4-5: '{{.Child}} के प्यारे तारे ने किया टिम, टिम… फुस्स! {{.Helper}} ने कहा, “वह तो चाँद पर जा गिरा!”'
        6-8: '{{.Child}} को तारे से नौ चीज़ें माँगनी थीं। पर टिम, टिम… फुस्स! तारा ही टपक गया। {{.Helper}} ने कहा, “वह तो चाँद पर जा गिरा!”'
        wordThread: 'उस तारे का नाम था “{{.Item}}”।'

      - altText: '{{.Child}} और नन्हा {{.Companion}} रॉकेट में बैठे हैं।'
        2-3: 'तीन, दो, एक… ज़ूम! चलो चंदा मामा के घर!'
        4-5: '“हम आ रहे हैं, तारे!” {{.Child}} और नन्हा {{.Companion}} रॉकेट में बैठे। तीन, दो, एक… ज़ूम!'
        6-8: '{{.Child}} {{selectForm .Child "बोली" "बोला" "ने कहा"}}, “उसे ठीक करके सोने से पहले लौट आएँगे।” नन्हे {{.Companion.Oblique}} ने उलटी गिनती गिनी, “तीन, दो, फिर क्या…” ज़ूम!'
        word: 'रॉकेट का नाम था “{{.Item}}”।'
        place: '“देखो, {{.Item}} तो बस राई भर है!”'
        wordThread: 'उड़ान का मंतर: “{{.Item}}!”'

      - altText: 'चाँद पर एक बुझा, उदास तारा है। {{.Child}} ने उसे चमकाने को मफ़लर बढ़ाया है।'
        2-3: 'बुझा-बुझा तारा। रगड़ो, रगड़ो! टिम, टिम… फुस्स!'
        4-5: 'तारा बुझा पड़ा था। {{.Child}} ने उसे मफ़लर से रगड़-रगड़कर पोंछा। टिम, टिम… फुस्स!'
        6-8: 'तारा राख जैसा फीका था। {{.Child}} ने उसके पाँचों कोने रगड़-रगड़कर पोंछे। टिम, टिम… फुस्स! तारा सुबका, “मैं मैला थोड़े ही हूँ।”'
        person: '{{.Item}} ने पूछा, “बैटरी बदलें?”'
        word: '“{{.Item}}!” कहने से भी न चमका।'
        wordThread: '“चमक जा, {{.Item}}!” जादू न चला।'

      - altText: 'चाँद पर बुझे तारे के पास बैठकर {{.Child}} ने कुछ पूछा है।'
        2-3: '“तारे, तुम्हें क्या चाहिए?” “एक झप्पी।”'
        4-5: '{{.Child}} ने पास बैठकर पूछा, “तुम्हें क्या चाहिए?” तारा बोला, “एक झप्पी। पर मैं चुभता हूँ।”'
        6-8: 'नौ माँगें भूलकर {{.Child}} ने पूछा, “तुम्हें क्या चाहिए?” आज तक किसी ने यह नहीं पूछा था। “एक झप्पी। पर मैं चुभता हूँ।”'
        place: 'उसका मन {{.Item}} देखने का भी था।'
        wordThread: 'बेचारा नन्हा “{{.Item}}”!'

      - altText: '{{.Child}} की बाँहों में तारा चमक रहा है। नन्हा {{.Companion}} खुश है।'
        2-3: '{{.Child}} ने झप्पी दी। टिम, टिम… जगमग!'
        4-5: '“कोनों के बीच जगह है!” {{.Child}} {{selectForm .Child "तारे से लिपट गई" "तारे से लिपट गया" "ने तारे को गले लगाया"}}। टिम, टिम… जगमग!'
        6-8: 'एक बाँह इधर, एक उधर, और ठुड्डी दो कोनों के बीच। {{.Child}} ने कसकर झप्पी दी। बस ज़रा-सा चुभा। टिम, टिम… जगमग!'
        person: '{{.Item}} ने कहा, “दिवाली आ गई!”'
        word: 'तारा खिलखिलाया, “{{.Item}}!”'
        wordThread: 'अब घर की उड़ान: “{{.Item}}!”'

      - altText: 'घर लौटकर {{.Child}} और नन्हा {{.Companion}} बिस्तर में हैं। खिड़की में तारे हैं।'
        2-3: 'तारा आसमान में, {{.Child}} बिस्तर में। टिम, टिम। सो जाओ, तारे!'
        4-5: 'लौटते हुए तारे को उसके घर छोड़ा। बिस्तर से {{.Child}} ने पूछा, “कल फिर मिलें?” टिम, टिम!'
        6-8: 'लौटते हुए तारे को उसके घर छोड़ा। बिस्तर में {{.Child}} ने बस एक चीज़ माँगी, “तारे, तुम्हें मीठी नींद आए।” जवाब आया, टिम, टिम!'
        place: 'तारा रात भर {{.Item}} देखता रहा।'
        wordThread: 'अब नींद का मंतर: “{{.Item}}…”'

  ml:
    title: '{{.Child}} കണ്ട മങ്ങിയ നക്ഷത്രം'
    wordTitle: '{{.Child}} കണ്ട “{{.Item}}” നക്ഷത്രം'
    closingQuestion: 'നാളെ ആരോടാണ് “എന്താ ആഗ്രഹം” എന്നു ചോദിക്കുക? എന്തായിരിക്കും മറുപടി?'
    settingPhrases:
      meadow: 'പുൽമേടിനു മീതെ'
      garden: 'മുറ്റത്തിനു മീതെ'
      mountain: 'മലകൾക്കു മീതെ'
    pages:
      - altText: 'രാത്രി {{.Child}} ആകാശത്തേക്കു കൈ നീട്ടുന്നു. {{.Companion}} അമ്പരക്കുന്നു. {{.Helper}} അടുത്തുണ്ട്.'
        2-3: 'മിന്നി, മിന്നി… കെട്ടു! {{.Helper}} പറഞ്ഞു: “നക്ഷത്രം വീണു!”'
        4-5: '{{.Child}} നോക്കിനിൽക്കെ നക്ഷത്രം മിന്നി, മിന്നി… കെട്ടു! {{.Helper}} പറഞ്ഞു: “അതു ചന്ദ്രനിൽ വീണു!”'
        6-8: 'നക്ഷത്രത്തോടു പറയാൻ ഒമ്പത് ആഗ്രഹങ്ങളുമായി {{.Child}} വന്നു. പക്ഷേ അതു മിന്നി, മിന്നി… കെട്ടു! {{.Helper}} പറഞ്ഞു: “ചന്ദ്രനിലാ വീണത്!”'
        wordThread: '“{{.Item}}” എന്നാണ് അതിന്റെ പേര്.'

      - altText: '{{.Child}} റോക്കറ്റിൽ പുറപ്പെടുന്നു. {{.Companion}} കൂടെയുണ്ട്.'
        2-3: 'മൂന്ന്, രണ്ട്, ഒന്ന്… ശൂം! അമ്പിളിമാമാ, ഇതാ വരുന്നു!'
        4-5: '“ഞങ്ങളിതാ വരുന്നു!” {{.Child}} റോക്കറ്റിൽ കയറി. {{.Companion}} കൂടെ കയറി. മൂന്ന്, രണ്ട്, ഒന്ന്… ശൂം!'
        6-8: '{{.Child}} പറഞ്ഞു: “അതു നന്നാക്കി, ഉറങ്ങാറാകുമ്പോൾ തിരിച്ചെത്താം.” {{.Companion}} എണ്ണി: “മൂന്ന്, രണ്ട്, പിന്നെന്താ…” ശൂം!'
        word: 'റോക്കറ്റിന്റെ പേര് “{{.Item}}”.'
        place: 'താഴെ കടുകുമണിപോലെ {{.Item}}!'
        wordThread: 'പറക്കാനുള്ള മന്ത്രം: “{{.Item}}!”'

      - altText: 'ചന്ദ്രനിൽ മങ്ങിയ നക്ഷത്രത്തെ തുടയ്ക്കാൻ {{.Child}} മഫ്ലർ നീട്ടുന്നു.'
        2-3: 'പാവം നക്ഷത്രം! തുടച്ചുനോക്കി. മിന്നി, മിന്നി… കെട്ടു!'
        4-5: 'നക്ഷത്രം മങ്ങിക്കിടക്കുന്നു. {{.Child}} അതിനെ തുടച്ചുമിനുക്കി. മിന്നി, മിന്നി… കെട്ടു!'
        6-8: 'നക്ഷത്രത്തിനു ചാരനിറം. {{.Child}} അഞ്ചു മുനയും തുടച്ചുമിനുക്കി. മിന്നി, മിന്നി… കെട്ടു! അതു വിതുമ്പി: “പൊടി പിടിച്ചിട്ടല്ല.”'
        person: '“ബാറ്ററി തീർന്നോ?” {{.Item}} ചോദിച്ചു.'
        word: '“{{.Item}}” എന്ന മന്ത്രവും ഏറ്റില്ല.'
        wordThread: '“തെളിയട്ടെ, {{.Item}}!” മന്ത്രം ഫലിച്ചില്ല.'

      - altText: 'ചന്ദ്രനിൽ മങ്ങിയ നക്ഷത്രത്തിനരികിൽ {{.Child}} ഇരിക്കുന്നു.'
        2-3: '“നക്ഷത്രമേ, എന്താ വേണ്ടത്?” “ഒന്നു കെട്ടിപ്പിടിക്കാമോ?”'
        4-5: '{{.Child}} അടുത്തിരുന്നു: “നിനക്കെന്താ ആഗ്രഹം?” “ആരെങ്കിലും കെട്ടിപ്പിടിക്കണം. പക്ഷേ എനിക്കു നിറയെ മുനയല്ലേ?”'
        6-8: '{{.Child}} ചോദിച്ചു: “ആട്ടെ, നിന്റെ ആഗ്രഹമെന്താ?” ഇന്നോളം ആരും അതു ചോദിച്ചിട്ടില്ല! “കെട്ടിപ്പിടിക്കാമോ? മുന കൊള്ളും, കേട്ടോ.”'
        place: '{{.Item}} കാണാനും മോഹമുണ്ട്.'
        wordThread: 'പാവം കുഞ്ഞു “{{.Item}}”!'

      - altText: '{{.Child}} കെട്ടിപ്പിടിച്ച നക്ഷത്രം തിളങ്ങുന്നു. {{.Companion}} തുള്ളിച്ചാടുന്നു.'
        2-3: '{{.Child}} കെട്ടിപ്പിടിച്ചു. മിന്നി, മിന്നി… മിന്നിത്തിളങ്ങി!'
        4-5: '“മുനകൾക്കിടയിൽ സ്ഥലമുണ്ടല്ലോ!” {{.Child}} കെട്ടിപ്പിടിച്ചു. മിന്നി, മിന്നി… മിന്നിത്തിളങ്ങി!'
        6-8: 'ഒരു കൈ ഇവിടെ, ഒരു കൈ അവിടെ, താടി രണ്ടു മുനകൾക്കിടയിൽ. {{.Child}} മുറുകെ കെട്ടിപ്പിടിച്ചു. മിന്നി, മിന്നി… മിന്നിത്തിളങ്ങി!'
        person: '“നേരം വെളുത്തോ?” {{.Item}} കണ്ണുചിമ്മി.'
        word: 'നക്ഷത്രം കുലുങ്ങിച്ചിരിച്ചു: “{{.Item}}!”'
        wordThread: 'ഇനി വീട്ടിലേക്കു പറക്കാം: “{{.Item}}!”'

      - altText: 'വീട്ടിലെത്തി {{.Child}} കട്ടിലിൽ കിടക്കുന്നു. {{.Companion}} അടുത്ത് ഉറങ്ങുന്നു.'
        2-3: 'നക്ഷത്രം മാനത്ത്, {{.Child}} കട്ടിലിൽ. ചാച്ചിക്കോ, നക്ഷത്രമേ!'
        4-5: 'വരുന്ന വഴി നക്ഷത്രത്തെ മാനത്തു കൊണ്ടാക്കി. കിടക്കുമ്പോൾ {{.Child}} ചോദിച്ചു: “നാളെയും വരട്ടേ?” അതു മിന്നി, മിന്നി!'
        6-8: 'വരുന്ന വഴി നക്ഷത്രത്തെ മാനത്താക്കി. കിടക്കുമ്പോൾ {{.Child}} ഒരാഗ്രഹമേ പറഞ്ഞുള്ളൂ: “നീ സുഖമായി ഉറങ്ങണം.” അതു മിന്നി, മിന്നി!'
        place: 'ആ വെട്ടത്തിൽ {{.Item}} തിളങ്ങി.'
        wordThread: 'ഇനി ഉറക്കമന്ത്രം: “{{.Item}}…”'

  fr:
    title: '{{.Child}} et le vœu de l’étoile'
    wordTitle: '{{.Child}} et l’étoile « {{.Item}} »'
    closingQuestion: 'À qui pourrais-tu demander son vœu, demain ? Que va-t-on te répondre, à ton avis ?'
    settingPhrases:
      meadow: 'Au-dessus du pré'
      garden: 'Au-dessus du jardin'
      mountain: 'Au-dessus des montagnes'
    pages:
      - altText: 'La nuit, {{.Child}} tend le bras vers le ciel, près d’un petit {{.Companion}}. À côté, {{.Helper}} observe.'
        2-3: 'Cling, cling… pfuit. « Une étoile tombe ! » dit {{.Helper}}.'
        4-5: 'L’étoile {{elideWord "de" .Child}} fait cling, cling… pfuit. « Elle est tombée sur la Lune ! » dit {{.Helper}}.'
        6-8: '{{.Child}} a préparé neuf vœux. Mais son étoile fait cling, cling… pfuit, et dégringole. « Elle est tombée sur la Lune », dit {{.Helper}}.'
        wordThread: 'Elle s’appelle « {{.Item}} ».'

      - altText: '{{.Child}} et le petit {{.Companion}} décollent en fusée.'
        2-3: 'Trois, deux, un… ZOUM ! Direction la Lune !'
        4-5: '« Tiens bon, l’étoile ! » {{.Child}} et le petit {{.Companion}} sautent dans leur fusée. Trois, deux, un… ZOUM !'
        6-8: '« On la répare et on rentre se coucher », décide {{.Child}}. Le petit {{.Companion}} compte à rebours : « Trois, deux, euh… » ZOUM !'
        word: 'Code de décollage : « {{.Item}} ».'
        place: 'Oh, {{.Item}} ! On dirait une miette.'
        wordThread: 'Le mot du décollage : « {{.Item}} ! »'

      - altText: 'Sur la Lune, {{.Child}} tend une écharpe pour frotter une étoile grise et triste.'
        2-3: 'Pauvre étoile grise. Frotte, frotte ! Cling, cling… pfuit.'
        4-5: 'L’étoile est toute grise. {{.Child}} l’astique avec son écharpe. Frotte, frotte ! Cling, cling… pfuit.'
        6-8: 'L’étoile est grise comme un caillou. {{.Child}} la frotte. Cling, cling… pfuit. « Je ne suis pas sale », renifle-t-elle.'
        person: '« C’est la pile ? » demande {{.Item}}.'
        word: 'On essaie « {{.Item}} ». Rien.'
        wordThread: 'Une formule ? « {{.Item}} ! » Rien.'

      - altText: 'Sur la Lune, {{.Child}} s’assoit près de l’étoile éteinte.'
        2-3: '« Que veux-tu, petite étoile ? » « Un câlin. »'
        4-5: '{{.Child}} s’assoit. « Et toi, c’est quoi, ton vœu ? » « Un câlin, dit l’étoile. Mais je pique. »'
        6-8: '{{.Child}} oublie ses neuf vœux. « Et le tien ? » En un million d’années, personne n’a demandé. « Un câlin. Mais je pique. »'
        place: '« Et un petit tour par {{.Item}}. »'
        wordThread: 'Pauvre petite « {{.Item}} » !'

      - altText: '{{.Child}} serre l’étoile, qui brille de nouveau. Le petit {{.Companion}} saute de joie.'
        2-3: '{{.Child}} fait un gros câlin. Cling, cling… ELLE BRILLE !'
        4-5: '« Il y a de la place entre les branches ! » {{.Child}} serre fort. Cling, cling… ELLE BRILLE !'
        6-8: 'Un bras ici, un bras là, le menton entre deux branches : {{.Child}} serre fort. Ça pique à peine. Cling, cling… ELLE BRILLE !'
        person: '« Il fait jour ? » dit {{.Item}}.'
        word: 'L’étoile pouffe : « {{.Item}} ! »'
        wordThread: 'Et pour redécoller : « {{.Item}} ! »'

      - altText: 'De retour, {{.Child}} et le petit {{.Companion}} sont au lit, sous la fenêtre étoilée.'
        2-3: 'L’étoile au ciel, {{.Child}} au lit. Cling, cling. Bonne nuit !'
        4-5: 'Au retour, on dépose l’étoile chez elle. « Demain, même heure ? » bâille {{.Child}}. Cling, cling !'
        6-8: 'Au retour, on dépose l’étoile chez elle. Dans son lit, {{.Child}} n’a plus qu’un vœu : « Dors bien. » Cling, cling, répond-elle.'
        place: 'On la voit même depuis {{.Item}}.'
        wordThread: 'Une formule pour dormir : « {{.Item}}… »'
