# noun: the value of .Companion, masculine in Hindi and French. oblique: the Hindi form before a
# postposition, where it differs. name: the value of .Helper when the creature is the helper.
creatures:
  dragon:
    en: {noun: dragon, name: Dragon}
    hi: {noun: ड्रैगन, name: ड्रैगन दादा}
    ml: {noun: കുട്ടിഡ്രാഗൺ, name: ഡ്രാഗൺ ചേട്ടൻ}
    fr: {noun: dragon, name: Dragon}
  elephant:
    en: {noun: elephant, name: Elephant}
    hi: {noun: हाथी, name: हाथी दादा}
    ml: {noun: കുട്ടിയാന, name: ആനച്ചേട്ടൻ}
    fr: {noun: éléphant, name: Éléphant}
  puppy:
    en: {noun: puppy, name: Puppy}
    hi: {noun: पिल्ला, oblique: पिल्ले, name: पिल्लू}
    ml: {noun: നായ്ക്കുട്ടി, name: നായ്ക്കുട്ടൻ}
    fr: {noun: chiot, name: Toutou}
  kitten:
    en: {noun: kitten, name: Kitten}
    hi: {noun: बिलौटा, oblique: बिलौटे, name: बिल्ली मौसी}
    ml: {noun: പൂച്ചക്കുട്ടി, name: കുറിഞ്ഞിപ്പൂച്ച}
    fr: {noun: chaton, name: Minou}
  rabbit:
    en: {noun: rabbit, name: Rabbit}
    hi: {noun: खरगोश, name: खरगोश भाई}
    ml: {noun: മുയൽക്കുട്ടി, name: മുയലച്ചൻ}
    fr: {noun: lapin, name: Lapin}
  bear:
    en: {noun: bear, name: Bear}
    hi: {noun: भालू, name: भालू दादा}
    ml: {noun: കരടിക്കുട്ടി, name: കരടിമാമൻ}
    fr: {noun: ourson, name: Ours}
  monkey:
    en: {noun: monkey, name: Monkey}
    hi: {noun: बंदर, name: बंदर मामा}
    ml: {noun: കുട്ടിക്കുരങ്ങൻ, name: കുരങ്ങച്ചൻ}
    fr: {noun: singe, name: Singe}
  lion:
    en: {noun: lion, name: Lion}
    hi: {noun: शेर, name: शेर राजा}
    ml: {noun: സിംഹക്കുട്ടി, name: സിംഹരാജൻ}
    fr: {noun: lion, name: Lion}
  calf:
    en: {noun: calf, name: Little Calf}
    hi: {noun: बछड़ा, oblique: बछड़े, name: बछड़े भाई}
    ml: {noun: പശുക്കുട്ടി, name: പശുക്കിടാവ്}
    fr: {noun: veau, name: Petit Veau}
  dinosaur:
    en: {noun: dinosaur, name: Dino}
    hi: {noun: डायनासोर, name: डायनो दादा}
    ml: {noun: കുട്ടിദിനോസർ, name: ദിനോച്ചേട്ടൻ}
    fr: {noun: dinosaure, name: Dino}
  duckling:
    en: {noun: duckling, name: Duckling}
    hi: {noun: चूज़ा, oblique: चूज़े, name: बत्तख जी}
    ml: {noun: താറാക്കുഞ്ഞ്, name: താറാക്കുട്ടൻ}
    fr: {noun: caneton, name: Caneton}
  engine:
    en: {noun: engine, name: Engine}
    hi: {noun: इंजन, name: इंजन दादा}
    ml: {noun: കുട്ടിത്തീവണ്ടി, name: തീവണ്ടിമാമൻ}
    fr: {noun: train, name: Petit Train}
  robot:
    en: {noun: robot, name: Robot}
    hi: {noun: रोबोट, name: रोबोट भाई}
    ml: {noun: കുട്ടിറോബോട്ട്, name: റോബോച്ചേട്ടൻ}
    fr: {noun: robot, name: Robot}

# Lower-case, unaccented prefixes of the names whose initial h is mute in French.
muteHPrefixes:
  [hadri, harmoni, hector, helen, helia, helie, helio, helois, henri, herbert, hercule, hermance,
   hermin, hermion, herve, hilaire, hippol, honor, horace, hortens, hubert, hugo, hugu, hyacinth]

# A familiar baby cannot speak a plot's person sentence. babbling has one sentence for each of three
# babies, and naming is for the baby that a plot is about.
babySentences:
  en:
    naming: 'Baby’s name was {{.Item}}.'
    babbling: ['“Goo!” said {{.Item}}.', '“Ba-ba!” said {{.Item}}.', 'And {{.Item}} gurgled.']
  hi:
    naming: 'नाम था {{.Item}}।'
    babbling: ['{{.Item}} ने कहा, “गूँ!”', '{{.Item}} ने कहा, “ता!”', '{{.Item}} ने भी देखा।']
  ml:
    naming: 'വാവയുടെ പേര് {{.Item}}.'
    babbling: ['“ഗൂ!” {{.Item}} മൂളി.', '{{.Item}} കൈവീശി.', '{{.Item}} നോക്കിയിരുന്നു.']
  fr:
    naming: 'Bébé s’appelle {{.Item}}.'
    babbling: ['« Areu ! » fait {{.Item}}.', '« Ba ! » dit {{.Item}}.', 'Et {{.Item}} gazouille.']

# A plot's place sentence is about somewhere else. This one is for a page whose setting is the place.
settingSentences:
  en: 'Look, it’s {{.Item}}!'
  hi: 'देखो, यह तो {{.Item}} है!'
  ml: 'നോക്കൂ, ഇതാണ് {{.Item}}!'
  fr: 'Regarde, c’est {{.Item}} !'
