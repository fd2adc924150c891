id: dragon-rain-cloud
moral: feelings
themes: [dragons]
topics: [rain]
fixedWeather: true
companions: [dragon]
helperCreatures: [rabbit, bear]
settings: [mountain, cave, meadow, forest]

scenes:
  - sky: morning
    shot: wide
    person: {pose: wave, expression: smile, mood: happy}
    figures:
      - {role: child, pose: run, expression: happy}
      - {prop: ball}
  - sky: morning
    shot: medium
    figures:
      - {role: child, pose: stand, expression: worried}
      - {role: companion, mood: sad, facing: left}
      - {prop: rain-cloud}
  - sky: afternoon
    shot: medium
    person: {pose: wave, expression: laugh, mood: happy}
    figures:
      - {role: child, pose: cheer, expression: laugh}
      - {prop: drum}
      - {role: companion, mood: sad, facing: left}
      - {prop: rain-cloud}
  - sky: overcast
    shot: medium
    helper: {pose: offer, expression: thoughtful, mood: calm, heldProp: umbrella}
    figures:
      - {role: child, pose: think, expression: thoughtful}
      - {role: companion, mood: sad, facing: left}
      - {prop: rain-cloud}
  - sky: overcast
    shot: close
    figures:
      - {role: child, pose: sit, expression: content}
      - {role: companion, mood: sad, facing: left}
      - {prop: rain-cloud}
  - setting: meadow
    sky: sunset
    weather: rainbow
    shot: wide
    figures:
      - {role: child, pose: kneel, expression: happy}
      - {prop: ball}
      - {role: companion, mood: calm, facing: left}

languages:
  en:
    title: '{{.Child}} and the Drizzly Dragon'
    closingQuestion: 'When you feel drizzly, what helps most: a joke, a cuddle, or someone sitting close?'
    settingPhrases:
      mountain: 'On the mountain'
      cave: 'By the cave'
      meadow: 'In the meadow'
      forest: 'In the forest'
    pages:
      - altText: '{{.Setting}}, {{.Child}} runs after a ball in the sunshine.'
        2-3: 'Sunny day! “Dragon, come and play!” called {{.Child}}.'
        4-5: 'What a sunny day! {{.Child}} brought the bounciest ball. “Dragon, Dragon, come and play!”'
        6-8: 'Playing ball with a dragon is just like football, only warmer. “Dragon, Dragon, come and play!” called {{.Child}}.'
        person: '“Yoo-hoo!” called {{.Item}}.'
        word: 'Then came their secret call: “{{.Item}}!”'
        place: 'That ball could bounce over {{.Item}}!'

      - altText: '{{.Child}} finds the dragon sitting under a dragon-sized rain cloud.'
        2-3: 'Dragon was sad, under a cloud. Drizzle, drizzle, sniff.'
        4-5: 'But one little grey cloud was raining, only on Dragon. “I’m sad.” Drizzle, drizzle, sniff.'
        6-8: 'But Dragon sat under a dragon-sized cloud. Drizzle, drizzle, sniff. “I woke up sad, and I don’t even know why.”'
        place: 'Not even {{.Item}} sounded fun.'

      - altText: '{{.Child}} dances by a drum. The cloud keeps raining on the dragon.'
        2-3: 'Boom-ba-boom! {{.Child}} danced. Drizzle, drizzle, SNIFF.'
        4-5: '“Cheer up!” {{.Child}} drummed, pulled faces and did the wiggly chicken dance. Drizzle, drizzle, SNIFF.'
        6-8: '{{.Child}} tried drumming, six jokes and the chicken dance. “Very funny,” sobbed Dragon. “Now I’m sad that I can’t laugh.”'
        person: 'Even {{.Item}} did a wiggle.'
        word: 'Not even “{{.Item}}” got a smile.'

      - altText: '{{.Child}} looks at the sad dragon and thinks. Close by, {{.Helper}} has an umbrella.'
        2-3: '“Umbrella?” asked {{.Helper}}. But Dragon looked so lonely.'
        4-5: '“The cloud won’t go!” “Maybe it hasn’t finished,” said {{.Helper}}. Hmm. {{.Child}} had a quieter idea.'
        6-8: '“I can’t make it stop!” “Maybe it needs to rain,” said {{.Helper}}. {{.Child}} could wait somewhere dry. But Dragon looked so alone.'

      - altText: '{{.Child}} sits quietly with the dragon and the cloud.'
        2-3: '{{.Child}} sat with Dragon. Drizzle… drizzle… plip.'
        4-5: 'Squelch. {{.Child}} sat down beside Dragon. “You can be sad. I’ll stay.” Drizzle… drizzle… plip.'
        6-8: 'Squelch. {{.Child}} sat down. “I’m no fun today,” said Dragon. “You don’t have to be.” They sat, and sat. Drizzle… drizzle… plip.'

      - altText: 'Under a rainbow, {{.Child}} rolls the ball gently to the smiling dragon.'
        2-3: 'A rainbow! “{{.Child}}, come and play!” said Dragon.'
        4-5: 'The cloud was all rained out. Dragon dried {{.Child}}’s socks with one warm puff. “Now come and play?”'
        6-8: 'At last the cloud ran out of rain. Dragon dried {{.Child}}’s socks, and only toasted one. “Come and play? Just gently.”'
        word: 'Then out came a small, warm “{{.Item}}”.'
        place: 'The rainbow reached as far as {{.Item}}.'

  hi:
    title: '{{.Child}} और रिमझिम ड्रैगन'
    closingQuestion: 'मन उदास हो तो तुम्हें क्या अच्छा लगता है: चुटकुला, झप्पी, या किसी का पास बैठना?'
    settingPhrases:
      mountain: 'पहाड़ पर'
      cave: 'गुफा के पास'
      meadow: 'हरे मैदान में'
      forest: 'जंगल में'
    pages:
      - altText: '{{.Setting}} धूप खिली है। {{.Child}} ने गेंद के पीछे दौड़ लगाई है।'
        2-3: 'धूप खिली! {{.Child}} ने पुकारा, “ड्रैगन, आओ खेलें!”'
        4-5: 'क्या बढ़िया धूप थी! {{.Child}} ने गेंद उछाली और पुकारा, “ड्रैगन, ड्रैगन, आओ खेलें!”'
        6-8: 'ड्रैगन के साथ गेंद खेलने में बड़ा मज़ा है, बस गेंद ज़रा गरम हो जाती है। {{.Child}} ने पुकारा, “ड्रैगन, आओ खेलें!”'
        person: '{{.Item}} ने भी आवाज़ लगाई।'
        word: 'फिर दोनों की ख़ास पुकार: “{{.Item}}!”'
        place: 'गेंद {{.Item}} पार करने को तैयार थी!'

      - altText: 'ड्रैगन के सिर पर छोटा-सा बादल बरस रहा है। {{.Child}} के चेहरे पर चिंता है।'
        2-3: 'ड्रैगन उदास था। सिर पर बादल! रिमझिम, रिमझिम, सुड़-सुड़!'
        4-5: 'पर ड्रैगन के सिर पर उसका अपना छोटा-सा बादल था। “मैं उदास हूँ।” रिमझिम, रिमझिम, सुड़-सुड़!'
        6-8: 'पर ड्रैगन अपने छोटे-से बादल के नीचे बैठा था। रिमझिम, रिमझिम, सुड़-सुड़! “सुबह से मन उदास है। पता नहीं क्यों।”'
        place: '{{.Item}} देखने का भी मन न था।'

      - altText: 'ढोल के पास {{.Child}} ने ठुमका लगाया है। ड्रैगन पर बादल अब भी बरस रहा है।'
        2-3: 'ढम-ढमा-ढम! {{.Child}} ने नाच दिखाया। रिमझिम, रिमझिम, सुड़-सुड़!'
        4-5: '“हँसो न!” {{.Child}} ने ढोल बजाया, मुँह बनाए, मुर्गे वाला नाच दिखाया। रिमझिम, रिमझिम, सुड़-सुड़!'
        6-8: '{{.Child}} ने ढोल बजाया, छह चुटकुले सुनाए, ठुमके लगाए। ड्रैगन सुबका, “बहुत बढ़िया। अब दुख यह है कि हँसी नहीं आ रही।”'
        person: '{{.Item}} ने भी ठुमका लगाया।'
        word: '“{{.Item}}” सुनकर भी वह न हँसा।'

      - altText: '{{.Child}} की नज़र उदास ड्रैगन पर है। {{.Helper}} के पास छाता है।'
        2-3: '{{.Helper}} ने कहा, “छाते में आ जाओ।” पर ड्रैगन तो अकेला था!'
        4-5: '{{.Child}} ने कहा, “यह बादल जाता ही नहीं!” {{.Helper}} ने समझाया, “शायद इसे अभी और बरसना है।” हम्म…'
        6-8: '“यह रुकता ही नहीं!” {{.Helper}} ने कहा, “शायद इसे बरस लेना है।” तो क्या सूखे में बैठकर इंतज़ार करें? पर ड्रैगन कितना अकेला था!'

      - altText: 'बादल के नीचे ड्रैगन को {{.Child}} का साथ मिला है।'
        2-3: '{{.Child}} {{selectForm .Child "ड्रैगन के पास बैठ गई" "ड्रैगन के पास बैठ गया" "ने बैठकर ड्रैगन का साथ दिया"}}। रिमझिम… रिमझिम… टिप।'
        4-5: 'छप! {{.Child}} ने पास बैठकर कहा, “रोना है तो रो लो। मैं यहीं हूँ।” रिमझिम… रिमझिम… टिप।'
        6-8: 'ड्रैगन बोला, “आज मेरे साथ मज़ा नहीं आएगा।” {{.Child}} ने पास बैठकर कहा, “कोई बात नहीं।” दोनों बैठे रहे। रिमझिम… रिमझिम… टिप।'

      - altText: 'इंद्रधनुष के नीचे {{.Child}} ने मुस्कुराते ड्रैगन की ओर गेंद लुढ़काई है।'
        2-3: 'बादल गया! ड्रैगन बोला, “{{.Child}}, आओ खेलें!”'
        4-5: 'बादल बरसकर खाली हो गया। ड्रैगन ने गरम फूँक से {{.Child}} के मोज़े सुखाए। “अब आओ, खेलें?”'
        6-8: 'आख़िर बादल खाली हो गया। ड्रैगन ने {{.Child}} के मोज़े सुखाए। बस एक ज़रा सिंक गया! फिर बोला, “आओ खेलें? धीरे-धीरे।”'
        word: 'और हौले से कहा, “{{.Item}}।”'
        place: 'इंद्रधनुष ऐसा कि {{.Item}} भी रँग जाए!'

  ml:
    title: '{{.Child}} കൂട്ടിരുന്ന മഴഡ്രാഗൺ'
    closingQuestion: 'സങ്കടം വരുമ്പോൾ എന്താണ് ഇഷ്ടം: തമാശയോ, കെട്ടിപ്പിടിത്തമോ, ആരെങ്കിലും അടുത്തിരിക്കുന്നതോ?'
    settingPhrases:
      mountain: 'മലമുകളിൽ'
      cave: 'ഗുഹയ്ക്കരികിൽ'
      meadow: 'പുൽമേട്ടിൽ'
      forest: 'കാട്ടിൽ'
    pages:
      - altText: '{{.Setting}} നല്ല വെയിലത്ത് {{.Child}} പന്തിനു പിന്നാലെ ഓടുന്നു.'
        2-3: 'നല്ല വെയിൽ! {{.Child}} വിളിച്ചു: “ഡ്രാഗണേ, കളിക്കാൻ വാ!”'
        4-5: 'എന്തു നല്ല വെയിൽ! {{.Child}} പന്തുമായി ഓടിവന്നു: “ഡ്രാഗണേ, ഡ്രാഗണേ, കളിക്കാൻ വാ!”'
        6-8: 'ഡ്രാഗണിന്റെ കൂടെ പന്തുകളിക്കാൻ നല്ല രസമാണ്. പന്തിത്തിരി ചൂടാകുമെന്നേയുള്ളൂ! {{.Child}} വിളിച്ചു: “കളിക്കാൻ വാ!”'
        person: '{{.Item}} നീട്ടി വിളിച്ചു: “കൂയ്!”'
        word: '“{{.Item}}!” അതാണവരുടെ രഹസ്യവിളി.'
        place: 'ആ വിളി {{.Item}} വരെ കേട്ടു.'

      - altText: 'ഡ്രാഗണിന്റെ തലയ്ക്കു മീതെ ഒരു കുഞ്ഞുമേഘം പെയ്യുന്നു. {{.Child}} വിഷമത്തോടെ നോക്കുന്നു.'
        2-3: 'ഡ്രാഗണിനു സങ്കടം. മീതെയൊരു മേഘം. ചന്നം പിന്നം, ങീ!'
        4-5: 'ഡ്രാഗണിന്റെ തലയ്ക്കു മീതെ മാത്രം ഒരു കുഞ്ഞുമേഘം! “എനിക്കു സങ്കടമാ.” ചന്നം പിന്നം, ങീ!'
        6-8: 'സ്വന്തം കുഞ്ഞുമേഘത്തിനു കീഴിലായിരുന്നു ഡ്രാഗൺ. ചന്നം പിന്നം, ങീ! “രാവിലെ മുതൽ സങ്കടമാ. എന്തിനാണെന്നറിയില്ല.”'
        place: '{{.Item}} കാണാൻപോലും ഉത്സാഹമില്ല.'

      - altText: 'ചെണ്ടയ്ക്കരികിൽ {{.Child}} നൃത്തം ചെയ്യുന്നു. ഡ്രാഗണിന്റെ മേൽ മഴ തുടരുന്നു.'
        2-3: 'ഡും ഡും! {{.Child}} തുള്ളിക്കളിച്ചു. ചന്നം പിന്നം, ങീ!'
        4-5: '“ഒന്നു ചിരിക്ക്!” {{.Child}} ചെണ്ട കൊട്ടി, കോക്രി കാട്ടി, കോഴിനൃത്തമാടി. ചന്നം പിന്നം, ങീ, ങീ!'
        6-8: '{{.Child}} ചെണ്ട കൊട്ടി, തമാശ പറഞ്ഞു, കോഴിനൃത്തമാടി. ഡ്രാഗൺ തേങ്ങി: “കൊള്ളാം. ചിരി വരാത്തതാ ഇപ്പോൾ സങ്കടം.”'
        person: '{{.Item}} കൂടെ ചുവടുവെച്ചു.'
        word: '“{{.Item}}” എന്നു കേട്ടിട്ടും ചിരിയില്ല.'

      - altText: 'ഡ്രാഗണിനെ നോക്കി {{.Child}} ആലോചിക്കുന്നു. കുടയുമായി {{.Helper}} അടുത്തുണ്ട്.'
        2-3: '{{.Helper}} വിളിച്ചു: “കുടയിലേക്കു വാ.” പക്ഷേ ഡ്രാഗൺ തനിച്ചല്ലേ?'
        4-5: '{{.Child}} ചോദിച്ചു: “ഈ മേഘമെന്താ പോകാത്തത്?” {{.Helper}} പറഞ്ഞു: “പെയ്തു തീർന്നുകാണില്ല.” ഉം…'
        6-8: '“ഇതു നിൽക്കുന്നില്ലല്ലോ!” {{.Helper}} പറഞ്ഞു: “അതു പെയ്തുതീരട്ടെ.” നനയാതെ മാറിനിന്നാലോ? പക്ഷേ ഡ്രാഗൺ തനിച്ചല്ലേ?'

      - altText: 'മേഘത്തിനു കീഴിൽ ഡ്രാഗണിന്റെ അടുത്ത് {{.Child}} മിണ്ടാതെ ഇരിക്കുന്നു.'
        2-3: '{{.Child}} ഡ്രാഗണിനു കൂട്ടിരുന്നു. ചന്നം… പിന്നം… ടിപ്.'
        4-5: '{{.Child}} ഡ്രാഗണിന്റെ അടുത്തിരുന്നു. “കരഞ്ഞോളൂ. ഞാനിവിടെയുണ്ട്.” ചന്നം… പിന്നം… ടിപ്.'
        6-8: '“ഇന്നെന്റെ കൂടെ ഒരു രസവും കാണില്ല.” “സാരമില്ല.” {{.Child}} അടുത്തിരുന്നു. അവർ അങ്ങനെ ഏറെനേരം ഇരുന്നു. ചന്നം… പിന്നം… ടിപ്.'

      - altText: 'മഴവില്ലിനു താഴെ {{.Child}} ഡ്രാഗണിന്റെ നേരെ പന്തുരുട്ടുന്നു.'
        2-3: 'മഴവില്ല്! ഡ്രാഗൺ വിളിച്ചു: “കളിക്കാൻ വാ!” {{.Child}} ചിരിച്ചു.'
        4-5: 'മേഘം പെയ്തുതീർന്നു. {{.Child}} ഇട്ടിരുന്ന ഉടുപ്പ് ഡ്രാഗൺ ഊതിയുണക്കി. “ഇനി കളിക്കാൻ വാ!”'
        6-8: 'മേഘം പെയ്തുതീർന്നു. {{.Child}} ഇട്ടിരുന്ന സോക്സ് ഡ്രാഗൺ ഊതിയുണക്കി. ഒരെണ്ണം പപ്പടമായി! “കളിക്കാൻ വാ. പതുക്കെ മതി.”'
        word: 'പിന്നെ പതുക്കെ പറഞ്ഞു: “{{.Item}}.”'
        place: 'മഴവില്ല് {{.Item}} വരെ നീണ്ടു.'

  fr:
    title: '{{.Child}} et le dragon tout mouillé'
    closingQuestion: 'Quand tu as ton petit nuage, que préfères-tu : une blague, un câlin, ou quelqu’un tout près ?'
    settingPhrases:
      mountain: 'Sur la montagne'
      cave: 'Près de la grotte'
      meadow: 'Dans le pré'
      forest: 'Dans la forêt'
    pages:
      - altText: '{{.Setting}}, {{.Child}} court au soleil derrière un ballon.'
        2-3: 'Quel soleil ! « Dragon, tu viens jouer ? » crie {{.Child}}.'
        4-5: 'Quel beau soleil ! {{.Child}} arrive avec son meilleur ballon. « Dragon, Dragon, tu viens jouer ? »'
        6-8: 'Jouer au ballon avec un dragon, c’est comme le foot, en plus chaud. « Dragon, Dragon, tu viens jouer ? » crie {{.Child}}.'
        person: '« Ohé ! » ajoute {{.Item}}.'
        word: 'Puis leur cri secret : « {{.Item}} ! »'
        place: 'Tout brille, même {{.Item}}.'

      - altText: '{{.Child}} trouve le dragon assis sous un petit nuage de pluie.'
        2-3: 'Dragon est triste sous son nuage. Flic, floc, snif.'
        4-5: 'Mais Dragon a un petit nuage gris, rien qu’à lui. « Je suis triste », dit-il. Flic, floc, snif.'
        6-8: 'Mais Dragon est assis sous un nuage rien qu’à lui. Flic, floc, snif. « Je suis triste, et je ne sais même pas pourquoi. »'
        place: 'Même {{.Item}} ne le tente pas.'

      - altText: '{{.Child}} danse près d’un tambour. Il pleut toujours sur le dragon.'
        2-3: 'Badaboum ! {{.Child}} danse. Flic, floc, SNIF.'
        4-5: '« Souris ! » {{.Child}} essaie le tambour, les grimaces et la danse de la poule. Flic, floc, SNIF.'
        6-8: '{{.Child}} tente le tambour et la danse de la poule. « Très drôle, sanglote Dragon. Ça me rend triste de ne pas rire. »'
        person: 'Même {{.Item}} se trémousse.'
        word: 'Même « {{.Item}} » ne le déride pas.'

      - altText: '{{.Child}} regarde le dragon triste et réfléchit. À côté, {{.Helper}} propose un parapluie.'
        2-3: '« Viens à l’abri », dit {{.Helper}}. Mais Dragon est tout seul…'
        4-5: '« Ce nuage ne part pas ! » « Il n’a peut-être pas fini », dit {{.Helper}}. {{.Child}} a une idée plus douce.'
        6-8: '« Rien ne l’arrête ! » « Il a peut-être besoin de pleuvoir », dit {{.Helper}}. Attendre au sec ? Mais Dragon a l’air si seul…'

      - altText: '{{.Child}} tient compagnie au dragon sous son nuage.'
        2-3: '{{.Child}} s’assoit avec Dragon. Flic… floc… plip.'
        4-5: 'Splotch. {{.Child}} s’assoit près de Dragon. « Tu peux être triste. Je reste. » Flic… floc… plip.'
        6-8: 'Splotch. {{.Child}} s’assoit. « Je ne suis pas drôle, aujourd’hui », dit Dragon. « Tu n’es pas obligé. » Le temps passe. Flic… floc… plip.'

      - altText: 'Sous un arc-en-ciel, {{.Child}} fait rouler le ballon vers le dragon qui sourit.'
        2-3: 'Un arc-en-ciel ! « {{.Child}}, tu viens jouer ? » dit Dragon.'
        4-5: 'Le nuage est vide. D’un souffle tiède, Dragon sèche les chaussettes {{elideWord "de" .Child}}. « Tu viens jouer ? »'
        6-8: 'Le nuage est vide. Dragon sèche les chaussettes {{elideWord "de" .Child}}, et n’en grille qu’une. « Tu viens jouer ? Tout doucement. »'
        word: 'Puis il murmure : « {{.Item}}. »'
        place: 'L’arc-en-ciel enjambe {{.Item}}.'
