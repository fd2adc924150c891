id: paper-crown
moral: confidence
themes: [animals, school, family, trains, dragons, familiar_words]
topics: [music]
companions: [dragon, engine, puppy, kitten, elephant, lion, calf, dinosaur, robot, rabbit, bear, monkey, duckling]
helperCreatures: [rabbit, bear]
settings: [garden, schoolyard, station, meadow, farm, playground, forest, pond, beach, mountain, market]

scenes:
  - sky: morning
    shot: medium
    person: {pose: stand, expression: happy, mood: happy}
    figures:
      - {role: child, pose: wave, expression: laugh, heldProp: crown}
      - {prop: music-notes}
      - {role: companion, mood: happy, facing: left}
  - sky: afternoon
    weather: wind
    shot: wide
    figures:
      - {role: companion, mood: surprised}
      - {role: child, pose: run, expression: worried}
      - {prop: crown-flying}
  - sky: overcast
    shot: medium
    figures:
      - {role: child, pose: kneel, expression: sad}
      - {prop: crown}
      - {prop: puddle}
      - {role: companion, mood: sad, facing: left}
  - sky: afternoon
    shot: close
    helper: {pose: sit, expression: smile, mood: calm}
    figures:
      - {role: child, pose: think, expression: wonder, facing: left}
  - sky: sunset
    shot: medium
    person: {pose: wave, expression: laugh, mood: happy}
    figures:
      - {role: companion, mood: happy}
      - {prop: music-notes}
      - {role: child, pose: cheer, expression: laugh, facing: left}
  - sky: dusk
    weather: fireflies
    shot: close
    figures:
      - {role: child, pose: hug, expression: content, heldProp: crown}
      - {role: companion, mood: asleep, facing: left}

languages:
  en:
    title: '{{.Child}} and the Singing Crown'
    wordTitle: '{{.Child}} and the Song of “{{.Item}}”'
    closingQuestion: 'Put a hand on your chest and hum. What song is hiding in there?'
    settingPhrases:
      garden: 'In the garden'
      schoolyard: 'In the schoolyard'
      station: 'On the platform'
      meadow: 'In the meadow'
      farm: 'Beside the barn'
      playground: 'In the playground'
      forest: 'In the forest'
      pond: 'By the pond'
      beach: 'On the beach'
      mountain: 'On the mountain'
      market: 'At the market'
    pages:
      - altText: '{{.Setting}}, {{.Child}} sings in a paper crown for a happy little {{.Companion}}.'
        2-3: '“Tra-la-LOO!” sang {{.Child}}. “It’s not me. It’s my crown!”'
        4-5: '{{.Setting}}, {{.Child}} sang in a paper crown. Tra-la-LOO! “It’s not me. It’s the crown!”'
        6-8: '{{.Child}} only ever sang in a paper crown. Tra-la-LOO! “What a voice!” said the little {{.Companion}}. “Oh, it’s not me. It’s the crown!”'
        person: '“Bravo, crown!” said {{.Item}}.'
        word: 'Its best song was “{{.Item}}”.'
        place: 'The song floated to {{.Item}}.'
        wordThread: 'The song began with “{{.Item}}”.'

      - altText: '{{.Child}} and the little {{.Companion}} chase the crown as the wind carries it off.'
        2-3: 'Whoosh! The wind took the crown. Come back!'
        4-5: '“Again!” begged the little {{.Companion}}. But WHOOSH! Off blew the crown. {{.Child}}’s mouth snapped shut.'
        6-8: '“Again!” begged the {{.Companion}}. {{.Child}} took a big breath. So did the wind. WHOOSH! “Come back, crown! You’ve got all my songs!”'
        word: 'The wind whistled, “{{.Item}}!”'
        place: 'It was heading for {{.Item}}!'
        wordThread: 'Away blew the chorus: “{{.Item}}!”'

      - altText: '{{.Child}} kneels by the silent crown, next to a puddle. The little {{.Companion}} listens sadly.'
        2-3: 'Plop! Into a puddle. “Sing, crown!” Not a sound.'
        4-5: 'It landed in a puddle. “Sing, crown!” They listened and listened. The soggy crown went… drip.'
        6-8: 'It landed in a puddle, too soggy to wear. “You’ll have to sing by yourself,” said {{.Child}}. They waited politely. The crown went… drip.'
        wordThread: 'Gone was the last word, “{{.Item}}”.'

      - altText: '{{.Child}} stands still, surprised by a hum, while {{.Helper}} sits close by.'
        2-3: 'Mmm… mmm… “Who’s that humming?” asked {{.Helper}}. It was {{.Child}}!'
        4-5: '“Funny,” said {{.Helper}}. “The song always came from UNDER the crown.” Mmm, went something inside {{.Child}}.'
        6-8: '“Odd,” said {{.Helper}}. “The song always came from a bit lower down.” {{.Child}} felt wobbly, but tried one tiny hum. Mmm. It tickled!'
        wordThread: 'Out crept a tiny “{{.Item}}”.'

      - altText: 'With no crown on, {{.Child}} sings with both arms high. The little {{.Companion}} dances.'
        2-3: 'Tra-la-LOO! “It’s not the crown. It’s ME!”'
        4-5: 'Tra… tra-la… TRA-LA-LOO! The little {{.Companion}} twirled. “It’s not the crown,” laughed {{.Child}}. “It’s ME!”'
        6-8: '{{.Child}} stood up, with no crown at all. One note wobbled. The next one flew. TRA-LA-LOO! “It’s not the crown. It’s ME!”'
        person: '“Bravo, YOU!” called {{.Item}}.'
        word: 'The top note was “{{.Item}}”!'
        place: 'They heard it as far as {{.Item}}!'
        wordThread: 'Back came the chorus: “{{.Item}}!”'

      - altText: 'At dusk, {{.Child}} cradles the crown and sings. The little {{.Companion}} is asleep.'
        2-3: '“Don’t worry, crown. I’ll teach you.” Tra-la-loo.'
        4-5: 'Tra-la-loo, very softly, until the little {{.Companion}} snored. “Never mind, crown,” whispered {{.Child}}. “I’ll teach you.”'
        6-8: '{{.Child}} sang until the fireflies came and the little {{.Companion}} snored. “Never mind, crown,” {{selectForm .Child "she" "he" .Child}} whispered. “I’ll teach you. You start with a hum.”'
        wordThread: 'And the last word was “{{.Item}}”.'

  hi:
    title: '{{.Child}} का गाने वाला मुकुट'
    wordTitle: '{{.Child}} का “{{.Item}}” वाला गाना'
    closingQuestion: 'सीने पर हाथ रखकर गुनगुनाओ। अंदर कौन-सा गाना छिपा है?'
    settingPhrases:
      garden: 'बगीचे में'
      schoolyard: 'स्कूल के आँगन में'
      station: 'स्टेशन पर'
      meadow: 'हरे मैदान में'
      farm: 'खेत के पास'
      playground: 'झूलों के पास'
      forest: 'जंगल में'
      pond: 'तालाब किनारे'
      beach: 'समुद्र किनारे'
      mountain: 'पहाड़ पर'
      market: 'बाज़ार में'
    pages:
      - altText: '{{.Setting}} {{.Child}} ने काग़ज़ का मुकुट पहनकर तान छेड़ी है। नन्हा {{.Companion}} झूम रहा है।'
        2-3: 'सा-रे-गा! {{.Child}} {{selectForm .Child "बोली" "बोला" "ने कहा"}}, “मैंने नहीं, मुकुट ने गाया!”'
        4-5: '{{.Setting}} {{.Child}} ने काग़ज़ का मुकुट पहना। सा-रे-गा-मा! “मैंने नहीं, मुकुट ने गाया!”'
        6-8: 'काग़ज़ का मुकुट पहने बिना {{.Child}} {{selectForm .Child "गाती ही नहीं थी" "गाता ही नहीं था" "से गाया न जाता"}}। सा-रे-गा! {{.Companion}} बोला, “वाह!” “अरे, मैंने नहीं, मुकुट ने गाया!”'
        person: '{{.Item}} ने कहा, “वाह, मुकुट!”'
        word: 'गाने का नाम था “{{.Item}}”।'
        place: 'धुन उड़कर {{.Item}} घूम आई।'
        wordThread: 'पहला बोल था “{{.Item}}”।'

      - altText: 'हवा मुकुट को उड़ा ले जा रही है। {{.Child}} और नन्हा {{.Companion}} उसके पीछे हैं।'
        2-3: 'सर्र-सर्र! हवा मुकुट ले उड़ी। अरे, रुको!'
        4-5: 'नन्हा {{.Companion}} बोला, “एक बार और!” तभी सर्र से हवा मुकुट ले उड़ी। {{.Child}} की बोलती बंद!'
        6-8: '“एक बार और!” {{.Child}} ने लंबी साँस भरी। हवा ने उससे भी लंबी। सर्र! “लौट आओ, मुकुट! मेरे सारे गाने तुम्हारे पास हैं!”'
        word: 'हवा ने सीटी बजाई: “{{.Item}}!”'
        place: 'मुकुट तो चला {{.Item}} देखने!'
        wordThread: 'बीच का बोल भी उड़ा: “{{.Item}}!”'

      - altText: 'मुकुट पानी के गड्ढे के पास पड़ा है। {{.Child}} और नन्हा {{.Companion}} उदास होकर कान लगाए हैं।'
        2-3: 'छपाक! मुकुट पानी में गिरा। “गाओ, मुकुट!” मुकुट चुप।'
        4-5: 'मुकुट मिला, पर एकदम गीला। “गाओ, मुकुट जी!” दोनों ने कान लगाए। मुकुट बोला… टप।'
        6-8: 'मुकुट इतना भीग गया कि पहना न जाए। {{.Child}} ने कहा, “आज अकेले ही गा दो।” दोनों कान लगाए रहे। बड़ी देर बाद मुकुट बोला… टप।'
        wordThread: 'आख़िरी बोल “{{.Item}}” तक न निकला।'

      - altText: 'अपनी गुनगुनाहट सुनकर {{.Child}} को हैरानी हुई है। पास ही {{.Helper}} के चेहरे पर मुस्कान है।'
        2-3: '{{.Helper}} ने पूछा, “यह कौन गुनगुनाया?” अरे, {{.Child}}!'
        4-5: '{{.Helper}} ने कहा, “गाना तो मुकुट के नीचे से आता था!” तभी {{.Child}} के अंदर कुछ बोला, गुन-गुन।'
        6-8: '{{.Helper}} ने कहा, “अजीब बात है, आवाज़ तो मुकुट के ज़रा नीचे से आती थी!” डरते-डरते {{.Child}} {{selectForm .Child "गुनगुनाई" "गुनगुनाया" "ने धुन गुनगुनाई"}}। गले में गुदगुदी हुई!'
        wordThread: 'धीरे से निकला: “{{.Item}}…”'

      - altText: 'बिना मुकुट के {{.Child}} ने हाथ उठाकर तान छेड़ी है। नन्हा {{.Companion}} नाच रहा है।'
        2-3: 'सा-रे-गा! “मुकुट ने नहीं, मैंने गाया!”'
        4-5: 'सा… रे… सा-रे-गा-मा-पा! {{.Companion}} नाच उठा। {{.Child}} {{selectForm .Child "चहकी" "चहका" "ने चहककर कहा"}}, “मुकुट ने नहीं, मैंने गाया!”'
        6-8: 'सिर पर बस खुला आसमान था। पहला सुर काँपा, दूसरा उड़ चला। सा-रे-गा-मा-पा! {{.Child}} {{selectForm .Child "चहकी" "चहका" "ने चहककर कहा"}}, “मुकुट ने नहीं, मैंने गाया!”'
        person: '{{.Item}} ने कहा, “ये हुई न बात!”'
        word: 'सबसे ऊँचे सुर में गूँजा: “{{.Item}}!”'
        place: 'तान उड़ चली {{.Item}} देखने!'
        wordThread: 'बीच का बोल लौट आया: “{{.Item}}!”'

      - altText: 'साँझ में {{.Child}} ने मुकुट को गोद में ले रखा है। नन्हा {{.Companion}} सो रहा है।'
        2-3: '“कोई बात नहीं, मुकुट। मुझसे सीख लो!”'
        4-5: 'गाना सुनते-सुनते {{.Companion}} सो गया। {{.Child}} ने धीरे से कहा, “कोई बात नहीं, मुकुट। मुझसे सीख लो!”'
        6-8: 'जुगनू निकल आए और {{.Companion}} खर्राटे लेने लगा। {{.Child}} ने मुकुट को थपकी दी, “उदास मत हो, मुझसे सीख लो। चलो, बोलो… सा!”'
        wordThread: 'और आख़िरी बोल? “{{.Item}}।”'

  ml:
    title: '{{.Child}} വെച്ച പാട്ടുകിരീടം'
    wordTitle: '{{.Child}} പാടിയ “{{.Item}}” പാട്ട്'
    closingQuestion: 'നെഞ്ചിൽ കൈ വെച്ച് ഒന്നു മൂളിനോക്കൂ. ഉള്ളിൽ ഏതു പാട്ടാണ് ഒളിച്ചിരിക്കുന്നത്?'
    settingPhrases:
      garden: 'വീട്ടുമുറ്റത്ത്'
      schoolyard: 'സ്കൂൾമുറ്റത്ത്'
      station: 'സ്റ്റേഷനിൽ'
      meadow: 'പുൽമേട്ടിൽ'
      farm: 'തൊഴുത്തിനരികിൽ'
      playground: 'കളിസ്ഥലത്ത്'
      forest: 'കാട്ടിൽ'
      pond: 'കുളക്കരയിൽ'
      beach: 'കടപ്പുറത്ത്'
      mountain: 'മലമുകളിൽ'
      market: 'ചന്തയിൽ'
    pages:
      - altText: '{{.Setting}} കടലാസുകിരീടം വെച്ച് {{.Child}} പാടുന്നു. {{.Companion}} രസിച്ചു കേൾക്കുന്നു.'
        2-3: 'തന്നാനേ! {{.Child}} പറഞ്ഞു: “ഞാനല്ല, കിരീടമാ പാടിയത്!”'
        4-5: '{{.Setting}} കടലാസുകിരീടം വെച്ച് {{.Child}} പാടി. തന്നാനേ താനാനേ! “ഞാനല്ല, കിരീടമാ പാടിയത്!”'
        6-8: 'കടലാസുകിരീടം വെച്ചാലേ {{.Child}} പാടൂ. തന്നാനേ താനാനേ! {{.Companion}} പറഞ്ഞു: “അസ്സലായി!” “അയ്യോ, ഞാനല്ല, കിരീടമാ പാടിയത്!”'
        person: '“ഭേഷ്, കിരീടമേ!” {{.Item}} പറഞ്ഞു.'
        word: 'പാട്ടിന്റെ പേര് “{{.Item}}”.'
        place: '{{.Item}} വരെ പേരുകേട്ട കിരീടം!'
        wordThread: 'പാട്ടിന്റെ തുടക്കം: “{{.Item}}!”'

      - altText: 'കാറ്റിൽ പറക്കുന്ന കിരീടത്തിനു പിന്നാലെ {{.Child}} ഓടുന്നു. {{.Companion}} അമ്പരക്കുന്നു.'
        2-3: 'ശൂ! കാറ്റ് കിരീടം കൊണ്ടുപോയി. നിൽക്കണേ!'
        4-5: '“ഒന്നുകൂടി!” {{.Companion}} കെഞ്ചി. പെട്ടെന്ന്, ശൂ! കിരീടം പറന്നുപോയി. {{.Child}} പാട്ടു നിർത്തി.'
        6-8: '“ഒന്നുകൂടി!” {{.Child}} നീട്ടി ശ്വാസമെടുത്തു. കാറ്റും എടുത്തു. ശൂ! “കിരീടമേ, പോകല്ലേ! എന്റെ പാട്ടെല്ലാം നിന്റെ കൈയിലാ!”'
        word: 'കാറ്റു ചൂളമടിച്ചു: “{{.Item}}!”'
        place: 'കിരീടം {{.Item}} കാണാൻ പോകുകയാണോ?'
        wordThread: 'പല്ലവിയും പറന്നുപോയി: “{{.Item}}!”'

      - altText: 'വെള്ളത്തിൽ വീണ കിരീടത്തിനരികിൽ {{.Child}} മുട്ടുകുത്തുന്നു. {{.Companion}} സങ്കടത്തോടെ കാതോർക്കുന്നു.'
        2-3: 'കിരീടം വെള്ളത്തിൽ വീണു. “പാടൂ, കിരീടമേ!” മിണ്ടാട്ടമില്ല.'
        4-5: 'കിരീടം കിട്ടി, പക്ഷേ നനഞ്ഞുപോയി. “പാടൂ, കിരീടമേ!” രണ്ടാളും കാതോർത്തു. ഒരു മൂളൽ പോലുമില്ല.'
        6-8: 'നനഞ്ഞ കിരീടം ഇനി വെക്കാൻ പറ്റില്ല. “ഇന്ന് ഒറ്റയ്ക്കു പാടിക്കോ,” {{.Child}} പറഞ്ഞു. കാത്തുകാത്തിരുന്നപ്പോൾ ഒരു തുള്ളി ഇറ്റി. ടിം!'
        wordThread: 'അവസാനവരി “{{.Item}}” പോലും വന്നില്ല.'

      - altText: 'സ്വന്തം മൂളൽ കേട്ട് {{.Child}} അതിശയിക്കുന്നു. {{.Helper}} അടുത്തിരിക്കുന്നു.'
        2-3: '{{.Helper}} ചോദിച്ചു: “ആരാ മൂളുന്നത്?” {{.Child}} തന്നെ!'
        4-5: '{{.Helper}} പറഞ്ഞു: “പാട്ടു വന്നത് കിരീടത്തിന്റെ താഴെ നിന്നാണല്ലോ!” {{.Child}} ഒന്നു മൂളിനോക്കി. മ്മ്…'
        6-8: '{{.Helper}} പറഞ്ഞു: “പാട്ടു കേട്ടത് കിരീടത്തിന് ഇത്തിരി താഴെ നിന്നാണല്ലോ!” {{.Child}} പേടിച്ചുപേടിച്ച് ഒന്നു മൂളി. തൊണ്ടയിൽ ഒരിക്കിളി!'
        wordThread: 'പതുക്കെ കേട്ടു: “{{.Item}}…”'

      - altText: 'കിരീടമില്ലാതെ {{.Child}} കൈകളുയർത്തി പാടുന്നു. {{.Companion}} തുള്ളിക്കളിക്കുന്നു.'
        2-3: 'തന്നാനേ! “കിരീടമല്ല, ഞാനാ പാടിയത്!”'
        4-5: 'ത… തന്നാ… തന്നാനേ താനാനേ! {{.Companion}} തുള്ളിച്ചാടി. {{.Child}} ചിരിച്ചു: “കിരീടമല്ല, ഞാനാ പാടിയത്!”'
        6-8: 'തലയ്ക്കു മീതെ ആകാശം മാത്രം. ആദ്യം ശബ്ദം വിറച്ചു, പിന്നെ പറന്നു. തന്നാനേ താനാനേ! {{.Child}} ചിരിച്ചു: “കിരീടമല്ല, ഞാനാ പാടിയത്!”'
        person: '“ഇതാണു പാട്ട്!” {{.Item}} പറഞ്ഞു.'
        word: 'പിന്നെ നീട്ടിപ്പാടി: “{{.Item}}!”'
        place: 'പാട്ട് അങ്ങ് {{.Item}} വരെ കേട്ടു!'
        wordThread: 'പല്ലവി തിരിച്ചെത്തി: “{{.Item}}!”'

      - altText: 'സന്ധ്യക്ക് {{.Child}} കിരീടം ചേർത്തുപിടിച്ചു പാടുന്നു. {{.Companion}} ഉറങ്ങുന്നു.'
        2-3: '“സാരമില്ല കിരീടമേ, ഞാൻ പഠിപ്പിക്കാം.”'
        4-5: 'പാട്ടു കേട്ട് {{.Companion}} ഉറങ്ങി. {{.Child}} പതുക്കെ പറഞ്ഞു: “സാരമില്ല കിരീടമേ, ഞാൻ പഠിപ്പിക്കാം.”'
        6-8: 'മിന്നാമിനുങ്ങുകൾ വന്നു. {{.Companion}} കൂർക്കംവലിയായി. {{.Child}} കിരീടത്തെ തലോടി: “സാരമില്ല, ഞാൻ പഠിപ്പിക്കാം. ആദ്യം ഒന്നു മൂളിക്കേ.”'
        wordThread: 'എന്നിട്ട് അവസാനവരി: “{{.Item}}…”'

  fr:
    title: '{{.Child}} et la couronne qui chante'
    wordTitle: '{{.Child}} chante « {{.Item}} »'
    closingQuestion: 'Pose la main sur ta poitrine et fredonne. Quelle chanson se cache là-dedans ?'
    settingPhrases:
      garden: 'Dans le jardin'
      schoolyard: 'Dans la cour de l’école'
      station: 'Sur le quai'
      meadow: 'Dans le pré'
      farm: 'Devant la grange'
      playground: 'Au square'
      forest: 'Dans la forêt'
      pond: 'Près de la mare'
      beach: 'Sur la plage'
      mountain: 'À la montagne'
      market: 'Au marché'
    pages:
      - altText: '{{.Setting}}, {{.Child}} chante avec une couronne en papier devant un petit {{.Companion}} ravi.'
        2-3: 'Turlututu ! « C’est ma couronne qui chante ! » dit {{.Child}}.'
        4-5: '{{.Setting}}, {{.Child}} met sa couronne en papier. Turlututu ! « Ce n’est pas moi, c’est la couronne qui chante ! »'
        6-8: '{{.Child}} ne chante qu’avec sa couronne en papier. Turlututu ! Le petit {{.Companion}} adore. « Ce n’est pas moi, c’est elle ! »'
        person: '« Bravo, couronne ! » dit {{.Item}}.'
        word: 'Son grand succès : « {{.Item}} ».'
        place: 'L’air file vers {{.Item}}.'
        wordThread: 'Ça commence par « {{.Item}} ».'

      - altText: 'Le vent emporte la couronne. {{.Child}} court derrière, sous les yeux du petit {{.Companion}}.'
        2-3: 'Fiouuu ! La couronne s’envole. Reviens !'
        4-5: '« Encore ! » réclame le petit {{.Companion}}. Mais fiouuu ! La couronne s’envole. {{.Child}} en reste sans voix.'
        6-8: '« Encore ! » {{.Child}} prend son souffle. Le vent aussi. Fiouuu ! « Reviens, couronne ! Tu emportes toutes mes chansons ! »'
        word: 'Le vent sifflote : « {{.Item}}… »'
        place: 'Elle part vers {{.Item}} !'
        wordThread: 'Le refrain s’envole aussi : « {{.Item}} ! »'

      - altText: '{{.Child}} s’agenouille près de la couronne muette, au bord d’une flaque. Le petit {{.Companion}} écoute, déçu.'
        2-3: 'Plouf, dans une flaque ! « Chante, couronne ! » Rien.'
        4-5: 'La voilà, toute molle, dans une flaque. « Chante, couronne ! » On écoute, on écoute… Elle fait : ploc.'
        6-8: 'La voilà, trop mouillée pour être portée. « Tu vas devoir chanter toute seule », dit {{.Child}}. On attend poliment. La couronne fait… ploc.'
        wordThread: 'Adieu, le mot de la fin : « {{.Item}} ».'

      - altText: '{{.Child}} s’étonne de s’entendre fredonner. Tout près, {{.Helper}} sourit.'
        2-3: '« Qui fait mmm, mmm ? » demande {{.Helper}}. C’est {{.Child}} !'
        4-5: '« Bizarre, dit {{.Helper}}. La chanson venait de SOUS la couronne. » Mmm… Ça vibre dans la gorge {{elideWord "de" .Child}}.'
        6-8: '« Bizarre, dit {{.Helper}}. La chanson venait toujours d’un peu plus bas. » {{.Child}} a le trac, mais essaie un tout petit mmm. Ça chatouille !'
        wordThread: 'Il en sort un petit « {{.Item}} ».'

      - altText: 'Sans couronne, {{.Child}} chante les bras levés. Le petit {{.Companion}} danse.'
        2-3: 'Turlututu ! « C’est MOI qui chante ! »'
        4-5: 'Tu… turlu… TURLUTUTU ! Le petit {{.Companion}} danse. « Ce n’est pas la couronne, rit {{.Child}}. C’est MOI ! »'
        6-8: '{{.Child}} se lève, sans couronne. Une note tremble. La suivante décolle. TURLUTUTU ! « Ce n’est pas la couronne, c’est MOI ! »'
        person: '« Bravo, TOI ! » crie {{.Item}}.'
        word: 'Et tout en haut : « {{.Item}} ! »'
        place: 'On l’entend depuis {{.Item}} !'
        wordThread: 'Le refrain revient : « {{.Item}} ! »'

      - altText: 'Le soir, {{.Child}} berce la couronne. Le petit {{.Companion}} dort.'
        2-3: '« Ne t’en fais pas, couronne. Je t’apprendrai. »'
        4-5: 'Turlututu, tout bas… Le petit {{.Companion}} ronfle. « Ne t’en fais pas, couronne, chuchote {{.Child}}. Je t’apprendrai. »'
        6-8: '{{.Child}} chante jusqu’à l’heure des lucioles. Le petit {{.Companion}} ronfle. « Ne t’en fais pas, couronne, je t’apprendrai. On commence par mmm… »'
        wordThread: 'Et le mot de la fin : « {{.Item}} ».'
