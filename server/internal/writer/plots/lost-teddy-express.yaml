id: lost-teddy-express
moral: kindness
themes: [trains]
companions: [lion, elephant, dinosaur]
helperCreatures: [rabbit, monkey]
adultHelper: true
settings: [station]

scenes:
  - sky: morning
    shot: wide
    person: {pose: wave, expression: happy, mood: happy}
    figures:
      - {role: child, pose: hold, expression: laugh, heldProp: ticket}
      - {prop: bucket}
  - sky: morning
    shot: medium
    figures:
      - {role: child, pose: kneel, expression: wonder}
      - {prop: teddy}
  - sky: afternoon
    weather: wind
    shot: medium
    helper: {pose: stand, expression: worried, mood: sad}
    figures:
      - {prop: teddy}
      - {role: child, pose: cheer, expression: worried}
  - sky: afternoon
    shot: close
    figures:
      - {role: child, pose: hug, expression: sad, heldProp: teddy}
      - {prop: bucket}
  - setting: railway
    sky: sunset
    shot: wide
    seat: steam-train
    figures:
      - {role: child, pose: hold, expression: determined, heldProp: teddy}
  - sky: dusk
    shot: medium
    helper: {pose: stand, expression: smile, mood: happy}
    person: {pose: stand, expression: smile, mood: happy}
    figures:
      - {role: child, pose: offer, expression: happy}
      - {prop: teddy}
      - {role: companion, mood: happy, facing: left}

languages:
  en:
    title: '{{.Child}} and the Teddy Express'
    closingQuestion: 'Which toy would you miss most? How would you feel if someone brought it back?'
    settingPhrases:
      station: 'At the station'
    pages:
      - altText: '{{.Setting}}, {{.Child}} holds a ticket, with a beach bucket ready.'
        2-3: '{{.Child}} had a ticket. Off to the splashy sea!'
        4-5: '{{.Child}} had one bucket and one train ticket. “I’m off to the salty, splashy sea!”'
        6-8: '{{.Child}} had one ticket, good for one ride on any train. That was easy to choose. “The salty, splashy sea, please!”'
        person: '“Bring me a wave!” said {{.Item}}.'
        word: 'The ticket was stamped “{{.Item}}”.'
        place: 'The sea train went past {{.Item}}.'

      - altText: '{{.Child}} finds a teddy sitting alone on the platform.'
        2-3: 'Clickety-clack went a train. Oh! It left a teddy.'
        4-5: 'Clickety-clack, the mountain train left. “My teddy!” wailed someone inside. And there sat Teddy, all alone.'
        6-8: 'Clickety-clack, the mountain train left. “My teddyyy!” wailed someone inside. On the platform sat a small, brave bear.'
        word: 'Teddy’s ribbon said “{{.Item}}”.'
        place: 'Teddy had come all the way from {{.Item}}.'

      - altText: '{{.Child}} waves both arms after the train, beside the teddy and {{.Helper}}.'
        2-3: '“Clickety-clack! Come back!” “Too far,” said {{.Helper}}.'
        4-5: '{{.Child}} waved and waved. “Clickety-clack, come back, come back!” “It can’t hear you,” said {{.Helper}}.'
        6-8: '{{.Child}} waved and waved. “Clickety-clack, come back!” It didn’t. “We could follow it on the next train,” said {{.Helper}}. “But then, no sea.”'

      - altText: '{{.Child}} hugs the teddy beside the beach bucket.'
        2-3: 'Poor Teddy. No bedtime cuddle tonight?'
        4-5: '{{.Child}} hugged Teddy. One ear was worn thin with love. Somebody wouldn’t sleep tonight.'
        6-8: '{{.Child}} looked at the bucket, then at Teddy. One ear was worn thin, where somebody held it every night. What would they hold tonight?'

      - altText: '{{.Child}} rides a steam train through the sunset, holding the teddy.'
        2-3: 'All aboard, Teddy! “Clickety-clack, we’re bringing you back!”'
        4-5: '“The sea can wait. To the mountains, please!” said {{.Child}}. Toot, toot! “Clickety-clack, we’re bringing you back!”'
        6-8: '“The mountains, please,” said {{.Child}}. Snip went the ticket. Over the bridge, through the tunnel: “Clickety-clack, we’re bringing you back!”'

      - altText: 'At the last station, {{.Child}} returns the teddy to an overjoyed {{.Companion}}, while {{.Helper}} looks on.'
        2-3: '“MY TEDDY!” A little {{.Companion}} cried happy, splashy tears.'
        4-5: '“TEDDY!” A little {{.Companion}} cried happy tears all over {{.Child}}. Salty and splashy, just like the sea.'
        6-8: '“It’s, er, for a friend,” sniffed a shy {{.Companion}}, then wept for joy all over {{.Child}}. Salty and splashy, just like the sea.'
        person: '“Bucket, quick!” said {{.Item}}.'
        word: 'Teddy’s smile said “{{.Item}}”.'
        place: 'Home they dripped, past {{.Item}}.'

  hi:
    title: '{{.Child}} की टेडी एक्सप्रेस'
    closingQuestion: 'कौन-सा खिलौना खो जाए तो तुम्हें सबसे ज़्यादा याद आएगा? कोई उसे लौटा दे तो कैसा लगेगा?'
    settingPhrases:
      station: 'स्टेशन पर'
    pages:
      - altText: '{{.Setting}} {{.Child}} के हाथ में टिकट है। पास में बाल्टी रखी है।'
        2-3: '{{.Child}} को मिला टिकट। चलो समंदर! छप, छप!'
        4-5: 'एक बाल्टी, एक टिकट। {{.Child}} {{selectForm .Child "चली समंदर देखने" "चला समंदर देखने" "को समंदर देखना था"}}। खारा-खारा, छप-छप समंदर!'
        6-8: '{{.Child}} के पास एक टिकट था: कोई भी रेल, पर बस एक बार। इसमें सोचना क्या! “मुझे जाना है समंदर। खारा-खारा, छप-छप समंदर!”'
        person: '{{.Item}} ने कहा, “एक लहर मेरे लिए!”'
        word: 'टिकट पर छपा था “{{.Item}}”।'
        place: 'रास्ते में {{.Item}} देखने को भी मिलेगा!'

      - altText: '{{.Child}} को प्लेटफ़ॉर्म पर एक अकेला टेडी मिला है।'
        2-3: 'छुक-छुक, एक रेल गई। अरे! टेडी छूट गया!'
        4-5: 'छुक-छुक, पहाड़ वाली रेल चल दी। अंदर कोई रोया, “मेरा टेडी!” टेडी तो यहीं छूट गया!'
        6-8: 'छुक-छुक, पहाड़ वाली रेल चल दी। आख़िरी डिब्बे से कोई चिल्लाया, “मेरा टेडी!” प्लेटफ़ॉर्म पर एक छोटा-सा टेडी अकेला बैठा था।'
        word: 'उसके फ़ीते पर लिखा था “{{.Item}}”।'
        place: 'उसे भी तो {{.Item}} देखने जाना था।'

      - altText: 'टेडी के पास {{.Child}} ने दोनों हाथ उठा रखे हैं। {{.Helper}} को भी चिंता है।'
        2-3: '“छुक-छुक, रुक-रुक!” {{.Helper}} ने कहा, “वह तो गई।”'
        4-5: '{{.Child}} ने हाथ हिलाए, “छुक-छुक गाड़ी, रुक-रुक-रुक!” {{.Helper}} ने कहा, “वह तो दूर निकल गई।”'
        6-8: '{{.Child}} ने हाथ हिलाए, “छुक-छुक गाड़ी, रुक-रुक-रुक!” वह न रुकी। {{.Helper}} ने कहा, “अगली रेल से पीछे चलें? पर उधर समंदर नहीं है।”'

      - altText: 'बाल्टी के पास {{.Child}} ने टेडी को गले लगा रखा है।'
        2-3: 'बेचारा टेडी! रात को किसके पास सोएगा?'
        4-5: '{{.Child}} ने टेडी को गले लगाया। दुलार से उसका एक कान घिस गया था। आज कोई सो नहीं पाएगा।'
        6-8: '{{.Child}} ने बाल्टी को देखा, फिर टेडी को। उसका एक कान घिसा हुआ था। कोई रोज़ इसे पकड़कर सोता होगा। आज रात वह क्या पकड़ेगा?'

      - altText: 'ढलती धूप में {{.Child}} की रेल दौड़ रही है।'
        2-3: 'चलो टेडी, तुम्हें घर पहुँचाएँ! छुक-छुक गाड़ी, अब मत रुक!'
        4-5: '{{.Child}} {{selectForm .Child "पहाड़ वाली रेल में चढ़ गई" "पहाड़ वाली रेल में चढ़ गया" "ने पहाड़ वाली रेल पकड़ी"}}। कूऽऽ! “छुक-छुक गाड़ी, अब मत रुक!”'
        6-8: '{{.Child}} ने टिकट बढ़ाया, “पहाड़ जाना है।” कूऽऽ! पुल के ऊपर, सुरंग के अंदर। “छुक-छुक गाड़ी, अब मत रुक! टेडी का दिल धुक-धुक-धुक!”'

      - altText: 'आख़िरी स्टेशन पर {{.Child}} और {{.Helper}} ने टेडी लौटाया है। {{.Companion}} बहुत खुश है।'
        2-3: '“मेरा टेडी!” नन्हा {{.Companion}} खुशी से रो पड़ा। छप-छप, समंदर जैसा!'
        4-5: '“मेरा टेडी!” {{.Companion}} खुशी से इतना रोया कि {{.Child}} को समंदर वहीं मिल गया। खारा-खारा, छप-छप!'
        6-8: 'आख़िरी स्टेशन पर {{.Companion}} बोला, “यह… मेरे दोस्त का है।” फिर खुशी से इतना रोया कि {{.Child}} को समंदर वहीं मिल गया। खारा-खारा, छप-छप!'
        person: '{{.Item}} ने कहा, “बाल्टी लाओ!”'
        word: 'टेडी ने मानो कहा, “{{.Item}}!”'
        place: 'फिर सब {{.Item}} देखने चले।'

  ml:
    title: '{{.Child}} കയറിയ ടെഡി എക്സ്പ്രസ്'
    closingQuestion: 'ഏതു കളിപ്പാട്ടം കാണാതായാലാണ് ഏറ്റവും സങ്കടം? ആരെങ്കിലും അതു തിരിച്ചുതന്നാലോ?'
    settingPhrases:
      station: 'സ്റ്റേഷനിൽ'
    pages:
      - altText: '{{.Setting}} ടിക്കറ്റുമായി {{.Child}} നിൽക്കുന്നു. അടുത്ത് ഒരു ബക്കറ്റ്.'
        2-3: '{{.Child}} ടിക്കറ്റെടുത്തു. കടൽ കാണാൻ പോകാം!'
        4-5: 'ഒരു ബക്കറ്റ്, ഒരു ടിക്കറ്റ്. {{.Child}} കടൽ കാണാൻ പോകുകയാണ്. ഉപ്പുള്ള, തിരയുള്ള കടൽ!'
        6-8: 'ഏതു തീവണ്ടിയിലും കയറാവുന്ന ടിക്കറ്റ്. പക്ഷേ ഒറ്റത്തവണ! {{.Child}} സംശയിച്ചില്ല: “കടലിലേക്ക്! ഉപ്പുള്ള, തിരയുള്ള കടലിലേക്ക്!”'
        person: '“ഒരു തിര എനിക്കും!” {{.Item}} പറഞ്ഞു.'
        word: 'ടിക്കറ്റിലെ മുദ്ര: “{{.Item}}”.'
        place: 'പോകുന്ന വഴി {{.Item}} കാണാം.'

      - altText: 'പ്ലാറ്റ്ഫോമിൽ ഒറ്റയ്ക്കിരിക്കുന്ന ടെഡിയെ {{.Child}} കാണുന്നു.'
        2-3: 'ഛുക് ഛുക്, ഒരു വണ്ടി പോയി. അയ്യോ, ടെഡി കയറിയില്ല!'
        4-5: 'ഛുക് ഛുക്, മലയിലേക്കുള്ള വണ്ടി പോയി. അകത്താരോ കരഞ്ഞു: “എന്റെ ടെഡീ!” ടെഡി ഇവിടെ ഒറ്റയ്ക്ക്!'
        6-8: 'ഛുക് ഛുക്, മലയിലേക്കുള്ള വണ്ടി നീങ്ങി. അകത്താരോ കരഞ്ഞു: “എന്റെ ടെഡീ!” പ്ലാറ്റ്ഫോമിൽ അതാ ഒരു കുഞ്ഞു ടെഡി, ഒറ്റയ്ക്ക്.'
        word: 'റിബണിലെ പേര്: “{{.Item}}”.'
        place: '{{.Item}} കണ്ടു മടങ്ങുകയായിരുന്നു.'

      - altText: 'ടെഡിക്കരികിൽ {{.Child}} കൈ വീശുന്നു. {{.Helper}} അടുത്തു നിൽക്കുന്നു.'
        2-3: '“വണ്ടീ, വണ്ടീ, നിൽക്കണേ!” {{.Helper}} പറഞ്ഞു: “അതു പോയി.”'
        4-5: '{{.Child}} കൈ വീശി: “ഛുക് ഛുക് വണ്ടീ, നിൽക്കണേ!” {{.Helper}} പറഞ്ഞു: “അതു ദൂരെയെത്തി.”'
        6-8: '{{.Child}} കൈ വീശി: “ഛുക് ഛുക് വണ്ടീ, നിൽക്കണേ!” നിന്നില്ല. {{.Helper}} പറഞ്ഞു: “നമുക്ക് അടുത്ത വണ്ടിയിൽ പോകാം. പക്ഷേ അവിടെ കടലില്ല.”'

      - altText: 'ബക്കറ്റിനരികിൽ {{.Child}} ടെഡിയെ കെട്ടിപ്പിടിക്കുന്നു.'
        2-3: 'പാവം ടെഡി! രാത്രി ആരുടെ കൂടെ ഉറങ്ങും?'
        4-5: '{{.Child}} ടെഡിയെ കെട്ടിപ്പിടിച്ചു. ഓമനിച്ച് ഒരു ചെവി തേഞ്ഞിട്ടുണ്ട്. ഇന്ന് ഒരാൾക്ക് ഉറക്കം വരില്ല.'
        6-8: '{{.Child}} ബക്കറ്റിലേക്കു നോക്കി, പിന്നെ ടെഡിയെയും. ഒരു ചെവി തേഞ്ഞിട്ടുണ്ട്. ആരോ എന്നും അതിൽ പിടിച്ചാണ് ഉറങ്ങുന്നത്. ഇന്നെന്തു ചെയ്യും?'

      - altText: 'അന്തിവെയിലിൽ {{.Child}} തീവണ്ടിയിൽ പോകുന്നു.'
        2-3: 'വാ ടെഡീ, വീട്ടിലാക്കാം! വണ്ടീ, വണ്ടീ, പായണേ!'
        4-5: '{{.Child}} മലയിലേക്കുള്ള വണ്ടിയിൽ കയറി. കൂ, കൂ! “ഛുക് ഛുക് വണ്ടീ, പായണേ!”'
        6-8: '{{.Child}} ടിക്കറ്റു നീട്ടി: “മലയിലേക്ക്!” കൂ, കൂ! പാലം കടന്ന്, തുരങ്കം കടന്ന്… “ഛുക് ഛുക് വണ്ടീ, പായണേ! ഇരുട്ടും മുമ്പേ എത്തണേ!”'

      - altText: 'അവസാനത്തെ സ്റ്റേഷനിൽ {{.Child}} ടെഡിയെ കൊടുക്കുന്നു. {{.Companion}} സന്തോഷിക്കുന്നു. {{.Helper}} കൂടെയുണ്ട്.'
        2-3: '“എന്റെ ടെഡീ!” ഒരു {{.Companion}} സന്തോഷംകൊണ്ടു കരഞ്ഞു. കടലോളം കണ്ണീർ!'
        4-5: '“എന്റെ ടെഡീ!” {{.Companion}} സന്തോഷംകൊണ്ടു കരഞ്ഞു. {{.Child}} നനഞ്ഞുപോയി. ഉപ്പുണ്ട്, തിരയുണ്ട്. കടൽ തന്നെ!'
        6-8: '“ഇത്… കൂട്ടുകാരന്റെയാ,” {{.Companion}} പറഞ്ഞു. പിന്നെ സന്തോഷക്കരച്ചിൽ! {{.Child}} നനഞ്ഞു. ഉപ്പുണ്ട്, തിരയുണ്ട്. കടൽ തന്നെ!'
        person: '“ബക്കറ്റെടുക്ക്!” {{.Item}} ചിരിച്ചു.'
        word: 'ടെഡി പറഞ്ഞതുപോലെ തോന്നി: “{{.Item}}!”'
        place: 'മടങ്ങുംവഴി {{.Item}} കണ്ടു.'

  fr:
    title: '{{.Child}} et le Doudou-Express'
    closingQuestion: 'Quel jouet te manquerait le plus ? Que dirais-tu à la personne qui te le rapporterait ?'
    settingPhrases:
      station: 'À la gare'
    pages:
      - altText: '{{.Setting}}, {{.Child}} tient un billet. Son seau de plage est prêt.'
        2-3: '{{.Child}} a un billet. En route pour la mer !'
        4-5: 'Un seau, un billet de train : {{.Child}} part voir la mer. La mer salée, la mer qui mouille !'
        6-8: '{{.Child}} a un billet pour un seul voyage, dans le train de son choix. Facile ! « La mer ! La mer salée qui mouille ! »'
        person: '« Rapporte une vague ! » dit {{.Item}}.'
        word: 'Sur le billet, on lit « {{.Item}} ».'
        place: 'Le train passe même par {{.Item}} !'

      - altText: '{{.Child}} découvre un nounours tout seul sur le quai.'
        2-3: 'Tchou, tchou ! Un train part. Oh, un doudou oublié !'
        4-5: 'Tchou, tchou ! Le train des montagnes s’en va. « Mon doudou ! » pleure quelqu’un. Le doudou est resté sur le quai.'
        6-8: 'Le train des montagnes s’en va. « Mon doudouuu ! » crie quelqu’un à bord. Sur le quai attend un petit ours très digne.'
        word: 'Sur son ruban : « {{.Item}} ».'
        place: 'Il voyageait depuis {{.Item}}.'

      - altText: 'Près du nounours, {{.Child}} agite les bras. À côté, {{.Helper}} s’inquiète.'
        2-3: '« Tchou, tchou, attends-nous ! » « Trop tard », dit {{.Helper}}.'
        4-5: '{{.Child}} agite les bras. « Tchou, tchou, attends-nous ! » « Il est trop loin », dit {{.Helper}}.'
        6-8: '{{.Child}} agite les bras. « Tchou, tchou, attends-nous ! » Trop tard. « On peut le suivre avec le prochain train, dit {{.Helper}}. Mais adieu, la mer. »'

      - altText: '{{.Child}} serre le nounours, près du seau de plage.'
        2-3: 'Pauvre doudou. Qui va le câliner ce soir ?'
        4-5: '{{.Child}} serre le doudou. Il a une oreille usée par les câlins. Ce soir, quelqu’un ne dormira pas.'
        6-8: '{{.Child}} regarde son seau, puis le doudou. Il a une oreille tout usée : quelqu’un la tient chaque nuit pour s’endormir. Et ce soir, alors ?'

      - altText: 'Au soleil couchant, {{.Child}} roule dans un train à vapeur.'
        2-3: 'En voiture, doudou ! Tchou, tchou, on te ramène !'
        4-5: '« Pour les montagnes, s’il vous plaît ! » dit {{.Child}}. En voiture ! « Tchou, tchou, voilà ton doudou ! »'
        6-8: '« Les montagnes, s’il vous plaît », dit {{.Child}}. Clic, fait le billet. Sur le pont, dans le tunnel : « Tchou, tchou, tiens bon, voilà ton doudou ! »'

      - altText: 'Au terminus, {{.Child}} rend le nounours à un petit {{.Companion}} fou de joie. À côté, {{.Helper}} sourit.'
        2-3: '« MON DOUDOU ! » Un petit {{.Companion}} pleure de joie. Une vraie mer !'
        4-5: '« DOUDOU ! » Un petit {{.Companion}} pleure de joie dans le cou {{elideWord "de" .Child}}. C’est salé, ça mouille : comme la mer.'
        6-8: '« C’est, euh… pour un ami », dit un jeune {{.Companion}}, qui arrose {{.Child}} de larmes. C’est salé, ça mouille : comme la mer.'
        person: '« Vite, le seau ! » rit {{.Item}}.'
        word: 'Le doudou dit « {{.Item}} ».'
        place: 'On rentre par {{.Item}}.'
