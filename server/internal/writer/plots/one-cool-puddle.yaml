id: one-cool-puddle
moral: sharing
themes: [animals]
fixedWeather: true
companions: [calf, lion, bear, dinosaur]
helperCreatures: [rabbit, monkey]
settings: [farm, meadow, forest]

scenes:
  - sky: afternoon
    shot: wide
    person: {pose: sit, expression: content, mood: calm}
    figures:
      - {role: child, pose: cheer, expression: laugh}
      - {prop: puddle}
  - sky: afternoon
    shot: close
    figures:
      - {role: child, pose: stand, expression: cross}
      - {prop: puddle}
      - {creature: duckling, mood: sad, facing: left}
  - sky: afternoon
    shot: wide
    figures:
      - {role: child, pose: push, expression: determined}
      - {prop: puddle}
      - {role: companion, mood: sad, facing: left}
      - {creature: elephant, mood: sad, facing: left}
  - sky: afternoon
    shot: medium
    helper: {pose: sit, expression: thoughtful, mood: calm}
    figures:
      - {role: child, pose: think, expression: thoughtful}
      - {prop: puddle}
      - {creature: duckling, mood: sad, facing: left}
  - sky: afternoon
    shot: medium
    person: {pose: stand, expression: laugh, mood: happy}
    figures:
      - {role: child, pose: wave, expression: happy}
      - {prop: puddle}
      - {creature: duckling, mood: happy, facing: left}
      - {creature: elephant, mood: happy, facing: left}
  - sky: afternoon
    weather: rain
    shot: wide
    figures:
      - {role: companion, mood: happy}
      - {role: child, pose: cheer, expression: laugh}
      - {prop: water-splash}
      - {creature: elephant, mood: happy, facing: left}

languages:
  en:
    title: '{{.Child}} and the One Cool Puddle'
    closingQuestion: 'Who would you invite into your puddle? How would you make room?'
    settingPhrases:
      farm: 'On the farm'
      meadow: 'In the meadow'
      forest: 'In the forest'
    pages:
      - altText: '{{.Setting}}, {{.Child}} cheers at the edge of a small puddle under the hot sun.'
        2-3: 'Hot, hot, hot! {{.Child}} found a puddle. Splish, splosh, ahhh!'
        4-5: 'It was hot, hot, hot. And {{.Child}} had found the last cool puddle. Splish, splosh, ahhh!'
        6-8: 'It was so hot that even the shadows were hiding. But {{.Child}} had found the very last puddle. Splish, splosh, ahhh!'
        person: '“Phew, what a day,” puffed {{.Item}}.'
        word: 'It was named Lake “{{.Item}}”.'
        place: 'Even {{.Item}} was as dry as toast.'

      - altText: 'A drooping duckling stands at the puddle’s edge. {{.Child}} frowns.'
        2-3: '“Room for me?” asked Duckling. “No. Full up!”'
        4-5: 'Flip, flap, came a hot little duckling. “Room for me?” “Sorry,” said {{.Child}}. “Full up!”'
        6-8: 'Flip, flap, came a hot little duckling. “Room for me?” It was really a one-person puddle. “Sorry,” said {{.Child}}. “Full up!”'
        place: 'Duckling had already tried {{.Item}}.'

      - altText: '{{.Child}} guards the puddle from a hot little {{.Companion}} and an elephant.'
        2-3: 'A little {{.Companion}}! An ELEPHANT! “Room for me?” “Full up!”'
        4-5: 'Then came a hot {{.Companion}}. Then, thud, thud, an ELEPHANT. “Room for me?” {{.Child}} spread out. “Full UP!”'
        6-8: 'Then came a hot {{.Companion}}. Then an ELEPHANT. “Full UP!” {{.Child}} dashed round and round, guarding. It was very hot work.'
        word: 'Even “{{.Item}}” didn’t get them in.'

      - altText: '{{.Child}} looks at the sad duckling and thinks, with {{.Helper}} nearby.'
        2-3: '“Poor Duckling has hot feet,” said {{.Helper}}. Hmm. Feet!'
        4-5: 'Nobody was splashing now. “So many hot feet,” sighed {{.Helper}}. Feet? That gave {{.Child}} an idea.'
        6-8: 'Duckling hopped from foot to hot foot. “They won’t all fit!” said {{.Child}}. “No,” said {{.Helper}}. “Not ALL of each.” Aha!'

      - altText: '{{.Child}} waves the duckling and the elephant to the puddle.'
        2-3: '“One foot each!” said {{.Child}}. Splish, splosh, ahhh!'
        4-5: '“Room for everyone!” called {{.Child}}. “One foot each!” Tiny foot, middle foot, ENORMOUS foot. Ahhh!'
        6-8: '{{.Child}} stepped back. “Room for everyone. One foot each!” Splish went a tiny foot. Splosh, a bigger one. Then… SPLUDGE. Ahhh!'
        person: 'There was room for {{.Item}}, too.'

      - altText: 'The elephant sprays water high, and it rains down on {{.Child}} and the little {{.Companion}}.'
        2-3: 'Elephant’s trunk went slurp… WHOOSH! Rain for everyone! Ahhh.'
        4-5: 'Then Elephant dipped a trunk in. Slurrrp… WHOOSH! The puddle rained on everyone. Splish, splosh, ahhh.'
        6-8: '“Room for a nose?” asked Elephant. Slurrrp… WHOOSH! Down came the puddle as rain, and {{.Child}} was cool all over at last.'
        word: 'Everyone cheered, “{{.Item}}!”'
        place: 'It even sprinkled {{.Item}}!'

  hi:
    title: '{{.Child}} की ठंडी-ठंडी तलैया'
    closingQuestion: 'तुम्हारी तलैया में कौन-कौन आएगा? सबके लिए जगह कैसे बनेगी?'
    settingPhrases:
      farm: 'खेत के पास'
      meadow: 'मैदान में'
      forest: 'जंगल में'
    pages:
      - altText: '{{.Setting}} तेज़ धूप है। छोटी-सी तलैया में {{.Child}} की छप-छप चल रही है।'
        2-3: 'उफ़, गरमी! {{.Child}} को मिली नन्ही तलैया। छपक, छपक, आहा!'
        4-5: 'उफ़, कितनी गरमी! {{.Child}} को एक ठंडी-ठंडी तलैया मिली, बस पैर डुबोने भर की। छपक, छपक, आहा!'
        6-8: 'गरमी ऐसी कि छाँव भी छाँव ढूँढ़ रही थी। पर {{.Child}} को पानी की आख़िरी नन्ही तलैया मिल गई। छपक, छपक, आहा!'
        person: '{{.Item}} ने हाँफकर कहा, “उफ़!”'
        word: 'उसका नाम पड़ा “{{.Item}}” झील।'
        place: '{{.Item}} हो या सड़क, और कहीं पानी न था।'

      - altText: 'तलैया के किनारे बत्तख का बच्चा मुरझाया खड़ा है। {{.Child}} की भौंहें तनी हैं।'
        2-3: 'नन्ही बत्तख बोली, “जगह है?” “नहीं, भर गई!”'
        4-5: 'पट-पट करती नन्ही बत्तख आई, “थोड़ी जगह है?” {{.Child}} ने कहा, “नहीं जी, भर गई!”'
        6-8: 'पट-पट करती नन्ही बत्तख आई, “थोड़ी जगह है?” तलैया थी ही बस एक जने की। {{.Child}} ने कहा, “नहीं जी, भर गई!”'
        place: 'बेचारी {{.Item}} भी देख आई थी।'

      - altText: '{{.Child}} ने तलैया के आगे हाथ अड़ा रखे हैं। सामने नन्हा {{.Companion}} और हाथी हैं।'
        2-3: '{{.Companion}} आया! हाथी आया! “जगह है?” “भर गई!”'
        4-5: 'फिर हाँफता {{.Companion}} आया। फिर धम्म, धम्म, हाथी! “जगह है?” {{.Child}} ने हाथ फैलाए, “भर गई!”'
        6-8: 'फिर हाँफता {{.Companion}} आया। फिर हाथी! “भर गई, भर गई!” पहरा देते-देते {{.Child}} को ही पसीना आ गया।'
        word: '“{{.Item}}” कहने पर भी जगह न मिली।'

      - altText: '{{.Child}} की नज़र उदास बत्तख पर है। {{.Helper}} का साथ है।'
        2-3: '{{.Helper}} ने कहा, “बेचारी बत्तख के पैर गरम हैं।” हम्म, पैर!'
        4-5: 'छपक-छपक बंद थी। {{.Helper}} ने कहा, “बेचारों के पैर तप रहे हैं।” पैर? {{.Child}} को तरकीब सूझी!'
        6-8: 'बत्तख कभी एक पैर उठाती, कभी दूसरा। {{.Child}} ने कहा, “सब कैसे आएँगे?” {{.Helper}} ने कहा, “पूरे-पूरे तो नहीं आएँगे।” अरे हाँ!'

      - altText: '{{.Child}} ने बत्तख और हाथी को तलैया में बुलाया है।'
        2-3: '{{.Child}} ने कहा, “सबका एक-एक पैर!” छपक, छपक, आहा!'
        4-5: '{{.Child}} ने पुकारा, “जगह है! सबका एक-एक पैर!” छोटा पैर, मँझला पैर, खंभे जैसा पैर। आहा!'
        6-8: '{{.Child}} ने पीछे हटकर कहा, “जगह है! सबका एक-एक पैर!” छोटा पैर, छप। मँझला पैर, छपक। और फिर… छपाक! आहा!'
        person: '{{.Item}} को भी जगह मिली।'

      - altText: 'हाथी ने सूँड़ से पानी उछाला है। {{.Child}} और नन्हे {{.Companion.Oblique}} पर फुहार पड़ रही है।'
        2-3: 'हाथी ने सूँड़ भरी। फुर्र! सब पर बारिश! आहा!'
        4-5: 'फिर हाथी ने सूँड़ डुबोई। सुड़ुप… फुर्र! तलैया सब पर बरस पड़ी। छपक, छपक, आहा!'
        6-8: 'हाथी ने पूछा, “नाक के लिए जगह है?” सुड़ुप… फुर्र! तलैया सब पर बरसी और {{.Child}} को सिर से पैर तक ठंडक मिली।'
        word: 'हाथी चिंघाड़ा, “{{.Item}}!”'
        place: 'एक बूँद तो {{.Item}} देखने उड़ गई!'

  ml:
    title: '{{.Child}} കണ്ട കുഞ്ഞുവെള്ളക്കുഴി'
    closingQuestion: 'വെള്ളക്കുഴിയിലേക്ക് ആരെയൊക്കെ വിളിക്കും? എല്ലാവർക്കും എങ്ങനെ ഇടമുണ്ടാക്കും?'
    settingPhrases:
      farm: 'കൃഷിയിടത്തിൽ'
      meadow: 'പുൽമേട്ടിൽ'
      forest: 'കാട്ടിൽ'
    pages:
      - altText: '{{.Setting}} പൊരിവെയിലത്ത് {{.Child}} ചെറിയ വെള്ളക്കുഴിയിൽ കളിക്കുന്നു.'
        2-3: 'ഹോ, ചൂട്! ഇത്തിരി വെള്ളത്തിൽ {{.Child}} ചവിട്ടി. പ്ലിം, പ്ലും, ഹാവൂ!'
        4-5: 'എന്തൊരു ചൂട്! {{.Child}} ഒരു കുഞ്ഞുവെള്ളക്കുഴി കണ്ടു. കാൽ നനയ്ക്കാൻ മാത്രം വെള്ളം. പ്ലിം, പ്ലും, ഹാവൂ!'
        6-8: 'തണലുപോലും തണൽ തേടുന്ന ചൂട്! വറ്റാത്ത ഒരേയൊരു വെള്ളക്കുഴി {{.Child}} കണ്ടുപിടിച്ചു. പ്ലിം, പ്ലും, ഹാവൂ!'
        person: '{{.Item}} ചൂടുകൊണ്ടു കിതച്ചു.'
        word: 'അതിനു പേരിട്ടു: “{{.Item}}” തടാകം.'
        place: '{{.Item}} വരെ വേറെ വെള്ളമില്ല.'

      - altText: 'വെള്ളക്കുഴിയുടെ വക്കിൽ താറാക്കുഞ്ഞ് വാടിനിൽക്കുന്നു. {{.Child}} നെറ്റി ചുളിക്കുന്നു.'
        2-3: 'താറാക്കുഞ്ഞ് ചോദിച്ചു: “ഇടമുണ്ടോ?” “ഇല്ലില്ല!”'
        4-5: 'വാടിത്തളർന്ന് താറാക്കുഞ്ഞ് വന്നു: “ഇത്തിരി ഇടമുണ്ടോ?” {{.Child}} പറഞ്ഞു: “ഇല്ലില്ല, നിറഞ്ഞു!”'
        6-8: 'താറാക്കുഞ്ഞ് വന്നു: “ഇത്തിരി ഇടമുണ്ടോ?” ഒരാൾക്കുള്ള കുഴിയല്ലേയുള്ളൂ! {{.Child}} പറഞ്ഞു: “ഇല്ലില്ല, നിറഞ്ഞു!”'
        place: 'പാവം, {{.Item}} വരെ തിരഞ്ഞതാണ്.'

      - altText: '{{.Child}} വെള്ളക്കുഴിക്കു കാവൽ നിൽക്കുന്നു. മുന്നിൽ {{.Companion}}, പിന്നിൽ ആന.'
        2-3: '{{.Companion}} വന്നു! ആന വന്നു! “ഇടമുണ്ടോ?” “ഇല്ലില്ല!”'
        4-5: 'പിന്നെ {{.Companion}} വന്നു. പിന്നെ ധും, ധും, ആന! “ഇടമുണ്ടോ?” {{.Child}} കൈ വിരിച്ചു: “ഇല്ലില്ല, നിറഞ്ഞു!”'
        6-8: 'പിന്നെ {{.Companion}} വന്നു. പിന്നാലെ ആനയും! “ഇല്ലില്ല, നിറഞ്ഞു!” ഓടിനടന്നു കാവൽ നിന്ന് {{.Child}} വിയർത്തുകുളിച്ചു.'
        word: '“{{.Item}}” എന്നു പറഞ്ഞിട്ടും ഇടമില്ല.'

      - altText: '{{.Child}} താറാക്കുഞ്ഞിനെ നോക്കി ആലോചിക്കുന്നു. {{.Helper}} അടുത്തുണ്ട്.'
        2-3: '{{.Helper}} പറഞ്ഞു: “പാവം താറാക്കുഞ്ഞിന്റെ കാലു ചൂടായി.” ഉം, കാല്!'
        4-5: 'കളിയൊക്കെ നിന്നു. {{.Helper}} പറഞ്ഞു: “പാവങ്ങളുടെ കാലൊക്കെ ചൂടായി.” കാലോ? {{.Child}} ഒരു സൂത്രം കണ്ടെത്തി!'
        6-8: 'താറാക്കുഞ്ഞ് കാൽ മാറിമാറി പൊക്കി. “എല്ലാവരും കൊള്ളില്ലല്ലോ!” {{.Helper}} പറഞ്ഞു: “മുഴുവനായി കൊള്ളില്ല.” {{.Child}} ഒരു സൂത്രം കണ്ടെത്തി!'

      - altText: '{{.Child}} കൈകാട്ടി വിളിക്കുന്നു. താറാക്കുഞ്ഞും ആനയും വെള്ളത്തിനരികിലെത്തുന്നു.'
        2-3: '{{.Child}} പറഞ്ഞു: “ഓരോ കാൽ വീതം!” പ്ലിം, പ്ലും, ഹാവൂ!'
        4-5: '{{.Child}} വിളിച്ചു: “ഇടമുണ്ടേ! ഓരോ കാൽ വീതം!” കുഞ്ഞിക്കാല്, ഇടത്തരം കാല്, തൂണുപോലൊരു കാല്. ഹാവൂ!'
        6-8: '{{.Child}} ഒതുങ്ങിനിന്നു: “ഇടമുണ്ടേ! ഓരോ കാൽ വീതം!” കുഞ്ഞിക്കാല്, പ്ലിം. വലിയ കാല്, പ്ലും. പിന്നെ… ബ്ലും! ഹാവൂ!'
        person: '{{.Item}} വന്നു കാൽ നനച്ചു.'

      - altText: 'ആന തുമ്പിക്കൈകൊണ്ടു വെള്ളം ചീറ്റുന്നു. {{.Child}} നനയുന്നു. {{.Companion}} തുള്ളിച്ചാടുന്നു.'
        2-3: 'ആന വെള്ളം ചീറ്റി. ചറപറാ! എല്ലാവർക്കും മഴ! ഹാവൂ!'
        4-5: 'പിന്നെ ആന തുമ്പിക്കൈ മുക്കി. ശുർർ… ചറപറാ! വെള്ളക്കുഴി മഴയായി പെയ്തു. പ്ലിം, പ്ലും, ഹാവൂ!'
        6-8: 'ആന ചോദിച്ചു: “ഒരു മൂക്കിന് ഇടമുണ്ടോ?” ശുർർ… ചറപറാ! വെള്ളം മഴയായി പെയ്തു. {{.Child}} അടിമുടി തണുത്തു. ഹാവൂ!'
        word: 'ആന ചിന്നംവിളിച്ചു: “{{.Item}}!”'
        place: 'ഒരു തുള്ളി {{.Item}} വരെ തെറിച്ചു!'

  fr:
    title: '{{.Child}} et la dernière flaque'
    closingQuestion: 'Qui inviterais-tu dans ta flaque ? Comment ferais-tu de la place ?'
    settingPhrases:
      farm: 'À la ferme'
      meadow: 'Dans le pré'
      forest: 'Dans la forêt'
    pages:
      - altText: '{{.Setting}}, en plein soleil, {{.Child}} patauge dans une petite flaque.'
        2-3: 'Chaud, chaud ! {{.Child}} trouve une flaque. Splitch, splatch, aaah !'
        4-5: 'Il fait chaud, chaud, chaud. {{.Child}} a trouvé la dernière flaque fraîche. Splitch, splatch, aaah !'
        6-8: 'Il fait si chaud que l’ombre cherche de l’ombre. Mais {{.Child}} a trouvé la toute dernière flaque. Splitch, splatch, aaah !'
        person: '« Quelle chaleur ! » soupire {{.Item}}.'
        word: 'Ce sera le lac « {{.Item}} ».'
        place: 'Tout est sec, même {{.Item}}.'

      - altText: 'Un caneton tout flapi attend au bord de la flaque. {{.Child}} fronce les sourcils.'
        2-3: '« Une petite place ? » dit Caneton. « Non, complet ! »'
        4-5: 'Flip, flop, voici un caneton tout flapi. « Une petite place ? » « Ah non, dit {{.Child}}. C’est complet ! »'
        6-8: 'Voici un caneton tout flapi. « Une petite place ? » C’est une flaque pour une personne. « Ah non, dit {{.Child}}. Complet ! »'
        place: 'Il a déjà essayé {{.Item}}.'

      - altText: '{{.Child}} défend sa flaque devant un petit {{.Companion}} et un éléphant.'
        2-3: 'Un petit {{.Companion}} ! Un ÉLÉPHANT ! « Une place ? » « Complet ! »'
        4-5: 'Arrive un petit {{.Companion}}. Puis, boum, boum, un ÉLÉPHANT. « Une petite place ? » {{.Child}} s’étale : « Complet ! »'
        6-8: 'Arrive un petit {{.Companion}}. Puis un ÉLÉPHANT. « COMPLET ! » {{.Child}} court tout autour pour monter la garde. Ça donne chaud !'
        word: 'Même « {{.Item}} » ne suffit pas.'

      - altText: '{{.Child}} regarde le caneton et réfléchit, avec {{.Helper}}.'
        2-3: '« Caneton a chaud aux pattes », dit {{.Helper}}. Les pattes ? Tiens !'
        4-5: 'Plus personne ne patauge. « Ils ont si chaud aux pattes », soupire {{.Helper}}. Les pattes ? {{.Child}} a une idée.'
        6-8: 'Caneton sautille sur le sol brûlant. « Ils ne tiendront jamais ! » dit {{.Child}}. « Non, répond {{.Helper}}. Pas en entier. » Mais oui !'

      - altText: '{{.Child}} invite le caneton et l’éléphant dans la flaque.'
        2-3: '« Une patte chacun ! » dit {{.Child}}. Splitch, splatch, aaah !'
        4-5: '« Il y a de la place ! crie {{.Child}}. Une patte chacun ! » Une petite, une moyenne, une ÉNORME. Aaah !'
        6-8: '{{.Child}} recule : « Entrez ! Une patte chacun ! » Splitch, fait la petite. Splatch, fait la moyenne. Et puis… SPLOUTCH. Aaah !'
        person: 'Il reste un coin pour {{.Item}}.'

      - altText: 'L’éléphant arrose le ciel, et l’eau retombe sur {{.Child}} et le petit {{.Companion}}.'
        2-3: 'L’éléphant fait slurp… PSCHHH ! De la pluie pour tous !'
        4-5: 'Alors l’éléphant trempe sa trompe. Slurp… PSCHHH ! La flaque pleut sur tout le monde. Aaah !'
        6-8: '« Une place pour un nez ? » demande l’éléphant. Slurp… PSCHHH ! La flaque retombe en pluie, et voilà {{.Child}} enfin au frais.'
        word: 'L’éléphant barrit : « {{.Item}} ! »'
        place: 'Tout est arrosé, même {{.Item}} !'
