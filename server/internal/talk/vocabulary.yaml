# The values of .Item, keyed by the subject of a step. ids are illustration kit ids. A figure whose id
# is not listed is never asked about.

# The sound of each companion. It is a whole exclamation.
creature:
  - {ids: [dragon], en: 'Huff, puff', hi: फूँ-फूँ, ml: ഫൂ ഫൂ, fr: 'Pfff, pfff'}
  - {ids: [elephant], en: 'Toot, toot', hi: पौंऽऽ, ml: പ്രാം, fr: 'Pouêt, pouêt'}
  - {ids: [puppy], en: 'Woof, woof', hi: भौं-भौं, ml: ബൗ ബൗ, fr: 'Ouaf, ouaf'}
  - {ids: [kitten], en: Miaow, hi: म्याऊँ, ml: മ്യാവൂ, fr: Miaou}
  - {ids: [rabbit], en: 'Sniff, sniff', hi: कुटुर-कुटुर, ml: കറുമുറു, fr: 'Crounch, crounch'}
  - {ids: [bear], en: Grrr, hi: गुर्र-गुर्र, ml: ഗർർ, fr: Grrr}
  - {ids: [monkey], en: 'Ooh-ooh, aah-aah', hi: खों-खों, ml: ഖീ ഖീ, fr: 'Hou-hou, ha-ha'}
  - {ids: [lion], en: Roar, hi: ग्राऽऽ, ml: ഗ്രാർ, fr: Roaaar}
  - {ids: [calf], en: Moo, hi: म्बाँ, ml: ഇമ്പേ, fr: Meuh}
  - {ids: [dinosaur], en: Raaah, hi: राऽऽ, ml: റാർ, fr: Graou}
  - {ids: [duckling], en: 'Quack, quack', hi: क्वैक-क्वैक, ml: ക്വാ ക്വാ, fr: 'Coin, coin'}
  - {ids: [engine], en: 'Choo, choo', hi: छुक-छुक, ml: കൂ കൂ, fr: 'Tchou, tchou'}
  - {ids: [robot], en: 'Beep, boop', hi: बीप-बीप, ml: ബീപ് ബീപ്, fr: 'Bip, bip'}

# The child's pose, as the predicate after the child's name. Hindi uses ने, which needs no gender.
action:
  - {ids: [run], en: is running, hi: ने दौड़ लगाई, ml: ഓടുന്നു, fr: court}
  - {ids: [walk, hand-in-hand], en: is walking, hi: ने सैर की, ml: നടക്കുന്നു, fr: marche}
  - {ids: [wave], en: is waving, hi: ने हाथ हिलाया, ml: കൈ വീശുന്നു, fr: fait coucou}
  - {ids: [point], en: is pointing, hi: ने इशारा किया, ml: വിരൽ ചൂണ്ടുന്നു, fr: montre du doigt}
  - {ids: [cheer], en: has both arms up, hi: ने दोनों हाथ उठाए, ml: രണ്ടു കൈയും പൊക്കുന്നു, fr: lève les bras}
  - {ids: [reach-up], en: is reaching up, hi: ने हाथ ऊपर किया, ml: കൈ നീട്ടുന്നു, fr: tend le bras}
  - {ids: [push], en: is pushing, hi: ने ज़ोर लगाया, ml: തള്ളുന്നു, fr: pousse fort}
  - {ids: [think], en: is thinking, hi: ने कुछ सोचा, ml: ആലോചിക്കുന്നു, fr: réfléchit}
  - {ids: [kneel], en: is kneeling, hi: ने झुककर देखा, ml: മുട്ടുകുത്തുന്നു, fr: se met à genoux}
  - {ids: [sit], en: is sitting down, hi: ने बैठकर आराम किया, ml: ഇരിക്കുന്നു, fr: s’assoit}
  - {ids: [hug, embrace], en: is giving a hug, hi: ने झप्पी दी, ml: കെട്ടിപ്പിടിക്കുന്നു, fr: fait un câlin}

# The child's expression: an invariable adjective in English and Hindi, a noun in Malayalam, and the
# predicate after "tu" in French.
feeling:
  - {ids: [happy, laugh, smile], en: happy, hi: खुश, ml: സന്തോഷം, fr: es de bonne humeur}
  - {ids: [content], en: calm, hi: शांत, ml: സമാധാനം, fr: es tranquille}
  - {ids: [wonder], en: surprised, hi: हैरान, ml: അത്ഭുതം, fr: n’en reviens pas}
  - {ids: [sad], en: sad, hi: उदास, ml: സങ്കടം, fr: es triste}
  - {ids: [worried], en: worried, hi: परेशान, ml: പേടി, fr: t’inquiètes}
  - {ids: [cross], en: cross, hi: नाराज़, ml: ദേഷ്യം, fr: es en colère}

# Singular inanimate nouns, with the definite article in English and French.
object:
  - {ids: [apple], en: the apple, hi: सेब, ml: ആപ്പിൾ, fr: la pomme}
  - {ids: [backpack], en: the backpack, hi: बस्ता, ml: ബാഗ്, fr: le sac à dos}
  - {ids: [ball], en: the ball, hi: गेंद, ml: പന്ത്, fr: le ballon}
  - {ids: [balloon], en: the balloon, hi: गुब्बारा, ml: ബലൂൺ, fr: le ballon}
  - {ids: [banana], en: the banana, hi: केला, ml: പഴം, fr: la banane}
  - {ids: [basket-full, basket-empty], en: the basket, hi: टोकरी, ml: കുട്ട, fr: le panier}
  - {ids: [batter-bowl, batter-risen, rice-bowl], en: the bowl, hi: कटोरा, ml: പാത്രം, fr: le bol}
  - {ids: [bell], en: the bell, hi: घंटी, ml: മണി, fr: la cloche}
  - {ids: [bin], en: the bin, hi: कूड़ेदान, ml: ചവറ്റുകുട്ട, fr: la poubelle}
  - {ids: [blanket], en: the blanket, hi: कंबल, ml: പുതപ്പ്, fr: la couverture}
  - {ids: [blocks-tower], en: the tower, hi: मीनार, ml: ഗോപുരം, fr: la tour}
  - {ids: [book, book-torn, book-mended], en: the book, hi: किताब, ml: പുസ്തകം, fr: le livre}
  - {ids: [bread], en: the bread, hi: ब्रेड, ml: ബ്രെഡ്, fr: le pain}
  - {ids: [bucket, tap-bucket, frog-in-bucket], en: the bucket, hi: बाल्टी, ml: ബക്കറ്റ്, fr: le seau}
  - {ids: [bush], en: the bush, hi: झाड़ी, ml: കുറ്റിച്ചെടി, fr: le buisson}
  - {ids: [cake], en: the cake, hi: केक, ml: കേക്ക്, fr: le gâteau}
  - {ids: [carrot], en: the carrot, hi: गाजर, ml: കാരറ്റ്, fr: la carotte}
  - {ids: [cookie, cookie-halves], en: the biscuit, hi: बिस्कुट, ml: ബിസ്കറ്റ്, fr: le biscuit}
  - {ids: [crayon], en: the crayon, hi: क्रेयॉन, ml: ക്രയോൺ, fr: le crayon}
  - {ids: [crown, crown-flying], en: the crown, hi: ताज, ml: കിരീടം, fr: la couronne}
  - {ids: [doll], en: the doll, hi: गुड़िया, ml: പാവ, fr: la poupée}
  - {ids: [door], en: the door, hi: दरवाज़ा, ml: വാതിൽ, fr: la porte}
  - {ids: [dosa], en: the dosa, hi: डोसा, ml: ദോശ, fr: le dosa}
  - {ids: [drawing, easel-painted, easel-purple, easel-gold], en: the drawing, hi: चित्र, ml: ചിത്രം, fr: le dessin}
  - {ids: [drum], en: the drum, hi: ढोल, ml: ചെണ്ട, fr: le tambour}
  - {ids: [egg, egg-cracked], en: the egg, hi: अंडा, ml: മുട്ട, fr: l’œuf}
  - {ids: [flag], en: the flag, hi: झंडी, ml: കൊടി, fr: le drapeau}
  - {ids: [flower, flowerpot-bloom, flowerpot-wilted], en: the flower, hi: फूल, ml: പൂവ്, fr: la fleur}
  - {ids: [flowerpot-seed, flowerpot-sprout], en: the flowerpot, hi: गमला, ml: ചെടിച്ചട്ടി, fr: le pot}
  - {ids: [fruit-tree, mango-tree, mango-tree-bare], en: the tree, hi: पेड़, ml: മരം, fr: l’arbre}
  - {ids: [gem], en: the jewel, hi: रत्न, ml: രത്നം, fr: le rubis}
  - {ids: [gift, gift-open], en: the present, hi: तोहफ़ा, ml: സമ്മാനം, fr: le cadeau}
  - {ids: [hat, hat-nest, hat-chicks], en: the hat, hi: टोपी, ml: തൊപ്പി, fr: le chapeau}
  - {ids: [ice-cream], en: the ice cream, hi: आइसक्रीम, ml: ഐസ്ക്രീം, fr: la glace}
  - {ids: [kite, kite-torn, kite-grounded], en: the kite, hi: पतंग, ml: പട്ടം, fr: le cerf-volant}
  - {ids: [lantern, lantern-lit], en: the lantern, hi: लालटेन, ml: റാന്തൽ, fr: la lanterne}
  - {ids: [leaf], en: the leaf, hi: पत्ता, ml: ഇല, fr: la feuille}
  - {ids: [letter], en: the letter, hi: चिट्ठी, ml: കത്ത്, fr: la lettre}
  - {ids: [map], en: the map, hi: नक्शा, ml: ഭൂപടം, fr: la carte}
  - {ids: [mango], en: the mango, hi: आम, ml: മാമ്പഴം, fr: la mangue}
  - {ids: [milk], en: the cup, hi: कप, ml: കപ്പ്, fr: la tasse}
  - {ids: [nest-chicks, nest-empty], en: the nest, hi: घोंसला, ml: കിളിക്കൂട്, fr: le nid}
  - {ids: [paper-boat], en: the boat, hi: नाव, ml: തോണി, fr: le bateau}
  - {ids: [puddle], en: the puddle, hi: पानी, ml: വെള്ളം, fr: la flaque}
  - {ids: [pumpkin], en: the pumpkin, hi: कद्दू, ml: മത്തങ്ങ, fr: la citrouille}
  - {ids: [rock, boulder], en: the rock, hi: पत्थर, ml: പാറ, fr: le rocher}
  - {ids: [sandcastle], en: the sandcastle, hi: रेत का महल, ml: മണൽക്കൊട്ടാരം, fr: le château de sable}
  - {ids: [sapling], en: the little tree, hi: पौधा, ml: തൈ, fr: le petit arbre}
  - {ids: [scarf], en: the scarf, hi: मफ़लर, ml: മഫ്ലർ, fr: l’écharpe}
  - {ids: [shell], en: the shell, hi: सीपी, ml: ചിപ്പി, fr: le coquillage}
  - {ids: [signal-red, signal-green], en: the signal, hi: सिग्नल, ml: സിഗ്നൽ, fr: le signal}
  - {ids: [spade], en: the spade, hi: बेलचा, ml: കോരി, fr: la pelle}
  - {ids: [spoon], en: the spoon, hi: चम्मच, ml: സ്പൂൺ, fr: la cuillère}
  - {ids: [star, star-dim], en: the star, hi: तारा, ml: നക്ഷത്രം, fr: l’étoile}
  - {ids: [suitcase], en: the suitcase, hi: सूटकेस, ml: പെട്ടി, fr: la valise}
  - {ids: [teddy], en: the teddy, hi: टेडी, ml: കരടിപ്പാവ, fr: le nounours}
  - {ids: [ticket], en: the ticket, hi: टिकट, ml: ടിക്കറ്റ്, fr: le billet}
  - {ids: [toothbrush], en: the toothbrush, hi: ब्रश, ml: ബ്രഷ്, fr: la brosse à dents}
  - {ids: [toy-box], en: the toy box, hi: खिलौनों का डिब्बा, ml: കളിപ്പാട്ടപ്പെട്ടി, fr: le coffre à jouets}
  - {ids: [toy-bus], en: the bus, hi: बस, ml: ബസ്, fr: le bus}
  - {ids: [toy-car], en: the car, hi: कार, ml: കാർ, fr: la voiture}
  - {ids: [toy-plane], en: the plane, hi: हवाई जहाज़, ml: വിമാനം, fr: l’avion}
  - {ids: [tricycle], en: the tricycle, hi: साइकिल, ml: സൈക്കിൾ, fr: le tricycle}
  - {ids: [umbrella], en: the umbrella, hi: छाता, ml: കുട, fr: le parapluie}
  - {ids: [vase, vase-mended], en: the vase, hi: फूलदान, ml: പൂപ്പാത്രം, fr: le vase}
  - {ids: [whistle], en: the whistle, hi: सीटी, ml: വിസിൽ, fr: le sifflet}

# Props that follow the profile's familiar words, for a profile that has too few.
word:
  - {ids: [ball], en: ball, hi: गेंद, ml: പന്ത്, fr: ballon}
  - {ids: [toy-car], en: car, hi: कार, ml: കാർ, fr: voiture}
  - {ids: [teddy], en: teddy, hi: टेडी, ml: കരടിപ്പാവ, fr: nounours}
  - {ids: [cake], en: cake, hi: केक, ml: കേക്ക്, fr: gâteau}
  - {ids: [toy-bus], en: bus, hi: बस, ml: ബസ്, fr: bus}
  - {ids: [toy-plane], en: plane, hi: हवाई जहाज़, ml: വിമാനം, fr: avion}
