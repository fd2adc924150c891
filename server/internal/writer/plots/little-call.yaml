id: little-call
moral: confidence
themes: [animals]
companions: [duckling]
helperCreatures: [rabbit, bear]
settings: [meadow, farm, forest]

scenes:
  - sky: morning
    shot: wide
    figures:
      - {creature: lion, mood: happy}
      - {role: child, pose: shy, expression: smile}
      - {creature: calf, mood: happy, facing: left}
  - sky: afternoon
    shot: medium
    helper: {pose: stand, expression: worried, mood: surprised}
    figures:
      - {role: child, pose: kneel, expression: worried}
      - {prop: nest-empty}
  - sky: afternoon
    weather: wind
    shot: wide
    figures:
      - {creature: lion, mood: happy}
      - {creature: calf, mood: surprised}
      - {role: child, pose: cheer, expression: determined}
      - {prop: bush}
  - sky: sunset
    shot: close
    person: {pose: stand, expression: thoughtful, mood: calm}
    figures:
      - {role: child, pose: think, expression: thoughtful}
      - {prop: bush}
  - sky: sunset
    shot: medium
    person: {pose: stand, expression: happy, mood: happy}
    figures:
      - {role: child, pose: kneel, expression: happy}
      - {role: companion, mood: walking, facing: left}
      - {prop: bush}
  - sky: dusk
    weather: fireflies
    shot: medium
    figures:
      - {creature: lion, mood: calm}
      - {role: child, pose: sit, expression: content}
      - {role: companion, mood: asleep, facing: left}
      - {creature: calf, mood: calm, facing: left}

languages:
  en:
    title: '{{.Child}} and the Little Yoo-Hoo'
    closingQuestion: 'What would your very own call sound like? Shall I answer it?'
    settingPhrases:
      meadow: 'Out in the meadow'
      farm: 'Behind the barn'
      forest: 'Under the tall trees'
    pages:
      - altText: '{{.Setting}}, {{.Child}} stands shyly between a roaring lion and a mooing calf.'
        2-3: 'Lion went ROAR. Calf went MOO. {{.Child}} went… “Yoo-hoo.”'
        4-5: 'Lion had a ROAR. Calf had a MOO. And {{.Child}}? Just a little “yoo-hoo”.'
        6-8: 'Lion’s ROAR shook the leaves. Calf’s MOO shook the ground. {{.Child}} wished for a call like that, but had only “yoo-hoo”.'
        word: 'And, on a good day, “{{.Item}}”.'
        place: 'Lion could be heard from {{.Item}}!'

      - altText: '{{.Child}} kneels by an empty nest, and {{.Helper}} looks worried.'
        2-3: '“Oh no!” said {{.Helper}}. “Where is Duckling?”'
        4-5: '“Come quick!” called {{.Helper}}. “The nest is empty. Somebody must call Duckling home!”'
        6-8: '“Come quick!” called {{.Helper}}. “Duckling has wandered off, and it will soon be dark. We need someone with a really good call.”'

      - altText: 'The lion, the calf and {{.Child}} all shout towards a bush.'
        2-3: 'ROAR! MOO! {{.Child}} tried too. “ROO-MOAR!” No Duckling.'
        4-5: 'ROAR! went Lion. MOO! went Calf. {{.Child}} tried both at once. “ROO-MOAR!” No Duckling.'
        6-8: 'ROAR! MOO! A yoo-hoo seemed no use, so {{.Child}} borrowed a bit of each. “ROO-MOAR!” No Duckling. Just a trembling bush.'
        word: 'They even bellowed “{{.Item}}!”'
        place: 'Had Duckling gone to {{.Item}}?'

      - altText: '{{.Child}} looks thoughtfully at the bush.'
        2-3: 'Too loud! “Shh,” said {{.Child}}. “My turn.”'
        4-5: '{{.Child}} thought. “If I were tiny, I’d hide from all that. Hush, everyone. My turn.”'
        6-8: '“If I were lost,” thought {{.Child}}, “would I run towards THAT?” It takes nerve to shush a lion. “Shh, please. My turn.”'
        person: '“Go on,” whispered {{.Item}}.'

      - altText: '{{.Child}} kneels and calls softly. The duckling waddles out from the bush.'
        2-3: '“Yoo-hoo.” Peep! “Yoo-hoo.” Peep, peep! It’s Duckling!'
        4-5: '“Yoo-hoo,” called {{.Child}}. Peep! “Yoo-hoo.” Out waddled Duckling. “I was hiding from the Roo-Moar!”'
        6-8: '“Yoo-hoo,” called {{.Child}}, soft as a feather. Out waddled Duckling. “Oh, it’s you! There’s a big Roo-Moar about!”'
        person: '“Just the right size,” said {{.Item}}.'
        word: 'Duckling peeped, “{{.Item}}!”'

      - altText: 'Among the fireflies, {{.Child}} sits with the lion, the calf and the sleeping duckling.'
        2-3: 'A tiny roar. A tiny moo. Goodnight, Duckling. Yoo-hoo.'
        4-5: 'Lion whispered a roar. Calf whispered a moo. But Duckling would only sleep to {{.Child}}’s “yoo-hoo”.'
        6-8: 'Lion still had a roar. Calf still had a moo. {{.Child}} had a sleeping duckling, and wouldn’t swap that for anything. Yoo-hoo.'
        place: 'Duckling dreamed of {{.Item}}.'

  hi:
    title: '{{.Child}} की नन्ही पुकार'
    closingQuestion: 'तुम्हारी अपनी पुकार कैसी होगी? पुकारो, मैं जवाब दूँ?'
    settingPhrases:
      meadow: 'हरे मैदान में'
      farm: 'खेत के पास'
      forest: 'ऊँचे पेड़ों के नीचे'
    pages:
      - altText: '{{.Setting}} शेर दहाड़ रहा है, बछड़ा रँभा रहा है। बीच में {{.Child}} को झिझक हो रही है।'
        2-3: 'शेर बोला गुर्र! बछड़ा बोला म्बाँ! और {{.Child}}? “आ-जा, आ-जा।”'
        4-5: 'शेर दहाड़ता, “गुर्र!” बछड़ा रँभाता, “म्बाँ!” और {{.Child}} के पास? बस नन्हा-सा “आ-जा, आ-जा”।'
        6-8: 'शेर की गुर्र से पत्ते हिलते, बछड़े की म्बाँ से धरती। {{.Child}} को भी ऐसी बोली चाहिए थी। पर निकलता बस “आ-जा, आ-जा”।'
        word: 'और कभी-कभी “{{.Item}}”।'
        place: 'शेर की दहाड़ तो {{.Item}} घूम आती!'

      - altText: '{{.Child}} ने खाली घोंसले में झाँका है। {{.Helper}} को चिंता है।'
        2-3: '{{.Helper}} ने पूछा, “अरे, {{.Companion}} कहाँ गया?”'
        4-5: 'तभी {{.Helper}} ने पुकारा, “घोंसला खाली है! कोई {{.Companion.Oblique}} को बुलाओ!”'
        6-8: 'तभी {{.Helper}} ने पुकारा, “जल्दी आओ! {{.Companion}} खो गया है और अँधेरा होने को है। कोई बढ़िया आवाज़ वाला उसे बुलाए!”'

      - altText: 'शेर, बछड़ा और {{.Child}} झाड़ी की ओर चिल्ला रहे हैं।'
        2-3: 'गुर्र! म्बाँ! {{.Child}} ने कहा, “गुर्रम्बाँ!” कोई नहीं आया।'
        4-5: 'शेर बोला गुर्र! बछड़ा बोला म्बाँ! {{.Child}} ने दोनों को मिला दिया, “गुर्रम्बाँ!” कोई नहीं आया।'
        6-8: 'गुर्र! म्बाँ! अपनी बोली छोटी लगी, तो {{.Child}} ने दोनों से थोड़ी-थोड़ी उधार ली, “गुर्रम्बाँ!” कोई नहीं आया। बस एक झाड़ी काँपी।'
        word: 'सबने “{{.Item}}!” भी चिल्लाकर देखा।'
        place: 'कहीं वह {{.Item}} देखने तो नहीं गया?'

      - altText: '{{.Child}} ने झाड़ी को देखते हुए कुछ सोचा है।'
        2-3: 'कितना शोर! {{.Child}} {{selectForm .Child "बोली" "बोला" "ने कहा"}}, “श्श्श, अब मेरी बारी।”'
        4-5: '{{.Child}} ने सोचा, इतने शोर से तो कोई भी छिप जाए! “श्श्श, सब चुप। अब मेरी बारी।”'
        6-8: '{{.Child}} ने सोचा, डरा हुआ बच्चा दहाड़ की तरफ़ क्यों आएगा? शेर को चुप कराना आसान नहीं, फिर भी कह दिया, “श्श्श, अब मेरी बारी।”'
        person: '{{.Item}} ने धीरे से कहा, “शाबाश!”'

      - altText: '{{.Child}} ने बैठकर धीरे से पुकारा है। {{.Companion}} झाड़ी से निकल रहा है।'
        2-3: '“आ-जा, आ-जा।” चीं, चीं! {{.Companion}} आ गया!'
        4-5: '{{.Child}} ने पुकारा, “आ-जा, आ-जा।” चीं! {{.Companion}} निकल आया। “मैं तो गुर्रम्बाँ से छिपा था!”'
        6-8: '{{.Child}} ने पंख-सी हल्की आवाज़ दी, “आ-जा, आ-जा।” {{.Companion}} दौड़ा आया, “अच्छा हुआ, तुम हो! यहाँ कोई गुर्रम्बाँ घूम रहा है!”'
        person: '{{.Item}} ने कहा, “यही तो चाहिए था!”'
        word: 'फिर खुशी से चहका, “{{.Item}}!”'

      - altText: 'जुगनुओं के बीच {{.Child}}, शेर और बछड़ा हैं। {{.Companion}} सो रहा है।'
        2-3: 'धीमी-सी गुर्र। धीमी-सी म्बाँ। निंदिया, आ-जा, आ-जा।'
        4-5: 'शेर ने धीरे से गुर्र कहा, बछड़े ने म्बाँ। पर {{.Companion.Oblique}} को नींद आई {{.Child}} के बुलाने से। “आ-जा, आ-जा।”'
        6-8: 'शेर की गुर्र शेर को मुबारक, बछड़े की म्बाँ बछड़े को। {{.Companion.Oblique}} की तो नींद भी {{.Child}} के बुलाने से आई। “निंदिया, आ-जा, आ-जा।”'
        place: 'सपने में वह {{.Item}} देखने गया।'

  ml:
    title: '{{.Child}} വിളിച്ച കുഞ്ഞുവിളി'
    closingQuestion: 'നിന്റെ സ്വന്തം വിളി എങ്ങനെയായിരിക്കും? വിളിച്ചുനോക്കൂ, ഞാൻ വിളികേൾക്കാം!'
    settingPhrases:
      meadow: 'പുൽമേട്ടിൽ'
      farm: 'തൊഴുത്തിനരികിൽ'
      forest: 'മരച്ചുവട്ടിൽ'
    pages:
      - altText: '{{.Setting}} സിംഹത്തിനും പശുക്കിടാവിനും നടുവിൽ {{.Child}} നാണിച്ചു നിൽക്കുന്നു.'
        2-3: 'സിംഹം അലറി: “ഗർർ!” കിടാവ് കരഞ്ഞു: “മ്പേ!” {{.Child}} വിളിച്ചു: “ബാ, ബാ.”'
        4-5: 'സിംഹം അലറും: “ഗർർ!” കിടാവ് അമറും: “മ്പേ!” {{.Child}} വിളിച്ചാലോ? ഒരു കുഞ്ഞു “ബാ, ബാ”.'
        6-8: 'സിംഹത്തിന്റെ ഗർർ കേട്ടാൽ ഇല വിറയ്ക്കും. കിടാവിന്റെ മ്പേ കേട്ടാൽ നിലവും. {{.Child}} എത്ര കൊതിച്ചിട്ടും വരുന്നത് “ബാ, ബാ” മാത്രം.'
        word: 'വല്ലപ്പോഴും ഒരു “{{.Item}}”.'
        place: 'അലർച്ച {{.Item}} വരെ കേൾക്കാം!'

      - altText: 'ഒഴിഞ്ഞ കൂടിനരികിൽ {{.Child}} മുട്ടുകുത്തുന്നു. {{.Helper}} വിഷമിച്ചു നിൽക്കുന്നു.'
        2-3: '{{.Helper}} ചോദിച്ചു: “അയ്യോ, {{.Companion}} എവിടെ?”'
        4-5: '{{.Helper}} വിളിച്ചുപറഞ്ഞു: “ഓടിവാ! {{.Companion}} കൂട്ടിലില്ല. ആരെങ്കിലും ഒന്നു വിളിക്കൂ!”'
        6-8: '{{.Helper}} വിളിച്ചുപറഞ്ഞു: “ഓടിവാ! {{.Companion}} എങ്ങോട്ടോ പോയി. ഇരുട്ടാറായല്ലോ. നന്നായി വിളിക്കാൻ ആർക്കാ അറിയുക?”'

      - altText: 'സിംഹവും കിടാവും ചെടിക്കു നേരെ ഒച്ചയിടുന്നു. {{.Child}} കൂടെ കൂവുന്നു.'
        2-3: 'ഗർർ! മ്പേ! {{.Child}} കൂവി: “ഗർമ്പേ!” ആരും വന്നില്ല.'
        4-5: 'സിംഹം അലറി: “ഗർർ!” കിടാവ് അമറി: “മ്പേ!” {{.Child}} രണ്ടും ചേർത്തു കൂവി: “ഗർമ്പേ!” ആരും വന്നില്ല.'
        6-8: 'ഗർർ! മ്പേ! സ്വന്തം വിളി പോരെന്നു കരുതി {{.Child}} രണ്ടും കടമെടുത്തു: “ഗർമ്പേ!” ആരും വന്നില്ല. ഒരു ചെടി മാത്രം വിറച്ചു.'
        word: '“{{.Item}}!” എന്നും അലറിനോക്കി.'
        place: 'ഇനി {{.Item}} കാണാൻ പോയതാണോ?'

      - altText: '{{.Child}} ചെടിയെ നോക്കി ആലോചിക്കുന്നു.'
        2-3: 'എന്തൊരൊച്ച! {{.Child}} പറഞ്ഞു: “ശ്ശ്, ഞാൻ വിളിക്കാം.”'
        4-5: 'ഈ ബഹളം കേട്ടാൽ ആരായാലും ഒളിക്കില്ലേ? {{.Child}} പറഞ്ഞു: “ശ്ശ്, മിണ്ടല്ലേ. ഇനി ഞാൻ വിളിക്കാം.”'
        6-8: 'പേടിച്ച കുഞ്ഞ് അലർച്ച കേട്ടാൽ വരുമോ? സിംഹത്തോടു മിണ്ടല്ലേ എന്നു പറയാൻ ധൈര്യം വേണം. {{.Child}} പറഞ്ഞു: “ശ്ശ്, ഇനി ഞാൻ.”'
        person: '“വിളിച്ചോളൂ,” {{.Item}} പതുക്കെ പറഞ്ഞു.'

      - altText: '{{.Child}} മുട്ടുകുത്തി പതുക്കെ വിളിക്കുന്നു. {{.Companion}} ചെടിക്കരികിൽ നിന്ന് ഓടിവരുന്നു.'
        2-3: '“ബാ, ബാ.” ക്വാ, ക്വാ! അതാ {{.Companion}}!'
        4-5: '{{.Child}} വിളിച്ചു: “ബാ, ബാ.” ക്വാ! {{.Companion}} കുണുങ്ങിവന്നു: “ഞാൻ ഗർമ്പേയെ പേടിച്ച് ഒളിച്ചതാ!”'
        6-8: '{{.Child}} മെല്ലെ മെല്ലെ വിളിച്ചു: “ബാ, ബാ.” {{.Companion}} കുണുങ്ങിവന്നു: “ഹാവൂ, നീയാണോ! ഇവിടെ ഒരു ഗർമ്പേ ഇറങ്ങിയിട്ടുണ്ട്!”'
        person: '“ഇതാണു വിളി!” {{.Item}} പറഞ്ഞു.'
        word: 'പിന്നെ കൊഞ്ചി: “{{.Item}}!”'

      - altText: 'മിന്നാമിനുങ്ങുകൾക്കിടയിൽ സിംഹത്തിനും കിടാവിനുമൊപ്പം {{.Child}} ഇരിക്കുന്നു. {{.Companion}} ഉറങ്ങുന്നു.'
        2-3: 'കുഞ്ഞു ഗർർ. കുഞ്ഞു മ്പേ. “ബാ, ബാ.” {{.Companion}} ഉറങ്ങി.'
        4-5: 'സിംഹവും കിടാവും വിളിച്ചിട്ട് ഉറക്കം വന്നില്ല. {{.Child}} വിളിച്ചു: “ബാ, ബാ.” {{.Companion}} ഉറങ്ങി.'
        6-8: 'ഗർർ സിംഹത്തിനിരിക്കട്ടെ, മ്പേ കിടാവിനും. {{.Child}} വിളിച്ചാൽ ഉറക്കം പോലും ഓടിവരും. “ബാ, ബാ.” {{.Companion}} കണ്ണടച്ചു.'
        place: 'സ്വപ്നത്തിൽ അത് {{.Item}} കാണാൻ പോയി.'

  fr:
    title: 'Le petit coucou {{elideWord "de" .Child}}'
    closingQuestion: 'Et ton cri à toi, il ferait quel bruit ? Appelle, je te réponds !'
    settingPhrases:
      meadow: 'Dans le pré'
      farm: 'Derrière la grange'
      forest: 'Sous les grands arbres'
    pages:
      - altText: '{{.Setting}}, {{.Child}} se tient timidement entre un lion qui rugit et un veau qui meugle.'
        2-3: 'Le lion fait GRAOU. Le veau, MEUH. Et {{.Child}} ? « Coucou. »'
        4-5: 'Le lion a son GRAOU. Le veau a son MEUH. Et {{.Child}} ? Juste un petit « coucou ».'
        6-8: 'Le GRAOU du lion secoue les feuilles, le MEUH du veau secoue le sol. {{.Child}} en rêve, mais n’a qu’un petit « coucou ».'
        word: 'Et, parfois, « {{.Item}} ».'
        place: 'Le lion, on l’entend depuis {{.Item}} !'

      - altText: '{{.Child}} s’agenouille près d’un nid vide. À côté, {{.Helper}} s’inquiète.'
        2-3: '« Oh non ! dit {{.Helper}}. Où est le caneton ? »'
        4-5: '« Venez vite ! crie {{.Helper}}. Le nid est vide. Il faut appeler le caneton ! »'
        6-8: '« Venez vite ! crie {{.Helper}}. Le caneton s’est perdu et la nuit va tomber. Il nous faut quelqu’un qui sache vraiment appeler. »'

      - altText: 'Le lion, le veau et {{.Child}} crient vers un buisson.'
        2-3: 'GRAOU ! MEUH ! {{.Child}} essaie : « GRAMEUH ! » Pas de caneton.'
        4-5: 'GRAOU ! fait le lion. MEUH ! fait le veau. {{.Child}} mélange les deux : « GRAMEUH ! » Pas de caneton.'
        6-8: 'GRAOU ! MEUH ! Un coucou ? Trop petit. {{.Child}} mélange les deux cris : « GRAMEUH ! » Pas de caneton. Un buisson tremble.'
        word: 'On hurle même : « {{.Item}} ! »'
        place: 'Serait-il parti vers {{.Item}} ?'

      - altText: '{{.Child}} regarde le buisson et réfléchit.'
        2-3: 'Trop de bruit ! « Chut, dit {{.Child}}. À moi. »'
        4-5: '{{.Child}} réfléchit. « Avec ce vacarme, moi aussi, je me cacherais. Chut, tout le monde ! À moi. »'
        6-8: '« À sa place, pense {{.Child}}, est-ce que j’irais vers ÇA ? » Il faut du cran pour faire taire un lion. « Chut ! À moi. »'
        person: '« Vas-y », souffle {{.Item}}.'

      - altText: 'À genoux, {{.Child}} appelle doucement. Le caneton sort du buisson.'
        2-3: '« Coucou. » Coin ! « Coucou. » Coin, coin ! Le voilà !'
        4-5: '« Coucou », appelle {{.Child}}. Coin ! Le caneton arrive en se dandinant. « Je me cachais du Grameuh ! »'
        6-8: '« Coucou », appelle {{.Child}}, tout bas. Le caneton accourt. « Ouf, c’est toi ! Il y a un Grameuh dans le coin-coin ! »'
        person: '« Pile ce qu’il fallait », dit {{.Item}}.'
        word: 'Tout content, il ajoute : « {{.Item}} ! »'

      - altText: 'Parmi les lucioles, {{.Child}} veille le caneton endormi, avec le lion et le veau.'
        2-3: 'Petit graou. Petit meuh. Dors, caneton. Coucou.'
        4-5: 'Le lion chuchote graou. Le veau chuchote meuh. Mais le caneton ne s’endort qu’avec le « coucou » {{elideWord "de" .Child}}.'
        6-8: 'Le lion a son graou, le veau a son meuh. {{.Child}} a un caneton endormi, et ne l’échangerait pour rien au monde. Coucou.'
        place: 'En rêve, il trotte vers {{.Item}}.'
