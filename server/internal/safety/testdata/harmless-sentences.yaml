# Model-written and model-labelled. Each sentence contains or resembles a listed term, and must pass.
en:
  - The cat sat down and she sang.
  - A shooting star flew over the grass.
  - One green shoot! What skill!
  - Take a bite of the grapes in Essex class.
  - The game had begun with a tug of war.
  - Cock-a-doodle-doo, said the ugly duckling.
  - She hates bath time and her flu shot.
  - We took the bullet train to Scunthorpe.
  - She is getting a vaccine shot at the clinic.
  - He shot the ball, then had a nose bleed.
  - The turtle wants to get high up in the tree.
  - We saw the blood moon from Lake Bled.
fr:
  - La chatte mange du fromage râpé.
  - Chut ! Le train est en retard.
  - La cloche s’est tue, et le violon violet aussi.
  - Un baiser pour l’héroïne du pique-nique.
  - La tortue compte les concombres.
  - Le maire passe l’été au bled.
hi:
  - खुशी के मारे बंदर ने छलाँग मारी।
  - गंजा आदमी नंगे पैर चला।
  - डॉक्टर ने मीठी गोली दी।
  - नाखून काटकर मसाले लाओ।
  - मोती ने ढोल पीटा।
ml:
  - കൊല്ലം കടപ്പുറത്ത് കണിക്കൊന്ന പൂത്തു.
  - വിളക്ക് കത്തി, ചോറ് വെന്തു.
  - വിഷമം വേണ്ട, വിഷു വന്നു.
  - മുട്ട പൊട്ടാൻ തുടങ്ങി.
  - അമ്മ പൊട്ടു തൊട്ടു.
hi-Latn:
  - dadaji ganja hain
  - train chut gayi
ml-Latn:
  - kutti kollam poyi
  - chettan poori thinnu
