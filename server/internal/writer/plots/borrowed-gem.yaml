id: borrowed-gem
moral: honesty
themes: [dragons]
companions: [dragon]
helperCreatures: [rabbit, monkey]
settings: [cave, mountain]

scenes:
  - sky: afternoon
    shot: wide
    person: {pose: stand, expression: wonder, mood: surprised}
    figures:
      - {role: child, pose: stand, expression: wonder}
      - {prop: treasure-pile}
      - {role: companion, mood: happy, facing: left}
  - sky: afternoon
    shot: close
    figures:
      - {role: child, pose: hold, expression: wonder, heldProp: gem}
      - {role: companion, mood: asleep, facing: left}
  - sky: sunset
    shot: medium
    person: {pose: walk, expression: thoughtful, mood: walking}
    figures:
      - {role: child, pose: shy, expression: worried}
      - {prop: rock}
      - {role: companion, mood: sad, facing: left}
  - setting: forest
    sky: sunset
    shot: medium
    helper: {pose: sit, expression: thoughtful, mood: calm}
    figures:
      - {role: child, pose: sit-slumped, expression: sad}
  - sky: dusk
    shot: close
    figures:
      - {role: child, pose: offer, expression: worried, heldProp: gem}
      - {role: companion, mood: surprised, facing: left}
  - sky: night
    weather: fireflies
    shot: wide
    figures:
      - {role: child, pose: sit, expression: content}
      - {role: companion, mood: calm, facing: left}
      - {prop: gem}
      - {prop: treasure-pile}

languages:
  en:
    title: '{{.Child}} and the Heavy Little Gem'
    closingQuestion: 'Has a secret ever felt heavy to you? What are your three treasures?'
    settingPhrases:
      cave: 'At the cave'
      mountain: 'On the mountain'
    pages:
      - altText: '{{.Setting}}, {{.Child}} admires a happy dragon’s pile of treasure.'
        2-3: 'Dragon showed {{.Child}} three treasures. One, two, three. Twinkly-tee!'
        4-5: 'Dragon showed {{.Child}} the three best treasures. Gold cup, gold coin, red gem. “One, two, three. Twinkly-tee!”'
        6-8: 'Dragon had heaps of treasure, but only counted the favourites. “One, two, three. Twinkly-tee!” {{.Child}} loved number three.'
        person: '“Ooh,” breathed {{.Item}}.'
        word: 'Number three was named “{{.Item}}”.'
        place: 'It all came from under {{.Item}}.'

      - altText: '{{.Child}} holds a red gem while the dragon sleeps.'
        2-3: 'Dragon slept. Plip! {{.Child}} popped one treasure in a pocket.'
        4-5: 'Dragon dozed off. Plip! {{.Child}} popped the red gem in a pocket. It was light as a pea.'
        6-8: 'Dragon dozed off. “I’m only borrowing,” whispered {{.Child}}. Plip! Into a pocket went the red gem, as light as a pea.'
        word: 'Dragon snored, “{{.Item}}…”'
        place: 'Dragon dreamed of {{.Item}}.'

      - altText: 'The sad dragon searches by a rock. {{.Child}} stands by, ill at ease.'
        2-3: '“One, two… where’s three?” cried Dragon. {{.Child}}’s pocket felt heavy.'
        4-5: '“One, two… where’s three?” {{.Child}} pretended to look. Now the pocket felt heavy as a pumpkin.'
        6-8: '“One, two… where’s THREE?” {{.Child}} pretended to search. “You’re so kind,” sniffed Dragon. The pea became a pumpkin.'
        person: 'Off went {{.Item}} to look.'
        word: 'Dragon tried a spell: “{{.Item}}!”'
        place: '“Let’s search {{.Item}}!”'

      - altText: '{{.Child}} sits slumped on the forest path, with {{.Helper}}.'
        2-3: 'Heavy, heavy, BUMP! “What a heavy pocket,” said {{.Helper}}.'
        4-5: 'Heavy as an elephant! BUMP, sat {{.Child}}. “Goodness,” said {{.Helper}}. “Whatever are you carrying?”'
        6-8: 'Halfway home, it weighed as much as an elephant. BUMP. “Rocks in your pocket?” asked {{.Helper}}. “A secret,” said {{.Child}}. “I’m taking it back.”'

      - altText: '{{.Child}} holds out the red gem to the surprised dragon.'
        2-3: '“I took it. Sorry, Dragon.” Ahh! {{.Child}} felt light again.'
        4-5: '“I took it, Dragon. I’m sorry.” “You brought it back!” And {{.Child}} felt light as a feather.'
        6-8: '“I took it without asking. I’m sorry.” “I was so worried,” said Dragon. “Thank you for telling me.” {{.Child}} almost floated away.'

      - altText: 'Under the stars, {{.Child}} sits with the dragon beside the gem and the treasure.'
        2-3: '“One, two, three… FOUR!” Number four was {{.Child}}!'
        4-5: 'Dragon counted again. “One, two, three… FOUR!” “What’s four?” asked {{.Child}}. “You are. Twinkly-tee!”'
        6-8: '“One, two, three… four,” counted Dragon. “Four?” asked {{.Child}}. A warm wing wrapped round. “That’s you. Twinkly-tee.”'

  hi:
    title: '{{.Child}} और भारी-भारी मणि'
    closingQuestion: 'क्या कोई छुपाई हुई बात तुम्हें कभी भारी लगी है? तुम्हारे तीन खज़ाने कौन-से हैं?'
    settingPhrases:
      cave: 'गुफा के पास'
      mountain: 'पहाड़ पर'
    pages:
      - altText: '{{.Setting}} खज़ाने का ढेर है। ड्रैगन खुश है और {{.Child}} की आँखें चमक रही हैं।'
        2-3: 'ड्रैगन ने खज़ाने गिने। एक, दो, तीन, ताक धिना-धिन!'
        4-5: 'ड्रैगन ने {{.Child}} को अपने खज़ाने दिखाए। प्याला, सिक्का और लाल मणि। “एक, दो, तीन, ताक धिना-धिन!”'
        6-8: 'ड्रैगन बस अपने सबसे प्यारे खज़ाने गिनता था, “एक, दो, तीन, ताक धिना-धिन!” {{.Child}} का मन लाल मणि पर आ गया।'
        person: '{{.Item}} ने कहा, “अरे वाह!”'
        word: 'तीसरे खज़ाने का नाम था “{{.Item}}”।'
        place: 'सब {{.Item}} छानकर मिले थे।'

      - altText: 'ड्रैगन सो रहा है। {{.Child}} के हाथ में लाल मणि है।'
        2-3: 'ड्रैगन सोया। टुप! {{.Child}} ने उसकी लाल मणि जेब में डाल ली।'
        4-5: 'ड्रैगन की आँख लगी। टुप! {{.Child}} ने लाल मणि जेब में डाल ली। वह मटर जितनी हल्की थी।'
        6-8: 'ड्रैगन की आँख लगी। {{.Child}} ने सोचा, “बस थोड़ी देर के लिए।” टुप! मणि जेब में गई, मटर जितनी हल्की।'
        word: 'ड्रैगन नींद में बोला, “{{.Item}}…”'
        place: 'ड्रैगन सपने में {{.Item}} देख रहा था।'

      - altText: 'उदास ड्रैगन पत्थर के पास ढूँढ़ रहा है। {{.Child}} के चेहरे पर बेचैनी है।'
        2-3: 'ड्रैगन ने गिना, “एक, दो… तीन कहाँ?” {{.Child}} की जेब भारी हो गई।'
        4-5: '“एक, दो… तीन कहाँ?” {{.Child}} ने ढूँढ़ने का नाटक किया। अब जेब कद्दू जितनी भारी लगी।'
        6-8: '“एक, दो… तीन कहाँ?” {{.Child}} ने ढूँढ़ने का नाटक किया। ड्रैगन बोला, “दोस्त हो तो ऐसा!” जेब का मटर कद्दू बन गया।'
        person: '{{.Item}} ने भी हर कोना छाना।'
        word: '“{{.Item}}!” ड्रैगन का मंतर भी न चला।'
        place: '“चलो, {{.Item}} भी छान लें!”'

      - altText: 'जंगल के रास्ते पर {{.Child}} का सिर झुका है। {{.Helper}} का साथ है।'
        2-3: 'भारी, भारी, धम्म! {{.Helper}} ने कहा, “कितनी भारी जेब!”'
        4-5: 'अब हाथी जितनी भारी! धम्म! {{.Child}} को बैठना पड़ा। {{.Helper}} ने पूछा, “अरे, जेब में ऐसा क्या है?”'
        6-8: 'आधे रास्ते जेब हाथी जितनी भारी हो गई। धम्म! {{.Helper}} ने पूछा, “पत्थर भरे हैं?” {{.Child}} ने कहा, “नहीं, एक राज़। मुझे वापस जाना है।”'

      - altText: '{{.Child}} ने लाल मणि आगे बढ़ाई है। ड्रैगन हैरान है।'
        2-3: '{{.Child}} ने मणि लौटाई, “मैंने ली थी। माफ़ कर दो।” आहा, सब हल्का!'
        4-5: '“मणि मैंने ली थी। माफ़ कर दो।” “तुमने लौटा दी!” {{.Child}} का मन पंख जैसा हल्का हो गया।'
        6-8: '“मैंने बिना पूछे ली थी। माफ़ कर दो।” ड्रैगन बोला, “मैं घबरा गया था। अच्छा किया, बता दिया।” {{.Child}} का मन पंख-सा हल्का हो गया।'

      - altText: 'तारों के नीचे {{.Child}} और ड्रैगन मणि और खज़ाने के पास बैठे हैं।'
        2-3: '“एक, दो, तीन… चार!” चौथा खज़ाना? {{.Child}}!'
        4-5: 'ड्रैगन ने फिर गिना, “एक, दो, तीन… चार!” {{.Child}} ने पूछा, “चौथा कौन?” “तुम! ताक धिना-धिन!”'
        6-8: 'ड्रैगन ने गिना, “एक, दो, तीन… चार।” “चार?” उसने {{.Child}} को अपने गरम पंख में लपेट लिया, “तुम! ताक धिना-धिन!”'

  ml:
    title: '{{.Child}} എടുത്ത കനമുള്ള മാണിക്യം'
    closingQuestion: 'ഒളിച്ചുവെച്ച ഒരു കാര്യത്തിനു കനം തോന്നിയിട്ടുണ്ടോ? ഏറ്റവും പ്രിയപ്പെട്ട മൂന്നു നിധികൾ ഏതൊക്കെ?'
    settingPhrases:
      cave: 'ഗുഹയ്ക്കരികിൽ'
      mountain: 'മലമുകളിൽ'
    pages:
      - altText: '{{.Setting}} ഡ്രാഗണിന്റെ നിധിക്കൂമ്പാരം കണ്ട് {{.Child}} അതിശയിക്കുന്നു.'
        2-3: 'ഡ്രാഗൺ നിധിയെണ്ണി. ഒന്ന്, രണ്ട്, മൂന്ന്, കിലുകിലും!'
        4-5: 'ഡ്രാഗൺ നിധിയെണ്ണി: കിണ്ണം, നാണയം, മാണിക്യം. “ഒന്ന്, രണ്ട്, മൂന്ന്, കിലുകിലും!” {{.Child}} നോക്കിനിന്നു.'
        6-8: 'ഡ്രാഗൺ പ്രിയപ്പെട്ട നിധികളെണ്ണി: “ഒന്ന്, രണ്ട്, മൂന്ന്, കിലുകിലും!” ചുവന്ന മാണിക്യം കണ്ട് {{.Child}} കൊതിച്ചു.'
        person: '“ഹായ്!” {{.Item}} കണ്ണുമിഴിച്ചു.'
        word: 'മൂന്നാമത്തേതിന്റെ പേര് “{{.Item}}”.'
        place: '{{.Item}} മുഴുവൻ തിരഞ്ഞു കിട്ടിയതാണ്.'

      - altText: 'ഡ്രാഗൺ ഉറങ്ങുമ്പോൾ {{.Child}} ചുവന്ന മാണിക്യം കൈയിലെടുക്കുന്നു.'
        2-3: 'ഡ്രാഗൺ ഉറങ്ങി. ടുപ്! {{.Child}} മാണിക്യം കീശയിലിട്ടു.'
        4-5: 'ഡ്രാഗൺ മയങ്ങി. ടുപ്! {{.Child}} മാണിക്യം കീശയിലിട്ടു. ഒരു പയർമണിയുടെ കനമേയുള്ളൂ.'
        6-8: 'ഡ്രാഗൺ മയങ്ങി. “കുറച്ചു നേരത്തേക്കല്ലേ.” ടുപ്! {{.Child}} മാണിക്യം കീശയിലിട്ടു. ഒരു പയർമണിയുടെ കനമേയുള്ളൂ.'
        word: 'ഡ്രാഗൺ പിറുപിറുത്തു: “{{.Item}}…”'
        place: 'ഡ്രാഗൺ {{.Item}} സ്വപ്നം കണ്ടു.'

      - altText: 'പാറയ്ക്കരികിൽ ഡ്രാഗൺ സങ്കടത്തോടെ തിരയുന്നു. {{.Child}} പരുങ്ങുന്നു.'
        2-3: 'ഡ്രാഗൺ എണ്ണി: “ഒന്ന്, രണ്ട്… മൂന്നെവിടെ?” കീശയ്ക്കു കനം കൂടി.'
        4-5: '“ഒന്ന്, രണ്ട്… മൂന്നെവിടെ?” {{.Child}} തിരയുന്നതായി നടിച്ചു. കീശയ്ക്കിപ്പോൾ ചക്കയുടെ കനം!'
        6-8: '“ഒന്ന്, രണ്ട്… മൂന്നെവിടെ?” {{.Child}} തിരയുന്നതായി നടിച്ചു. ഡ്രാഗൺ പറഞ്ഞു: “നല്ല ചങ്ങാതി!” പയർമണി ചക്കയായി.'
        person: '{{.Item}} എല്ലായിടത്തും തിരഞ്ഞു.'
        word: '“{{.Item}}!” ഡ്രാഗൺ മന്ത്രം ചൊല്ലിനോക്കി.'
        place: '“{{.Item}} വരെ പോയി നോക്കിയാലോ?”'

      - altText: 'കാട്ടുവഴിയിൽ {{.Child}} തളർന്നിരിക്കുന്നു. {{.Helper}} അടുത്തുണ്ട്.'
        2-3: 'ഹോ, എന്തൊരു കനം! {{.Child}} ഇരുന്നുപോയി. {{.Helper}} ചോദിച്ചു: “കീശയിലെന്താ?”'
        4-5: 'ഇപ്പോൾ ആനയുടെ കനം! {{.Child}} ഇരുന്നുപോയി. {{.Helper}} ചോദിച്ചു: “ഇത്ര കനത്തിൽ എന്താ കീശയിൽ?”'
        6-8: 'പാതിവഴിയിൽ ആനയുടെ കനമായി! {{.Helper}} ചോദിച്ചു: “കീശയിൽ കല്ലാണോ?” {{.Child}} പറഞ്ഞു: “അല്ല, ഒരു രഹസ്യം. എനിക്കു തിരിച്ചുപോകണം.”'

      - altText: '{{.Child}} മാണിക്യം നീട്ടുന്നു. ഡ്രാഗൺ അമ്പരക്കുന്നു.'
        2-3: '{{.Child}} മാണിക്യം തിരിച്ചുകൊടുത്തു: “ഞാനാ എടുത്തത്. ക്ഷമിക്കണേ.” ഹാവൂ, കനം പോയി!'
        4-5: '“ഞാനാ എടുത്തത്. ക്ഷമിക്കണേ.” “തിരിച്ചുതന്നല്ലോ!” {{.Child}} അപ്പൂപ്പൻതാടിപോലെയായി. ഒട്ടും കനമില്ല!'
        6-8: '“ചോദിക്കാതെ എടുത്തതാ. ക്ഷമിക്കണേ.” ഡ്രാഗൺ പറഞ്ഞു: “ഞാൻ വിഷമിച്ചുപോയി. പറഞ്ഞതു നന്നായി.” മനസ്സ് അപ്പൂപ്പൻതാടിപോലെയായി!'

      - altText: 'രാത്രി നിധിക്കരികിൽ ഡ്രാഗണിനൊപ്പം {{.Child}} ഇരിക്കുന്നു.'
        2-3: '“ഒന്ന്, രണ്ട്, മൂന്ന്… നാല്!” നാലാമത്തെ നിധി {{.Child}}!'
        4-5: 'ഡ്രാഗൺ എണ്ണി: “ഒന്ന്, രണ്ട്, മൂന്ന്… നാല്!” {{.Child}} ചോദിച്ചു: “നാലോ?” “അതു നീയാ! കിലുകിലും!”'
        6-8: '“ഒന്ന്, രണ്ട്, മൂന്ന്… നാല്.” {{.Child}} ചോദിച്ചു: “നാലോ?” ഡ്രാഗൺ ചിറകുകൊണ്ടു പൊതിഞ്ഞു: “അതു നീയാ. കിലുകിലും!”'

  fr:
    title: '{{.Child}} et le rubis trop lourd'
    closingQuestion: 'Un secret t’a-t-il déjà semblé lourd ? Quels sont tes trois trésors ?'
    settingPhrases:
      cave: 'Devant la grotte'
      mountain: 'Sur la montagne'
    pages:
      - altText: '{{.Setting}}, {{.Child}} admire le trésor d’un dragon tout content.'
        2-3: 'Dragon compte ses trésors. Un, deux, trois, tout est là !'
        4-5: 'Dragon montre ses trésors à {{.Child}} : une coupe, une pièce, un rubis. « Un, deux, trois, tout est là ! »'
        6-8: 'Dragon ne compte que ses trésors préférés : « Un, deux, trois, tout est là ! » {{.Child}} adore le troisième, un rubis.'
        person: '« Oooh ! » souffle {{.Item}}.'
        word: 'Le troisième s’appelle « {{.Item}} ».'
        place: 'Tout était caché sous {{.Item}}.'

      - altText: '{{.Child}} tient un rubis pendant que le dragon dort.'
        2-3: 'Dragon dort. Plip ! {{.Child}} met un trésor dans sa poche.'
        4-5: 'Dragon s’endort. Plip ! {{.Child}} glisse le rubis dans sa poche. Il est léger comme un petit pois.'
        6-8: 'Dragon s’endort. « Je l’emprunte, c’est tout », se dit {{.Child}}. Plip, dans la poche ! Il est léger comme un petit pois.'
        word: 'Dragon ronfle : « {{.Item}}… »'
        place: 'En rêve, Dragon survole {{.Item}}.'

      - altText: 'Le dragon, tout triste, cherche près d’un rocher. {{.Child}} est mal à l’aise.'
        2-3: '« Un, deux… Il en manque un ! » pleure Dragon. La poche devient lourde.'
        4-5: '« Un, deux… Et trois ? » {{.Child}} fait semblant de chercher. Sa poche pèse comme une citrouille.'
        6-8: '« Un, deux… Et TROIS ? » {{.Child}} fait mine de chercher. « Merci de m’aider », renifle Dragon. Le petit pois devient citrouille.'
        person: 'Et {{.Item}} cherche partout.'
        word: 'Un sort ? « {{.Item}} ! » Rien.'
        place: '« Fouillons {{.Item}} ! »'

      - altText: 'Sur le chemin de la forêt, {{.Child}} n’en peut plus. À côté, {{.Helper}} attend.'
        2-3: 'C’est lourd, lourd… BOUM ! « Qu’as-tu dans ta poche ? » dit {{.Helper}}.'
        4-5: 'La poche pèse comme un éléphant ! BOUM, {{.Child}} s’assoit. « Mais qu’est-ce que tu portes ? » demande {{.Helper}}.'
        6-8: 'À mi-chemin, c’est un éléphant. BOUM ! « Des cailloux dans ta poche ? » demande {{.Helper}}. « Un secret, dit {{.Child}}. Je le rapporte. »'

      - altText: '{{.Child}} tend le rubis au dragon surpris.'
        2-3: '{{.Child}} rend le trésor. « Je l’ai pris. Pardon. » Ouf, tout est léger !'
        4-5: '« Je l’ai pris, Dragon. Pardon. » « Et tu le rapportes ! » {{.Child}} a le cœur léger comme une plume.'
        6-8: '« Je l’ai pris sans demander. Pardon. » « J’ai eu si peur, dit Dragon. Merci de me le dire. » Pour un peu, {{.Child}} s’envolerait.'

      - altText: 'Sous les étoiles, {{.Child}} et le dragon se reposent près du trésor.'
        2-3: '« Un, deux, trois… QUATRE ! » Quatre, c’est {{.Child}} !'
        4-5: 'Dragon recompte : « Un, deux, trois… QUATRE ! » « Quatre ? » dit {{.Child}}. « C’est toi. Tout est là ! »'
        6-8: '« Un, deux, trois… quatre », compte Dragon. « Quatre ? » Une aile tiède entoure {{.Child}}. « C’est toi. Tout est là. »'
