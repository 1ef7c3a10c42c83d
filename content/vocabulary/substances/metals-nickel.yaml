families: [metals]
classes:
  - id: nickel-oxides-and-salts
    label: oxydes et sels de nickel
    links:
      RG-37: les oxydes et les sels de nickel
      RG-37bis: les oxydes et les sels de nickel
      RA-44: Manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - id: nickel-mattes
    label: mattes de nickel
    links: { RG-37ter: grillage de mattes de nickel }
  - id: nickel-metal
    label: par les oxydes et les sels que forme le métal
    links:
      RG-37: les oxydes et les sels de nickel
      RG-37bis: Nickelage électrolytique des métaux
entries:
  - name: nickel
    cas: { 7440-02-0: clp }
    synonyms: [nickel métallique]
    classes: [nickel-metal]
    links:
      RA-44: Manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - name: composés du nickel
    synonyms: [nickel compounds]
    classes: [nickel-oxides-and-salts, nickel-mattes]
  - name: matte de nickel
    cas: { 69012-50-6: clp }
    synonyms: [nickel matte]
    classes: [nickel-mattes, skin-sensitisers]
  - name: sels de nickel
    synonyms: [bain de nickelage, nickel salts]
    classes: [nickel-oxides-and-salts]
  - name: monoxyde de nickel
    cas: { 1313-99-1: canada, 11099-02-8: clp }
    synonyms: [oxyde de nickel, NiO, nickel oxide]
    classes: [nickel-oxides-and-salts]
  - name: dioxyde de nickel
    cas: { 12035-36-8: clp }
    synonyms: [nickel dioxide]
    classes: [nickel-oxides-and-salts]
  - name: trioxyde de dinickel
    cas: { 1314-06-3: clp }
    synonyms: [sesquioxyde de nickel, dinickel trioxide]
    classes: [nickel-oxides-and-salts]
  - name: hydroxyde de nickel
    cas: { 12054-48-7: clp, 11113-74-9: clp }
    synonyms: [dihydroxyde de nickel, nickel hydroxide]
    classes: [nickel-oxides-and-salts]
  - name: sulfate de nickel
    cas: { 7786-81-4: clp, 10101-97-0: canada, 10101-98-1: pubchem }
    synonyms: [sulfate de nickel hexahydraté, NiSO4, nickel sulfate]
    classes: [nickel-oxides-and-salts]
  - name: sulfate de nickel et d'ammonium
    cas: { 15699-18-0: clp }
    synonyms: [nickel ammonium sulfate]
    classes: [nickel-oxides-and-salts]
  - name: chlorure de nickel
    cas: { 7718-54-9: clp, 7791-20-0: pubchem }
    synonyms: [dichlorure de nickel, chlorure de nickel hexahydraté, nickel chloride]
    classes: [nickel-oxides-and-salts]
  - name: nitrate de nickel
    cas: { 13138-45-9: clp, 13478-00-7: canada, 14216-75-2: clp }
    synonyms: [dinitrate de nickel, nickel nitrate]
    classes: [nickel-oxides-and-salts]
  - name: sulfamate de nickel
    cas: { 13770-89-3: clp }
    synonyms: [bis(sulfamidate) de nickel, nickel sulfamate]
    classes: [nickel-oxides-and-salts]
  - name: acétate de nickel
    cas: { 373-02-4: clp, 6018-89-9: pubchem, 14998-37-9: clp }
    synonyms: [diacétate de nickel, nickel acetate]
    classes: [nickel-oxides-and-salts]
  - name: carbonate de nickel
    cas: { 3333-67-3: clp, 16337-84-1: clp }
    synonyms: [nickel carbonate]
    classes: [nickel-oxides-and-salts]
  - name: carbonate basique de nickel
    cas: { 12607-70-4: clp }
    synonyms: [hydroxycarbonate de nickel, basic nickel carbonate]
    classes: [nickel-oxides-and-salts]
  - name: formiate de nickel
    cas: { 3349-06-2: clp }
    synonyms: [nickel formate]
    classes: [nickel-oxides-and-salts]
  - name: oxalate de nickel
    cas: { 547-67-1: clp }
    synonyms: [nickel oxalate]
    classes: [nickel-oxides-and-salts]
  - name: bromure de nickel
    cas: { 13462-88-9: clp }
    synonyms: [nickel bromide]
    classes: [nickel-oxides-and-salts]
  - name: iodure de nickel
    cas: { 13462-90-3: clp }
    synonyms: [nickel iodide]
    classes: [nickel-oxides-and-salts]
  - name: fluorure de nickel
    cas: { 10028-18-9: clp }
    synonyms: [nickel fluoride]
    classes: [nickel-oxides-and-salts, inorganic-fluorides]
  - name: tétrafluoroborate de nickel
    cas: { 14708-14-6: clp, 15684-36-3: pubchem }
    synonyms: [fluoborate de nickel, nickel tetrafluoroborate]
    classes: [nickel-oxides-and-salts, inorganic-fluorides]
  - name: cyanure de nickel
    cas: { 557-19-7: clp }
    synonyms: [nickel cyanide]
    classes: [nickel-oxides-and-salts]
  - name: phosphate de nickel
    cas: { 10381-36-9: clp }
    synonyms: [nickel phosphate]
    classes: [nickel-oxides-and-salts]
  - name: hypophosphite de nickel
    cas: { 14507-36-9: clp }
    synonyms: [nickel hypophosphite]
    classes: [nickel-oxides-and-salts]
  - name: stéarate de nickel
    cas: { 2223-95-2: clp }
    synonyms: [nickel stearate]
    classes: [nickel-oxides-and-salts]
  - name: 2-éthylhexanoate de nickel
    cas: { 4454-16-4: clp, 7580-31-6: clp }
    synonyms: [octoate de nickel, nickel 2-ethylhexanoate]
    classes: [nickel-oxides-and-salts]
  - name: sulfure de nickel
    cas: { 16812-54-7: clp, 11113-75-0: clp, 1314-04-1: clp }
    synonyms: [millérite, nickel sulfide]
    classes: [nickel-oxides-and-salts]
  - name: disulfure de trinickel
    cas: { 12035-72-2: clp, 12035-71-1: clp }
    synonyms: [sous-sulfure de nickel, heazlewoodite, nickel subsulfide]
    classes: [nickel-oxides-and-salts, nickel-mattes]
  - name: dioxyde de lithium et de nickel
    cas: { 12031-65-1: clp }
    synonyms: [lithium nickel dioxide]
    classes: [nickel-oxides-and-salts]
