families: [other-chemicals]
classes:
  - id: reactive-dyes
    label: colorants réactifs
    links:
      RG-66: 'colorants, notamment à hétérocycles halogénés, acryloylamines ou vinyl-sulfones'
entries:
  - name: auramine
    cas: { 492-80-8: canada }
    synonyms: [auramine O, Basic Yellow 2, Solvent Yellow 34]
    classes: [aromatic-amines]
    links: { RG-15ter: auramine (qualité technique) }
  - name: CI Direct Black 38
    cas: { 1937-37-7: clp }
    synonyms: [Direct Black 38, noir direct 38]
    links: { RG-15ter: CI direct black 38 }
  - name: CI Direct Blue 6
    cas: { 2602-46-2: clp }
    synonyms: [Direct Blue 6, bleu direct 6]
    links: { RG-15ter: CI direct blue 6 }
  - name: CI Direct Brown 95
    cas: { 16071-86-6: clp }
    synonyms: [Direct Brown 95, brun direct 95]
    links: { RG-15ter: CI direct brown 95 }
  - name: colorants azoïques
    synonyms: [azo dyes]
    classes: [aromatic-amines, skin-sensitisers, respiratory-sensitisers]
    links:
      RG-15ter: colorants suivants dérivés de la benzidine
      RG-66: Préparation et mise en œuvre de colorants
  - name: CI Disperse Blue 1
    cas: { 2475-45-8: clp }
    synonyms: ['1,4,5,8-tétraaminoanthraquinone']
    classes: [aromatic-amines, skin-sensitisers]
  - name: CI Disperse Yellow 3
    cas: { 2832-40-8: clp }
    synonyms: [jaune dispersé 3]
    classes: [aromatic-amines, skin-sensitisers]
  - name: CI Disperse Orange 3
    cas: { 730-40-5: tsca }
    synonyms: [Disperse Orange 3, orange dispersé 3]
    classes: [aromatic-amines, skin-sensitisers]
  - name: colorants réactifs
    synonyms: [reactive dyes, colorants vinyl-sulfones, matière colorante réactive]
    classes: [reactive-dyes, respiratory-sensitisers]
  - name: CI Reactive Black 5
    cas: { 17095-24-8: clp }
    synonyms: [noir réactif 5]
    classes: [reactive-dyes, skin-sensitisers, respiratory-sensitisers]
