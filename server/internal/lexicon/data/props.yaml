# Every prop of the kit. The first id of an entry is the one that is added to a page.

# Toys
- label: a ball
  props: [ball]
  en: ball, football, soccer, (beach|cricket|tennis) ball, basketball, ⚽
  fr: balle, ballon, foot
  hi: गेंद, बॉल, फ़ुटबॉल
  ml: പന്ത്, ബോൾ, ഫുട്ബോൾ, പന്തുകളി
  hi-Latn: gend
  ml-Latn: panth(|u)
- label: a teddy
  props: [teddy]
  en: teddy, teddie, teddy bear, (soft|stuffed|cuddly) (toy|animal), 🧸
  fr: nounours, doudou, peluche, ours en peluche
  hi: टेडी, टेडी (बियर|बेयर)
  ml: ടെഡി, ടെഡ്ഡി, ടെഡി ബെയർ, കരടിപ്പാവ
  hi-Latn: tedi
  ml-Latn: karadippa(a|)va
- label: a doll
  props: [doll]
  en: doll(|y|ie)
  fr: poupée, poupon
  hi: गुड़िया, गुड्डा, डॉल
  ml: പാവ, പാവക്കുട്ടി
  hi-Latn: gu(d|r)iya, gudda
  ml-Latn: pa(a|)va, pa(a|)vak(k|)utt(i|y)
- label: a kite
  props: [kite, kite-torn, kite-grounded, kite-tied]
  en: kite, 🪁
  fr: cerf volant
  hi: पतंग
  ml: പട്ടം
  hi-Latn: patang
  ml-Latn: pattam
- label: a balloon
  props: [balloon, balloon-distant, balloon-tied]
  en: balloon, baloon, 🎈
  fr: baudruche, ballon (de baudruche|gonflable|d’anniversaire)
  hi: ग़ुब्बारा, बलून
  ml: ബലൂൺ
  hi-Latn: gub(b|)a(a|)r(a|e)
  ml-Latn: baloon
- label: building blocks
  props: [blocks-tower, blocks-fallen]
  en: block, building block, brick, lego, duplo, tower
  fr: cube, brique, kapla
  hi: ब्लॉक, ब्लॉक्स, गुटका, मीनार, लेगो
  ml: കട്ട, ബ്ലോക്ക്, ഗോപുരം, ലെഗോ
  hi-Latn: m(ee|i)na(a|)r
  ml-Latn: katta, gopuram
- label: toys
  props: [toy-box, toys-scattered]
  en: toy, toy (box|chest), toybox
  fr: jouet, joujou, coffre à jouets
  hi: खिलौना
  ml: കളിപ്പാട്ടം, കളിക്കോപ്പ്
  hi-Latn: khil(au|o)n(a|e)
  ml-Latn: kalippa(a|)ttam
- label: a toy car
  props: [toy-car]
  en: car, (toy|race|racing) car, jeep, taxi, vroom, 🚗
  fr: voiture, auto, vroum
  hi: कार, गाड़ी, मोटर
  ml: കാർ, വണ്ടി, ജീപ്പ്
  hi-Latn: ga(a|)(d|dd|r)i
  ml-Latn: vandi, kaar
- label: a bus
  props: [toy-bus]
  seat: bus
  en: bus, (toy|school) bus, 🚌
  fr: bus, autobus, autocar
  hi: बस, स्कूल बस
  ml: ബസ്, ബസ്സ്, സ്കൂൾ ബസ്
  hi-Latn: bus
  ml-Latn: bus(|s)il
- label: a toy plane
  props: [toy-plane]
  en: plane, (aero|air)plane, toy plane, jet, ✈
  fr: avion
  hi: हवाई जहाज़, हवाईजहाज़, विमान, प्लेन
  ml: വിമാനം, പ്ലെയിൻ
  hi-Latn: ha(w|v)ai jaha(a|)(z|j), vima(a|)n
  ml-Latn: vima(a|)nam
- label: a toy tractor
  props: [toy-tractor]
  en: tractor, toy tractor, 🚜
  fr: tracteur
  hi: ट्रैक्टर
  ml: ട്രാക്ടർ
  hi-Latn: traiktar
  ml-Latn: tractor
- label: a boat
  props: [paper-boat]
  seat: boat
  en: boat, (paper|sailing) boat, sailboat, ship, sailing, ⛵
  fr: bateau, bateau en papier, barque, voilier, navire
  hi: नाव, कश्ती, नौका, जहाज़, काग़ज़ की (नाव|कश्ती)
  ml: വള്ളം, തോണി, വഞ്ചി, ബോട്ട്, കപ്പൽ, കടലാസു(തോണി|വഞ്ചി)
  hi-Latn: naav, kashti
  ml-Latn: vallam, thoni, vanchi, kappal
- label: a tricycle
  props: [tricycle]
  en: tricycle, trike, bike, bicycle, cycl(e|ing), 🚲
  fr: tricycle, vélo, bicyclette
  hi: साइकिल, साईकिल, सायकल, तिपहिया
  ml: സൈക്കിൾ, മുച്ചക്ര*
  hi-Latn: saikil, saikal
  ml-Latn: saikkil
- label: a drum
  topic: music
  props: [drum]
  en: drum(|ming|mer), 🥁
  fr: tambour(|in), tam tam
  hi: ढोल, ढोलक, ड्रम, तबला, डमरू
  ml: ചെണ്ട, ഡ്രം, മദ്ദളം
  hi-Latn: dhol(|ak), tabla
  ml-Latn: chenda
- label: music notes
  props: [music-notes]
  en: music(|al) note, tune, melody, 🎵, 🎶
  fr: note de musique, mélodie
  hi: धुन, सुर, सरगम
  ml: ഈണം, സ്വരം
  hi-Latn: dhun, sargam
  ml-Latn: eenam
- label: a bell
  props: [bell]
  en: bell, ding dong, 🔔
  fr: cloche(|tte), grelot
  hi: घंटी, घण्टी
  ml: മണി, ബെൽ, ബെല്ല്
  hi-Latn: ghanti
  ml-Latn: mani
- label: a whistle
  props: [whistle]
  en: whistle
  fr: sifflet
  hi: सीटी
  ml: വിസിൽ, പീപ്പി
  hi-Latn: seeti
  ml-Latn: peeppi
- label: bubbles
  props: [bubbles]
  en: bubble, soap bubble, 🫧
  fr: bulle, bulle de savon
  hi: बुलबुला
  ml: കുമിള, സോപ്പുകുമിള
  hi-Latn: bulbul(a|e)
  ml-Latn: kumila
- label: a rubber duck
  props: [rubber-duck]
  en: (rubber|bath|toy) duck(|y|ie)
  fr: canard (en plastique|de bain|en caoutchouc)
  hi: रब(ड़|र) की (बत्तख़|बतख़)
  ml: റബ്ബർ താറാവ്, കളിത്താറാവ്
  hi-Latn: rubber ki bat(t|)akh
  ml-Latn: rubber tha(a|)ra(a|)vu
- label: a crown
  props: [crown, crown-flying]
  en: crown, tiara, 👑
  fr: couronne, diadème
  hi: मुकुट, ताज
  ml: കിരീടം
  hi-Latn: mukut, taaj
  ml-Latn: kireedam
- label: a flag
  props: [flag]
  en: flag
  fr: drapeau, fanion
  hi: झंडा, झंडी, झण्डा
  ml: കൊടി, പതാക
  hi-Latn: jhand(a|i|e)
  ml-Latn: kodi
- label: a sandcastle
  props: [sandcastle, sandcastle-fallen]
  en: sandcastle, sand castle
  fr: château de sable
  hi: रेत का (क़िला|महल|घर), घरौंदा
  ml: മണൽക്കൊട്ടാരം, മണൽ കൊട്ടാരം, മണൽവീട്
  hi-Latn: ret ka (qila|kila|mahal|ghar), gharaunda
  ml-Latn: manalk(k|)otta(a|)ram
- label: a bucket
  props: [bucket, frog-in-bucket, tap-bucket]
  en: bucket, pail
  fr: seau
  hi: बाल्टी
  ml: ബക്കറ്റ്, തൊട്ടി
  hi-Latn: ba(a|)lti
  ml-Latn: thotti
- label: a spade
  props: [spade]
  en: spade, shovel, trowel
  fr: pelle, bêche
  hi: फावड़ा, बेलचा, खुरपी
  ml: തൂമ്പ, മൺവെട്ടി, കോരിക
  hi-Latn: (ph|f)a(a|)(w|v)da, khurpi
  ml-Latn: thoomba, manvetti
- label: a present
  props: [gift, gift-open]
  en: present, gift, parcel, 🎁
  fr: cadeau, paquet, colis
  hi: तोहफ़ा, उपहार, गिफ़्ट
  ml: സമ്മാനം, സമ്മാനപ്പൊതി, ഗിഫ്റ്റ്
  hi-Latn: to(h|)f(a|e), upha(a|)r
  ml-Latn: samma(a|)nam

# Books and art
- label: a book
  props: [book, book-torn, book-mended]
  en: book, storybook, reading, 📖, 📚
  fr: livre, album, lecture, lire
  hi: किताब, पुस्तक
  ml: പുസ്തകം, ബുക്ക്, കഥാപുസ്തകം, വായന
  hi-Latn: kita(a|)b(|en|ein), pustak
  ml-Latn: pust(h|)akam
- label: crayons
  props: [crayons, crayon]
  en: crayon, pencil, 🖍
  fr: crayon, feutre, crayon de couleur
  hi: क्रेयॉन, क्रेयोन, पेंसिल, मोम रंग
  ml: ക്രയോൺ, പെൻസിൽ, ചായപ്പെൻസിൽ
  hi-Latn: pensil
  ml-Latn: crayon
- label: a drawing
  topic: painting
  props: [drawing, easel-painted, easel-purple, easel-gold]
  en: drawing, picture
  fr: dessin, tableau
  hi: चित्र, तस्वीर, ड्रॉइंग, ड्राइंग
  ml: ചിത്രം, പടം
  hi-Latn: chitra, tas(v|w)(ee|i)r
  ml-Latn: chithram, padam
- label: an easel
  props: [easel-painted, easel-blank, easel-purple, easel-gold]
  en: easel, canvas
  fr: chevalet, toile
  hi: ईज़ल, कैनवास
  ml: ഈസൽ, കാൻവാസ്, ക്യാൻവാസ്
  hi-Latn: kainvas
  ml-Latn: canvasil
- label: paints
  topic: painting
  props: [paint-pots, paint-spilled]
  en: paint, paintbrush, paint (pot|brush), 🎨
  fr: peinture, pinceau, gouache
  hi: पेंट, कूची, रंगों
  ml: ചായം, പെയിന്റ്
  hi-Latn: koochi, rangon
  ml-Latn: cha(a|)yam
- label: a letter
  props: [letter]
  en: letter, envelope, postcard, mail, ✉
  fr: lettre, enveloppe, courrier, carte postale
  hi: चिट्ठी, ख़त, पत्र, लिफ़ाफ़ा
  ml: കത്ത്, എഴുത്ത്
  hi-Latn: chit(t|)hi, lifa(a|)fa
  ml-Latn: kathu, ezhuthu
- label: a map
  props: [map]
  en: map, treasure map, 🗺
  fr: carte, carte au trésor
  hi: नक़्शा, मानचित्र
  ml: ഭൂപടം
  hi-Latn: na(k|q)sh(a|e)
  ml-Latn: bhoopadam

# Things at home
- label: an umbrella
  props: [umbrella]
  en: umbrella, brolly, ☂, ☔
  fr: parapluie, ombrelle
  hi: छाता, छतरी
  ml: കുട
  hi-Latn: chha(a|)ta, ch(h|)at(a|)ri
  ml-Latn: kuda
- label: a lantern
  props: [lantern-lit, lantern]
  en: lantern, lamp, torch, flashlight
  fr: lanterne, lampe, lampion
  hi: लालटेन, कंदील, लैंप, टॉर्च
  ml: റാന്തൽ, വിളക്ക്, ടോർച്ച്
  hi-Latn: la(a|)lten, kandeel
  ml-Latn: ra(a|)nthal, vilakk(|u)
- label: a blanket
  props: [blanket]
  en: blanket, blankie, blanky, quilt, duvet
  fr: couverture, couette, plaid
  hi: कंबल, कम्बल, रज़ाई, चादर
  ml: പുതപ്പ്, കമ്പിളി
  hi-Latn: kambal, ra(z|j)a(a|)i, cha(a|)dar
  ml-Latn: puthapp(|u), kambili
- label: a towel
  props: [towel]
  en: towel
  fr: serviette
  hi: तौलिया, गमछा
  ml: തോർത്ത്, ടവൽ
  hi-Latn: t(au|o)liya
  ml-Latn: thorth(|u)
- label: a scarf
  props: [scarf]
  en: scarf, muffler, shawl, 🧣
  fr: écharpe, cache nez, châle
  hi: मफ़लर, गुलूबंद, स्कार्फ़, शॉल
  ml: മഫ്ലർ, സ്കാർഫ്, ഷാൾ
  hi-Latn: maflar, guluband
  ml-Latn: maflar
- label: a hat
  props: [hat, hat-nest, hat-chicks]
  en: hat, sunhat, sun hat, cap, 👒
  fr: chapeau, casquette, bonnet
  hi: टोपी, टोप, हैट
  ml: തൊപ്പി
  hi-Latn: topi
  ml-Latn: thoppi
- label: shoes
  props: [shoes, shoes-untied]
  en: shoe, shoelace, lace, sneaker, trainer, boot, sandal, 👟
  fr: chaussure, soulier, lacet, botte, chausson
  hi: जूता, जूती, चप्पल, फ़ीता
  ml: ഷൂ, ഷൂസ്, ചെരിപ്പ്, ചെരുപ്പ്
  hi-Latn: j(oo|u)t(a|e), chappal
  ml-Latn: cher(i|u)pp(|u)
- label: a backpack
  props: [backpack]
  en: backpack, bag, school bag, schoolbag, rucksack, satchel, 🎒
  fr: cartable, sac, sac à dos
  hi: बस्ता, बैग, थैला, स्कूल बैग
  ml: ബാഗ്, സഞ്ചി, സ്കൂൾ ബാഗ്
  hi-Latn: bast(a|e), thaila
  ml-Latn: sanchi
- label: a suitcase
  props: [suitcase]
  en: suitcase, luggage, 🧳
  fr: valise, bagage
  hi: सूटकेस, अटैची
  ml: സ്യൂട്ട്കേസ്, യാത്രാപ്പെട്ടി
  hi-Latn: ataichi
  ml-Latn: suitcase
- label: a ticket
  props: [ticket]
  en: ticket
  fr: ticket, billet
  hi: टिकट
  ml: ടിക്കറ്റ്
  hi-Latn: tikat
  ml-Latn: tikkattu
- label: a railway signal
  props: [signal-green, signal-red]
  en: signal, railway signal, (traffic|red|green) light
  fr: signal, feu (rouge|vert)
  hi: सिग्नल, (लाल|हरी) बत्ती
  ml: സിഗ്നൽ
  hi-Latn: (laal|lal|hari) batti
  ml-Latn: signal
- label: a basket
  props: [basket-full, basket-empty]
  en: basket, picnic, hamper, fruit, 🧺
  fr: panier, corbeille, pique nique
  hi: टोकरी, डलिया, पिकनिक, फल
  ml: കൊട്ട, കുട്ട, കൂട, പിക്നിക്, പഴങ്ങൾ
  hi-Latn: tokri, phal
  ml-Latn: kotta, kooda
- label: a vase
  props: [vase, vase-broken, vase-mended]
  en: vase
  fr: vase
  hi: फूलदान, गुलदान
  ml: പൂപ്പാത്രം, പൂച്ചെപ്പ്
  hi-Latn: phoolda(a|)n, gulda(a|)n
  ml-Latn: pooppa(a|)thram
- label: a toothbrush
  topic: dentist
  props: [toothbrush]
  en: toothbrush, tooth brush, toothpaste, brush, 🪥
  fr: brosse à dents, dentifrice
  hi: टूथब्रश, ब्रश
  ml: ബ്രഷ്, ടൂത്ത്ബ്രഷ്, ടൂത്ത് ബ്രഷ്
  hi-Latn: burush
  ml-Latn: brush
- label: a stethoscope
  topic: doctor
  props: [stethoscope]
  en: stethoscope, 🩺
  fr: stéthoscope
  hi: स्टेथ(ो|ॉ)स्कोप, आला
  ml: സ്റ്റെത(|ോ)സ്കോപ്പ്, സ്റ്റെത്ത്
  hi-Latn: aala
  ml-Latn: steth
- label: a door
  props: [door]
  en: door(|way), 🚪
  fr: (la|une) porte
  hi: दरवाज़ा, किवाड़
  ml: വാതിൽ, കതക്
  hi-Latn: dar(w|v)a(a|)(z|j)(a|e)
  ml-Latn: va(a|)thil, kathaku
- label: a tap
  props: [tap-dripping, tap-bucket]
  en: tap, faucet, water
  fr: robinet, eau
  hi: नल, टोंटी, पानी
  ml: ടാപ്പ്, പൈപ്പ്, വെള്ളം
  hi-Latn: nal, pa(a|)ni
  ml-Latn: vellam
- label: a bin
  props: [bin]
  en: bin, dustbin, (trash|garbage) can, recycl*
  fr: poubelle
  hi: कूड़ेदान, कूड़ादान, डस्टबिन
  ml: ചവറ്റുകുട്ട, ചവറ്റുകൊട്ട, കുപ്പത്തൊട്ടി
  hi-Latn: k(oo|u)deda(a|)n
  ml-Latn: chavattuk(o|u)tta
- label: litter
  props: [litter]
  en: litter, rubbish, trash, garbage, wrapper
  fr: déchet, ordure, détritus
  hi: कूड़ा, कचरा
  ml: ചവറ്, ചപ്പുചവറ്, മാലിന്യം
  hi-Latn: kooda kachra, kach(a|)ra
  ml-Latn: chavar(|u), ma(a|)linyam
- label: a spoon
  props: [spoon]
  en: spoon, 🥄
  fr: cuill(ère|er)
  hi: चम्मच, चमचा
  ml: സ്പൂൺ, കരണ്ടി, തവി
  hi-Latn: cham(m|)ach
  ml-Latn: karandi, thavi

# Food
- label: an apple
  props: [apple]
  en: apple, 🍎
  fr: pomme
  hi: सेब
  ml: ആപ്പിൾ
  hi-Latn: seb
  ml-Latn: aappil
- label: a banana
  props: [banana]
  en: banana, bananna, 🍌
  fr: banane
  hi: केला
  ml: പഴം, വാഴപ്പഴം, ഏത്തപ്പഴം, നേന്ത്രപ്പഴം
  hi-Latn: kel(a|e)
  ml-Latn: pazham, ethappazham
- label: a mango
  props: [mango, mango-tree]
  en: mango, 🥭
  fr: mangue
  hi: आम
  ml: മാങ്ങ, മാമ്പഴം
  hi-Latn: aam
  ml-Latn: ma(a|)nga, ma(a|)m(b|p)azham
- label: a carrot
  props: [carrot]
  en: carrot, 🥕
  fr: carotte
  hi: गाजर
  ml: കാരറ്റ്, ക്യാരറ്റ്
  hi-Latn: ga(a|)jar
  ml-Latn: carrot
- label: a pumpkin
  props: [pumpkin]
  en: pumpkin, 🎃
  fr: citrouille, potiron, courge
  hi: कद्दू
  ml: മത്തങ്ങ, മത്തൻ
  hi-Latn: kadd(u|oo)
  ml-Latn: mathanga
- label: milk
  props: [milk]
  en: milk, cup, mug, 🥛
  fr: lait, tasse, lolo
  hi: दूध, दुद्दू, कप
  ml: പാൽ, കപ്പ്
  hi-Latn: d(oo|u)dh, dudu
  ml-Latn: paal(|u)
- label: a bowl of rice
  props: [rice-bowl]
  en: rice, bowl
  fr: riz, bol
  hi: चावल, भात, खिचड़ी, कटोरी
  ml: ചോറ്, ചോർ, കഞ്ഞി, മാമു
  hi-Latn: cha(a|)(w|v)al, bha(a|)t, khich(d|r)i
  ml-Latn: choru, kanji
- label: a dosa
  props: [dosa]
  en: dosa, dosai
  fr: dosa
  hi: डोसा, दोसा
  ml: ദോശ
  hi-Latn: dosa
  ml-Latn: dosha
- label: a bowl of batter
  props: [batter-bowl, batter-risen]
  en: batter, dough
  fr: pâte
  hi: घोल, आटा
  ml: ദോശമാവ്, അരിമാവ്
  hi-Latn: ghol, a(a|)tta
  ml-Latn: doshama(a|)vu
- label: bread
  props: [bread]
  en: bread, toast, loaf, sandwich, 🍞
  fr: pain, tartine, baguette
  hi: ब्रेड, डबल रोटी, डबलरोटी, पाव
  ml: ബ്രെഡ്, ബ്രഡ്, റൊട്ടി
  hi-Latn: double roti, pav
  ml-Latn: rotti
- label: a cake
  props: [cake]
  en: cake, cupcake, candle, 🎂, 🍰
  fr: gâteau, bougie
  hi: केक
  ml: കേക്ക്
  hi-Latn: kek
  ml-Latn: kekku
- label: a cookie
  props: [cookie, cookies-plate, cookie-halves, cookies-crumbs]
  en: cookie, biscuit, bikkie, 🍪
  fr: biscuit, petit gâteau
  hi: बिस्क(ु|ि|)ट, बिस्किट, कुकी
  ml: ബിസ്ക(്ക|)റ്റ്, കുക്കി
  hi-Latn: bisk(u|oo|i)t
  ml-Latn: biskat(|tu)
- label: an ice cream
  props: [ice-cream]
  en: ice cream, icecream, 🍦
  fr: glace, crème glacée
  hi: आइसक्रीम, आइस क्रीम, क़ुल्फ़ी
  ml: ഐസ്ക്രീം, ഐസ് ക്രീം, ഐസ്ക്രീമ*
  hi-Latn: kulfi
  ml-Latn: aiskreem
- label: an egg
  props: [egg, egg-cracked, egg-hatched]
  en: egg, 🥚
  fr: œuf
  hi: अंडा, अण्डा
  ml: മുട്ട
  hi-Latn: and(a|e|aa)
  ml-Latn: mutta

# Plants
- label: a flower
  props: [flower, flowers-blooming, flowerpot-bloom, flowers-wilted]
  en: flower, sunflower, daisy, blossom, 🌻, 🌸, 🌼
  fr: fleur, tournesol, marguerite, pâquerette
  hi: फूल, सूरजमुखी
  ml: പൂവ്, പൂക്കൾ, പൂ, സൂര്യകാന്തി
  hi-Latn: phool(|on)
  ml-Latn: poov(|u), pookkal
- label: a potted plant
  topic: gardening
  props: [flowerpot-sprout, flowerpot-seed, flowerpot-bloom, flowerpot-wilted]
  en: plant, potted plant, flowerpot, (flower|plant) pot, seed, seedling, sprout, 🌱
  fr: plante, pot de fleur, graine
  hi: पौधा, गमला, बीज, अंकुर
  ml: ചെടി, ചെടിച്ചട്ടി, പൂച്ചട്ടി, വിത്ത്
  hi-Latn: p(au|o)dh(a|e), gaml(a|e), beej
  ml-Latn: chedi, vithu
- label: a watering can
  props: [watering-can]
  en: watering can, watering
  fr: arrosoir, arroser
  hi: हज़ारा, फ़व्वारा, सींच*
  ml: പൂവാളി, നനയ്ക്ക*
  hi-Latn: haza(a|)ra, seench*
  ml-Latn: poova(a|)li
- label: a tree
  props: [fruit-tree, mango-tree, mango-tree-bare, sapling]
  en: tree, (apple|fruit) tree, orchard, 🌳
  fr: arbre, pommier, verger
  hi: पेड़, वृक्ष
  ml: മരം, വൃക്ഷം, മരച്ചുവട്
  hi-Latn: ped
  ml-Latn: maram
- label: a mango tree
  props: [mango-tree, mango-tree-bare]
  en: mango tree
  fr: manguier
  hi: आम का पेड़
  ml: മാവ്, മാഞ്ചുവട്, തേന്മാവ്
  hi-Latn: aam (ka|ke) ped
  ml-Latn: maavu
- label: a sapling
  props: [sapling]
  en: sapling, (young|baby) tree
  fr: arbrisseau, jeune (arbre|pousse)
  hi: पौध, नन्हा पेड़
  ml: തൈ, മരത്തൈ
  hi-Latn: paudh
  ml-Latn: marathai
- label: a bush
  props: [bush]
  en: bush, hedge, shrub
  fr: buisson, haie, arbuste
  hi: झाड़ी
  ml: കുറ്റിച്ചെടി, കുറ്റിക്കാട്
  hi-Latn: jha(a|)(d|r)i
  ml-Latn: kuttichedi
- label: a leaf
  props: [leaf]
  en: leaf, autumn, 🍂
  fr: feuille, automne
  hi: पत्ता, पत्ती, पतझड़
  ml: ഇല, കരിയില
  hi-Latn: patt(a|e)
  ml-Latn: ila
- label: a log
  props: [log]
  en: log, tree trunk
  fr: bûche, rondin, tronc
  hi: लट्ठा, लकड़ी
  ml: മരത്തടി, തടി, വിറക്
  hi-Latn: lak(a|)di
  ml-Latn: marathadi

# Small animals
- label: a bird
  props: [bird]
  en: bird(|ie|y), sparrow, robin, bluebird, 🐦
  fr: oiseau, moineau, cui cui
  hi: चिड़िया, पक्षी, पंछी, गौरैया
  ml: കിളി, പക്ഷി, കുരുവി
  hi-Latn: chi(d|r)iya, pakshi, panch(h|)i
  ml-Latn: kili, kuruvi
- label: a nest
  props: [nest-chicks, nest-empty, hat-nest, hat-chicks]
  en: nest, chick, baby bird
  fr: nid, oisillon, poussin
  hi: घोंसला, चूज़ा
  ml: കിളിക്കൂട്, പക്ഷിക്കൂട്, കൂട്, കിളിക്കുഞ്ഞ്
  hi-Latn: ghon(s|sa)l(a|e), chooz(a|e)
  ml-Latn: kilikkood(|u), koodu
- label: a butterfly
  props: [butterfly]
  en: butterfly, 🦋
  fr: papillon
  hi: तितली
  ml: പൂമ്പാറ്റ, ചിത്രശലഭം, ശലഭം
  hi-Latn: tit(a|)li(|yan)
  ml-Latn: poom(b|p)a(a|)tta
- label: a bee
  props: [bee]
  en: bee, (bumble|honey)bee, (bumble|honey) bee, 🐝
  fr: abeille, bourdon
  hi: मधुमक्खी, भौंरा, भँवरा
  ml: തേനീച്ച
  hi-Latn: madhumak(k|)hi
  ml-Latn: theneecha
- label: a fish
  props: [fish-bowl]
  en: fish(|y|ie), goldfish, fish (bowl|tank), aquarium, 🐟, 🐠
  fr: poisson, poisson rouge
  hi: मछली
  ml: മീൻ, മത്സ്യം, സ്വർണ(|്ണ)മത്സ്യം, മീമി
  hi-Latn: mach(h|ha|)li
  ml-Latn: meen
- label: a frog
  props: [frog, frog-in-bucket]
  en: frog(|gy|gie), toad, 🐸
  fr: grenouille, crapaud
  hi: मेंढक, मेढक
  ml: തവള, മാക്രി
  hi-Latn: m(e|ai)nd(h|)ak
  ml-Latn: thavala
- label: a snail
  props: [snail]
  en: snail, 🐌
  fr: escargot
  hi: घोंघा
  ml: ഒച്ച്
  hi-Latn: ghongha
  ml-Latn: och(u|chu)
- label: a ladybird
  props: [ladybird]
  en: ladybird, ladybug, lady (bird|bug), beetle, bug, insect, 🐞
  fr: coccinelle, insecte, scarabée
  hi: लेडीबर्ड, लेडीबग, सोनपंखी, बीरबहूटी, कीड़ा
  ml: വണ്ട്, പുള്ളിവണ്ട്, ലേഡിബേർഡ്
  hi-Latn: sonpankhi, k(ee|i)da
  ml-Latn: vandu

# Outdoors
- label: a star
  props: [star, star-dim, star-falling]
  en: star, shooting star, twinkle, ⭐, 🌟
  fr: étoile, étoile filante
  hi: तारा, सितारा
  ml: നക്ഷത്രം, താരകം
  hi-Latn: ta(a|)r(a|e), sita(a|)r(a|e)
  ml-Latn: nakshat(h|)ram
- label: a rain cloud
  props: [rain-cloud]
  en: cloud, rain cloud, raincloud, ☁
  fr: nuage
  hi: बादल, मेघ
  ml: മേഘം, മഴമേഘം
  hi-Latn: ba(a|)dal
  ml-Latn: megham
- label: a puddle
  props: [puddle]
  en: puddle, (muddy|mud) puddle
  fr: flaque, flaque d’eau
  hi: डबरा, पानी का गड्ढा, कीचड़
  ml: വെള്ളക്കെട്ട്, ചെളിവെള്ളം, വെള്ളക്കുഴി
  hi-Latn: dabra, keechad
  ml-Latn: chelivellam, vellakkettu
- label: a splash
  props: [water-splash]
  en: splash(|ing), splosh, 💦
  fr: éclabouss(ure|er), plouf
  hi: छपाक, छींटा
  ml: വെള്ളം തെറി*
  hi-Latn: chhapa(a|)k
  ml-Latn: vellam theri*
- label: a wave
  props: [sea-wave]
  en: wave, 🌊
  fr: vague
  hi: लहर
  ml: തിര, തിരമാല
  hi-Latn: l(e|a)h(e|a)r, l(e|a)hr(en|ein)
  ml-Latn: thira, thirama(a|)la
- label: a shell
  props: [shell]
  en: shell, seashell, sea shell, conch, 🐚
  fr: coquillage
  hi: सीप, सीपी, शंख
  ml: കക്ക, ചിപ്പി, ശംഖ്
  hi-Latn: seep(|i), shankh
  ml-Latn: chippi, shankhu
- label: a rock
  props: [rock, boulder]
  en: rock, boulder
  fr: rocher, roche
  hi: चट्टान, पत्थर
  ml: പാറ, പാറക്കല്ല്
  hi-Latn: chatta(a|)n, pat(t|)har
  ml-Latn: paara
- label: a pebble
  props: [pebble]
  en: pebble, stone
  fr: caillou, galet, (une|la|de|des|les) pierre
  hi: कंकड़, कंकर
  ml: കല്ല്, വെള്ളാരങ്കല്ല്
  hi-Latn: kanka(d|r)
  ml-Latn: kallu
- label: stepping stones
  props: [stepping-stones]
  en: stepping stone, stream, brook
  fr: gué, pierres de gué, ruisseau
  hi: पत्थरों का रास्ता, नाला
  ml: ചവിട്ടുകല്ല്, തോട്, അരുവി
  hi-Latn: naala
  ml-Latn: aruvi, thodu
- label: a gem
  props: [gem]
  en: gem(|stone), jewel, ruby, diamond, crystal, 💎
  fr: joyau, bijou, rubis, diamant, (|une|la) pierre précieuse
  hi: हीरा, रत्न, मणि, माणिक
  ml: രത്നം, മാണിക്യം, വജ്രം
  hi-Latn: h(ee|i)ra, ratna
  ml-Latn: rat(h|)nam, ma(a|)nikyam
- label: treasure
  props: [treasure-pile]
  en: treasure, treasure (hunt|chest), gold coin
  fr: trésor, chasse au trésor
  hi: ख़ज़ाना
  ml: നിധി
  hi-Latn: kha(z|j)a(a|)n(a|e)
  ml-Latn: nidhi
- label: a snowman
  topic: snow
  props: [snowman]
  en: snowm(a|e)n, snow man, ⛄, ☃
  fr: bonhomme de neige
  hi: स्नोमैन, हिममानव, बर्फ़ का (पुतला|आदमी|गुड्डा)
  ml: മഞ്ഞുമനുഷ്യൻ, മഞ്ഞ് മനുഷ്യൻ
  hi-Latn: barf ka putla
  ml-Latn: manjumanushyan
- label: a snowdrift
  props: [snow-pile]
  en: snowdrift, snow (drift|pile), (pile|heap) of snow
  fr: congère, tas de neige
  hi: बर्फ़ का ढेर
  ml: മഞ്ഞുകൂന, മഞ്ഞുകൂമ്പാരം
  hi-Latn: barf ka dher
  ml-Latn: manjukoona
- label: footprints
  props: [footprints-dinosaur, footprints-paint]
  en: footprint, (foot|paw) print, pawprint
  fr: empreinte, trace de (pas|patte)
  hi: (पैर|पंजा) का निशान, पदचिह्न
  ml: കാൽപ്പാട്, കാൽപാട്, കാലടയാളം
  hi-Latn: pairon ke nisha(a|)n
  ml-Latn: ka(a|)lp(p|)a(a|)d(|u)
- label: a puff of smoke
  props: [smoke-puff]
  en: smoke, puff of smoke, steam
  fr: fumée, vapeur
  hi: धुआँ, धुएँ, भाप
  ml: പുക, ആവി
  hi-Latn: dhua(a|)n, bha(a|)p
  ml-Latn: puka
- label: a big shadow
  topic: dark
  props: [shadow-giant]
  en: shadow
  fr: ombre
  hi: परछाई, परछाईं, साया
  ml: നിഴൽ
  hi-Latn: parch(h|)a(a|)i
  ml-Latn: nizhal
