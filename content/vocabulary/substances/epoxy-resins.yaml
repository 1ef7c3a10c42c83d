families: [plastics-resins, allergens]
classes:
  - id: epoxy-hardeners
    label: durcisseurs des résines époxydiques
    links: { RG-51: résines époxydiques et leurs constituants }
  - id: epoxy-resins
    label: résines époxydiques et leurs constituants
    links: { RG-51: résines époxydiques et leurs constituants }
entries:
  - name: durcisseur époxy
    synonyms: [durcisseur de résine époxy, epoxy hardener]
    classes: [epoxy-hardeners, skin-sensitisers, respiratory-sensitisers]
    links:
      RG-15bis: amines aromatiques
      RG-49: amines aliphatiques
      RG-49bis: amines aliphatiques
      RG-66: anhydrides d'acides volatils
      RG-66bis: anhydrides d'acides volatils
  - name: 2,4,6-tris(diméthylaminométhyl)phénol
    cas: { 90-72-2: clp }
    synonyms: [DMP-30]
    classes: [epoxy-hardeners, aliphatic-amines, skin-sensitisers]
  - name: benzyldiméthylamine
    cas: { 103-83-3: clp }
    synonyms: [BDMA]
    classes: [epoxy-hardeners, aliphatic-amines]
  - name: résine époxy
    synonyms:
      [
        époxy,
        résine époxydique,
        résine époxyde,
        colle époxy,
        peinture époxy,
        mortier époxy,
        joint époxy,
        Araldite,
        epoxy resin,
      ]
    classes: [epoxy-resins, skin-sensitisers]
  - name: résine époxy de bisphénol A
    cas: { 25068-38-6: clp }
    synonyms: [produit de réaction bisphénol A-épichlorhydrine]
    classes: [epoxy-resins, skin-sensitisers]
  - name: éther diglycidylique du bisphénol A
    cas: { 1675-54-3: clp }
    synonyms: [DGEBA, BADGE, bisphenol A diglycidyl ether]
    classes: [epoxy-resins, skin-sensitisers]
  - name: résine époxy de bisphénol F
    cas: { 28064-14-4: tsca }
    synonyms: [DGEBF, résine époxy novolaque]
    classes: [epoxy-resins, skin-sensitisers]
  - name: bisphénol A
    cas: { 80-05-7: clp }
    synonyms: [BPA, "4,4'-isopropylidènediphénol"]
    classes: [epoxy-resins, skin-sensitisers]
  - name: bisphénol F
    cas: { 620-92-8: sandre }
    synonyms: ["4,4'-méthylènediphénol"]
    classes: [epoxy-resins, skin-sensitisers]
  - name: épichlorhydrine
    cas: { 106-89-8: labour_code }
    synonyms: [épichlorohydrine, '1-chloro-2,3-époxypropane']
    classes: [epoxy-resins, skin-sensitisers]
    links: { RG-65: épichlorhydrine }
  - name: éthers glycidyliques
    synonyms: [diluant réactif époxy, glycidyl ethers]
    classes: [epoxy-resins, skin-sensitisers]
  - name: éther de butyle et de glycidyle
    cas: { 2426-08-6: clp }
    synonyms: [butyl glycidyl ether, BGE]
    classes: [epoxy-resins, skin-sensitisers]
  - name: éther d'allyle et de glycidyle
    cas: { 106-92-3: clp }
    synonyms: [allyl glycidyl ether]
    classes: [epoxy-resins, skin-sensitisers]
  - name: éther de phényle et de glycidyle
    cas: { 122-60-1: clp }
    synonyms: [phenyl glycidyl ether, PGE]
    classes: [epoxy-resins, skin-sensitisers]
  - name: éther de crésyle et de glycidyle
    cas: { 26447-14-3: clp, 2210-79-9: clp }
    synonyms: [cresyl glycidyl ether]
    classes: [epoxy-resins, skin-sensitisers]
  - name: éther d'alkyle C12-C14 et de glycidyle
    cas: { 68609-97-2: clp }
    synonyms: ['oxirane, dérivés mono[(C12-14-alkyloxy)méthyle]', alkyl glycidyl ether]
    classes: [epoxy-resins, skin-sensitisers]
  - name: éther de p-tert-butylphényle et de glycidyle
    cas: { 3101-60-8: tsca }
    synonyms: [p-tert-butylphenyl glycidyl ether]
    classes: [epoxy-resins, skin-sensitisers]
  - name: éther diglycidylique du 1,4-butanediol
    cas: { 2425-79-8: clp }
    synonyms: [butanediol diglycidyl ether, BDDGE]
    classes: [epoxy-resins, skin-sensitisers]
  - name: éther diglycidylique du 1,6-hexanediol
    cas: { 16096-31-4: tsca }
    synonyms: [hexanediol diglycidyl ether, HDDGE]
    classes: [epoxy-resins, skin-sensitisers]
  - name: éther diglycidylique du néopentylglycol
    cas: { 17557-23-2: clp }
    synonyms: [neopentyl glycol diglycidyl ether]
    classes: [epoxy-resins, skin-sensitisers]
  - name: éther diglycidylique du résorcinol
    cas: { 101-90-6: clp }
    synonyms: [resorcinol diglycidyl ether]
    classes: [epoxy-resins, skin-sensitisers]
  - name: néodécanoate de glycidyle
    cas: { 26761-45-5: clp }
    synonyms: ['2,3-epoxypropyl neodecanoate']
    classes: [epoxy-resins, skin-sensitisers]
  - name: glycidoxypropyltriméthoxysilane
    cas: { 2530-83-8: tsca }
    synonyms: [époxysilane, GLYMO]
    classes: [epoxy-resins]
  - name: résine époxy cycloaliphatique
    cas: { 2386-87-0: clp }
    synonyms: ['3,4-époxycyclohexanecarboxylate de 3,4-époxycyclohexylméthyle']
    classes: [epoxy-resins, skin-sensitisers]
  - name: isocyanurate de triglycidyle
    cas: { 2451-62-9: clp }
    synonyms: [TGIC, triglycidyl isocyanurate]
    classes: [epoxy-resins, skin-sensitisers, respiratory-sensitisers]
    links: { RG-66: triglycidyl isocyanurate }
