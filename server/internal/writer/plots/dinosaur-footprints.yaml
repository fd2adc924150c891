id: dinosaur-footprints
moral: perseverance
themes: [animals, family, familiar_words]
topics: [dinosaurs]
companions: [dinosaur]
helperCreatures: [puppy, kitten]
settings: [garden, forest, meadow]

scenes:
  - sky: morning
    shot: wide
    person: {pose: stand, expression: wonder, mood: surprised}
    figures:
      - {role: child, pose: point, expression: wonder}
      - {prop: footprints-dinosaur}
  - setting: pond
    sky: morning
    shot: medium
    figures:
      - {prop: footprints-dinosaur}
      - {role: child, pose: walk, expression: determined}
      - {creature: duckling, mood: surprised, facing: left}
  - sky: overcast
    weather: rain
    shot: medium
    helper: {pose: offer, expression: smile, mood: calm, heldProp: umbrella}
    figures:
      - {prop: puddle}
      - {role: child, pose: sit-slumped, expression: sad, facing: left}
  - sky: afternoon
    shot: close
    figures:
      - {role: child, pose: kneel, expression: thoughtful}
      - {prop: leaf}
      - {prop: bush}
  - sky: afternoon
    weather: rainbow
    shot: medium
    person: {pose: wave, expression: laugh, mood: happy}
    figures:
      - {role: child, pose: cheer, expression: laugh}
      - {prop: bush}
      - {role: companion, mood: happy, facing: left}
  - setting: garden
    sky: sunset
    shot: wide
    figures:
      - {role: companion, mood: asleep}
      - {prop: footprints-dinosaur}
      - {role: child, pose: run, expression: laugh}

languages:
  en:
    title: '{{.Child}} and the Three-Toed Trail'
    wordTitle: 'The Dinosaur Who Said “{{.Item}}”'
    closingQuestion: 'When something is hard to find, where else could you look? Where would a dinosaur hide here?'
    settingPhrases:
      garden: 'Outside the house'
      forest: 'Under the tall trees'
      meadow: 'In the long grass'
    pages:
      - altText: '{{.Setting}}, {{.Child}} points at big three-toed footprints.'
        2-3: 'Stomp, stomp, stomp. Big footprints! “Who’s there?” said {{.Child}}.'
        4-5: '{{.Setting}}, {{.Child}} found footprints. Three big toes! Stomp, stomp. “Ready or not, here I come!”'
        6-8: '{{.Setting}}, {{.Child}} found footprints. Three toes, and far too big for a chicken. “Ready or not, here I come!”'
        person: '“Not mine!” said {{.Item}}, checking.'
        place: 'Did they go all the way to {{.Item}}?'
        wordThread: 'Far off, someone giggled “{{.Item}}”.'

      - altText: 'At the pond the footprints stop. {{.Child}} meets a surprised duckling.'
        2-3: 'No more footprints! Just a duckling. “I’m still looking!”'
        4-5: 'Stomp, stomp… gone! Only a pond, and a duckling. {{.Child}} took the path round. “I’m still looking!”'
        6-8: 'Stomp, stomp… gone! A pond. “Wrong feet,” said a duckling. {{.Child}} took the path round. More prints! “Still looking!”'
        word: 'The duckling quacked, “{{.Item}}?”'
        wordThread: '{{.Child}} called “{{.Item}}”, but got a quack.'

      - altText: '{{.Child}} sits sadly by a puddle in the rain, while {{.Helper}} brings an umbrella.'
        2-3: 'Pitter, patter, rain! “Home?” asked {{.Helper}}. “I’m still looking!”'
        4-5: 'Stomp, stomp… splosh! Rain washed every toe away. “Home?” asked {{.Helper}}. {{.Child}} sniffed. “I’m still looking.”'
        6-8: 'Then rain washed every toe away. {{.Child}}’s socks went squelch. “There’s soup at home,” said {{.Helper}}. Soup! But… “No. Still looking.”'
        wordThread: 'Saying “{{.Item}}” always helped.'

      - altText: '{{.Child}} kneels to study a leaf beside a bush.'
        2-3: 'Look! A nibbled leaf. And another! Munch, munch, munch.'
        4-5: 'No footprints. But what was this? A nibbled leaf! And another! {{.Child}} followed them to a giggling bush.'
        6-8: 'If the feet left no clues, what about the other end? A nibbled leaf! Another! {{.Child}} followed them to a giggling bush.'
        word: 'The bush said, “{{.Item}}!”'
        place: 'No need to search {{.Item}}, then!'
        wordThread: 'There it went again: “{{.Item}}!”'

      - altText: 'Under a rainbow, {{.Child}} cheers as a little {{.Companion}} pops out beside the bush.'
        2-3: '“FOUND YOU!” A little {{.Companion}}! “Hooray! At last!”'
        4-5: '“FOUND YOU!” A little {{.Companion}}! “At last! I’ve been playing hide-and-seek for a million years!”'
        6-8: '“FOUND YOU!” A real {{.Companion}}! “At last! I’ve been hiding for seventy million years. Everyone else went home for soup!”'
        person: '“So THAT’s who!” laughed {{.Item}}.'
        word: 'Out came a happy roar: “{{.Item}}!”'
        place: 'It had even tried hiding at {{.Item}}.'
        wordThread: 'This time, “{{.Item}}” got a ROAR.'

      - altText: 'At sunset, the little {{.Companion}} lies with both eyes shut while {{.Child}} runs off to hide.'
        2-3: 'Then {{.Child}} hid. The {{.Companion}} counted. “One, two… snorrr.”'
        4-5: 'Now it was {{.Child}}’s turn to hide. Tip, tip, tiptoe. The {{.Companion}} counted. “One, two… snorrr.”'
        6-8: 'Back home, after soup, it was {{.Child}}’s turn to hide. “Count to ten. NOT seventy million!” “One,” said the {{.Companion}}. “Two… snorrr.”'
        wordThread: 'Then a bush giggled, “{{.Item}}!”'

  hi:
    title: '{{.Child}} और तीन उँगलियों वाले निशान'
    wordTitle: 'डायनासोर बोला, “{{.Item}}”'
    closingQuestion: 'कोई चीज़ न मिले तो और कहाँ-कहाँ ढूँढ सकते हैं? हमारे घर में डायनासोर कहाँ छिपता?'
    settingPhrases:
      garden: 'घर के ठीक बाहर'
      forest: 'ऊँचे पेड़ों के नीचे'
      meadow: 'लंबी घास में'
    pages:
      - altText: '{{.Setting}} पैरों के बड़े निशान हैं। {{.Child}} का इशारा उन्हीं की ओर है।'
        2-3: 'धम, धम! पैरों के बड़े निशान! {{.Child}} ने पूछा, “कौन?”'
        4-5: '{{.Setting}} {{.Child}} को पैरों के निशान मिले। तीन मोटी उँगलियाँ! धम, धम, धम। “चलो, ढूँढें!”'
        6-8: '{{.Setting}} {{.Child}} को पैरों के निशान मिले। तीन उँगलियाँ! पर इतनी बड़ी मुर्गी तो होती नहीं। “चलो, ढूँढें!”'
        person: '{{.Item}} ने कहा, “मेरे तो नहीं हैं!”'
        place: 'कोई {{.Item}} देखने निकला है क्या?'
        wordThread: 'दूर कोई हँसा, “{{.Item}}!”'

      - altText: 'तालाब पर निशान खत्म हो गए हैं। {{.Child}} के सामने बत्तख का हैरान बच्चा है।'
        2-3: 'अरे, निशान गायब! यह तो बत्तख है। “खोज जारी है!”'
        4-5: 'धम, धम… गायब! आगे तालाब था, और एक नन्ही बत्तख। {{.Child}} ने पूरा चक्कर लगाया। “खोज जारी है!”'
        6-8: 'धम, धम… गायब! आगे तालाब। बत्तख बोली, “मेरे नहीं!” {{.Child}} ने पूरा चक्कर लगाया, तो निशान फिर मिले। “खोज जारी है!”'
        word: '“{{.Item}}?” जवाब आया, “क्वैक!”'
        wordThread: '“{{.Item}}?” जवाब आया, “क्वैक!”'

      - altText: 'बारिश में पानी के गड्ढे के पास {{.Child}} का मुँह उतरा है। {{.Helper}} के पास छाता है।'
        2-3: 'टप-टप! निशान धुल गए। {{.Helper}} ने पूछा, “घर चलें?” “खोज जारी है!”'
        4-5: 'धम, धम… छप! बारिश सारे निशान धो गई। {{.Helper}} ने पूछा, “घर चलें?” {{.Child}} ने नाक पोंछी, “खोज जारी है।”'
        6-8: 'फिर बारिश सारे निशान धो गई। {{.Child}} के मोज़े तर! {{.Helper}} ने कहा, “घर पर पकौड़े हैं।” पकौड़े! पर… “नहीं। खोज जारी है।”'
        wordThread: '“{{.Item}}” कहते ही हिम्मत लौट आई।'

      - altText: 'झाड़ी के पास {{.Child}} की नज़र एक पत्ते पर टिकी है।'
        2-3: 'देखो, कुतरा हुआ पत्ता! एक और! कुतर, कुतर!'
        4-5: 'निशान तो नहीं, पर यह क्या? कुतरा हुआ पत्ता! एक और! पत्ते {{.Child}} को एक हँसती झाड़ी तक ले गए।'
        6-8: 'पैरों का सुराग नहीं, तो मुँह का सही! एक कुतरा हुआ पत्ता! एक और! पत्ते {{.Child}} को एक हँसती झाड़ी तक ले गए।'
        word: 'झाड़ी बोली, “{{.Item}}!”'
        place: 'इतनी देर में तो {{.Item}} देख आते!'
        wordThread: '“{{.Item}}!” फिर वही हँसी!'

      - altText: 'इंद्रधनुष के नीचे झाड़ी से नन्हा {{.Companion}} निकला है। {{.Child}} ने खुशी से हाथ उठाए हैं।'
        2-3: '“धप्पा!” अरे, नन्हा {{.Companion}}! वह खुशी से उछला।'
        4-5: '“धप्पा!” झाड़ी से {{.Companion}} लुढ़का, “आखिरकार! मैं करोड़ों साल से छुपन-छुपाई खेल रहा हूँ!”'
        6-8: '“धप्पा!” झाड़ी से {{.Companion}} लुढ़का, “आखिरकार! सात करोड़ साल से छिपा हूँ। बाकी सब तो पकौड़े खाने चले गए!”'
        person: '{{.Item}} ने कहा, “तो ये थे जनाब!”'
        word: 'वह खुशी से दहाड़ा, “{{.Item}}!”'
        place: 'छिपते-छिपते वह {{.Item}} भी देख आया था।'
        wordThread: '“{{.Item}}?” इस बार जवाब में दहाड़!'

      - altText: 'शाम को नन्हे {{.Companion.Oblique}} की आँखें बंद हैं। {{.Child}} ने छिपने के लिए दौड़ लगाई है।'
        2-3: 'अब छिपने की बारी {{.Child}} की। {{.Companion.Oblique}} ने गिना, “एक, दो… खर्र!”'
        4-5: 'अब छिपने की बारी {{.Child}} की थी। दबे पाँव, दबे पाँव! {{.Companion.Oblique}} ने आँखें मूँदीं, “एक, दो… खर्र!”'
        6-8: 'घर पर पकौड़ों के बाद {{.Child}} की बारी आई। “दस तक गिनना, सात करोड़ तक नहीं!” {{.Companion.Oblique}} ने गिना, “एक, दो… खर्र!”'
        wordThread: 'अब कोई और झाड़ी हँसी, “{{.Item}}!”'

  ml:
    title: '{{.Child}} കണ്ട വമ്പൻ കാൽപ്പാടുകൾ'
    wordTitle: 'ദിനോസർ പറഞ്ഞു: “{{.Item}}”'
    closingQuestion: 'തിരഞ്ഞിട്ടും കിട്ടിയില്ലെങ്കിൽ വേറെ എവിടെയൊക്കെ നോക്കാം? നമ്മുടെ വീട്ടിൽ ദിനോസർ എവിടെ ഒളിക്കും?'
    settingPhrases:
      garden: 'വീട്ടുമുറ്റത്ത്'
      forest: 'മരച്ചുവട്ടിൽ'
      meadow: 'പുൽമേട്ടിൽ'
    pages:
      - altText: '{{.Setting}} മൂന്നു വിരലുള്ള വലിയ കാൽപ്പാടുകൾ {{.Child}} ചൂണ്ടിക്കാണിക്കുന്നു.'
        2-3: 'ധും, ധും! വമ്പൻ കാൽപ്പാട്! {{.Child}} ചോദിച്ചു: “ആരാ?”'
        4-5: '{{.Setting}} {{.Child}} കാൽപ്പാടുകൾ കണ്ടു. മൂന്നു തടിയൻ വിരലുകൾ! ധും, ധും, ധും. “ഞാൻ കണ്ടുപിടിക്കും!”'
        6-8: '{{.Setting}} {{.Child}} കാൽപ്പാടുകൾ കണ്ടു. മൂന്നു വിരൽ! പക്ഷേ ഇത്ര വലിയ കോഴിയുണ്ടോ? “ആരായാലും ഞാൻ കണ്ടുപിടിക്കും!”'
        person: '“എന്റേതല്ല!” {{.Item}} പറഞ്ഞു.'
        place: 'ഇവ {{.Item}} വരെ പോകുമോ?'
        wordThread: 'ദൂരെ ആരോ ചിരിച്ചു: “{{.Item}}!”'

      - altText: 'കുളക്കരയിൽ കാൽപ്പാടുകൾ തീരുന്നു. {{.Child}} ഒരു താറാവിൻകുഞ്ഞിനെ കാണുന്നു.'
        2-3: 'കാൽപ്പാടു കാണാനില്ല! ഒരു താറാവു മാത്രം. “ഞാൻ കണ്ടുപിടിക്കും!”'
        4-5: 'ധും, ധും… കാണാനില്ല! ഒരു കുളവും താറാവും മാത്രം. {{.Child}} കുളം ചുറ്റി നടന്നു. “ഞാൻ കണ്ടുപിടിക്കും!”'
        6-8: 'ധും, ധും… മുന്നിൽ കുളം! “എന്റെ കാലല്ല,” താറാവു പറഞ്ഞു. {{.Child}} കുളം ചുറ്റി. അതാ, പിന്നെയും! “ഞാൻ കണ്ടുപിടിക്കും!”'
        word: '“{{.Item}}?” മറുപടി വെറും “ക്വാക്ക്”.'
        wordThread: '“{{.Item}}?” മറുപടി വെറും “ക്വാക്ക്”.'

      - altText: 'മഴയത്ത് {{.Child}} സങ്കടപ്പെട്ടിരിക്കുന്നു. കുടയുമായി {{.Helper}} അടുത്തുണ്ട്.'
        2-3: 'ചറപറ മഴ! {{.Helper}} ചോദിച്ചു: “വീട്ടിൽ പോയാലോ?” “ഞാൻ കണ്ടുപിടിക്കും!”'
        4-5: 'ചറപറ മഴ! പാടെല്ലാം മാഞ്ഞു. {{.Helper}} ചോദിച്ചു: “വീട്ടിൽ പോയാലോ?” {{.Child}} മൂക്കു തുടച്ചു: “ഞാൻ കണ്ടുപിടിക്കും.”'
        6-8: 'മഴയിൽ പാടെല്ലാം മാഞ്ഞു. {{.Child}} നനഞ്ഞൊട്ടി. {{.Helper}} പറഞ്ഞു: “വീട്ടിൽ പഴംപൊരിയുണ്ട്.” പഴംപൊരി! എന്നാലും… “ഞാൻ കണ്ടുപിടിക്കും.”'
        wordThread: '“{{.Item}}” പറഞ്ഞപ്പോൾ ഉഷാറായി.'

      - altText: 'കുറ്റിച്ചെടിക്കരികിൽ മുട്ടുകുത്തി {{.Child}} ഒരില പരിശോധിക്കുന്നു.'
        2-3: 'ദാ, ആരോ കടിച്ച ഇല! ഇനിയുമുണ്ട്! കറുമുറു!'
        4-5: 'കാൽപ്പാടില്ല. പക്ഷേ, ആരോ കടിച്ച ഒരില! ഇനിയുമുണ്ട്! {{.Child}} ചെന്നെത്തിയത് ചിരിക്കുന്നൊരു ചെടിയുടെ മുന്നിൽ.'
        6-8: 'കാലിന്റെ പാടില്ലെങ്കിൽ പല്ലിന്റെ പാട്! ദാ, കടിച്ച ഇലകൾ! {{.Child}} ചെന്നെത്തിയത് ചിരിക്കുന്നൊരു ചെടിയുടെ മുന്നിൽ.'
        word: 'ചെടി പറഞ്ഞു: “{{.Item}}!”'
        place: 'ഇനി {{.Item}} വരെ തിരയേണ്ട!'
        wordThread: '“{{.Item}}!” അതേ ചിരി!'

      - altText: 'മഴവില്ലിനു താഴെ, ചെടിക്കു പിന്നിൽനിന്ന് {{.Companion}} വരുന്നു. {{.Child}} തുള്ളിച്ചാടുന്നു.'
        2-3: '“കണ്ടേ, സാറ്റ്!” അതാ, ഒരു {{.Companion}}!'
        4-5: '“കണ്ടേ, സാറ്റ്!” ഒരു {{.Companion}} ഉരുണ്ടുവന്നു: “ഹാവൂ! എത്ര കോടി കൊല്ലമായി ഞാൻ ഒളിച്ചുകളിക്കുന്നു!”'
        6-8: '“കണ്ടേ, സാറ്റ്!” ഒരു {{.Companion}}! “ഹാവൂ! ഏഴു കോടി കൊല്ലമായി ഒളിച്ചിരിക്കുന്നു. മറ്റുള്ളവർ പഴംപൊരി തിന്നാൻ പോയി!”'
        person: '“അമ്പടാ!” {{.Item}} ചിരിച്ചു.'
        word: 'പിന്നെയൊരാർപ്പുവിളി: “{{.Item}}!”'
        place: '{{.Item}} വരെ പോയി ഒളിച്ചിട്ടുണ്ടത്രേ!'
        wordThread: '“{{.Item}}?” ഇത്തവണ മറുപടി ഒരലർച്ച!'

      - altText: 'സന്ധ്യക്ക് {{.Companion}} കണ്ണടച്ചു കിടക്കുന്നു. {{.Child}} ഒളിക്കാൻ ഓടുന്നു.'
        2-3: 'ഇനി {{.Child}} ഒളിക്കും. {{.Companion}} എണ്ണി: “ഒന്ന്, രണ്ട്… ഖുർർ!”'
        4-5: 'ഇനി {{.Child}} ഒളിക്കും. പമ്മിപ്പമ്മി! {{.Companion}} കണ്ണടച്ച് എണ്ണി: “ഒന്ന്, രണ്ട്… ഖുർർ!”'
        6-8: 'പഴംപൊരി തിന്നിട്ട് {{.Child}} ഒളിക്കാനോടി. “പത്തുവരെ മതി, ഏഴു കോടി വേണ്ട!” {{.Companion}} എണ്ണി: “ഒന്ന്, രണ്ട്… ഖുർർ!”'
        wordThread: 'വേറൊരു ചെടി ചിരിച്ചു: “{{.Item}}!”'

  fr:
    title: '{{.Child}} et la piste à trois orteils'
    wordTitle: 'Le dinosaure qui disait « {{.Item}} »'
    closingQuestion: 'Quand tu ne trouves pas, où peux-tu chercher encore ? Où se cacherait un dinosaure, chez nous ?'
    settingPhrases:
      garden: 'Devant la maison'
      forest: 'Sous les arbres'
      meadow: 'Dans l’herbe haute'
    pages:
      - altText: '{{.Setting}}, {{.Child}} montre de grandes empreintes à trois orteils.'
        2-3: 'Poum, poum, poum. Des traces ! « Qui est là ? » dit {{.Child}}.'
        4-5: '{{.Setting}}, {{.Child}} trouve des traces. Trois gros orteils ! Poum, poum, poum. « Caché ou pas, j’arrive ! »'
        6-8: '{{.Setting}}, {{.Child}} trouve des traces. Trois orteils, bien trop gros pour une poule. « Caché ou pas, j’arrive ! »'
        person: '« Ce n’est pas moi ! » dit {{.Item}}.'
        place: 'La piste file vers {{.Item}} !'
        wordThread: 'Au loin, on pouffe : « {{.Item}} ! »'

      - altText: 'Les traces s’arrêtent à la mare. {{.Child}} rencontre un caneton étonné.'
        2-3: 'Plus de traces ! Juste un caneton. « Je cherche encore ! »'
        4-5: 'Poum, poum… plus rien ! Juste une mare et un caneton. {{.Child}} en fait tout le tour. « Je cherche encore ! »'
        6-8: 'Poum, poum… une mare ! « Pas ma pointure », dit un caneton. {{.Child}} fait le tour. Des traces ! « Je cherche encore ! »'
        word: 'Le caneton cancane « {{.Item}} ».'
        wordThread: 'On appelle : « {{.Item}} ? » Coin !'

      - altText: 'Sous la pluie, {{.Child}} se désole près d’une flaque. À côté, {{.Helper}} apporte un parapluie.'
        2-3: 'Plic, ploc, il pleut ! « On rentre ? » dit {{.Helper}}. « Je cherche encore ! »'
        4-5: 'Poum, poum… splatch ! La pluie efface tout. « On rentre ? » demande {{.Helper}}. {{.Child}} renifle. « Je cherche encore. »'
        6-8: 'La pluie efface tout. {{.Child}} dégouline. « Il y a des crêpes à la maison », dit {{.Helper}}. Des crêpes ! « Non… Je cherche encore. »'
        wordThread: 'Dire « {{.Item}} », ça redonne du courage.'

      - altText: 'À genoux près d’un buisson, {{.Child}} examine une feuille.'
        2-3: 'Oh ! Une feuille grignotée. Et une autre ! Cronch, cronch.'
        4-5: 'Plus de traces. Mais… une feuille grignotée ! Et une autre ! {{.Child}} les suit jusqu’à un buisson qui rigole.'
        6-8: 'Plus de traces de pieds ? Et de dents, alors ? Une feuille grignotée ! Une autre ! {{.Child}} arrive à un buisson qui rigole.'
        word: 'Le buisson dit « {{.Item}} ».'
        place: 'Inutile de fouiller {{.Item}} !'
        wordThread: 'Encore ce rire : « {{.Item}} ! »'

      - altText: 'Sous un arc-en-ciel, un petit {{.Companion}} sort du buisson. {{.Child}} saute de joie.'
        2-3: '« TROUVÉ ! » Un petit {{.Companion}} ! « Hourra ! » rugit-il.'
        4-5: '« TROUVÉ ! » Un {{.Companion}} déboule. « Enfin ! Je joue à cache-cache depuis des millions d’années ! »'
        6-8: '« TROUVÉ ! » Un {{.Companion}} ! « Enfin ! Cent millions d’années que je me cache. Les autres sont partis manger des crêpes ! »'
        person: '« Ça alors ! » s’écrie {{.Item}}.'
        word: 'Il rugit de joie : « {{.Item}} ! »'
        place: 'Il a même essayé {{.Item}} !'
        wordThread: 'On appelle : « {{.Item}} ? » GRAOU !'

      - altText: 'Le soir, le petit {{.Companion}} ferme les yeux et {{.Child}} court se cacher.'
        2-3: 'À {{.Child}} de se cacher ! Le {{.Companion}} compte. « Un, deux… rrron. »'
        4-5: 'Au tour {{elideWord "de" .Child}} de se cacher. Tip, tip, tip. Le {{.Companion}} ferme les yeux. « Un, deux… rrron. »'
        6-8: 'Après les crêpes, {{.Child}} file se cacher. « Compte jusqu’à dix, pas cent millions ! » « Un, dit le {{.Companion}}. Deux… rrron. »'
        wordThread: 'Un buisson pouffe : « {{.Item}} ! »'
