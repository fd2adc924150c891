id: nest-in-the-hat
moral: nature
themes: [family]
companions: [puppy]
helperCreatures: [rabbit, bear]
settings: [garden]

scenes:
  - sky: morning
    shot: wide
    person: {pose: stand, expression: smile, mood: calm}
    figures:
      - {role: child, pose: cheer, expression: happy, heldProp: hat}
      - {role: companion, mood: happy, facing: left}
  - sky: morning
    shot: medium
    figures:
      - {role: child, pose: point, expression: cross}
      - {prop: hat-nest}
      - {prop: bird, facing: left}
  - sky: afternoon
    shot: medium
    helper: {pose: stand, expression: thoughtful, mood: calm}
    figures:
      - {role: child, pose: offer, expression: determined, heldProp: bucket}
      - {prop: hat-nest}
      - {prop: bird, facing: left}
  - sky: overcast
    weather: rain
    shot: close
    figures:
      - {role: child, pose: point, expression: worried, heldProp: umbrella}
      - {prop: hat-nest}
  - sky: morning
    weather: rainbow
    shot: medium
    person: {pose: sit, expression: wonder, mood: surprised}
    figures:
      - {role: child, pose: kneel, expression: laugh}
      - {prop: hat-chicks}
      - {prop: bird, facing: left}
  - sky: sunset
    shot: wide
    figures:
      - {role: companion, mood: calm}
      - {role: child, pose: wave, expression: happy}
      - {prop: hat}
      - {prop: bird, facing: left}

languages:
  en:
    title: 'Who’s in {{.Child}}’s Hat?'
    closingQuestion: 'Which wild creatures live near our home? What could we lend them, or leave alone for them?'
    settingPhrases:
      garden: 'In the garden'
    pages:
      - altText: '{{.Setting}}, {{.Child}} wears a straw hat with a daisy. A little {{.Companion}} bounces nearby.'
        2-3: '“MY hat!” said {{.Child}}. But oops! It got left outside.'
        4-5: '{{.Child}} wore one hat everywhere. Even in the bath. “MY hat!” But one night, it stayed outside.'
        6-8: '{{.Child}} wore one hat everywhere, even in the bath. The little {{.Companion}} never got a turn. Then it got left outside for a week.'
        person: 'Not even {{.Item}} noticed.'
        word: 'That hat’s name was “{{.Item}}”.'
        place: 'No trip to {{.Item}} for that hat!'

      - altText: '{{.Child}} points crossly at a blue bird, who has built a nest in the hat.'
        2-3: 'A bird! A nest! “That’s MY hat!” “Tweet,” said Bird.'
        4-5: 'Twigs! Fluff! A bird had moved in. “Excuse me,” said {{.Child}}. “That’s MY hat!” “Tweet,” said the bird.'
        6-8: 'Twigs! Fluff! Somebody had moved in, and redecorated. “Excuse me,” said {{.Child}}. “That’s MY hat!” “Tweet,” said the bird, firmly.'
        word: 'That’s bird for “{{.Item}}”.'
        place: '“Why not nest at {{.Item}}?”'

      - altText: '{{.Child}} offers the bird a bucket, while {{.Helper}} looks at the three eggs.'
        2-3: '“Have a bucket?” “Tweet!” “Look, eggs,” whispered {{.Helper}}.'
        4-5: '“Have a bucket? A boot?” “Tweet!” “Three eggs,” whispered {{.Helper}}. “They can’t move house just yet.”'
        6-8: '{{.Child}} offered a bucket. A boot. A very nice saucepan. “Tweet!” “You could take it back,” whispered {{.Helper}}. “But eggs can’t move house.”'

      - altText: 'In the rain, {{.Child}} holds an umbrella over the three eggs in the hat.'
        2-3: 'Drip, drop! {{.Child}} kept the eggs dry. “You can stay.”'
        4-5: 'Drip, drop! The eggs looked so small. Up went {{.Child}}’s umbrella. “All right. It’s YOUR hat.”'
        6-8: 'Drip, drop. {{.Child}}’s bare head felt cold. But eggs haven’t even got hair! Up went the umbrella. “All right. It’s YOUR hat.”'

      - altText: 'Under a rainbow, {{.Child}} kneels to see three chicks in the hat.'
        2-3: 'Tiptoe, tiptoe. Then… pip, pip, pip! Three chicks!'
        4-5: 'For days and days, {{.Child}} tiptoed and shushed. Then… pip, pip, pip! A hatful of chicks!'
        6-8: 'For two whole weeks, {{.Child}} kept well back and shushed everyone, even the doorbell. Then… pip, pip, pip! A hatful of chicks!'
        person: '“What a hat!” breathed {{.Item}}.'
        word: 'Their first word was “{{.Item}}”.'
        place: 'Soon they’d be flying to {{.Item}}!'

      - altText: 'At sunset, {{.Child}} and the little {{.Companion}} wave to the bird beside the empty hat.'
        2-3: 'Flutter, flutter, bye-bye! “Come back soon. It’s OUR hat!”'
        4-5: 'Flutter, flutter, off they flew. {{.Child}} left the hat right there, for next year. “OUR hat.” “Tweet!”'
        6-8: 'Flutter, flutter, off they flew. At last {{.Child}} could have the hat back… but left it there for next spring. “OUR hat.” “Tweet!”'

  hi:
    title: '{{.Child}} की टोपी में कौन?'
    closingQuestion: 'हमारे घर के आसपास कौन-कौन से जीव रहते हैं? हम उनके लिए क्या छोड़ या रख सकते हैं?'
    settingPhrases:
      garden: 'आँगन में'
    pages:
      - altText: '{{.Setting}} {{.Child}} के सिर पर फूल वाली टोपी है। नन्हा {{.Companion}} उछल रहा है।'
        2-3: '{{.Child}} की प्यारी टोपी। “मेरी टोपी!” अरे, बाहर छूट गई!'
        4-5: '{{.Child}} की टोपी हर जगह साथ जाती। नहाने भी! “मेरी टोपी!” पर एक रात वह बाहर छूट गई।'
        6-8: '{{.Child}} की टोपी हर जगह साथ जाती, नहाने भी! नन्हे {{.Companion.Oblique}} को छूने तक न मिलती। पर एक बार वह आँगन में छूट गई।'
        person: '{{.Item}} को भी पता न चला।'
        word: 'टोपी का नाम था “{{.Item}}”।'
        place: 'वह {{.Item}} भी देख आई थी।'

      - altText: 'नीली चिड़िया ने टोपी में घोंसला बनाया है। {{.Child}} ने नाराज़ होकर उँगली उठाई है।'
        2-3: 'टोपी में घोंसला! “यह मेरी टोपी है!” चिड़िया बोली, “चूँ!”'
        4-5: 'तिनके! रुई! टोपी में चिड़िया बस गई। {{.Child}} ने कहा, “सुनिए, यह मेरी टोपी है!” चिड़िया बोली, “चूँ!”'
        6-8: 'तिनके! रुई! कोई बिना किराए के आ बसा था। {{.Child}} ने कहा, “सुनिए, यह मेरी टोपी है!” चिड़िया अकड़कर बोली, “चूँ!”'
        word: 'यानी, “{{.Item}}!”'
        place: '“आप {{.Item}} देख लीजिए न!”'

      - altText: '{{.Child}} ने चिड़िया को बाल्टी दिखाई है। {{.Helper}} की नज़र तीन अंडों पर है।'
        2-3: '“बाल्टी ले लो?” “चूँ!” {{.Helper}} ने कहा, “देखो, अंडे!”'
        4-5: '“बाल्टी ले लो? जूता ले लो?” “चूँ!” {{.Helper}} ने धीरे से कहा, “तीन अंडे हैं। ये अभी घर नहीं बदल सकते।”'
        6-8: '{{.Child}} ने बाल्टी दिखाई, जूता दिखाया, नई कड़ाही भी। “चूँ!” {{.Helper}} ने कहा, “टोपी चाहो तो ले लो। पर अंडे घर नहीं बदल सकते।”'

      - altText: 'बारिश में {{.Child}} ने टोपी के तीन अंडों पर छाता ताना है।'
        2-3: 'टप-टप! {{.Child}} ने अंडों पर छाता ताना। “यहीं रहो।”'
        4-5: 'टप-टप! अंडे कितने छोटे थे! {{.Child}} ने उन पर छाता तान दिया। “अच्छा बाबा, तुम्हारी टोपी।”'
        6-8: 'टप-टप! टोपी के बिना {{.Child}} का सिर भीगा। पर अंडों के तो बाल भी नहीं! झट छाता तन गया। “अच्छा बाबा, तुम्हारी टोपी।”'

      - altText: 'इंद्रधनुष के नीचे टोपी में तीन चूज़े हैं। {{.Child}} ने झुककर उन्हें देखा है।'
        2-3: 'श्श्श! और फिर… चीं, चीं, चीं! तीन चूज़े!'
        4-5: 'कई दिन {{.Child}} ने सबको चुप कराया, “श्श्श!” और फिर… चीं, चीं, चीं! टोपी भर चूज़े!'
        6-8: 'पूरे दो हफ़्ते {{.Child}} ने दूर से पहरा दिया। कुकर तक से कहा, “श्श्श!” और फिर… चीं, चीं, चीं! टोपी भर चूज़े!'
        person: '{{.Item}} ने कहा, “क्या टोपी है!”'
        word: 'उनका पहला बोल था, “{{.Item}}!”'
        place: 'पंख आते ही ये {{.Item}} देखने जाएँगे।'

      - altText: 'शाम को खाली टोपी के पास चिड़िया है। {{.Child}} और नन्हे {{.Companion.Oblique}} ने उसे विदा किया है।'
        2-3: 'फुर्र, फुर्र, टाटा! “फिर आना। यह हमारी टोपी है!”'
        4-5: 'एक दिन सब फुर्र! {{.Child}} ने टोपी अगले साल के लिए वहीं रहने दी। “हमारी टोपी।” “चूँ!”'
        6-8: 'एक दिन तीनों फुर्र! टोपी खाली हो गई। {{.Child}} ने उसे उठाया, देखा… और अगले साल के लिए वहीं रख दिया। “हमारी टोपी।” “चूँ!”'

  ml:
    title: '{{.Child}} കൊടുത്ത തൊപ്പിവീട്'
    closingQuestion: 'നമ്മുടെ വീടിനു ചുറ്റും ഏതൊക്കെ ജീവികളുണ്ട്? അവർക്കായി നമുക്ക് എന്തു മാറ്റിവെക്കാം?'
    settingPhrases:
      garden: 'വീട്ടുമുറ്റത്ത്'
    pages:
      - altText: '{{.Setting}} {{.Child}} പൂവുള്ള തൊപ്പിയും വെച്ചു നിൽക്കുന്നു. {{.Companion}} തുള്ളിച്ചാടുന്നു.'
        2-3: '“എന്റെ തൊപ്പി!” പക്ഷേ {{.Child}} അതു മുറ്റത്തു മറന്നുവെച്ചു.'
        4-5: 'കുളിക്കുമ്പോൾപോലും {{.Child}} തൊപ്പി ഊരില്ല. “എന്റെ തൊപ്പി!” പക്ഷേ ഒരു ദിവസം അതു മുറ്റത്തു മറന്നു.'
        6-8: 'കുളിക്കുമ്പോൾപോലും {{.Child}} തൊപ്പി ഊരില്ല. {{.Companion}} ചോദിച്ചാലും കൊടുക്കില്ല. പക്ഷേ ഒരിക്കൽ അതു മുറ്റത്തു മറന്നുവെച്ചു.'
        person: '{{.Item}} പോലും അതു കണ്ടില്ല.'
        word: '“{{.Item}}” എന്നാണ് തൊപ്പിയുടെ പേര്.'
        place: '{{.Item}} വരെ കണ്ട തൊപ്പിയാണ്!'

      - altText: 'തൊപ്പിയിൽ കൂടുവെച്ച നീലക്കിളിയുടെ നേരെ {{.Child}} വിരൽചൂണ്ടുന്നു.'
        2-3: 'തൊപ്പിയിലൊരു കൂട്! “ഇത് എന്റെ തൊപ്പി!” കിളി ചിലച്ചു: “ചിൽ!”'
        4-5: 'ചുള്ളിയും പഞ്ഞിയും! ഒരു കിളി താമസമാക്കി. {{.Child}} പറഞ്ഞു: “അതേയ്, ഇത് എന്റെ തൊപ്പി!” “ചിൽ!”'
        6-8: 'ചുള്ളിയും പഞ്ഞിയും! ആരോ പാലുകാച്ചി താമസമാക്കി! {{.Child}} പറഞ്ഞു: “അതേയ്, ഇത് എന്റെ തൊപ്പി!” കിളി ഗമയിൽ ചിലച്ചു: “ചിൽ!”'
        word: 'കിളിഭാഷയിൽ അതാണ് “{{.Item}}”.'
        place: '“പോയി {{.Item}} നോക്കിക്കൂടേ?”'

      - altText: '{{.Child}} കിളിക്ക് ബക്കറ്റ് നീട്ടുന്നു. {{.Helper}} മൂന്നു മുട്ടകൾ നോക്കുന്നു.'
        2-3: '“ബക്കറ്റ് മതിയോ?” “ചിൽ!” {{.Helper}} പറഞ്ഞു: “ദാ, മുട്ടകൾ!”'
        4-5: '“ബക്കറ്റ് മതിയോ? ചിരട്ടയോ?” “ചിൽ!” {{.Helper}} പതുക്കെ പറഞ്ഞു: “മൂന്നു മുട്ടയുണ്ട്. അവയ്ക്കു വീടു മാറാനാവില്ല.”'
        6-8: '{{.Child}} ബക്കറ്റ് കാട്ടി. ചിരട്ട കാട്ടി. പുട്ടുകുറ്റിയും! “ചിൽ!” {{.Helper}} പറഞ്ഞു: “വേണമെങ്കിൽ എടുക്കാം. പക്ഷേ മുട്ടകൾ എങ്ങനെ വീടു മാറും?”'

      - altText: 'മഴയത്ത് തൊപ്പിയിലെ മുട്ടകൾക്ക് {{.Child}} കുട പിടിക്കുന്നു.'
        2-3: 'ചറപറ മഴ! {{.Child}} മുട്ടകൾക്കു കുട പിടിച്ചു. “ഇവിടെ ഇരുന്നോളൂ.”'
        4-5: 'ചറപറ മഴ! എത്ര കുഞ്ഞു മുട്ടകൾ! {{.Child}} കുട നിവർത്തിപ്പിടിച്ചു. “ശരി, ഇതു നിന്റെ തൊപ്പി.”'
        6-8: 'ചറപറ മഴ! തൊപ്പിയില്ലാതെ തല തണുത്തു. മുട്ടകൾക്കാണെങ്കിൽ മുടിപോലുമില്ല! {{.Child}} കുട നിവർത്തി. “ശരി, ഇതു നിന്റെ തൊപ്പി.”'

      - altText: 'മഴവില്ലിനു താഴെ, തൊപ്പിയിലെ മൂന്നു കിളിക്കുഞ്ഞുങ്ങളെ {{.Child}} നോക്കുന്നു.'
        2-3: 'ശ്ശ്! ഒരു നാൾ… കീ, കീ, കീ! മൂന്നു കുഞ്ഞുങ്ങൾ!'
        4-5: 'ദിവസങ്ങളോളം {{.Child}} പമ്മിനടന്നു. ഒരു നാൾ… കീ, കീ, കീ! തൊപ്പി നിറയെ കിളിക്കുഞ്ഞുങ്ങൾ!'
        6-8: 'രണ്ടാഴ്ച {{.Child}} അകലെ കാവലിരുന്നു. കുക്കറിനോടുപോലും പറഞ്ഞു: “ശ്ശ്!” ഒരു നാൾ… കീ, കീ, കീ! തൊപ്പി നിറയെ കുഞ്ഞുങ്ങൾ!'
        person: '“എന്തൊരു തൊപ്പി!” {{.Item}} പറഞ്ഞു.'
        word: 'അവരുടെ ആദ്യവാക്ക്: “{{.Item}}!”'
        place: 'ചിറകു വന്നാൽ {{.Item}} കാണണം!'

      - altText: 'സന്ധ്യക്ക് ഒഴിഞ്ഞ തൊപ്പിക്കരികിലെ കിളിക്കു നേരെ {{.Child}} കൈവീശുന്നു. {{.Companion}} കൂടെയുണ്ട്.'
        2-3: 'പറന്നേ, റ്റാറ്റാ! “ഇനിയും വരണേ. ഇതു നമ്മുടെ തൊപ്പി!”'
        4-5: 'കുഞ്ഞുങ്ങൾ പറന്നുപോയി. അടുത്ത കൊല്ലത്തേക്കായി {{.Child}} തൊപ്പി അവിടെത്തന്നെ വെച്ചു. “നമ്മുടെ തൊപ്പി.” “ചിൽ!”'
        6-8: 'കുഞ്ഞുങ്ങൾ പറന്നുപോയി. {{.Child}} തൊപ്പിയെടുത്തു, ഒന്നു നോക്കി… അടുത്ത കൊല്ലത്തേക്കായി തിരികെ വെച്ചു. “നമ്മുടെ തൊപ്പി.” “ചിൽ!”'

  fr:
    title: 'Un nid dans le chapeau {{elideWord "de" .Child}}'
    closingQuestion: 'Quels animaux sauvages vivent près de chez nous ? Que pourrait-on leur prêter ?'
    settingPhrases:
      garden: 'Au jardin'
    pages:
      - altText: '{{.Setting}}, {{.Child}} porte un chapeau de paille fleuri. Un petit {{.Companion}} gambade.'
        2-3: '« MON chapeau ! » dit {{.Child}}. Mais oups ! Il reste dehors.'
        4-5: '{{.Child}} garde son chapeau partout. Même dans le bain. « MON chapeau ! » Mais un soir, il reste dehors.'
        6-8: '{{.Child}} garde son chapeau partout, même au bain. Défense au petit {{.Companion}} d’y toucher ! Mais un jour, le chapeau reste dehors.'
        person: 'Même {{.Item}} ne le voit pas.'
        word: 'Son petit nom : « {{.Item}} ».'
        place: 'Lui qui a connu {{.Item}} !'

      - altText: '{{.Child}} montre du doigt un oiseau bleu, qui a fait son nid dans le chapeau.'
        2-3: 'Un nid ! « C’est MON chapeau ! » « Cui », dit l’oiseau.'
        4-5: 'Des brindilles ! Du duvet ! Un oiseau s’est installé. « Pardon, dit {{.Child}}, c’est MON chapeau ! » « Cui. »'
        6-8: 'Quelqu’un a emménagé, et refait la décoration ! « Pardon, dit {{.Child}}, c’est MON chapeau ! » « Cui », dit l’oiseau, très ferme.'
        word: 'Traduction : « {{.Item}} ».'
        place: '« Essaie plutôt {{.Item}} ! »'

      - altText: '{{.Child}} propose un seau à l’oiseau. À côté, {{.Helper}} regarde les trois œufs.'
        2-3: '« Tu veux un seau ? » « Cui ! » « Des œufs ! » souffle {{.Helper}}.'
        4-5: '« Tu veux un seau ? Une botte ? » « Cui ! » « Trois œufs, chuchote {{.Helper}}. Ils ne peuvent pas déménager. »'
        6-8: '{{.Child}} propose un seau. Une botte. Une très belle casserole. « Cui ! » « Tu peux le reprendre, chuchote {{.Helper}}. Mais un œuf, ça ne déménage pas. »'

      - altText: 'Sous la pluie, {{.Child}} abrite les trois œufs avec un parapluie.'
        2-3: 'Plic, ploc ! {{.Child}} abrite les œufs. « Vous pouvez rester. »'
        4-5: 'Plic, ploc ! Les œufs sont si petits… {{.Child}} ouvre son parapluie. « Bon, d’accord. C’est TON chapeau. »'
        6-8: 'Plic, ploc. {{.Child}} a froid à la tête. Mais les œufs, eux, n’ont même pas de cheveux ! Vite, le parapluie. « Bon. C’est VOTRE chapeau. »'

      - altText: 'Sous un arc-en-ciel, {{.Child}} admire trois oisillons dans le chapeau.'
        2-3: 'Chut, chut… Piou, piou, piou ! Trois oisillons !'
        4-5: 'Des jours durant, {{.Child}} marche sur la pointe des pieds. Et puis… piou, piou, piou ! Un plein chapeau d’oisillons !'
        6-8: 'Pendant quinze jours, {{.Child}} dit chut, même à la sonnette. Et… piou, piou, piou ! Un plein chapeau d’oisillons !'
        person: '« Chapeau ! » souffle {{.Item}}.'
        word: 'Leur premier mot : « {{.Item}} ».'
        place: 'Bientôt, ils verront {{.Item}} !'

      - altText: 'Le soir, {{.Child}} et le petit {{.Companion}} saluent l’oiseau près du chapeau vide.'
        2-3: 'Frrrt, au revoir ! « Revenez vite. C’est NOTRE chapeau ! »'
        4-5: 'Frrrt, ils s’envolent. {{.Child}} laisse le chapeau là, pour l’an prochain. « NOTRE chapeau. » « Cui ! »'
        6-8: 'Frrrt, ils s’envolent. {{.Child}} peut enfin reprendre son chapeau… et le laisse là, pour le printemps prochain. « NOTRE chapeau. » « Cui ! »'
