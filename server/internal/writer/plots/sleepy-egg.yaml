id: sleepy-egg
moral: patience
themes: [dragons, animals, family, familiar_words]
topics: [dinosaurs, bedtime]
companions: [dragon, duckling, dinosaur]
helperCreatures: [rabbit, bear]
settings: [garden, pond, forest]

scenes:
  - sky: morning
    shot: wide
    figures:
      - {role: child, pose: point, expression: wonder}
      - {prop: egg}
  - sky: afternoon
    shot: close
    person: {pose: stand, expression: thoughtful, mood: calm}
    figures:
      - {role: child, pose: kneel, expression: happy}
      - {prop: egg}
  - sky: overcast
    weather: rain
    shot: medium
    helper: {pose: offer, expression: smile, mood: calm, heldProp: scarf}
    figures:
      - {prop: egg}
      - {role: child, pose: sit-slumped, expression: cross, facing: left}
  - sky: sunset
    shot: close
    figures:
      - {role: child, pose: hug, expression: content, heldProp: egg}
  - sky: dusk
    weather: fireflies
    shot: medium
    person: {pose: wave, expression: laugh, mood: happy}
    figures:
      - {role: child, pose: cheer, expression: laugh}
      - {prop: egg-hatched}
      - {role: companion, mood: happy, facing: left}
  - setting: bedroom
    sky: night
    shot: close
    seat: bed
    figures:
      - {role: child, pose: stand, expression: asleep}
      - {role: companion, mood: asleep}

languages:
  en:
    title: '{{.Child}} and the Sleepy Egg'
    wordTitle: '{{.Child}} and the “{{.Item}}” Egg'
    closingQuestion: 'What is hard to wait for? What could we do while we wait?'
    settingPhrases:
      garden: 'Under the banana leaves'
      pond: 'Down by the pond'
      forest: 'Under the tall trees'
    pages:
      - altText: '{{.Setting}}, {{.Child}} points at a big speckled egg.'
        2-3: 'Ooh! {{.Child}} found an egg. A big, quiet egg.'
        4-5: '{{.Setting}}, {{.Child}} found an egg. A big, speckled, very quiet egg.'
        6-8: '{{.Setting}}, {{.Child}} found a big, speckled, very quiet egg. “Hello in there! I’ve been wishing for a friend.”'
        wordThread: 'Its speckles spelled “{{.Item}}”.'

      - altText: '{{.Child}} kneels beside the egg, smiling.'
        2-3: 'Tap, tap, tap. “Is it time yet?” Not yet!'
        4-5: 'Tap, tap, tap. “Is it time yet?” The egg said nothing at all.'
        6-8: 'Tap, tap, tap. “Is it time yet?” {{.Child}} counted to a hundred. Twice. The egg said nothing at all.'
        person: 'Even {{.Item}} couldn’t hear a peep.'
        word: '“Abracadabra, {{.Item}}!” Not a peep.'
        place: '“Come out and see {{.Item}}!”'
        wordThread: 'A hatching spell: “{{.Item}}!” Nothing.'

      - altText: '{{.Child}} sits frowning by the egg in the rain, while {{.Helper}} waits nearby with a scarf.'
        2-3: 'Drip, drop. “Is it time yet?” “Not yet,” said {{.Helper}}.'
        4-5: 'Drip, drop went the rain. “Is it time YET?” “Not yet,” said {{.Helper}}. “Not just yet.”'
        6-8: 'Drip, drop went the rain. “Hurry UP!” groaned {{.Child}}. “Can’t I crack it open?” “You could,” said {{.Helper}}. “Or you could keep it warm.”'
        wordThread: 'The raindrops drummed “{{.Item}}”.'

      - altText: '{{.Child}} hugs the egg as the sun sets.'
        2-3: '{{.Child}} hugged the sleepy egg. Hum, hum, hummm.'
        4-5: '“Perhaps you’re still sleepy.” {{.Child}} held the egg close and hummed it {{selectForm .Child "her slowest" "his slowest" "a slow, slow"}} song.'
        6-8: 'Waiting made {{.Child}} grumpy. But who likes being woken? “Sleep on,” {{selectForm .Child "she" "he" .Child}} sang, hugging the egg. “I’m here.”'
        word: 'La, la, “{{.Item}}”, la, la, loo…'
        place: 'The egg dreamed of {{.Item}}.'
        wordThread: '“I’ll call you {{.Item}}.”'

      - altText: '{{.Child}} cheers among the fireflies. A tiny {{.Companion}} stands beside the empty shell.'
        2-3: 'Crick. Crack. POP! A tiny {{.Companion}}! It’s time!'
        4-5: 'Crick. Crack. POP! “Is it time yet?” squeaked a tiny {{.Companion}}. “Yes!” laughed {{.Child}}.'
        6-8: 'At dusk… crick, crack, POP! “I heard a song,” squeaked a tiny {{.Companion}}. “Is it time yet?” “Yes!” laughed {{.Child}}.'
        person: '“Happy hatch-day!” cheered {{.Item}}.'
        word: 'Then the baby tried to say “{{.Item}}”.'
        place: 'Tomorrow they’d explore {{.Item}}!'
        wordThread: 'The “{{.Item}}” spell had worked!'

      - altText: '{{.Child}} and the little {{.Companion}} are asleep in bed.'
        2-3: '“Is it morning yet?” Not yet, little {{.Companion}}. Shhh.'
        4-5: 'That night, the little {{.Companion}} whispered, “Is it morning yet?” “Not yet,” yawned {{.Child}}. “Not just yet.”'
        6-8: 'That night… tap, tap, tap. “Is it morning yet?” whispered the little {{.Companion}}. “Not just yet,” yawned {{.Child}}. “Snuggle up. We’ll wait together.”'
        wordThread: 'Soft rain on the roof: “{{.Item}}…”'

  hi:
    title: '{{.Child}} और उनींदा अंडा'
    wordTitle: '{{.Child}} और “{{.Item}}” वाला अंडा'
    closingQuestion: 'तुम्हें किस चीज़ का इंतज़ार सबसे लंबा लगता है? तब तक हम क्या कर सकते हैं?'
    settingPhrases:
      garden: 'केले के पत्तों के नीचे'
      pond: 'तालाब के किनारे'
      forest: 'ऊँचे पेड़ों की छाँव में'
    pages:
      - altText: '{{.Setting}} {{.Child}} ने एक बड़े चित्तीदार अंडे की ओर इशारा किया है।'
        2-3: 'अरे वाह! {{.Child}} को मिला एक अंडा। गोल-मटोल अंडा!'
        4-5: '{{.Setting}} {{.Child}} को एक अंडा मिला। गोल-मटोल, चित्तीदार और एकदम चुप।'
        6-8: '{{.Setting}} {{.Child}} को एक चित्तीदार अंडा मिला। “अंदर कौन है? मुझसे दोस्ती करोगे? मुझे कब से एक दोस्त चाहिए था!”'
        wordThread: 'चित्तियों में लिखा था “{{.Item}}”।'

      - altText: '{{.Child}} ने अंडे के पास घुटने टिकाए हैं। चेहरे पर मुस्कान है।'
        2-3: 'ठक, ठक, ठक! “अंडे जी, अब निकलोगे?” अभी नहीं!'
        4-5: 'ठक, ठक, ठक! “अंडे जी, अब निकलोगे?” अंडा न हिला, न डुला, न कुछ बोला।'
        6-8: 'ठक, ठक, ठक! “अंडे जी, अब निकलोगे?” {{.Child}} ने सौ तक गिना। दो-दो बार! पर अंडा टस से मस न हुआ।'
        person: '{{.Item}} ने भी कान लगाकर सुना। चूँ तक नहीं!'
        word: '“छू मंतर, {{.Item}}!” जादू भी नहीं चला।'
        place: '“आओ न, {{.Item}} देखने चलेंगे!”'
        wordThread: '“छू मंतर, {{.Item}}!” जादू न चला।'

      - altText: 'बारिश में अंडे के पास {{.Child}} ने मुँह फुला रखा है। {{.Helper}} के पास एक मफ़लर है।'
        2-3: 'टप-टप बारिश आई! “अब निकलोगे?” {{.Helper}} ने कहा, “अभी नहीं!”'
        4-5: 'टप-टप बूँदें गिरने लगीं। “अब तो निकलोगे?” {{.Helper}} ने प्यार से कहा, “अभी नहीं, अभी नहीं।”'
        6-8: 'टप-टप बूँदें गिरीं। {{.Child}} {{selectForm .Child "झुँझलाई" "झुँझलाया" "ने झुँझलाकर कहा"}}, “कितनी देर! तोड़कर देखूँ?” {{.Helper}} ने कहा, “तोड़ना अच्छा, या इसे ठंड से बचाना?”'
        wordThread: 'बूँदों ने ताल दी: “{{.Item}}!”'

      - altText: 'सूरज ढल रहा है। {{.Child}} ने अंडे को गले लगा रखा है।'
        2-3: 'अंडे को गोद में लेकर {{.Child}} {{selectForm .Child "गाने लगी" "गाने लगा" "ने गाया"}}, “सो जा, सो जा…”'
        4-5: '“शायद तुम्हारी नींद पूरी नहीं हुई।” अंडे को बाँहों में भरकर {{.Child}} {{selectForm .Child "लोरी गुनगुनाने लगी" "लोरी गुनगुनाने लगा" "ने लोरी गुनगुनाई"}}।'
        6-8: 'इंतज़ार से चिढ़ तो हुई, पर कच्ची नींद में उठना किसे भाता है? अंडे को गोद में लेकर {{.Child}} {{selectForm .Child "लोरी गाने लगी" "लोरी गाने लगा" "ने लोरी गाई"}}।'
        word: 'हवा में धुन घुल गई: “ला-ला-ला, {{.Item}}…”'
        place: 'अंडा सपने में {{.Item}} देखने चल पड़ा।'
        wordThread: '“आज से तुम्हारा नाम {{.Item}}।”'

      - altText: 'जुगनुओं के बीच {{.Child}} ने खुशी से हाथ उठाए हैं। टूटे छिलके के पास नन्हा {{.Companion}} खड़ा है।'
        2-3: 'चट, चट, चटाक! निकल आया नन्हा {{.Companion}}!'
        4-5: 'चट, चट, चटाक! एक नन्हा {{.Companion}} फुदककर बोला, “अब निकलूँ?” {{.Child}} {{selectForm .Child "हँस पड़ी" "हँस पड़ा" "ने हँसकर कहा"}}, “निकल तो आए!”'
        6-8: 'साँझ ढली। चट, चटाक! एक नन्हा {{.Companion}} बोला, “कितनी मीठी लोरी! अब निकलूँ?” {{.Child}} {{selectForm .Child "हँस पड़ी" "हँस पड़ा" "ने हँसकर कहा"}}, “निकल तो आए!”'
        person: '{{.Item}} ने झूमकर कहा, “जन्मदिन मुबारक!”'
        word: 'नया मेहमान चहका, “{{.Item}}!”'
        place: 'कल सब मिलकर {{.Item}} देखने जाएँगे!'
        wordThread: '“{{.Item}}” वाला मंतर चल गया!'

      - altText: 'रात है। {{.Child}} और नन्हा {{.Companion}} बिस्तर पर सो रहे हैं।'
        2-3: 'नन्हा {{.Companion}} बोला, “सूरज निकला?” अभी नहीं! सो जाओ।'
        4-5: 'रात को नन्हा {{.Companion}} फुसफुसाया, “सूरज निकला?” {{.Child}} ने जम्हाई ली, “अभी नहीं, अभी नहीं।”'
        6-8: 'रात को पलंग पर ठक, ठक, ठक! नन्हे {{.Companion.Oblique}} ने पूछा, “सूरज निकला?” {{.Child}} {{selectForm .Child "बोली" "बोला" "ने कहा"}}, “अभी नहीं। पास आओ, मिलकर इंतज़ार करते हैं।”'
        wordThread: 'छत पर बूँदें बोलीं, “{{.Item}}…”'

  ml:
    title: '{{.Child}} കണ്ട ഉറക്കക്കാരൻ മുട്ട'
    wordTitle: '{{.Child}} കണ്ട “{{.Item}}” മുട്ട'
    closingQuestion: 'എന്തിനുവേണ്ടി കാത്തിരിക്കാനാണ് ഏറ്റവും പ്രയാസം? അതുവരെ നമുക്ക് എന്തു ചെയ്യാം?'
    settingPhrases:
      garden: 'വാഴച്ചുവട്ടിൽ'
      pond: 'കുളക്കരയിൽ'
      forest: 'കാട്ടിലെ മരച്ചുവട്ടിൽ'
    pages:
      - altText: '{{.Setting}} കിടക്കുന്ന വലിയ പുള്ളിമുട്ട {{.Child}} ചൂണ്ടിക്കാണിക്കുന്നു.'
        2-3: 'ഹായ്! {{.Child}} ഒരു മുട്ട കണ്ടു. വലിയൊരു പുള്ളിമുട്ട!'
        4-5: '{{.Setting}} {{.Child}} ഒരു മുട്ട കണ്ടു. മിണ്ടാത്ത, അനങ്ങാത്ത, വലിയൊരു പുള്ളിമുട്ട!'
        6-8: '{{.Setting}} {{.Child}} വലിയൊരു പുള്ളിമുട്ട കണ്ടു. “അകത്താരാ? എന്റെ കൂടെ കളിക്കാമോ? എത്ര നാളായി ഞാനൊരു കൂട്ടിനു കൊതിക്കുന്നു!”'
        wordThread: 'പുള്ളികൾ വായിച്ചാൽ “{{.Item}}”!'

      - altText: '{{.Child}} ചിരിച്ചുകൊണ്ട് മുട്ടയുടെ അരികിൽ മുട്ടുകുത്തിയിരിക്കുന്നു.'
        2-3: 'ടക്, ടക്, ടക്! “മുട്ടേ, നേരമായോ?” ആയില്ല!'
        4-5: 'ടക്, ടക്, ടക്! “മുട്ടേ, മുട്ടേ, നേരമായോ?” മുട്ട ഒന്നും മിണ്ടിയില്ല.'
        6-8: 'ടക്, ടക്! “മുട്ടേ, മുട്ടേ, നേരമായോ?” {{.Child}} നൂറുവരെ എണ്ണി. രണ്ടു വട്ടം! എന്നിട്ടും മുട്ട മിണ്ടിയില്ല.'
        person: '{{.Item}} വന്നു കാതോർത്തു. ഒരനക്കവുമില്ല!'
        word: '“ജീംബൂംബാ, {{.Item}}!” മന്ത്രവും ഫലിച്ചില്ല.'
        place: '“വാ, നമുക്ക് {{.Item}} കാണാൻ പോകാം!”'
        wordThread: '“ജീംബൂംബാ, {{.Item}}!” ഫലിച്ചില്ല.'

      - altText: 'മഴയത്ത് {{.Child}} മുഖം വീർപ്പിച്ച് മുട്ടയുടെ അരികിലിരിക്കുന്നു. ഒരു മഫ്ലറുമായി {{.Helper}} അടുത്തുണ്ട്.'
        2-3: 'ചറപറ മഴ! “നേരമായോ?” {{.Helper}} പറഞ്ഞു: “ആയില്ല!”'
        4-5: 'ചറപറ മഴ പെയ്തു. “മുട്ടേ, ഇനിയും നേരമായില്ലേ?” {{.Helper}} പറഞ്ഞു: “ഇല്ലില്ല, നേരമായില്ല.”'
        6-8: 'ചറപറ മഴ പെയ്തു. “കാത്തിരുന്നു മടുത്തു! പൊട്ടിച്ചാലോ?” {{.Child}} ചിണുങ്ങി. {{.Helper}} ചോദിച്ചു: “പൊട്ടിക്കണോ, അതോ പുതപ്പിക്കണോ?”'
        wordThread: 'തുള്ളികൾ താളമിട്ടു: “{{.Item}}!”'

      - altText: 'സൂര്യൻ അസ്തമിക്കുമ്പോൾ {{.Child}} മുട്ടയെ കെട്ടിപ്പിടിക്കുന്നു.'
        2-3: '{{.Child}} മുട്ടയെ കെട്ടിപ്പിടിച്ചു പാടി. വാവാവോ, വാവാവോ!'
        4-5: '“ഉറക്കം മതിയായില്ല, അല്ലേ?” {{.Child}} മുട്ടയെ ചേർത്തുപിടിച്ചു. {{selectForm .Child "അവൾ" "അവൻ" "എന്നിട്ട്"}} മെല്ലെ ഒരു താരാട്ടു മൂളി.'
        6-8: 'ഉറക്കത്തിൽ വിളിച്ചുണർത്തിയാൽ സങ്കടം വരില്ലേ? “പാവം, ഉറങ്ങിക്കോ.” {{.Child}} മുട്ടയെ ചേർത്തുപിടിച്ചു താരാട്ടു പാടി.'
        word: 'പിന്നെയും പാടി: “രാരീരം, {{.Item}}…”'
        place: 'സ്വപ്നത്തിൽ മുട്ട {{.Item}} കാണാൻ പോയി.'
        wordThread: '“ഇനി നിന്റെ പേര് {{.Item}}.”'

      - altText: 'മിന്നാമിനുങ്ങുകൾക്കിടയിൽ {{.Child}} തുള്ളിച്ചാടുന്നു. മുട്ടത്തോടിനരികിൽ ഒരു {{.Companion}} നിൽക്കുന്നു.'
        2-3: 'കിർ, കിർ, ടപ്പ്! അതാ, ഒരു {{.Companion}}! നേരമായി!'
        4-5: 'കിർ, കിർ, ടപ്പ്! ഒരു {{.Companion}} പുറത്തുചാടി: “നേരമായോ?” {{.Child}} പൊട്ടിച്ചിരിച്ചു: “ആയല്ലോ!”'
        6-8: 'സന്ധ്യയായി. ടപ്പ്! ഒരു {{.Companion}} പുറത്തുചാടി: “നല്ല പാട്ട്! നേരമായോ?” {{.Child}} ചിരിച്ചു: “ആയല്ലോ!”'
        person: 'അതു കണ്ട് {{.Item}} ആർപ്പുവിളിച്ചു.'
        word: 'കുഞ്ഞുവാവ കൊഞ്ചി: “{{.Item}}!”'
        place: 'നാളെ ഒന്നിച്ച് {{.Item}} കാണാൻ പോകണം!'
        wordThread: '“{{.Item}}” എന്ന മന്ത്രം ഫലിച്ചു!'

      - altText: 'രാത്രി {{.Child}} കട്ടിലിൽ ഉറങ്ങുന്നു. തൊട്ടടുത്ത് {{.Companion}} മയങ്ങുന്നു.'
        2-3: '{{.Companion}} ചോദിച്ചു: “നേരം വെളുത്തോ?” ഇല്ലില്ല. ചാച്ചിക്കോ!'
        4-5: 'രാത്രി {{.Companion}} പതുക്കെ ചോദിച്ചു: “നേരം വെളുത്തോ?” {{.Child}} കോട്ടുവായിട്ടു: “ഇല്ലില്ല, നേരമായില്ല.”'
        6-8: 'രാത്രി കട്ടിലിൽ ടക്, ടക്! “നേരം വെളുത്തോ?” {{.Companion}} ചോദിച്ചു. {{.Child}} പറഞ്ഞു: “ഇല്ലില്ല. അടുത്തു വാ, നമുക്ക് ഒന്നിച്ചു കാത്തിരിക്കാം.”'
        wordThread: 'മഴ മൂളി: “{{.Item}}…”'

  fr:
    title: 'L’œuf endormi {{elideWord "de" .Child}}'
    wordTitle: '{{.Child}} et l’œuf « {{.Item}} »'
    closingQuestion: 'Et toi, qu’as-tu du mal à attendre ? Que pourrait-on faire en attendant ?'
    settingPhrases:
      garden: 'Sous le bananier'
      pond: 'Au bord de la mare'
      forest: 'Au pied des grands arbres'
    pages:
      - altText: '{{.Setting}}, {{.Child}} montre du doigt un gros œuf tacheté.'
        2-3: 'Oh ! {{.Child}} trouve un œuf. Un gros, gros œuf !'
        4-5: '{{.Setting}}, {{.Child}} trouve un œuf. Un gros œuf tacheté, sage comme une image.'
        6-8: '{{.Setting}}, {{.Child}} découvre un gros œuf tacheté. « Bonjour, là-dedans ! Tu tombes bien, je rêvais d’avoir un ami. »'
        wordThread: 'Ses taches dessinent « {{.Item}} ».'

      - altText: '{{.Child}} sourit, à genoux près de l’œuf.'
        2-3: 'Toc, toc, toc ! « C’est l’heure ? » Pas encore !'
        4-5: 'Toc, toc, toc ! « C’est l’heure ? » Mais l’œuf ne dit rien. Rien de rien.'
        6-8: 'Toc, toc, toc ! « C’est l’heure ? » {{.Child}} compte jusqu’à cent. Deux fois ! L’œuf ne dit rien de rien.'
        person: 'À son tour, {{.Item}} écoute. Pas un bruit !'
        word: 'Un mot magique ? « {{.Item}} ! » Raté !'
        place: '« Sors, je te montrerai {{.Item}} ! »'
        wordThread: 'Un mot magique : « {{.Item}} ! » Rien.'

      - altText: 'Sous la pluie, {{.Child}} boude près de l’œuf. À côté, {{.Helper}} attend avec une écharpe.'
        2-3: 'Plic, ploc ! « C’est l’heure ? » « Pas encore », dit {{.Helper}}.'
        4-5: 'Plic, ploc, voilà la pluie. « Et là, c’est l’heure ? » « Pas encore, dit {{.Helper}}. Pas tout à fait. »'
        6-8: 'Plic, ploc, il pleut. {{.Child}} grogne : « C’est trop long ! Et si je le cassais ? » « Tu peux, dit {{.Helper}}. Tu peux aussi lui tenir chaud. »'
        wordThread: 'Les gouttes pianotent « {{.Item}} ».'

      - altText: 'Au coucher du soleil, {{.Child}} serre l’œuf dans ses bras.'
        2-3: '{{.Child}} berce l’œuf et chante. Dodo, coco, dodo…'
        4-5: '« Tu as peut-être encore sommeil… » {{.Child}} serre l’œuf {{selectForm .Child "contre elle" "contre lui" "sur son cœur"}} et fredonne une berceuse.'
        6-8: 'C’est agaçant d’attendre… Mais qui aime se faire réveiller ? {{.Child}} serre l’œuf {{selectForm .Child "contre elle" "contre lui" "sur son cœur"}} et chante.'
        word: 'Le refrain ? « La, la, {{.Item}}… »'
        place: 'En rêve, l’œuf visite {{.Item}}.'
        wordThread: '« Je t’appellerai {{.Item}}. »'

      - altText: '{{.Child}} saute de joie parmi les lucioles. Un petit {{.Companion}} se tient près de la coquille vide.'
        2-3: 'Cric, crac, POP ! Un petit {{.Companion}} ! C’est l’heure !'
        4-5: 'Cric, crac, POP ! « C’est l’heure ? » demande un tout petit {{.Companion}}. « Oui ! » s’écrie {{.Child}}, {{selectForm .Child "ravie" "ravi" "aux anges"}}.'
        6-8: 'Le soir, cric, crac ! Un petit {{.Companion}} surgit : « Jolie chanson ! C’est l’heure ? » « Oui ! » s’écrie {{.Child}}.'
        person: '« Bienvenue ! » lance {{.Item}}.'
        word: 'Le bébé gazouille : « {{.Item}} ! »'
        place: 'Demain, en route pour {{.Item}} !'
        wordThread: 'Le mot « {{.Item}} » a marché !'

      - altText: '{{.Child}} et le petit {{.Companion}} dorment dans le lit.'
        2-3: '« C’est le matin ? » Pas encore, petit {{.Companion}}. Chut, on dort !'
        4-5: 'Cette nuit-là, le petit {{.Companion}} chuchote : « C’est le matin ? » {{.Child}} bâille : « Pas encore. Pas tout à fait. »'
        6-8: 'Dans la nuit, toc, toc, toc… « C’est le matin ? » chuchote le petit {{.Companion}}. « Pas encore, murmure {{.Child}}. Viens là, on va attendre ensemble. »'
        wordThread: 'La pluie fredonne « {{.Item}} ».'
