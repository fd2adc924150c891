# English and French common nouns, each with its definite article. The first match wins.
nouns:
  - {en: the airport, fr: l’aéroport}
  - {en: the apartment, fr: l’appartement}
  - {en: the aquarium, fr: l’aquarium}
  - {en: the attic, fr: le grenier}
  - {en: the bakery, fr: la boulangerie}
  - {en: the balcony, fr: le balcon}
  - {en: the barn, fr: la grange}
  - {en: the bathroom, fr: la salle de bain}
  - {en: the beach, fr: la plage}
  - {en: the bedroom, fr: la chambre}
  - {en: the bookshop, fr: la librairie}
  - {en: the bridge, fr: le pont}
  - {en: the bus stop, fr: l’arrêt de bus}
  - {en: the café, fr: le café}
  - {en: the campsite, fr: le camping}
  - {en: the canteen, fr: la cantine}
  - {en: the castle, fr: le château}
  - {en: the cave, fr: la grotte}
  - {en: the church, fr: l’église}
  - {en: the cinema, fr: le cinéma}
  - {en: the circus, fr: le cirque}
  - {en: the classroom, fr: la classe}
  - {en: the clinic, fr: la clinique}
  - {en: the countryside, fr: la campagne}
  - {en: the courtyard, fr: la cour}
  - {en: the daycare, fr: la garderie}
  - {en: the den, fr: la cabane}
  - {en: the fair, fr: la fête foraine}
  - {en: the farm, fr: la ferme}
  - {en: the field, fr: le champ}
  - {en: the forest, fr: la forêt}
  - {en: the fountain, fr: la fontaine}
  - {en: the garage, fr: le garage}
  - {en: the garden, fr: le jardin}
  - {en: the grocery store, fr: l’épicerie}
  - {en: the gurdwara, fr: le gurdwara}
  - {en: the gym, fr: le gymnase}
  - {en: the harbour, fr: le port}
  - {en: the hill, fr: la colline}
  - {en: the hills, fr: les collines}
  - {en: the hospital, fr: l’hôpital}
  - {en: the hotel, fr: l’hôtel}
  - {en: the house, fr: la maison}
  - {en: the island, fr: l’île}
  - {en: the jungle, fr: la jungle}
  - {en: the kindergarten, fr: la maternelle}
  - {en: the kitchen, fr: la cuisine}
  - {en: the lake, fr: le lac}
  - {en: the library, fr: la bibliothèque}
  - {en: the lighthouse, fr: le phare}
  - {en: the living room, fr: le salon}
  - {en: the mall, fr: le centre commercial}
  - {en: the market, fr: le marché}
  - {en: the meadow, fr: la prairie}
  - {en: the merry-go-round, fr: le manège}
  - {en: the metro, fr: le métro}
  - {en: the moon, fr: la lune}
  - {en: the mosque, fr: la mosquée}
  - {en: the mountain, fr: la montagne}
  - {en: the mountains, fr: les montagnes}
  - {en: the museum, fr: le musée}
  - {en: the nursery, fr: la crèche}
  - {en: the ocean, fr: l’océan}
  - {en: the office, fr: le bureau}
  - {en: the orchard, fr: le verger}
  - {en: the paddy field, fr: la rizière}
  - {en: the park, fr: le parc}
  - {en: the playground, fr: l’aire de jeux}
  - {en: the playroom, fr: la salle de jeux}
  - {en: the pond, fr: la mare}
  - {en: the pool, fr: la piscine}
  - {en: the post office, fr: la poste}
  - {en: the restaurant, fr: le restaurant}
  - {en: the rink, fr: la patinoire}
  - {en: the river, fr: la rivière}
  - {en: the sandpit, fr: le bac à sable}
  - {en: the school, fr: l’école}
  - {en: the sea, fr: la mer}
  - {en: the shop, fr: le magasin}
  - {en: the shops, fr: les magasins}
  - {en: the slide, fr: le toboggan}
  - {en: the square, fr: le square}
  - {en: the stadium, fr: le stade}
  - {en: the station, fr: la gare}
  - {en: the stream, fr: le ruisseau}
  - {en: the street, fr: la rue}
  - {en: the supermarket, fr: le supermarché}
  - {en: the swings, fr: les balançoires}
  - {en: the synagogue, fr: la synagogue}
  - {en: the temple, fr: le temple}
  - {en: the terrace, fr: la terrasse}
  - {en: the theatre, fr: le théâtre}
  - {en: the tower, fr: la tour}
  - {en: the town, fr: la ville}
  - {en: the vegetable patch, fr: le potager}
  - {en: the village, fr: le village}
  - {en: the waterfall, fr: la cascade}
  - {en: the woods, fr: le bois}
  - {en: the zoo, fr: le zoo}
  # Synonyms of the nouns above.
  - {en: home, fr: la maison}
  - {en: the backyard, fr: le jardin}
  - {en: the bazaar, fr: le marché}
  - {en: the city, fr: la ville}
  - {en: the crèche, fr: la crèche}
  - {en: the flat, fr: l’appartement}
  - {en: the library, fr: la médiathèque}
  - {en: the mandir, fr: le temple}
  - {en: the masjid, fr: la mosquée}
  - {en: the meadow, fr: le pré}
  - {en: the play area, fr: l’aire de jeu}
  - {en: the playground, fr: le terrain de jeux}
  - {en: the playgroup, fr: la garderie}
  - {en: the playschool, fr: la maternelle}
  - {en: the pond, fr: l’étang}
  - {en: the preschool, fr: la maternelle}
  - {en: the sandbox, fr: le bac à sable}
  - {en: the schoolyard, fr: la cour}
  - {en: the seaside, fr: la mer}
  - {en: the store, fr: le magasin}
  - {en: the swimming pool, fr: la piscine}
  - {en: the treehouse, fr: la cabane}
  - {en: the yard, fr: la cour}

# Words that leave the English noun after them a common noun.
englishModifiers:
  [animal, back, big, bus, duck, family, fire, fish, front, fruit, little, local, metro, new, old, pet,
   petting, play, railway, school, shopping, skate, small, sweet, theme, toy, train, village, water]

# English nouns that take no article after one of institutionContexts: "late for school".
englishInstitutions:
  [church, daycare, kindergarten, nursery, play school, playgroup, playschool, preschool, school, town]
institutionContexts: [about, and, at, for, from, like, of, preferred, to]

# The words after which "home" is idiomatic. After any other, it is "the house".
homeContexts:
  [about, and, as, at, came, even, for, found, from, it’s, lay, like, near, of, pack, preferred, reach, reached,
   see, showed, spotted, still, that, there’s, to, towards]

# The words after which "chez Mamie" is idiomatic. After any other, it is "la maison de Mamie".
chezContexts: [après, c’est, comme, depuis, derrière, devant, loin, par, pour, vers]
