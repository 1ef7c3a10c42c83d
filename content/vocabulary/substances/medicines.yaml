families: [medicines]
classes:
  - id: aminoglycosides
    label: aminoglycosides
    links: { RG-31: manipulation ou l'emploi d'aminoglycosides }
  - id: beta-lactams
    label: bêtalactamines
    links: { RG-41: bétalactamines (notamment pénicillines et leurs sels) }
  - id: cephalosporins
    label: céphalosporines
    links: { RG-41: céphalosporines }
  - id: macrolides
    label: macrolides
    links: { RG-66: macrolides (notamment spiramycine et oléandomycine) }
  - id: tetracyclines
    label: tétracyclines
    links: { RG-66: tétracyclines }
  - id: phenothiazines
    label: phénothiazines
    links: { RG-65: Phénothiazines }
entries:
  - name: aminoglycosides
    synonyms: [aminosides]
    classes: [aminoglycosides, skin-sensitisers]
  - name: streptomycine
    cas: { 57-92-1: sandre }
    synonyms: [streptomycin, sulfate de streptomycine]
    classes: [aminoglycosides, skin-sensitisers]
  - name: dihydrostreptomycine
    cas: { 128-46-1: sandre }
    synonyms: [dihydrostreptomycin]
    classes: [aminoglycosides, skin-sensitisers]
  - name: sulfate de dihydrostreptomycine
    cas: { 5490-27-7: sandre }
    classes: [aminoglycosides, skin-sensitisers]
  - name: néomycine
    synonyms: [neomycin]
    classes: [aminoglycosides, skin-sensitisers]
  - name: sulfate de néomycine
    cas: { 1405-10-3: tsca }
    synonyms: [neomycin sulfate]
    classes: [aminoglycosides, skin-sensitisers]
  - name: gentamicine
    synonyms: [gentamicin, gentamycine]
    classes: [aminoglycosides, skin-sensitisers]
  - name: kanamycine
    synonyms: [kanamycin]
    classes: [aminoglycosides, skin-sensitisers]
  - name: amikacine
    synonyms: [amikacin]
    classes: [aminoglycosides, skin-sensitisers]
  - name: tobramycine
    synonyms: [tobramycin]
    classes: [aminoglycosides, skin-sensitisers]
  - name: framycétine
    classes: [aminoglycosides, skin-sensitisers]
  - name: apramycine
    synonyms: [apramycin]
    classes: [aminoglycosides, skin-sensitisers]
  - name: paromomycine
    synonyms: [paromomycin]
    classes: [aminoglycosides, skin-sensitisers]
  - name: bêtalactamines
    synonyms: [beta-lactams, carbapénèmes]
    classes: [beta-lactams, skin-sensitisers, respiratory-sensitisers]
  - name: pénicilline
    synonyms: [penicillin]
    classes: [beta-lactams, skin-sensitisers, respiratory-sensitisers]
  - name: benzylpénicilline
    cas: { 61-33-6: sandre }
    synonyms: [pénicilline G, penicillin G]
    classes: [beta-lactams, skin-sensitisers, respiratory-sensitisers]
  - name: benzylpénicilline sodique
    cas: { 69-57-8: sandre }
    synonyms: [penicillin G sodium]
    classes: [beta-lactams, skin-sensitisers, respiratory-sensitisers]
  - name: phénoxyméthylpénicilline
    synonyms: [pénicilline V, penicillin V]
    classes: [beta-lactams, skin-sensitisers, respiratory-sensitisers]
  - name: amoxicilline
    cas: { 26787-78-0: sandre }
    synonyms: [amoxicillin]
    classes: [beta-lactams, skin-sensitisers, respiratory-sensitisers]
  - name: ampicilline
    cas: { 69-53-4: sandre }
    synonyms: [ampicillin]
    classes: [beta-lactams, skin-sensitisers, respiratory-sensitisers]
  - name: oxacilline
    cas: { 66-79-5: sandre }
    synonyms: [oxacillin]
    classes: [beta-lactams, skin-sensitisers, respiratory-sensitisers]
  - name: cloxacilline
    cas: { 61-72-3: sandre }
    synonyms: [cloxacillin]
    classes: [beta-lactams, skin-sensitisers, respiratory-sensitisers]
  - name: dicloxacilline
    synonyms: [dicloxacillin]
    classes: [beta-lactams, skin-sensitisers, respiratory-sensitisers]
  - name: pipéracilline
    synonyms: [piperacillin]
    classes: [beta-lactams, skin-sensitisers, respiratory-sensitisers]
  - name: ticarcilline
    synonyms: [ticarcillin]
    classes: [beta-lactams, skin-sensitisers, respiratory-sensitisers]
  - name: imipénème
    synonyms: [imipenem]
    classes: [beta-lactams, skin-sensitisers, respiratory-sensitisers]
  - name: méropénème
    synonyms: [meropenem]
    classes: [beta-lactams, skin-sensitisers, respiratory-sensitisers]
  - name: céphalosporines
    synonyms: [cephalosporins]
    classes: [cephalosporins, skin-sensitisers, respiratory-sensitisers]
  - name: céfalexine
    synonyms: [cephalexin, cefalexin]
    classes: [cephalosporins, skin-sensitisers, respiratory-sensitisers]
  - name: céfazoline
    cas: { 25953-19-9: sandre }
    synonyms: [cefazolin]
    classes: [cephalosporins, skin-sensitisers, respiratory-sensitisers]
  - name: céfotaxime
    classes: [cephalosporins, skin-sensitisers, respiratory-sensitisers]
  - name: ceftriaxone
    cas: { 73384-59-5: sandre }
    classes: [cephalosporins, skin-sensitisers, respiratory-sensitisers]
  - name: ceftazidime
    classes: [cephalosporins, skin-sensitisers, respiratory-sensitisers]
  - name: céfuroxime
    classes: [cephalosporins, skin-sensitisers, respiratory-sensitisers]
  - name: ceftiofur
    cas: { 80370-57-6: sandre }
    classes: [cephalosporins, skin-sensitisers, respiratory-sensitisers]
  - name: cefquinome
    cas: { 84957-30-2: sandre }
    classes: [cephalosporins, skin-sensitisers, respiratory-sensitisers]
  - name: macrolides
    classes: [macrolides, respiratory-sensitisers]
  - name: spiramycine
    cas: { 8025-81-8: sandre }
    synonyms: [spiramycin]
    classes: [macrolides, respiratory-sensitisers, skin-sensitisers]
  - name: oléandomycine
    cas: { 3922-90-5: sandre }
    synonyms: [oleandomycin, troléandomycine]
    classes: [macrolides, respiratory-sensitisers]
  - name: érythromycine
    cas: { 114-07-8: sandre }
    synonyms: [erythromycin]
    classes: [macrolides, respiratory-sensitisers]
  - name: clarithromycine
    cas: { 81103-11-9: sandre }
    synonyms: [clarithromycin]
    classes: [macrolides, respiratory-sensitisers]
  - name: azithromycine
    cas: { 83905-01-5: sandre }
    synonyms: [azithromycin]
    classes: [macrolides, respiratory-sensitisers]
  - name: roxithromycine
    synonyms: [roxithromycin]
    classes: [macrolides, respiratory-sensitisers]
  - name: josamycine
    synonyms: [josamycin]
    classes: [macrolides, respiratory-sensitisers]
  - name: tylosine
    cas: { 1401-69-0: sandre }
    synonyms: [tylosin]
    classes: [macrolides, respiratory-sensitisers, skin-sensitisers]
  - name: tilmicosine
    synonyms: [tilmicosin]
    classes: [macrolides, respiratory-sensitisers]
  - name: tétracycline
    cas: { 60-54-8: sandre }
    synonyms: [cyclines]
    classes: [tetracyclines, respiratory-sensitisers]
  - name: oxytétracycline
    cas: { 79-57-2: pubchem }
    classes: [tetracyclines, respiratory-sensitisers]
  - name: chlortétracycline
    cas: { 57-62-5: sandre }
    classes: [tetracyclines, respiratory-sensitisers]
  - name: doxycycline
    cas: { 564-25-0: sandre }
    classes: [tetracyclines, respiratory-sensitisers]
  - name: antibiotiques
    synonyms: [antibiotics]
    classes: [respiratory-sensitisers, skin-sensitisers]
    links:
      RG-31: aminoglycosides
      RG-41: bétalactamines (notamment pénicillines et leurs sels)
      RG-66: macrolides (notamment spiramycine et oléandomycine)
  - name: médicaments
    synonyms: [produits pharmaceutiques, principes actifs pharmaceutiques]
    classes: [respiratory-sensitisers, skin-sensitisers]
    links:
      RG-31: aminoglycosides
      RG-38: chlorpromazine
      RA-26: chlorpromazine
      RG-41: bétalactamines (notamment pénicillines et leurs sels)
      RG-65: Phénothiazines
      RG-66: de médicaments et de leurs précurseurs
  - name: salbutamol
    cas: { 35763-26-9: sandre }
    synonyms: [albuterol]
    classes: [respiratory-sensitisers]
    links: { RG-66: salbutamol }
  - name: cimétidine
    cas: { 51481-61-9: sandre }
    classes: [respiratory-sensitisers]
    links: { RG-66: cimétidine }
  - name: hydralazine
    cas: { 86-54-4: pubchem }
    classes: [respiratory-sensitisers]
    links: { RG-66: hydralazine }
  - name: isoniazide
    cas: { 54-85-3: pubchem }
    synonyms: [isoniazid]
    classes: [respiratory-sensitisers]
    links: { RG-66: isoniazide }
  - name: méthyldopa
    synonyms: [alpha-méthyldopa]
    classes: [respiratory-sensitisers]
    links: { RG-66: alpha-méthyl-dopa }
  - name: chlorure d'acide de la phénylglycine
    classes: [respiratory-sensitisers]
    links: { RG-66: chlorure d'acide de la phényl glycine }
  - name: quinine
    cas: { 130-95-0: sandre }
    classes: [respiratory-sensitisers, skin-sensitisers]
    links: { RG-66: quinine }
  - name: ipéca
    synonyms: [ipécacuanha]
    classes: [respiratory-sensitisers]
    links: { RG-66: ipéca }
  - name: chlorpromazine
    cas: { 50-53-3: sandre }
    synonyms: [Largactil]
    classes: [phenothiazines, skin-sensitisers]
    links: { RG-38: chlorpromazine, RA-26: chlorpromazine }
  - name: chlorhydrate de chlorpromazine
    synonyms: [chlorpromazine hydrochloride]
    classes: [phenothiazines, skin-sensitisers]
    links: { RG-38: chlorpromazine, RA-26: chlorpromazine }
  - name: phénothiazine
    cas: { 92-84-2: pubchem }
    synonyms: [thiodiphénylamine]
    classes: [phenothiazines, skin-sensitisers]
  - name: prométhazine
    synonyms: [Phénergan]
    classes: [phenothiazines, skin-sensitisers]
  - name: lévomépromazine
    classes: [phenothiazines, skin-sensitisers]
  - name: cyamémazine
    cas: { 3546-03-0: sandre }
    classes: [phenothiazines, skin-sensitisers]
  - name: acépromazine
    classes: [phenothiazines, skin-sensitisers]
  - name: alimémazine
    classes: [phenothiazines, skin-sensitisers]
  - name: fluphénazine
    cas: { 69-23-8: sandre }
    classes: [phenothiazines, skin-sensitisers]
  - name: halothane
    cas: { 151-67-7: sandre }
    synonyms: [Fluothane, '2-bromo-2-chloro-1,1,1-trifluoroéthane']
    links: { RG-89: Activités exposant à l'halothane }
