# Noun inflections per language. Each rule maps the ending of a dictionary form to the endings that
# replace it. An ending with * may be followed by further suffixes.
en:
  - {base: '', inflected: [s]}
  - {base: y, inflected: [ies]}
  - {base: f, inflected: [ves]}
  - {base: ch, inflected: [ches]}
  - {base: sh, inflected: [shes]}
  - {base: s, inflected: [ses]}
  - {base: x, inflected: [xes]}
  - {base: o, inflected: [oes]}
fr:
  - {base: '', inflected: [s]}
  - {base: u, inflected: [ux]}
  - {base: al, inflected: [aux]}
hi:
  - {base: '', inflected: [ों, ें, ओं, एं]}
  - {base: ा, inflected: [े, ों]}
  - {base: आ, inflected: [ए, ओं]}
  - {base: ी, inflected: [ियां, ियों]}
  - {base: ई, inflected: [इयां, इयों]}
  - {base: िया, inflected: [ियां]}
  - {base: ू, inflected: [ुओं]}
ml:
  - base: ''
    inflected:
      [യു*, യെ*, യേ*, യി*, യോ*, യാ*, യ്ക്ക*, യത്ത*, യല്ല, ക്ക്, ക്കു*, കള*, ക്കള*, മാര*, വി*, വു*, വാണ്]
  - base: ്
    inflected:
      [ു, ിന*, ില*, ും, ുകള*, ുമായ*, ുള്ള*, ുണ്ട*, ുമുണ്ട*, ുമില്ല*, ുടെ*, ാണ*, ായ*, െ, േ, ോട*,
       ോപ്പം, ൊപ്പം, ്റെ*, ്മാര*, ്ക്ക്, ല്ല]
  - {base: ം, inflected: [ത്ത്, ത്തു*, ത്തി*, ത്തെ*, ത്തേ*, ത്തോ*, ത്താണ്, ങ്ങള*, വു*, മാണ*, മായ*, മുള്ള*, മുണ്ട*, മില്ല*]}
  - {base: ട്, inflected: [ട്ടില*]}
  - {base: ര്, inflected: [റില*, റിന*, റും, റുകള*, റുമായ*, റുടെ*, റെ, റോട*, റാണ്]}
hi-Latn: []
ml-Latn:
  - {base: '', inflected: [yil*, yude, yum, ye, yodu, yodoppam, kal, kalum, ude, ukal, inte, ile, ilek*, il]}
  - {base: am, inflected: [ath, athu, athil*, athe*, angal*, avum]}
  - {base: u, inflected: [il, ile, ilek*, inte, um]}
