families: [other-chemicals]
classes:
  - id: diazonium-salts
    label: sels de diazonium
    links: { RG-65: sels de diazonium, RG-66: sels de diazonium }
entries:
  - name: phénylhydrazine
    cas: { 100-63-0: clp }
    synonyms: [hydrazinobenzène]
    classes: [skin-sensitisers, respiratory-sensitisers]
    links: { RG-50: phénylhydrazine }
  - name: phénylhydrazine (sels)
    cas: { 59-88-1: clp, 27140-08-5: clp, 52033-74-6: clp }
    synonyms: [chlorhydrate de phénylhydrazine, sulfate de phénylhydrazine]
    classes: [skin-sensitisers]
    links: { RG-50: phénylhydrazine }
  - name: N-méthyl-N'-nitro-N-nitrosoguanidine
    cas: { 70-25-7: clp }
    synonyms: [MNNG, 1-méthyl-3-nitro-1-nitrosoguanidine]
    links: { RG-85: N-méthyl N'nitro N-nitrosoguanidine }
  - name: N-éthyl-N'-nitro-N-nitrosoguanidine
    synonyms: [ENNG]
    links: { RG-85: N-éthyl N'nitro N-nitrosoguanidine }
  - name: N-méthyl-N-nitrosourée
    cas: { 684-93-5: pubchem }
    synonyms: [MNU, méthylnitrosourée, N-methyl-N-nitrosourea]
    links: { RG-85: N-méthyl N-nitrosourée }
  - name: N-éthyl-N-nitrosourée
    cas: { 759-73-9: pubchem }
    synonyms: [ENU, éthylnitrosourée, N-ethyl-N-nitrosourea]
    links: { RG-85: N-éthyl N-nitrosourée }
  - name: dicyclohexylcarbodiimide
    cas: { 538-75-0: clp }
    synonyms: [DCC, DCCI]
    classes: [skin-sensitisers, respiratory-sensitisers]
    links: { RG-65: dicyclohexylcarbodiimide, RG-66: dicyclohexyl carbodiimide }
  - name: N-méthylmorpholine
    cas: { 109-02-4: tsca }
    synonyms: [4-méthylmorpholine, NMM]
    classes: [alicyclic-amines, respiratory-sensitisers]
    links: { RG-66: '4méthyl-morpholine' }
  - name: dichlorobenzène sulfonate
    classes: [respiratory-sensitisers]
    links: { RG-66: dichlorobenzène sulfonate }
  - name: ninhydrine
    cas: { 485-47-2: pubchem }
    synonyms: [ninhydrin]
    classes: [respiratory-sensitisers]
    links: { RG-66: ninhydrine }
  - name: tétrazène
    classes: [respiratory-sensitisers]
    links: { RG-66: tétrazène }
  - name: sels de diazonium
    synonyms: [papier diazo, diazonium salts]
    classes: [diazonium-salts, skin-sensitisers, respiratory-sensitisers]
  - name: chlorure de diéthylaminobenzène diazonium
    cas: { 148-90-3: tsca }
    classes: [diazonium-salts, skin-sensitisers, respiratory-sensitisers]
