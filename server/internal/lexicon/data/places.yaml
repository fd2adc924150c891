# Settings
- label: the garden
  settings: [garden]
  en: garden, yard, backyard, lawn, courtyard
  fr: jardin
  hi: बग़ीचा, बाग़, बाग़ीचा, बगिया, आँगन, गार्डन
  ml: പൂന്തോട്ടം, തോട്ടം, മുറ്റം, വീട്ടുമുറ്റം, പറമ്പ്, തൊടി
  hi-Latn: bag(h|)(ee|i)ch(a|e), baag, a(a|)ngan
  ml-Latn: (poon|)thottam, muttam, parambu
- label: home
  settings: [garden, living-room, kitchen, bedroom, bathroom]
  en: home, house, flat, apartment, cottage, 🏠
  fr: maison, appartement, chez (nous|moi)
  hi: घर, मकान, ननिहाल
  ml: വീട്, തറവാട്, അമ്മവീട്, ഫ്ലാറ്റ്
  hi-Latn: ghar, maka(a|)n, naniha(a|)l
  ml-Latn: veed(|u), veettil(|e), tharava(a|)d(|u)
- label: a meadow
  settings: [meadow]
  en: meadow, field, countryside, grass(|land), pasture
  fr: pré, prairie, champ, campagne, herbe
  hi: मैदान, घास, चरागाह
  ml: പുൽമേട്, പുൽത്തകിടി, മൈതാനം, പുല്ല്
  hi-Latn: maida(a|)n, gha(a|)s
  ml-Latn: pulmed(|u), maitha(a|)nam
- label: the forest
  settings: [forest]
  en: forest, forrest, woods, woodland, jungle, rainforest, rain forest
  fr: forêt, (le|les|au|un) bois, jungle
  hi: जंगल, वन
  ml: കാട്, വനം, കൊടുങ്കാട്
  hi-Latn: jangal
  ml-Latn: ka(a|)du, kaad, kaattil(|e), vanam
- label: a pond
  settings: [pond]
  en: pond, lake(|side), duck pond, backwater
  fr: mare, étang, lac
  hi: तालाब, झील, पोखर, सरोवर
  ml: കുളം, കുളക്കര, തടാകം, കായൽ
  hi-Latn: ta(a|)la(a|)b, jheel
  ml-Latn: kulam, kulakkara, ka(a|)yal
- label: the mountains
  settings: [mountain]
  en: mountain, hill(|top|side), valley, hill station, himalaya, alps, ⛰, 🏔
  fr: montagne, colline, vallée, alpes
  hi: पहाड़, पहाड़ी, पर्वत, घाटी, हिमालय
  ml: മല, കുന്ന്, പർവ(|്വ)തം, മലമുകൾ, താഴ്വര
  hi-Latn: paha(a|)(d|r)(|i|on), parvat
  ml-Latn: mala, kunnu
- label: a railway station
  settings: [station]
  en: station, (railway|train) station, platform
  fr: gare, quai
  hi: स्टेशन, रेलवे स्टेशन, प्लेटफ़(ॉ|ा)र्म
  ml: സ്റ്റേഷൻ, റെയിൽവേ സ്റ്റേഷൻ, പ്ലാറ്റ്ഫോം
  hi-Latn: steshan
  ml-Latn: stationil
- label: the railway
  settings: [railway]
  en: railway, railroad, (train|railway) track, rails
  fr: chemin de fer, voie ferrée
  hi: पटरी, रेल की पटरी, रेलवे
  ml: പാളം, റെയിൽപ്പാളം, റെയിൽവേ
  hi-Latn: patri
  ml-Latn: paalam
- label: the playground
  settings: [playground]
  en: playground, park, play (park|area|ground), swing, slide
  fr: parc, square, aire de jeu, jardin public, toboggan, balançoire
  hi: पार्क, खेल का मैदान, झूला, फिसलपट्टी
  ml: പാർക്ക്, കളിസ്ഥലം, കളിക്കളം, ഊഞ്ഞാൽ
  hi-Latn: jh(oo|u)l(a|e), khel ka maida(a|)n
  ml-Latn: parkil, kalisthalam, oonja(a|)l
- label: the schoolyard
  settings: [schoolyard]
  en: schoolyard, school (yard|playground), recess
  fr: cour (de l’|d’)école, cour de récré(|ation), récré(|ation)
  hi: स्कूल का (मैदान|आँगन)
  ml: സ്കൂൾമുറ്റം, സ്കൂൾ മുറ്റം
  hi-Latn: school (ka|ke) maida(a|)n
  ml-Latn: school muttam
- label: school
  settings: [classroom, schoolyard]
  en: >
    school, preschool, pre school, playschool, nursery, kindergarten, kindergarden, daycare,
    day care, 🏫
  fr: école, maternelle, crèche, garderie
  hi: स्कूल, विद्यालय, पाठशाला, आँगनवाड़ी
  ml: സ്കൂൾ, വിദ്യാലയം, പള്ളിക്കൂടം, അങ്കണവാടി, അംഗൻവാടി, നഴ്സറി
  hi-Latn: (i|)skool, vidyalay(|a), pa(a|)thsha(a|)la
  ml-Latn: school, pallik(k|)oodam, anganava(a|)di
- label: a classroom
  settings: [classroom]
  en: classroom, class, class room
  fr: classe, salle de classe
  hi: कक्षा, क्लास
  ml: ക്ലാസ്, ക്ലാസ്സ്, ക്ലാസ്മുറി, ക്ലാസ് മുറി
  hi-Latn: kaksha
  ml-Latn: classil
- label: the library
  settings: [library]
  en: library, libary
  fr: bibliothèque, médiathèque
  hi: पुस्तकालय, लाइब्रेरी
  ml: വായനശാല, ലൈബ്രറി, ഗ്രന്ഥശാല
  hi-Latn: pustaka(a|)lay(|a)
  ml-Latn: va(a|)yanas(h|)a(a|)la
- label: the market
  settings: [market]
  en: market(|place), bazaar, shop(|ping), supermarket, stall
  fr: marché, magasin, supermarché, épicerie
  hi: बाज़ार, दुकान, मंडी, हाट, मार्केट
  ml: ചന്ത, കട, അങ്ങാടി, മാർക്കറ്റ്
  hi-Latn: ba(a|)(z|j)ar, duka(a|)n, mandi
  ml-Latn: chantha, kada, anga(a|)di
- label: the moon
  topic: space
  settings: [moon]
  en: moon, 🌙
  fr: lune
  hi: चाँद, चंदा, चंदा मामा, चंद्रमा, चन्द्रमा
  ml: ചന്ദ്രൻ, അമ്പിളി, അമ്പിളിമാമൻ, അമ്പിളി അമ്മാവൻ
  hi-Latn: cha(a|)nd, chanda mama, chandamama
  ml-Latn: chandran(|il), ambili(|ma(a|)man)
- label: a cave
  settings: [cave]
  en: cave, cavern, lair
  fr: grotte, caverne
  hi: गुफा
  ml: ഗുഹ
  hi-Latn: gu(f|ph)a(a|)
  ml-Latn: guha
- label: the bedroom
  settings: [bedroom]
  en: bedroom, bed room, (her|his|my|their|own) room
  fr: chambre
  hi: बेडरूम, सोने का कमरा, कमरा
  ml: കിടപ്പുമുറി, മുറി, ബെഡ്റൂം
  hi-Latn: kamr(a|e)
  ml-Latn: kidappumuri, muri
- label: the living room
  settings: [living-room]
  en: (living|sitting|drawing|family) room, lounge, sofa, couch
  fr: salon, séjour, canapé
  hi: बैठक, (ड्रॉइंग|ड्राइंग|लिविंग) रूम, सोफ़ा
  ml: സ്വീകരണമുറി, ഇരിപ്പുമുറി, സോഫ
  hi-Latn: baithak
  ml-Latn: sweekaranamuri
- label: the kitchen
  settings: [kitchen]
  en: kitchen
  fr: cuisine
  hi: रसोई, रसोईघर, रसोई घर, किचन
  ml: അടുക്കള
  hi-Latn: rasoi(|ghar)
  ml-Latn: adukkala
- label: the bathroom
  settings: [bathroom]
  en: bathroom, bath room, washroom
  fr: salle de bain
  hi: बाथरूम, ग़ुसलख़ाना, स्नानघर
  ml: കുളിമുറി, ബാത്ത്റൂം
  hi-Latn: gusalkhan(a|e)
  ml-Latn: kulimuri
- label: the clinic
  topic: doctor
  settings: [clinic]
  en: clinic, hospital, surgery, 🏥
  fr: clinique, hôpital, cabinet médical
  hi: अस्पताल, हॉस्पिटल, क्लिनिक, क्लीनिक, दवाख़ाना
  ml: ആശുപത്രി, ആസ്പത്രി, ക്ലിനിക്ക്
  hi-Latn: aspata(a|)l, da(w|v)akhana
  ml-Latn: a(a|)s(h|)upathri

# Seats. Trains are in creatures.yaml, and boats and buses in props.yaml.
- label: a bed
  seat: bed
  en: bed, cot, crib
  fr: lit
  hi: बिस्तर, पलंग, खाट
  ml: കട്ടിൽ, കിടക്ക, മെത്ത
  hi-Latn: bistar, palang
  ml-Latn: kattil, kidakka
- label: a bathtub
  topic: bath
  seat: bathtub
  en: bathtub, bath tub, tub
  fr: baignoire
  hi: टब, बाथटब
  ml: ബാത്ത്ടബ്, ടബ്
  hi-Latn: tub
  ml-Latn: tubbil
- label: a rocket
  topic: space
  seat: rocket
  en: rocket, spaceship, (space|rocket) ship, 🚀
  fr: fusée, vaisseau spatial
  hi: रॉकेट, राकेट, अंतरिक्ष यान
  ml: റോക്കറ്റ്
  hi-Latn: ra(a|)ket
  ml-Latn: rocketil
- label: a hot-air balloon
  seat: hot-air-balloon
  en: (hot|) air balloon, balloon ride
  fr: montgolfière
  hi: गर्म हवा का गुब्बारा, हॉट एयर बलून
  ml: ഹോട്ട് എയർ ബലൂൺ, ബലൂൺ യാത്ര
  hi-Latn: garam ha(w|v)a ka gubba(a|)ra
  ml-Latn: balloon ya(a|)thra
- label: a cardboard box
  seat: cardboard-box
  props: [moving-boxes]
  en: box, (cardboard|moving) box, 📦
  fr: carton, boîte
  hi: डिब्बा, डब्बा, बक्सा, गत्ते का डिब्बा
  ml: പെട്ടി, കാർഡ്ബോർഡ് പെട്ടി
  hi-Latn: d(i|a)bb(a|e)
  ml-Latn: petti
- label: a blanket tent
  seat: blanket-tent
  en: tent, den, (blanket|pillow) (tent|fort|den), camping, ⛺
  fr: tente, cabane, tipi
  hi: तंबू, तम्बू, टेंट
  ml: കൂടാരം, ടെന്റ്
  hi-Latn: tamb(u|oo)
  ml-Latn: kooda(a|)ram

# Weather. Rain and snow are in topics.yaml.
- label: a windy day
  weather: wind
  en: wind(|y), breez(e|y), gust(|y), blustery
  fr: vent, venteux, brise, rafale
  hi: हवा, आँधी, बयार
  ml: കാറ്റ്, കാറ്റത്ത്, ഇളംകാറ്റ്
  hi-Latn: ha(w|v)a, a(a|)ndhi
  ml-Latn: ka(a|)ttu, kaatt
- label: fireflies
  weather: fireflies
  en: firefly, fire fly, glow worm, lightning bug
  fr: luciole, ver luisant
  hi: जुगनू
  ml: മിന്നാമിനുങ്ങ്, മിന്നാമിന്നി
  hi-Latn: jugn(u|oo)
  ml-Latn: minna(a|)min(ni|ungu)
- label: a rainbow
  weather: rainbow
  en: rainbow, 🌈
  fr: arc en ciel
  hi: इंद्रधनुष, इन्द्रधनुष
  ml: മഴവില്ല്, മഴവിൽ, മാരിവില്ല്
  hi-Latn: indradhanush
  ml-Latn: mazhavil(|lu)

# Times of day
- label: the morning
  skies: [morning]
  en: morning, sunrise, dawn, breakfast
  fr: matin(|ée), aube, lever du soleil, petit déjeuner
  hi: सुबह, सवेरा, भोर, सूर्योदय, नाश्ता
  ml: രാവിലെ, പ്രഭാതം, പുലർച്ചെ, അതിരാവിലെ, സൂര്യോദയം, പ്രാതൽ
  hi-Latn: suba(h|), saver(a|e)
  ml-Latn: ra(a|)vile
- label: sunshine
  skies: [afternoon, morning]
  en: sun(|ny|shine|light), afternoon, noon, midday, daytime, summer, hot day, ☀
  fr: soleil, ensoleillé(|e), midi, après midi, (en|d’|l’) été
  hi: धूप, सूरज, दोपहर, गर्मी
  ml: വെയിൽ, വെയിലത്ത്, സൂര്യൻ, ഉച്ച, പകൽ, വേനൽ, വേനൽക്കാലം
  hi-Latn: dh(oo|u)p, s(oo|u)raj, dop(a|e)har, garmi
  ml-Latn: veyil, s(oo|u)ryan, uchak(k|)u, venal
- label: a sunset
  skies: [sunset]
  en: sunset, sundown, sun (set|went down|goes down), setting sun
  fr: coucher (de|du) soleil, soleil (couchant|se couche)
  hi: सूर्यास्त, सूरज (ढल|डूब)*, ढलता सूरज
  ml: സൂര്യാസ്തമയം, അസ്തമയം, സൂര്യൻ അസ്തമി*
  hi-Latn: s(oo|u)rya(a|)st
  ml-Latn: asthamayam
- label: the evening
  skies: [dusk, sunset]
  en: evening, dusk, twilight
  fr: soir(|ée), crépuscule
  hi: शाम, साँझ, संध्या
  ml: വൈകുന്നേരം, വൈകിട്ട്, വൈകീട്ട്, സന്ധ്യ
  hi-Latn: sha(a|)m, saanjh
  ml-Latn: vaikunneram, vaikitt(|u), sandhyak(k|)u
- label: the night
  skies: [night]
  en: night(|time), tonight, midnight, moon(light|lit), starry, under the (stars|moon)
  fr: nuit, minuit, clair de lune, ciel étoilé
  hi: रात, रात्रि, चाँदनी
  ml: രാത്രി, നിലാവ്, നിലാവത്ത്, പാതിരാത്രി
  hi-Latn: raat, cha(a|)ndni
  ml-Latn: ra(a|)thri, nila(a|)v(|u)
- label: a cloudy sky
  skies: [overcast]
  en: cloudy, overcast, gr(e|a)y (sky|day)
  fr: nuageu(x|se), ciel gris
  hi: बदली, बादल छा*
  ml: കാർമേഘം, മൂടിക്കെട്ടിയ
  hi-Latn: badli
  ml-Latn: ka(a|)rmegham
