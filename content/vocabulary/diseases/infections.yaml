# Infectious and parasitic diseases, with their agents as synonyms.
classes:
  - id: zoonoses
    label: maladies transmises par les animaux
    links:
      RG-18: infection charbonneuse
      RG-19: Spirochétoses
      RG-24: Brucellose
      RG-40: Affections dues à Mycobacterium bovis
      RG-46: Mycoses cutanées
      RG-53: Affections dues aux rickettsies
      RG-56: Toutes manifestations de la rage
      RG-68: Tularémie
      RG-86: pasteurellose
      RG-87: Psittacose
      RG-88: Rouget du porc
      RG-92: Infections professionnelles à Streptococcus suis
      RG-96: infections aiguës par hantavirus
      RA-4: infections charbonneuses
      RA-5: leptospirose
      RA-5bis: Maladie de Lyme
      RA-6: Brucellose
      RA-7: Tularémie
      RA-15: Mycoses cutanées
      RA-16: Affections dues à Mycobacterium bovis
      RA-30: Toutes manifestations de la rage
      RA-49: Affections dues aux rickettsies
      RA-50: pasteurelloses
      RA-51: Rouget du porc
      RA-52: Psittacose
      RA-55: Infections professionnelles à Streptococcus suis
      RA-56: infection aiguë par hantavirus
  - id: viral-hepatitis
    label: 'hépatites virales A, B, C, D et E'
    links:
      RG-45: 'virus des hépatites A, B, C, D et E'
      RA-33: 'virus des hépatites A, B, C, D et E'
  - id: covid
    label: infection au SARS-CoV-2
    links:
      RG-100: Affections respiratoires aiguës causées par une infection au SARS-CoV2
      RA-60: Affections respiratoires aiguës causées par une infection au SARS-CoV2
  - id: covid-sequelae
    label: seulement après une forme aiguë sous oxygène ou assistance ventilatoire
    links:
      RG-100: ayant nécessité une oxygénothérapie ou toute autre forme d'assistance ventilatoire
      RA-60: ayant nécessité une oxygénothérapie ou toute autre forme d'assistance ventilatoire
  - id: lyme-disease
    label: borréliose de Lyme
    links:
      RG-19: [borréliose de Lyme, Manifestations secondaires, Manifestations tertiaires]
      RA-5bis: [borréliose de Lyme, Manifestations secondaires, Manifestations tertiaires]

entries:
  - label: infection
    synonyms:
      [
        maladie infectieuse,
        maladie contagieuse,
        risque biologique,
        agent biologique,
        microbe,
        infectious disease,
      ]
    classes: [zoonoses, viral-hepatitis, covid]
    links:
      RG-7: Tétanos
      RG-28: Ankylostomose
      RG-40: [Maladies dues aux bacilles tuberculeux, Affections dues à Mycobacterium bovis]
      RG-54: poliomyélite antérieure aiguë
      RG-55: amibiase
      RG-76: Maladies liées à des agents infectieux ou parasitaires
      RG-77: d'origine infectieuse
      RG-80: Kératoconjonctivites virales
      RA-1: Tétanos
      RA-2: Ankylostomose
      RA-16: [Maladies dues aux bacilles tuberculeux, Affections dues à Mycobacterium bovis]
      RA-38: poliomyélite antérieure aiguë
    main:
      label: infections contractées en milieu de soins ou d'hébergement
      tables: [RG-76]
  - label: zoonose
    synonyms: [anthropozoonose, zoonosis]
    classes: [zoonoses]
  - label: virus
    synonyms: [infection virale, maladie virale, virose, viral infection]
    classes: [viral-hepatitis, covid]
    links:
      RG-54: poliomyélite antérieure aiguë
      RG-56: Toutes manifestations de la rage
      RG-76: [Fièvres hémorragiques, Infections à Herpes virus varicellae]
      RG-80: Kératoconjonctivites virales
      RG-96: infections aiguës par hantavirus
      RA-30: Toutes manifestations de la rage
      RA-38: poliomyélite antérieure aiguë
      RA-56: infection aiguë par hantavirus
  - label: bactérie
    synonyms: [infection bactérienne, bacterial infection]
    links:
      RG-7: Tétanos
      RG-18: infection charbonneuse
      RG-19: Spirochétoses
      RG-24: Brucellose
      RG-40: Maladies dues aux bacilles tuberculeux
      RG-53: Affections dues aux rickettsies
      RG-68: Tularémie
      RG-76: Maladies liées à des agents infectieux
      RG-86: pasteurellose
      RG-87: Psittacose
      RG-88: Rouget du porc
      RG-92: Infections professionnelles à Streptococcus suis
      RA-1: Tétanos
      RA-4: infections charbonneuses
      RA-5: leptospirose
      RA-5bis: Maladie de Lyme
      RA-6: Brucellose
      RA-7: Tularémie
      RA-16: Maladies dues aux bacilles tuberculeux
      RA-49: Affections dues aux rickettsies
      RA-50: pasteurelloses
      RA-51: Rouget du porc
      RA-52: Psittacose
      RA-55: Infections professionnelles à Streptococcus suis
  - label: parasitose
    synonyms: [parasite, maladie parasitaire, parasitic disease]
    links:
      RG-28: Ankylostomose
      RG-55: amibiase
      RG-76: Parasitose à Sarcoptes Scabei
      RA-2: Ankylostomose
  - label: infection nosocomiale
    synonyms: [maladie nosocomiale, hospital-acquired infection]
    classes: [covid, viral-hepatitis]
    links:
      RG-40: Affections dues à Mycobacterium tuberculosis
      RG-54: poliomyélite antérieure aiguë
      RG-55: amibiase
      RG-76: contractées en milieu d'hospitalisation
      RG-80: Kératoconjonctivites virales
      RA-38: poliomyélite antérieure aiguë
    main:
      label: infections nosocomiales contractées par le personnel
      tables: [RG-76]
  - label: Covid-19
    synonyms: [Covid, coronavirus, SARS-CoV-2, SRAS-CoV-2]
    classes: [covid]
  - label: séquelles du Covid
    synonyms: [Covid long, long Covid]
    classes: [covid-sequelae]
  - label: hépatite virale
    synonyms: [viral hepatitis, cirrhose post-hépatitique]
    classes: [viral-hepatitis]
  - label: hépatite A
    synonyms: [VHA, virus de l'hépatite A, hépatite virale A, hepatitis A]
    links: { RG-45: Hépatites à virus A, RA-33: Hépatites à virus A }
  - label: hépatite B
    synonyms:
      [VHB, HBV, virus de l'hépatite B, hépatite virale B, hépatite B chronique, hepatitis B]
    links: { RG-45: Hépatites à virus B, RA-33: Hépatites à virus B }
  - label: hépatite C
    synonyms:
      [VHC, HCV, virus de l'hépatite C, hépatite virale C, hépatite C chronique, hepatitis C]
    links: { RG-45: Hépatites à virus C, RA-33: Hépatites à virus C }
  - label: hépatite D
    synonyms: [VHD, HDV, hépatite delta, virus de l'hépatite D, hépatite virale D, hepatitis D]
    links:
      RG-45: Co-infection d'une hépatite B par le virus D
      RA-33: Co-infection d'une hépatite B par le virus D
  - label: hépatite E
    synonyms: [VHE, HEV, virus de l'hépatite E, hépatite virale E, hepatitis E]
    links: { RG-45: Hépatites à virus E, RA-33: Hépatite à virus E }
  - label: tuberculose
    synonyms: [bacille de Koch, BK, bacille tuberculeux, tuberculosis]
    links:
      RG-25: tuberculose et autre mycobactériose
      RG-40: tuberculose
      RA-16: tuberculose
      RA-22: tuberculose et autre mycobactériose
    main:
      label: 'tuberculose transmise par un bacille tuberculeux (bacille de Koch, BK)'
      tables: [RG-40, RA-16]
  - label: tuberculose pulmonaire
    synonyms: [tuberculose pleurale, phtisie, pulmonary tuberculosis]
    links:
      RG-25: tuberculose et autre mycobactériose
      RG-40: tuberculose pulmonaire ou pleurale
      RA-16: autres localisations
      RA-22: tuberculose et autre mycobactériose
    main:
      label: tuberculose pulmonaire transmise par un bacille tuberculeux
      tables: [RG-40, RA-16]
  - label: infection tuberculeuse latente
    synonyms:
      [
        ITL,
        tuberculose latente,
        primo-infection tuberculeuse,
        virage tuberculinique,
        latent tuberculosis,
        Quantiféron positif,
        IDR positive,
        Tubertest positif,
        IGRA positif,
      ]
    links: { RG-40: infection tuberculeuse latente }
  - label: tuberculose bovine
    synonyms: [Mycobacterium bovis, bovine tuberculosis]
    links:
      RG-40: Affections dues à Mycobacterium bovis
      RA-16: Affections dues à Mycobacterium bovis
  - label: tuberculose cutanée
    synonyms: [cutaneous tuberculosis]
    links:
      RG-40: [tuberculose cutanée ou sous-cutanée, tuberculose extra-thoracique]
      RA-16: tuberculose cutanée ou sous-cutanée
  - label: tuberculose ganglionnaire
    synonyms: [adénite tuberculeuse, lymph node tuberculosis]
    links:
      RG-40: [tuberculose ganglionnaire, tuberculose extra-thoracique]
      RA-16: tuberculose ganglionnaire
  - label: tuberculose osseuse
    synonyms: [tuberculose ostéo-articulaire, bone tuberculosis]
    links:
      RG-40: ['Synovite, ostéo-arthrite', tuberculose extra-thoracique]
      RA-16: 'synovite, ostéoarthrite'
  - label: mycobactériose
    synonyms: [mycobactérie atypique, infection à mycobactéries, mycobacterial infection]
    links:
      RG-25: tuberculose et autre mycobactériose
      RG-40: mycobactéries atypiques
      RA-16: mycobactéries atypiques
      RA-22: tuberculose et autre mycobactériose
    main:
      label: mycobactériose contractée au contact du germe
      tables: [RG-40, RA-16]
  - label: infection à Mycobacterium marinum
    synonyms: [granulome des aquariums, Mycobacterium fortuitum, fish tank granuloma]
    links:
      RG-40: Affections cutanées dues à Mycobacterium marinum et fortuitum
      RA-16: Affections cutanées dues à Mycobacterium marinum et fortuitum
  - label: tétanos
    synonyms: [Clostridium tetani, bacille de Nicolaïer, tetanus]
    links: { RG-7: Tétanos, RA-1: Tétanos }
  - label: maladie du charbon
    synonyms: [fièvre charbonneuse, charbon bactéridien, Bacillus anthracis, anthrax]
    links: { RG-18: infection charbonneuse, RA-4: infections charbonneuses }
  - label: pustule maligne
    synonyms: [charbon cutané, œdème malin, cutaneous anthrax]
    links: { RG-18: [Pustule maligne, Œdème malin], RA-4: [Pustule maligne, Œdème malin] }
  - label: leptospirose
    synonyms: [Leptospira, leptospire, maladie de Weil, fièvre ictéro-hémorragique, leptospirosis]
    links: { RG-19: leptospirose, RA-5: leptospirose }
  - label: maladie de Lyme
    synonyms: [Lyme, borréliose, borréliose de Lyme, Borrelia, Borrelia burgdorferi, Lyme disease]
    classes: [lyme-disease]
  - label: tique
    synonyms: [morsure de tique, piqûre de tique, tick bite]
    classes: [lyme-disease]
    links: { RG-53: Rickettsioses, RA-49: Rickettsioses }
  - label: érythème migrant
    synonyms: [érythème chronique migrant, erythema migrans]
    links: { RG-19: érythème migrant de Lipschutz, RA-5bis: érythème migrant de Lipschutz }
  - label: neuroborréliose
    synonyms: [méningoradiculite, syndrome de Garin-Bujadoux-Bannwarth, neuroborreliosis]
    links:
      RG-19: [méningite lymphocytaire, Encéphalo-myélite progressive]
      RA-5bis: [méningite lymphocytaire, encéphalomyélite progressive]
  - label: acrodermatite chronique atrophiante
    synonyms:
      [
        dermatite chronique atrophiante,
        maladie de Pick-Herxheimer,
        acrodermatitis chronica atrophicans,
      ]
    links: { RG-19: dermatite chronique atrophiante, RA-5bis: dermatite chronique atrophiante }
  - label: spirochétose
    synonyms: [spirochète, spirochaetosis]
    links: { RG-19: Spirochétoses, RA-5: leptospirose, RA-5bis: borréliose de Lyme }
  - label: brucellose
    synonyms: [Brucella, fièvre de Malte, fièvre ondulante, mélitococcie, brucellosis]
    links: { RG-24: Brucellose, RA-6: Brucellose }
  - label: ankylostomose
    synonyms: [ankylostomiase, ankylostome, Ancylostoma duodenale, hookworm]
    links: { RG-28: Ankylostomose, RA-2: Ankylostomose }
  - label: rickettsiose
    synonyms: [Rickettsia, rickettsie, fièvre boutonneuse, typhus, rickettsiosis]
    links: { RG-53: Rickettsioses, RA-49: Rickettsioses }
  - label: fièvre Q
    synonyms: [Coxiella, Coxiella burnetii, coxiellose, Q fever]
    links: { RG-53: Fièvre Q, RA-49: Fièvre Q }
  - label: poliomyélite
    synonyms: [polio, poliovirus, poliomyelitis]
    links: { RG-54: poliomyélite antérieure aiguë, RA-38: poliomyélite antérieure aiguë }
  - label: amibiase
    synonyms: [amibe, amœbose, Entamoeba histolytica, dysenterie amibienne, amoebiasis]
    links: { RG-55: Manifestations aiguës de l'amibiase }
  - label: rage
    synonyms: [virus rabique, Lyssavirus, rabies]
    links: { RG-56: Toutes manifestations de la rage, RA-30: Toutes manifestations de la rage }
  - label: complication du vaccin antirabique
    synonyms: [vaccination antirabique, sérothérapie antirabique, rabies vaccine reaction]
    links: { RG-56: vaccinothérapie antirabique, RA-30: vaccinothérapie anti-rabique }
  - label: tularémie
    synonyms: [Francisella tularensis, maladie de Francis, tularaemia, tularemia]
    links: { RG-68: Tularémie, RA-7: Tularémie }
  - label: pasteurellose
    synonyms: [Pasteurella, Pasteurella multocida, pasteurellosis]
    links:
      RG-86: [pasteurellose, Manifestations loco-régionales tardives]
      RA-50: [pasteurelloses, Manifestations loco-régionales tardives]
  - label: morsure d'animal
    synonyms: [morsure de chien, morsure de chat, griffure, animal bite]
    links:
      RG-56: Toutes manifestations de la rage
      RG-86: pasteurellose par inoculation
      RA-30: Toutes manifestations de la rage
      RA-50: pasteurelloses par inoculation
  - label: psittacose
    synonyms:
      [
        ornithose,
        ornithose-psittacose,
        chlamydiose aviaire,
        Chlamydia psittaci,
        Chlamydophila psittaci,
        psittacosis,
        parrot fever,
      ]
    links: { RG-87: Psittacose, RA-52: Psittacose }
  - label: rouget du porc
    synonyms:
      [érysipéloïde, érysipéloïde de Baker-Rosenbach, Erysipelothrix rhusiopathiae, erysipeloid]
    links: { RG-88: Rouget du porc, RA-51: Rouget du porc }
  - label: infection à Streptococcus suis
    synonyms: [Streptococcus suis, streptocoque du porc, streptococcie porcine]
    links:
      RG-92: Infections professionnelles à Streptococcus suis
      RA-55: Infections professionnelles à Streptococcus suis
  - label: hantavirus
    synonyms:
      [
        hantavirose,
        fièvre hémorragique avec syndrome rénal,
        FHSR,
        virus Puumala,
        hantavirus infection,
      ]
    links: { RG-96: infections aiguës par hantavirus, RA-56: infection aiguë par hantavirus }
  - label: fièvre hémorragique
    synonyms: [fièvre hémorragique virale, haemorrhagic fever]
    links:
      RG-76: Fièvres hémorragiques
      RG-96: Fièvres hémorragiques
      RA-56: infection aiguë par hantavirus
  - label: Ebola
    synonyms: [virus Ebola, Ebola virus disease]
    links: { RG-76: Ebola }
  - label: fièvre de Lassa
    synonyms: [virus Lassa, Lassa fever]
    links: { RG-76: Fièvres hémorragiques }
  - label: fièvre de Marburg
    synonyms: [virus Marburg, Marburg virus disease]
    links: { RG-76: Marburg }
  - label: fièvre de Crimée-Congo
    synonyms: [FHCC, Crimean-Congo fever]
    links: { RG-76: Congo-Crimée }
  - label: staphylocoque
    synonyms:
      [
        staphylocoque doré,
        staphylococcie,
        Staphylococcus aureus,
        SARM,
        MRSA,
        staphylococcal infection,
      ]
    links: { RG-76: Infections dues aux staphylocoques }
  - label: infection à Pseudomonas aeruginosa
    synonyms: [Pseudomonas, bacille pyocyanique]
    links: { RG-76: Infections dues aux Pseudomonas aeruginosa }
  - label: entérobactéries
    synonyms: [Escherichia coli, E. coli, Klebsiella, colibacille, Enterobacteriaceae]
    links: { RG-76: Infections dues aux entérobactéries }
  - label: pneumocoque
    synonyms: [pneumococcie, pneumococcus]
    links: { RG-76: Infections dues aux pneumocoques }
  - label: streptocoque
    synonyms: [streptococcie, Streptococcus, streptococcal infection]
    links:
      RG-76: Infections dues aux streptocoques bêta-hémolytiques
      RG-92: Infections professionnelles à Streptococcus suis
      RA-55: Infections professionnelles à Streptococcus suis
  - label: streptocoque bêta-hémolytique
    synonyms: [streptocoque du groupe A, Streptococcus pyogenes]
    links: { RG-76: Infections dues aux streptocoques bêta-hémolytiques }
  - label: érysipèle
    synonyms: [érésipèle, dermohypodermite bactérienne, erysipelas]
    links: { RG-76: érysipèle }
  - label: méningocoque
    synonyms: [méningococcie, Neisseria meningitidis, meningococcus]
    links: { RG-76: Infections dues aux méningocoques }
  - label: fièvre typhoïde
    synonyms: [typhoïde, paratyphoïde, salmonelle, Salmonella typhi, typhoid fever]
    links: { RG-76: Fièvres typhoïde et paratyphoïde }
  - label: shigellose
    synonyms: [dysenterie bacillaire, Shigella, shigellosis]
    links: { RG-76: Dysenterie bacillaire }
  - label: choléra
    synonyms: [Vibrio cholerae, vibrion cholérique]
    links: { RG-76: Choléra }
  - label: gonococcie
    synonyms: [gonocoque, Neisseria gonorrhoeae, gonococcal infection]
    links: { RG-76: Infections dues aux gonocoques }
  - label: syphilis
    synonyms: [tréponème, Treponema pallidum, tréponématose]
    links: { RG-76: Syphilis }
  - label: varicelle
    synonyms: [VZV, virus varicelle-zona, chickenpox]
    links: { RG-76: Varicelle et ses complications }
  - label: zona
    synonyms: [herpès zoster, algies post-zostériennes, shingles]
    links: { RG-76: zona et ses manifestations }
  - label: gale
    synonyms: [scabiose, sarcopte, Sarcoptes scabiei, scabies]
    links: { RG-76: Gale }
  - label: septicémie
    synonyms: [sepsis, bactériémie, infection du sang, septicaemia]
    links:
      RG-24: septicémie
      RG-76: septicémie
      RG-88: Formes septicémiques
      RG-92: [bactériémie, septicémie]
      RA-6: septicémie
      RA-51: Formes septicémiques
      RA-55: [bactériémie, septicémie]
  - label: syndrome pseudo-grippal
    synonyms: [syndrome grippal, état grippal, flu-like illness]
    links:
      RG-24: tableau pseudo-grippal
      RG-96: syndrome algique pseudo-grippal
      RA-6: tableau pseudo-grippal
      RA-56: syndrome grippal algique
