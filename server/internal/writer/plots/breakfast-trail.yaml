id: breakfast-trail
moral: gratitude
themes: [animals]
topics: [farm]
fixedWeather: true
companions: [calf]
helperCreatures: [puppy, kitten]
settings: [farm]

scenes:
  - setting: kitchen
    sky: morning
    shot: medium
    helper: {pose: stand, expression: smile, mood: calm}
    figures:
      - {role: child, pose: hold, expression: happy, heldProp: milk}
  - sky: morning
    shot: wide
    person: {pose: walk, expression: smile, mood: walking}
    figures:
      - {role: child, pose: offer, expression: smile, heldProp: milk}
      - {role: companion, mood: happy, facing: left}
  - setting: meadow
    sky: afternoon
    shot: wide
    figures:
      - {role: companion, mood: walking}
      - {role: child, pose: run, expression: laugh}
      - {prop: bee}
  - setting: meadow
    sky: afternoon
    shot: close
    figures:
      - {role: child, pose: kneel, expression: worried}
      - {prop: flowers-wilted}
      - {role: companion, mood: sad, facing: left}
  - setting: meadow
    sky: afternoon
    shot: medium
    person: {pose: offer, expression: happy, mood: happy, heldProp: bucket}
    figures:
      - {role: child, pose: offer, expression: happy, heldProp: watering-can}
      - {prop: flowers-blooming}
      - {prop: bee}
  - sky: sunset
    shot: medium
    figures:
      - {prop: flower}
      - {role: child, pose: sit, expression: laugh}
      - {prop: milk}
      - {role: companion, mood: happy, facing: left}

languages:
  en:
    title: '{{.Child}} and the Travelling Thank-You'
    closingQuestion: 'What did you eat this morning? How many helpers can we think of who brought it to you?'
    settingPhrases:
      farm: 'Down by the barn'
    pages:
      - altText: 'In the kitchen, {{.Child}} holds a mug of milk, with {{.Helper}} nearby.'
        2-3: '{{.Child}} slurped milk and honey. “Thank the cow!” said {{.Helper}}.'
        4-5: 'Slurp! Milk and honey. “Thank you!” said {{.Child}}. “Don’t thank ME,” said {{.Helper}}. “Try the barn!”'
        6-8: 'Slurp! Milk and honey. “Thank you!” said {{.Child}}, through a milk moustache. “Don’t thank ME,” said {{.Helper}}. “I only fetched it. Try the barn!”'

      - altText: '{{.Setting}}, {{.Child}} shows the mug to a happy little {{.Companion}}.'
        2-3: '“Thank you for the milk!” “Moo! Now thank the bee!”'
        4-5: '“Thank you!” “Moo! Don’t thank ME,” said the little {{.Companion}}. “Mum munches grass and flowers. Follow the bee!”'
        6-8: '“Moo! Don’t thank ME,” said the little {{.Companion}}. “Mum makes it from grass and flowers. Follow the bee. Nice moustache!”'
        person: 'Behind them trotted {{.Item}}.'
        word: '“Moo” is cow for “{{.Item}}”.'
        place: 'So off they went, right past {{.Item}}.'

      - altText: '{{.Child}} and the little {{.Companion}} run after a bee across the meadow.'
        2-3: '“Thank you for the honey!” “Buzz! Now thank the flowers!”'
        4-5: 'Zig, zag, puff, puff! “Thank you, bee!” “Buzz! Don’t thank ME. My honey comes from flowers!”'
        6-8: 'Zig, zag, puff! “Thank you for the honey!” “Buzz! Don’t thank ME. Thank the flowers!” This thank-you was getting heavy.'
        word: 'The bee buzzed, “{{.Item}}!”'
        place: 'The bee took a shortcut past {{.Item}}.'

      - altText: '{{.Child}} kneels by some drooping flowers. The little {{.Companion}} looks sad.'
        2-3: '“Thank you, flowers!” Droop, droop. Oh! They’re thirsty.'
        4-5: '“Thank you, flowers!” But the flowers only drooped. “You made my breakfast,” said {{.Child}}. “Who makes YOURS?”'
        6-8: '“Thank you, flowers!” They only drooped. {{.Child}}’s full tummy felt funny. “You made my breakfast. Who makes YOURS?”'
        place: 'The rain had all gone to {{.Item}}.'

      - altText: '{{.Child}} waters the flowers, which stand tall again. The bee is back.'
        2-3: 'Splish, splosh! {{.Child}} brought water. “Breakfast, flowers!”'
        4-5: '{{.Child}} fetched the watering can. Splish, splosh! “Breakfast is served!” Up popped the flowers. Ping! Ping!'
        6-8: '{{.Child}} lugged water all the way from the barn. Splish, splosh! “Breakfast is served!” Up came their heads. Ping! Ping!'
        person: '“Second helpings!” called {{.Item}}.'
        word: 'The smallest one sighed, “{{.Item}}”.'

      - altText: 'At sunset, {{.Child}} sits laughing with a flower, a mug and the little {{.Companion}}.'
        2-3: '“Thank you for the water, {{.Child}}!” sang the flowers. Slurp!'
        4-5: '“Thank you,” whispered a flower. “Don’t thank ME,” giggled {{.Child}}. “Thank the watering can!” Slurp!'
        6-8: 'At sunset came a tiny, flowery whisper. “Thank you.” “Don’t thank ME, thank the…” {{.Child}} stopped, and smiled. “No, I’ll keep that one.”'

  hi:
    title: '{{.Child}} का घुमक्कड़ शुक्रिया'
    closingQuestion: 'आज सुबह तुमने क्या खाया? उसे तुम तक पहुँचाने में किस-किस ने मदद की होगी?'
    settingPhrases:
      farm: 'गौशाला के पास'
    pages:
      - altText: 'रसोई में {{.Child}} के हाथ में दूध का मग है। {{.Helper}} की नज़र उसी पर है।'
        2-3: 'सुड़-सुड़! {{.Child}} ने शहद वाला दूध पिया। {{.Helper}} ने कहा, “गाय को शुक्रिया कहो!”'
        4-5: 'सुड़-सुड़! शहद वाला दूध पीकर {{.Child}} ने कहा, “शुक्रिया!” {{.Helper}} ने कहा, “मुझे नहीं, गौशाला में कहो!”'
        6-8: 'सुड़-सुड़! शहद वाले दूध से {{.Child}} की मूँछें बन गईं। “शुक्रिया!” {{.Helper}} ने कहा, “मुझे नहीं! मैंने तो बस लाकर दिया। गौशाला में कहो!”'

      - altText: '{{.Setting}} {{.Child}} ने नन्हे {{.Companion.Oblique}} को अपना मग दिखाया है।'
        2-3: '“दूध के लिए शुक्रिया!” {{.Companion}} रँभाया, “अब मधुमक्खी से कहो!”'
        4-5: '“शुक्रिया!” नन्हा {{.Companion}} रँभाया, “मुझे नहीं! माँ घास और फूल खाकर दूध बनाती है। मधुमक्खी से पूछो!”'
        6-8: 'नन्हा {{.Companion}} रँभाया, “मुझे नहीं! दूध तो माँ बनाती है, घास और फूल खाकर। रास्ता मधुमक्खी जानती है। मूँछें बढ़िया हैं!”'
        person: '{{.Item}} ने कहा, “चलो, मैं भी चलूँ!”'
        word: 'जाते-जाते वह बोला, “{{.Item}}!”'
        place: 'रास्ते में {{.Item}} भी देखते चले।'

      - altText: 'मैदान में {{.Child}} और नन्हे {{.Companion.Oblique}} ने मधुमक्खी के पीछे दौड़ लगाई है।'
        2-3: '“शहद के लिए शुक्रिया!” “भन-भन! अब फूलों से कहो!”'
        4-5: 'इधर भागो, उधर भागो! “शुक्रिया, मधुमक्खी!” “भन-भन! मुझे नहीं! शहद तो फूलों से आता है।”'
        6-8: 'इधर भागो, उधर भागो! “शहद का शुक्रिया!” “भन-भन! मुझे नहीं, फूलों से कहो!” उफ़, यह शुक्रिया तो कोई लेता ही नहीं!'
        word: '“{{.Item}}!” कहकर वह उड़ गई।'
        place: 'मधुमक्खी {{.Item}} देखने उड़ चली।'

      - altText: 'मुरझाए फूलों के पास {{.Child}} घुटनों के बल {{selectForm .Child "बैठी है" "बैठा है" "है"}}। नन्हा {{.Companion}} उदास है।'
        2-3: '“शुक्रिया, फूलो!” फूल चुप। अरे, ये तो प्यासे हैं!'
        4-5: '“शुक्रिया, फूलो!” पर फूल मुरझाए पड़े थे। {{.Child}} ने पूछा, “मेरा नाश्ता तुमने बनाया। तुम्हारा कौन बनाता है?”'
        6-8: '“शुक्रिया, फूलो!” कोई जवाब नहीं। धूप में सबके सिर झुके थे। {{.Child}} को बुरा लगा, “मेरा नाश्ता तुमने बनाया। और तुम्हारा?”'
        place: 'बादल तो {{.Item}} देखने गए थे।'

      - altText: '{{.Child}} ने फूलों को पानी दिया है। फूल खिल उठे हैं और मधुमक्खी लौट आई है।'
        2-3: 'झर-झर! {{.Child}} ने पानी दिया। “लो फूलो, नाश्ता!”'
        4-5: '{{.Child}} ने भारी फुहारा उठाया। झर-झर-झर! “नाश्ता तैयार है!” फूल एक-एक करके तन गए। टिंग! टिंग!'
        6-8: '{{.Child}} ने गौशाला से मैदान तक भारी फुहारा ढोया। झर-झर-झर! “नाश्ता तैयार है!” एक-एक करके सब सिर उठे। टिंग! टिंग!'
        person: '{{.Item}} ने पूछा, “थोड़ा और लोगे?”'
        word: 'सबसे छोटा फूल बोला, “{{.Item}}!”'

      - altText: 'शाम को फूल, मग और नन्हे {{.Companion.Oblique}} के बीच {{.Child}} की हँसी छूट गई है।'
        2-3: 'फूल बोले, “पानी के लिए शुक्रिया, {{.Child}}!” सुड़-सुड़!'
        4-5: 'एक फूल फुसफुसाया, “शुक्रिया!” {{.Child}} {{selectForm .Child "खिलखिलाई" "खिलखिलाया" "ने हँसकर कहा"}}, “मुझे नहीं, फुहारे से कहो!” सुड़-सुड़!'
        6-8: 'शाम को एक फूल फुसफुसाया, “शुक्रिया!” “मुझे नहीं…” कहते-कहते {{.Child}} {{selectForm .Child "मुस्कुराई" "मुस्कुराया" "ने हँसकर कहा"}}, “अच्छा, लाओ। यह वाला मेरा!”'

  ml:
    title: '{{.Child}} കൊണ്ടുനടന്ന നന്ദി'
    closingQuestion: 'ഇന്നു രാവിലെ എന്താ കഴിച്ചത്? അതു നമ്മുടെ പാത്രത്തിലെത്താൻ ആരൊക്കെ സഹായിച്ചിട്ടുണ്ടാവും?'
    settingPhrases:
      farm: 'തൊഴുത്തിനരികിൽ'
    pages:
      - altText: 'അടുക്കളയിൽ {{.Child}} ഒരു കപ്പ് പാലുമായി നിൽക്കുന്നു. {{.Helper}} അടുത്തുണ്ട്.'
        2-3: '{{.Child}} തേൻ ചേർത്ത പാൽ കുടിച്ചു. {{.Helper}} പറഞ്ഞു: “പശുവിനോടു നന്ദി പറയണേ!”'
        4-5: 'തേൻ ചേർത്ത പാൽ {{.Child}} മടമടാ കുടിച്ചു. “നന്ദി!” {{.Helper}} പറഞ്ഞു: “എന്നോടല്ല! തൊഴുത്തിൽ ചെന്നു പറയൂ.”'
        6-8: 'തേൻ ചേർത്ത പാൽ {{.Child}} മടമടാ കുടിച്ചു. ദാ, പാൽമീശ! “നന്ദി!” {{.Helper}} പറഞ്ഞു: “എന്നോടല്ല! ഞാൻ കൊണ്ടുവന്നതേയുള്ളൂ. തൊഴുത്തിൽ ചെന്നു പറയൂ.”'

      - altText: '{{.Setting}} {{.Child}} കപ്പു നീട്ടിക്കാണിക്കുന്നു. {{.Companion}} തുള്ളിച്ചാടുന്നു.'
        2-3: '“പാലിനു നന്ദി!” “മ്പേ! ഇനി തേനീച്ചയോടു പറയൂ!”'
        4-5: '“നന്ദി!” {{.Companion}} പറഞ്ഞു: “മ്പേ! എന്നോടല്ല! പുല്ലും പൂവും തിന്നിട്ടാ അമ്മ പാൽ തരുന്നത്. തേനീച്ചയോടു ചോദിക്ക്!”'
        6-8: '{{.Companion}} പറഞ്ഞു: “മ്പേ! എന്നോടല്ല! പുല്ലും പൂവും തിന്ന് അമ്മ തരുന്നതാ. വഴി തേനീച്ചയ്ക്കറിയാം. മീശ കൊള്ളാം!”'
        person: '{{.Item}} പിന്നാലെ കൂടി.'
        word: 'പിന്നെയൊരു നീട്ടിവിളി: “{{.Item}}!”'
        place: 'ഇനി {{.Item}} വരെ പോകേണ്ടിവരുമോ?'

      - altText: 'പുൽമേട്ടിൽ {{.Child}} തേനീച്ചയുടെ പിന്നാലെ ഓടുന്നു. {{.Companion}} കൂടെയുണ്ട്.'
        2-3: '“തേനിനു നന്ദി!” തേനീച്ച മൂളി: “ഇനി പൂക്കളോടു പറയൂ!”'
        4-5: 'അങ്ങോട്ടോടി, ഇങ്ങോട്ടോടി! “നന്ദി, തേനീച്ചേ!” തേനീച്ച മൂളി: “എന്നോടല്ല! തേൻ തരുന്നതു പൂക്കളാ!”'
        6-8: 'അങ്ങോട്ടോടി, ഇങ്ങോട്ടോടി! “തേനിനു നന്ദി!” തേനീച്ച മൂളി: “എന്നോടല്ല, പൂക്കളോട്!” ശ്ശെടാ, ഈ നന്ദി ആർക്കും വേണ്ടേ?'
        word: '“{{.Item}}” എന്നും പറഞ്ഞ് അതു പറന്നു.'
        place: 'തേനീച്ച {{.Item}} കാണാൻ പറന്നു.'

      - altText: 'വാടിയ പൂക്കൾക്കരികിൽ {{.Child}} മുട്ടുകുത്തിയിരിക്കുന്നു. {{.Companion}} സങ്കടപ്പെടുന്നു.'
        2-3: '“നന്ദി, പൂക്കളേ!” അയ്യോ, വാടിപ്പോയല്ലോ! ദാഹിച്ചിട്ടാ.'
        4-5: '“നന്ദി, പൂക്കളേ!” പൂക്കൾ വാടിനിന്നു. {{.Child}} ചോദിച്ചു: “എന്റെ വയറു നിറച്ചു. നിങ്ങൾ വല്ലതും കഴിച്ചോ?”'
        6-8: '“നന്ദി, പൂക്കളേ!” മറുപടിയില്ല. എല്ലാം വെയിലത്തു വാടിപ്പോയി. {{.Child}} വല്ലാതായി: “എന്റെ വയറു നിറച്ചു. നിങ്ങൾ വല്ലതും കഴിച്ചോ?”'
        place: 'മഴ {{.Item}} കാണാൻ പോയിരിക്കുകയാണ്.'

      - altText: '{{.Child}} പൂക്കൾ നനയ്ക്കുന്നു. അവ നിവർന്നുനിൽക്കുന്നു. തേനീച്ച തിരിച്ചെത്തി.'
        2-3: 'ശുർർ! {{.Child}} വെള്ളമൊഴിച്ചു. “കുടിച്ചോളൂ, പൂക്കളേ!”'
        4-5: '{{.Child}} വെള്ളം താങ്ങിക്കൊണ്ടുവന്നു. ശുർർ! “വയറുനിറയെ കുടിച്ചോളൂ!” പൂക്കൾ നിവർന്നു. ടിങ്! ടിങ്!'
        6-8: '{{.Child}} തൊഴുത്തിൽനിന്നു വെള്ളം താങ്ങിക്കൊണ്ടുവന്നു. ശുർർ! “വയറുനിറയെ കുടിച്ചോളൂ!” പൂക്കൾ തലപൊക്കി. ടിങ്! ടിങ്!'
        person: '“ഇനിയും വേണോ?” {{.Item}} ചോദിച്ചു.'
        word: 'കുഞ്ഞുപൂവ് പറഞ്ഞു: “{{.Item}}!”'

      - altText: 'സന്ധ്യക്ക് പൂവിനും കപ്പിനുമരികിൽ {{.Child}} ചിരിച്ചുകൊണ്ടിരിക്കുന്നു. {{.Companion}} കൂടെയുണ്ട്.'
        2-3: 'പൂക്കൾ തലയാട്ടി: “വെള്ളത്തിനു നന്ദി, {{.Child}}!”'
        4-5: 'ഒരു പൂവ് പതുക്കെ പറഞ്ഞു: “നന്ദി!” {{.Child}} കുടുകുടെ ചിരിച്ചു: “എന്നോടല്ല, കിണറിനോടു പറയൂ!”'
        6-8: 'സന്ധ്യക്ക് ഒരു പൂവ് പതുക്കെ പറഞ്ഞു: “നന്ദി!” “എന്നോടല്ല…” {{.Child}} ഒന്നു നിർത്തി, പുഞ്ചിരിച്ചു. “അല്ലെങ്കിൽ വേണ്ട, ഇതു ഞാനെടുത്തോളാം!”'

  fr:
    title: '{{.Child}} et le merci voyageur'
    closingQuestion: 'Qu’as-tu mangé ce matin ? Qui a travaillé pour que cela arrive jusqu’à toi ?'
    settingPhrases:
      farm: 'Devant l’étable'
    pages:
      - altText: 'Dans la cuisine, {{.Child}} tient une tasse de lait. À côté, {{.Helper}} sourit.'
        2-3: 'Slurp ! {{.Child}} boit du lait au miel. « Dis merci à la vache ! » sourit {{.Helper}}.'
        4-5: 'Slurp ! Du lait au miel. {{.Child}} dit merci. « Ce merci n’est pas pour moi, répond {{.Helper}}. Va voir à l’étable ! »'
        6-8: 'Slurp ! Du lait au miel. « Merci ! » dit {{.Child}} sous sa moustache blanche. « Ce merci n’est pas pour moi, répond {{.Helper}}. Va voir à l’étable ! »'

      - altText: '{{.Setting}}, {{.Child}} montre sa tasse à un petit {{.Companion}} joyeux.'
        2-3: '« Merci pour le lait ! » « Meuh ! Dis merci à l’abeille ! »'
        4-5: '« Meuh ! Pas pour moi, dit le petit {{.Companion}}. Maman broute de l’herbe et des fleurs. Suis l’abeille ! »'
        6-8: '« Meuh ! Pas pour moi, dit le petit {{.Companion}}. Maman broute de l’herbe et des fleurs. Suis l’abeille. Jolie moustache ! »'
        person: 'Derrière, {{.Item}} trottine.'
        word: 'En vache, « {{.Item}} » se dit « meuh ».'
        place: 'En route, on passe devant {{.Item}}.'

      - altText: '{{.Child}} et le petit {{.Companion}} courent après une abeille dans le pré.'
        2-3: '« Merci pour le miel ! » « Bzzz ! Dis merci aux fleurs ! »'
        4-5: 'Zig, zag, ouf ! « Merci, l’abeille ! » « Bzzz ! Pas pour moi ! Mon miel vient des fleurs. »'
        6-8: 'Zig, zag, ouf ! « Merci pour le miel ! » « Bzzz ! Pas pour moi ! Pour les fleurs ! » Ce merci commence à peser lourd.'
        word: 'L’abeille fredonne « {{.Item}} ».'
        place: 'L’abeille fait un détour par {{.Item}}.'

      - altText: '{{.Child}} est à genoux près de fleurs fanées. Le petit {{.Companion}} est triste.'
        2-3: '« Merci, les fleurs ! » Oh… Elles ont soif !'
        4-5: '« Merci, les fleurs ! » Mais elles piquent du nez. « Vous faites mon petit déjeuner, dit {{.Child}}. Qui fait le vôtre ? »'
        6-8: '« Merci, les fleurs ! » Silence. Elles piquent du nez. {{.Child}} a le cœur serré. « Vous me nourrissez… Et vous, qui vous nourrit ? »'
        place: 'La pluie préfère {{.Item}}.'

      - altText: '{{.Child}} arrose les fleurs, qui se redressent. L’abeille est revenue.'
        2-3: 'Flic, floc ! {{.Child}} apporte de l’eau. « À table, les fleurs ! »'
        4-5: '{{.Child}} va chercher l’arrosoir. Flic, floc ! « À table ! » Les fleurs se redressent. Ding ! Ding !'
        6-8: '{{.Child}} rapporte de l’eau de l’étable. Flic, floc ! « Mesdames sont servies ! » Les têtes se relèvent. Ding ! Ding !'
        person: '« Encore un peu ? » lance {{.Item}}.'
        word: 'La plus petite soupire : « {{.Item}} ».'

      - altText: 'Au coucher du soleil, {{.Child}} rit entre une fleur, sa tasse et le petit {{.Companion}}.'
        2-3: '« Merci pour l’eau, {{.Child}} ! » chantent les fleurs. Slurp !'
        4-5: '« Merci », murmure une fleur. « Pas pour moi, pouffe {{.Child}}. Pour l’arrosoir ! » Slurp !'
        6-8: 'Le soir, une fleur murmure : « Merci. » « Ce merci n’est pas pour… » {{.Child}} s’arrête et sourit. « Oh, et puis si. Celui-là, je le garde. »'
