families: [pesticides, allergens]
classes:
  - id: dithiocarbamate-pesticides
    label: dithiocarbamates
    links:
      RG-65: Dithiocarbamates
      RA-44: Manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
entries:
  - name: fongicides dithiocarbamates
    synonyms: [éthylène-bis-dithiocarbamates, EBDC]
    classes: [dithiocarbamate-pesticides, fungicides, pesticides]
  - name: thirame
    cas: { 137-26-8: sandre }
    synonyms:
      [thiram, TMTD, disulfure de tétraméthylthiurame, tetramethylthiuram disulfide, Pomarsol]
    classes: [dithiocarbamate-pesticides, fungicides, pesticides]
    links: { RG-65: Sulfure de tétraméthyl-thiurame }
  - name: zirame
    cas: { 137-30-4: sandre }
    synonyms: [ziram, diméthyldithiocarbamate de zinc, ZDMC]
    classes: [dithiocarbamate-pesticides, fungicides, pesticides]
  - name: mancozèbe
    cas: { 8018-01-7: sandre }
    synonyms: [mancozeb, Dithane]
    classes: [dithiocarbamate-pesticides, fungicides, pesticides]
  - name: manèbe
    cas: { 12427-38-2: sandre }
    synonyms: [maneb]
    classes: [dithiocarbamate-pesticides, fungicides, pesticides]
  - name: zinèbe
    cas: { 12122-67-7: sandre }
    synonyms: [zineb]
    classes: [dithiocarbamate-pesticides, fungicides, pesticides]
  - name: propinèbe
    cas: { 9016-72-2: c3po, 12071-83-9: sandre }
    synonyms: [propineb, Antracol]
    classes: [dithiocarbamate-pesticides, fungicides, pesticides]
  - name: métirame
    cas: { 9006-42-2: sandre }
    synonyms: [metiram, métirame-zinc, Polyram]
    classes: [dithiocarbamate-pesticides, fungicides, pesticides]
  - name: ferbame
    cas: { 14484-64-1: sandre }
    synonyms: [ferbam]
    classes: [dithiocarbamate-pesticides, fungicides, pesticides]
  - name: nabame
    cas: { 142-59-6: clp }
    synonyms: [nabam]
    classes: [dithiocarbamate-pesticides, fungicides, pesticides]
  - name: mancopper
    cas: { 53988-93-5: ephy }
    classes: [dithiocarbamate-pesticides, fungicides, pesticides]
  - name: métam-sodium
    cas: { 137-42-8: sandre }
    synonyms: [métam, Vapam]
    classes: [dithiocarbamate-pesticides, fungicides, pesticides]
