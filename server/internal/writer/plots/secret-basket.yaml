id: secret-basket
moral: gratitude
themes: [animals, school, family, trains, dragons, familiar_words]
companions: [dragon, engine, puppy, kitten, elephant, bear, monkey, dinosaur, rabbit, lion, calf, duckling]
helperCreatures: [rabbit, duckling]
settings: [garden, schoolyard, station, meadow, farm, forest, pond, playground, mountain]

scenes:
  - sky: morning
    shot: wide
    person: {pose: stand, expression: happy, mood: happy}
    figures:
      - {role: child, pose: cheer, expression: laugh}
      - {prop: basket-full}
      - {role: companion, mood: calm, facing: left}
  - sky: morning
    shot: medium
    figures:
      - {role: child, pose: kneel, expression: worried}
      - {prop: basket-empty}
      - {role: companion, mood: asleep, facing: left}
  - sky: overcast
    shot: medium
    helper: {pose: stand, expression: thoughtful, mood: calm}
    figures:
      - {role: child, pose: hold, expression: cross, heldProp: basket-empty}
  - sky: afternoon
    shot: close
    figures:
      - {role: companion, mood: asleep}
      - {prop: apple}
      - {role: child, pose: think, expression: wonder, facing: left}
  - sky: afternoon
    shot: wide
    person: {pose: wave, expression: happy, mood: happy}
    figures:
      - {prop: basket-full}
      - {role: child, pose: reach-up, expression: determined}
      - {prop: fruit-tree}
  - sky: sunset
    shot: close
    figures:
      - {role: child, pose: offer, expression: happy, heldProp: basket-full}
      - {role: companion, mood: happy, facing: left}

languages:
  en:
    title: '{{.Child}} and the Magic Basket'
    wordTitle: 'The “{{.Item}}” Basket'
    closingQuestion: 'Who does something for you every day? What surprise could we make for them?'
    settingPhrases:
      garden: 'In the garden'
      schoolyard: 'By the school gate'
      station: 'At the little station'
      meadow: 'In the meadow'
      farm: 'Down on the farm'
      forest: 'In the forest'
      pond: 'By the pond'
      playground: 'At the park'
      mountain: 'On the mountain'
    pages:
      - altText: '{{.Setting}}, {{.Child}} cheers beside a basket of fruit. A little {{.Companion}} looks on.'
        2-3: '“Basket, basket, what’s for me?” Apples for {{.Child}}! Crunch!'
        4-5: 'Every morning, {{.Child}} sang, “Basket, basket, what’s for me?” Fruit! Like magic! The little {{.Companion}} just yawned.'
        6-8: '{{.Setting}}, {{.Child}}’s basket filled itself! “Basket, basket, what’s for me?” The little {{.Companion}} just yawned.'
        person: '“How does it DO that?” asked {{.Item}}.'
        place: 'Time for a picnic at {{.Item}}!'
        wordThread: 'The magic word was “{{.Item}}”.'

      - altText: '{{.Child}} kneels by an empty basket. The little {{.Companion}} is fast asleep.'
        2-3: '“Basket, basket, what’s for me?” Nothing! Oh, no!'
        4-5: '“Basket, basket, what’s for me?” But one day there was nothing. “Snorrr,” went the little {{.Companion}}.'
        6-8: 'Then one day, not even a pip! “Wake up, my basket’s broken!” cried {{.Child}}. “Snorrr,” said the little {{.Companion}}.'
        word: 'Even “{{.Item}}” didn’t fill it.'
        place: 'Had the apples run away to {{.Item}}?'
        wordThread: '{{.Child}} called “{{.Item}}” into it. Just an echo.'

      - altText: '{{.Child}} frowns and shakes the empty basket while {{.Helper}} watches.'
        2-3: 'Shake, shake! No apples. “Who brings them?” asked {{.Helper}}.'
        4-5: '{{.Child}} shook the basket. Tickled it, too. “Hmm,” said {{.Helper}}. “Somebody has been getting up very early.”'
        6-8: '{{.Child}} shook the basket. Tickled it, too. “Baskets can’t pick apples,” said {{.Helper}}. “I wonder who gets up so early?”'
        wordThread: 'Even a great big “{{.Item}}” didn’t work.'

      - altText: '{{.Child}} looks at one red apple beside the sleeping {{.Companion}}.'
        2-3: 'Look! The tired little {{.Companion}}. “YOU bring my apples!”'
        4-5: 'Beside the sleeping {{.Companion}} lay one red apple. “Oh,” whispered {{.Child}}. “It was you. Every single morning!”'
        6-8: 'The little {{.Companion}} had dozed off halfway, bringing an apple. So THAT explained the yawns! “It was you,” breathed {{.Child}}.'
        word: 'The sleepyhead mumbled, “{{.Item}}.”'
        wordThread: 'So “{{.Item}}” was never the magic!'

      - altText: '{{.Child}} stretches up to an apple tree. The basket is full again.'
        2-3: 'Shhh! Now {{.Child}} picked the apples. Plip, plop!'
        4-5: '{{.Child}} tiptoed to the tree. Stretch, plop! Stretch, plop! Phew! Magic was very hard work.'
        6-8: '{{.Child}} tiptoed to the tree. Stretch, plop! Stretch, plop! It took all afternoon. Who knew that magic made your arms ache?'
        person: '“I won’t tell,” whispered {{.Item}}.'
        word: 'One “{{.Item}}” for every apple.'
        place: 'One apple nearly rolled to {{.Item}}!'
        wordThread: '{{.Child}} puffed “{{.Item}}” with every plop.'

      - altText: 'At sunset, {{.Child}} holds out the full basket to the delighted {{.Companion}}.'
        2-3: '“Basket, basket, all for YOU! Thank you, little {{.Companion}}.” Crunch!'
        4-5: '“Basket, basket, all for YOU! Thank you, friend.” The little {{.Companion}} blinked. “It really IS magic!”'
        6-8: '“Basket, basket, all for YOU! Thank you for my mornings.” “Magic!” gasped the little {{.Companion}}. And {{.Child}} just yawned.'
        wordThread: 'Now “{{.Item}}” was their word for thank you.'

  hi:
    title: '{{.Child}} और जादू की टोकरी'
    wordTitle: '“{{.Item}}” वाली टोकरी'
    closingQuestion: 'तुम्हारे लिए रोज़ कौन कुछ न कुछ करता है? हम चुपके से उनके लिए क्या करें?'
    settingPhrases:
      garden: 'आँगन में'
      schoolyard: 'स्कूल के फाटक पर'
      station: 'छोटे-से स्टेशन पर'
      meadow: 'हरे मैदान में'
      farm: 'खेत के किनारे'
      forest: 'जंगल में'
      pond: 'तालाब किनारे'
      playground: 'पार्क में'
      mountain: 'पहाड़ पर'
    pages:
      - altText: '{{.Setting}} फलों की टोकरी देखकर {{.Child}} ने खुशी से हाथ उठाए हैं। पास में नन्हा {{.Companion}} है।'
        2-3: '“टोकरी, टोकरी, क्या लाई?” {{.Child}} के लिए सेब! कचर-कचर!'
        4-5: 'रोज़ की तरह {{.Child}} ने गाया, “टोकरी, टोकरी, क्या लाई?” ढेर सारे फल! नन्हे {{.Companion.Oblique}} ने बस जम्हाई ली।'
        6-8: '{{.Setting}} {{.Child}} की टोकरी रोज़ अपने आप भर जाती। “टोकरी, टोकरी, क्या लाई?” फल ही फल! नन्हा {{.Companion}} बस जम्हाई लेता।'
        person: '{{.Item}} ने कहा, “यह तो कमाल है!”'
        place: 'यह टोकरी {{.Item}} भी देख आई थी।'
        wordThread: 'जादू का मंतर था: “{{.Item}}”।'

      - altText: 'खाली टोकरी के पास {{.Child}} घुटनों के बल {{selectForm .Child "बैठी है" "बैठा है" "है"}}। नन्हा {{.Companion}} सो रहा है।'
        2-3: '“टोकरी, टोकरी, क्या लाई?” अरे! कुछ भी नहीं!'
        4-5: '“टोकरी, टोकरी, क्या लाई?” पर एक दिन टोकरी खाली! और नन्हा {{.Companion}}? खर्र… खर्र…'
        6-8: 'पर एक दिन टोकरी खाली! छिलका तक नहीं! {{.Child}} ने पुकारा, “उठो, मेरी टोकरी बिगड़ गई!” नन्हा {{.Companion}} बोला, “खर्र… खर्र…”'
        word: '“{{.Item}}?” अंदर से बस गूँज लौटी।'
        place: 'कहीं फल {{.Item}} देखने तो नहीं चले गए?'
        wordThread: 'टोकरी में पुकारा, “{{.Item}}!” बस गूँज लौटी।'

      - altText: '{{.Child}} ने मुँह फुलाकर खाली टोकरी उठा रखी है। {{.Helper}} की नज़र उसी पर है।'
        2-3: 'हिलाया, डुलाया। कुछ नहीं! {{.Helper}} ने पूछा, “सेब लाता कौन है?”'
        4-5: '{{.Child}} ने टोकरी हिलाई। गुदगुदी भी की! {{.Helper}} ने कहा, “कोई तो है, जो रोज़ बड़े सवेरे उठता है।”'
        6-8: '{{.Child}} ने टोकरी हिलाई। गुदगुदी भी की! {{.Helper}} ने कहा, “टोकरी तो फल तोड़ती नहीं। सोचो, इतने सवेरे कौन उठता होगा?”'
        wordThread: 'ज़ोर से “{{.Item}}” कहना भी काम न आया।'

      - altText: 'सोते हुए नन्हे {{.Companion.Oblique}} के पास एक लाल सेब है। {{.Child}} की आँखों में हैरानी है।'
        2-3: 'अरे, थका-थका नन्हा {{.Companion}}! “तो सेब तुम लाते हो!”'
        4-5: 'सोते हुए नन्हे {{.Companion.Oblique}} के पास एक लाल सेब पड़ा था। {{.Child}} {{selectForm .Child "फुसफुसाई" "फुसफुसाया" "ने धीरे से कहा"}}, “तो रोज़ फल तुम लाते थे!”'
        6-8: 'नन्हा {{.Companion}} सेब लाते-लाते रास्ते में ही सो गया था। तभी इतनी जम्हाइयाँ! {{.Child}} का मन भर आया, “तो रोज़ तुम आते थे!”'
        word: 'वह नींद में बुदबुदाया, “{{.Item}}…”'
        wordThread: 'यानी “{{.Item}}” कोई मंतर था ही नहीं!'

      - altText: '{{.Child}} के हाथ सेब के पेड़ की ओर उठे हैं। टोकरी फिर भर गई है।'
        2-3: 'श्श्श! {{.Child}} ने सेब तोड़े। टप, टप, टपाक!'
        4-5: '{{.Child}} {{selectForm .Child "दबे पाँव पेड़ तक गई" "दबे पाँव पेड़ तक गया" "ने चुपके से पेड़ की राह ली"}}। उचको, तोड़ो, टप! उचको, तोड़ो, टप! उफ़, जादू में इतनी मेहनत!'
        6-8: '{{.Child}} ने चुपके से टोकरी उठाई। उचको, तोड़ो, टप! पूरी दोपहर लग गई। किसे पता था कि जादू करने में बाँहें दुखती हैं!'
        person: '{{.Item}} ने कहा, “किसी को नहीं बताएँगे!”'
        word: 'हर सेब के साथ एक बार: “{{.Item}}!”'
        place: 'एक सेब तो {{.Item}} देखने लुढ़क चला!'
        wordThread: 'हर सेब के साथ एक बार: “{{.Item}}!”'

      - altText: 'शाम को {{.Child}} ने भरी टोकरी नन्हे {{.Companion.Oblique}} की ओर बढ़ाई है। वह बहुत खुश है।'
        2-3: '“टोकरी, टोकरी, किसकी बारी? तुम्हारी! शुक्रिया, दोस्त!”'
        4-5: '“टोकरी, टोकरी, किसकी बारी? आज तुम्हारी! शुक्रिया, दोस्त।” नन्हा {{.Companion}} चहका, “अरे, यह तो सच में जादुई है!”'
        6-8: '“टोकरी, टोकरी, किसकी बारी? तुम्हारी! हर सुबह के लिए शुक्रिया।” नन्हा {{.Companion}} चहका, “जादू!” और {{.Child}} ने बस जम्हाई ली।'
        wordThread: 'अब “{{.Item}}” का मतलब था: शुक्रिया!'

  ml:
    title: '{{.Child}} കണ്ട മാന്ത്രികക്കുട്ട'
    wordTitle: '“{{.Item}}” കേട്ടാൽ നിറയുന്ന കുട്ട'
    closingQuestion: 'ദിവസവും നമുക്കുവേണ്ടി ഓരോന്നു ചെയ്തുതരുന്നത് ആരാണ്? അവരറിയാതെ നമുക്ക് എന്തു ചെയ്തുകൊടുക്കാം?'
    settingPhrases:
      garden: 'വീട്ടുമുറ്റത്ത്'
      schoolyard: 'സ്കൂൾമുറ്റത്ത്'
      station: 'കൊച്ചു സ്റ്റേഷനിൽ'
      meadow: 'പുൽമേട്ടിൽ'
      farm: 'കൃഷിയിടത്തിൽ'
      forest: 'കാട്ടിൽ'
      pond: 'കുളക്കരയിൽ'
      playground: 'പാർക്കിൽ'
      mountain: 'മലമുകളിൽ'
    pages:
      - altText: '{{.Setting}} പഴക്കുട്ട കണ്ട് {{.Child}} തുള്ളിച്ചാടുന്നു. {{.Companion}} അടുത്തുണ്ട്.'
        2-3: '“കുട്ടേ, കുട്ടേ, എന്തുണ്ട്?” {{.Child}} നോക്കി. ഹായ്, ആപ്പിൾ!'
        4-5: 'എന്നും രാവിലെ {{.Child}} പാടും: “കുട്ടേ, കുട്ടേ, എന്തുണ്ട്?” നിറയെ പഴങ്ങൾ! {{.Companion}} കോട്ടുവായിടും.'
        6-8: '{{.Setting}} തനിയെ നിറയുന്നൊരു കുട്ട! എന്നും {{.Child}} പാടും: “കുട്ടേ, കുട്ടേ, എന്തുണ്ട്?” {{.Companion}} കോട്ടുവായിടും.'
        person: '“എന്തൊരത്ഭുതം!” {{.Item}} പറഞ്ഞു.'
        place: '{{.Item}} വരെ കണ്ട കുട്ടയാണ്!'
        wordThread: '“{{.Item}}” എന്നാണ് മന്ത്രം.'

      - altText: 'ഒഴിഞ്ഞ കുട്ടയ്ക്കരികിൽ {{.Child}} മുട്ടുകുത്തിയിരിക്കുന്നു. {{.Companion}} ഉറങ്ങുന്നു.'
        2-3: '“കുട്ടേ, കുട്ടേ, എന്തുണ്ട്?” അയ്യോ, ഒന്നുമില്ല!'
        4-5: '“കുട്ടേ, കുട്ടേ, എന്തുണ്ട്?” ഒരു ദിവസം കുട്ട കാലി! {{.Companion}} കൂർക്കംവലിച്ചു: ഖുർർ!'
        6-8: 'ഒരു ദിവസം കുട്ട കാലി! ഒരു കുരുപോലുമില്ല! “എണീക്ക്, കുട്ട കേടായി!” {{.Child}} വിളിച്ചു. {{.Companion}} പറഞ്ഞു: “ഖുർർ…”'
        word: '“{{.Item}}?” കേട്ടത് മുഴക്കം മാത്രം.'
        place: 'പഴങ്ങൾ {{.Item}} കാണാൻ പോയോ?'
        wordThread: '“{{.Item}}” എന്നു വിളിച്ചുനോക്കി. ങേഹേ!'

      - altText: '{{.Child}} മുഖം വീർപ്പിച്ച് ഒഴിഞ്ഞ കുട്ട കുലുക്കുന്നു. {{.Helper}} നോക്കിനിൽക്കുന്നു.'
        2-3: 'കുലുക്കിനോക്കി. ഒന്നുമില്ല! {{.Helper}} ചോദിച്ചു: “ആരാ എന്നും ആപ്പിൾ തരുന്നത്?”'
        4-5: '{{.Child}} കുട്ട കുലുക്കി. ഇക്കിളിയുമിട്ടു! {{.Helper}} പറഞ്ഞു: “ആരോ എന്നും നേരത്തേ ഉണരുന്നുണ്ട്.”'
        6-8: '{{.Child}} കുട്ട കുലുക്കി. ഇക്കിളിയുമിട്ടു! {{.Helper}} ചോദിച്ചു: “കുട്ട പഴം പറിക്കുമോ? ആരാവും എന്നും വെളുപ്പിനേ ഉണരുന്നത്?”'
        wordThread: 'ഉറക്കെ “{{.Item}}” പറഞ്ഞിട്ടും രക്ഷയില്ല.'

      - altText: '{{.Companion}} ഉറങ്ങുന്നു. അരികിലെ ചുവന്ന ആപ്പിൾ {{.Child}} അതിശയത്തോടെ നോക്കുന്നു.'
        2-3: 'ദാ, {{.Companion}} ഉറങ്ങുന്നു! “ആപ്പിൾ തന്നതു നീയാണോ!”'
        4-5: '{{.Companion}} തളർന്നുറങ്ങുന്നു. അരികിൽ ഒരാപ്പിൾ! {{.Child}} ചോദിച്ചു: “എന്നും പഴം തന്നത് നീയായിരുന്നോ!”'
        6-8: 'ആപ്പിളുമായി വരുംവഴി {{.Companion}} ഉറങ്ങിപ്പോയതാണ്! വെറുതെയല്ല ആ കോട്ടുവാ! {{.Child}} അമ്പരന്നു: “എന്നും നീയായിരുന്നോ!”'
        word: 'ഉറക്കത്തിലൊരു മൂളൽ: “{{.Item}}…”'
        wordThread: 'അപ്പോൾ “{{.Item}}” അല്ല കുട്ട നിറച്ചത്!'

      - altText: '{{.Child}} ആപ്പിൾമരത്തിലേക്ക് കൈ നീട്ടുന്നു. കുട്ട നിറഞ്ഞിരിക്കുന്നു.'
        2-3: 'ശ്ശ്! {{.Child}} ആപ്പിൾ പറിച്ചു. ടപ്, ടപ്, ടപ്പോ!'
        4-5: '{{.Child}} പമ്മിപ്പമ്മി മരച്ചുവട്ടിലെത്തി. എത്തിപ്പറിച്ചു, ടപ്! ഹോ, മാജിക്കിന് എന്തൊരു പണി!'
        6-8: '{{.Child}} പമ്മിപ്പമ്മി മരച്ചുവട്ടിലെത്തി. എത്തിപ്പറിച്ചു, ടപ്! നേരം കുറേയെടുത്തു. മാജിക് കാട്ടിയാൽ ഇത്ര കൈ കഴയ്ക്കുമോ!'
        person: '“ആരോടും പറയില്ല,” {{.Item}} കണ്ണിറുക്കി.'
        word: 'ഓരോ പഴത്തിനും ഓരോ “{{.Item}}”!'
        place: 'ഒരാപ്പിൾ {{.Item}} വരെ ഉരുണ്ടുപോയി!'
        wordThread: 'ഓരോ പഴത്തിനും ഓരോ “{{.Item}}”!'

      - altText: 'സന്ധ്യക്ക് {{.Child}} നിറഞ്ഞ കുട്ട നീട്ടുന്നു. {{.Companion}} സന്തോഷിക്കുന്നു.'
        2-3: '“കുട്ടേ, കുട്ടേ, ആർക്കാണ്? നിനക്ക്! നന്ദി, ചങ്ങാതീ!”'
        4-5: '“കുട്ടേ, കുട്ടേ, ആർക്കാണ്? ഇന്നു നിനക്ക്! നന്ദി, ചങ്ങാതീ!” {{.Companion}} കണ്ണുമിഴിച്ചു: “ശരിക്കും മാജിക്!”'
        6-8: '“കുട്ടേ, കുട്ടേ, ആർക്കാണ്? നിനക്ക്! നന്ദി, ചങ്ങാതീ!” {{.Companion}} തുള്ളി: “മാജിക്!” ഇത്തവണ കോട്ടുവായിട്ടത് {{.Child}}!'
        wordThread: 'ഇനി അവർക്ക് “{{.Item}}” എന്നാൽ നന്ദി!'

  fr:
    title: 'Le panier magique {{elideWord "de" .Child}}'
    wordTitle: 'Le panier « {{.Item}} »'
    closingQuestion: 'Qui fait quelque chose pour toi tous les jours ? Quelle surprise pourrait-on lui préparer ?'
    settingPhrases:
      garden: 'Au jardin'
      schoolyard: 'Devant l’école'
      station: 'À la petite gare'
      meadow: 'Dans le pré'
      farm: 'À la ferme'
      forest: 'Dans la forêt'
      pond: 'Près de la mare'
      playground: 'Au square'
      mountain: 'À la montagne'
    pages:
      - altText: '{{.Setting}}, {{.Child}} saute de joie devant un panier de fruits. Un petit {{.Companion}} regarde.'
        2-3: '« Panier, panier, qu’as-tu pour moi ? » Des pommes pour {{.Child}} ! Croc !'
        4-5: 'Chaque matin, {{.Child}} chante : « Panier, panier, qu’as-tu pour moi ? » Des fruits ! Le petit {{.Companion}}, lui, bâille.'
        6-8: '{{.Setting}}, le panier {{elideWord "de" .Child}} se remplit tout seul. « Panier, panier, qu’as-tu pour moi ? » Le petit {{.Companion}}, lui, bâille.'
        person: '« Mystère ! » dit {{.Item}}.'
        place: 'En route pour {{.Item}} !'
        wordThread: 'Le mot magique, c’est « {{.Item}} ».'

      - altText: '{{.Child}} est à genoux devant le panier vide. Le petit {{.Companion}} dort.'
        2-3: '« Panier, panier, qu’as-tu pour moi ? » Rien du tout !'
        4-5: '« Panier, panier, qu’as-tu pour moi ? » Mais ce matin, rien ! « Ron-pchi », fait le petit {{.Companion}}.'
        6-8: 'Un matin, plus un pépin ! « Debout, mon panier est en panne ! » crie {{.Child}}. « Ron-pchi », répond le petit {{.Companion}}.'
        word: 'On y crie « {{.Item}} ». Rien !'
        place: 'Les fruits ont filé vers {{.Item}} ?'
        wordThread: 'On y crie « {{.Item}} ». Rien !'

      - altText: '{{.Child}} secoue le panier vide en boudant. À côté, {{.Helper}} réfléchit.'
        2-3: 'Secoue, secoue ! Rien. « Qui apporte les pommes ? » demande {{.Helper}}.'
        4-5: '{{.Child}} secoue le panier. Le chatouille, même ! « Tiens, dit {{.Helper}}, quelqu’un doit se lever très tôt… »'
        6-8: '{{.Child}} secoue le panier. Le chatouille, même ! « Un panier ne cueille rien, dit {{.Helper}}. Qui donc se lève si tôt ? »'
        wordThread: 'Même un grand « {{.Item}} » n’y fait rien.'

      - altText: '{{.Child}} découvre une pomme rouge près du petit {{.Companion}} endormi.'
        2-3: 'Oh ! Le petit {{.Companion}} dort. « Les pommes, c’était toi ! »'
        4-5: 'Près du petit {{.Companion}} endormi, il y a une pomme. « C’était toi, souffle {{.Child}}. Tous les matins ! »'
        6-8: 'Le petit {{.Companion}} s’est endormi en chemin, avec une pomme. Voilà pourquoi il bâillait ! « C’était toi… » souffle {{.Child}}.'
        word: 'Le dormeur marmonne « {{.Item}} ».'
        wordThread: 'Le mot « {{.Item}} » n’y était pour rien !'

      - altText: '{{.Child}} tend les bras vers un pommier. Le panier est de nouveau plein.'
        2-3: 'Chut ! {{.Child}} cueille des pommes. Hop, pouf ! Hop, pouf !'
        4-5: 'À pas de loup, {{.Child}} file au pommier. Hop, pouf ! Hop, pouf ! Quel travail, la magie !'
        6-8: 'À pas de loup, {{.Child}} file au pommier. Hop, pouf ! Tout l’après-midi y passe. La magie, ça fait drôlement mal aux bras !'
        person: '« Je ne dirai rien », promet {{.Item}}.'
        word: 'À chaque pomme, un petit « {{.Item}} ».'
        place: 'Une pomme roule vers {{.Item}} !'
        wordThread: 'À chaque pomme, un petit « {{.Item}} ».'

      - altText: 'Au coucher du soleil, {{.Child}} tend le panier plein au petit {{.Companion}} ravi.'
        2-3: '« Panier, panier, tout est pour TOI ! Merci, petit {{.Companion}} ! »'
        4-5: '« Panier, panier, tout est pour TOI ! Merci, mon ami. » « Il est vraiment magique ! » dit le petit {{.Companion}}.'
        6-8: '« Panier, panier, tout est pour TOI ! Merci pour mes matins. » « Magique ! » s’écrie le petit {{.Companion}}. Et {{.Child}}… bâille.'
        wordThread: 'Entre eux, « {{.Item}} » veut dire merci.'
