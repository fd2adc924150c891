# The companions of the kit. "baby elephant" is listed so that it is not read as a new baby.
- label: a dragon
  creature: dragon
  props: [dragon-flying]
  en: dragon, 🐉, 🐲, baby dragon
  fr: dragon(|ne|neau), bébé dragon
  hi: ड्रैगन, ड्रेगन
  ml: ഡ്രാഗൺ, കുട്ടിഡ്രാഗൺ, വ്യാളി
  hi-Latn: draigan
  ml-Latn: vya(a|)li
- label: an elephant
  creature: elephant
  en: elephant, elefant, 🐘, baby elephant
  fr: éléphant(|e|eau), bébé éléphant
  hi: हाथी, हथिनी
  ml: ആന, കുട്ടിയാന, ആനക്കുട്ടി, കൊമ്പൻ
  hi-Latn: ha(a|)thi
  ml-Latn: aana, a(a|)nakutty, kuttiya(a|)na
- label: a puppy
  creature: puppy
  en: puppy, pup, dog, dogg(y|ie), woof, bow wow, 🐶, 🐕, baby puppy
  fr: chien(|ne), chiot, toutou, bébé chien
  hi: कुत्ता, पिल्ला, डॉगी, पपी
  ml: നായ, നായ്ക്കുട്ടി, നായക്കുട്ടി, നായ്ക്കൾ, പട്ടി, പട്ടിക്കുട്ടി
  hi-Latn: kutt(a|e), pill(a|e)
  ml-Latn: patti, pattik(k|)utt(i|y), naaya, na(a|)yk(k|)utt(i|y)
- label: a kitten
  creature: kitten
  en: kitten, cat, kitty, pussycat, pussy cat, meow, miaow, 🐱, 🐈, baby kitten
  fr: chat, chaton, minou, minet, miaou, bébé chat
  hi: बिल्ली, बिल्ला, बिलौटा, म्याऊँ
  ml: പൂച്ച, പൂച്ചക്കുട്ടി, പൂച്ചക്കുഞ്ഞ്, മ്യാവൂ
  hi-Latn: billi, billiyan
  ml-Latn: p(oo|u)cha, p(oo|u)chak(k|)utt(i|y)
- label: a rabbit
  creature: rabbit
  en: rabbit, bunny, hare, 🐰, 🐇, baby rabbit
  fr: lapin(|e|ou), lapereau, lièvre, bébé lapin
  hi: ख़रगोश
  ml: മുയൽ, മുയൽക്കുട്ടി, മുയലച്ചൻ
  hi-Latn: khargosh
  ml-Latn: muyal
- label: a bear
  creature: bear
  en: bear, bear cub, 🐻, baby bear
  fr: ours(|e|on), bébé ours
  hi: भालू, रीछ
  ml: കരടി, കരടിക്കുട്ടി
  hi-Latn: bha(a|)l(u|oo)
  ml-Latn: karadi
- label: a monkey
  creature: monkey
  en: monkey, chimp, chimpanzee, ape, 🐵, 🐒, baby monkey
  fr: singe, ouistiti, guenon, bébé singe
  hi: बंदर, बन्दर, बंदरिया, लंगूर
  ml: കുരങ്ങ്, കുരങ്ങൻ, കുട്ടിക്കുരങ്ങൻ, കുരങ്ങച്ചൻ
  hi-Latn: bandar, langoor
  ml-Latn: kurang(an|u)
- label: a lion
  creature: lion
  en: lion(|ess), lion cub, 🦁, baby lion
  fr: lion(|ne|ceau), bébé lion
  hi: शेर, शेरनी, बब्बर शेर
  ml: സിംഹം, സിംഹക്കുട്ടി
  hi-Latn: sher, sherni
  ml-Latn: simham
- label: a calf
  creature: calf
  en: calf, cow, cattle, moo, 🐮, 🐄, baby calf
  fr: veau, vache, meuh, bébé veau
  hi: गाय, बछड़ा, बछिया, गैया
  ml: പശു, പശുക്കുട്ടി, പശുക്കിടാവ്, കിടാവ്
  hi-Latn: gaay, gaiya, bach(h|)(d|r)a
  ml-Latn: pas(h|)u, pas(h|)uk(k|)utt(i|y)
- label: a duckling
  creature: duckling
  en: duck(|ling|y|ie), quack, 🦆, baby duck
  fr: canard, caneton, cane, coin coin, bébé canard
  hi: बत्तख़, बतख़
  ml: താറാവ്, താറാക്കുഞ്ഞ്, താറാവിൻകുഞ്ഞ്
  hi-Latn: bat(t|)a(kh|k)
  ml-Latn: tha(a|)ra(a|)v(|u)
- label: a dinosaur
  topic: dinosaurs
  creature: dinosaur
  en: >
    dinosaur, dino, dinosour, dinasaur, dinasour, t rex, trex, tyrannosaurus, triceratops,
    stegosaurus, brontosaurus, diplodocus, 🦕, 🦖, baby dinosaur
  fr: dinosaure, tyrannosaure, bébé dinosaure
  hi: डाय(ना|नो)(सोर|सौर), डाइनोसॉर, डायनो
  ml: (ദി|ഡി|ഡൈ)നോസർ, കുട്ടിദിനോസർ
  hi-Latn: d(ai|ay)nasor
  ml-Latn: dinosar
- label: a train
  creature: engine
  props: [toy-train]
  seat: steam-train
  settings: [train-carriage]
  en: train, (steam|toy) train, engine, steam engine, locomotive, choo choo, metro, carriage, 🚂
  fr: train, loco, tchou tchou, wagon, tgv
  hi: रेल, रेलगाड़ी, रेल गाड़ी, ट्रेन, इंजन, छुक छुक, छुक छुक गाड़ी
  ml: തീവണ്ടി, ട്രെയിൻ, കുട്ടിത്തീവണ്ടി, തീവണ്ടിയാത്ര
  hi-Latn: r(ai|e)lga(a|)(d|r)i, r(ai|e)l ga(a|)(d|r)i, ch(h|)uk ch(h|)uk
  ml-Latn: th(ee|i)vandi, trainil
- label: a robot
  topic: robots
  creature: robot
  en: robot, robo, 🤖, baby robot
  fr: robot, bébé robot
  hi: रोबोट, रोबॉट
  ml: റോബോട്ട്, യന്ത്രമനുഷ്യൻ
  hi-Latn: robot
  ml-Latn: robottu, yanthramanushyan
