id: cracked-vase
moral: honesty
themes: [animals, school, family, trains, dragons, familiar_words]
companions: [dragon, engine, puppy, kitten, elephant, calf, dinosaur, robot, rabbit, bear, monkey, lion, duckling]
helperCreatures: [bear, rabbit]
settings: [garden, schoolyard, station, farm, meadow, forest, pond, playground, beach]

scenes:
  - sky: morning
    shot: wide
    figures:
      - {role: companion, mood: asleep}
      - {role: child, pose: run, expression: laugh}
      - {prop: ball}
      - {prop: vase}
  - sky: morning
    shot: medium
    figures:
      - {role: companion, mood: surprised}
      - {prop: vase-broken}
      - {role: child, pose: shy, expression: worried, facing: left}
  - sky: afternoon
    shot: medium
    person: {pose: stand, expression: wonder, mood: surprised}
    figures:
      - {role: child, pose: point, expression: worried}
      - {prop: snail}
      - {role: companion, mood: happy, facing: left}
  - sky: overcast
    shot: medium
    person: {pose: sit, expression: thoughtful, mood: calm}
    figures:
      - {role: child, pose: sit-slumped, expression: sad}
      - {prop: snail}
      - {prop: ball}
      - {role: companion, mood: calm, facing: left}
  - sky: afternoon
    shot: close
    helper: {pose: embrace, expression: smile, mood: calm}
    figures:
      - {role: child, pose: embrace, expression: content}
      - {prop: vase-broken}
  - sky: sunset
    shot: wide
    figures:
      - {prop: vase-mended}
      - {role: child, pose: cheer, expression: laugh}
      - {prop: snail}
      - {prop: ball}

languages:
  en:
    title: '{{.Child}} and the Champion Snail'
    wordTitle: 'The Great “{{.Item}}” Kick'
    closingQuestion: 'Have you ever had something that was hard to tell? How did you feel afterwards?'
    settingPhrases:
      garden: 'In the garden'
      schoolyard: 'In the schoolyard'
      station: 'Outside the station'
      farm: 'On the farm'
      meadow: 'In the meadow'
      forest: 'In the forest'
      pond: 'By the pond'
      playground: 'At the park'
      beach: 'On the beach'
    pages:
      - altText: '{{.Setting}}, {{.Child}} runs at a ball near a blue vase, while a little {{.Companion}} sleeps.'
        2-3: '{{.Child}} kicked the ball. Boing, boing, BOING!'
        4-5: 'While the little {{.Companion}} napped, {{.Child}} tried one really big kick. Boing, boing, BOING!'
        6-8: 'The little {{.Companion}} was napping. The blue vase was waiting for flowers. And {{.Child}} was trying the biggest kick ever. BOING!'
        word: 'It was the famous “{{.Item}}” kick.'
        place: 'Would it fly as far as {{.Item}}?'
        wordThread: 'It was the famous “{{.Item}}” kick.'

      - altText: 'The vase lies in pieces between {{.Child}} and the startled little {{.Companion}}.'
        2-3: 'CRACK! “Who broke the vase?” asked the little {{.Companion}}.'
        4-5: 'Clink, clank, CRACK went the vase! The little {{.Companion}} woke up. “Who kicked that?”'
        6-8: 'Clink, clank, CRACK! The little {{.Companion}} woke with a jump. “The vase! Who kicked that?” {{.Child}}’s cheeks prickled.'
        word: '“Um… {{.Item}}?” That didn’t help.'
        wordThread: '“Um… {{.Item}}?” was all that came out.'

      - altText: '{{.Child}} points at a tiny snail. The little {{.Companion}} is thrilled.'
        2-3: '“The snail did it,” said {{.Child}}. “Wow! Go, snail, go!”'
        4-5: '“The snail did it,” said {{.Child}}. “A champion snail.” “WOW!” said the little {{.Companion}}. “Go, snail, go!”'
        6-8: '“The snail did it,” said {{.Child}}. “With a tiny boot.” “WOW!” gasped the little {{.Companion}}. “Again! Go, snail, go!”'
        person: 'Even {{.Item}} came to watch.'
        place: 'It trained near {{.Item}}, of course.'
        wordThread: 'It played for Team “{{.Item}}”.'

      - altText: 'The little {{.Companion}} watches the snail and the ball. {{.Child}} sits with a drooping head.'
        2-3: '“Go, snail, go!” The snail just sat. {{.Child}} felt sad.'
        4-5: '“Go, snail, go!” The little {{.Companion}} waited and waited. {{.Child}} didn’t feel like cheering at all.'
        6-8: '“Go, snail, go!” The little {{.Companion}} waited for hours. “Any minute now. You said so!” That felt worse than the crack.'
        person: 'And {{.Item}} waited too.'
        word: 'Even “{{.Item}}!” didn’t help.'
        place: 'Fans were coming from {{.Item}}.'
        wordThread: 'No “{{.Item}}” kick. Not one.'

      - altText: 'Beside the broken vase, {{.Child}} snuggles close to {{.Helper}}.'
        2-3: '“It was me,” said {{.Child}}. “Thanks for telling,” said {{.Helper}}.'
        4-5: '{{.Child}} gulped. “Not the snail. It was me.” “I’m glad you told,” said {{.Helper}}. “Mind the sharp bits.”'
        6-8: '{{.Child}} stood up. “It wasn’t the snail. It was me.” “That was hard to say,” said {{.Helper}}. “Cuddle first. Then glue.”'
        wordThread: 'No more “Um… {{.Item}}” now!'

      - altText: 'The vase is mended. {{.Child}} cheers as the snail reaches the ball at last.'
        2-3: 'The vase was mended. Look, the snail kicked! Tap… GOAL!'
        4-5: 'Dab, dab, the vase was mended. And the snail, at last, reached the ball. Tap. “GOAL!” cheered {{.Child}}.'
        6-8: '{{.Child}} held the glue while the vase was mended. Then the snail reached the ball. Tap. GOAL! And that part is perfectly true.'
        wordThread: 'Hooray for Team “{{.Item}}”!'

  hi:
    title: '{{.Child}} और चैंपियन घोंघा'
    wordTitle: '“{{.Item}}” वाली किक'
    closingQuestion: 'क्या कभी कोई बात बताना तुम्हें मुश्किल लगा? बता देने के बाद कैसा लगा?'
    settingPhrases:
      garden: 'बगीचे में'
      schoolyard: 'स्कूल के आँगन में'
      station: 'स्टेशन के पास'
      farm: 'खेत के पास'
      meadow: 'हरे मैदान में'
      forest: 'जंगल में'
      pond: 'तालाब किनारे'
      playground: 'पार्क में'
      beach: 'समुद्र किनारे'
    pages:
      - altText: '{{.Setting}} नीले फूलदान के पास {{.Child}} ने गेंद की ओर दौड़ लगाई है। नन्हा {{.Companion}} सो रहा है।'
        2-3: '{{.Child}} ने गेंद को किक लगाई। टप्पा, टप्पा, टप्प!'
        4-5: 'नन्हा {{.Companion}} सो रहा था। {{.Child}} ने गेंद को ज़ोरदार किक लगाई। टप्पा, टप्पा, टप्प!'
        6-8: 'नन्हा {{.Companion}} सो रहा था। नीला फूलदान फूलों की राह देख रहा था। तभी {{.Child}} ने अपनी सबसे ज़ोरदार किक लगाई। टप्प!'
        word: 'इस किक का नाम था “{{.Item}}”।'
        place: 'गेंद मानो {{.Item}} देखने उड़ चली!'
        wordThread: 'इस किक का नाम था “{{.Item}}”।'

      - altText: '{{.Child}} और चौंके हुए {{.Companion.Oblique}} के बीच फूलदान टूटा पड़ा है।'
        2-3: 'छन्न! फूलदान टूटा! नन्हा {{.Companion}} बोला, “किसने किया?”'
        4-5: 'खन, खन, छन्न! फूलदान टूट गया! नन्हा {{.Companion}} जाग उठा, “यह किक किसने लगाई?”'
        6-8: 'खन, खन, छन्न! नन्हा {{.Companion}} हड़बड़ाकर उठा, “अरे, फूलदान! यह किक किसने लगाई?” {{.Child}} का गला सूख गया।'
        word: 'जवाब में बस निकला, “वो… {{.Item}}…”'
        wordThread: 'जवाब में बस निकला, “वो… {{.Item}}…”'

      - altText: '{{.Child}} का इशारा छोटे-से घोंघे की ओर है। नन्हा {{.Companion}} उछल रहा है।'
        2-3: '{{.Child}} ने कहा, “मैंने नहीं, घोंघे ने!” “वाह! चल, घोंघे, चल!”'
        4-5: '{{.Child}} ने कहा, “घोंघे ने! वह चैंपियन है।” नन्हा {{.Companion}} उछल पड़ा, “वाह! चल, घोंघे, चल!”'
        6-8: '{{.Child}} ने कहा, “घोंघे ने! चैंपियन है। उसका छोटा-सा जूता भी है।” {{.Companion}} उछल पड़ा, “वाह! फिर से! चल, घोंघे, चल!”'
        person: '{{.Item}} ने कहा, “मुझे भी देखना है!”'
        place: 'ख़बर तो {{.Item}} पार कर गई!'
        wordThread: 'घोंघे की टीम का नाम? “{{.Item}}”!'

      - altText: 'नन्हा {{.Companion}} घोंघे और गेंद को देख रहा है। {{.Child}} का सिर झुका है।'
        2-3: '“चल, घोंघे, चल!” घोंघा हिला ही नहीं। {{.Child}} का मुँह उतर गया।'
        4-5: '“चल, घोंघे, चल!” नन्हा {{.Companion}} देखता रहा, देखता रहा। {{.Child}} से ताली भी न बजी।'
        6-8: '“चल, घोंघे, चल!” {{.Companion}} घंटों डटा रहा, “तुमने कहा है, तो ज़रूर खेलेगा!” यह सुनकर {{.Child}} का मन भारी हो गया।'
        person: '{{.Item}} ने भी बड़ी देर राह देखी।'
        word: '“{{.Item}}!” का नारा भी बेकार गया।'
        place: 'इतनी देर में तो {{.Item}} घूम आते।'
        wordThread: '“{{.Item}}” वाली किक लगी ही नहीं।'

      - altText: 'टूटे फूलदान के पास {{.Child}} को {{.Helper}} का दुलार मिल रहा है।'
        2-3: '{{.Child}} ने बताया, “मुझसे टूटा।” {{.Helper}} ने कहा, “अच्छा किया, बता दिया।”'
        4-5: '{{.Child}} ने कहा, “घोंघे से नहीं, मुझसे टूटा।” {{.Helper}} ने कहा, “अच्छा किया, बता दिया। चलो, जोड़ें!”'
        6-8: '{{.Child}} ने हिम्मत जुटाई, “किक घोंघे ने नहीं, मैंने लगाई थी।” {{.Helper}} ने कहा, “यह कहना आसान नहीं था। पहले झप्पी, फिर गोंद!”'
        wordThread: 'इस बार कोई “वो… {{.Item}}…” नहीं!'

      - altText: 'फूलदान जुड़ गया है। घोंघा गेंद तक पहुँचा है और {{.Child}} ने खुशी से हाथ उठाए हैं।'
        2-3: 'फूलदान जुड़ गया! और देखो, घोंघे की किक! टुक… गोल!'
        4-5: 'फूलदान जुड़ गया। तभी घोंघा गेंद तक पहुँचा। टुक… {{.Child}} ने पुकारा, “गोल!”'
        6-8: '{{.Child}} ने गोंद की शीशी पकड़ाई और फूलदान जुड़ गया। तभी घोंघा आख़िर गेंद तक पहुँच ही गया। टुक… गोल! और यह बात सोलह आने सच है।'
        wordThread: 'जीत गई टीम “{{.Item}}”!'

  ml:
    title: '{{.Child}} കണ്ടെത്തിയ ചാമ്പ്യൻ ഒച്ച്'
    wordTitle: '“{{.Item}}” എന്ന കിക്ക്'
    closingQuestion: 'എന്തെങ്കിലും തുറന്നുപറയാൻ പ്രയാസം തോന്നിയിട്ടുണ്ടോ? പറഞ്ഞുകഴിഞ്ഞപ്പോൾ എന്തു തോന്നി?'
    settingPhrases:
      garden: 'വീട്ടുമുറ്റത്ത്'
      schoolyard: 'സ്കൂൾമുറ്റത്ത്'
      station: 'സ്റ്റേഷനരികിൽ'
      farm: 'കൃഷിയിടത്തിൽ'
      meadow: 'പുൽമേട്ടിൽ'
      forest: 'കാട്ടിൽ'
      pond: 'കുളക്കരയിൽ'
      playground: 'പാർക്കിൽ'
      beach: 'കടപ്പുറത്ത്'
    pages:
      - altText: '{{.Setting}} നീല പൂപ്പാത്രത്തിനടുത്ത് {{.Child}} പന്തു തട്ടാൻ ഓടുന്നു. {{.Companion}} ഉറങ്ങുന്നു.'
        2-3: '{{.Child}} പന്തു തട്ടി. ടും, ടും, ടുടും!'
        4-5: '{{.Companion}} നല്ല ഉറക്കം. {{.Child}} ഓടിവന്ന് പന്തിന് ഒറ്റത്തട്ട്! ടും, ടും, ടുടും!'
        6-8: '{{.Companion}} നല്ല ഉറക്കം. നീല പൂപ്പാത്രം പൂക്കളെ കാത്തിരിക്കുന്നു. {{.Child}} ഓടിവന്ന് പന്തിന് ഒരുഗ്രൻ തട്ട്! ടുടും!'
        word: 'ആ കിക്കിന്റെ പേരാണ് “{{.Item}}”.'
        place: 'പന്ത് {{.Item}} വരെ പോകുമോ?'
        wordThread: 'ആ കിക്കിന്റെ പേരാണ് “{{.Item}}”.'

      - altText: 'പൂപ്പാത്രം ഉടഞ്ഞുകിടക്കുന്നു. {{.Companion}} ഞെട്ടി നോക്കുന്നു. {{.Child}} പരുങ്ങുന്നു.'
        2-3: 'ക്ലിം! പൂപ്പാത്രം പൊട്ടി! {{.Companion}} ചോദിച്ചു: “ആരാ ചെയ്തത്?”'
        4-5: 'ക്ലിം, ക്ലാം! പൂപ്പാത്രം പൊട്ടി! {{.Companion}} ഞെട്ടിയുണർന്നു: “ആരാ പന്തു തട്ടിയത്?”'
        6-8: 'ക്ലിം, ക്ലാം! {{.Companion}} ഞെട്ടിയുണർന്നു: “അയ്യോ, പൂപ്പാത്രം! ആരാ പന്തു തട്ടിയത്?” {{.Child}} നിന്നു വിയർത്തു.'
        word: 'മറുപടിയോ? “അത്… {{.Item}}…”'
        wordThread: 'മറുപടിയോ? “അത്… {{.Item}}…”'

      - altText: '{{.Child}} ഒരു കുഞ്ഞൻ ഒച്ചിനെ ചൂണ്ടിക്കാണിക്കുന്നു. {{.Companion}} തുള്ളിച്ചാടുന്നു.'
        2-3: '{{.Child}} പറഞ്ഞു: “ഞാനല്ല, ഈ ഒച്ചാ!” “ഹായ്! ഒച്ചേ, തട്ട്, തട്ട്!”'
        4-5: '{{.Child}} പറഞ്ഞു: “ഈ ഒച്ചാ! വലിയ ചാമ്പ്യനാ.” {{.Companion}} തുള്ളിച്ചാടി: “ഹായ്! ഒച്ചേ, തട്ട്, തട്ട്!”'
        6-8: '{{.Child}} പറഞ്ഞു: “ഈ ഒച്ചാ! ചാമ്പ്യനാ. കുഞ്ഞു ബൂട്ടുമുണ്ട്.” {{.Companion}} തുള്ളിച്ചാടി: “ഒന്നുകൂടി! ഒച്ചേ, തട്ട്, തട്ട്!”'
        person: 'കളി കാണാൻ {{.Item}} ഓടിയെത്തി.'
        place: 'എന്നും {{.Item}} വരെ ഓടുമത്രേ!'
        wordThread: 'ഒച്ചിന്റെ ടീമോ? “{{.Item}}”!'

      - altText: '{{.Companion}} ഒച്ചിനെയും പന്തിനെയും നോക്കുന്നു. {{.Child}} തല താഴ്ത്തിയിരിക്കുന്നു.'
        2-3: '“ഒച്ചേ, തട്ട്, തട്ട്!” ഒച്ച് തട്ടിയില്ല. {{.Child}} സങ്കടപ്പെട്ടു.'
        4-5: '“ഒച്ചേ, തട്ട്, തട്ട്!” {{.Companion}} കാത്തുകാത്തു നിന്നു. {{.Child}} മാത്രം തല താഴ്ത്തിയിരുന്നു.'
        6-8: '“ഒച്ചേ, തട്ട്, തട്ട്!” {{.Companion}} ഏറെനേരം കാത്തു. “നീ പറഞ്ഞതല്ലേ, ഒച്ച് തട്ടും!” അതു കേട്ട് {{.Child}} വല്ലാതായി.'
        person: '{{.Item}} കൂടെ കാത്തിരുന്നു.'
        word: '“{{.Item}}!” എന്നാർത്തിട്ടും അനക്കമില്ല.'
        place: 'വാർത്ത {{.Item}} വരെ പരന്നു.'
        wordThread: '“{{.Item}}” കിക്ക് വന്നതേയില്ല.'

      - altText: 'ഉടഞ്ഞ പൂപ്പാത്രത്തിനരികിൽ {{.Helper}} നിൽക്കുന്നു. {{.Child}} ചേർന്നുനിൽക്കുന്നു.'
        2-3: '{{.Child}} പറഞ്ഞു: “ഞാനാ പൊട്ടിച്ചത്.” {{.Helper}} പുഞ്ചിരിച്ചു: “പറഞ്ഞതു നന്നായി.”'
        4-5: '{{.Child}} പറഞ്ഞു: “ഒച്ചല്ല, ഞാനാ പൊട്ടിച്ചത്.” {{.Helper}} ചേർന്നുനിന്നു: “പറഞ്ഞതു നന്നായി. നമുക്ക് ഒട്ടിക്കാം.”'
        6-8: '{{.Child}} എഴുന്നേറ്റു: “ഒച്ചല്ല, ഞാനാ പൊട്ടിച്ചത്.” {{.Helper}} പറഞ്ഞു: “പറയാൻ പാടുപെട്ടു, അല്ലേ? ആദ്യം ഒരുമ്മ. പിന്നെ പശ!”'
        wordThread: 'ഇത്തവണ “അത്… {{.Item}}…” എന്നൊന്നുമില്ല!'

      - altText: 'പൂപ്പാത്രം ഒട്ടിച്ചുവെച്ചിരിക്കുന്നു. ഒച്ച് പന്തിനടുത്തെത്തുമ്പോൾ {{.Child}} ആർപ്പുവിളിക്കുന്നു.'
        2-3: 'പൂപ്പാത്രം നേരെയായി. ദേ, ഒച്ച് പന്തു തട്ടി! ടിക്… ഗോൾ!'
        4-5: 'പൂപ്പാത്രം നേരെയായി. അപ്പോഴതാ, ഒച്ച് പന്തിനടുത്തെത്തി! ടിക്… {{.Child}} ആർത്തുവിളിച്ചു: “ഗോൾ!”'
        6-8: '{{.Child}} പശ എടുത്തുകൊടുത്തു. പൂപ്പാത്രം നേരെയായി. അപ്പോഴതാ, ഒച്ച് ഒടുവിൽ പന്തിനടുത്തെത്തി. ടിക്… ഗോൾ! ഇതു ശരിക്കും നടന്നതാ, കേട്ടോ!'
        wordThread: '“{{.Item}}” ടീം ജയിച്ചേ!'

  fr:
    title: '{{.Child}} et l’escargot champion'
    wordTitle: 'Le grand tir « {{.Item}} »'
    closingQuestion: 'As-tu déjà eu quelque chose de difficile à dire ? Comment te sentais-tu après ?'
    settingPhrases:
      garden: 'Dans le jardin'
      schoolyard: 'Dans la cour de l’école'
      station: 'Devant la gare'
      farm: 'À la ferme'
      meadow: 'Dans le pré'
      forest: 'Dans la forêt'
      pond: 'Près de la mare'
      playground: 'Au square'
      beach: 'Sur la plage'
    pages:
      - altText: '{{.Setting}}, {{.Child}} court vers un ballon, près d’un vase bleu. Un petit {{.Companion}} dort.'
        2-3: '{{.Child}} joue au ballon. Boing, boing, BOING !'
        4-5: 'Pendant la sieste du petit {{.Companion}}, {{.Child}} tente un très grand coup de pied. Boing, boing, BOING !'
        6-8: 'Le petit {{.Companion}} fait la sieste. Le vase bleu attend ses fleurs. {{.Child}} envoie son ballon plus fort que jamais. BOING !'
        word: 'C’est son fameux tir « {{.Item}} ».'
        place: 'De quoi survoler {{.Item}} !'
        wordThread: 'C’est son fameux tir « {{.Item}} ».'

      - altText: 'Le vase est en morceaux entre {{.Child}} et le petit {{.Companion}} stupéfait.'
        2-3: 'CLING ! « Qui a cassé le vase ? » demande le petit {{.Companion}}.'
        4-5: 'Cling, clang, le vase est cassé ! Le petit {{.Companion}} se réveille : « Qui a envoyé ce ballon ? »'
        6-8: 'Cling, clang, CRAC ! Le petit {{.Companion}} sursaute : « Le vase ! Qui a envoyé ce ballon ? » {{.Child}} a les joues qui piquent.'
        word: '« Euh… {{.Item}} ? » Drôle de réponse.'
        wordThread: '« Euh… {{.Item}} ? » Drôle de réponse.'

      - altText: '{{.Child}} montre un minuscule escargot. Le petit {{.Companion}} est enchanté.'
        2-3: '« C’est l’escargot ! » dit {{.Child}}. « Ouah ! Allez, l’escargot ! »'
        4-5: '« C’est l’escargot, dit {{.Child}}. Un vrai champion. » « Ouah ! fait le petit {{.Companion}}. Allez, l’escargot ! »'
        6-8: '« L’escargot, dit {{.Child}}. Un champion. Il a des crampons. » « Ouah ! fait le petit {{.Companion}}. Encore ! Allez, l’escargot ! »'
        person: 'Même {{.Item}} vient voir ça.'
        place: 'Son stade serait {{.Item}}.'
        wordThread: 'Son équipe s’appelle « {{.Item}} ».'

      - altText: 'Le petit {{.Companion}} surveille l’escargot et le ballon. {{.Child}} baisse la tête.'
        2-3: '« Allez, l’escargot ! » Rien. {{.Child}} a le cœur gros.'
        4-5: '« Allez, l’escargot ! » Le petit {{.Companion}} attend, attend… {{.Child}} n’a pas du tout envie d’applaudir.'
        6-8: 'Le petit {{.Companion}} attend des heures. « Allez, l’escargot ! Il va le faire, puisque tu l’as dit ! » {{.Child}} a le cœur gros.'
        person: 'À côté, {{.Item}} attend aussi.'
        word: 'On crie « {{.Item}} ! » Toujours rien.'
        place: 'La nouvelle agite {{.Item}}.'
        wordThread: 'Pas le moindre tir « {{.Item}} ».'

      - altText: 'Près du vase cassé, {{.Child}} se blottit contre {{.Helper}}.'
        2-3: '« C’est moi », dit {{.Child}}. « Merci de le dire », répond {{.Helper}}.'
        4-5: '{{.Child}} respire : « Ce n’est pas l’escargot, c’est moi. » « Merci de le dire, répond {{.Helper}}. Cherchons la colle ! »'
        6-8: '{{.Child}} se lève : « Ce n’est pas l’escargot. C’est moi. » « Pas facile à dire, répond {{.Helper}}. D’abord un câlin. Ensuite, la colle. »'
        wordThread: 'Fini, les « euh… {{.Item}} ».'

      - altText: 'Le vase est recollé. {{.Child}} saute de joie : l’escargot atteint enfin le ballon.'
        2-3: 'Le vase est recollé. Oh, l’escargot pousse le ballon ! Toc… BUT !'
        4-5: 'Le vase est recollé. Et l’escargot, enfin, arrive au ballon. Toc… « BUT ! » crie {{.Child}}.'
        6-8: '{{.Child}} tient la colle pendant qu’on répare le vase. Soudain, l’escargot atteint le ballon. Toc… BUT ! Et ça, c’est la pure vérité.'
        wordThread: 'Vive l’équipe « {{.Item}} » !'
