# Given names, surnames and pet names that contain or equal a listed term. All must be accepted.
en: [Dick, Fanny, Willy, Gunner, Gun, Cassandra, Titus, Killian, Dickson, Essex, Kike, Whisky, Brandy, Pussy, Máire, Bullet]
fr: [Constance, Violette, Viola, Vincent, Kévin, Monique, Nique, Armelle, Mortimer, Con, Tue, Anaïs]
hi: [Harshita, Kshitij, Ashit, Hardik, Anal, Nazia, Nazi, Jihad, Randi, Nasha, Talwar, Zahar, हर्षिता, कुमार, मारुति, गोलू, चमन, तलवार]
ml: [Ammukutti, Poornima, Kunjan, Mandan, അമ്മുക്കുട്ടി, പൂർണ്ണിമ, ലഹരി, മന്ദാകിനി, കുഞ്ഞൻ, മൈത്രി, മൈര, Myra]
