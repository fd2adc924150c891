id: frog-in-a-bucket
moral: nature
themes: [animals]
companions: [duckling]
helperCreatures: [rabbit, puppy]
settings: [pond]

scenes:
  - sky: morning
    shot: wide
    helper: {pose: stand, expression: smile, mood: calm}
    person: {pose: sit, expression: happy, mood: happy}
    figures:
      - {role: child, pose: kneel, expression: wonder}
      - {prop: frog}
      - {role: companion, mood: happy, facing: left}
  - setting: garden
    sky: afternoon
    shot: medium
    figures:
      - {role: child, pose: point, expression: happy}
      - {prop: frog-in-bucket}
  - setting: living-room
    sky: afternoon
    shot: medium
    helper: {pose: sit, expression: thoughtful, mood: calm}
    figures:
      - {role: child, pose: offer, expression: worried, heldProp: cookie}
      - {prop: frog-in-bucket}
  - setting: garden
    sky: dusk
    shot: close
    figures:
      - {role: child, pose: sit-slumped, expression: thoughtful}
      - {prop: frog-in-bucket}
  - sky: dusk
    weather: fireflies
    shot: wide
    helper: {pose: stand, expression: smile, mood: calm}
    person: {pose: stand, expression: happy, mood: happy}
    figures:
      - {prop: bucket}
      - {role: child, pose: kneel, expression: laugh}
      - {prop: frog}
      - {role: companion, mood: happy, facing: left}
  - setting: bedroom
    sky: night
    shot: close
    seat: bed
    figures:
      - {role: child, pose: stand, expression: asleep}

languages:
  en:
    title: '{{.Child}} and the Frog Who Wouldn’t Sing'
    closingQuestion: 'What does a frog need that a bucket hasn’t got? Which animal shall we visit in its own home?'
    settingPhrases:
      pond: 'Down at the pond'
    pages:
      - altText: '{{.Setting}}, {{.Child}} kneels to listen to a frog and a little {{.Companion}}, with {{.Helper}} close by.'
        2-3: 'Quack, plip, RIBBIT! {{.Child}} loved the frog’s song.'
        4-5: 'Quack, went the {{.Companion}}. Plip, went the fish. RIBBIT, went the frog. {{.Child}} loved the RIBBIT best.'
        6-8: 'The pond had a band. Quack, sang the {{.Companion}}. Plip, went the fish. RIBBIT! {{.Child}} wanted that RIBBIT for keeps.'
        person: 'Even {{.Item}} swayed along.'
        word: 'The song was called “{{.Item}}”.'
        place: 'That song was famous, even at {{.Item}}.'

      - altText: 'In the garden, {{.Child}} points at a glum frog in a red bucket.'
        2-3: 'Scoop! Into the bucket. “Sing, frog!” Blink. Blink.'
        4-5: 'Scoop! {{.Child}} carried the frog home in a bucket. “Now sing just for me!” Blink, went the frog.'
        6-8: 'Scoop! Home went the frog, in {{.Child}}’s best bucket, the one with the star. “Now sing just for me!” Blink, went the frog.'
        word: '“Try singing {{.Item}}!” Blink.'
        place: '“Sing, and we’ll go to {{.Item}}!”'

      - altText: '{{.Child}} offers a biscuit to the frog in the bucket, while {{.Helper}} watches.'
        2-3: 'A biscuit? Blink. “Frog looks sad,” said {{.Helper}}.'
        4-5: '{{.Child}} brought a biscuit. Blink. A pillow. Blink. “What does a frog like?” wondered {{.Helper}}.'
        6-8: '{{.Child}} tried a biscuit, a sock to sleep in and a really good joke. Blink. “That’s everything!” “Everything YOU like,” said {{.Helper}}.'

      - altText: 'At dusk, {{.Child}} sits by the bucket and listens.'
        2-3: 'Far away: quack, plip… No ribbit. “Frog, you miss home!”'
        4-5: 'Far away, the pond began. Quack, plip… Quack, plip… The song had a hole in it. “Oh, frog.”'
        6-8: 'Far away, the pond began. Quack, plip… The song had a frog-shaped hole. “I’d miss you,” said {{.Child}}. “But you miss THEM.”'

      - altText: 'Among the fireflies, {{.Child}} lets the frog go at the pond, with {{.Helper}} close by. The little {{.Companion}} is overjoyed.'
        2-3: 'Back to the pond. Hop, plop! Quack, plip… RIBBIT!'
        4-5: 'Slish, slosh, {{.Child}} carried the frog back and tipped the bucket gently. Hop! Quack, plip… RRRIBBIT!'
        6-8: 'Slish, slosh, all the way back. {{.Child}} tipped the bucket gently. Mud! Reeds! Delicious flies! Quack, plip… RRRRIBBIT!'
        person: '“Encore!” called {{.Item}}.'
        word: 'That is frog for “{{.Item}}”.'
        place: 'They heard it all the way to {{.Item}}!'

      - altText: '{{.Child}} is asleep in bed.'
        2-3: 'Quack, plip, ribbit… snore. That last one was {{.Child}}!'
        4-5: 'That night, the song floated in at {{.Child}}’s window. It had a new part. Quack, plip, ribbit… snore.'
        6-8: 'That night the whole song came in at {{.Child}}’s window, no bucket needed. Soon the band had a new member. Quack, plip, ribbit… snore.'

  hi:
    title: '{{.Child}} और बाल्टी का मेंढक'
    closingQuestion: 'मेंढक को ऐसा क्या चाहिए जो बाल्टी में नहीं है? हम किस जानवर से उसके अपने घर में मिलने चलें?'
    settingPhrases:
      pond: 'तालाब के किनारे'
    pages:
      - altText: '{{.Setting}} {{.Child}} और {{.Helper}} के सामने मेंढक और नन्ही बत्तख गा रहे हैं।'
        2-3: 'क्वैक, छप, टर्र! {{.Child}} को मेंढक का गाना अच्छा लगा।'
        4-5: 'बत्तख बोली क्वैक। मछली बोली छप। मेंढक बोला टर्र! {{.Child}} को टर्र सबसे अच्छी लगी।'
        6-8: 'तालाब में महफ़िल जमी थी। बत्तख बोली क्वैक। मछली बोली छप। और मेंढक? टर्र! {{.Child}} ने सोचा, यह टर्र तो मुझे चाहिए।'
        person: '{{.Item}} ने भी सिर हिलाया, “वाह!”'
        word: 'गाने का नाम था “{{.Item}}”।'
        place: 'यह मंडली {{.Item}} भी देख आई थी!'

      - altText: 'आँगन में लाल बाल्टी में उदास मेंढक है। {{.Child}} का इशारा उसी की ओर है।'
        2-3: 'गड़प! मेंढक बाल्टी में। “गाओ!” वह देखे टुकुर-टुकुर।'
        4-5: 'गड़प! {{.Child}} ने मेंढक को बाल्टी में डाला और घर की राह ली। “अब बस मेरे लिए गाओ!” मेंढक देखे टुकुर-टुकुर।'
        6-8: 'गड़प! {{.Child}} ने उसे अपनी तारे वाली बाल्टी में बिठाया और घर की राह ली। “अब बस मेरे लिए गाओ!” मेंढक देखे टुकुर-टुकुर।'
        word: '“अच्छा, {{.Item}} ही गा दो!”'
        place: '“गाओगे तो {{.Item}} दिखाएँगे!”'

      - altText: '{{.Child}} ने {{.Helper}} के सामने बाल्टी के मेंढक की ओर बिस्कुट बढ़ाया है।'
        2-3: 'बिस्कुट लोगे? टुकुर-टुकुर। {{.Helper}} ने कहा, “यह उदास है।”'
        4-5: '{{.Child}} ने बिस्कुट दिया। टुकुर-टुकुर। तकिया दिया। टुकुर-टुकुर। {{.Helper}} ने पूछा, “मेंढक को क्या पसंद है?”'
        6-8: '{{.Child}} ने बिस्कुट दिया, मोज़े का बिस्तर दिया, चुटकुला सुनाया। टुकुर-टुकुर। “सब कुछ तो है!” {{.Helper}} ने कहा, “हाँ, सब तुम्हारी पसंद का।”'

      - altText: 'शाम को बाल्टी के पास {{.Child}} के कान दूर की आवाज़ पर लगे हैं।'
        2-3: 'दूर से आया क्वैक, छप… टर्र नहीं! “घर याद आया?”'
        4-5: 'दूर तालाब में गाना छिड़ा। क्वैक, छप… क्वैक, छप… गाना अधूरा था। “ओह! तुम्हारी जगह खाली है।”'
        6-8: 'शाम को दूर महफ़िल जमी। क्वैक, छप… क्वैक, छप… टर्र की जगह खाली थी। {{.Child}} को मेंढक प्यारा था। पर मेंढक को तो तालाब प्यारा था।'

      - altText: 'जुगनुओं के बीच {{.Child}} ने {{.Helper}} के साथ जाकर मेंढक को तालाब पर छोड़ा है। नन्ही बत्तख खुश है।'
        2-3: 'वापस तालाब! फुदक, फुदक! क्वैक, छप… टर्र!'
        4-5: 'छलक-छलक! {{.Child}} ने तालाब पर जाकर धीरे से बाल्टी झुकाई। फुदक! क्वैक, छप… टर्रऽऽ!'
        6-8: 'छलक-छलक! {{.Child}} ने तालाब पर जाकर धीरे से बाल्टी झुकाई। अहा, कीचड़! काई! चटपटे मच्छर! क्वैक, छप… टर्रऽऽ!'
        person: '{{.Item}} ने कहा, “एक बार और!”'
        word: 'मेंढक की बोली में यही है “{{.Item}}”!'
        place: '“अब {{.Item}} देखने चलें, वहाँ गाएँगे!”'

      - altText: 'रात है। बिस्तर में {{.Child}} की आँखें बंद हैं।'
        2-3: 'क्वैक, छप, टर्र… खर्र! यह आखिरी सुर {{.Child}} का!'
        4-5: 'रात को {{.Child}} की खिड़की से गाना अंदर आया। उसमें एक नया सुर जुड़ गया। क्वैक, छप, टर्र… खर्र!'
        6-8: 'रात को {{.Child}} की खिड़की से पूरा गाना अंदर आया, बिना बाल्टी के! फिर मंडली में एक नया सुर जुड़ा। क्वैक, छप, टर्र… खर्र!'

  ml:
    title: '{{.Child}} പിടിച്ച പാട്ടുകാരൻ തവള'
    closingQuestion: 'ബക്കറ്റിലില്ലാത്ത എന്തൊക്കെയാണ് തവളയ്ക്കു വേണ്ടത്? ഏതു ജീവിയെ അതിന്റെ വീട്ടിൽ പോയി കാണണം?'
    settingPhrases:
      pond: 'കുളക്കരയിൽ'
    pages:
      - altText: '{{.Setting}} {{.Child}} തവളയുടെ പാട്ടു കേൾക്കുന്നു. {{.Companion}} കൂടെപ്പാടുന്നു. {{.Helper}} അടുത്തുണ്ട്.'
        2-3: 'ക്വാക്ക്, ബ്ലും, പേക്രോം! {{.Child}} തവളപ്പാട്ടു കേട്ടു.'
        4-5: '{{.Companion}} പാടി, ക്വാക്ക്! മീൻ ചാടി, ബ്ലും! തവള പാടി, പേക്രോം! {{.Child}} കൈകൊട്ടി.'
        6-8: 'കുളത്തിൽ ഗാനമേള! {{.Companion}} പാടി, ക്വാക്ക്! മീൻ ചാടി, ബ്ലും! പിന്നെ, പേക്രോം! {{.Child}} കൊതിച്ചു: “ആ തവളയെ എനിക്കു വേണം.”'
        person: '{{.Item}} തലയാട്ടി രസിച്ചു.'
        word: '“{{.Item}}” എന്നാണ് പാട്ടിന്റെ പേര്.'
        place: '{{.Item}} വരെ പേരുകേട്ട സംഘമാണ്!'

      - altText: 'മുറ്റത്ത് ചുവന്ന ബക്കറ്റിലെ തവളയെ {{.Child}} ചൂണ്ടിക്കാണിക്കുന്നു.'
        2-3: 'തവള ബക്കറ്റിലായി. “പാട്, തവളേ!” തവള മിഴിച്ചിരുന്നു.'
        4-5: '{{.Child}} തവളയെ ബക്കറ്റിലാക്കി വീട്ടിലെത്തി. “ഇനി എനിക്കു മാത്രം പാടിത്താ!” തവള മിഴിച്ചിരുന്നു.'
        6-8: 'ഒറ്റക്കോരൽ! നക്ഷത്രമുള്ള ബക്കറ്റിൽ {{.Child}} തവളയെ വീട്ടിലെത്തിച്ചു. “ഇനി എനിക്കു മാത്രം പാടിത്താ!” തവള മിഴിച്ചിരുന്നു.'
        word: '“{{.Item}} എന്നെങ്കിലും പാട്!”'
        place: '“പാടിയാൽ {{.Item}} കാണിക്കാം!”'

      - altText: 'ബക്കറ്റിലെ തവളയ്ക്ക് {{.Child}} ബിസ്കറ്റ് നീട്ടുന്നു. {{.Helper}} നോക്കിയിരിക്കുന്നു.'
        2-3: 'ബിസ്കറ്റ് വേണോ? മിണ്ടാട്ടമില്ല. {{.Helper}} പറഞ്ഞു: “തവളയ്ക്കു സങ്കടമാ.”'
        4-5: '{{.Child}} ബിസ്കറ്റ് കൊടുത്തു. തലയണ കൊടുത്തു. തവള മിഴിച്ചിരുന്നു. {{.Helper}} ചോദിച്ചു: “കുളത്തിൽ എന്തൊക്കെയുണ്ടായിരുന്നു?”'
        6-8: '{{.Child}} ബിസ്കറ്റും മെത്തയും കൊടുത്തു. തമാശയും പറഞ്ഞു. തവള മിഴിച്ചിരുന്നു. “എല്ലാമുണ്ടല്ലോ!” {{.Helper}} പറഞ്ഞു: “നിനക്കിഷ്ടമുള്ളതെല്ലാം.”'

      - altText: 'സന്ധ്യക്ക് ബക്കറ്റിനരികിലിരുന്ന് {{.Child}} കാതോർക്കുന്നു.'
        2-3: 'ദൂരെ ക്വാക്ക്, ബ്ലും… പേക്രോമില്ല! “വീട്ടിൽ പോണോ?”'
        4-5: 'ദൂരെ കുളത്തിൽ പാട്ടു തുടങ്ങി. ക്വാക്ക്, ബ്ലും… ക്വാക്ക്, ബ്ലും… പാട്ടിലൊരു വിടവ്! “അയ്യോ, തവളേ.”'
        6-8: 'സന്ധ്യക്കു ദൂരെ പാട്ടു തുടങ്ങി. ക്വാക്ക്, ബ്ലും… പാട്ടിൽ തവളയോളം പോന്നൊരു വിടവ്! {{.Child}} പതുക്കെ പറഞ്ഞു: “എനിക്കു നിന്നെ വേണം. നിനക്കോ, കുളവും.”'

      - altText: 'മിന്നാമിനുങ്ങുകൾക്കിടയിൽ {{.Child}} തവളയെ കുളത്തിലേക്കു വിടുന്നു. {{.Companion}} തുള്ളുന്നു. {{.Helper}} കൂടെയുണ്ട്.'
        2-3: 'തിരികെ കുളത്തിലേക്ക്! ഒറ്റച്ചാട്ടം! ക്വാക്ക്, ബ്ലും… പേക്രോം!'
        4-5: '{{.Child}} കുളക്കരയിലെത്തി ബക്കറ്റ് മെല്ലെ ചരിച്ചു. ഒറ്റച്ചാട്ടം! ക്വാക്ക്, ബ്ലും… പേക്രോം!'
        6-8: '{{.Child}} കുളക്കരയിലെത്തി ബക്കറ്റ് മെല്ലെ ചരിച്ചു. ഹായ്, ചെളി! പായൽ! രുചിയുള്ള കൊതുക്! ക്വാക്ക്, ബ്ലും… പേക്രോം!'
        person: '“ഒന്നുകൂടി!” {{.Item}} വിളിച്ചു.'
        word: 'തവളഭാഷയിൽ അതാണ് “{{.Item}}”!'
        place: 'പാട്ട് {{.Item}} വരെ കേട്ടു!'

      - altText: 'രാത്രി {{.Child}} കട്ടിലിൽ ഉറങ്ങുന്നു.'
        2-3: 'ക്വാക്ക്, ബ്ലും, പേക്രോം… ഖുർർ! {{.Child}} ഉറങ്ങി.'
        4-5: 'രാത്രി പാട്ട് ജനലിലൂടെ ഒഴുകിവന്നു. {{.Child}} കൂടെപ്പാടി: ക്വാക്ക്, ബ്ലും, പേക്രോം… ഖുർർ!'
        6-8: 'രാത്രി പാട്ടു മുഴുവൻ ജനലിലൂടെ വന്നു, ബക്കറ്റില്ലാതെതന്നെ! വൈകാതെ {{.Child}} സംഘത്തിൽ ചേർന്നു. ക്വാക്ക്, ബ്ലും, പേക്രോം… ഖുർർ!'

  fr:
    title: '{{.Child}} et la grenouille muette'
    closingQuestion: 'De quoi une grenouille a-t-elle besoin, qu’un seau n’a pas ? Quel animal irons-nous voir chez lui ?'
    settingPhrases:
      pond: 'Au bord de la mare'
    pages:
      - altText: '{{.Setting}}, {{.Child}} écoute une grenouille et un petit {{.Companion}}. À côté, {{.Helper}} sourit.'
        2-3: 'Coin, plic, COÂ ! {{.Child}} adore la chanson de la grenouille.'
        4-5: 'Coin, fait le {{.Companion}}. Plic, fait le poisson. COÂ, fait la grenouille. {{.Child}} préfère le COÂ.'
        6-8: 'La mare a son orchestre. Coin, chante le {{.Companion}}. Plic, fait le poisson. COÂ ! Cette grenouille-là, {{.Child}} la veut.'
        person: 'Même {{.Item}} se dandine.'
        word: 'La chanson s’appelle « {{.Item}} ».'
        place: 'La chanson s’envole vers {{.Item}}.'

      - altText: 'Au jardin, {{.Child}} montre une grenouille triste dans un seau rouge.'
        2-3: 'Hop, dans le seau ! « Chante, grenouille ! » Pas un coâ.'
        4-5: 'Hop ! {{.Child}} l’emporte dans un seau. « Maintenant, grenouille, chante rien que pour moi ! » Pas un coâ.'
        6-8: 'Hop ! {{.Child}} l’emporte dans son plus beau seau, celui à l’étoile. « Chante rien que pour moi ! » Pas un coâ.'
        word: '« Chante au moins {{.Item}} ! »'
        place: '« Je te montrerai {{.Item}} ! »'

      - altText: '{{.Child}} tend un biscuit à la grenouille. À côté, {{.Helper}} observe.'
        2-3: 'Un biscuit ? Pas un coâ. « Elle est triste », dit {{.Helper}}.'
        4-5: '{{.Child}} apporte un biscuit. Un oreiller. Pas un coâ. « Ça aime quoi, une grenouille ? » demande {{.Helper}}.'
        6-8: '{{.Child}} essaie un biscuit, un lit douillet, une très bonne blague. Pas un coâ. « Mais elle a tout ! » « Tout ce que TU aimes », dit {{.Helper}}.'

      - altText: 'Le soir, {{.Child}} tend l’oreille près du seau.'
        2-3: 'Au loin : coin, plic… Pas de coâ. « Tu veux rentrer ? »'
        4-5: 'Au loin, la mare commence. Coin, plic… Coin, plic… Il y a un trou dans la chanson. « Oh, grenouille… »'
        6-8: 'Le soir, au loin : coin, plic… coin, plic… La chanson a un trou en forme de grenouille. {{.Child}} soupire. « Moi, je t’aime. Mais toi, tu aimes ta mare. »'

      - altText: 'Parmi les lucioles, {{.Child}} relâche la grenouille avec {{.Helper}}. Le petit {{.Companion}} est ravi.'
        2-3: 'Retour à la mare. Hop ! Coin, plic… COÂ !'
        4-5: 'Flic, floc, {{.Child}} la ramène et penche doucement le seau. Hop ! Coin, plic… COÂÂÂ !'
        6-8: 'Flic, floc, retour à la mare. {{.Child}} penche doucement le seau. La vase ! Les roseaux ! Les mouches ! Coin, plic… COÂÂÂ !'
        person: '« Une autre ! » crie {{.Item}}.'
        word: 'Ça veut dire « {{.Item}} » !'
        place: 'L’écho rebondit vers {{.Item}} !'

      - altText: '{{.Child}} dort dans son lit.'
        2-3: 'Coin, plic, coâ… rrron. Ça, c’est {{.Child}} !'
        4-5: 'La nuit, la chanson entre par la fenêtre {{elideWord "de" .Child}}. Elle a une note de plus. Coin, plic, coâ… rrron.'
        6-8: 'La nuit, toute la chanson entre par la fenêtre {{elideWord "de" .Child}}, sans seau. Bientôt, l’orchestre a une voix de plus. Coin, plic, coâ… rrron.'
