id: highest-mango
moral: teamwork
themes: [animals]
companions: [monkey]
helperCreatures: [rabbit, bear]
settings: [meadow, farm, pond, garden]
fixedWeather: true

scenes:
  - sky: morning
    shot: wide
    person: {pose: stand, expression: wonder, mood: calm}
    figures:
      - {role: child, pose: reach-up, expression: determined}
      - {prop: mango-tree}
  - sky: morning
    shot: wide
    figures:
      - {creature: elephant, mood: surprised}
      - {prop: mango-tree}
      - {role: companion, mood: sad, facing: left}
      - {role: child, pose: stand, expression: worried, facing: left}
  - sky: afternoon
    shot: medium
    figures:
      - {creature: elephant, mood: sad}
      - {role: child, pose: sit-slumped, expression: cross}
      - {role: companion, mood: surprised, facing: left}
  - sky: afternoon
    shot: close
    helper: {pose: sit, expression: thoughtful, mood: calm}
    figures:
      - {role: child, pose: think, expression: wonder, facing: left}
  - sky: afternoon
    shot: wide
    figures:
      - {creature: elephant, mood: happy}
      - {prop: mango-tree-bare}
      - {role: child, pose: hold, expression: laugh, heldProp: mango}
      - {role: companion, mood: happy, facing: left}
  - sky: sunset
    shot: medium
    person: {pose: sit, expression: happy, mood: happy}
    figures:
      - {creature: elephant, mood: calm}
      - {role: child, pose: offer, expression: happy, heldProp: mango}
      - {role: companion, mood: happy, facing: left}

languages:
  en:
    title: '{{.Child}} and the Highest Mango'
    closingQuestion: 'What are you good at? What am I good at? What could we do with both?'
    settingPhrases:
      meadow: 'At the edge of the meadow'
      farm: 'Behind the barn'
      pond: 'Beside the pond'
      garden: 'At the end of the garden'
    pages:
      - altText: '{{.Setting}}, {{.Child}} reaches for one mango at the top of a tall tree.'
        2-3: 'One mango, way up high. Jump, {{.Child}}! Nearly!'
        4-5: '{{.Setting}} hung one last mango, way up high. {{.Child}} jumped. Boing! “Nearly!”'
        6-8: 'The last mango of summer hung at the very top of the tree. {{.Child}} jumped, and missed by about a house. “Nearly!”'
        person: '“Er… very nearly,” said {{.Item}}.'
        word: 'The jumping word was “{{.Item}}”.'
        place: 'The mango could see {{.Item}}.'

      - altText: 'An elephant stretches its trunk by the tree, and a monkey sits at the bottom. {{.Child}} watches.'
        2-3: 'Elephant stretched. Nearly! Monkey slid. Wheee, bump. Nearly!'
        4-5: 'Elephant could reach the first branch. “Nearly!” Monkey slid down the slippery bark. Wheee, bump. “Nearly!”'
        6-8: 'Elephant could reach only the first branch. “Nearly!” Monkey could climb branches, but not slippery bark. Bump. “Nearly!”'
        word: 'The mango ignored “{{.Item}}”.'

      - altText: 'The elephant, {{.Child}} and the monkey sit in a muddle on the ground.'
        2-3: '“Mine!” “Mine!” “Mine!” BUMP! Not even nearly.'
        4-5: '“Mine!” “Mine!” “Mine!” They all jumped at once. BUMP! That wasn’t even nearly.'
        6-8: '“Me first!” All three jumped at once. BUMP! It took ages to sort out whose legs were whose. That wasn’t even nearly.'
        place: 'The bump shook {{.Item}}.'

      - altText: '{{.Child}} has an idea, while {{.Helper}} sits nearby.'
        2-3: '“One, two, three of you,” said {{.Helper}}. All together? Aha!'
        4-5: '“What a lot of nearlys,” said {{.Helper}}. {{.Child}} counted them. What if you added them up?'
        6-8: '“Three good nearlys, all going to waste,” said {{.Helper}}. {{.Child}} stopped sulking and did a sum. A nearly, plus a nearly, plus a nearly…'

      - altText: '{{.Child}} has caught the mango. The elephant and the monkey cheer by the tree.'
        2-3: 'Elephant lifts. Monkey picks. {{.Child}} catches. GOT IT!'
        4-5: '“Elephant, you lift! Monkey, you pick! I’ll catch!” called {{.Child}}. Up, up… plop! “GOT IT!”'
        6-8: '“Elephant, lift Monkey to the branch. Monkey, climb. I’ll catch!” Up, up, twist… plop, right into {{.Child}}’s hands. “Near… I mean, GOT IT!”'

      - altText: 'At sunset, {{.Child}} shares the mango with the elephant and the monkey.'
        2-3: 'Slurp, slurp, slurp. All clean? Nearly!'
        4-5: 'One mango, three mouths. Slurp, slurp, SLURP. Did they keep the juice off their chins? Nearly.'
        6-8: 'They slurped until the sun hung low, like another mango. “Could we reach that one?” asked Monkey. {{.Child}} smiled. “Nearly.”'
        person: 'There was a lick for {{.Item}}, too.'
        word: 'They sighed a sticky “{{.Item}}”.'
        place: 'The juice ran as far as {{.Item}}!'

  hi:
    title: '{{.Child}} और सबसे ऊँचा आम'
    closingQuestion: 'तुम्हें क्या अच्छा आता है? और मुझे? दोनों मिलकर क्या कर सकते हैं?'
    settingPhrases:
      meadow: 'मैदान के किनारे'
      farm: 'खेत के पास'
      pond: 'तालाब के किनारे'
      garden: 'बगीचे के कोने में'
    pages:
      - altText: '{{.Setting}} पेड़ की चोटी पर एक आम है। {{.Child}} ने उसकी ओर हाथ बढ़ाया है।'
        2-3: 'ऊपर एक आम! {{.Child}} {{selectForm .Child "उछली" "उछला" "ने छलाँग लगाई"}}। बस ज़रा-सा रह गया!'
        4-5: '{{.Setting}} पेड़ की चोटी पर एक आम था। {{.Child}} {{selectForm .Child "उछली" "उछला" "ने छलाँग लगाई"}}। “बस ज़रा-सा रह गया!”'
        6-8: 'गर्मियों का आख़िरी आम सबसे ऊँची डाल पर लटका था। {{.Child}} ने छलाँग लगाई। आम कोई दो मंज़िल दूर रहा। “बस ज़रा-सा रह गया!”'
        person: '{{.Item}} ने कहा, “हाँ… ज़रा-सा ही।”'
        word: 'अगली छलाँग “{{.Item}}” कहकर लगाई।'
        place: 'आम ऊपर से {{.Item}} देखता रहा।'

      - altText: 'पेड़ के पास हाथी ने सूँड उठाई है और बंदर नीचे बैठा है। {{.Child}} को चिंता है।'
        2-3: 'हाथी उचका। बंदर फिसला। बस ज़रा-सा रह गया!'
        4-5: 'हाथी की सूँड पहली डाल तक पहुँची। बंदर तने से फिसला, धप्प! दोनों बोले, “बस ज़रा-सा रह गया!”'
        6-8: 'हाथी की सूँड बस पहली डाल तक पहुँची। बंदर डालों का उस्ताद था, पर चिकने तने से फिसल गया। धप्प! दोनों बोले, “बस ज़रा-सा रह गया!”'
        word: '“{{.Item}}” सुनकर भी आम न गिरा।'

      - altText: 'हाथी, {{.Child}} और बंदर टकराकर ज़मीन पर बैठे हैं।'
        2-3: '“मेरा!” “मेरा!” “मेरा!” धड़ाम! तीनों नीचे।'
        4-5: '“मेरा!” “मेरा!” “मेरा!” तीनों एक साथ कूदे। धड़ाम! इस बार तो बहुत सारा रह गया।'
        6-8: '“पहले मैं!” “नहीं, मैं!” तीनों एक साथ दौड़े। धड़ाम! देर तक पता न चला कि कौन-सी टाँग किसकी है। इस बार बहुत सारा रह गया।'
        place: 'आवाज़ {{.Item}} घूमकर लौटी।'

      - altText: '{{.Child}} को तरकीब सूझी है। पास ही {{.Helper}} ने भी ध्यान लगा रखा है।'
        2-3: '{{.Helper}} ने गिना, “एक, दो, तीन!” अरे, तीनों मिल जाएँ तो?'
        4-5: '{{.Helper}} ने कहा, “सबका ज़रा-सा ही रहता है!” {{.Child}} ने सोचा, तीनों को जोड़ दें तो?'
        6-8: '{{.Helper}} ने कहा, “तीनों को ज़रा-ज़रा तो आता है।” {{.Child}} ने रूठना छोड़कर हिसाब लगाया। ज़रा-सा, और ज़रा-सा, और ज़रा-सा, बराबर…'

      - altText: '{{.Child}} के हाथ में आम है। पेड़ के पास हाथी और बंदर खुश हैं।'
        2-3: 'हाथी ने बंदर को उठाया। बंदर ने आम तोड़ा। {{.Child}} ने लपका!'
        4-5: '{{.Child}} ने कहा, “हाथी, तुम उठाओ! बंदर, तुम तोड़ो! लपकना मेरा काम!” टप्प! मिल गया आम!'
        6-8: '“हाथी, बंदर को डाल तक उठाओ। बंदर, आगे तुम चढ़ो। लपकना मेरा काम!” ऊपर, और ऊपर… टप्प! {{.Child}} के हाथ में पूरा का पूरा आम!'

      - altText: 'शाम को हाथी, {{.Child}} और बंदर मिलकर आम खा रहे हैं।'
        2-3: 'सुड़प, सुड़प! और रस? ठुड्डी पर ज़रा-सा रह गया!'
        4-5: 'एक आम, तीन मुँह। सुड़प, सुड़प, सुड़प! और रस? ठुड्डी पर बस ज़रा-सा रह गया।'
        6-8: 'तीनों ने बारी-बारी आम खाया। सूरज भी पके आम-सा लटक आया। बंदर बोला, “उसे भी तोड़ें?” {{.Child}} ने हाथ बढ़ाया, “बस ज़रा-सा रह गया।”'
        person: 'एक फाँक {{.Item}} को भी मिली।'
        word: 'डकार में निकला, “{{.Item}}!”'
        place: 'खुशबू चली {{.Item}} घूमने।'

  ml:
    title: '{{.Child}} പിടിച്ച തുഞ്ചത്തെ മാമ്പഴം'
    closingQuestion: 'നിനക്ക് എന്താണ് നന്നായി അറിയുക? എനിക്കോ? രണ്ടും ചേർത്താൽ എന്തു ചെയ്യാം?'
    settingPhrases:
      meadow: 'പുൽമേട്ടിൽ'
      farm: 'തൊഴുത്തിനരികിൽ'
      pond: 'കുളക്കരയിൽ'
      garden: 'തൊടിയിൽ'
    pages:
      - altText: '{{.Setting}} മാവിന്റെ തുഞ്ചത്തെ മാമ്പഴത്തിനായി {{.Child}} കൈ നീട്ടുന്നു.'
        2-3: 'മേലെ ഒരു മാമ്പഴം! {{.Child}} ചാടി. തൊട്ടു, തൊട്ടില്ല!'
        4-5: '{{.Setting}} മാവിന്റെ തുഞ്ചത്ത് ഒരൊറ്റ മാമ്പഴം. {{.Child}} ചാടി. “തൊട്ടു, തൊട്ടില്ല!”'
        6-8: 'ഇക്കൊല്ലത്തെ അവസാനത്തെ മാമ്പഴം മാവിന്റെ തുഞ്ചത്താണ്. {{.Child}} ചാടി. ഒരു തെങ്ങിന്റെ പൊക്കമേ കുറഞ്ഞുള്ളൂ. “തൊട്ടു, തൊട്ടില്ല!”'
        person: '“ഉവ്വുവ്വ്!” {{.Item}} ചിരിയടക്കി.'
        word: '“{{.Item}}” എന്നു പറഞ്ഞും ചാടി.'
        place: 'അവിടെയിരുന്നാൽ {{.Item}} കാണാം!'

      - altText: 'മാവിനരികിൽ ആന തുമ്പിക്കൈ നീട്ടുന്നു. കുരങ്ങൻ താഴെയിരിക്കുന്നു. {{.Child}} നോക്കുന്നു.'
        2-3: 'ആന എത്തിവലിഞ്ഞു. കുരങ്ങൻ വഴുതി. തൊട്ടു, തൊട്ടില്ല!'
        4-5: 'ആനയുടെ തുമ്പിക്കൈ താഴത്തെ ചില്ലവരെ എത്തി. കുരങ്ങൻ തടിയിൽ വഴുതി. പ്ധും! “തൊട്ടു, തൊട്ടില്ല!”'
        6-8: 'ആനയ്ക്ക് താഴത്തെ ചില്ലവരെയേ എത്തൂ. ചില്ല കിട്ടിയാൽ കുരങ്ങൻ കയറും, പക്ഷേ തടി വഴുക്കും. പ്ധും! “തൊട്ടു, തൊട്ടില്ല!”'
        word: '“{{.Item}}” എന്നു വിളിച്ചിട്ടും വീണില്ല.'

      - altText: 'ആനയ്ക്കും കുരങ്ങനുമിടയിൽ {{.Child}} നിലത്തിരിക്കുന്നു.'
        2-3: '“എന്റേത്!” “എന്റേത്!” “എന്റേത്!” പ്ധും! മൂന്നാളും താഴെ.'
        4-5: '“എന്റേത്!” “എന്റേത്!” മൂന്നാളും ഒരുമിച്ചു ചാടി. പ്ധും! തൊട്ടത് നിലം മാത്രം.'
        6-8: '“ആദ്യം ഞാൻ!” “അല്ല, ഞാൻ!” മൂന്നാളും ഓടിവന്നു ചാടി. പ്ധും! ഏതു കാല് ആരുടേതാണെന്നു പോലും അറിയില്ല. തൊട്ടത് നിലം മാത്രം.'
        place: 'ആ ഒച്ച {{.Item}} വരെ കേട്ടു.'

      - altText: '{{.Child}} ഒരു സൂത്രം ആലോചിക്കുന്നു. {{.Helper}} അടുത്തിരിക്കുന്നു.'
        2-3: '{{.Helper}} എണ്ണി: “ഒന്ന്, രണ്ട്, മൂന്ന്.” ഒന്നിച്ചായാലോ?'
        4-5: '{{.Helper}} പറഞ്ഞു: “മൂന്നാൾക്കും ഇത്തിരിയേ കുറവുള്ളൂ.” {{.Child}} ആലോചിച്ചു. മൂന്നും കൂട്ടിയാലോ?'
        6-8: '{{.Helper}} പറഞ്ഞു: “മൂന്നാൾക്കും ഇത്തിരി വീതം പറ്റുന്നുണ്ട്.” പിണക്കം മറന്ന് {{.Child}} കണക്കുകൂട്ടി. ഇത്തിരിയും ഇത്തിരിയും ഇത്തിരിയും…'

      - altText: '{{.Child}} മാമ്പഴം പിടിച്ചിരിക്കുന്നു. മാവിനരികിൽ ആനയും കുരങ്ങനും തുള്ളുന്നു.'
        2-3: 'ആന പൊക്കി. കുരങ്ങൻ പറിച്ചു. {{.Child}} പിടിച്ചു!'
        4-5: '{{.Child}} പറഞ്ഞു: “ആന പൊക്കണം, കുരങ്ങൻ പറിക്കണം, ഞാൻ പിടിക്കാം!” ടപ്പ്! “തൊട്ടു, കിട്ടി!”'
        6-8: '“ആനേ, കുരങ്ങനെ ചില്ലയിലേക്കു പൊക്ക്. കുരങ്ങാ, കയറിപ്പറിക്ക്. ഞാൻ പിടിക്കാം!” {{.Child}} കൈ നീട്ടി. ടപ്പ്! “തൊട്ടു, തൊട്ടി… അല്ല, കിട്ടി!”'

      - altText: 'വൈകുന്നേരം ആനയ്ക്കും കുരങ്ങനുമൊപ്പം {{.Child}} മാമ്പഴം പങ്കിടുന്നു.'
        2-3: 'മൂന്നാളും മാമ്പഴം തിന്നു. ഹായ്, എന്തു മധുരം!'
        4-5: 'ഒരു മാമ്പഴം, മൂന്നു വായ. മൂക്കിലും ചാറ്! {{.Child}} നാവു നീട്ടി. തൊട്ടു, തൊട്ടില്ല!'
        6-8: 'മൂന്നാളും മാറിമാറി നുണഞ്ഞു. സൂര്യനും മാമ്പഴംപോലെ പഴുത്തു. കുരങ്ങൻ ചോദിച്ചു: “അതും പറിച്ചാലോ?” {{.Child}} കൈ നീട്ടി: “തൊട്ടു, തൊട്ടില്ല.”'
        person: '{{.Item}} ഒരു പൂളു രുചിച്ചു.'
        word: 'ഏമ്പക്കം വന്നു: “{{.Item}}!”'
        place: 'മണം {{.Item}} വരെ എത്തി.'

  fr:
    title: '{{.Child}} et la mangue tout là-haut'
    closingQuestion: 'Qu’est-ce que tu sais bien faire ? Et moi ? Que pourrait-on réussir à deux ?'
    settingPhrases:
      meadow: 'Au bord du pré'
      farm: 'Derrière la grange'
      pond: 'Près de la mare'
      garden: 'Au fond du jardin'
    pages:
      - altText: '{{.Setting}}, {{.Child}} tend le bras vers une mangue, tout en haut d’un arbre.'
        2-3: 'Une mangue, tout là-haut. Hop ! {{.Child}} saute. Presque !'
        4-5: '{{.Setting}} pend une dernière mangue, tout là-haut. {{.Child}} saute. Hop ! « Presque ! »'
        6-8: 'La dernière mangue de l’été pend tout en haut de l’arbre. {{.Child}} saute, et la rate d’à peine deux étages. « Presque ! »'
        person: '« Euh… oui, presque », dit {{.Item}}.'
        word: 'Pour l’élan, on crie « {{.Item}} ».'
        place: 'De là-haut, on voit {{.Item}}.'

      - altText: 'Près de l’arbre, un éléphant lève la trompe et un singe est assis par terre. {{.Child}} regarde.'
        2-3: 'L’éléphant s’étire. Presque ! Le singe glisse. Poum. Presque !'
        4-5: 'L’éléphant touche la première branche. « Presque ! » Le singe glisse sur le tronc. Ziiip, poum. « Presque ! »'
        6-8: 'L’éléphant atteint la première branche. « Presque ! » Le singe, roi des branches, glisse sur le tronc. Poum. « Presque ! »'
        word: 'Même « {{.Item}} » n’y fait rien.'

      - altText: 'L’éléphant, {{.Child}} et le singe se retrouvent par terre.'
        2-3: '« À moi ! » « À moi ! » BADABOUM ! Même pas presque.'
        4-5: '« À moi ! » « À moi ! » « À moi ! » Tous sautent en même temps. BADABOUM ! Même pas presque.'
        6-8: '« Moi d’abord ! » Tous s’élancent. BADABOUM ! Il faut un moment pour rendre à chacun ses jambes. Même pas presque.'
        place: 'On l’entend depuis {{.Item}}.'

      - altText: '{{.Child}} a une idée. Tout près, {{.Helper}} réfléchit.'
        2-3: '« Vous êtes trois », dit {{.Helper}}. Un, deux, trois… Ensemble !'
        4-5: '« Ça fait beaucoup de presque », dit {{.Helper}}. {{.Child}} les compte. Et si on les additionnait ?'
        6-8: '« Trois beaux presque, quel gâchis », dit {{.Helper}}. {{.Child}} arrête de bouder et calcule. Un presque, plus un presque, plus un presque…'

      - altText: '{{.Child}} a attrapé la mangue. Près de l’arbre, l’éléphant et le singe font la fête.'
        2-3: 'L’éléphant soulève. Le singe cueille. {{.Child}} attrape. ÇA Y EST !'
        4-5: '« Toi, tu soulèves ! Toi, tu cueilles ! Moi, j’attrape ! » crie {{.Child}}. Hop, hop… ploc ! « ÇA Y EST ! »'
        6-8: '« Éléphant, hisse le singe. Singe, grimpe. Moi, j’attrape ! » Hop, hop… ploc, dans les mains {{elideWord "de" .Child}}. « Presq… euh, ÇA Y EST ! »'

      - altText: 'Au soleil couchant, {{.Child}} partage la mangue avec l’éléphant et le singe.'
        2-3: 'Slurp, slurp, slurp. Tout propres ? Presque !'
        4-5: 'Une mangue, trois bouches. Slurp, slurp, SLURP. Et les mentons sont restés propres ? Presque.'
        6-8: 'On se régale. Le soleil descend, rond comme une mangue. « On le cueille ? » dit le singe. {{.Child}} sourit : « Presque. »'
        person: 'Même {{.Item}} y goûte.'
        word: 'On soupire : « {{.Item}}… »'
        place: 'Ça se sent depuis {{.Item}} !'
