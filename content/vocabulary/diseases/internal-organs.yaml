# Diseases of the liver, digestive tract, kidneys, heart and vessels, and systemic diseases.
classes:
  - id: toxic-hepatitis
    label: atteintes toxiques du foie
    links:
      RG-3: [Ictère par hépatite, Hépatonéphrite]
      RG-11: [Hépatonéphrite, Ictère par hépatite]
      RG-12: Hépatites aiguës cytolytiques
      RG-14: atteinte hépatique
      RG-20: syndrome de cytolyse hépatique
      RG-89: Hépatite ayant récidivé après nouvelle exposition
      RA-10: hépatite cytolytique
      RA-13: atteinte hépatique
      RA-21: hépatites cytolytiques
  - id: other-infectious-hepatitis
    label: hépatites bactériennes ou parasitaires
    links:
      RG-24: [formes hépato-spléniques subaiguës, hépatite]
      RG-53: hépatite granulomateuse
      RG-55: hépatite amibienne
      RA-6: [formes hépato-spléniques subaiguës, hépatite]
      RA-49: hépatite granulomateuse
  - id: digestive-disorders
    label: manifestations digestives
    links:
      RG-1: Syndrome douloureux abdominal
      RG-2: Coliques et diarrhées
      RG-4bis: Troubles gastro-intestinaux
      RG-14: Manifestations digestives
      RG-18: Charbon gastro-intestinal
      RG-20: 'Vomissement, diarrhée'
      RG-22: Syndrome aigu neuro-digestif
      RG-34: troubles digestifs
      RG-61: Troubles gastro-intestinaux
      RG-76: [Dysenterie bacillaire, Choléra]
      RG-87: troubles digestifs
      RA-4: Charbon gastro-intestinal
      RA-8: Syndrome aigu neuro-digestif
      RA-10: douleurs abdominales
      RA-11: troubles digestifs
      RA-12: Coliques et diarrhées
      RA-13: Manifestations digestives
      RA-18: Syndrome douloureux abdominal
      RA-19bis: Troubles gastro-intestinaux
      RA-42: Troubles gastro-intestinaux
      RA-52: troubles digestifs
  - id: kidney-diseases
    label: atteintes rénales
    links:
      RG-1: néphropathie
      RG-2: néphrite
      RG-3: Hépatonéphrite
      RG-11: [néphrite, Hépatonéphrite]
      RG-12: néphropathies
      RG-14: 'atteinte hépatique, rénale'
      RG-21: néphrite
      RG-24: néphrite
      RG-45: néphropathie
      RG-61: néphropathie
      RG-76: glomérulonéphrite aiguë
      RG-96: insuffisance rénale aiguë
      RA-6: néphrite
      RA-10: insuffisance rénale aiguë
      RA-12: néphrite
      RA-13: 'atteinte hépatique, rénale'
      RA-18: néphropathie
      RA-21: néphropathies
      RA-33: néphropathie
      RA-42: néphropathie
      RA-56: insuffisance rénale aiguë
  - id: arrhythmias
    label: troubles du rythme ou de la conduction
    links:
      RG-12: hyperexcitabilité ventriculaire
      RG-19: troubles de la conduction
      RG-20: troubles du rythme
      RG-34: bradycardie
      RA-5bis: troubles de la conduction
      RA-10: troubles transitoires de la conduction ou de l'excitabilité cardiaque
      RA-11: bradycardie
      RA-21: hyperexcitabilité ventriculaire
  - id: ischaemic-heart-disease
    label: cardiopathies ischémiques
    links:
      RG-72: 'angine de poitrine, ischémie myocardique aiguë, infarctus du myocarde'
      RA-10: cardiopathie ischémique
  - id: raynaud-phenomenon
    label: troubles vasculaires des doigts
    links:
      RG-45: syndrome de Raynaud
      RG-52: Troubles angioneurotiques des doigts
      RG-69: [Troubles angioneurotiques de la main, phénomène de Raynaud]
      RA-10: phénomène de Raynaud
      RA-29: [Troubles angioneurotiques de la main, phénomène de Raynaud]
      RA-33: syndrome de Raynaud

entries:
  - label: hépatite
    synonyms: [inflammation du foie, hepatitis]
    classes: [viral-hepatitis, toxic-hepatitis, other-infectious-hepatitis]
    main:
      label: hépatites transmises par un virus
      tables: [RG-45, RA-33]
  - label: hépatite toxique
    synonyms: [hépatotoxicité, toxic hepatitis]
    classes: [toxic-hepatitis]
  - label: cytolyse hépatique
    synonyms: [transaminases élevées, hepatic cytolysis]
    classes: [toxic-hepatitis, viral-hepatitis]
  - label: hépatite fulminante
    synonyms: [fulminant hepatitis]
    links: { RG-45: hépatite fulminante, RA-33: hépatite fulminante }
  - label: hépatite granulomateuse
    synonyms: [granulomatous hepatitis]
    links: { RG-53: hépatite granulomateuse, RA-49: hépatite granulomateuse }
  - label: hépatonéphrite
    synonyms: [hepatonephritis]
    links:
      RG-3: Hépatonéphrite
      RG-11: Hépatonéphrite
      RG-14: 'atteinte hépatique, rénale'
      RA-13: 'atteinte hépatique, rénale'
  - label: cirrhose
    synonyms: [cirrhose du foie, cirrhose hépatique, cirrhosis]
    links: { RG-45: cirrhose, RA-10: cirrhose, RA-33: cirrhose }
  - label: fibrose hépatique
    synonyms: [fibrose du foie, liver fibrosis]
    links:
      RG-45: [Hépatite chronique active ou non, cirrhose]
      RG-52: fibrose ou dysplasie des cellules endothéliales
      RA-10: fibrose ou cirrhose hépatique
      RA-33: [hépatite chronique active ou non, cirrhose]
  - label: jaunisse
    synonyms: [ictère, subictère, jaundice]
    links:
      RG-3: [Ictère, ictérigène]
      RG-11: [ictérigène, Ictère]
      RG-13: subictère
      RG-15: subictère
      RG-21: Ictère
      RG-45: manifestations ictériques
      RA-33: manifestations ictériques
  - label: hypertension portale
    synonyms: [portal hypertension]
    links: { RG-52: Syndrome d'hypertension portale }
  - label: varices œsophagiennes
    synonyms: [oesophageal varices]
    links: { RG-52: varices œsophagiennes }
  - label: troubles digestifs
    synonyms: [troubles gastro-intestinaux, problèmes digestifs, digestive disorder]
    classes: [digestive-disorders]
  - label: douleurs abdominales
    synonyms: [mal de ventre, maux de ventre, coliques, abdominal pain]
    links:
      RG-1: Syndrome douloureux abdominal
      RG-2: Coliques
      RG-14: douleurs abdominales
      RG-22: gastralgies violentes
      RG-34: crampes abdominales
      RA-8: gastralgies violentes
      RA-10: douleurs abdominales
      RA-11: crampes abdominales
      RA-12: Coliques
      RA-13: douleurs abdominales
      RA-18: Syndrome douloureux abdominal
  - label: gastralgie
    synonyms: [mal d'estomac, douleur à l'estomac, stomach ache]
    links: { RG-22: gastralgies violentes, RA-8: gastralgies violentes }
  - label: vomissements
    synonyms: [vomiting]
    links:
      RG-4bis: vomissements
      RG-14: vomissements
      RG-20: vomissement
      RG-22: vomissements
      RG-34: vomissements
      RG-61: vomissements
      RA-8: vomissements
      RA-10: vomissements
      RA-11: vomissements
      RA-13: vomissements
      RA-19bis: vomissements
      RA-42: vomissements
  - label: nausées
    synonyms: [envie de vomir, nausea]
    links:
      RG-34: nausées
      RG-61: nausées
      RG-64: nausées
      RA-10: nausées
      RA-11: nausées
      RA-40: nausées
      RA-42: nausées
  - label: diarrhée
    synonyms: [diarrhoea, diarrhea]
    links:
      RG-2: diarrhées
      RG-14: diarrhées
      RG-20: diarrhée
      RG-22: diarrhée
      RG-34: diarrhée
      RG-61: diarrhées
      RG-76: Dysenterie bacillaire
      RA-8: diarrhée
      RA-10: diarrhée
      RA-11: diarrhées
      RA-12: diarrhées
      RA-13: diarrhées
      RA-42: diarrhées
  - label: constipation
    links: { RG-1: constipation, RA-18: constipation }
  - label: stomatite
    synonyms: [inflammation de la bouche, gingivostomatite, stomatitis]
    links: { RG-2: stomatite, RG-20: stomatite, RA-10: stomatite, RA-12: stomatite }
  - label: hypersalivation
    synonyms: [hypersialorrhée, excessive salivation]
    links: { RG-34: hypersalivation, RA-11: hypersalivation }
  - label: néphropathie
    synonyms: [maladie rénale, atteinte rénale, nephropathy, kidney disease]
    classes: [kidney-diseases]
  - label: insuffisance rénale
    synonyms: [kidney failure, renal failure]
    classes: [kidney-diseases]
  - label: insuffisance rénale aiguë
    synonyms: [IRA, acute kidney injury]
    links:
      RG-2: Néphrite azotémique
      RG-3: Hépatonéphrite
      RG-11: [Néphrite aiguë ou subaiguë, Hépatonéphrite]
      RG-12: Néphropathies tubulaires régressant après l'arrêt de l'exposition
      RG-14: atteinte hépatique, rénale
      RG-21: Néphrite azotémique
      RG-96: insuffisance rénale aiguë
      RA-10: insuffisance rénale aiguë
      RA-12: Néphrite azotémique
      RA-13: atteinte hépatique, rénale
      RA-21: Néphropathies tubulaires régressant après l'arrêt de l'exposition
      RA-56: insuffisance rénale aiguë
  - label: insuffisance rénale chronique
    synonyms: [maladie rénale chronique, chronic kidney disease]
    links:
      RG-1: néphropathie
      RG-2: Néphrite azotémique
      RG-24: néphrite
      RG-45: néphropathie
      RG-61: néphropathie
      RA-6: néphrite
      RA-12: Néphrite azotémique
      RA-18: néphropathie
      RA-33: néphropathie
      RA-42: néphropathie
  - label: néphrite
    synonyms: [nephritis]
    links:
      RG-1: Néphropathie glomérulaire et tubulo-interstitielle
      RG-2: néphrite
      RG-3: Hépatonéphrite
      RG-11: [néphrite, Hépatonéphrite]
      RG-21: néphrite
      RG-24: néphrite
      RG-76: glomérulonéphrite aiguë
      RA-6: néphrite
      RA-12: néphrite
      RA-18: Néphropathie glomérulaire et tubulo-interstitielle
  - label: néphropathie tubulaire
    synonyms: [tubulopathie, tubular nephropathy]
    links:
      RG-1: [Néphropathie tubulaire, Néphropathie glomérulaire et tubulo-interstitielle]
      RG-12: Néphropathies tubulaires
      RG-61: Néphropathie avec protéinurie
      RA-18: [Néphropathie tubulaire, Néphropathie glomérulaire et tubulo-interstitielle]
      RA-21: Néphropathies tubulaires
      RA-42: Néphropathie avec protéinurie
  - label: glomérulonéphrite
    synonyms: [néphropathie glomérulaire, glomérulopathie, glomerulonephritis]
    links:
      RG-1: néphropathie glomérulaire
      RG-45: [néphropathie glomérulaire, néphropathie membrano-proliférative]
      RG-76: glomérulonéphrite aiguë
      RA-18: néphropathie glomérulaire
      RA-33: [néphropathie glomérulaire, néphropathie membrano-proliférative]
  - label: protéinurie
    synonyms: [albuminurie, proteinuria]
    links:
      RG-1: [protéinurie, albuminurie]
      RG-11: albuminurie
      RG-61: protéinurie
      RA-18: [protéinurie, albuminurie]
      RA-42: protéinurie
  - label: orchite
    synonyms: [épididymite, orchi-épididymite, orchitis]
    links: { RG-24: 'orchite, épididymite', RA-6: 'orchite, épididymite' }
  - label: prostatite
    synonyms: [prostatitis]
    links: { RG-24: prostatite, RA-6: prostatite }
  - label: salpingite
    synonyms: [salpingitis]
    links: { RG-24: salpingite, RA-6: salpingite }
  - label: infarctus
    synonyms:
      [
        infarctus du myocarde,
        crise cardiaque,
        IDM,
        syndrome coronarien aigu,
        heart attack,
        myocardial infarction,
      ]
    classes: [ischaemic-heart-disease]
  - label: angine de poitrine
    synonyms: [angor, douleur précordiale, angina pectoris]
    classes: [ischaemic-heart-disease]
  - label: cardiopathie ischémique
    synonyms:
      [ischémie myocardique, coronaropathie, insuffisance coronarienne, ischaemic heart disease]
    links: { RG-72: ischémie myocardique aiguë, RA-10: cardiopathie ischémique }
  - label: troubles du rythme cardiaque
    synonyms: [troubles du rythme, arythmie, arrhythmia]
    classes: [arrhythmias]
  - label: hyperexcitabilité cardiaque
    synonyms: [extrasystoles, tachycardie, palpitations, tachycardia]
    links:
      RG-12: hyperexcitabilité ventriculaire
      RG-20: troubles du rythme
      RA-10: troubles transitoires de la conduction ou de l'excitabilité cardiaque
      RA-21: hyperexcitabilité ventriculaire
  - label: troubles de la conduction cardiaque
    synonyms: [bloc auriculo-ventriculaire, heart block]
    links:
      RG-19: troubles de la conduction
      RA-5bis: troubles de la conduction
      RA-10: troubles transitoires de la conduction
  - label: bradycardie
    synonyms: [pouls lent, bradycardia]
    links: { RG-34: bradycardie, RA-11: bradycardie }
  - label: insuffisance cardiaque droite
    synonyms:
      [
        insuffisance ventriculaire droite,
        insuffisance cardiaque,
        IVD,
        cœur pulmonaire chronique,
        right heart failure,
      ]
    links:
      RG-25: insuffisance ventriculaire droite
      RG-30: insuffisance ventriculaire droite
      RG-33: insuffisance ventriculaire droite
      RG-66bis: insuffisance ventriculaire droite
      RG-70bis: insuffisance ventriculaire droite
      RA-22: insuffisance ventriculaire droite
      RA-43: Complications (cf. tableau 45 D)
      RA-45: insuffisance ventriculaire droite
  - label: insuffisance circulatoire
    synonyms: [collapsus, arrêt circulatoire, circulatory failure]
    links: { RG-20: insuffisance circulatoire, RA-10: insuffisance circulatoire }
  - label: endocardite
    synonyms: [endocarditis]
    links:
      RG-24: endocardite
      RG-53: endocardite
      RG-76: endocardite
      RG-88: complications endocarditiques
      RG-92: endocardite
      RA-6: endocardite
      RA-49: endocardite
      RA-51: complications endocarditiques
      RA-55: endocardite
  - label: myocardite
    synonyms: [myocarditis]
    links: { RG-92: Myocardite, RA-55: Myocardite }
  - label: péricardite
    synonyms: [pericarditis]
    links: { RG-19: péricardite, RA-5bis: péricardite }
  - label: hypertension artérielle
    synonyms: [HTA, high blood pressure]
    links: { RA-10: hypertension artérielle }
  - label: hypotension
    synonyms: [baisse de la tension artérielle, low blood pressure]
    links: { RG-34: hypotension, RA-11: hypotension }
  - label: insuffisance vasculaire cérébrale
    synonyms: [AVC, accident vasculaire cérébral, ischémie cérébrale, stroke]
    links: { RA-10: insuffisance vasculaire cérébrale }
  - label: artérite des membres inférieurs
    synonyms: [AOMI, artériopathie oblitérante des membres inférieurs, peripheral artery disease]
    links: { RA-10: artérite des membres inférieurs }
  - label: syndrome de Raynaud
    synonyms: [phénomène de Raynaud, troubles angioneurotiques, acrosyndrome, Raynaud's phenomenon]
    classes: [raynaud-phenomenon]
    main:
      label: phénomène de Raynaud provoqué par les vibrations et les chocs
      tables: [RG-69, RA-29]
  - label: Raynaud
    synonyms:
      [maladie de Raynaud, doigts blancs, doigts morts, white finger, doigts froids, doigts bleus]
    classes: [raynaud-phenomenon]
    main:
      label: doigts blancs (maladie de Raynaud) provoqués par les vibrations et les chocs
      tables: [RG-69, RA-29]
  - label: phlébite
    synonyms: [thrombose veineuse, phlebitis]
    links: { RG-24: phlébite, RA-6: phlébite }
  - label: vascularite
    synonyms: [angéite, vasculitis]
    links: { RG-45: [vascularites, vascularite], RA-33: [vascularites, vascularite] }
  - label: périartérite noueuse
    synonyms: [polyarteritis nodosa]
    links: { RG-45: périartérite noueuse, RA-33: périartérite noueuse }
  - label: diabète
    synonyms: [diabetes]
    links: { RA-10: diabète }
  - label: sclérodermie
    synonyms:
      [
        sclérodermie systémique,
        sclérose systémique,
        syndrome d'Erasmus,
        scleroderma,
        systemic sclerosis,
      ]
    links:
      RG-25: sclérodermie systémique progressive
      RA-22: sclérodermie systémique progressive
  - label: lupus
    synonyms:
      [lupus érythémateux disséminé, lupus érythémateux systémique, systemic lupus erythematosus]
    links: { RA-22: lupus érythémateux disséminé }
  - label: maladie auto-immune
    synonyms: [connectivite, autoimmune disease]
    links:
      RG-25: sclérodermie systémique progressive
      RA-22:
        [sclérodermie systémique progressive, lupus érythémateux disséminé, polyarthrite rhumatoïde]
  - label: syndrome sec
    synonyms: [sicca syndrome]
    links: { RG-45: syndrome sec, RA-33: syndrome sec }
