id: goodbye-balloon
moral: feelings
themes: [school, trains, familiar_words]
companions: [engine, rabbit, monkey, puppy]
helperCreatures: [bear, elephant]
settings: [schoolyard, station]

scenes:
  - sky: morning
    shot: medium
    person: {pose: wave, expression: smile, mood: happy}
    figures:
      - {role: companion, mood: happy}
      - {role: child, pose: point, expression: laugh, heldProp: balloon}
  - sky: morning
    weather: wind
    shot: wide
    figures:
      - {role: companion, mood: surprised}
      - {role: child, pose: reach-up, expression: worried}
      - {prop: balloon}
  - setting: meadow
    sky: afternoon
    shot: wide
    person: {pose: stand, expression: worried, mood: sad}
    figures:
      - {role: child, pose: cheer, expression: worried}
      - {prop: balloon-distant}
      - {role: companion, mood: sad, facing: left}
  - setting: meadow
    sky: overcast
    shot: close
    helper: {pose: embrace, expression: content, mood: calm}
    figures:
      - {role: child, pose: embrace, expression: sad}
  - setting: meadow
    sky: sunset
    shot: wide
    figures:
      - {role: child, pose: wave, expression: smile}
      - {prop: balloon-distant}
      - {role: companion, mood: calm, facing: left}
  - sky: dusk
    shot: medium
    figures:
      - {role: child, pose: sit, expression: content}
      - {role: companion, mood: calm, facing: left}

languages:
  en:
    title: '{{.Child}} and Bob the Balloon'
    wordTitle: 'The Balloon Who Loved “{{.Item}}”'
    closingQuestion: 'Is there something that you miss? What would you like to tell it?'
    settingPhrases:
      schoolyard: 'In the schoolyard'
      station: 'At the station'
    pages:
      - altText: '{{.Setting}}, {{.Child}} holds a red balloon. A little {{.Companion}} bounces alongside.'
        2-3: '{{.Child}} had a red balloon called Bob. Bibbity-bob, bibbity-bob!'
        4-5: '{{.Child}} had a red balloon called Bob. They went everywhere together. Bibbity-bob, bibbity-bob!'
        6-8: '{{.Child}}’s red balloon was called Bob. Bob was a very good listener, and nodded at everything. Bibbity-bob!'
        person: 'Bob even nodded at {{.Item}}.'
        word: 'Bob’s favourite word was “{{.Item}}”.'
        wordThread: 'Bob’s favourite word was “{{.Item}}”.'

      - altText: 'The wind carries the balloon off. {{.Child}} reaches for it, with the little {{.Companion}} close behind.'
        2-3: 'Whoosh! The wind took Bob away. Bibbity… bob…'
        4-5: 'Then the wind gave a tug. Fwip! The string slipped, and up went Bob. Bibbity… bob…'
        6-8: '{{.Child}} let go for one second, to wave to the little {{.Companion}}. Fwip! One second was all the wind needed. Bibbity… bob…'
        place: 'Was Bob off to see {{.Item}}?'
        wordThread: 'Quick, a magic word: “{{.Item}}!” No luck.'

      - altText: '{{.Child}} stretches as high as possible. The balloon is far out of reach.'
        2-3: 'Jump, jump! “Come back!” Too high.'
        4-5: '{{.Child}} and the little {{.Companion}} stretched and jumped. “Come down this minute!” But Bob only got smaller.'
        6-8: '{{.Child}} stretched, jumped, and even counted to three in a teacher’s voice. Bob shrank to an apple, then a cherry.'
        person: 'It was too high for {{.Item}}, too.'
        word: 'Not even a song helped: “{{.Item}}…”'
        wordThread: 'Not even a song helped: “{{.Item}}…”'

      - altText: '{{.Child}}, in tears, snuggles close to {{.Helper}}.'
        2-3: '{{.Child}} cried. “You miss your balloon,” said {{.Helper}}.'
        4-5: '“Will Bob come back?” “No,” said {{.Helper}} softly. So {{.Child}} cried, as long as it took.'
        6-8: '“Will Bob come back?” “No,” said {{.Helper}} softly. {{.Child}} cried for as long as it took. “I didn’t even say goodbye.”'
        wordThread: '“Who will tell Bob ‘{{.Item}}’ now?”'

      - altText: 'At sunset, {{.Child}} waves to the faraway balloon.'
        2-3: '{{.Child}} waved. “Bye-bye, Bob! I love you!”'
        4-5: '{{.Child}} took a great big breath. “GOODBYE, BOB! Mind the pointy stars!” Far away, Bob nodded.'
        6-8: 'One red dot was left. “GOODBYE, BOB!” called {{.Child}}. “You were the best! Mind the pointy stars!” The dot nodded.'
        word: 'One last word flew up: “{{.Item}}!”'
        place: 'Bob bobbed on, over {{.Item}}.'
        wordThread: 'One last word flew up: “{{.Item}}!”'

      - altText: 'At dusk, {{.Child}} sits with the little {{.Companion}}, remembering.'
        2-3: '{{.Child}} sang Bob’s song, and smiled. Bibbity-bob, bibbity-bob.'
        4-5: '“I still miss Bob,” said {{.Child}}. The little {{.Companion}} just nodded. Bibbity-bob. And {{.Child}} smiled.'
        6-8: '“I still miss Bob,” said {{.Child}}. The little {{.Companion}} listened, and nodded. Bibbity-bob. Inside, something lifted.'
        place: 'Maybe Bob had found {{.Item}}.'
        wordThread: 'High up, Bob hummed “{{.Item}}”.'

  hi:
    title: '{{.Child}} और गोलू गुब्बारा'
    wordTitle: 'गुब्बारे, सुनो: “{{.Item}}”'
    closingQuestion: 'तुम्हें किस चीज़ की याद आती है? उससे क्या कहने का मन करता है?'
    settingPhrases:
      schoolyard: 'स्कूल के आँगन में'
      station: 'स्टेशन पर'
    pages:
      - altText: '{{.Setting}} {{.Child}} के हाथ में लाल गुब्बारा है। नन्हा {{.Companion}} साथ है।'
        2-3: '{{.Child}} के पास था लाल गुब्बारा, गोलू। डोले रे, डोले!'
        4-5: '{{.Child}} के लाल गुब्बारे का नाम था गोलू। जहाँ जाओ, साथ चले। डोले रे, गोलू डोले!'
        6-8: '{{.Child}} के लाल गुब्बारे का नाम था गोलू। वह हर बात ध्यान से सुनता और सिर हिलाता। डोले रे, गोलू डोले!'
        person: 'उसने {{.Item}} को भी नमस्ते की।'
        word: 'उसका मनपसंद शब्द था “{{.Item}}”।'
        wordThread: 'उसका मनपसंद शब्द था “{{.Item}}”।'

      - altText: 'हवा गुब्बारे को ले जा रही है। {{.Child}} ने उसकी ओर हाथ बढ़ाया है। नन्हा {{.Companion}} हैरान है।'
        2-3: 'सर्र! गुब्बारा उड़ गया। डोले… रे… डोले…'
        4-5: 'तभी हवा ने झटका दिया। सर्र! डोर छूटी और गोलू ऊपर चला। डोले… रे… डोले…'
        6-8: 'नन्हे {{.Companion.Oblique}} को बुलाने के लिए {{.Child}} ने पल भर मुट्ठी खोली। सर्र! हवा को एक ही पल तो चाहिए था।'
        place: 'क्या वह {{.Item}} देखने चला?'
        wordThread: 'जादू का मंतर: “{{.Item}}!” वह भी न चला।'

      - altText: '{{.Child}} ने पूरा हाथ ऊपर उठाया है। गुब्बारा बहुत दूर है।'
        2-3: '{{.Child}} ने उछलकर पुकारा, “लौट आओ!” पर गोलू बहुत ऊपर था।'
        4-5: '{{.Child}} ने ऊँची छलाँग लगाई। नन्हा {{.Companion}} भी उछला। “अभी नीचे आओ!” पर गोलू छोटा होता गया।'
        6-8: '{{.Child}} ने छलाँग लगाई, पुकारा, टीचर की तरह तीन तक गिना भी। गोलू पहले सेब जितना दिखा, फिर बेर जितना।'
        person: '{{.Item}} ने भी कोशिश करके देखी।'
        word: '“{{.Item}}” गाने पर भी वह न लौटा।'
        wordThread: '“{{.Item}}” गाने पर भी वह न लौटा।'

      - altText: '{{.Child}} की आँखों में आँसू हैं। {{.Helper}} ने दुलारा है।'
        2-3: '{{.Child}} को रोना आया। {{.Helper}} ने पूछा, “गोलू की याद आ रही है?”'
        4-5: '“गोलू लौटेगा?” {{.Helper}} ने धीरे से जवाब दिया, “नहीं।” {{.Child}} {{selectForm .Child "जी भरकर रोई" "जी भरकर रोया" "को ख़ूब रोना आया"}}।'
        6-8: '“गोलू लौटेगा?” {{.Helper}} ने धीरे से जवाब दिया, “नहीं।” {{.Child}} {{selectForm .Child "जी भरकर रोई" "जी भरकर रोया" "को ख़ूब रोना आया"}}। “मैंने टाटा भी नहीं कहा।”'
        wordThread: '“अब उससे ‘{{.Item}}’ कौन कहेगा?”'

      - altText: 'सूरज ढल रहा है। {{.Child}} ने दूर जाते गुब्बारे की ओर हाथ हिलाया है।'
        2-3: '{{.Child}} ने हाथ हिलाया, “टाटा, प्यारे गुब्बारे!”'
        4-5: '{{.Child}} ने ज़ोर से पुकारा, “टाटा, गोलू! नुकीले तारों से बचकर जाना!” दूर गोलू ने सिर हिलाया।'
        6-8: 'बस एक लाल बिंदी बची थी। {{.Child}} ने पुकारा, “टाटा, मेरे गोलू! नुकीले तारों से बचकर जाना!” बिंदी ने सिर हिलाया।'
        word: 'पीछे-पीछे एक शब्द उड़ा, “{{.Item}}!”'
        place: '“ऊपर से {{.Item}} ज़रूर देखना!”'
        wordThread: 'पीछे-पीछे मंतर भी उड़ा, “{{.Item}}!”'

      - altText: 'साँझ है। {{.Child}} और नन्हा {{.Companion}} साथ बैठे हैं।'
        2-3: '{{.Child}} ने मुस्कुराकर गोलू का गाना गाया, “डोले रे, डोले।”'
        4-5: '{{.Child}} ने कहा, “उसकी याद आती है।” नन्हे {{.Companion.Oblique}} ने सिर हिलाया, बिलकुल गोलू की तरह। डोले रे, डोले!'
        6-8: '{{.Child}} ने कहा, “याद तो अब भी आती है।” नन्हे {{.Companion.Oblique}} ने गोलू की तरह सिर हिलाया। मन गुब्बारे-सा हल्का होने लगा।'
        place: 'शायद गोलू {{.Item}} देख रहा हो।'
        wordThread: 'दूर कहीं गोलू गुनगुनाया, “{{.Item}}।”'

  ml:
    title: '{{.Child}} യാത്രയാക്കിയ ബലൂൺ'
    wordTitle: 'ബലൂണേ, “{{.Item}}”!'
    closingQuestion: 'കാണാതായ എന്തിനെയെങ്കിലും ഓർക്കാറുണ്ടോ? അതിനോട് എന്തു പറയാനാണ് തോന്നുന്നത്?'
    settingPhrases:
      schoolyard: 'സ്കൂൾമുറ്റത്ത്'
      station: 'സ്റ്റേഷനിൽ'
    pages:
      - altText: '{{.Setting}} {{.Child}} ചുവന്ന ബലൂണുമായി നിൽക്കുന്നു. {{.Companion}} കൂടെയുണ്ട്.'
        2-3: '{{.Child}} ബലൂണുമായി നടന്നു. തത്തിത്തത്തി, തകതത്തി!'
        4-5: '{{.Child}} ചുവന്ന ബലൂണിനു പേരിട്ടു: കുട്ടപ്പൻ! എവിടെപ്പോയാലും കൂടെ വരും. തത്തിത്തത്തി, തകതത്തി!'
        6-8: 'ചുവന്ന ബലൂണിന്റെ പേര് കുട്ടപ്പൻ. {{.Child}} എന്തു പറഞ്ഞാലും കേട്ടു തലയാട്ടും. തത്തിത്തത്തി, തകതത്തി!'
        person: '{{.Item}} വന്നപ്പോഴും ബലൂൺ തലയാട്ടി.'
        word: 'ബലൂണിനിഷ്ടമുള്ള വാക്ക്: “{{.Item}}”.'
        wordThread: 'ബലൂണിനിഷ്ടമുള്ള വാക്ക്: “{{.Item}}”.'

      - altText: 'കാറ്റിൽ ബലൂൺ പറന്നുപോകുന്നു. {{.Child}} കൈനീട്ടുന്നു. {{.Companion}} ഞെട്ടിനിൽക്കുന്നു.'
        2-3: 'ശൂം! ബലൂൺ പറന്നുപോയി. തത്തി… തത്തി…'
        4-5: 'പെട്ടെന്നൊരു കാറ്റ്. ശൂം! നൂലു വിട്ടുപോയി. കുട്ടപ്പൻ മാനത്തേക്ക്! തത്തി… തത്തി…'
        6-8: '{{.Companion}} വിളിച്ചപ്പോൾ {{.Child}} ഒരു നിമിഷം കൈ തുറന്നു. ശൂം! കാറ്റിന് അത്രയേ വേണ്ടിയിരുന്നുള്ളൂ.'
        place: 'ബലൂൺ {{.Item}} കാണാൻ പോകുകയാണോ?'
        wordThread: '“{{.Item}}!” മന്ത്രവും ഫലിച്ചില്ല.'

      - altText: '{{.Child}} കൈയെത്തിച്ചു നോക്കുന്നു. ബലൂൺ വളരെ ഉയരത്തിലാണ്.'
        2-3: '{{.Child}} ചാടി വിളിച്ചു: “തിരിച്ചു വാ!” ബലൂൺ എത്ര ഉയരത്തിലാ!'
        4-5: '{{.Child}} കൈനീട്ടി ചാടി. {{.Companion}} കൂടെ ചാടി. “വേഗം താഴെ വാ!” പക്ഷേ കുട്ടപ്പൻ ചെറുതായിച്ചെറുതായി വന്നു.'
        6-8: '{{.Child}} ചാടി, വിളിച്ചു, ടീച്ചറെപ്പോലെ മൂന്നുവരെ എണ്ണി. കുട്ടപ്പൻ ആപ്പിളോളമായി, പിന്നെ ചാമ്പയ്ക്കയോളമായി.'
        person: '{{.Item}} ശ്രമിച്ചിട്ടും കിട്ടിയില്ല.'
        word: '“{{.Item}}” എന്നു പാടിയിട്ടും വന്നില്ല.'
        wordThread: '“{{.Item}}” എന്നു പാടിയിട്ടും വന്നില്ല.'

      - altText: '{{.Child}} കരയുന്നു. {{.Helper}} ചേർന്നുനിന്ന് ആശ്വസിപ്പിക്കുന്നു.'
        2-3: '{{.Child}} കരഞ്ഞു. {{.Helper}} ചോദിച്ചു: “സങ്കടമായി, അല്ലേ?”'
        4-5: '“കുട്ടപ്പൻ തിരിച്ചുവരുമോ?” {{.Helper}} മെല്ലെ പറഞ്ഞു: “ഇല്ല.” {{.Child}} മതിയാവോളം കരഞ്ഞു.'
        6-8: '“ഇനി വരുമോ?” {{.Helper}} മെല്ലെ പറഞ്ഞു: “ഇല്ല.” {{.Child}} മതിയാവോളം കരഞ്ഞു. “ഞാൻ റ്റാറ്റാ പോലും പറഞ്ഞില്ല.”'
        wordThread: '“ഇനി ആരോടാ ‘{{.Item}}’ എന്നു പറയുക?”'

      - altText: 'സന്ധ്യയ്ക്ക് അകലെയുള്ള ബലൂണിനെ നോക്കി {{.Child}} കൈവീശുന്നു.'
        2-3: '{{.Child}} കൈവീശി: “റ്റാറ്റാ, എന്റെ ബലൂണേ!”'
        4-5: '{{.Child}} ഉറക്കെ വിളിച്ചു: “റ്റാറ്റാ, കുട്ടപ്പാ! നക്ഷത്രത്തിന്റെ മുനയിൽ തട്ടല്ലേ!” ബലൂൺ തലയാട്ടി.'
        6-8: 'മാനത്തൊരു മഞ്ചാടിക്കുരു മാത്രം. {{.Child}} വിളിച്ചു: “റ്റാറ്റാ, കുട്ടപ്പാ! നക്ഷത്രമുനയിൽ തട്ടല്ലേ!” ബലൂൺ തലയാട്ടി.'
        word: 'പിന്നാലെ ഒരു വാക്കും പറന്നു: “{{.Item}}!”'
        place: '“പോകുംവഴി {{.Item}} കാണണേ!”'
        wordThread: 'പിന്നാലെ മന്ത്രവും പറന്നു: “{{.Item}}!”'

      - altText: 'സന്ധ്യയ്ക്ക് {{.Child}} ഓർമകളുമായി ഇരിക്കുന്നു. {{.Companion}} അടുത്തുണ്ട്.'
        2-3: '{{.Child}} ചിരിച്ചുകൊണ്ട് ബലൂണിന്റെ പാട്ടു മൂളി: “തത്തിത്തത്തി!”'
        4-5: '{{.Child}} പറഞ്ഞു: “കാണാൻ കൊതിയാ.” {{.Companion}} കുട്ടപ്പനെപ്പോലെ തലയാട്ടി. തത്തിത്തത്തി, തകതത്തി!'
        6-8: '{{.Child}} പറഞ്ഞു: “ഇപ്പോഴും സങ്കടമുണ്ട്.” {{.Companion}} കുട്ടപ്പനെപ്പോലെ തലയാട്ടി. മനസ്സ് ബലൂൺപോലെ മെല്ലെ പൊങ്ങി.'
        place: 'ബലൂണിപ്പോൾ {{.Item}} കാണുകയാവും.'
        wordThread: 'മാനത്ത് ബലൂണും മൂളി: “{{.Item}}.”'

  fr:
    title: '{{.Child}} et Gaston le ballon'
    wordTitle: 'Le ballon qui aimait « {{.Item}} »'
    closingQuestion: 'Y a-t-il quelque chose qui te manque ? Qu’aimerais-tu lui dire ?'
    settingPhrases:
      schoolyard: 'Dans la cour de l’école'
      station: 'À la gare'
    pages:
      - altText: '{{.Setting}}, {{.Child}} tient un ballon rouge. Un petit {{.Companion}} l’accompagne.'
        2-3: '{{.Child}} a un ballon rouge, Gaston. Dodeli, dodelon !'
        4-5: '{{.Child}} a un ballon rouge qui s’appelle Gaston. Ils vont partout ensemble. Dodeli, dodelon !'
        6-8: 'Le ballon {{elideWord "de" .Child}} s’appelle Gaston. Il est rouge, il sait écouter et fait toujours oui de la tête. Dodeli, dodelon !'
        person: 'Il salue même {{.Item}}.'
        word: 'Son mot préféré : « {{.Item}} ».'
        wordThread: 'Son mot préféré : « {{.Item}} ».'

      - altText: 'Le vent emporte le ballon. {{.Child}} tend la main, près du petit {{.Companion}}.'
        2-3: 'Zou ! Le ballon s’envole. Dodeli… dodelon…'
        4-5: 'Mais voilà un coup de vent. Zou ! La ficelle glisse et Gaston s’envole. Dodeli… dodelon…'
        6-8: '{{.Child}} ouvre la main une seconde, pour saluer le petit {{.Companion}}. Zou ! Le vent n’attendait que ça. Dodeli… dodelon…'
        place: 'Part-il visiter {{.Item}} ?'
        wordThread: 'Un mot magique ? « {{.Item}} ! » Raté.'

      - altText: '{{.Child}} tend les bras le plus haut possible. Le ballon est bien trop loin.'
        2-3: 'Hop, hop ! {{.Child}} saute. « Reviens ! » Trop haut.'
        4-5: '{{.Child}} s’étire et saute. Le petit {{.Companion}} aussi. « Descends tout de suite ! » Mais Gaston rapetisse.'
        6-8: '{{.Child}} saute et compte jusqu’à trois, comme la maîtresse. Gaston n’est plus qu’une pomme, puis une cerise.'
        person: 'Trop haut, même pour {{.Item}}.'
        word: 'Et en chantant « {{.Item}} » ? Non.'
        wordThread: 'Et en chantant « {{.Item}} » ? Non.'

      - altText: '{{.Child}}, en larmes, se blottit contre {{.Helper}}.'
        2-3: '{{.Child}} pleure. « Ton ballon te manque », dit {{.Helper}}.'
        4-5: '« Il va revenir ? » « Non », dit doucement {{.Helper}}. Alors {{.Child}} pleure, aussi longtemps qu’il le faut.'
        6-8: '« Il va revenir ? » « Non », murmure {{.Helper}}. {{.Child}} pleure tout son chagrin. « Je ne lui ai même pas dit au revoir. »'
        wordThread: '« Qui va lui dire “{{.Item}}” ? »'

      - altText: 'Au coucher du soleil, {{.Child}} salue le ballon qui s’éloigne.'
        2-3: '{{.Child}} agite la main. « Au revoir, mon ballon ! »'
        4-5: '{{.Child}} crie très fort : « AU REVOIR, GASTON ! Attention aux étoiles, ça pique ! » Gaston fait oui.'
        6-8: 'Il reste un point rouge. « AU REVOIR, GASTON ! crie {{.Child}}. Attention aux étoiles, ça pique ! » Le point fait oui.'
        word: 'Un dernier mot s’envole : « {{.Item}} ! »'
        place: 'Puis il file vers {{.Item}}.'
        wordThread: 'Le mot magique le suit : « {{.Item}} ! »'

      - altText: 'Le soir, {{.Child}} se souvient, près du petit {{.Companion}}.'
        2-3: '{{.Child}} pense à Gaston et sourit. Dodeli, dodelon…'
        4-5: '« Il me manque », dit {{.Child}}. Le petit {{.Companion}} fait oui de la tête, comme Gaston. Dodeli, dodelon !'
        6-8: '« Il me manque encore », dit {{.Child}}. Le petit {{.Companion}} fait oui de la tête. Dodeli, dodelon. Et le cœur devient plus léger.'
        place: 'Au loin, Gaston survole {{.Item}}.'
        wordThread: 'Là-haut, le ballon fredonne « {{.Item}} ».'
