id: one-umbrella
moral: kindness
themes: [animals, school, family, trains, dragons, familiar_words]
topics: [rain]
companions: [dragon, engine, puppy, kitten, elephant, lion, rabbit, dinosaur, robot, bear, monkey, calf]
helperCreatures: [duckling, bear]
settings: [garden, schoolyard, station, meadow, farm, market, playground, forest, pond, beach, mountain]
fixedWeather: true

scenes:
  - sky: overcast
    weather: rain
    shot: medium
    person: {pose: wave, expression: laugh, mood: happy}
    figures:
      - {prop: puddle}
      - {role: child, pose: hold, expression: laugh, heldProp: umbrella, facing: left}
  - sky: overcast
    weather: rain
    shot: wide
    figures:
      - {role: child, pose: reach-up, expression: wonder, heldProp: umbrella}
      - {role: companion, mood: sad, facing: left}
      - {prop: puddle}
  - sky: overcast
    weather: rain
    shot: medium
    figures:
      - {prop: umbrella}
      - {role: child, pose: offer, expression: worried, heldProp: leaf}
      - {role: companion, mood: surprised, facing: left}
  - sky: overcast
    weather: rain
    shot: close
    figures:
      - {role: child, pose: reach-up, expression: sad, heldProp: umbrella}
      - {role: companion, mood: sad, facing: left}
  - sky: overcast
    weather: rain
    shot: medium
    person: {pose: wave, expression: laugh, mood: happy}
    figures:
      - {role: child, pose: point, expression: laugh, heldProp: umbrella}
      - {role: companion, mood: happy, facing: left}
  - sky: sunset
    weather: rainbow
    shot: wide
    helper: {pose: stand, expression: smile, mood: calm}
    figures:
      - {role: child, pose: offer, expression: content, heldProp: umbrella}
      - {role: companion, mood: calm, facing: left}

languages:
  en:
    title: '{{.Child}} and the Umbrella for One'
    wordTitle: '{{.Child}} and the “{{.Item}}” Umbrella'
    closingQuestion: 'Who would you make room for under your umbrella?'
    settingPhrases:
      garden: 'In the garden'
      schoolyard: 'Outside school'
      station: 'At the station'
      meadow: 'Out in the meadow'
      farm: 'Down on the farm'
      market: 'At the market'
      playground: 'In the playground'
      forest: 'In the forest'
      pond: 'By the pond'
      beach: 'On the beach'
      mountain: 'On the mountain'
    pages:
      - altText: '{{.Setting}}, {{.Child}} laughs under an umbrella in the rain.'
        2-3: 'Pitter-patter! Up went {{.Child}}’s umbrella. “Not a drop on me!”'
        4-5: '{{.Setting}}, up went {{.Child}}’s new umbrella. “Pitter-patter, tee-hee-hee! Not a drop on me!”'
        6-8: '{{.Setting}}, {{.Child}} opened a brand-new umbrella, just big enough for one. “Pitter-patter, tee-hee-hee! Not a drop on me!”'
        person: '“Dry as toast!” agreed {{.Item}}.'
        word: 'The rain tapped out “{{.Item}}”.'
        place: '“Dry all the way to {{.Item}}!”'
        wordThread: 'The umbrella’s magic word was “{{.Item}}”.'

      - altText: 'From under the umbrella, {{.Child}} notices a wet little {{.Companion}} beside a puddle.'
        2-3: 'Drip, drip. Oh! A very wet little {{.Companion}}.'
        4-5: 'Drip. Drip. Sniff. “Pitter-patter, oh dear me,” said a little {{.Companion}}. “EVERY drop on me.”'
        6-8: 'But all those drops had to land somewhere. “Pitter-patter, oh dear me,” sniffed a little {{.Companion}}. “EVERY drop on me.”'
        word: 'Then came a sneeze: “Ah… ah… {{.Item}}!”'
        place: '“And it’s miles to {{.Item}}!”'
        wordThread: 'Then a sneeze: “Ah… ah… {{.Item}}!”'

      - altText: '{{.Child}} has put the umbrella aside and offers a leaf to the startled little {{.Companion}}.'
        2-3: '“Have a leaf hat!” Plip, plip… SPLOSH! Even wetter!'
        4-5: '“Here, have a leaf,” said {{.Child}}. Plip, plip, the leaf filled up. Then it tipped. SPLOSH!'
        6-8: '{{.Child}} tucked the umbrella out of sight. “Have a leaf!” The leaf filled up… and tipped. SPLOSH! “Thank you,” gurgled the {{.Companion}}.'
        wordThread: 'A stop-the-rain spell: “{{.Item}}!” No luck.'

      - altText: '{{.Child}} stands dry but unhappy under the umbrella, looking at the dripping little {{.Companion}}.'
        2-3: '{{.Child}} was dry. But the little {{.Companion}} shivered. Brr!'
        4-5: '“Not a drop on me,” {{.Child}} sang again. But the tee-hee-hee would not come out.'
        6-8: 'Back under the umbrella, {{.Child}} tried to sing. But it is hard to go tee-hee-hee when somebody beside you is going brr-rr-rr.'
        wordThread: 'Even “{{.Item}}” made the umbrella no bigger.'

      - altText: '{{.Child}} laughs and holds the umbrella out over the happy little {{.Companion}}.'
        2-3: '“Squeeze in!” A drop on you, a drop on me!'
        4-5: '“Squeeze in!” called {{.Child}}. Two bottoms stuck out. “Tee-hee-hee! A drop on you, a drop on me!”'
        6-8: '“Squeeze in!” {{.Child}} tipped the umbrella. Two heads fitted. Two bottoms didn’t. “Tee-hee-hee! A drop on you, a drop on me!”'
        person: '“And on me!” laughed {{.Item}}.'
        word: 'Together they sang, “{{.Item}}!”'
        place: 'Off they sploshed to {{.Item}}.'
        wordThread: 'One last, tiny sneeze: “{{.Item}}!”'

      - altText: 'Under a rainbow, {{.Child}} and the little {{.Companion}} still share the umbrella, while {{.Helper}} looks on.'
        2-3: '“Rain’s stopped!” said {{.Helper}}. “Shh. We like it under here.”'
        4-5: '“It stopped raining ages ago,” said {{.Helper}}. “Shh,” said two voices under one umbrella. “We know.”'
        6-8: 'Out came the sun. Out came a rainbow. “It stopped raining ages ago,” said {{.Helper}}. “Shh,” said two voices under one umbrella. “We know.”'
        wordThread: 'So that “{{.Item}}” spell had worked after all!'

  hi:
    title: '{{.Child}} की छोटी-सी छतरी'
    wordTitle: '{{.Child}} की “{{.Item}}” वाली छतरी'
    closingQuestion: 'तुम्हारी छतरी में थोड़ी-सी जगह हो, तो किसे बुलाना अच्छा लगेगा?'
    settingPhrases:
      garden: 'बगीचे में'
      schoolyard: 'स्कूल के बाहर'
      station: 'स्टेशन पर'
      meadow: 'हरे मैदान में'
      farm: 'खेत के पास'
      market: 'बाज़ार में'
      playground: 'झूलों के पास'
      forest: 'जंगल में'
      pond: 'तालाब किनारे'
      beach: 'समुद्र किनारे'
      mountain: 'पहाड़ पर'
    pages:
      - altText: '{{.Setting}} बारिश हो रही है। {{.Child}} ने हँसते हुए छतरी तान रखी है।'
        2-3: 'रिमझिम बरसे पानी, {{.Child}} ने छतरी तानी!'
        4-5: '{{.Setting}} नई छतरी तानकर {{.Child}} {{selectForm .Child "गाने लगी" "गाने लगा" "ने गाया"}}, “रिमझिम बरसे पानी, मैंने छतरी तानी!”'
        6-8: '{{.Setting}} {{.Child}} ने नई छतरी खोली। उसमें बस एक की जगह थी। “रिमझिम बरसे पानी, मैंने छतरी तानी! मुझ पर एक बूँद नहीं आनी!”'
        person: '{{.Item}} ने कहा, “क्या ठाठ हैं!”'
        word: 'बूँदों ने भी ताल दी: “{{.Item}}!”'
        place: '“{{.Item}} दूर है तो क्या!”'
        wordThread: 'छतरी का मंतर था: “{{.Item}}!”'

      - altText: 'छतरी के नीचे से {{.Child}} ने देखा कि एक नन्हा {{.Companion}} भीग रहा है।'
        2-3: 'अरे! नन्हा {{.Companion}} तो भीग गया। टप, टप!'
        4-5: 'तभी दिखा एक नन्हा {{.Companion}}, पूरा तर-बतर। वह बोला, “रिमझिम बरसे पानी, याद आ गई नानी!”'
        6-8: 'पर बूँदों को कहीं तो गिरना था! सामने एक नन्हा {{.Companion}} तर-बतर खड़ा था। वह सुबका, “रिमझिम बरसे पानी, याद आ गई नानी!”'
        word: 'फिर छींका, “आँ… आँ… {{.Item}}!”'
        place: 'बेचारा {{.Item}} देखने निकला था।'
        wordThread: 'फिर छींका, “आँ… आँ… {{.Item}}!”'

      - altText: 'छतरी पीछे रखकर {{.Child}} ने नन्हे {{.Companion.Oblique}} की ओर एक पत्ता बढ़ाया है।'
        2-3: '“लो, पत्ता ओढ़ लो!” पत्ता पलटा। छपाक!'
        4-5: '{{.Child}} ने कहा, “लो, पत्ता ओढ़ लो!” पत्ते में पानी भरा, और भरा, और… छपाक!'
        6-8: '{{.Child}} ने छतरी पीछे छिपा ली। “लो, पत्ता ओढ़ लो!” पत्ता भरा और पलट गया। छपाक! {{.Companion}} बोला, “शुक्रिया, नहाना भी हो गया।”'
        wordThread: '“रुक जा बारिश, {{.Item}}!” जादू न चला।'

      - altText: 'छतरी के नीचे {{.Child}} का चेहरा उदास है। पास ही नन्हा {{.Companion}} भीग रहा है।'
        2-3: '{{.Companion}} ठंड से काँपा, थर-थर। {{.Child}} को अच्छा नहीं लगा।'
        4-5: 'छतरी के नीचे {{.Child}} के कपड़े तो सूखे थे, पर अब गाने में मज़ा ही नहीं आया।'
        6-8: '{{.Child}} ने फिर छतरी तानी, पर गाना गले में अटक गया। बगल में कोई थर-थर काँप रहा हो, तो गाया कैसे जाए?'
        wordThread: '“{{.Item}}!” पर छतरी बड़ी न हुई।'

      - altText: '{{.Child}} ने हँसते हुए छतरी नन्हे {{.Companion.Oblique}} के ऊपर कर दी है।'
        2-3: '“आ जाओ!” आधी छतरी तेरी, आधी छतरी मेरी!'
        4-5: '{{.Child}} {{selectForm .Child "बोली" "बोला" "ने कहा"}}, “आ जाओ!” दो सिर अंदर, दो पीठ बाहर! “रिमझिम बरसे पानी, हमने छतरी तानी!”'
        6-8: '“आओ, सट जाओ!” {{.Child}} ने छतरी झुका दी। दो सिर अंदर, दो पीठ बाहर! गाना लौट आया, “रिमझिम बरसे पानी, हमने छतरी तानी!”'
        person: '{{.Item}} ने कहा, “बाकी बूँदें मेरी!”'
        word: 'छतरी का किराया? बस बोलो “{{.Item}}”!'
        place: 'छप-छप, दोनों चले {{.Item}} देखने।'
        wordThread: 'आख़िरी नन्ही छींक: “{{.Item}}!”'

      - altText: 'इंद्रधनुष निकला है, पर {{.Child}} और नन्हा {{.Companion}} अब भी छतरी के नीचे हैं। {{.Helper}} ने उन्हें देख लिया है।'
        2-3: '{{.Helper}} ने कहा, “बारिश तो गई!” “श्श्श, यहीं मज़ा है!”'
        4-5: '{{.Helper}} ने कहा, “बारिश तो कब की रुक गई!” छतरी के नीचे से दो आवाज़ें आईं, “श्श्श, पता है!”'
        6-8: 'धूप निकली, इंद्रधनुष भी। {{.Helper}} ने कहा, “अरे, बारिश तो कब की रुक गई!” एक छतरी के नीचे से दो आवाज़ें आईं, “श्श्श, हमें पता है!”'
        wordThread: '“{{.Item}}” वाला जादू चल ही गया!'

  ml:
    title: '{{.Child}} ചൂടിയ കുഞ്ഞിക്കുട'
    wordTitle: '{{.Child}} ചൂടിയ “{{.Item}}” കുട'
    closingQuestion: 'നിന്റെ കുടയിൽ ഇത്തിരി സ്ഥലമുണ്ടെങ്കിൽ ആരെയാണ് കൂടെ കൂട്ടുക?'
    settingPhrases:
      garden: 'വീട്ടുമുറ്റത്ത്'
      schoolyard: 'സ്കൂൾമുറ്റത്ത്'
      station: 'സ്റ്റേഷനിൽ'
      meadow: 'പുൽമേട്ടിൽ'
      farm: 'കൃഷിയിടത്തിൽ'
      market: 'ചന്തയിൽ'
      playground: 'കളിസ്ഥലത്ത്'
      forest: 'കാട്ടിൽ'
      pond: 'കുളക്കരയിൽ'
      beach: 'കടപ്പുറത്ത്'
      mountain: 'മലമുകളിൽ'
    pages:
      - altText: '{{.Setting}} മഴ പെയ്യുന്നു. {{.Child}} കുട ചൂടി ചിരിക്കുന്നു.'
        2-3: '{{.Child}} കുട ചൂടി. “ചറപറ! ഞാൻ നനയില്ലല്ലോ!”'
        4-5: '{{.Setting}} മഴ! {{.Child}} പുത്തൻകുട ചൂടി പാടി: “ചറപറ ചറപറ പെയ്തോളൂ, ഞാൻ നനയില്ലല്ലോ!”'
        6-8: '{{.Setting}} മഴ! {{.Child}} പുത്തൻകുട നിവർത്തി. ഒരാൾക്കു മാത്രം നിൽക്കാം. “ചറപറ ചറപറ പെയ്തോളൂ, ഞാൻ നനയില്ലല്ലോ!”'
        person: '“എന്തൊരു ഗമ!” {{.Item}} ചിരിച്ചു.'
        word: 'തുള്ളികൾ താളമിട്ടു: “{{.Item}}!”'
        place: '“{{.Item}} വരെ നനയാതെ പോകാം!”'
        wordThread: 'കുട നിവരാനുള്ള മന്ത്രം: “{{.Item}}!”'

      - altText: 'കുടക്കീഴിൽ നിന്ന് {{.Child}} നോക്കുന്നു. ഒരു {{.Companion}} മഴ നനയുന്നു.'
        2-3: 'അയ്യോ! ഒരു {{.Companion}} നനഞ്ഞു കുതിർന്നു.'
        4-5: 'അതാ, നനഞ്ഞൊലിച്ച് ഒരു {{.Companion}}! “ചറപറ ചറപറ പെയ്യല്ലേ, എനിക്കു കുടയില്ലല്ലോ!”'
        6-8: 'ആ തുള്ളിയെല്ലാം പിന്നെ എവിടെ വീണു? അതാ, നനഞ്ഞൊലിച്ച് ഒരു {{.Companion}}! “ചറപറ ചറപറ പെയ്യല്ലേ, എനിക്കു കുടയില്ലല്ലോ!”'
        word: 'പിന്നെയൊരു തുമ്മൽ: “ആ… ആ… {{.Item}}!”'
        place: 'പാവം, {{.Item}} കാണാൻ ഇറങ്ങിയതാണ്.'
        wordThread: 'ഒരു തുമ്മലും: “ആ… ആ… {{.Item}}!”'

      - altText: 'കുട പിന്നിൽ വെച്ച് {{.Child}} ഒരില നീട്ടുന്നു. {{.Companion}} അമ്പരന്നു നോക്കുന്നു.'
        2-3: '“ഈ ഇല ചൂടിക്കോ!” ഇല ചരിഞ്ഞു. ബ്ലും!'
        4-5: '“ഈ ഇല ചൂടിക്കോ!” {{.Child}} പറഞ്ഞു. ഇലയിൽ വെള്ളം നിറഞ്ഞു, നിറഞ്ഞു… ബ്ലും!'
        6-8: '{{.Child}} കുട പിന്നിലൊളിപ്പിച്ചു. “ഈ ഇല ചൂടിക്കോ!” ഇല നിറഞ്ഞു, ചരിഞ്ഞു. ബ്ലും! {{.Companion}} പറഞ്ഞു: “നന്നായി, കുളിയും കഴിഞ്ഞു!”'
        wordThread: '“മഴേ പോ, {{.Item}}!” മഴ പോയില്ല.'

      - altText: '{{.Child}} കുടക്കീഴിൽ സങ്കടത്തോടെ നിൽക്കുന്നു. അടുത്ത് {{.Companion}} നനയുന്നു.'
        2-3: '{{.Child}} നനഞ്ഞില്ല. പാവം {{.Companion}} കിടുകിടാ വിറച്ചു.'
        4-5: '{{.Child}} ഒട്ടും നനഞ്ഞില്ല. പക്ഷേ ഇത്തവണ പാട്ടു മാത്രം പുറത്തു വന്നില്ല.'
        6-8: '{{.Child}} വീണ്ടും കുട ചൂടി. പക്ഷേ പാട്ടു വന്നില്ല. തൊട്ടടുത്ത് ഒരാൾ കിടുകിടാ വിറയ്ക്കുമ്പോൾ എങ്ങനെ പാടും?'
        wordThread: '“{{.Item}}!” ഇല്ല, കുട വലുതായില്ല.'

      - altText: '{{.Child}} ചിരിച്ചുകൊണ്ട് കുട നീട്ടിപ്പിടിക്കുന്നു. {{.Companion}} സന്തോഷിക്കുന്നു.'
        2-3: '“വാ, ചേർന്നു നിൽക്ക്!” പാതി കുട നിനക്ക്, പാതി എനിക്ക്!'
        4-5: '“വാ, ചേർന്നു നിൽക്ക്!” {{.Child}} വിളിച്ചു. “ചറപറ ചറപറ പെയ്തോളൂ, ഞങ്ങൾ ഒന്നിച്ചാണല്ലോ!”'
        6-8: '“വാ!” {{.Child}} കുട ചരിച്ചു. രണ്ടു തല അകത്ത്, രണ്ടു മുതുക് പുറത്ത്! “ചറപറ ചറപറ പെയ്തോളൂ, ഞങ്ങൾ ഒന്നിച്ചാണല്ലോ!”'
        person: '“ബാക്കി മഴ എനിക്ക്!” {{.Item}} ചിരിച്ചു.'
        word: 'കുടയിൽ കയറാൻ “{{.Item}}” എന്നു പറയണം!'
        place: '“{{.Item}} വരെ ഞാൻ കൊണ്ടാക്കാം!”'
        wordThread: 'ഒടുവിലൊരു കുഞ്ഞുതുമ്മൽ: “{{.Item}}!”'

      - altText: 'മഴവില്ലു വന്നിട്ടും {{.Child}} കുട പിടിച്ചിരിക്കുന്നു. {{.Companion}} കൂടെയുണ്ട്. {{.Helper}} നോക്കിനിൽക്കുന്നു.'
        2-3: '{{.Helper}} പറഞ്ഞു: “മഴ തോർന്നു!” “ശ്ശ്, ഇവിടെയാ രസം!”'
        4-5: '{{.Helper}} പറഞ്ഞു: “മഴ എപ്പോഴേ തോർന്നു!” കുടക്കീഴിൽ നിന്ന് രണ്ടു ശബ്ദം: “ശ്ശ്, അറിയാം!”'
        6-8: 'വെയിൽ വന്നു, മഴവില്ലും വന്നു. {{.Helper}} പറഞ്ഞു: “മഴ എപ്പോഴേ തോർന്നല്ലോ!” ഒറ്റക്കുടയിൽ നിന്ന് രണ്ടു ശബ്ദം: “ശ്ശ്, ഞങ്ങൾക്കറിയാം!”'
        wordThread: '“{{.Item}}” എന്ന മന്ത്രം ഫലിച്ചല്ലോ!'

  fr:
    title: 'Le tout petit parapluie {{elideWord "de" .Child}}'
    wordTitle: '{{.Child}} et le parapluie « {{.Item}} »'
    closingQuestion: 'Et toi, à qui ferais-tu une place sous ton parapluie ?'
    settingPhrases:
      garden: 'Dans le jardin'
      schoolyard: 'Devant l’école'
      station: 'Sur le quai'
      meadow: 'Dans le pré'
      farm: 'À la ferme'
      market: 'Au marché'
      playground: 'Au square'
      forest: 'Dans la forêt'
      pond: 'À la mare'
      beach: 'Sur la plage'
      mountain: 'À la montagne'
    pages:
      - altText: '{{.Setting}}, {{.Child}} rit sous son parapluie.'
        2-3: '{{.Child}} ouvre son parapluie. « Pas une goutte pour moi ! »'
        4-5: '{{.Setting}}, {{.Child}} ouvre son parapluie neuf. « Flic, flac, tralala, pas une goutte pour moi ! »'
        6-8: '{{.Setting}}, {{.Child}} étrenne son parapluie. Un parapluie à une place ! « Flic, flac, tralala, pas une goutte pour moi ! »'
        person: '« Quelle allure ! » dit {{.Item}}.'
        word: 'La pluie pianote : « {{.Item}} ! »'
        place: 'Et hop, en route pour {{.Item}} !'
        wordThread: 'Le mot pour l’ouvrir : « {{.Item}} ».'

      - altText: 'Sous son parapluie, {{.Child}} aperçoit un petit {{.Companion}} trempé, près d’une flaque.'
        2-3: 'Oh ! Un petit {{.Companion}} tout mouillé.'
        4-5: 'Snif ! Un petit {{.Companion}} dégouline. « Flic, flac, oh là là, toutes les gouttes pour moi… »'
        6-8: 'Mais les gouttes tombent bien quelque part. « Flic, flac, oh là là, renifle un petit {{.Companion}}. Toutes pour moi… »'
        word: 'Il éternue : « A… a… {{.Item}} ! »'
        place: '« Et c’est loin, {{.Item}}… »'
        wordThread: 'Il éternue : « A… a… {{.Item}} ! »'

      - altText: '{{.Child}} a posé son parapluie et tend une feuille au petit {{.Companion}} étonné.'
        2-3: '« Tiens, un chapeau de feuille ! » SPLATCH ! Encore plus mouillé !'
        4-5: '« Tiens, prends cette feuille », dit {{.Child}}. La feuille se remplit, se remplit… SPLATCH !'
        6-8: '{{.Child}} cache son parapluie. « Tiens, une feuille ! » Elle se remplit, elle penche… SPLATCH ! « Merci pour la douche », dit le petit {{.Companion}}.'
        wordThread: 'Une formule anti-pluie : « {{.Item}} ! » Rien.'

      - altText: 'À l’abri, {{.Child}} regarde tristement le petit {{.Companion}} qui dégouline.'
        2-3: '{{.Child}} est au sec. Le petit {{.Companion}} a froid. Gla-gla !'
        4-5: '{{.Child}} est bien au sec. Pourtant, le tralala ne veut plus sortir.'
        6-8: 'De retour à l’abri, {{.Child}} essaie de chanter. Pas facile de faire tralala quand, juste à côté, quelqu’un fait gla-gla.'
        wordThread: 'Même « {{.Item}} » n’agrandit pas l’abri.'

      - altText: '{{.Child}} rit et tend son parapluie au-dessus du petit {{.Companion}} ravi.'
        2-3: '« Viens dessous ! » Une goutte pour toi, une pour moi !'
        4-5: '« Viens, on se serre ! » dit {{.Child}}. Deux derrières dépassent. « Tralala, une goutte pour toi, une goutte pour moi ! »'
        6-8: '« On se serre ! » dit {{.Child}}. Deux têtes à l’abri, deux derrières dehors. « Tralala, une goutte pour toi, une pour moi ! »'
        person: '« Et pour moi ! » rit {{.Item}}.'
        word: 'Le mot de passe ? « {{.Item}} ! »'
        place: 'Et on patauge vers {{.Item}}.'
        wordThread: 'Un dernier atchoum : « {{.Item}} ! »'

      - altText: 'Sous l’arc-en-ciel, {{.Child}} abrite toujours le petit {{.Companion}}. À côté, {{.Helper}} sourit.'
        2-3: '« Il ne pleut plus ! » dit {{.Helper}}. « Chut, on est bien. »'
        4-5: '« Il ne pleut plus depuis longtemps ! » dit {{.Helper}}. Sous le parapluie, deux voix répondent : « Chut, on sait. »'
        6-8: 'Voilà le soleil, voilà l’arc-en-ciel. « Il ne pleut plus depuis longtemps ! » dit {{.Helper}}. Sous le parapluie, deux voix répondent : « Chut, on sait. »'
        wordThread: 'La formule « {{.Item}} » a marché !'
